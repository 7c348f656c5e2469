import {Buffer} from 'buffer';
import uuid from 'react-native-uuid';

/** Returns the values of the tag_records columns that hold `record`. */
export function getRecordColumns(record) {
  return {
    kind: record.kind,
    data: JSON.stringify(record.data),
    rawTnf: record.rawTnf,
    // A type may contain NUL, at which SQLite's bindings cut text.
    rawType: Buffer.from(record.rawType, 'latin1').toString('base64'),
    rawId: record.rawId,
    rawPayload: record.rawPayload,
  };
}

export function parseRecordRow(row) {
  return {
    kind: row.kind,
    data: JSON.parse(row.data),
    rawTnf: row.raw_tnf,
    rawType: Buffer.from(row.raw_type, 'base64').toString('latin1'),
    rawId: row.raw_id,
    rawPayload: row.raw_payload,
  };
}

/**
 * Inserts `entries`, each `{record, savedTagId, orderIndex}`, with a single
 * statement. A draft's `savedTagId` is null.
 */
export async function insertRecords(connection, entries) {
  const rows = entries.map(({record, savedTagId, orderIndex}) => ({
    id: uuid.v4(),
    savedTagId,
    orderIndex,
    ...getRecordColumns(record),
  }));
  await connection.runAsync(
    `INSERT INTO tag_records (id, saved_tag_id, order_index, kind, data,
       raw_tnf, raw_type, raw_id, raw_payload)
     SELECT value ->> 'id', value ->> 'savedTagId', value ->> 'orderIndex',
       value ->> 'kind', value ->> 'data', value ->> 'rawTnf',
       value ->> 'rawType', value ->> 'rawId', value ->> 'rawPayload'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
