import {createError} from '../utils/errors';
import {computeFingerprint} from './fingerprint';
import {getSearchText, parseName} from './names';
import {
  NEWEST_FIRST,
  addTag,
  deleteTag,
  replaceTag,
  selectMatchingTag,
  selectNewestTag,
  selectTagCount,
} from './savedTagRows';

const PAGE_SIZE = 50;

async function selectPage(connection, query, cursor) {
  // One extra row tells whether another page follows.
  const rows = await connection.getAllAsync(
    `SELECT id, name, tag_type, updated_at, sequence,
       (SELECT COUNT(*) FROM tag_records
        WHERE saved_tag_id = saved_tags.id) AS record_count,
       (SELECT kind FROM tag_records
        WHERE saved_tag_id = saved_tags.id AND order_index = 0) AS first_kind
     FROM saved_tags
     WHERE instr(search_name, ?) > 0
       ${cursor ? 'AND (updated_at, sequence) < (?, ?)' : ''}
     ${NEWEST_FIRST} LIMIT ${PAGE_SIZE + 1}`,
    [getSearchText(query), ...(cursor ?? [])],
  );
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    rows: rows.slice(0, PAGE_SIZE).map(row => ({
      id: row.id,
      name: row.name,
      tagType: row.tag_type,
      recordCount: row.record_count,
      firstKind: row.first_kind,
      updatedAt: row.updated_at,
    })),
    nextCursor:
      rows.length > PAGE_SIZE ? [lastRow.updated_at, lastRow.sequence] : null,
  };
}

export function createSavedTagRepository(database, crypto) {
  const addFingerprint = tag => ({
    ...tag,
    fingerprint: computeFingerprint(crypto, tag),
  });

  return {
    getSummary: () =>
      database.read(async connection => {
        const latestRow = await connection.getFirstAsync(
          `SELECT name FROM saved_tags ${NEWEST_FIRST} LIMIT 1`,
        );
        return {
          count: await selectTagCount(connection),
          latestName: latestRow?.name ?? null,
        };
      }),

    /** Resolves to `{rows, nextCursor}`; `cursor` is a previous `nextCursor`. */
    listPage: ({query = '', cursor = null} = {}) =>
      database.read(connection => selectPage(connection, query, cursor)),

    get: id =>
      database.read(connection => selectNewestTag(connection, 'id', id)),

    /** Resolves to `{isContentEqual, savedTag}`, or null for an unknown tag. */
    findMatch: tag =>
      database.read(async connection => {
        const scannedTag = addFingerprint(tag);
        const savedTag = await selectMatchingTag(connection, scannedTag);
        return (
          savedTag && {
            isContentEqual: savedTag.fingerprint === scannedTag.fingerprint,
            savedTag,
          }
        );
      }),

    add: (tag, name) =>
      database.write(connection =>
        addTag(connection, addFingerprint(tag), name),
      ),

    /** Replaces the content, keeping the id, the name and `createdAt`. */
    replace: (id, tag) =>
      database.write(connection =>
        replaceTag(connection, id, addFingerprint(tag)),
      ),

    rename: (id, name) =>
      database.write(async connection => {
        const {changes} = await connection.runAsync(
          'UPDATE saved_tags SET name = ?, search_name = ? WHERE id = ?',
          [parseName(name), getSearchText(name), id],
        );
        if (changes === 0) {
          throw createError('notFound', `no saved tag has id=${id}`);
        }
      }),

    remove: id => database.write(connection => deleteTag(connection, id)),

    updateProtection: ({uid, writable, locked, passwordScope}) =>
      database.write(async connection => {
        await connection.runAsync(
          `UPDATE saved_tags SET writable = ?, locked = ?, password_scope = ?
           WHERE uid = ?`,
          [writable, locked, passwordScope, uid],
        );
      }),
  };
}
