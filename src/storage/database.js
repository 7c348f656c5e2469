import pLimit from 'p-limit';
import {migrateDatabase} from './migrations';

export const DATABASE_NAME = 'chengqian.db';

// The default of 2 MB holds neither a search nor an import of 10,000 tags.
const CACHE_SIZE_KIB = 16 * 1024;

/**
 * Resolves to `{read, write}`. Each runs `task(connection)` and resolves to its
 * result; `write` wraps it in a transaction. Tasks run one at a time, because
 * expo-sqlite lets concurrent statements join an open transaction. A task must
 * therefore not wait for another task.
 */
export async function openDatabase(sqlite, migrationContext) {
  const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
  try {
    // The default rollback journal stays: a write-ahead log would retain the
    // deleted Wi-Fi passwords that secure_delete overwrites in the main file.
    await connection.execAsync(
      `PRAGMA foreign_keys = ON;
       PRAGMA secure_delete = ON;
       PRAGMA cache_size = -${CACHE_SIZE_KIB}`,
    );
    await migrateDatabase(connection, migrationContext);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueue = pLimit(1);
  return {
    read: task => enqueue(task, connection),
    write: task =>
      enqueue(async () => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}
