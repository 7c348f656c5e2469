/**
 * @typedef {object} LogEntry
 * @property {number} id
 * @property {import('../nfc/jobs').Job['operation']} op
 * @property {string} result One of the specification's values.
 * @property {?string} errorCode The exact cause of `result`.
 * @property {?string} uid The tag that was found.
 * @property {?string} tagName Null unless `uid` is saved.
 * @property {string} at ISO 8601.
 */

const MAX_ENTRY_COUNT = 50;

export function createOperationLogRepository(database) {
  return {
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

    /** @returns {Promise<LogEntry[]>} Newest first. */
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
