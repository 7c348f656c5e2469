import {TAG_TYPE_LABELS} from '../../constants/tagLabels';
import {encodeMessage, getStoredSize} from '../../ndef';
import {NTAG_CAPACITIES, findSmallestChip} from '../../nfc';
import AppText from '../base/AppText';

/** The size of `records`, and the smallest chip that holds them. */
export default function RecordSize({records}) {
  const byteCount = encodeMessage(records).length;
  const chip = findSmallestChip(getStoredSize(byteCount));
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
