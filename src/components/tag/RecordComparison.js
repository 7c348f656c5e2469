import {StyleSheet, View} from 'react-native';
import {
  RECORD_KINDS,
  getRecordCaption,
  getRecordFields,
  getRecordTitle,
} from '../../constants/recordKinds';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import {areRecordsEqual, splitUrl} from '../../ndef';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import Row from '../base/Row';
import SectionLabel from '../base/SectionLabel';
import RecordField from './RecordField';

const MAX_TITLE_LENGTH = 200;

/** A link's title is its host, which is what a tampered link changes. */
function describeRecord(record) {
  const {host, suffix} = record.kind === 'url' ? splitUrl(record.data.url) : {};
  return host
    ? {title: host, caption: suffix}
    : {
        title: getRecordTitle(record, MAX_TITLE_LENGTH),
        caption: getRecordCaption(record),
      };
}

function renderRecord(record, index, otherRecords, differenceColor) {
  const {title, caption} = describeRecord(record);
  const isUnchanged = otherRecords?.some(other =>
    areRecordsEqual(other, record),
  );
  return (
    <View key={`${index}:${record.rawPayload}`} style={styles.record}>
      <Row>
        <IconTile
          icon={RECORD_KINDS[record.kind].icon}
          color={isUnchanged ? 'slate' : differenceColor}
        />
        <View style={styles.texts}>
          <AppText variant="title">{title}</AppText>
          {Boolean(caption) && (
            <AppText variant="caption" numberOfLines={6}>
              {caption}
            </AppText>
          )}
        </View>
        {isUnchanged && <AppText variant="caption">没变</AppText>}
      </Row>
      {!isUnchanged &&
        getRecordFields(record).map((field, fieldIndex) => (
          <RecordField key={fieldIndex} {...field} />
        ))}
    </View>
  );
}

function renderRecords(records, otherRecords, differenceColor) {
  if (!records) {
    return (
      <ListRow
        icon="file-alert-outline"
        color={differenceColor}
        title="读不出内容"
      />
    );
  }
  if (records.length === 0) {
    return (
      <ListRow
        icon="tag-outline"
        color={differenceColor}
        title="空白"
        caption="没有任何记录"
      />
    );
  }
  return records.map((record, index) =>
    renderRecord(record, index, otherRecords, differenceColor),
  );
}

/**
 * Shows two lists of records, one above the other, with the fields of those that
 * differ. `currentRecords` is null for a tag whose content cannot be read.
 */
export default function RecordComparison({
  savedRecords,
  currentRecords,
  savedLabel = '保存的内容',
  currentLabel = '现在标签上的内容',
}) {
  return (
    <>
      <SectionLabel>{savedLabel}</SectionLabel>
      <ListCard>
        {renderRecords(savedRecords, currentRecords, 'success')}
      </ListCard>
      <SectionLabel>{currentLabel}</SectionLabel>
      <ListCard>
        {renderRecords(currentRecords, savedRecords, 'error')}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  record: {gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP},
  texts: {flex: 1},
});
