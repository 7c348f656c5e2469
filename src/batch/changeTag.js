import {encodeMessage} from '../ndef';
import {
  assertCanWrite,
  assertPasswordChangeable,
  holdsRecords,
} from '../nfc/content';
import {isScopeWeaker} from '../nfc/inspection';
import {createSnapshot} from '../nfc/scan';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';
import {ITEM_STATUS, finishItem, resetItem} from './model';

// After these, a tag that the item has just been bound to holds what it held.
const UNCHANGED_TAG_CODES = ['readOnly', 'capacity'];

/**
 * Reads the tag for `item`, unless the batch may not change that item.
 *
 * @param {import('./series').ModeContext} context
 * @returns {Promise<import('../nfc/tagState').TagState>}
 */
export async function inspectForChange(context, tagHandle, item) {
  const {passwords, isMember} = context;
  const {uid} = tagHandle;
  if (item.status === ITEM_STATUS.DONE) {
    throw createError('alreadyDone', `item index=${item.index} is done`);
  }
  if (item.status !== ITEM_STATUS.STARTED && !isMember()) {
    throw createError('membershipRequired', `uid=${uid} is not yet started`);
  }
  return tagHandle.inspect({
    password: passwords.select(uid, item),
    isBeforeWrite: true,
  });
}

/** Throws unless the tag of `tagState` can take the content and the password change of `item`. */
export async function assertChangeable({batch}, tagHandle, {item, tagState}) {
  if (!holdsRecords(tagState, item.records)) {
    await assertCanWrite(tagHandle, tagState, encodeMessage(item.records));
  }
  const {passwordAction} = batch.options;
  // Removing the password of a locked tag ends by freezing its configuration.
  if (
    passwordAction === 'set' ||
    (passwordAction === 'remove' && tagState.passwordScope)
  ) {
    assertPasswordChangeable(tagState);
  }
}

async function writeRecords(context, tagHandle, {item, password}) {
  try {
    return await tagHandle.write(encodeMessage(item.records), {password});
  } catch (error) {
    const isTagUnchanged =
      UNCHANGED_TAG_CODES.includes(error.code) || error.isRestored;
    if (isTagUnchanged && item.status !== ITEM_STATUS.STARTED) {
      await context.save({item: context.batch.items[item.index]});
    }
    throw error;
  }
}

function createSavedTagChange({savedTagId, records}, tagState) {
  return {savedTagId, snapshot: createSnapshot(tagState, records)};
}

/** The entry takes the content of `item`, and keeps the scope that its tag should have. */
function createMarkedChange(item, tagState, inspectionResult) {
  const passwordScope = item.passwordScope ?? tagState.passwordScope;
  return {
    ...createSavedTagChange(item, {...tagState, passwordScope}),
    inspectionResult,
  };
}

function createFinalChange(item, tagState) {
  return isScopeWeaker(tagState, item)
    ? createMarkedChange(item, tagState, 'unprotected')
    : createSavedTagChange(item, tagState);
}

/** The tag has the protection that it had, and a repetition would not help. */
async function releaseItem({batch, save, getSavedTag}, item, tagState) {
  // A protected tag's entry has taken the planned scope, which is now void.
  const {passwordScope} = tagState.passwordScope
    ? tagState
    : ((await getSavedTag(item.savedTagId)) ?? tagState);
  await save({
    item: resetItem(batch, item),
    // A locked tag without a password has not changed at all.
    savedTagChange:
      tagState.writable || tagState.passwordScope
        ? createFinalChange({...item, passwordScope}, tagState)
        : undefined,
  });
}

async function setNewPassword(context, tagHandle, {item, password, tagState}) {
  const {passwords} = context;
  passwords.discard(tagHandle.uid);
  try {
    return await tagHandle.setPassword(passwords.newPassword, {
      password,
      scope: item.passwordScope,
    });
  } catch (error) {
    if (error.reason === 'tagLocked' && item.status === ITEM_STATUS.STARTED) {
      const code = password ? 'authFailed' : 'passwordRequired';
      const message = `locked tag uid=${item.uid} needs its previous password`;
      throw createError(code, message, {cause: error});
    }
    if (error.code === 'incompatible') {
      await releaseItem(context, item, tagState);
    }
    throw error;
  }
}

function selectPassword({passwords}, item, {uid, passwordScope}) {
  if (passwordScope) {
    return passwords.select(uid, item);
  }
  // A locked tag that an interruption left unprotected needs its previous one.
  return item.status === ITEM_STATUS.STARTED
    ? passwords.select(uid)
    : undefined;
}

/**
 * Writes the records of `item`, changes the password if the batch does, and
 * stores the result. Each step is stored before the tag changes, so that the
 * call can be repeated after a removal, a storage failure or a restart.
 *
 * @param {import('./series').ModeContext} context
 * @param {import('../nfc/tagHandle').TagHandle} tagHandle
 * @param {object} change
 * @param {import('./model').BatchItem} change.item
 * @param {import('../nfc/tagState').TagState} change.tagState From `inspectForChange`.
 * @param {{name: string, note: string}} [change.details] Those of an entry to add or replace.
 * @returns {Promise<import('../nfc/tagState').TagState>} The tag as it read back.
 */
export async function changeTag(context, tagHandle, change) {
  const {batch, passwords, save} = context;
  const {item, tagState: foundState, details} = change;
  const {passwordAction, passwordVersion} = batch.options;
  const {uid} = tagHandle;
  const isSettingPassword = passwordAction === 'set';
  const wasProtected = foundState.passwordScope !== null;
  const password = selectPassword(context, item, foundState);

  await tagHandle.authenticate(password);
  const isNewPasswordExpected =
    isSettingPassword &&
    (!wasProtected || areBytesEqual(password, passwords.newPassword));
  // A password that the batch has set says nothing about the remaining tags.
  if (wasProtected && !(item.isNewPasswordExpected && isNewPasswordExpected)) {
    passwords.recordAcceptance(uid, password);
  }
  const startedItem = {
    ...item,
    uid,
    status: ITEM_STATUS.STARTED,
    problem: undefined,
    isNewPasswordExpected,
  };
  await save({item: startedItem});

  let tagState = holdsRecords(foundState, item.records)
    ? foundState
    : await writeRecords(context, tagHandle, {item, password});

  if (passwordAction !== 'keep' && wasProtected) {
    // From here until the read-back, the tag may have no password.
    await save({
      item: {...startedItem, isNewPasswordExpected: isSettingPassword},
      savedTagChange: createMarkedChange(item, tagState, 'unfinished'),
    });
  }
  if (isSettingPassword) {
    tagState = await setNewPassword(context, tagHandle, {
      item,
      password,
      tagState,
    });
  } else if (passwordAction === 'remove') {
    tagState = await tagHandle.removePassword({password});
  }

  const savedTagChange = createFinalChange(item, tagState);
  const result = savedTagChange.inspectionResult;
  await save({
    item: finishItem(startedItem, {passwordVersion, result}),
    savedTagChange: {...savedTagChange, details},
  });
  return tagState;
}
