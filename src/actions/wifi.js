import {isNetworkComplete} from '../ndef/kinds/wifi';

const HOTSPOT_ERROR_DOMAIN = 'NEHotspotConfigurationErrorDomain';

// The library gives NEHotspotConfigurationErrorAlreadyAssociated the same code
// as a wrong password, and React Native does not pass on the error's number.
function isAlreadyAssociated({domain, message}) {
  return domain === HOTSPOT_ERROR_DOMAIN && /already associated/i.test(message);
}

async function joinHotspot(wifi, {ssid, auth, password}) {
  try {
    await wifi.connectToProtectedWifiSSID({
      ssid,
      password,
      isWEP: auth === 'wep',
    });
    return 'joined';
  } catch (error) {
    if (isAlreadyAssociated(error)) {
      return 'alreadyJoined';
    }
    return error.code === 'userDenied' ? 'refused' : 'failed';
  }
}

/** Returns whether the user has to join `network` in the system's settings. */
function isManualJoinRequired({platform, wifiPanel}, network) {
  const {auth, password, hidden} = network;
  // An open network with a key is mislabelled in one way or the other.
  if (!isNetworkComplete(network) || (auth === 'open' && password)) {
    return true;
  }
  if (platform === 'ios') {
    // The library ignores its `isHidden` option on iOS.
    return hidden;
  }
  // WifiNetworkSuggestion has no WEP, and takes only ASCII passphrases.
  return !wifiPanel.isAvailable() || auth === 'wep' || /[^ -~]/.test(password);
}

/** Opens Android's Wi-Fi settings. iOS has no public way to open them. */
export async function openWifiSettings({linking}) {
  await linking.sendIntent('android.settings.WIFI_SETTINGS');
  return 'opened';
}

/**
 * Asks the system to join or save a network, or resolves to 'manual' when it
 * cannot. Android does not use react-native-wifi-reborn, whose connection there
 * is temporary and app-only.
 */
export async function joinWifi(
  libraries,
  {ssid, auth, password = '', hidden = false},
) {
  const network = {ssid, auth, password, hidden};
  if (isManualJoinRequired(libraries, network)) {
    return 'manual';
  }
  return libraries.platform === 'ios'
    ? joinHotspot(libraries.wifi, network)
    : libraries.wifiPanel.addNetwork(network);
}
