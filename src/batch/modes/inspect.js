import {PASSWORD_ERROR_CODES} from '../../nfc/attempt';
import {holdsRecords} from '../../nfc/content';
import {createSnapshot} from '../../nfc/scan';
import {createTagState} from '../../nfc/tagState';
import {createItem, findItemByUid, finishItem} from '../model';

function compareTag(tagState, savedTag) {
  if (tagState.problem) {
    return 'unreadable';
  }
  if (!holdsRecords(tagState, savedTag.records)) {
    return 'changed';
  }
  const hasLostProtection =
    (savedTag.passwordScope && !tagState.passwordScope) ||
    (savedTag.locked && tagState.writable);
  return hasLostProtection ? 'unprotected' : 'intact';
}

/** Resolves to `{tagState, passwordError}`. A tag that cannot be opened is `protected`. */
async function readTag({passwords}, tagHandle, password) {
  try {
    const tagState = await tagHandle.inspect({password});
    if (password && tagState.passwordScope === 'wholeTag') {
      passwords.recordAcceptance(password);
    }
    return {tagState};
  } catch (error) {
    if (!PASSWORD_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    const {uid} = tagHandle;
    const tagState = createTagState({
      uid,
      tagType: 'unknown',
      problem: 'protected',
    });
    return {tagState, passwordError: error};
  }
}

function describeFinding(tagState, result) {
  const snapshot = result === 'intact' ? undefined : createSnapshot(tagState);
  return {result, snapshot, tagProblem: tagState.problem};
}

/** A tag outside the batch gets no password. */
async function recordUnknownTag(context, tagHandle, itemWithUid, savedTag) {
  const {batch, save} = context;
  const {uid} = tagHandle;
  const index = itemWithUid?.index ?? batch.items.length;
  const {tagState} = await readTag(context, tagHandle);
  const item = createItem({uid, name: savedTag?.name ?? ''}, index);
  await save({item: finishItem(item, describeFinding(tagState, 'unknown'))});
  return tagState;
}

/** @type {import('../series').BatchMode} */
export default {
  isFree: true,
  findItem: findItemByUid,

  async processTag(context, tagHandle, itemWithUid) {
    const {batch, passwords, save, listSavedTags, getAnswers} = context;
    const {uid} = tagHandle;
    const savedTags = await listSavedTags(uid);
    const findSavedTag = ({savedTagId}) =>
      savedTags.find(({id}) => id === savedTagId);
    // An entry may have moved to a new sticker since the batch began.
    const item = batch.items.find(findSavedTag);
    if (!item) {
      return recordUnknownTag(context, tagHandle, itemWithUid, savedTags[0]);
    }
    const savedTag = findSavedTag(item);
    // Any other password is one that somebody else has set.
    const isPasswordOurs = savedTag.passwordScope === 'wholeTag';
    const password = isPasswordOurs ? passwords.select(uid) : undefined;
    const {tagState, passwordError} = await readTag(
      context,
      tagHandle,
      password,
    );
    const result = compareTag(tagState, savedTag);
    await save({
      item: finishItem({...item, uid}, describeFinding(tagState, result)),
      savedTagChange: {savedTagId: savedTag.id, inspectionResult: result},
    });
    if (
      passwordError &&
      isPasswordOurs &&
      !getAnswers(uid).isPasswordDeclined
    ) {
      throw passwordError;
    }
    return tagState;
  },
};
