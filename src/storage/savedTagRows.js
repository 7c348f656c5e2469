// Statements on whole saved tags. They take the connection of a running task,
// so that the batch and backup repositories can use them in their transactions.
import uuid from 'react-native-uuid';
import {createError} from '../utils/errors';
import {getSearchText, parseName} from './names';
import {insertRecords, parseRecordRow} from './recordRows';

export const NEWEST_FIRST = 'ORDER BY updated_at DESC, sequence DESC';

function parseTagRow(row) {
  return {
    id: row.id,
    name: row.name,
    uid: row.uid,
    tagType: row.tag_type,
    capacityBytes: row.capacity_bytes,
    usedBytes: row.used_bytes,
    writable: Boolean(row.writable),
    locked: Boolean(row.locked),
    passwordScope: row.password_scope,
    fingerprint: row.fingerprint,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    records: [],
  };
}

/** Resolves to the SavedTags that the SQL `clauses` select, with their records. */
export async function selectSavedTags(connection, clauses, params) {
  const tagRows = await connection.getAllAsync(
    `SELECT * FROM saved_tags ${clauses}`,
    params,
  );
  const tagsById = new Map(tagRows.map(row => [row.id, parseTagRow(row)]));
  const recordRows = await connection.getAllAsync(
    `SELECT * FROM tag_records
     WHERE saved_tag_id IN (SELECT value FROM json_each(?))
     ORDER BY saved_tag_id, order_index`,
    [JSON.stringify([...tagsById.keys()])],
  );
  for (const row of recordRows) {
    tagsById.get(row.saved_tag_id).records.push(parseRecordRow(row));
  }
  return [...tagsById.values()];
}

/** Resolves to the newest SavedTag whose `column` equals `value`, or null. */
export async function selectNewestTag(connection, column, value) {
  const [savedTag = null] = await selectSavedTags(
    connection,
    `WHERE ${column} = ? ${NEWEST_FIRST} LIMIT 1`,
    [value],
  );
  return savedTag;
}

/** Resolves to the SavedTag with the same fingerprint, else the same UID. */
export async function selectMatchingTag(connection, {fingerprint, uid}) {
  // In SQL a null UID equals nothing, not even another null.
  return (
    (await selectNewestTag(connection, 'fingerprint', fingerprint)) ??
    selectNewestTag(connection, 'uid', uid)
  );
}

export async function selectTagCount(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM saved_tag_count');
  return row.tag_count;
}

/** Inserts complete SavedTags with two statements, whatever their number. */
export async function insertSavedTags(connection, savedTags) {
  const rows = savedTags.map(savedTag => ({
    ...savedTag,
    searchName: getSearchText(savedTag.name),
    records: undefined,
  }));
  await connection.runAsync(
    `INSERT INTO saved_tags (id, name, search_name, uid, tag_type,
       capacity_bytes, used_bytes, writable, locked, password_scope,
       fingerprint, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'name', value ->> 'searchName',
       value ->> 'uid', value ->> 'tagType', value ->> 'capacityBytes',
       value ->> 'usedBytes', value ->> 'writable', value ->> 'locked',
       value ->> 'passwordScope', value ->> 'fingerprint',
       value ->> 'createdAt', value ->> 'updatedAt'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  await insertRecords(
    connection,
    savedTags.flatMap(({id, records}) =>
      records.map((record, orderIndex) => ({
        record,
        savedTagId: id,
        orderIndex,
      })),
    ),
  );
}

/** Stores `tag`, which carries its `fingerprint`, and resolves to the new id. */
export async function addTag(connection, tag, name) {
  const id = uuid.v4();
  const now = new Date().toISOString();
  await insertSavedTags(connection, [
    {...tag, id, name: parseName(name), createdAt: now, updatedAt: now},
  ]);
  return id;
}

/** Deletes a saved tag. Its records follow through the foreign key. */
export async function deleteTag(connection, id) {
  await connection.runAsync('DELETE FROM saved_tags WHERE id = ?', [id]);
}

/** Stores `tag`, which carries its `fingerprint`, over the saved tag `id`. */
export async function replaceTag(connection, id, tag) {
  const previousTag = await selectNewestTag(connection, 'id', id);
  if (!previousTag) {
    throw createError('notFound', `no saved tag has id=${id}`);
  }
  const {name, createdAt} = previousTag;
  await deleteTag(connection, id);
  await insertSavedTags(connection, [
    {...tag, id, name, createdAt, updatedAt: new Date().toISOString()},
  ]);
}
