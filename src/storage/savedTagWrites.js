// Changes to saved tags. They take the connection of a running task, so that
// any repository can use them in its own transaction.
import uuid from 'react-native-uuid';
import {areRecordListsEqual, getAppOnlyData, keepAppOnlyData} from '../ndef';
import {createError} from '../utils/errors';
import {computeFingerprint} from './fingerprint';
import {getDefaultTagName, parseNote, resolveName} from './names';
import {insertRecords} from './recordRows';
import {selectSavedTag} from './savedTagQueries';
import {INSPECTION_RESULTS, getTagColumns} from './savedTagRows';
import {IN_JSON_ARRAY, insertRows, updateRow} from './statements';

const NO_INSPECTION = {inspectedAt: null, inspectionResult: null};

function getSnapshotFields(crypto, snapshot) {
  return {
    uid: snapshot.uid,
    tagType: snapshot.tagType,
    chipName: snapshot.chipName ?? null,
    capacityBytes: snapshot.capacityBytes,
    usedBytes: snapshot.usedBytes,
    writable: snapshot.writable,
    locked: snapshot.locked,
    passwordScope: snapshot.passwordScope,
    records: snapshot.records,
    fingerprint: computeFingerprint(crypto, snapshot),
    updatedAt: new Date().toISOString(),
  };
}

function insertTagRecords(connection, savedTags) {
  const entries = savedTags.flatMap(({id, records}) =>
    records.map((record, orderIndex) => ({
      record: {...record, data: getAppOnlyData(record)},
      savedTagId: id,
      orderIndex,
    })),
  );
  return insertRecords(connection, entries);
}

async function selectExistingSavedTag(connection, id) {
  const savedTag = await selectSavedTag(connection, id);
  if (!savedTag) {
    throw createError('notFound', `no saved tag has id=${id}`);
  }
  return savedTag;
}

async function storeSavedTag(connection, savedTag, otherColumns) {
  const {id} = savedTag;
  await updateRow(connection, 'saved_tags', id, {
    ...getTagColumns(savedTag),
    ...otherColumns,
  });
  await connection.runAsync('DELETE FROM tag_records WHERE saved_tag_id = ?', [
    id,
  ]);
  await insertTagRecords(connection, [savedTag]);
}

/** Inserts SavedTags, or the tags of a backup, with two statements. */
export async function insertSavedTags(connection, savedTags) {
  await insertRows(connection, 'saved_tags', savedTags.map(getTagColumns));
  await insertTagRecords(connection, savedTags);
}

/**
 * Saves `snapshot` as a new entry and resolves to its id. Without a `name`, or
 * with a blank one, the entry gets a default name.
 */
export async function addSavedTag(
  connection,
  crypto,
  snapshot,
  {name, note = '', groupId = null} = {},
) {
  const snapshotFields = getSnapshotFields(crypto, snapshot);
  const savedTag = {
    ...snapshotFields,
    ...resolveName(name, snapshot.records),
    ...NO_INSPECTION,
    id: uuid.v4(),
    note: parseNote(note),
    groupId,
    createdAt: snapshotFields.updatedAt,
    lastIntactAt: null,
  };
  await insertSavedTags(connection, [savedTag]);
  return savedTag.id;
}

/**
 * Gives the entry `id` the content, state and UID of `snapshot`, and clears an
 * inspection problem. The group, the note and a typed name stay.
 *
 * A record with unchanged bytes keeps its app-only data (WPA3 and `hidden`),
 * which a scan cannot know. With `isEdited`, `snapshot.records` come from the
 * user's edit and their `data` is stored as given.
 */
export async function replaceSavedTag(
  connection,
  crypto,
  id,
  snapshot,
  {isEdited = false} = {},
) {
  const previousSavedTag = await selectExistingSavedTag(connection, id);
  const records = isEdited
    ? snapshot.records
    : keepAppOnlyData(snapshot.records, previousSavedTag.records);
  const isNameKept =
    previousSavedTag.isNameTyped ||
    areRecordListsEqual(records, previousSavedTag.records);
  const savedTag = {
    ...previousSavedTag,
    ...getSnapshotFields(crypto, {...snapshot, records}),
    ...(previousSavedTag.inspectionResult !== 'intact' && NO_INSPECTION),
    name: isNameKept ? previousSavedTag.name : getDefaultTagName(records),
  };
  // The sequence orders the tags that were saved within one millisecond.
  const {sequence} = await connection.getFirstAsync(
    'SELECT max(sequence) + 1 AS sequence FROM saved_tags',
  );
  await storeSavedTag(connection, savedTag, {sequence});
}

/** Undoes a replacement. `savedTag` is the entry as it was read before it. */
export async function revertSavedTag(connection, savedTag) {
  await selectExistingSavedTag(connection, savedTag.id);
  await storeSavedTag(connection, savedTag);
}

/**
 * Changes those of `name`, `note` and `groupId` that are given. A blank `name`
 * returns to the default name, and a null `groupId` to no group.
 */
export async function updateSavedTagDetails(
  connection,
  id,
  {name, note, groupId},
) {
  const previousSavedTag = await selectExistingSavedTag(connection, id);
  const isRenamed = previousSavedTag.isNameTyped
    ? name !== undefined
    : Boolean(name?.trim());
  const savedTag = {
    ...previousSavedTag,
    ...(isRenamed && resolveName(name, previousSavedTag.records)),
    ...(note !== undefined && {note: parseNote(note)}),
    ...(groupId !== undefined && {groupId}),
  };
  await updateRow(connection, 'saved_tags', id, getTagColumns(savedTag));
}

/**
 * Stores `result` as the last inspection of the entries `ids`.
 *
 * @param {string[]} ids Those that no longer exist are skipped.
 * @param {import('./savedTagRows').InspectionResult} result
 */
export async function recordInspection(connection, ids, result) {
  if (!INSPECTION_RESULTS.includes(result)) {
    throw new TypeError(`result=${result} is not an InspectionResult`);
  }
  const now = new Date().toISOString();
  await connection.runAsync(
    `UPDATE saved_tags SET inspected_at = ?, inspection_result = ?,
       last_intact_at = coalesce(?, last_intact_at)
     WHERE id ${IN_JSON_ARRAY}`,
    [now, result, result === 'intact' ? now : null, JSON.stringify(ids)],
  );
}

/** Marks the entries `ids` as `unfinished`, unless they have a finding about their content. */
export async function markUnfinished(connection, ids) {
  await connection.runAsync(
    `UPDATE saved_tags SET inspected_at = ?, inspection_result = 'unfinished'
     WHERE id ${IN_JSON_ARRAY}
       AND coalesce(inspection_result, '') NOT IN ('changed', 'unreadable')`,
    [new Date().toISOString(), JSON.stringify(ids)],
  );
}
