import {fillRecords, getLargestStoredSize} from '../../batch';
import {getRecordTitle} from '../../constants/recordKinds';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import SectionLabel from '../base/SectionLabel';
import ChipFitList from '../composer/ChipFitList';
import RecordField from '../tag/RecordField';

const MAX_TITLE_LENGTH = 120;

export default function BatchPreview({plan}) {
  const {records, values} = plan;
  const largestSize = getLargestStoredSize(plan);
  const previewIndexes = [...new Set([0, values.length - 1])];
  const describeTag = index =>
    fillRecords(records, values[index])
      .map(record => getRecordTitle(record, MAX_TITLE_LENGTH))
      .join('\n');

  return (
    <>
      <SectionLabel>预览</SectionLabel>
      <AppCard>
        {previewIndexes.map(index => (
          <RecordField
            key={index}
            label={`第 ${index + 1} 个`}
            value={describeTag(index)}
          />
        ))}
        <AppText variant="caption">{`最大的一个需要 ${largestSize} 字节`}</AppText>
        <ChipFitList requiredBytes={largestSize} />
      </AppCard>
    </>
  );
}
