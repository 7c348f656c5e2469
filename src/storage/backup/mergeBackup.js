import uuid from 'react-native-uuid';
import {insertSavedTags} from '../savedTagRows';
import {processInChunks} from './chunks';

// From the closest match to the loosest, so that of two copies with equal
// content the one that is missing locally gets imported.
const MATCH_KEY_GETTERS = [
  tag => tag.fingerprint + tag.id,
  tag => tag.fingerprint + tag.name,
  tag => tag.fingerprint,
];

/** Pairs tags one to one by `getKey` and returns the rest of both sides. */
function removeMatches({fileTags, localTags}, getKey) {
  const localTagsByKey = new Map(localTags.map(tag => [getKey(tag), []]));
  localTags.forEach(tag => localTagsByKey.get(getKey(tag)).push(tag));
  const unmatchedFileTags = [];
  for (const tag of fileTags) {
    const match = localTagsByKey.get(getKey(tag))?.pop();
    if (!match) {
      unmatchedFileTags.push(tag);
    }
  }
  return {
    fileTags: unmatchedFileTags,
    localTags: [...localTagsByKey.values()].flat(),
  };
}

/** Resolves to the `fileTags` that are not saved yet, each with an unused id. */
export async function selectNewTags(connection, fileTags) {
  const localTags = await connection.getAllAsync(
    'SELECT id, name, fingerprint FROM saved_tags',
  );
  const localIds = new Set(localTags.map(tag => tag.id));
  const unmatched = MATCH_KEY_GETTERS.reduce(removeMatches, {
    fileTags,
    localTags,
  });
  return unmatched.fileTags.map(tag =>
    localIds.has(tag.id) ? {...tag, id: uuid.v4()} : tag,
  );
}

/** Inserts the `fileTags` that are not saved yet and resolves to their count. */
export async function mergeBackup(connection, fileTags, onProgress) {
  const newTags = await selectNewTags(connection, fileTags);
  await processInChunks(newTags.length, onProgress, (startIndex, endIndex) =>
    insertSavedTags(connection, newTags.slice(startIndex, endIndex)),
  );
  return newTags.length;
}
