import uuid from 'react-native-uuid';
import {processInChunks} from '../../utils/chunks';
import {findOrCreateGroup, selectGroupByName} from '../groups';
import {insertSavedTags} from '../savedTagWrites';

// From the closest match to the loosest, so that of two copies with equal
// content the one that is missing locally gets imported.
const MATCH_KEY_GETTERS = [
  entry => entry.fingerprint + entry.id,
  entry => entry.fingerprint + entry.name,
  entry => entry.fingerprint,
];

/** Pairs entries one to one by `getKey` and returns the rest of both sides. */
function removeMatches({fileEntries, localEntries}, getKey) {
  if (localEntries.length === 0) {
    return {fileEntries, localEntries};
  }
  const localEntriesByKey = new Map(
    localEntries.map(entry => [getKey(entry), []]),
  );
  localEntries.forEach(entry =>
    localEntriesByKey.get(getKey(entry)).push(entry),
  );
  const unmatchedFileEntries = [];
  for (const entry of fileEntries) {
    const match = localEntriesByKey.get(getKey(entry))?.pop();
    if (!match) {
      unmatchedFileEntries.push(entry);
    }
  }
  return {
    fileEntries: unmatchedFileEntries,
    localEntries: [...localEntriesByKey.values()].flat(),
  };
}

/** Resolves to the `fileEntries` that are not saved yet, each with an unused id. */
export async function selectNewEntries(connection, fileEntries) {
  const localEntries = await connection.getAllAsync(
    'SELECT id, name, fingerprint FROM saved_tags',
  );
  const localIds = new Set(localEntries.map(entry => entry.id));
  const unmatched = MATCH_KEY_GETTERS.reduce(removeMatches, {
    fileEntries,
    localEntries,
  });
  return unmatched.fileEntries.map(entry =>
    localIds.has(entry.id) ? {...entry, id: uuid.v4()} : entry,
  );
}

/** Resolves to `entries` with the `groupId` of their `groupName`. */
async function assignGroups(connection, entries) {
  const groupIdsByName = new Map([[null, null]]);
  for (const {groupName} of entries) {
    if (!groupIdsByName.has(groupName)) {
      const {id} = await findOrCreateGroup(connection, groupName);
      groupIdsByName.set(groupName, id);
    }
  }
  return entries.map(entry => ({
    ...entry,
    groupId: groupIdsByName.get(entry.groupName),
  }));
}

/** Resolves to the number of `groupNames` that no local group has. */
export async function countNewGroups(connection, groupNames) {
  const groups = await Promise.all(
    groupNames.map(name => selectGroupByName(connection, name)),
  );
  return groups.filter(group => !group).length;
}

/**
 * Adds the entries and groups that are not saved yet.
 *
 * @param {import('./parseBackup').BackupContents} contents
 * @returns {Promise<number>} The number of added entries.
 */
export async function mergeBackup(connection, contents, onProgress) {
  for (const name of contents.emptyGroupNames) {
    await findOrCreateGroup(connection, name);
  }
  const newEntries = await assignGroups(
    connection,
    await selectNewEntries(connection, contents.entries),
  );
  await processInChunks(
    {itemCount: newEntries.length, onProgress},
    (startIndex, endIndex) =>
      insertSavedTags(connection, newEntries.slice(startIndex, endIndex)),
  );
  return newEntries.length;
}
