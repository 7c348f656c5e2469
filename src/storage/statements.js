/* global TextEncoder */
// A row is an object whose keys are column names. Only its values may come
// from users: they are bound as parameters.

/** Matches the values of a JSON array, which is one parameter of any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/**
 * Inserts `rows`, which all have the same columns in the same order. They are bound
 * as one UTF-8 JSON parameter and each is parsed once, into JSONB: binding every
 * value on its own takes 1.5 times as long.
 */
export async function insertRows(connection, tableName, rows) {
  if (rows.length === 0) {
    return;
  }
  const columnNames = Object.keys(rows[0]);
  const json = JSON.stringify(rows.map(Object.values));
  await connection.runAsync(
    `INSERT INTO ${tableName} (${columnNames})
     WITH new_rows (cells) AS MATERIALIZED
       (SELECT jsonb(value) FROM json_each(CAST(? AS TEXT)))
     SELECT ${columnNames.map((_, index) => `cells ->> '$[${index}]'`)}
     FROM new_rows`,
    [new TextEncoder().encode(json)],
  );
}

/** Sets `columns` in the row with `id`, and resolves to whether it exists. */
export async function updateRow(connection, tableName, id, columns) {
  const assignments = Object.keys(columns).map(name => `${name} = ?`);
  const {changes} = await connection.runAsync(
    `UPDATE ${tableName} SET ${assignments} WHERE id = ?`,
    [...Object.values(columns), id],
  );
  return changes > 0;
}
