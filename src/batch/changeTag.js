import {encodeMessage} from '../ndef';
import {
  assertCanWrite,
  assertPasswordChangeable,
  holdsRecords,
} from '../nfc/content';
import {createSnapshot} from '../nfc/scan';
import {createError} from '../utils/errors';
import {ITEM_STATUS, finishItem} from './model';

// After these, a tag that the item has just been bound to holds what it held.
const REFUSAL_CODES = ['readOnly', 'capacity'];

/**
 * Reads the tag for `item`, and throws unless the batch can change it.
 *
 * @param {import('./series').ModeContext} context
 * @returns {Promise<import('../nfc/tagState').TagState>}
 */
export async function inspectForChange(context, tagHandle, item) {
  const {batch, passwords, isMember} = context;
  const {uid} = tagHandle;
  if (item.status === ITEM_STATUS.DONE) {
    throw createError('alreadyDone', `item index=${item.index} is done`);
  }
  if (item.status !== ITEM_STATUS.STARTED && !isMember()) {
    throw createError('membershipRequired', `uid=${uid} is not yet started`);
  }
  const tagState = await tagHandle.inspect({
    password: passwords.select(uid, item),
    isBeforeWrite: true,
  });
  if (!holdsRecords(tagState, item.records)) {
    await assertCanWrite(tagHandle, tagState, encodeMessage(item.records));
  }
  if (batch.options.passwordAction !== 'keep') {
    assertPasswordChangeable(tagState);
  }
  return tagState;
}

async function writeRecords(context, tagHandle, {item, password}) {
  try {
    return await tagHandle.write(encodeMessage(item.records), {password});
  } catch (error) {
    const isTagUnchanged =
      REFUSAL_CODES.includes(error.code) || error.isRestored;
    if (isTagUnchanged && item.status !== ITEM_STATUS.STARTED) {
      await context.save({item: context.batch.items[item.index]});
    }
    throw error;
  }
}

function changePassword({batch, passwords}, tagHandle, item, password) {
  return batch.options.passwordAction === 'set'
    ? tagHandle.setPassword(passwords.newPassword, {
        password,
        scope: item.passwordScope,
      })
    : tagHandle.removePassword({password});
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
  // An unprotected locked tag takes a password only with its previous one.
  const password = wasProtected
    ? passwords.select(uid, item)
    : passwords.getCurrent();
  const createSavedTagChange = tagState => ({
    savedTagId: item.savedTagId,
    snapshot: createSnapshot(tagState, item.records),
  });

  await tagHandle.authenticate(password);
  if (wasProtected) {
    passwords.recordAcceptance(password);
  }
  const startedItem = {
    ...item,
    uid,
    status: ITEM_STATUS.STARTED,
    problem: undefined,
    isNewPasswordExpected:
      isSettingPassword &&
      (!wasProtected || password === passwords.newPassword),
  };
  await save({item: startedItem});

  let tagState = holdsRecords(foundState, item.records)
    ? foundState
    : await writeRecords(context, tagHandle, {item, password});

  if (passwordAction !== 'keep') {
    if (wasProtected) {
      // From here until the read-back, the tag may have no password.
      await save({
        item: {...startedItem, isNewPasswordExpected: isSettingPassword},
        savedTagChange: createSavedTagChange({
          ...tagState,
          passwordScope: null,
        }),
      });
    }
    if (isSettingPassword) {
      passwords.forget(uid);
    }
    tagState = await changePassword(context, tagHandle, item, password);
  }

  const hasLostProtection = item.passwordScope && !tagState.passwordScope;
  const result = hasLostProtection ? 'unprotected' : undefined;
  await save({
    item: finishItem(startedItem, {passwordVersion, result}),
    savedTagChange: {
      ...createSavedTagChange(tagState),
      details,
      inspectionResult: result,
    },
  });
  return tagState;
}
