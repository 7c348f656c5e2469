import initSqlJs from 'sql.js/dist/sql-wasm.js';
import {createError} from '../../src/utils/errors';
import {waitMs} from '../../src/utils/timers';

const ERROR_CODE = 'ERR_INTERNAL_SQLITE_ERROR';

/** Returns expo-sqlite's SQLiteDatabase API over the sql.js `database`. */
function createConnection(database, {onStatement, getDelayMs}) {
  let isClosed = false;

  function executeStatement(source, runStatement) {
    if (isClosed) {
      throw createError('ERR_ACCESS_CLOSED_RESOURCE', 'connection is closed');
    }
    onStatement(source);
    try {
      return runStatement();
    } catch (error) {
      throw createError(ERROR_CODE, error.message);
    }
  }

  function selectRows(source, params) {
    const bindParams = typeof params[0] === 'object' ? params[0] : params;
    const statement = database.prepare(source);
    try {
      statement.bind(
        Array.isArray(bindParams)
          ? bindParams.map(value => value ?? null)
          : bindParams,
      );
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection = {
    async execAsync(source) {
      executeStatement(source, () => database.exec(source));
    },
    async getAllAsync(source, ...params) {
      if (getDelayMs(source) > 0) {
        await waitMs(getDelayMs(source));
      }
      return executeStatement(source, () => selectRows(source, params));
    },
    async getFirstAsync(source, ...params) {
      return (await connection.getAllAsync(source, ...params))[0] ?? null;
    },
    async runAsync(source, ...params) {
      await connection.getAllAsync(source, ...params);
      return {changes: database.getRowsModified()};
    },
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      isClosed = true;
    },
  };
  return connection;
}

/**
 * Returns a stand-in for expo-sqlite over sql.js. As on a phone, connections
 * to one name share their data. The members after `openDatabaseAsync` are
 * controls for tests.
 */
export function createSqlite() {
  const databases = new Map();
  let shouldFailOpen = false;
  let failure = null;
  let delay = null;

  function onStatement(source) {
    sqlite.statementCount += 1;
    if (failure?.pattern.test(source) && failure.skipCount-- <= 0) {
      throw createError(ERROR_CODE, 'disk I/O error');
    }
  }

  const getDelayMs = source =>
    delay?.pattern.test(source) ? delay.durationMs : 0;

  const sqlite = {
    async openDatabaseAsync(name) {
      if (shouldFailOpen) {
        throw createError(ERROR_CODE, `unable to open database name=${name}`);
      }
      const {Database} = await initSqlJs();
      if (!databases.has(name)) {
        databases.set(name, new Database());
      }
      return createConnection(databases.get(name), {onStatement, getDelayMs});
    },
    statementCount: 0,
    failOpen() {
      shouldFailOpen = true;
    },
    /** Fails every statement matching `pattern` after the first `skipCount`. */
    failStatements(pattern, {skipCount = 0} = {}) {
      failure = {pattern, skipCount};
    },
    /** Makes every query matching `pattern` take `durationMs`. */
    delayQueries(pattern, durationMs) {
      delay = {pattern, durationMs};
    },
    clearFailures() {
      shouldFailOpen = false;
      failure = null;
    },
    /** Returns the file's bytes. It resets pragmas: reopen the storage after. */
    getFileBytes: name => databases.get(name).export(),
  };
  return sqlite;
}
