import {RECORD_KINDS} from '../../constants/recordKinds';
import {getRecordSize} from '../../ndef';
import SegmentedBar from '../base/SegmentedBar';

export default function CapacityBar({records, capacityBytes}) {
  const segments = records.map(record => ({
    size: getRecordSize(record),
    color: RECORD_KINDS[record.kind].color,
  }));
  return (
    <SegmentedBar label="已用容量" segments={segments} total={capacityBytes} />
  );
}
