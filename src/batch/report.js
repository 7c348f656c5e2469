const ANOMALIES = ['changed', 'unprotected', 'unreadable'];

/** Whether the user has dealt with a finding since, on another screen. */
function isResolved(item, savedTag) {
  if (!savedTag) {
    return true;
  }
  return item.result
    ? savedTag.inspectionResult !== item.result
    : savedTag.uid !== item.uid;
}

/**
 * Sorts the items of an inspection by their result. An item that was not seen
 * gets the result 'missing', and one that was resolved since counts as intact.
 *
 * @param {import('./model').Batch} batch
 * @param {import('../storage/savedTagRows').SavedTag[]} savedTags The items' entries as they are now.
 */
export function createInspectionReport({items}, savedTags) {
  const savedTagsById = new Map(
    savedTags.map(savedTag => [savedTag.id, savedTag]),
  );
  const getResult = item =>
    item.result !== 'unknown' &&
    isResolved(item, savedTagsById.get(item.savedTagId))
      ? 'intact'
      : (item.result ?? 'missing');
  const reportedItems = items.map(item => ({...item, result: getResult(item)}));
  const filterItems = results =>
    reportedItems.filter(({result}) => results.includes(result));
  return {
    intactItems: filterItems(['intact']),
    anomalousItems: filterItems(ANOMALIES),
    missingItems: filterItems(['missing']),
    unknownItems: filterItems(['unknown']),
  };
}
