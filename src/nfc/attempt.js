// An attempt takes one job through its password prompts, retries and undo. This
// module is the only place that decides what may follow an outcome.

import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';
import {createUndoJob, isContentJob} from './jobs';

export const ATTEMPT_PHASE = {
  IDLE: 'idle',
  RUNNING: 'running',
  PASSWORD_PROMPT: 'passwordPrompt',
  FAILED: 'failed',
  DONE: 'done',
};

/**
 * The options of one run of a job. A password goes only to the UID it was typed for.
 *
 * @typedef {object} Request
 * @property {Uint8Array} [password] The tag's current password.
 * @property {string | null} [expectedUid] The only tag that is accepted.
 * @property {string | null} [skippedUid] A refused tag that may still be in the field.
 * @property {boolean} [isOverwriteConfirmed] Unexpected content may be replaced.
 *
 * @typedef {object} Change What an attempt has done to a tag so far.
 * @property {string | null} uid
 * @property {boolean} isComplete
 * @property {import('./tagState').TagState} [previousState] The tag before the first write.
 * @property {Uint8Array} [previousPassword] Its password at that time.
 *
 * @typedef {object} AttemptState Outside `running`, it also has the fields of the last Outcome.
 * @property {string} phase One of ATTEMPT_PHASE.
 * @property {import('./jobs').Job} [job]
 * @property {Request} [request]
 * @property {Change} [change]
 * @property {import('./savedTagSync').SavedTagSync} [sync] Done: what it means for the Saved list.
 * @property {AttemptState} [fallback] Where a cancel returns to, so that a retry or undo stays available.
 */

export const IDLE_ATTEMPT = {phase: ATTEMPT_PHASE.IDLE};

export const SUPPRESSED_ERROR_CODES = ['cancelled', 'timeout'];
export const PASSWORD_ERROR_CODES = ['passwordRequired', 'authFailed'];
// After a write, these leave the tag between its old and its new state.
const INTERRUPTION_CODES = ['lost', 'verifyFailed', 'unexpected'];

/** Whether `outcome` left its tag partly changed. */
export function isInterruption({isTagChanged, error}) {
  if (!isTagChanged || !error) {
    return false;
  }
  return error.isRestored === undefined
    ? INTERRUPTION_CODES.includes(error.code)
    : !error.isRestored;
}

export function hasUnfinishedChange({change}) {
  return Boolean(change) && !change.isComplete;
}

function createRunningState(job, request, {change, fallback} = {}) {
  return {phase: ATTEMPT_PHASE.RUNNING, job, request, change, fallback};
}

function createInitialState(job, request) {
  const {expectedUid, isPasswordRequired} = job;
  const state = createRunningState(job, {expectedUid, ...request});
  if (!isPasswordRequired) {
    return state;
  }
  const error = createError('passwordRequired', 'job.isPasswordRequired=true');
  const phase = ATTEMPT_PHASE.PASSWORD_PROMPT;
  return {...state, phase, uid: expectedUid, error};
}

/** A retry finds the tag partly changed, so what the first run saw is kept. */
function recordChange(state, {uid, previousState}, isComplete) {
  const firstChange = hasUnfinishedChange(state)
    ? state.change
    : {uid, previousState, previousPassword: state.request.password};
  return {...firstChange, isComplete};
}

function settleWithResult(state, outcome) {
  const {job, request} = state;
  // An interrupted run may have sent every write and missed only the read-back.
  const isChanged = outcome.isTagChanged || hasUnfinishedChange(state);
  return {
    ...outcome,
    phase: ATTEMPT_PHASE.DONE,
    job,
    request,
    change: isChanged ? recordChange(state, outcome, true) : undefined,
  };
}

function settleWithError(state, outcome) {
  const {job, request, change, fallback} = state;
  const {code} = outcome.error;
  if (SUPPRESSED_ERROR_CODES.includes(code)) {
    return fallback ?? IDLE_ATTEMPT;
  }
  const settledState = {...outcome, job, request, change};
  if (PASSWORD_ERROR_CODES.includes(code)) {
    return {...settledState, phase: ATTEMPT_PHASE.PASSWORD_PROMPT, fallback};
  }
  const failedState = {...settledState, phase: ATTEMPT_PHASE.FAILED};
  if (isInterruption(outcome)) {
    return {...failedState, change: recordChange(state, outcome, false)};
  }
  // An undo that did not reach its tag stays available.
  return job.isUndo ? {...failedState, fallback} : failedState;
}

/** Returns the message that an undo would put back, or null if there is none. */
export function getUndoMessage({job, change, result}) {
  const isUndoable =
    change?.uid &&
    change.previousState &&
    isContentJob(job) &&
    !job.isUndo &&
    !job.newPassword;
  if (!isUndoable) {
    return null;
  }
  const {messageBytes, usedBytes, availableByteCount} = change.previousState;
  const isRestorable =
    usedBytes > 0 &&
    // Other apps write past the limit that this app keeps to.
    usedBytes <= availableByteCount &&
    !(result && areBytesEqual(messageBytes, result.tagState.messageBytes));
  return isRestorable ? messageBytes : null;
}

/** Only finishing or undoing a change is exempt, and both accept only its UID. */
export function requiresMembership(state) {
  const {job} = state;
  return !job.isFree && !job.isUndo && !hasUnfinishedChange(state);
}

/**
 * @param {AttemptState} state
 * @param {object} action One of `{type: 'start', job, request}`, `{type: 'retry', request}`,
 *   `{type: 'submitPassword', password}`, `{type: 'undo'}`, `{type: 'settle', outcome}`
 *   and `{type: 'dismiss'}`.
 * @returns {AttemptState}
 */
export function reduceAttempt(state, action) {
  const {job, request, change, sync, fallback} = state;
  switch (action.type) {
    case 'start':
      return createInitialState(action.job, action.request);
    case 'retry':
      return createRunningState(job, action.request, {
        change,
        fallback: fallback ?? (change && state),
      });
    case 'submitPassword':
      return createRunningState(
        job,
        {
          password: action.password,
          expectedUid: state.uid,
          isOverwriteConfirmed: request.isOverwriteConfirmed,
        },
        {change, fallback},
      );
    case 'undo':
      return createRunningState(
        createUndoJob(
          getUndoMessage(state),
          change.uid,
          sync?.status === 'updated' ? sync.savedTag : undefined,
        ),
        {password: request.password, expectedUid: change.uid},
        {change, fallback: state},
      );
    case 'settle':
      return action.outcome.error
        ? settleWithError(state, action.outcome)
        : settleWithResult(state, action.outcome);
    case 'dismiss':
      return fallback ?? IDLE_ATTEMPT;
    default:
      throw new RangeError(`unknown action.type=${action.type}`);
  }
}
