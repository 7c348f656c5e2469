import {holdsRecords} from '../../nfc/content';
import {createError} from '../../utils/errors';
import {changeTag, inspectForChange} from '../changeTag';
import {ITEM_STATUS, isRefusal} from '../model';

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

async function updateTag(context, tagHandle, item) {
  const tagState = await inspectForChange(context, tagHandle, item);
  const {contentPolicy} = context.getAnswers(item.uid);
  if (!isContentExpected(tagState, item) && contentPolicy !== 'overwrite') {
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
