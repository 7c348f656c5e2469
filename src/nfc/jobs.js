import {encodeMessage} from '../ndef';
import {createError} from '../utils/errors';
import {
  assertCanWrite,
  assertPasswordChangeable,
  holdsRecords,
} from './content';
import {assertReadable} from './tagState';

/**
 * What one contact does to a tag.
 *
 * @typedef {object} Job
 * @property {'read' | 'write' | 'erase' | 'lock' | 'setPwd' | 'removePwd'} operation The OperationLog's `op`.
 * @property {(tagHandle: import('./tagHandle').TagHandle, request: import('./attempt').Request) => Promise<{tagState: object}>} run
 *   A result with `hasWarning` vibrates like a failure.
 * @property {Function} [runSeries] Instead of `run`: takes `(runContact, request)`, runs a job for each
 *   of several tags, and resolves to one Outcome. Its result has a `message` to show.
 * @property {boolean} [isFree] It only reads, so it needs no membership.
 * @property {string | null} [expectedUid] The only tag that it accepts.
 * @property {string} [tagName] What the sheets call that tag.
 * @property {boolean} [isSingleTag] Its confirmation covers the first tag found and no other.
 * @property {Uint8Array} [newPassword] The password that it sets.
 * @property {boolean} [isUndo]
 * @property {{title: string, description: string}} [waitingMessage] Replaces the usual prompt.
 * @property {import('../ndef').TagRecord[]} [records] What it writes.
 * @property {import('../ndef').TagRecord[]} [expectedRecords] What the tag should hold before that.
 * @property {boolean} [isDraft] The user can deselect one of `records` to make them fit.
 * @property {boolean} [isEdited] `records` come from the tag editor.
 * @property {boolean} [isPasswordRequired] The tag is known to have a password, which is asked for first.
 * @property {import('../storage/savedTagRows').SavedTag} [savedTag] The entry that follows the write.
 */

/** Whether `job` writes or erases the tag's message. */
export function isContentJob({operation}) {
  return operation === 'write' || operation === 'erase';
}

/** Unusable content rejects with its `tagState`. */
export function createReadJob({isFullRead = false, expectedUid} = {}) {
  async function run(tagHandle, {password}) {
    const tagState = await tagHandle.inspect({password, isFullRead});
    assertReadable(tagState);
    return {tagState};
  }
  return {operation: 'read', isFree: true, expectedUid, run};
}

/**
 * @param {import('../ndef').TagRecord[]} records
 * @param {object} [options]
 * @param {boolean} [options.isDraft]
 * @param {string | null} [options.expectedUid]
 * @param {object[]} [options.expectedRecords] Other content gives `contentChanged`, with the `tagState`.
 * @param {import('./content').Protection} [options.protection] A password to set after the write.
 * @returns {Job}
 */
export function createWriteJob(records, options = {}) {
  const {isDraft, expectedUid, expectedRecords, protection} = options;
  const messageBytes = encodeMessage(records);

  const isContentExpected = tagState =>
    !expectedRecords ||
    holdsRecords(tagState, expectedRecords) ||
    holdsRecords(tagState, records);

  async function run(tagHandle, {password, isOverwriteConfirmed}) {
    const foundState = await tagHandle.inspect({password, isBeforeWrite: true});
    await assertCanWrite(tagHandle, foundState, messageBytes);
    if (protection) {
      assertPasswordChangeable(foundState);
    }
    if (!isOverwriteConfirmed && !isContentExpected(foundState)) {
      const message = `tag uid=${foundState.uid} does not hold expectedRecords`;
      throw createError('contentChanged', message, {tagState: foundState});
    }
    if (!protection) {
      return {tagState: await tagHandle.write(messageBytes, {password})};
    }
    // A password that guards only the configuration is asked for before the write.
    await tagHandle.authenticate(password);
    await tagHandle.write(messageBytes, {password});
    const {scope} = protection;
    return {
      tagState: await tagHandle.setPassword(protection.password, {
        password,
        scope,
      }),
    };
  }

  return {
    operation: 'write',
    records,
    expectedRecords,
    isDraft,
    expectedUid,
    newPassword: protection?.password,
    run,
  };
}

/** Returns a job's `run` for `changeTag`, which resolves to the tag's new state. */
function createRun(changeTag) {
  return async (tagHandle, {password}) => ({
    tagState: await changeTag(tagHandle, {password}),
  });
}

export function createEraseJob({expectedUid} = {}) {
  const run = createRun((tagHandle, options) =>
    tagHandle.write(new Uint8Array(0), options),
  );
  return {operation: 'erase', expectedUid, run};
}

/** `savedTag` is the entry as it was before it followed the write. */
export function createUndoJob(messageBytes, expectedUid, savedTag) {
  const run = createRun((tagHandle, options) =>
    tagHandle.write(messageBytes, options),
  );
  return {operation: 'write', isUndo: true, expectedUid, savedTag, run};
}

export function createLockJob({expectedUid} = {}) {
  const run = createRun((tagHandle, options) => tagHandle.lock(options));
  return {operation: 'lock', isSingleTag: true, expectedUid, run};
}

export function createSetPasswordJob(newPassword, scope, {expectedUid} = {}) {
  const run = createRun((tagHandle, options) =>
    tagHandle.setPassword(newPassword, {...options, scope}),
  );
  return {
    operation: 'setPwd',
    isSingleTag: true,
    expectedUid,
    newPassword,
    run,
  };
}

export function createRemovePasswordJob({expectedUid} = {}) {
  const run = createRun((tagHandle, options) =>
    tagHandle.removePassword(options),
  );
  return {operation: 'removePwd', isSingleTag: true, expectedUid, run};
}
