import {createError} from '../utils/errors';
import {convertBatch} from './migrationSteps/batches';
import {LIBRARY_STEPS} from './migrationSteps/library';
import {VERSION_1_SCHEMA} from './migrationSteps/version1';

const LOG_AND_ENTITLEMENT_COLUMNS = `
  ALTER TABLE operation_log ADD COLUMN error_code TEXT;
  ALTER TABLE operation_log ADD COLUMN uid TEXT;
  ALTER TABLE entitlement ADD COLUMN inactive_reason TEXT;
  ALTER TABLE entitlement ADD COLUMN clock_offset_ms INTEGER NOT NULL DEFAULT 0;
`;

// Entry N upgrades version N to N + 1. Append only: a released entry has
// already run on users' phones. An entry is a list of steps, each SQL text or
// an async function of `(connection, {crypto, onProgress})`.
const MIGRATIONS = [
  [VERSION_1_SCHEMA],
  [LOG_AND_ENTITLEMENT_COLUMNS, ...LIBRARY_STEPS, convertBatch],
];

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(connection, context) {
  const {user_version: version} = await connection.getFirstAsync(
    'PRAGMA user_version',
  );
  const latestVersion = MIGRATIONS.length;
  if (version > latestVersion) {
    throw createError(
      'newerDatabase',
      `database version=${version} exceeds latestVersion=${latestVersion}`,
    );
  }
  if (version < latestVersion) {
    await connection.withTransactionAsync(async () => {
      for (const step of MIGRATIONS.slice(version).flat()) {
        await (typeof step === 'string'
          ? connection.execAsync(step)
          : step(connection, context));
      }
      await connection.execAsync(`PRAGMA user_version = ${latestVersion}`);
    });
  }
}
