import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {registerRootComponent} from 'expo';
import {File, Paths} from 'expo-file-system';
import * as KeepAwake from 'expo-keep-awake';
import * as MediaLibrary from 'expo-media-library/legacy';
import * as Network from 'expo-network';
import {printToFileAsync} from 'expo-print';
import * as SQLite from 'expo-sqlite';
import {AppState, Linking, Platform} from 'react-native';
import Contacts from 'react-native-contacts';
import HapticFeedback from 'react-native-haptic-feedback';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import * as NfcLibrary from 'react-native-nfc-manager';
import {createHash} from 'react-native-quick-crypto';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import WifiManager from 'react-native-wifi-reborn';
import App from './App';
import StoreBilling from './modules/store-billing';
import WifiPanel from './modules/wifi-panel';
import {createStoreBilling} from './src/billing/storeBilling';

const libraries = {
  platform: Platform.OS,
  appState: AppState,
  billing: createStoreBilling({
    nativeModule: StoreBilling,
    platform: Platform.OS,
  }),
  clipboard: Clipboard,
  contacts: Contacts,
  crypto: {createHash},
  fileSystem: {File, Paths},
  haptics: HapticFeedback,
  inAppBrowser: InAppBrowser,
  keepAwake: KeepAwake,
  linking: Linking,
  mediaLibrary: MediaLibrary,
  network: Network,
  nfcLibrary: NfcLibrary,
  print: {printToFileAsync},
  settingsStore: AsyncStorage,
  share: Share,
  sqlite: SQLite,
  viewShot: {captureRef},
  wifi: WifiManager,
  wifiPanel: WifiPanel,
};

registerRootComponent(() => <App libraries={libraries} />);
