/* global atob, btoa */
import uuid from 'react-native-uuid';
import {insertRows} from './statements';

/** Returns the values of the tag_records columns that hold `record`. */
export function getRecordColumns(record) {
  return {
    kind: record.kind,
    data: JSON.stringify(record.data),
    raw_tnf: record.rawTnf,
    // A type may contain NUL, at which SQLite's bindings truncate text.
    raw_type: btoa(record.rawType),
    raw_id: record.rawId,
    raw_payload: record.rawPayload,
  };
}

export function parseRecordRow(row) {
  return {
    kind: row.kind,
    data: JSON.parse(row.data),
    rawTnf: row.raw_tnf,
    rawType: atob(row.raw_type),
    rawId: row.raw_id,
    rawPayload: row.raw_payload,
  };
}

/**
 * Inserts `entries`, each `{record, savedTagId, orderIndex}`. A draft's
 * `savedTagId` is null.
 */
export function insertRecords(connection, entries) {
  const rows = entries.map(({record, savedTagId, orderIndex}) => ({
    id: uuid.v4(),
    saved_tag_id: savedTagId,
    order_index: orderIndex,
    ...getRecordColumns(record),
  }));
  return insertRows(connection, 'tag_records', rows);
}
