// The log's `result` has fewer values than there are error codes.
const LOG_RESULTS = {
  readOnly: 'readOnly',
  capacity: 'capacity',
  incompatible: 'incompatible',
  malformed: 'incompatible',
  configLocked: 'incompatible',
  lost: 'lost',
  verifyFailed: 'lost',
  readerFailed: 'lost',
  unexpected: 'lost',
  authFailed: 'authFailed',
  uidMismatch: 'cancelled',
  cancelled: 'cancelled',
  timeout: 'cancelled',
};

/**
 * @param {string} op
 * @param {import('./contact').Outcome} outcome
 * @returns {{op: string, result: string, errorCode: string | null, uid: string | null} | null}
 *   Null when the outcome is only a question, such as `passwordRequired`.
 */
export function createLogEntry(op, {uid = null, error}) {
  const result = error ? LOG_RESULTS[error.code] : 'ok';
  return result ? {op, result, errorCode: error?.code ?? null, uid} : null;
}
