import {createAndroidNative} from './nfc/androidNative';
import {NfcError, buildError} from './nfc/errors';
import {createField} from './nfc/field';
import {createIosNative} from './nfc/iosNative';

const NfcEvents = {
  SessionClosed: 'NfcManagerSessionClosed',
  StateChanged: 'NfcManagerStateChanged',
};
const NfcTech = {
  Ndef: 'Ndef',
  NdefFormatable: 'NdefFormatable',
  NfcA: 'NfcA',
  MifareClassic: 'MifareClassic',
  MifareIOS: 'mifare',
};
const NdefStatus = {NotSupported: 1, ReadWrite: 2, ReadOnly: 3};
const NfcAdapter = {
  FLAG_READER_NFC_A: 0x1,
  FLAG_READER_NFC_B: 0x2,
  FLAG_READER_NFC_F: 0x4,
  FLAG_READER_NFC_V: 0x8,
  FLAG_READER_NO_PLATFORM_SOUNDS: 0x100,
};

/** Returns `methods` with their native error strings turned into errors. */
function wrapMethods(methods) {
  const wrapMethod =
    method =>
    (...parameters) =>
      method(...parameters).catch(error => {
        throw typeof error === 'string' ? buildError(error) : error;
      });
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, wrapMethod(method)]),
  );
}

function createIosManager(native) {
  return {
    start: native.start,
    isSupported: native.isSupported,
    isEnabled: async () => true,
    requestTechnology: native.requestTechnology,
    restartTechnologyRequestIOS: native.restartTechnologyRequest,
    cancelTechnologyRequest: () =>
      native.cancelTechnologyRequest().catch(() => {}),
    getTag: native.getTag,
    setAlertMessageIOS: native.setAlertMessage,
    invalidateSessionWithErrorIOS: native.invalidateSessionWithError,
    nfcAHandler: {transceive: native.sendMifareCommand},
    ndefHandler: {
      getNdefStatus: native.queryNdefStatus,
      getNdefMessage: native.getNdefMessage,
      writeNdefMessage: native.writeNdefMessage,
      makeReadOnly: native.makeReadOnly,
    },
  };
}

function createAndroidManager(native) {
  const getNdefStatus = () =>
    native.queryNdefStatus().then(
      ({isWritable, maxSize}) => ({
        status: isWritable ? NdefStatus.ReadWrite : NdefStatus.ReadOnly,
        capacity: maxSize,
      }),
      () => ({status: NdefStatus.NotSupported, capacity: 0}),
    );
  return {
    start: native.start,
    isSupported: native.isSupported,
    isEnabled: native.isEnabled,
    goToNfcSetting: native.goToNfcSetting,
    registerTagEvent: native.registerTagEvent,
    unregisterTagEvent: native.unregisterTagEvent,
    async requestTechnology(techs) {
      // A cancel during this first call misses the request.
      await native.hasTagEventRegistration();
      return native.requestTechnology(techs);
    },
    cancelTechnologyRequest: native.cancelTechnologyRequest,
    close: native.close,
    connect: native.connect,
    getTag: native.getTag,
    nfcAHandler: {transceive: native.transceive},
    ndefHandler: {
      getNdefStatus,
      getNdefMessage: native.getNdefMessage,
      writeNdefMessage: native.writeNdefMessage,
      makeReadOnly: native.makeReadOnly,
    },
    ndefFormatableHandlerAndroid: {formatNdef: native.formatNdef},
    mifareClassicHandlerAndroid: {
      mifareClassicGetSectorCount: native.mifareClassicGetSectorCount,
      mifareClassicAuthenticateA: native.mifareClassicAuthenticateA,
      mifareClassicReadSector: native.mifareClassicReadSector,
    },
  };
}

/**
 * Imitates the module namespace of react-native-nfc-manager, for the calls that
 * the app makes. `default` is the manager of the device's current platform.
 * `simulator` has the `controls` of nfc/field.js, and those of the iOS sheet.
 */
export function createNfcLibrary(device) {
  const field = createField(device);
  const listeners = {};
  const setEventListener = (name, listener) => {
    listeners[name] = listener;
  };
  const ios = createIosNative({
    device,
    field,
    emitEvent(name, payload) {
      const error = buildError(payload.error);
      listeners[name]?.(error instanceof NfcError.UserCancel ? null : error);
    },
  });
  const android = createAndroidNative({
    device,
    field,
    emitEvent: (name, payload) => listeners[name]?.(payload),
  });
  const managers = {
    ios: {...createIosManager(wrapMethods(ios.methods)), setEventListener},
    android: {
      ...createAndroidManager(wrapMethods(android.methods)),
      setEventListener,
    },
  };

  return {
    get default() {
      return managers[device.settings.platform];
    },
    NdefStatus,
    NfcAdapter,
    NfcError,
    NfcEvents,
    NfcTech,
    simulator: {
      ...field.controls,
      cancelSystemSheet: ios.cancelSystemSheet,
      resetIosModule: ios.resetModule,
    },
  };
}
