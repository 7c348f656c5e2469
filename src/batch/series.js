// The one loop of every mode.

import {createError} from '../utils/errors';
import {describeCompletion, describePrompt} from './messages';
import {
  ITEM_STATUS,
  findItemByUid,
  isComplete,
  isPause,
  listItems,
} from './model';
import inspect from './modes/inspect';
import passwordCheck from './modes/passwordCheck';
import register from './modes/register';
import update from './modes/update';
import write from './modes/write';
import {syncItems} from './syncItems';

/**
 * How a tag finds its item, and what happens to it.
 *
 * @typedef {object} BatchMode
 * @property {boolean} [isFree] It only reads tags.
 * @property {boolean} [hasSavedItems] Its items are entries of the Saved list.
 * @property {(batch: Batch, uid: string) => BatchItem | undefined} [findItem] By UID unless given.
 * @property {(context: ModeContext, tagHandle: object, item?: BatchItem) => Promise<object>} processTag
 *   Resolves to the tag's state once its item is stored.
 *
 * @typedef {object} ModeContext Its storage calls reject with `storageFailed`, and
 *   start only while the contact lasts.
 * @property {Batch} batch As it was when the tag arrived.
 * @property {ReturnType<import('./passwords').createBatchPasswords>} passwords
 * @property {() => boolean} isMember
 * @property {(uid: string) => object} getAnswers What the user answered about this tag.
 * @property {(id: string) => Promise<object | null>} getSavedTag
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

function getWriteOperation({options}) {
  return options.passwordAction === 'remove' ? 'removePwd' : 'write';
}

/** Resolves to the Outcome of one contact: with a tag, the BatchNotice that it publishes. */
async function processNextTag(services, runContact, skippedUid) {
  const {store, passwords, createContext} = services;
  const isPasswordCheck = Boolean(passwords.uncheckedPassword);
  const mode = isPasswordCheck ? passwordCheck : MODES[store.getBatch().mode];
  const {isFree, hasSavedItems, findItem = findItemByUid, processTag} = mode;
  let itemIndex;

  async function run(tagHandle) {
    const {uid} = tagHandle;
    if (!uid) {
      throw createError('incompatible', 'tag has no uid', {reason: 'noUid'});
    }
    store.setActiveUid(uid);
    if (hasSavedItems) {
      await syncItems(createContext(tagHandle), uid);
    }
    const context = createContext(tagHandle);
    const item = findItem(context.batch, uid);
    itemIndex = item?.index;
    const tagState = await processTag(context, tagHandle, item);
    const {result = 'intact'} = findItemByUid(store.getBatch(), uid);
    return {tagState, hasWarning: result !== 'intact'};
  }

  const job = {
    operation: isFree ? 'read' : getWriteOperation(store.getBatch()),
    isFree,
    newPassword: passwords.newPassword,
    // The user may skip or pick an item before the iOS sheet opens.
    get waitingMessage() {
      return describePrompt(store.getState(), {isPasswordCheck});
    },
    run,
  };
  const outcome = await runContact(job, {skippedUid});
  const {uid, error} = outcome;
  if (uid === undefined) {
    return outcome;
  }
  const batch = store.getBatch();
  const item = (uid && findItemByUid(batch, uid)) || batch.items[itemIndex];
  if (error?.code === 'authFailed' && !isPasswordCheck) {
    passwords.recordRefusal(uid, item);
  }
  const notice = {...outcome, item, isPasswordCheck};
  store.setNotice(notice);
  return notice;
}

/** A complete batch is continued to look for unknown tags, or to retry skipped ones. */
function isSeriesFinished(batch, isContinuation) {
  const hasFurtherTags =
    batch.mode === 'inspect' ||
    listItems(batch, ITEM_STATUS.SKIPPED).length > 0;
  return isComplete(batch) && !(isContinuation && hasFurtherTags);
}

async function processTags(services, runContact, request) {
  const {store} = services;
  const isContinuation = isComplete(store.getBatch());
  let {skippedUid} = request;
  for (;;) {
    const outcome = await processNextTag(services, runContact, skippedUid);
    // Without a `uid`, the NFC session has failed.
    if (outcome.uid === undefined || isPause(outcome.error)) {
      return outcome;
    }
    if (isSeriesFinished(store.getBatch(), isContinuation)) {
      const message = describeCompletion(store.getBatch());
      return {isTagChanged: false, result: {message}};
    }
    skippedUid = outcome.uid;
  }
}

/**
 * Returns the job that processes tag after tag, until the batch is complete or
 * needs the user.
 *
 * @param {{store: object, passwords: object, createContext: (tagHandle: object) => ModeContext}} services
 * @returns {import('../nfc/jobs').Job}
 */
export function createSeriesJob(services, {isFree}) {
  const {store, passwords} = services;

  async function runSeries(runContact, request) {
    if (request.password) {
      passwords.offer(request.expectedUid, request.password);
    }
    const outcome = await processTags(services, runContact, request);
    // It was refused, or no finished tag was at hand. The user chooses again.
    passwords.uncheckedPassword = undefined;
    return outcome;
  }

  const operation = isFreeMode(store.getBatch().mode) ? 'read' : 'write';
  return {operation, isFree, runSeries};
}
