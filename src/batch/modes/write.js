import {holdsRecords} from '../../nfc/content';
import {getRequiredByteCount} from '../../ndef';
import {createError} from '../../utils/errors';
import {assertChangeable, changeTag, inspectForChange} from '../changeTag';
import {ITEM_STATUS, findItemByUid, getNextItem, listItems} from '../model';

function hasOtherContent(tagState, item) {
  // A damaged message can be the item's own interrupted write.
  if (tagState.problem === 'damaged') {
    return item.status !== ITEM_STATUS.STARTED;
  }
  return tagState.usedBytes > 0 && !holdsRecords(tagState, item.records);
}

/** Moves `item` after the others when one of them would fit this tag. */
async function postponeOversizedItem(
  {batch, save},
  item,
  {availableByteCount},
) {
  const hasFittingItem = listItems(batch, ITEM_STATUS.PENDING).some(
    ({records}) => getRequiredByteCount(records) <= availableByteCount,
  );
  if (hasFittingItem) {
    await save({item: {...item, problem: 'capacity'}});
  }
}

/** Resolves to the entry that the item replaces, if any. Throws when the user must choose. */
async function resolveConflicts(context, item, tagState) {
  const {batch, getAnswers, listSavedTags} = context;
  const {uid} = tagState;
  const {shouldSave, contentPolicy, duplicatePolicy} = {
    ...batch.options,
    ...getAnswers(uid),
  };
  const isContentConflicting = hasOtherContent(tagState, item);
  if (isContentConflicting && contentPolicy === 'skip') {
    throw createError('hasContent', `uid=${uid} holds other content`);
  }
  const isStarted = item.status === ITEM_STATUS.STARTED;
  const [savedTag] = shouldSave && !isStarted ? await listSavedTags(uid) : [];
  if (savedTag && duplicatePolicy === 'skip') {
    throw createError('alreadySaved', `uid=${uid} is already saved`, {
      savedTag,
    });
  }
  const question = {
    isAboutContent: isContentConflicting && contentPolicy === 'ask',
    savedTag: duplicatePolicy === 'ask' ? savedTag : undefined,
  };
  if (question.isAboutContent || question.savedTag) {
    const message = `uid=${uid} holds other content or is already saved`;
    throw createError('answerRequired', message, {tagState, question});
  }
  return duplicatePolicy === 'replace' ? savedTag : undefined;
}

/** @type {import('../series').BatchMode} */
export default {
  findItem: (batch, uid) => findItemByUid(batch, uid) ?? getNextItem(batch),

  async processTag(context, tagHandle, item) {
    if (!item) {
      throw createError(
        'noItemLeft',
        `no item is left for uid=${tagHandle.uid}`,
      );
    }
    const tagState = await inspectForChange(context, tagHandle, item);
    try {
      await assertChangeable(context, tagHandle, {item, tagState});
    } catch (error) {
      if (error.code === 'capacity' && item.status === ITEM_STATUS.PENDING) {
        await postponeOversizedItem(context, item, error);
      }
      throw error;
    }
    const replacedSavedTag = await resolveConflicts(context, item, tagState);
    const {name, note} = item;
    return changeTag(context, tagHandle, {
      item: {...item, savedTagId: replacedSavedTag?.id ?? item.savedTagId},
      tagState,
      details: context.batch.options.shouldSave ? {name, note} : undefined,
    });
  },
};
