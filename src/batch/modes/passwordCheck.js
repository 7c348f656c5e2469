import {createError} from '../../utils/errors';
import {ITEM_STATUS, listItems} from '../model';

/** Returns the finished items that got the batch's latest new password. */
export function listProtectedItems(batch) {
  return listItems(batch, ITEM_STATUS.DONE).filter(
    item => item.passwordVersion === batch.options.passwordVersion,
  );
}

/**
 * Replaces a resumed batch's mode until a finished tag has accepted
 * the password that was typed again.
 *
 * @type {import('../series').BatchMode}
 */
export default {
  isFree: true,

  async processTag({batch, passwords}, tagHandle, item) {
    const password = passwords.uncheckedPassword;
    const tagState =
      listProtectedItems(batch).includes(item) &&
      (await tagHandle.inspect({password}));
    if (!tagState?.passwordScope) {
      const message = `uid=${tagHandle.uid} does not have the batch's password`;
      throw createError('finishedTagRequired', message);
    }
    await tagHandle.authenticate(password);
    passwords.newPassword = password;
    passwords.uncheckedPassword = undefined;
    return tagState;
  },
};
