import {createAppState} from './appState.fake';
import {createBilling} from './billing.fake';
import {createClipboard} from './clipboard.fake';
import {createContacts} from './contacts.fake';
import {createCrypto} from './crypto.fake';
import {createFileSystem} from './fileSystem.fake';
import {createHaptics} from './haptics.fake';
import {createInAppBrowser} from './inAppBrowser.fake';
import {createKeepAwake} from './keepAwake.fake';
import {createLinking} from './linking.fake';
import {createMediaLibrary} from './mediaLibrary.fake';
import {createNetwork} from './network.fake';
import {createNfcLibrary} from './nfcManager.fake';
import {createPrint} from './print.fake';
import {createShare} from './share.fake';
import {createViewShot} from './viewShot.fake';
import {createWifi} from './wifi.fake';
import {createWifiPanel} from './wifiPanel.fake';

/** Returns App's `libraries` for `device`, except `sqlite` and `settingsStore`. */
export function createStandIns(device) {
  return {
    platform: device.settings.platform,
    appState: createAppState(),
    billing: createBilling(device),
    clipboard: createClipboard(device),
    contacts: createContacts(device),
    crypto: createCrypto(),
    fileSystem: createFileSystem(device),
    haptics: createHaptics(device),
    inAppBrowser: createInAppBrowser(device),
    keepAwake: createKeepAwake(device),
    linking: createLinking(device),
    mediaLibrary: createMediaLibrary(device),
    network: createNetwork(device),
    nfcLibrary: createNfcLibrary(device),
    print: createPrint(device),
    share: createShare(device),
    viewShot: createViewShot(device),
    wifi: createWifi(device),
    wifiPanel: createWifiPanel(device),
  };
}
