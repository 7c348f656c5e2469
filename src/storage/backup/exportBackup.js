import {Buffer} from 'buffer';
import {createError} from '../../utils/errors';
import {processInChunks} from '../../utils/chunks';
import {selectGroups} from '../groups';
import {loadSavedTags, selectTagCount, selectTagRows} from '../savedTagQueries';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  createBackupEntry,
} from './format';

/** Resolves to the JSON text of every saved tag, one tag a line, oldest first. */
export async function exportBackup(connection, onProgress) {
  const parts = [];
  let byteCount = 0;
  function appendText(text) {
    byteCount += Buffer.byteLength(text);
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw createError(
        'fileTooLarge',
        `backup exceeds MAX_BACKUP_BYTE_COUNT=${MAX_BACKUP_BYTE_COUNT}`,
      );
    }
    parts.push(text);
  }

  const exportedAt = new Date().toISOString();
  const emptyGroupNames = (await selectGroups(connection))
    .filter(({tagCount}) => tagCount === 0)
    .map(({name}) => name);
  appendText(
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt}","emptyGroupNames":${JSON.stringify(emptyGroupNames)},"tags":[`,
  );
  let lastSequence = 0;
  const tagCount = await selectTagCount(connection);
  await processInChunks(
    {itemCount: tagCount, onProgress},
    async (startIndex, endIndex) => {
      const tagRows = await selectTagRows(
        connection,
        'WHERE sequence > ? ORDER BY sequence LIMIT ?',
        [lastSequence, endIndex - startIndex],
      );
      lastSequence = tagRows.at(-1).sequence;
      const savedTags = await loadSavedTags(connection, tagRows);
      savedTags.forEach((savedTag, index) => {
        const separator = startIndex + index > 0 ? ',' : '';
        appendText(
          `${separator}\n${JSON.stringify(createBackupEntry(savedTag))}`,
        );
      });
    },
  );
  appendText('\n]}\n');
  return parts.join('');
}
