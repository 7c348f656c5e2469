const DEFAULT_SETTINGS = {
  platform: 'ios',
  // 'on', 'off' (Android only) or 'absent'.
  nfcState: 'on',
  // The key in sampleTags.js of the tag that the next NFC session finds.
  tagId: 'cafe',
  // 'none', 'removal' (mid-write), 'readRemoval' (mid-read) or 'noTag'.
  tagFault: 'none',
  // iOS only: 'none', 'terminated' (error 202), 'busy' (error 203) or 'hung'.
  readerFault: 'none',
  tagDelayMs: 1000,
  commandDelayMs: 10,
  // Permission prompts and the Wi-Fi confirmation are refused.
  isPermissionDenied: false,
  isAirplaneMode: false,
  // The network that the user joined in the system's settings, or ''.
  connectedSsid: '',
  // Networks in range that do not broadcast their name.
  hiddenSsids: [],
  clipboardText: '',
  hasUrlHandler: true,
  // Android 10 or older, which has no add-network panel.
  isLegacyAndroid: false,
  // What the file picker returns: {name, text or bytes, size}, or null for a cancel.
  pickedFile: null,
  // iOS's NFC sheet: {message, status}, or null while it is closed.
  systemSheet: null,
  // docs/membership.md lists the values of the store's settings.
  billingMode: 'succeed',
  // The state and the plan of the store account's purchase.
  storePurchase: 'none',
  storeProductId: 'yearly',
  // Whether this install has bought or restored that purchase.
  isPurchaseSynced: false,
  isWifiWithoutInternet: false,
  // How far the phone's clock is ahead of the store's.
  clockOffsetMs: 0,
};

/**
 * Returns the state of a simulated phone. The control panel and tests change
 * `settings`; stand-ins read them and append the app's outgoing calls to `events`.
 */
export function createDevice(initialSettings = {}) {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener());
  const device = {
    settings: {...DEFAULT_SETTINGS, ...initialSettings},
    events: [],
    updateSettings(changes) {
      device.settings = {...device.settings, ...changes};
      notifyListeners();
    },
    recordEvent(type, detail) {
      device.events = [...device.events, {type, detail}];
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return device;
}
