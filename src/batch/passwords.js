import {areBytesEqual} from '../utils/bytes';

/**
 * Holds a batch's passwords in memory, and decides which one a tag may get.
 *
 * @param {object} [passwords]
 * @param {Uint8Array} [passwords.currentPassword] What the tags have now.
 * @param {Uint8Array} [passwords.newPassword] What the batch sets.
 */
export function createBatchPasswords({currentPassword, newPassword} = {}) {
  // A password typed for one tag, or undefined for a tag that refused one.
  const passwordsByUid = new Map();
  // {uid, password}, or null while no tag has accepted a password.
  let lastAcceptance = null;

  const passwords = {
    newPassword,
    /** Typed on resuming. It becomes `newPassword` once a finished tag accepts it. */
    uncheckedPassword: undefined,

    getCurrent: () => currentPassword,

    /** The new password goes only to a tag that this batch has begun to protect. */
    select(uid, item) {
      if (passwordsByUid.has(uid)) {
        return passwordsByUid.get(uid);
      }
      return item?.isNewPasswordExpected
        ? passwords.newPassword
        : currentPassword;
    },

    /** A typed password goes to no other tag until this one has accepted it. */
    offer(uid, password) {
      passwordsByUid.set(uid, password);
    },

    /** The first accepted password is used for the rest, until two consecutive tags accept another. */
    recordAcceptance(uid, password) {
      if (
        !lastAcceptance ||
        (lastAcceptance.uid !== uid &&
          areBytesEqual(lastAcceptance.password, password))
      ) {
        currentPassword = password;
      }
      lastAcceptance = {uid, password};
    },

    /** Chips may count attempts, so nothing is sent again until the user types it. */
    recordRefusal(uid, item) {
      if (!lastAcceptance && passwords.select(uid, item) === currentPassword) {
        currentPassword = undefined;
      }
      passwordsByUid.set(uid, undefined);
    },

    hasRefused: uid => passwordsByUid.has(uid) && !passwordsByUid.get(uid),

    /** For a tag whose password is about to change. */
    discard(uid) {
      passwordsByUid.delete(uid);
    },
  };
  return passwords;
}
