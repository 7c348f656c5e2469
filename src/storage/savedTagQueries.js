// Reads of saved tags. They take the connection of a running task, so that any
// repository can use them in its own transaction.
import {foldText} from '../utils/text';
import {parseTagRow} from './savedTagRows';
import {IN_JSON_ARRAY} from './statements';

/**
 * The saved tags that an action applies to: `{groupId}`, `{ids}`, or `{}` for
 * all of them. It is plain JSON, so it can be a route parameter.
 *
 * @typedef {{groupId: string} | {ids: string[]} | {}} TagSelection
 */

export const NEEDS_ATTENTION = "inspection_result != 'intact'";
export const NEWEST_FIRST = 'updated_at DESC, sequence DESC';
export const NATURAL_ORDER = 'sort_key, sequence';

/** Resolves to a map from the `id` of each of `tagRows` to its record rows. */
export async function selectRecordRowsByTagId(connection, tagRows) {
  const recordRowsByTagId = new Map(tagRows.map(({id}) => [id, []]));
  const recordRows = await connection.getAllAsync(
    `SELECT * FROM tag_records WHERE saved_tag_id ${IN_JSON_ARRAY}
     ORDER BY saved_tag_id, order_index`,
    [JSON.stringify([...recordRowsByTagId.keys()])],
  );
  for (const row of recordRows) {
    recordRowsByTagId.get(row.saved_tag_id).push(row);
  }
  return recordRowsByTagId;
}

/** Resolves to the rows that the SQL `clauses` select, for `loadSavedTags`. */
export function selectTagRows(connection, clauses, params) {
  return connection.getAllAsync(
    `SELECT *, (SELECT name FROM tag_groups WHERE id = group_id) AS group_name
     FROM saved_tags ${clauses}`,
    params,
  );
}

/** Resolves to the SavedTags of `tagRows`, with their records. */
export async function loadSavedTags(connection, tagRows) {
  const recordRowsByTagId = await selectRecordRowsByTagId(connection, tagRows);
  return tagRows.map(row => parseTagRow(row, recordRowsByTagId.get(row.id)));
}

async function selectWhere(connection, condition, params, order) {
  const clauses = `WHERE ${condition} ORDER BY ${order}`;
  return loadSavedTags(
    connection,
    await selectTagRows(connection, clauses, params),
  );
}

/** Returns the SQL `condition` of a TagSelection, and its `params`. */
function getSelectionCondition({groupId, ids}) {
  if (ids) {
    return {condition: `id ${IN_JSON_ARRAY}`, params: [JSON.stringify(ids)]};
  }
  return groupId
    ? {condition: 'group_id = ?', params: [groupId]}
    : {condition: 'TRUE', params: []};
}

/** Resolves to the SavedTags of a TagSelection, in the natural order of names. */
export function selectSavedTags(connection, selection) {
  const {condition, params} = getSelectionCondition(selection);
  return selectWhere(connection, condition, params, NATURAL_ORDER);
}

/** Resolves to the SavedTag with `id`, or null. */
export async function selectSavedTag(connection, id) {
  const [savedTag = null] = await selectSavedTags(connection, {ids: [id]});
  return savedTag;
}

/** Resolves to the SavedTags of `uid`: typed names first, then newest first. */
export function selectSavedTagsByUid(connection, uid) {
  const order = `is_name_typed DESC, ${NEWEST_FIRST}`;
  return selectWhere(connection, 'uid = ?', [uid], order);
}

/**
 * Resolves to the SavedTags with `uid` or `fingerprint`: equal content first,
 * then typed names, then newest first. In SQL a null UID equals nothing.
 */
export function selectMatchingSavedTags(connection, {uid, fingerprint}) {
  return selectWhere(
    connection,
    'uid = ? OR fingerprint = ?',
    [uid, fingerprint, fingerprint],
    `fingerprint = ? DESC, is_name_typed DESC, ${NEWEST_FIRST}`,
  );
}

export async function selectTagCount(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM saved_tag_count');
  return row.tag_count;
}

/**
 * Resolves to the typed names in the group called `groupName`, which need not
 * exist. With null, resolves to those outside every group.
 */
export async function selectTypedNames(connection, groupName) {
  const rows = await connection.getAllAsync(
    `SELECT saved_tags.name FROM saved_tags
     LEFT JOIN tag_groups ON tag_groups.id = group_id
     WHERE is_name_typed AND folded_name IS ?`,
    [groupName && foldText(groupName)],
  );
  return rows.map(row => row.name);
}
