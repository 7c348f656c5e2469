import {findOrCreateGroup} from './groups';
import {selectSavedTag, selectSavedTags} from './savedTagQueries';
import {
  addSavedTag,
  markUnfinished,
  recordInspection,
  replaceSavedTag,
  updateSavedTagDetails,
} from './savedTagWrites';
import {insertRows} from './statements';

/**
 * What a contact means for the Saved list.
 *
 * @typedef {object} SavedTagChange
 * @property {?string} [savedTagId] The entry that takes `snapshot` and `inspectionResult`.
 * @property {import('../nfc/scan').Snapshot} [snapshot]
 * @property {{name: string, note?: string}} [details] With these, the entry joins
 *   the batch's group, and is added if there is none.
 * @property {import('./savedTagRows').InspectionResult} [inspectionResult]
 */

async function selectBatch(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM batch');
  if (!row) {
    return null;
  }
  const itemRows = await connection.getAllAsync(
    'SELECT item FROM batch_items ORDER BY item_index',
  );
  return {
    mode: row.mode,
    title: row.title,
    groupId: row.group_id,
    options: JSON.parse(row.options),
    items: itemRows.map(({item}) => JSON.parse(item)),
  };
}

/** Resolves to the entries of `items`, but for those that have moved to another sticker. */
async function selectUnmovedIds(connection, items) {
  const uidsById = new Map(items.map(item => [item.savedTagId, item.uid]));
  const savedTags = await selectSavedTags(connection, {
    ids: [...uidsById.keys()],
  });
  return savedTags
    .filter(({id, uid}) => uidsById.get(id) === uid)
    .map(({id}) => id);
}

/** The tag of a started item is partly changed, so its entry needs attention. */
async function deleteBatch(connection) {
  const items = (await selectBatch(connection))?.items ?? [];
  const startedItems = items.filter(({status}) => status === 'started');
  await markUnfinished(
    connection,
    await selectUnmovedIds(connection, startedItems),
  );
  await connection.execAsync('DELETE FROM batch_items; DELETE FROM batch');
}

/** Stores a complete BatchPlan. It takes the connection of a running write. */
export async function insertBatch(connection, plan) {
  const {mode, title, groupName, options, items} = plan;
  const group = groupName
    ? await findOrCreateGroup(connection, groupName)
    : null;
  await insertRows(connection, 'batch', [
    {
      id: 1,
      mode,
      title,
      group_id: group?.id ?? null,
      options: JSON.stringify(options),
    },
  ]);
  await insertRows(
    connection,
    'batch_items',
    items.map(item => ({item_index: item.index, item: JSON.stringify(item)})),
  );
}

async function saveSnapshot(connection, crypto, change) {
  const {savedTagId, snapshot, details} = change;
  const {group_id: groupId} = await connection.getFirstAsync(
    'SELECT group_id FROM batch',
  );
  // During a pause, the entry may have been deleted or moved to another sticker.
  const savedTag = savedTagId && (await selectSavedTag(connection, savedTagId));
  if (savedTag?.uid !== snapshot.uid) {
    if (details) {
      await addSavedTag(connection, crypto, snapshot, {...details, groupId});
    }
    return;
  }
  await replaceSavedTag(connection, crypto, savedTagId, snapshot, {
    isEdited: true,
  });
  if (details) {
    // What the batch leaves empty, the entry keeps.
    await updateSavedTagDetails(connection, savedTagId, {
      name: details.name || undefined,
      note: details.note || undefined,
      groupId: groupId ?? undefined,
    });
  }
}

/** Holds the one active batch; src/batch/model.js describes its objects. */
export function createBatchRepository(database, crypto) {
  return {
    /** Resolves to the Batch, or null. */
    get: () => database.read(selectBatch),

    /** Replaces the active batch, and resolves to the new one. */
    start: plan =>
      database.write(async connection => {
        await deleteBatch(connection);
        await insertBatch(connection, plan);
        return selectBatch(connection);
      }),

    /** Stores whichever of a BatchItem, the BatchOptions and a SavedTagChange are given. */
    save: ({item, options, savedTagChange}) =>
      database.write(async connection => {
        if (item) {
          await connection.runAsync(
            'REPLACE INTO batch_items (item_index, item) VALUES (?, ?)',
            [item.index, JSON.stringify(item)],
          );
        }
        if (options) {
          await connection.runAsync('UPDATE batch SET options = ?', [
            JSON.stringify(options),
          ]);
        }
        const {savedTagId, snapshot, inspectionResult} = savedTagChange ?? {};
        if (snapshot) {
          await saveSnapshot(connection, crypto, savedTagChange);
        }
        if (inspectionResult) {
          await recordInspection(connection, [savedTagId], inspectionResult);
        }
      }),

    /** Deletes the batch, and records the entries of `missingItems` as not seen. */
    clear: ({missingItems = []} = {}) =>
      database.write(async connection => {
        const missingIds = await selectUnmovedIds(connection, missingItems);
        await recordInspection(connection, missingIds, 'missing');
        await deleteBatch(connection);
      }),
  };
}
