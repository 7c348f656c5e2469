class NfcErrorBase extends Error {}

const IOS_ERROR_NAMES = {
  1: 'UnsupportedFeature',
  2: 'SecurityViolation',
  6: 'RadioDisabled',
  100: 'TagConnectionLost',
  102: 'TagResponseError',
  200: 'UserCancel',
  201: 'Timeout',
  202: 'Unexpected',
  203: 'SystemBusy',
  400: 'TagNotWritable',
  403: 'ZeroLengthMessage',
};

export const NfcError = {
  NfcErrorBase,
  ...Object.fromEntries(
    Object.values(IOS_ERROR_NAMES).map(name => [
      name,
      class extends NfcErrorBase {},
    ]),
  ),
};

/** Returns the library's error for a native string; a typed one has no message. */
export function buildError(nativeError) {
  const [, iosCode] = /^NFCError:(\d+)/.exec(nativeError) ?? [];
  const name =
    nativeError === 'cancelled' ? 'UserCancel' : IOS_ERROR_NAMES[iosCode];
  return name ? new NfcError[name]() : new NfcErrorBase(nativeError);
}
