/**
 * A record in the tag editor. `droppedLabels` names what its edits could not keep.
 *
 * @typedef {import('../../ndef').TagRecord & {droppedLabels?: string[]}} EditedRecord
 */

/** @param {EditedRecord[]} records */
export function listDroppedLabels(records) {
  return [...new Set(records.flatMap(record => record.droppedLabels ?? []))];
}

/**
 * Returns `records` with the result of a record form at `index`.
 *
 * @param {EditedRecord[]} records
 * @param {number} index
 * @param {{records: EditedRecord[], droppedLabels: string[]}} formResult
 */
export function replaceRecord(records, index, formResult) {
  const [record] = formResult.records;
  const droppedLabels = listDroppedLabels([record, formResult]);
  const editedRecord =
    droppedLabels.length > 0 ? {...record, droppedLabels} : record;
  return records.map((other, otherIndex) =>
    otherIndex === index ? editedRecord : other,
  );
}

/** A form returns an untouched record itself, so identity also covers WPA3 and `hidden`. */
export function hasChanges(records, loadedRecords) {
  return (
    records.length !== loadedRecords.length ||
    records.some((record, index) => record !== loadedRecords[index])
  );
}
