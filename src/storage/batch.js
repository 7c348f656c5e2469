import {createError} from '../utils/errors';
import {truncateText} from '../utils/text';
import {MAX_NAME_LENGTH} from './names';
import {selectSavedTagsByUid} from './savedTagQueries';
import {addSavedTag, replaceSavedTag} from './savedTagWrites';

const DELETE_BATCH = 'DELETE FROM batch_tags; DELETE FROM batch';

async function selectBatch(connection) {
  const batchRow = await connection.getFirstAsync('SELECT plan FROM batch');
  if (!batchRow) {
    return null;
  }
  const plan = JSON.parse(batchRow.plan);
  const tagRows = await connection.getAllAsync(
    'SELECT * FROM batch_tags ORDER BY value_index',
  );
  const tags = tagRows.map(row => ({
    uid: row.uid,
    valueIndex: row.value_index,
    isFinished: Boolean(row.is_finished),
  }));
  const assignedIndexes = new Set(tags.map(tag => tag.valueIndex));
  const nextIndex = plan.values.findIndex(
    (_, index) => !assignedIndexes.has(index),
  );
  return {
    plan,
    finishedCount: tags.filter(tag => tag.isFinished).length,
    nextIndex: nextIndex === -1 ? null : nextIndex,
    tags,
  };
}

async function addOrReplaceTag(connection, crypto, {name, ...snapshot}) {
  const [savedTag] = await selectSavedTagsByUid(connection, snapshot.uid);
  if (savedTag) {
    await replaceSavedTag(connection, crypto, savedTag.id, snapshot);
  } else {
    await addSavedTag(connection, crypto, snapshot, {
      name: truncateText(name, MAX_NAME_LENGTH),
    });
  }
}

/** Holds the plan and the progress of the one active batch. */
export function createBatchRepository(database, crypto) {
  return {
    /** Replaces the active batch. Other fields, a password too, are not stored. */
    start: ({records, values, passwordScope, shouldSaveTags}) =>
      database.write(async connection => {
        await connection.execAsync(DELETE_BATCH);
        await connection.runAsync(
          'INSERT INTO batch (id, plan) VALUES (1, ?)',
          [JSON.stringify({records, values, passwordScope, shouldSaveTags})],
        );
      }),

    /** Resolves to `{plan, finishedCount, nextIndex, tags}`, or null. */
    get: () => database.read(selectBatch),

    /** Reserves a value for `uid`. Rejects if either is already assigned. */
    assignTag: (uid, valueIndex) =>
      database.write(async connection => {
        await connection.runAsync(
          'INSERT INTO batch_tags (uid, value_index) VALUES (?, ?)',
          [uid, valueIndex],
        );
      }),

    /**
     * Marks `uid` finished. `tagToSave`, a Tag with a `name`, is stored in the
     * same transaction; a saved tag with that UID is replaced and keeps its name.
     */
    finishTag: (uid, tagToSave) =>
      database.write(async connection => {
        const {changes} = await connection.runAsync(
          'UPDATE batch_tags SET is_finished = 1 WHERE uid = ?',
          [uid],
        );
        if (changes === 0) {
          throw createError('notFound', `uid=${uid} is not in the batch`);
        }
        if (tagToSave) {
          await addOrReplaceTag(connection, crypto, tagToSave);
        }
      }),

    /** Makes the value of an unfinished tag available to the next tag. */
    releaseTag: uid =>
      database.write(async connection => {
        await connection.runAsync(
          'DELETE FROM batch_tags WHERE uid = ? AND is_finished = 0',
          [uid],
        );
      }),

    clear: () =>
      database.write(connection => connection.execAsync(DELETE_BATCH)),
  };
}
