import {holdsRecords} from '../../nfc/content';
import {createScan} from '../../nfc/scan';
import {createError} from '../../utils/errors';
import {changeTag, inspectForChange} from '../changeTag';
import {ITEM_STATUS, isRefusal} from '../model';
import {createFindingChanges} from './inspect';

function isContentExpected(tagState, item) {
  const isOwnInterruptedWrite =
    item.status === ITEM_STATUS.STARTED &&
    (tagState.problem === 'damaged' || holdsRecords(tagState, []));
  return (
    isOwnInterruptedWrite ||
    holdsRecords(tagState, item.savedRecords) ||
    holdsRecords(tagState, item.records)
  );
}

/** The entry needs attention if the user leaves its tag as it is. */
async function recordFinding({getSavedTag, save}, item, tagState) {
  const savedTag = await getSavedTag(item.savedTagId);
  if (savedTag) {
    await save(createFindingChanges(undefined, savedTag, createScan(tagState)));
  }
}

async function updateTag(context, tagHandle, item) {
  const tagState = await inspectForChange(context, tagHandle, item);
  const {contentPolicy} = context.getAnswers(item.uid);
  if (!isContentExpected(tagState, item) && contentPolicy !== 'overwrite') {
    await recordFinding(context, item, tagState);
    const message = `uid=${item.uid} holds neither savedRecords nor records`;
    const question = {isAboutContent: true};
    throw createError('answerRequired', message, {tagState, question});
  }
  return changeTag(context, tagHandle, {item, tagState});
}

/** @type {import('../series').BatchMode} */
export default {
  hasSavedItems: true,

  async processTag(context, tagHandle, item) {
    if (!item) {
      throw createError('notInBatch', `uid=${tagHandle.uid} is not an item`);
    }
    try {
      return await updateTag(context, tagHandle, item);
    } catch (error) {
      if (isRefusal(error)) {
        await context.skipItem(item.index, error.code);
      }
      throw error;
    }
  },
};
