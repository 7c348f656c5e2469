import {joinRecords, splitRecords, TNF} from './framing';
import {CODECS} from './kinds';
import {getRawFields, getRawRecord} from './rawRecord';
import {decodeUriRecord} from './uriRecord';

export {getLinkPolicy, resolveLink} from './linkPolicy';
export {MAX_QR_BYTE_COUNT, getQrText, getShareText} from './shareText';
export {getTapBehavior} from './tapBehavior';
export {splitUrl} from './uriSyntax';
export {containsWifiPassword, maskWifiPasswords} from './wifiText';

/**
 * One NDEF record as plain JSON. docs/records.md lists the `data` of each kind.
 *
 * @typedef {object} TagRecord
 * @property {string} kind A key of CODECS, or 'unknown'.
 * @property {object} data The decoded fields.
 * @property {number} rawTnf
 * @property {string} rawType The type bytes in Latin-1.
 * @property {string} rawId The ID bytes in base64.
 * @property {string} rawPayload The payload bytes in base64.
 */

const RAW_FIELD_NAMES = ['rawPayload', 'rawTnf', 'rawType', 'rawId'];
const MAX_SHORT_TLV_LENGTH = 254;
const TERMINATOR_SIZE = 1;

function decodeContent(rawRecord) {
  try {
    const uri = decodeUriRecord(rawRecord);
    for (const [kind, codec] of Object.entries(CODECS)) {
      const data = codec.decode(rawRecord, uri);
      if (data) {
        return {kind, data};
      }
    }
  } catch (error) {
    // A damaged payload affects only its own record.
    if (error.code !== 'malformed') {
      throw error;
    }
  }
  return {kind: 'unknown', data: {}};
}

/**
 * Returns the records of an NDEF message, without its empty records.
 * Throws `malformed` when the framing is broken.
 */
export function decodeMessage(bytes) {
  return splitRecords(bytes)
    .filter(({tnf, payload}) => tnf !== TNF.empty || payload.length > 0)
    .map(rawRecord => ({
      ...decodeContent(rawRecord),
      ...getRawFields(rawRecord),
    }));
}

/**
 * Decodes `kind` and `data` again from the raw fields, so that a record stored
 * by an earlier version gains the current fields. Of the stored `data` it keeps
 * only what the tag format cannot hold. Other properties, such as `id`, stay.
 *
 * @param {TagRecord} storedRecord
 * @returns {TagRecord}
 */
export function restoreRecord(storedRecord) {
  const {kind, data} = decodeContent(getRawRecord(storedRecord));
  const appOnlyData = CODECS[kind]?.getAppOnlyData?.(data, storedRecord.data);
  return {...storedRecord, kind, data: {...data, ...appOnlyData}};
}

/** Returns the part of `data` that `restoreRecord` cannot decode from the raw fields. */
export function getAppOnlyData({kind, data}) {
  return CODECS[kind]?.getAppOnlyData?.(data, data) ?? {};
}

/** Returns whether two records have the same bytes on a tag. */
export function areRecordsEqual(leftRecord, rightRecord) {
  return RAW_FIELD_NAMES.every(name => leftRecord[name] === rightRecord[name]);
}

/** Returns whether two lists of records make the same message. */
export function areRecordListsEqual(leftRecords, rightRecords) {
  return (
    leftRecords.length === rightRecords.length &&
    leftRecords.every((record, index) =>
      areRecordsEqual(record, rightRecords[index]),
    )
  );
}

/**
 * Returns `scannedRecords`, where each record whose bytes equal those of a saved
 * record has that record's app-only data: WPA3 and `hidden`.
 *
 * @param {TagRecord[]} scannedRecords
 * @param {TagRecord[]} savedRecords
 * @returns {TagRecord[]}
 */
export function keepAppOnlyData(scannedRecords, savedRecords) {
  return scannedRecords.map(record => {
    const savedRecord = savedRecords.find(candidate =>
      areRecordsEqual(candidate, record),
    );
    return savedRecord
      ? restoreRecord({...record, data: savedRecord.data})
      : record;
  });
}

/** Encodes from the raw fields, so a copy keeps what `data` does not hold. */
export function encodeMessage(records) {
  return joinRecords(records.map(getRawRecord));
}

/** Returns a record for `data`, which the form of `kind` has validated. */
export function createRecord(kind, data) {
  return {kind, data, ...getRawFields(CODECS[kind].encode(data))};
}

/**
 * Applies `changes` to the bytes of `record`. Its ID, its type and everything
 * that `changes` does not name stay as they are.
 *
 * @param {TagRecord} record
 * @param {object} changes New values by field name; '' removes a field.
 * @returns {{record: TagRecord, droppedProperties: string[]}}
 *   `droppedProperties` names what the edited record could not keep.
 */
export function updateRecord(record, changes) {
  if (Object.keys(changes).length === 0) {
    return {record, droppedProperties: []};
  }
  const rawRecord = getRawRecord(record);
  const data = {...record.data, ...changes};
  const {droppedProperties = [], ...changedFields} = CODECS[record.kind].update(
    rawRecord,
    changes,
    data,
  );
  const rawFields = getRawFields({
    ...rawRecord,
    ...changedFields,
    id: rawRecord.id,
  });
  return {
    record: restoreRecord({...record, ...rawFields, data}),
    droppedProperties,
  };
}

/** Returns the bytes that `record` takes in a message, header included. */
export function getRecordSize(record) {
  return encodeMessage([record]).length;
}

/** Returns the bytes that a message takes on a tag: with TLV header and terminator. */
export function getStoredSize(messageByteCount) {
  const tlvHeaderSize = messageByteCount > MAX_SHORT_TLV_LENGTH ? 4 : 2;
  return tlvHeaderSize + messageByteCount + TERMINATOR_SIZE;
}

/** Returns the bytes that `records` take on a tag. */
export function getRequiredByteCount(records) {
  return getStoredSize(encodeMessage(records).length);
}

/** Returns the escaped URI of a url, phone, sms, email or facetime record. */
export function formatUri({kind, data}) {
  return CODECS[kind].formatUri(data);
}
