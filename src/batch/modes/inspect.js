import {PASSWORD_ERROR_CODES} from '../../nfc/attempt';
import {getInspectionResult} from '../../nfc/inspection';
import {createScan} from '../../nfc/scan';
import {createTagState} from '../../nfc/tagState';
import {createItem, finishItem} from '../model';

function finishWithFinding(item, {snapshot, problem}, result) {
  return finishItem(item, {
    uid: snapshot.uid,
    result,
    snapshot: result === 'intact' ? undefined : snapshot,
    tagProblem: problem,
  });
}

/** Compares `scan` with `savedTag`, and returns what to save for `item` and that entry. */
export function createFindingChanges(item, savedTag, scan) {
  const result = getInspectionResult(scan, savedTag);
  return {
    item: item && finishWithFinding(item, scan, result),
    savedTagChange: {savedTagId: savedTag.id, inspectionResult: result},
  };
}

function createProtectedState(uid) {
  return createTagState({uid, tagType: 'unknown', problem: 'protected'});
}

/** Returns what to save for `item` when the user gives no password for its tag. */
export function createDeclinedChanges(item) {
  const scan = createScan(createProtectedState(item.uid));
  return {
    item: finishWithFinding(item, scan, 'unreadable'),
    savedTagChange: {
      savedTagId: item.savedTagId,
      inspectionResult: 'unreadable',
    },
  };
}

/** Resolves to `{tagState, passwordError}`. A tag that cannot be read is `protected`. */
async function readTag({passwords}, tagHandle, password) {
  try {
    const tagState = await tagHandle.inspect({password});
    if (password && tagState.passwordScope === 'wholeTag') {
      passwords.recordAcceptance(tagHandle.uid, password);
    }
    return {tagState};
  } catch (error) {
    if (!PASSWORD_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    return {
      tagState: createProtectedState(tagHandle.uid),
      passwordError: error,
    };
  }
}

/** A tag outside the batch gets no password. It replaces the item of a deleted entry. */
async function recordUnknownTag(context, tagHandle, itemWithUid, savedTag) {
  const {batch, save} = context;
  const {uid} = tagHandle;
  const index = itemWithUid?.index ?? batch.items.length;
  const {tagState} = await readTag(context, tagHandle);
  const item = createItem({uid, name: savedTag?.name ?? ''}, index);
  await save({item: finishWithFinding(item, createScan(tagState), 'unknown')});
  return tagState;
}

/** @type {import('../series').BatchMode} */
export default {
  isFree: true,
  hasSavedItems: true,

  async processTag(context, tagHandle, item) {
    const {passwords, save, listSavedTags, getAnswers} = context;
    const {uid} = tagHandle;
    const savedTags = await listSavedTags(uid);
    const savedTag = savedTags.find(({id}) => id === item?.savedTagId);
    if (!savedTag) {
      return recordUnknownTag(context, tagHandle, item, savedTags[0]);
    }
    // Any other password is one that somebody else has set.
    const isPasswordExpected = savedTag.passwordScope === 'wholeTag';
    const password = isPasswordExpected ? passwords.select(uid) : undefined;
    const {tagState, passwordError} = await readTag(
      context,
      tagHandle,
      password,
    );
    // A refusal pauses even after a decline, so that it is not repeated.
    const canAsk = password || !getAnswers(uid).isPasswordDeclined;
    if (passwordError && isPasswordExpected && canAsk) {
      throw passwordError;
    }
    await save(createFindingChanges(item, savedTag, createScan(tagState)));
    return tagState;
  },
};
