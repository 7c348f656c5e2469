// The one loop that serves every mode.

import {createError} from '../utils/errors';
import {describeCompletion, describePrompt} from './messages';
import {findItemByUid, isComplete, isPause} from './model';
import inspect from './modes/inspect';
import passwordCheck from './modes/passwordCheck';
import register from './modes/register';
import update from './modes/update';
import write from './modes/write';

/**
 * How a tag finds its item, and what happens to it.
 *
 * @typedef {object} BatchMode
 * @property {boolean} [isFree] It only reads tags.
 * @property {(batch: Batch, uid: string) => BatchItem | undefined} findItem
 * @property {(context: ModeContext, tagHandle: object, item?: BatchItem) => Promise<object>} processTag
 *   Resolves to the tag's state once its item is stored.
 *
 * @typedef {object} ModeContext Its storage calls reject with `storageFailed`.
 * @property {Batch} batch As it was when the tag arrived.
 * @property {ReturnType<import('./passwords').createBatchPasswords>} passwords
 * @property {() => boolean} isMember
 * @property {(uid: string) => object} getAnswers What the user answered about this tag.
 * @property {(uid: string) => Promise<object[]>} listSavedTags
 * @property {(changes: {item?: BatchItem, savedTagChange?: object}) => Promise<void>} save
 * @property {(index: number, problem: string) => Promise<void>} skipItem
 *
 * @typedef {import('./model').Batch} Batch
 * @typedef {import('./model').BatchItem} BatchItem
 */

const MODES = {write, update, inspect, register};

export function isFreeMode(modeName) {
  return Boolean(MODES[modeName].isFree);
}

/** Resolves to the Outcome of one contact, and publishes it as the notice. */
async function serveNextTag({store, createContext}, runContact, skippedUid) {
  const {batch, passwords} = createContext();
  const isPasswordCheck = Boolean(passwords.uncheckedPassword);
  const mode = isPasswordCheck ? passwordCheck : MODES[batch.mode];
  let item;

  async function run(tagHandle) {
    const {uid} = tagHandle;
    if (!uid) {
      throw createError('incompatible', 'tag has no uid', {reason: 'noUid'});
    }
    // The user may have skipped or picked an item during the wait.
    const context = createContext();
    item = mode.findItem(context.batch, uid);
    const tagState = await mode.processTag(context, tagHandle, item);
    const {result = 'intact'} = findItemByUid(store.getBatch(), uid);
    return {tagState, hasWarning: result !== 'intact'};
  }

  const job = {
    operation: mode.isFree ? 'read' : 'write',
    isFree: mode.isFree,
    waitingMessage: describePrompt(store.getSnapshot(), {isPasswordCheck}),
    run,
  };
  const outcome = await runContact(job, {skippedUid});
  const {uid, error} = outcome;
  if (uid !== undefined) {
    const {items} = store.getBatch();
    const currentItem =
      (uid && findItemByUid({items}, uid)) || items[item?.index];
    store.setNotice({outcome, item: currentItem, isPasswordCheck});
  }
  if (error?.code === 'authFailed' && isPasswordCheck) {
    passwords.uncheckedPassword = undefined;
  } else if (error?.code === 'authFailed') {
    passwords.recordRefusal(uid, findItemByUid(store.getBatch(), uid));
  }
  return outcome;
}

/**
 * Returns the job that serves tag after tag, until the batch is complete or
 * needs the user.
 *
 * @param {{store: object, createContext: () => ModeContext}} services
 * @returns {import('../nfc/jobs').Job}
 */
export function createSeriesJob(services, {isFree}) {
  const {store, createContext} = services;

  async function runSeries(runContact, request) {
    if (request.password) {
      createContext().passwords.offer(request.expectedUid, request.password);
    }
    let {skippedUid} = request;
    for (;;) {
      // A complete inspection can be continued, to look for unknown tags.
      const wasComplete = isComplete(store.getBatch());
      const outcome = await serveNextTag(services, runContact, skippedUid);
      const {uid, error} = outcome;
      // Without a tag, the failure is the session's.
      if (uid === undefined || isPause(error)) {
        return outcome;
      }
      if (!wasComplete && isComplete(store.getBatch())) {
        const message = describeCompletion(store.getBatch());
        return {isTagChanged: false, result: {message}};
      }
      skippedUid = uid;
    }
  }

  const operation = isFreeMode(store.getBatch().mode) ? 'read' : 'write';
  return {operation, isFree, runSeries};
}
