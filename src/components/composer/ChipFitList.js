import {TAG_TYPE_LABELS} from '../../constants/tagLabels';
import {NTAG_CAPACITIES} from '../../nfc';
import Row from '../base/Row';
import StatusChip from '../base/StatusChip';

/** Says for each NTAG21x chip whether `requiredByteCount` fits. */
export default function ChipFitList({requiredByteCount}) {
  return (
    <Row gap={6} isWrapping>
      {NTAG_CAPACITIES.map(({tagType, availableByteCount}) => {
        const label = TAG_TYPE_LABELS[tagType];
        return requiredByteCount > availableByteCount ? (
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
