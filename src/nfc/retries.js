import {hasUnfinishedChange} from './attempt';

// The tag itself is unsuitable, so only another one can succeed.
export const REFUSAL_CODES = [
  'readOnly',
  'capacity',
  'incompatible',
  'configLocked',
  'sameUid',
];
// The same tag can succeed.
const TRANSIENT_CODES = [
  'lost',
  'verifyFailed',
  'uidMismatch',
  'readerFailed',
  'disabled',
  'lookupFailed',
  'unexpected',
];

/**
 * @typedef {object} Retry
 * @property {'sameTag' | 'otherTag' | 'overwrite' | 'newPassword' | 'oldPassword'} type
 * @property {import('./attempt').Request} request
 */

/** Returns the only UID that a retry accepts, or undefined for any tag. */
function getRequiredUid(state) {
  const {job, request, change, uid} = state;
  if (hasUnfinishedChange(state)) {
    return change.uid;
  }
  if (request.expectedUid !== undefined) {
    return request.expectedUid;
  }
  return job.isSingleTag ? uid : undefined;
}

function getSameTagRetries(state) {
  const {job, request, change, error, uid} = state;
  const isResumed = hasUnfinishedChange(state);
  const expectedUid = getRequiredUid(state);
  // Tags without a UID cannot be told apart, so the user has to start a new job.
  if (expectedUid === null) {
    return [];
  }
  const createRetry = (type, password) => ({
    type,
    request: {
      password,
      expectedUid,
      skippedUid: error.code === 'uidMismatch' ? uid : undefined,
      isOverwriteConfirmed: isResumed || request.isOverwriteConfirmed,
    },
  });
  if (!isResumed || !job.newPassword) {
    return [createRetry('sameTag', request.password)];
  }
  // After an interrupted password change, either password may be active.
  return change.previousPassword
    ? [
        createRetry('newPassword', job.newPassword),
        createRetry('oldPassword', change.previousPassword),
      ]
    : [createRetry('sameTag', job.newPassword)];
}

function getOtherTagRetries(state) {
  const {job, uid} = state;
  const isBound =
    job.isSingleTag ||
    job.expectedUid !== undefined ||
    hasUnfinishedChange(state);
  return isBound ? [] : [{type: 'otherTag', request: {skippedUid: uid}}];
}

/**
 * @param {import('./attempt').AttemptState} state An attempt that has failed.
 * @returns {Retry[]} The preferred one first.
 */
export function getRetries(state) {
  const {request, error, uid} = state;
  if (error.code === 'contentChanged') {
    const {password} = request;
    const overwrite = {
      type: 'overwrite',
      request: {password, expectedUid: uid, isOverwriteConfirmed: true},
    };
    return [...getOtherTagRetries(state), overwrite];
  }
  if (REFUSAL_CODES.includes(error.code)) {
    return getOtherTagRetries(state);
  }
  return TRANSIENT_CODES.includes(error.code) ? getSameTagRetries(state) : [];
}
