// A job is {operation, run(tag, {password})}: what one NFC session does to a
// tag. `run` resolves to an object with the read-back `tagState`.

import {decodeMessage, encodeMessage} from '../ndef';
import {areBytesEqual} from '../utils/bytes';

export function createReadJob({isFullRead = false} = {}) {
  async function run(tag, {password}) {
    const tagState = await tag.read({password, isFullRead});
    try {
      return {tagState, records: decodeMessage(tagState.messageBytes)};
    } catch (error) {
      throw Object.assign(error, {tagState});
    }
  }
  return {operation: 'read', run};
}

/** Returns a `run` that also reports the `replacedMessage`, for undo. */
function trackReplacedMessage(changeContent) {
  // A retry finds the tag emptied, so the first state seen for a UID counts.
  const originalStates = new Map();
  return async (tag, {password}) => {
    const tagState = await changeContent(tag, {
      password,
      onBeforeWrite(state) {
        originalStates.set(tag.uid, originalStates.get(tag.uid) ?? state);
      },
    });
    const {usedBytes, messageBytes} = originalStates.get(tag.uid);
    const canUndo =
      tag.uid &&
      usedBytes > 0 &&
      // Other apps write past the limit that this app keeps to.
      usedBytes <= tagState.availableBytes &&
      messageBytes &&
      !areBytesEqual(messageBytes, tagState.messageBytes);
    return {tagState, replacedMessage: canUndo ? messageBytes : null};
  };
}

/** With `isDraft`, the user can deselect one of `records` to make them fit. */
export function createWriteJob(records, {isDraft = false} = {}) {
  const messageBytes = encodeMessage(records);
  const run = trackReplacedMessage((tag, options) =>
    tag.write(messageBytes, options),
  );
  return {operation: 'write', records, isDraft, run};
}

export function createEraseJob() {
  const run = trackReplacedMessage((tag, options) => tag.erase(options));
  return {operation: 'erase', run};
}

export function createUndoJob(messageBytes) {
  return {
    operation: 'write',
    isUndo: true,
    isUidBound: true,
    run: async (tag, options) => ({
      tagState: await tag.write(messageBytes, options),
    }),
  };
}

export function createLockJob() {
  return {
    operation: 'lock',
    isUidBound: true,
    run: async (tag, options) => ({tagState: await tag.lock(options)}),
  };
}

export function createSetPasswordJob(newPassword, scope) {
  return {
    operation: 'setPwd',
    isUidBound: true,
    newPassword,
    run: async (tag, {password}) => ({
      tagState: await tag.setPassword(newPassword, {password, scope}),
    }),
  };
}

export function createRemovePasswordJob() {
  return {
    operation: 'removePwd',
    isUidBound: true,
    run: async (tag, options) => ({
      tagState: await tag.removePassword(options),
    }),
  };
}
