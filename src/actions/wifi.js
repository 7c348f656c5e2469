async function joinHotspot(wifi, {ssid, password, hidden}) {
  try {
    await wifi.connectToProtectedWifiSSID({
      ssid,
      password,
      isWEP: false,
      isHidden: hidden,
    });
    return 'joined';
  } catch (error) {
    return error.code === 'userDenied' ? 'refused' : 'failed';
  }
}

/** Copies the network's password, if any, and opens Android's Wi-Fi settings. */
export async function openWifiSettings({clipboard, linking}, {auth, password}) {
  if (auth !== 'open' && password) {
    clipboard.setString(password);
  }
  await linking.sendIntent('android.settings.WIFI_SETTINGS');
  return 'opened';
}

/**
 * Asks the system to join or save a network. Android does not use
 * react-native-wifi-reborn, whose connection there is temporary and app-only.
 * Without the add-network panel it does nothing and resolves to 'manual'.
 */
export async function joinWifi(libraries, {ssid, auth, password, hidden}) {
  const {platform, wifi, wifiPanel} = libraries;
  const network = {
    ssid,
    auth,
    password: auth === 'open' ? '' : (password ?? ''),
    hidden: Boolean(hidden),
  };
  if (platform === 'ios') {
    return joinHotspot(wifi, network);
  }
  return wifiPanel.isAvailable() ? wifiPanel.addNetwork(network) : 'manual';
}
