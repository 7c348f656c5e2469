import {exportBackup} from './exportBackup';
import {countNewGroups, mergeBackup, selectNewEntries} from './mergeBackup';
import {parseBackup} from './parseBackup';

export {MAX_BACKUP_BYTE_COUNT} from './format';

/**
 * @typedef {import('./parseBackup').BackupContents & {newCount: number, duplicateCount: number, newGroupCount: number}} BackupPreview
 *   The first two count entries, and `newGroupCount` counts empty groups.
 */

async function createPreview(connection, contents) {
  const {entries, emptyGroupNames} = contents;
  const {length: newCount} = await selectNewEntries(connection, entries);
  return {
    ...contents,
    newCount,
    duplicateCount: entries.length - newCount,
    newGroupCount: await countNewGroups(connection, emptyGroupNames),
  };
}

/** Each `onProgress` receives the finished fraction, from 0 to 1. */
export function createBackupRepository(database, crypto) {
  return {
    /** Resolves to the file's text, or rejects with `fileTooLarge`. */
    exportText: ({onProgress} = {}) =>
      database.read(connection => exportBackup(connection, onProgress)),

    /**
     * Validates `text` and counts what an import would add. Stores nothing.
     *
     * @returns {Promise<BackupPreview>}
     */
    async parseText(text, {onProgress} = {}) {
      const contents = await parseBackup(crypto, text, onProgress);
      return database.read(connection => createPreview(connection, contents));
    },
    /** Merges the result of `parseText` and resolves to the number of added entries. */
    importContents: (contents, {onProgress} = {}) =>
      database.write(connection =>
        mergeBackup(connection, contents, onProgress),
      ),
  };
}
