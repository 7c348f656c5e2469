import {getRequiredByteCount} from '../../ndef';
import {findSmallestChip} from '../../nfc';
import AppText from '../base/AppText';
import Row from '../base/Row';
import CapacityBar from '../tag/CapacityBar';
import ChipFitList from './ChipFitList';

export default function SizeSummary({records}) {
  const hasRecords = records.length > 0;
  const byteCount = hasRecords ? getRequiredByteCount(records) : 0;
  // The bar is scaled to the smallest chip that fits.
  const chip = findSmallestChip(byteCount);
  return (
    <>
      <Row justify="space-between" isWrapping>
        <AppText variant="title" aria-live="polite">
          {`已用 ${byteCount} 字节`}
        </AppText>
        <AppText variant="caption">
          {hasRecords ? `已选 ${records.length} 条` : '请至少勾选一条记录'}
        </AppText>
      </Row>
      <CapacityBar
        records={records}
        capacityBytes={chip?.availableByteCount ?? byteCount}
      />
      {hasRecords && <ChipFitList requiredByteCount={byteCount} />}
    </>
  );
}
