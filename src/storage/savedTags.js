import {computeFingerprint} from './fingerprint';
import {selectFilteredIds, selectPage} from './savedTagPages';
import {
  NEEDS_ATTENTION,
  NEWEST_FIRST,
  selectMatchingSavedTags,
  selectSavedTag,
  selectSavedTags,
  selectSavedTagsByUid,
  selectTypedNames,
} from './savedTagQueries';
import {
  addSavedTag,
  markUnfinished,
  recordInspection,
  replaceSavedTag,
  revertSavedTag,
  updateSavedTagDetails,
} from './savedTagWrites';
import {IN_JSON_ARRAY} from './statements';

/**
 * A saved tag that a scanned one may be.
 *
 * @typedef {object} TagMatch
 * @property {import('./savedTagRows').SavedTag} savedTag
 * @property {boolean} isContentEqual
 *
 * @typedef {object} LibrarySummary
 * @property {number} count The number of saved tags.
 * @property {number} groupCount
 * @property {number} attentionCount Those whose last inspection found a problem.
 * @property {?string} latestName
 */

function selectSummary(connection) {
  return connection.getFirstAsync(
    `SELECT
       (SELECT tag_count FROM saved_tag_count) AS count,
       (SELECT count(*) FROM tag_groups) AS groupCount,
       (SELECT count(*) FROM saved_tags WHERE ${NEEDS_ATTENTION}) AS attentionCount,
       (SELECT name FROM saved_tags ORDER BY ${NEWEST_FIRST} LIMIT 1) AS latestName`,
  );
}

async function selectMatches(connection, crypto, snapshot) {
  const fingerprint = computeFingerprint(crypto, snapshot);
  const savedTags = await selectMatchingSavedTags(connection, {
    uid: snapshot.uid,
    fingerprint,
  });
  return savedTags.map(savedTag => ({
    savedTag,
    isContentEqual: savedTag.fingerprint === fingerprint,
  }));
}

/** The functions that it calls document the arguments and the results. */
export function createSavedTagRepository(database, crypto) {
  return {
    /** @returns {Promise<LibrarySummary>} */
    getSummary: () => database.read(selectSummary),

    get: id => database.read(connection => selectSavedTag(connection, id)),

    list: selection =>
      database.read(connection => selectSavedTags(connection, selection)),

    listByUid: uid =>
      database.read(connection => selectSavedTagsByUid(connection, uid)),

    listTypedNames: groupName =>
      database.read(connection => selectTypedNames(connection, groupName)),

    /** Resolves to the TagMatches of `snapshot`, the preferred one first. */
    listMatches: snapshot =>
      database.read(connection => selectMatches(connection, crypto, snapshot)),

    /** `cursor` is the `nextCursor` of the previous page. */
    listPage: ({cursor, ...filter} = {}) =>
      database.read(connection => selectPage(connection, filter, cursor)),

    listIds: filter =>
      database.read(connection => selectFilteredIds(connection, filter)),

    add: (snapshot, details) =>
      database.write(connection =>
        addSavedTag(connection, crypto, snapshot, details),
      ),

    /** An `inspectionResult` is recorded in the same transaction. */
    replace: (id, snapshot, {inspectionResult, ...options} = {}) =>
      database.write(async connection => {
        await replaceSavedTag(connection, crypto, id, snapshot, options);
        if (inspectionResult) {
          await recordInspection(connection, [id], inspectionResult);
        }
      }),

    revert: savedTag =>
      database.write(connection => revertSavedTag(connection, savedTag)),

    updateDetails: (id, details) =>
      database.write(connection =>
        updateSavedTagDetails(connection, id, details),
      ),

    /** Gives every entry of `uid` the protection that the user has just given its tag. */
    updateProtection: ({uid, writable, locked, passwordScope}) =>
      database.write(async connection => {
        await connection.runAsync(
          `UPDATE saved_tags SET writable = ?, locked = ?, password_scope = ?
           WHERE uid = ?`,
          [writable, locked, passwordScope, uid],
        );
      }),

    /** Records `getResult(savedTag)` for each entry of `uid`, where it returns one. */
    updateFindings: (uid, getResult) =>
      database.write(async connection => {
        for (const savedTag of await selectSavedTagsByUid(connection, uid)) {
          const result = getResult(savedTag);
          if (result) {
            await recordInspection(connection, [savedTag.id], result);
          }
        }
      }),

    /** For a tag whose change was interrupted. */
    markUnfinished: uid =>
      database.write(async connection => {
        const savedTags = await selectSavedTagsByUid(connection, uid);
        await markUnfinished(
          connection,
          savedTags.map(({id}) => id),
        );
      }),

    recordInspection: (ids, result) =>
      database.write(connection => recordInspection(connection, ids, result)),

    /** A null `groupId` takes the tags out of their groups. */
    move: (ids, groupId) =>
      database.write(async connection => {
        await connection.runAsync(
          `UPDATE saved_tags SET group_id = ? WHERE id ${IN_JSON_ARRAY}`,
          [groupId, JSON.stringify(ids)],
        );
      }),

    /** The records of the tags follow through the foreign key. */
    remove: ids =>
      database.write(async connection => {
        await connection.runAsync(
          `DELETE FROM saved_tags WHERE id ${IN_JSON_ARRAY}`,
          [JSON.stringify(ids)],
        );
      }),
  };
}
