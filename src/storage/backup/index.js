import {exportBackup} from './exportBackup';
import {mergeBackup, selectNewTags} from './mergeBackup';
import {parseBackup} from './parseBackup';

export {MAX_BACKUP_BYTES} from './format';

/** Each `onProgress` receives the finished fraction, from 0 to 1. */
export function createBackupRepository(database, crypto) {
  return {
    /** Resolves to the file's text, or rejects with `fileTooLarge`. */
    exportText: ({onProgress} = {}) =>
      database.read(connection => exportBackup(connection, onProgress)),

    /** Validates `text` and counts what an import would add. Stores nothing. */
    async parseText(text, {onProgress} = {}) {
      const {exportedAt, tags} = await parseBackup(crypto, text, onProgress);
      const {length: newCount} = await database.read(connection =>
        selectNewTags(connection, tags),
      );
      return {
        exportedAt,
        tags,
        newCount,
        duplicateCount: tags.length - newCount,
      };
    },

    /** Merges the `tags` of `parseText` and resolves to the number added. */
    importTags: (tags, {onProgress} = {}) =>
      database.write(connection => mergeBackup(connection, tags, onProgress)),
  };
}
