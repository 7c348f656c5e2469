import {TAG_TYPE_LABELS} from '../../constants/tagLabels';
import {NTAG_CAPACITIES} from '../../nfc';
import Row from '../base/Row';
import StatusChip from '../base/StatusChip';

/** Says for each NTAG21x chip whether `requiredBytes` fits. */
export default function ChipFitList({requiredBytes}) {
  return (
    <Row gap={6} isWrapping>
      {NTAG_CAPACITIES.map(({tagType, availableBytes}) => {
        const label = TAG_TYPE_LABELS[tagType];
        return requiredBytes > availableBytes ? (
          <StatusChip
            key={tagType}
            label={`${label} 装不下`}
            icon="close"
            tone="error"
          />
        ) : (
          <StatusChip key={tagType} label={label} icon="check" tone="success" />
        );
      })}
    </Row>
  );
}
