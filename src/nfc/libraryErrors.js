import {createError} from '../utils/errors';

const CODES_BY_ERROR_CLASS = {
  UserCancel: 'cancelled',
  Timeout: 'timeout',
  Unexpected: 'readerFailed',
  SystemBusy: 'readerFailed',
  RadioDisabled: 'disabled',
  UnsupportedFeature: 'unsupported',
  SecurityViolation: 'unsupported',
  TagNotWritable: 'readOnly',
};
// The library still holds an earlier request, whose release never finished.
const DUPLICATE_REQUEST_MESSAGES = [
  'Duplicated registration',
  'You can only issue one request at a time',
];

function getErrorCode({NfcError}, error) {
  const className = Object.keys(CODES_BY_ERROR_CLASS).find(
    name => error instanceof NfcError[name],
  );
  if (className) {
    return CODES_BY_ERROR_CLASS[className];
  }
  return DUPLICATE_REQUEST_MESSAGES.includes(error.message)
    ? 'readerFailed'
    : 'lost';
}

/**
 * Returns the AppError for a failure that react-native-nfc-manager's native
 * side reported. Any other error is a programming error and stays as it is.
 */
export function mapLibraryError(nfcLibrary, error) {
  if (!(error instanceof nfcLibrary.NfcError.NfcErrorBase)) {
    return error;
  }
  const code = getErrorCode(nfcLibrary, error);
  return createError(code, `NFC library call failed: code=${code}`, {
    cause: error,
  });
}
