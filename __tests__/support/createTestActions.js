import {Platform} from 'react-native';
import {createClipboard} from '../../dev/clipboard.fake';
import {createContacts} from '../../dev/contacts.fake';
import {createDevice} from '../../dev/device';
import {createFileSystem} from '../../dev/fileSystem.fake';
import {createHaptics} from '../../dev/haptics.fake';
import {createInAppBrowser} from '../../dev/inAppBrowser.fake';
import {createKeepAwake} from '../../dev/keepAwake.fake';
import {createLinking} from '../../dev/linking.fake';
import {createMediaLibrary} from '../../dev/mediaLibrary.fake';
import {createShare} from '../../dev/share.fake';
import {createViewShot} from '../../dev/viewShot.fake';
import {createWifi} from '../../dev/wifi.fake';
import {createWifiPanel} from '../../dev/wifiPanel.fake';
import {createActions} from '../../src/actions';

/** Returns actions over the stand-ins; the platform defaults to Platform.OS. */
export function createTestActions(settings) {
  const device = createDevice({platform: Platform.OS, ...settings});
  const {platform} = device.settings;
  const libraries = {
    platform,
    clipboard: createClipboard(device),
    contacts: createContacts(device),
    fileSystem: createFileSystem(device),
    haptics: createHaptics(device),
    inAppBrowser: createInAppBrowser(device),
    keepAwake: createKeepAwake(device),
    linking: createLinking(device),
    mediaLibrary: createMediaLibrary(device),
    share: createShare(device),
    viewShot: createViewShot(device),
    wifi: createWifi(device),
    wifiPanel: platform === 'android' ? createWifiPanel(device) : null,
  };
  return {actions: createActions(libraries), device, libraries};
}

export const rejectCall = () =>
  Promise.reject(new Error('Native call failed.'));

export const hangCall = () => new Promise(() => {});
