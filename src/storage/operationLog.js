const MAX_ENTRY_COUNT = 50;

export function createOperationLogRepository(database) {
  return {
    add: (op, result) =>
      database.write(async connection => {
        await connection.runAsync(
          'INSERT INTO operation_log (op, result, at) VALUES (?, ?, ?)',
          [op, result, new Date().toISOString()],
        );
        await connection.runAsync(
          `DELETE FROM operation_log WHERE id NOT IN
             (SELECT id FROM operation_log ORDER BY id DESC LIMIT ?)`,
          [MAX_ENTRY_COUNT],
        );
      }),

    /** Resolves to the entries, newest first. */
    list: () =>
      database.read(connection =>
        connection.getAllAsync(
          'SELECT id, op, result, at FROM operation_log ORDER BY id DESC',
        ),
      ),
  };
}
