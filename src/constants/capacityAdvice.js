import {getRecordSize, getStoredSize} from '../ndef';
import {findSmallestChip} from '../nfc';
import {getRecordTitle} from './recordKinds';
import {TAG_TYPE_LABELS} from './tagLabels';

const MAX_TITLE_LENGTH = 12;

/** Returns the smallest record without which the rest fit `availableByteCount`. */
function findRecordToDeselect(records, availableByteCount) {
  const sizes = records.map(getRecordSize);
  const totalSize = sizes.reduce((sum, size) => sum + size, 0);
  const sufficientSizes = sizes.filter(
    size => getStoredSize(totalSize - size) <= availableByteCount,
  );
  return records[sizes.lastIndexOf(Math.min(...sufficientSizes))];
}

/** Returns what to do about the `capacity` error of `job`. */
export function getCapacityAdvice(error, job) {
  const draftRecords = job.isDraft ? job.records : [];
  const {requiredByteCount, availableByteCount, capacityBytes} = error;
  const chip = findSmallestChip(requiredByteCount);
  const chipAdvice = chip
    ? `换用 ${TAG_TYPE_LABELS[chip.tagType]}`
    : '换用容量更大的标签';
  const record =
    draftRecords.length > 1 &&
    findRecordToDeselect(draftRecords, availableByteCount);

  let advice = `请${chipAdvice}。`;
  if (record) {
    const title = getRecordTitle(record, MAX_TITLE_LENGTH);
    advice = `取消勾选“${title}”即可写入，或${chipAdvice}。`;
  } else if (draftRecords.length > 0) {
    advice = `请精简内容，或${chipAdvice}。`;
  } else if (job.isEdited) {
    advice = '请精简内容。';
  }
  return availableByteCount < capacityBytes
    ? `${advice}芯片共 ${capacityBytes} 字节，但其他手机只会读取其中 ${availableByteCount} 字节。`
    : advice;
}
