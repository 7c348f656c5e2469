import {getInspectionResult, hasInspectionProblem} from '../nfc/inspection';

/**
 * @typedef {object} InspectionReport
 * @property {BatchItem[]} intactItems
 * @property {BatchItem[]} anomalousItems Those with one of ANOMALOUS_RESULTS.
 * @property {BatchItem[]} missingItems
 * @property {BatchItem[]} unknownItems
 *
 * @typedef {import('./model').BatchItem} BatchItem
 */

const ANOMALOUS_RESULTS = [
  'changed',
  'unprotected',
  'restricted',
  'unreadable',
  'unfinished',
];

function indexById(savedTags) {
  return new Map(savedTags.map(savedTag => [savedTag.id, savedTag]));
}

/** Returns `item` with the result that is left after what the user did on other screens. */
function updateFinding(item, savedTag) {
  if (!item.result) {
    return {...item, result: savedTag.uid === item.uid ? 'missing' : 'intact'};
  }
  if (!hasInspectionProblem(savedTag)) {
    return {...item, result: 'intact'};
  }
  const result = savedTag.inspectionResult;
  const {snapshot, tagProblem: problem} = item;
  // A later write may have recorded another result, which outdates the snapshot.
  const isSnapshotCurrent =
    snapshot && getInspectionResult({snapshot, problem}, savedTag) === result;
  return isSnapshotCurrent
    ? {...item, result}
    : {...item, result, snapshot: undefined, tagProblem: undefined};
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
