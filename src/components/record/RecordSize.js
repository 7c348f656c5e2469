import {TAG_TYPE_LABELS} from '../../constants/tagLabels';
import {getRequiredByteCount} from '../../ndef';
import {NTAG_CAPACITIES, findSmallestChip} from '../../nfc';
import AppText from '../base/AppText';

/** The bytes that `records` take on a tag, and the smallest chip that holds them. */
export default function RecordSize({records}) {
  const byteCount = getRequiredByteCount(records);
  const chip = findSmallestChip(byteCount);
  const isSmallestChip = chip?.tagType === NTAG_CAPACITIES[0].tagType;
  const label = TAG_TYPE_LABELS[(chip ?? NTAG_CAPACITIES.at(-1)).tagType];
  const fitText = isSmallestChip ? `${label} 装得下` : `至少需要 ${label}`;
  return (
    <AppText
      variant="caption"
      align="center"
      color={isSmallestChip ? undefined : 'warning'}>
      {`约 ${byteCount} 字节，${chip ? fitText : `${label} 也装不下`}`}
    </AppText>
  );
}
