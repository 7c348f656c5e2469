// A row is an object whose keys are column names. Only its values may come
// from users: they are bound as parameters.

// SQLite accepts 32,766 parameters a statement, and a row has fewer than 32.
const MAX_ROWS_PER_STATEMENT = 1000;

/** Matches the values of a JSON array, which is one parameter of any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Inserts `rows`, which all have the same columns in the same order. */
export async function insertRows(connection, tableName, rows) {
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_STATEMENT) {
    const statementRows = rows.slice(index, index + MAX_ROWS_PER_STATEMENT);
    const columnNames = Object.keys(statementRows[0]);
    const placeholders = `(${columnNames.map(() => '?')})`;
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames})
       VALUES ${statementRows.map(() => placeholders)}`,
      statementRows.flatMap(Object.values),
    );
  }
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
