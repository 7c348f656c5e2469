/** Returns the plain JSON form of `tagState` that screens show and storage saves. */
export function createSnapshot(tagState, records) {
  const {uid, tagType, capacityBytes, usedBytes} = tagState;
  const {writable, locked, passwordScope} = tagState;
  return {
    uid,
    tagType,
    capacityBytes,
    usedBytes,
    writable,
    locked,
    passwordScope,
    records,
  };
}

/**
 * Returns `{snapshot, problem, pages, pageCount}` for the outcome of a read job, or
 * null when it learned nothing about the tag. `problem` is 'damaged',
 * 'unformatted', 'notNdef' or undefined.
 */
export function createScan({result, error}) {
  const {tagState, records = []} = result ?? error;
  if (!tagState) {
    return null;
  }
  return {
    snapshot: createSnapshot(tagState, records),
    problem: error?.code === 'malformed' ? 'damaged' : error?.reason,
    pages: tagState.pages,
    pageCount: tagState.pageCount,
  };
}
