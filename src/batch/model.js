import {REFUSAL_CODES} from '../nfc/retries';

export const MAX_BATCH_SIZE = 1000;

export const ITEM_STATUS = {
  PENDING: 'pending',
  // Bound to a UID, whose tag may be partly changed.
  STARTED: 'started',
  DONE: 'done',
  SKIPPED: 'skipped',
};

/**
 * What a setup screen hands to `start`. It holds no password.
 *
 * @typedef {object} BatchPlan
 * @property {'write' | 'update' | 'inspect' | 'register'} mode
 * @property {string} [title] What Home and the progress screen call the batch.
 * @property {?string} [groupName] The group that new entries join; created if needed.
 * @property {Partial<BatchOptions>} [options]
 * @property {Partial<BatchItem>[]} items Each with the fields of its mode, up to `savedRecords`.
 *
 * @typedef {object} BatchOptions
 * @property {boolean} shouldSave write: save each tag.
 * @property {'ask' | 'overwrite' | 'skip'} contentPolicy write: for a tag with other content.
 * @property {'ask' | 'replace' | 'keepBoth' | 'skip'} duplicatePolicy write: for a UID that is already saved.
 * @property {'keep' | 'set' | 'remove'} passwordAction write and update.
 * @property {boolean} [isScopeKept] update: the user has not chosen another scope, or none.
 * @property {number} passwordVersion Counts the times that the user chose another new password.
 * @property {number} nextIndex write: where the search for the next item starts.
 * @property {string[]} [excludedNames] The rows or entries that the plan could not take.
 * @property {string} namePrefix register.
 * @property {string} firstNumber register: digits, whose length is the minimum width.
 *
 * @typedef {object} BatchItem
 * @property {string} name In write mode it may be empty, for a default name.
 * @property {string} note
 * @property {?string} uid write: null until a tag takes the item.
 * @property {?string} savedTagId The entry that follows the tag.
 * @property {import('../ndef').TagRecord[]} [records] write and update: the content to write.
 * @property {?('wholeTag' | 'writesOnly')} [passwordScope] The scope that the tag should end with.
 * @property {import('../ndef').TagRecord[]} [savedRecords] update: the content that the tag should hold now.
 * @property {number} index
 * @property {string} status One of ITEM_STATUS.
 * @property {string} [problem] The error code for which it was skipped or postponed.
 * @property {boolean} [isNewPasswordExpected] Started: any password on the tag is the batch's new one.
 * @property {number} [passwordVersion] Done: which new password the tag got.
 * @property {string} [result] Done: an InspectionResult, or 'unknown' for a tag that is no item of the plan.
 * @property {import('../nfc/scan').Snapshot} [snapshot] inspect: what a tag held that is not intact.
 * @property {?string} [tagProblem] inspect: why its content could not be read.
 * @property {string} [finishedAt]
 *
 * @typedef {object} Batch
 * @property {BatchPlan['mode']} mode
 * @property {string} title
 * @property {?string} groupId
 * @property {BatchOptions} options
 * @property {BatchItem[]} items In the order of their `index`.
 */

// These need the user. Any other failure concerns one tag, and the batch continues.
const PAUSE_CODES = [
  'passwordRequired',
  'authFailed',
  'answerRequired',
  'membershipRequired',
  'storageFailed',
  'unexpected',
  'cancelled',
  'timeout',
  'disabled',
  'readerFailed',
];

const DEFAULT_OPTIONS = {
  shouldSave: true,
  contentPolicy: 'ask',
  duplicatePolicy: 'ask',
  passwordAction: 'keep',
  passwordVersion: 0,
  nextIndex: 0,
  namePrefix: '',
  firstNumber: '1',
};

/** @returns {BatchItem} */
export function createItem(fields, index) {
  const defaults = {name: '', note: '', uid: null, savedTagId: null};
  return {...defaults, status: ITEM_STATUS.PENDING, ...fields, index};
}

/** Returns `plan` with every default filled in. */
export function completePlan({mode, title = '', groupName, options, items}) {
  if (items.length > MAX_BATCH_SIZE) {
    throw new RangeError(
      `items.length=${items.length} exceeds MAX_BATCH_SIZE=${MAX_BATCH_SIZE}`,
    );
  }
  return {
    mode,
    title,
    groupName,
    options: {...DEFAULT_OPTIONS, ...options},
    items: items.map(createItem),
  };
}

/** Returns `item` as done, with the `fields` of its outcome. */
export function finishItem(item, fields) {
  return {
    ...item,
    status: ITEM_STATUS.DONE,
    problem: undefined,
    finishedAt: new Date().toISOString(),
    ...fields,
  };
}

/** Returns `item` as pending again. In write mode it is unbound from its UID. */
export function resetItem({mode}, item) {
  return {
    ...item,
    ...(mode === 'write' && {uid: null, savedTagId: null}),
    status: ITEM_STATUS.PENDING,
    problem: undefined,
    isNewPasswordExpected: undefined,
  };
}

export function listItems({items}, ...statuses) {
  return items.filter(item => statuses.includes(item.status));
}

export function listOpenItems(batch) {
  return listItems(batch, ITEM_STATUS.STARTED, ITEM_STATUS.PENDING);
}

export function findItemByUid({items}, uid) {
  return items.find(item => item.uid === uid);
}

/** Returns `{doneCount, totalCount}` of the planned items. */
export function countItems({items}) {
  const plannedItems = items.filter(item => item.result !== 'unknown');
  return {
    doneCount: listItems({items: plannedItems}, ITEM_STATUS.DONE).length,
    totalCount: plannedItems.length,
  };
}

/** A registration has no planned items, so only the size limit completes it. */
export function isComplete(batch) {
  return batch.mode === 'register'
    ? batch.items.length >= MAX_BATCH_SIZE
    : listOpenItems(batch).length === 0;
}

/** Returns the item that the next fresh tag gets, if any. Postponed items come last. */
export function getNextItem(batch) {
  const pendingItems = listItems(batch, ITEM_STATUS.PENDING);
  const readyItems = pendingItems.filter(item => !item.problem);
  return (
    readyItems.find(item => item.index >= batch.options.nextIndex) ??
    readyItems[0] ??
    pendingItems[0]
  );
}

export function isPause(error) {
  return PAUSE_CODES.includes(error?.code);
}

/** Whether presenting the tag again would give the same `error`. */
export function isRefusal(error) {
  return REFUSAL_CODES.includes(error.code);
}

export function getItemName({name, index}) {
  return name || `第 ${index + 1} 个`;
}
