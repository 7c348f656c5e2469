/**
 * Returns one entry for each UID: a typed name first, then the newest. A batch
 * finds its items by UID, so it cannot take the others.
 *
 * @param {import('../storage/savedTagRows').SavedTag[]} savedTags
 */
export function selectOneSavedTagPerUid(savedTags) {
  const savedTagsByUid = new Map();
  for (const savedTag of savedTags.filter(({uid}) => uid)) {
    const other = savedTagsByUid.get(savedTag.uid);
    const isPreferred =
      !other ||
      (savedTag.isNameTyped === other.isNameTyped
        ? savedTag.updatedAt > other.updatedAt
        : savedTag.isNameTyped);
    if (isPreferred) {
      savedTagsByUid.set(savedTag.uid, savedTag);
    }
  }
  return savedTags.filter(
    savedTag => savedTagsByUid.get(savedTag.uid) === savedTag,
  );
}

/** Returns the fields that tie an item to `savedTag`. */
export function getSavedTagFields({id, uid, name, note}) {
  return {savedTagId: id, uid, name, note};
}

/** Returns the name of the group that holds all of `savedTags`, or null. */
export function getCommonGroupName(savedTags) {
  const groupNames = new Set(savedTags.map(({groupName}) => groupName));
  return groupNames.size === 1 ? savedTags[0].groupName : null;
}

/** @returns {import('./model').BatchPlan} */
export function createInspectionPlan(savedTags) {
  const groupName = getCommonGroupName(savedTags);
  const includedTags = new Set(selectOneSavedTagPerUid(savedTags));
  const excludedNames = savedTags
    .filter(savedTag => !includedTags.has(savedTag))
    .map(({name}) => name);
  return {
    mode: 'inspect',
    title: groupName ?? '',
    groupName,
    options: {excludedNames},
    items: [...includedTags].map(getSavedTagFields),
  };
}
