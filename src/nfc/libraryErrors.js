import {createError} from '../utils/errors';

const CODES_BY_ERROR_CLASS = {
  UserCancel: 'cancelled',
  Timeout: 'timeout',
  // iOS ends an NFC session this way about 20 s after it connects to a tag.
  Unexpected: 'timeout',
  SystemBusy: 'busy',
  RadioDisabled: 'disabled',
  UnsupportedFeature: 'unsupported',
  SecurityViolation: 'unsupported',
  TagNotWritable: 'readOnly',
};
const BUSY_MESSAGES = [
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
  return BUSY_MESSAGES.includes(error.message) ? 'busy' : 'lost';
}

/** Returns the app's error for a rejection of react-native-nfc-manager. */
export function mapLibraryError(nfcLibrary, error) {
  const code = getErrorCode(nfcLibrary, error);
  return createError(code, `NFC library call failed: code=${code}`, {
    cause: error,
  });
}
