import {holdsRecords} from '../../nfc/content';
import {compareScopes, getInspectionResult} from '../../nfc/inspection';
import {createScan} from '../../nfc/scan';
import {createIncompatibleError} from '../../nfc/tagState';
import {createError} from '../../utils/errors';
import {assertChangeable, changeTag, inspectForChange} from '../changeTag';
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

/** The entry needs attention if its tag is then skipped. A finished update clears the mark. */
async function recordFinding({getSavedTag, save}, {savedTagId}, tagState) {
  const savedTag = await getSavedTag(savedTagId);
  const inspectionResult =
    savedTag && getInspectionResult(createScan(tagState), savedTag);
  if (inspectionResult && inspectionResult !== 'intact') {
    await save({savedTagChange: {savedTagId, inspectionResult}});
  }
}

/** Unless the user chose a scope, a new password protects at least what the old one did. */
function keepFoundScope({options}, item, tagState) {
  const isScopeUnknown =
    options.isScopeKept &&
    options.passwordAction === 'set' &&
    tagState.isPartlyReadable;
  if (isScopeUnknown) {
    throw createIncompatibleError('customScope', tagState);
  }
  return options.isScopeKept && compareScopes(tagState, item) > 0
    ? {...item, passwordScope: tagState.passwordScope}
    : item;
}

async function updateTag(context, tagHandle, item) {
  const tagState = await inspectForChange(context, tagHandle, item);
  if (item.status !== ITEM_STATUS.STARTED) {
    await recordFinding(context, item, tagState);
  }
  await assertChangeable(context, tagHandle, {item, tagState});
  const {contentPolicy} = context.getAnswers(item.uid);
  if (!isContentExpected(tagState, item) && contentPolicy !== 'overwrite') {
    const message = `uid=${item.uid} holds neither savedRecords nor records`;
    const question = {isAboutContent: true};
    throw createError('answerRequired', message, {tagState, question});
  }
  return changeTag(context, tagHandle, {
    item: keepFoundScope(context.batch, item, tagState),
    tagState,
  });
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
