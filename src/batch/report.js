import {areRecordListsEqual} from '../ndef';

/**
 * @typedef {object} InspectionReport
 * @property {BatchItem[]} intactItems
 * @property {BatchItem[]} anomalousItems Those with one of ANOMALOUS_RESULTS.
 * @property {BatchItem[]} missingItems
 * @property {BatchItem[]} unknownItems
 *
 * @typedef {import('./model').BatchItem} BatchItem
 */

// Another screen may record these for an entry while the report is open.
const PROTECTION_RESULTS = ['unprotected', 'restricted', 'unfinished'];
const ANOMALOUS_RESULTS = ['changed', 'unreadable', ...PROTECTION_RESULTS];

function indexById(savedTags) {
  return new Map(savedTags.map(savedTag => [savedTag.id, savedTag]));
}

/** Returns `item` with the result that is left after what the user did on other screens. */
function updateFinding(item, savedTag) {
  if (!item.result) {
    return {...item, result: savedTag.uid === item.uid ? 'missing' : 'intact'};
  }
  const result = savedTag.inspectionResult;
  if (PROTECTION_RESULTS.includes(result)) {
    // An edit since then changes the content, and leaves the tag unprotected.
    const isCurrent =
      result !== 'unfinished' &&
      item.snapshot &&
      areRecordListsEqual(item.snapshot.records, savedTag.records);
    const snapshot = isCurrent ? item.snapshot : undefined;
    return {...item, result, snapshot};
  }
  return result === item.result ? item : {...item, result: 'intact'};
}

/**
 * Sorts the items of an inspection by their result. An item that was not seen
 * gets the result 'missing', and one that was resolved since counts as intact.
 * One whose entry was deleted is left out.
 *
 * @param {import('./model').Batch} batch
 * @param {import('../storage/savedTagRows').SavedTag[]} savedTags The items' entries as they are now.
 * @returns {InspectionReport}
 */
export function createInspectionReport({items}, savedTags) {
  const savedTagsById = indexById(savedTags);
  // An unknown tag may have become the new sticker of an item.
  const savedUids = new Set(savedTags.map(({uid}) => uid));
  const reportedItems = items
    .filter(item =>
      item.result === 'unknown'
        ? !savedUids.has(item.uid)
        : savedTagsById.has(item.savedTagId),
    )
    .map(item =>
      item.result === 'unknown'
        ? item
        : updateFinding(item, savedTagsById.get(item.savedTagId)),
    );
  const filterItems = results =>
    reportedItems.filter(({result}) => results.includes(result));
  return {
    intactItems: filterItems(['intact']),
    anomalousItems: filterItems(ANOMALOUS_RESULTS),
    missingItems: filterItems(['missing']),
    unknownItems: filterItems(['unknown']),
  };
}

/**
 * Returns a SavedTag for each item of `report`, findings first, with the result
 * of this inspection. An unknown tag has the fields of its snapshot, and `tagProblem`.
 *
 * @param {InspectionReport} report
 * @param {import('../storage/savedTagRows').SavedTag[]} savedTags
 */
export function listReportedTags(report, savedTags) {
  const savedTagsById = indexById(savedTags);
  return [
    ...report.anomalousItems,
    ...report.missingItems,
    ...report.unknownItems,
    ...report.intactItems,
  ].map(({savedTagId, snapshot, tagProblem, name, result, finishedAt}) => ({
    ...(savedTagsById.get(savedTagId) ?? {...snapshot, tagProblem, name}),
    inspectionResult: result,
    inspectedAt: finishedAt,
  }));
}
