const LOG_RESULTS = {
  readOnly: 'readOnly',
  capacity: 'capacity',
  incompatible: 'incompatible',
  malformed: 'incompatible',
  configLocked: 'incompatible',
  lost: 'lost',
  verifyFailed: 'lost',
  uidMismatch: 'lost',
  authFailed: 'authFailed',
  cancelled: 'cancelled',
  timeout: 'cancelled',
};

/**
 * Returns the OperationLog result of an NFC session that ended with `error`,
 * or undefined when the error is only a prompt, such as `passwordRequired`.
 */
export function getLogResult(error) {
  return error ? LOG_RESULTS[error.code] : 'ok';
}
