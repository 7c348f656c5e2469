import {createBatchRepository} from './activeBatch';
import {createBackupRepository} from './backup';
import {openDatabase} from './database';
import {createDraftRepository} from './drafts';
import {createEntitlementRepository} from './entitlement';
import {createGroupRepository} from './groups';
import {createOperationLogRepository} from './operationLog';
import {createSavedTagRepository} from './savedTags';

export {MAX_BACKUP_BYTE_COUNT} from './backup';
export {DATABASE_NAME} from './database';
export {getDefaultTagName} from './names';

/**
 * Opens and migrates the database and resolves to its repositories. A failed
 * call changes nothing and can be repeated. While a migration converts stored
 * rows, `onProgress` receives the finished fraction, from 0 to 1.
 */
export async function openStorage({sqlite, crypto}, {onProgress} = {}) {
  const database = await openDatabase(sqlite, {crypto, onProgress});
  return {
    savedTags: createSavedTagRepository(database, crypto),
    groups: createGroupRepository(database),
    drafts: createDraftRepository(database),
    entitlement: createEntitlementRepository(database),
    operationLog: createOperationLogRepository(database),
    batch: createBatchRepository(database, crypto),
    backup: createBackupRepository(database, crypto),
  };
}
