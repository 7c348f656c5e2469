import uuid from 'react-native-uuid';
import {processInChunks} from '../../utils/chunks';
import {findOrCreateGroup} from '../groups';
import {insertSavedTags} from '../savedTagWrites';

// From the closest match to the loosest, so that of two copies with equal
// content the one that is missing locally gets imported.
const MATCH_KEY_GETTERS = [
  tag => tag.fingerprint + tag.id,
  tag => tag.fingerprint + tag.name,
  tag => tag.fingerprint,
];

/** Pairs tags one to one by `getKey` and returns the rest of both sides. */
function removeMatches({fileTags, localTags}, getKey) {
  if (localTags.length === 0) {
    return {fileTags, localTags};
  }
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

/** Resolves to `tags` with the `groupId` of their `groupName`. */
async function assignGroups(connection, tags) {
  const groupIdsByName = new Map([[null, null]]);
  for (const {groupName} of tags) {
    if (!groupIdsByName.has(groupName)) {
      const {id} = await findOrCreateGroup(connection, groupName);
      groupIdsByName.set(groupName, id);
    }
  }
  return tags.map(tag => ({
    ...tag,
    groupId: groupIdsByName.get(tag.groupName),
  }));
}

/** Inserts the `fileTags` that are not saved yet and resolves to their count. */
export async function mergeBackup(connection, fileTags, onProgress) {
  const newTags = await assignGroups(
    connection,
    await selectNewTags(connection, fileTags),
  );
  await processInChunks(
    {itemCount: newTags.length, onProgress},
    (startIndex, endIndex) =>
      insertSavedTags(connection, newTags.slice(startIndex, endIndex)),
  );
  return newTags.length;
}
