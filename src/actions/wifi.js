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

async function openWifiSettings({clipboard, linking}, {password}) {
  if (password) {
    clipboard.setString(password);
  }
  await linking.sendIntent('android.settings.WIFI_SETTINGS');
  return 'manual';
}

/**
 * Asks the system to join or save a network. Android does not use
 * react-native-wifi-reborn, whose connection there is temporary and app-only.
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
  return wifiPanel.isAvailable()
    ? wifiPanel.addNetwork(network)
    : openWifiSettings(libraries, network);
}
