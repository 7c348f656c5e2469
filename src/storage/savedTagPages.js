import {
  NATURAL_ORDER,
  NEEDS_ATTENTION,
  NEWEST_FIRST,
  loadSavedTags,
  selectTagRows,
} from './savedTagQueries';
import {foldSearchText} from './textKeys';

/**
 * What the Saved list shows. `{}` is every tag, newest first; a group and the
 * tags that need attention are in the natural order of names.
 *
 * @typedef {object} TagFilter
 * @property {string} [query] Text within a name, note, record or UID.
 * @property {string} [groupId]
 * @property {boolean} [needsAttention] Only those whose last inspection found a problem.
 */

const PAGE_SIZE = 30;
// A shorter query, such as a table number, occurs in many UIDs by chance.
const UID_QUERY_PATTERN = /^[0-9A-F]{4,}$/;
// Records hold phone numbers without separators. A shorter query, such as 3-12, is a name.
const PHONE_QUERY_PATTERN = /^\+?\d{7,}$/;

const BY_DATE = {
  order: NEWEST_FIRST,
  afterCursor: '(updated_at, sequence) < (?, ?)',
  getCursor: row => [row.updated_at, row.sequence],
};
const BY_NAME = {
  order: NATURAL_ORDER,
  afterCursor: '(sort_key, sequence) > (?, ?)',
  getCursor: row => [row.sort_key, row.sequence],
};

/** Each condition, and the result, is `[sql, ...params]`. Falsy ones are left out. */
function joinConditions(optionalConditions, operator) {
  const conditions = optionalConditions.filter(Boolean);
  return [
    `(${conditions.map(([sql]) => sql).join(` ${operator} `)})`,
    ...conditions.flatMap(([, ...params]) => params),
  ];
}

/** Unlike LIKE, `instr` has no wildcards. */
function getQueryCondition(query) {
  const text = foldSearchText(query);
  const uid = text.replace(/[:-]/g, '').toUpperCase();
  const phoneNumber = text.replace(/[()-]/g, '');
  const isGroupedNumber =
    phoneNumber !== text && PHONE_QUERY_PATTERN.test(phoneNumber);
  const alternatives = [
    ['instr(search_text, ?)', text],
    isGroupedNumber && ['instr(search_text, ?)', phoneNumber],
    UID_QUERY_PATTERN.test(uid) && ['instr(uid, ?)', uid],
  ];
  return joinConditions(alternatives, 'OR');
}

function createQuery({query = '', groupId, needsAttention}, cursor) {
  const {order, afterCursor, getCursor} =
    groupId || needsAttention ? BY_NAME : BY_DATE;
  const conditions = [
    getQueryCondition(query),
    groupId && ['group_id = ?', groupId],
    needsAttention && [NEEDS_ATTENTION],
    cursor && [afterCursor, ...cursor],
  ];
  const [where, ...params] = joinConditions(conditions, 'AND');
  return {clauses: `WHERE ${where} ORDER BY ${order}`, params, getCursor};
}

/** Resolves to the page of a TagFilter after `cursor`: `{savedTags, nextCursor}`. */
export async function selectPage(connection, filter, cursor) {
  const {clauses, params, getCursor} = createQuery(filter, cursor);
  // One extra row tells whether another page follows.
  const rows = await selectTagRows(
    connection,
    `${clauses} LIMIT ${PAGE_SIZE + 1}`,
    params,
  );
  return {
    savedTags: await loadSavedTags(connection, rows.slice(0, PAGE_SIZE)),
    nextCursor: rows.length > PAGE_SIZE ? getCursor(rows[PAGE_SIZE - 1]) : null,
  };
}

/** Resolves to the ids of every page of a TagFilter. */
export async function selectFilteredIds(connection, filter) {
  const {clauses, params} = createQuery(filter);
  const rows = await connection.getAllAsync(
    `SELECT id FROM saved_tags ${clauses}`,
    params,
  );
  return rows.map(row => row.id);
}
