// An attempt is {password, expectedUid, oldPassword, isPasswordUncertain}: the
// options of one run of a job. A password goes only to the UID it was typed for.

const CONNECTION_CODES = ['lost', 'verifyFailed', 'uidMismatch'];
const OTHER_TAG_CODES = [
  'readOnly',
  'capacity',
  'incompatible',
  'configLocked',
];

/**
 * Returns an attempt's outcome as the outcome of the whole job so far.
 * `interruption` is `{uid}` once an attempt has left that tag half changed;
 * each later error carries it on.
 */
export function mergeInterruption({result, error}, interruption) {
  if (error) {
    const isInterrupted =
      error.isTagChanged && CONNECTION_CODES.includes(error.code);
    error.interruption = isInterrupted ? {uid: error.uid} : interruption;
    return {error};
  }
  // The interrupted attempt may have sent every WRITE and missed the read-back.
  const {tagState} = result;
  return interruption?.uid === tagState.uid
    ? {result: {...result, tagState: {...tagState, isChanged: true}}}
    : {result};
}

/** Returns the attempt that offers a typed `password` to the tag that asked. */
export function createPasswordAttempt({attempt, error}, password) {
  return {password, expectedUid: attempt.expectedUid ?? error.uid};
}

/**
 * Returns the ways to go on after `error`, each `{type, attempt}` with type
 * 'sameTag', 'otherTag', 'newPassword' or 'oldPassword'.
 */
export function getRetries({job, attempt, error}) {
  if (OTHER_TAG_CODES.includes(error.code)) {
    // A tool's confirmation covers one tag, so another tag starts over.
    return job.isUidBound ? [] : [{type: 'otherTag', attempt: {}}];
  }
  if (!CONNECTION_CODES.includes(error.code)) {
    return [];
  }
  const isUidBound = job.isUidBound || attempt.password || attempt.expectedUid;
  const expectedUid = isUidBound
    ? (attempt.expectedUid ?? error.uid)
    : undefined;
  const isPasswordUncertain =
    job.newPassword && (attempt.isPasswordUncertain || error.isTagChanged);
  if (!isPasswordUncertain) {
    return [{type: 'sameTag', attempt: {...attempt, expectedUid}}];
  }

  const oldPassword = attempt.isPasswordUncertain
    ? attempt.oldPassword
    : attempt.password;
  const createRetry = (type, password) => ({
    type,
    attempt: {password, expectedUid, oldPassword, isPasswordUncertain: true},
  });
  return oldPassword
    ? [
        createRetry('newPassword', job.newPassword),
        createRetry('oldPassword', oldPassword),
      ]
    : [createRetry('sameTag', job.newPassword)];
}
