const MAX_ENTRY_COUNT = 50;

export function createOperationLogRepository(database) {
  return {
    /** `errorCode` is the exact cause behind `result`, and `uid` the tag that was found. */
    add: ({op, result, errorCode = null, uid = null}) =>
      database.write(async connection => {
        await connection.runAsync(
          `INSERT INTO operation_log (op, result, error_code, uid, at)
           VALUES (?, ?, ?, ?, ?)`,
          [op, result, errorCode, uid, new Date().toISOString()],
        );
        await connection.runAsync(
          `DELETE FROM operation_log WHERE id NOT IN
             (SELECT id FROM operation_log ORDER BY id DESC LIMIT ?)`,
          [MAX_ENTRY_COUNT],
        );
      }),

    /** Resolves to the entries, newest first. `tagName` is null unless the UID is saved. */
    list: () =>
      database.read(connection =>
        connection.getAllAsync(
          `SELECT id, op, result, error_code AS errorCode, uid, at,
             (SELECT name FROM saved_tags WHERE uid = operation_log.uid
              ORDER BY updated_at DESC LIMIT 1) AS tagName
           FROM operation_log ORDER BY id DESC`,
        ),
      ),
  };
}
