import {Buffer} from 'buffer';
import {createError} from '../../utils/errors';
import {selectSavedTags, selectTagCount} from '../savedTagRows';
import {processInChunks} from './chunks';
import {BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES} from './format';

/** Resolves to the JSON text of every saved tag, one tag a line, oldest first. */
export async function exportBackup(connection, onProgress) {
  const parts = [];
  let byteCount = 0;
  function appendText(text) {
    byteCount += Buffer.byteLength(text);
    if (byteCount > MAX_BACKUP_BYTES) {
      throw createError(
        'fileTooLarge',
        `backup exceeds MAX_BACKUP_BYTES=${MAX_BACKUP_BYTES}`,
      );
    }
    parts.push(text);
  }

  const exportedAt = new Date().toISOString();
  appendText(
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt}","tags":[`,
  );
  let lastId = null;
  const tagCount = await selectTagCount(connection);
  await processInChunks(tagCount, onProgress, async (startIndex, endIndex) => {
    const savedTags = await selectSavedTags(
      connection,
      `WHERE sequence > coalesce((SELECT sequence FROM saved_tags WHERE id = ?), 0)
       ORDER BY sequence LIMIT ?`,
      [lastId, endIndex - startIndex],
    );
    for (const savedTag of savedTags) {
      appendText(`${lastId ? ',' : ''}\n${JSON.stringify(savedTag)}`);
      lastId = savedTag.id;
    }
  });
  appendText('\n]}\n');
  return parts.join('');
}
