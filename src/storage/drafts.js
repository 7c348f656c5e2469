import {createError} from '../utils/errors';
import {getRecordColumns, insertRecords, parseRecordRow} from './recordRows';
import {IN_JSON_ARRAY, updateRow} from './statements';

/** @typedef {import('../ndef').TagRecord & {id: string, isSelected: boolean}} Draft */

const IS_DRAFT = 'saved_tag_id IS NULL';

function selectDraftRows(connection) {
  return connection.getAllAsync(
    `SELECT * FROM tag_records WHERE ${IS_DRAFT} ORDER BY order_index`,
  );
}

async function addDrafts(connection, records, {isFirst, isOnlySelection}) {
  if (isOnlySelection) {
    await connection.runAsync(
      `UPDATE tag_records SET is_selected = 0 WHERE ${IS_DRAFT}`,
    );
  }
  const {first_index: firstIndex, next_index: nextIndex} =
    await connection.getFirstAsync(
      `SELECT coalesce(min(order_index), 0) AS first_index,
       coalesce(max(order_index) + 1, 0) AS next_index
     FROM tag_records WHERE ${IS_DRAFT}`,
    );
  const startIndex = isFirst ? firstIndex - records.length : nextIndex;
  await insertRecords(
    connection,
    records.map((record, index) => ({
      record,
      savedTagId: null,
      orderIndex: startIndex + index,
    })),
  );
}

async function updateDraft(connection, id, record) {
  const columns = getRecordColumns(record);
  if (!(await updateRow(connection, 'tag_records', id, columns))) {
    throw createError('notFound', `no draft has id=${id}`);
  }
}

async function moveDrafts(connection, movedIds, targetIndex) {
  const rows = await selectDraftRows(connection);
  const ids = rows.map(row => row.id).filter(id => !movedIds.includes(id));
  ids.splice(Math.max(targetIndex, 0), 0, ...movedIds);
  await connection.runAsync(
    `UPDATE tag_records SET order_index = ordered_ids.key
     FROM json_each(?) AS ordered_ids WHERE tag_records.id = ordered_ids.value`,
    [JSON.stringify(ids)],
  );
}

/** Drafts are the composer's records: tag_records rows without a saved tag. */
export function createDraftRepository(database) {
  return {
    /** @returns {Promise<Draft[]>} In the composer's order. */
    list: () =>
      database.read(async connection =>
        (await selectDraftRows(connection)).map(row => ({
          ...parseRecordRow(row),
          id: row.id,
          isSelected: Boolean(row.is_selected),
        })),
      ),

    /**
     * Adds `records` as selected drafts, at the end unless `options.isFirst`.
     * `options.isOnlySelection` deselects the other drafts.
     */
    add: (records, options = {}) =>
      database.write(connection => addDrafts(connection, records, options)),

    update: (id, record) =>
      database.write(connection => updateDraft(connection, id, record)),

    remove: ids =>
      database.write(async connection => {
        await connection.runAsync(
          `DELETE FROM tag_records WHERE id ${IN_JSON_ARRAY}`,
          [JSON.stringify(ids)],
        );
      }),

    setSelected: (ids, isSelected) =>
      database.write(async connection => {
        await connection.runAsync(
          `UPDATE tag_records SET is_selected = ? WHERE id ${IN_JSON_ARRAY}`,
          [isSelected, JSON.stringify(ids)],
        );
      }),

    /** Moves drafts so that they start at `targetIndex`, clamped to the list. */
    move: (ids, targetIndex) =>
      database.write(connection => moveDrafts(connection, ids, targetIndex)),
  };
}
