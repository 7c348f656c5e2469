import {createBackupRepository} from './backup';
import {createBatchRepository} from './batch';
import {openDatabase} from './database';
import {createDraftRepository} from './drafts';
import {createEntitlementRepository} from './entitlement';
import {createOperationLogRepository} from './operationLog';
import {createSavedTagRepository} from './savedTags';

export {MAX_BACKUP_BYTES} from './backup';
export {DATABASE_NAME} from './database';
export {MAX_NAME_LENGTH} from './names';

/**
 * Opens and migrates the database and resolves to its repositories. A failed
 * call changes nothing and can be repeated.
 */
export async function openStorage({sqlite, crypto}) {
  const database = await openDatabase(sqlite);
  return {
    savedTags: createSavedTagRepository(database, crypto),
    drafts: createDraftRepository(database),
    entitlement: createEntitlementRepository(database),
    operationLog: createOperationLogRepository(database),
    batch: createBatchRepository(database, crypto),
    backup: createBackupRepository(database, crypto),
  };
}
