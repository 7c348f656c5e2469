import {createError} from '../utils/errors';
import {getRecordColumns, insertRecords, parseRecordRow} from './recordRows';
import {updateRow} from './statements';

const IS_DRAFT = 'saved_tag_id IS NULL';

function selectDraftRows(connection) {
  return connection.getAllAsync(
    `SELECT * FROM tag_records WHERE ${IS_DRAFT} ORDER BY order_index`,
  );
}

async function appendDrafts(connection, records) {
  const {next_index: nextIndex} = await connection.getFirstAsync(
    `SELECT coalesce(max(order_index) + 1, 0) AS next_index
     FROM tag_records WHERE ${IS_DRAFT}`,
  );
  await insertRecords(
    connection,
    records.map((record, index) => ({
      record,
      savedTagId: null,
      orderIndex: nextIndex + index,
    })),
  );
}

async function updateDraft(connection, id, record) {
  const columns = getRecordColumns(record);
  if (!(await updateRow(connection, 'tag_records', id, columns))) {
    throw createError('notFound', `no draft has id=${id}`);
  }
}

async function moveDraft(connection, id, targetIndex) {
  const rows = await selectDraftRows(connection);
  const ids = rows.map(row => row.id).filter(rowId => rowId !== id);
  ids.splice(Math.max(targetIndex, 0), 0, id);
  await connection.runAsync(
    `UPDATE tag_records SET order_index = ordered_ids.key
     FROM json_each(?) AS ordered_ids WHERE tag_records.id = ordered_ids.value`,
    [JSON.stringify(ids)],
  );
}

/** Drafts are the composer's records: tag_records rows without a saved tag. */
export function createDraftRepository(database) {
  return {
    list: () =>
      database.read(async connection =>
        (await selectDraftRows(connection)).map(row => ({
          ...parseRecordRow(row),
          id: row.id,
          isSelected: Boolean(row.is_selected),
        })),
      ),

    /** Appends `records` as selected drafts. */
    add: records =>
      database.write(connection => appendDrafts(connection, records)),

    update: (id, record) =>
      database.write(connection => updateDraft(connection, id, record)),

    remove: id =>
      database.write(async connection => {
        await connection.runAsync('DELETE FROM tag_records WHERE id = ?', [id]);
      }),

    setSelected: (id, isSelected) =>
      database.write(async connection => {
        await connection.runAsync(
          'UPDATE tag_records SET is_selected = ? WHERE id = ?',
          [isSelected, id],
        );
      }),

    /** Moves a draft to `targetIndex`, clamped to the ends of the list. */
    move: (id, targetIndex) =>
      database.write(connection => moveDraft(connection, id, targetIndex)),
  };
}
