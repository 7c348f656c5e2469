import {createTestActions, rejectCall} from '../support/createTestActions';

const NETWORK = {
  ssid: '山间 Cafe ',
  auth: 'wpa2',
  password: 'pass;word 1',
  hidden: false,
};
const OPEN_NETWORK = {...NETWORK, auth: 'open'};
const WIFI_SETTINGS_EVENT = {type: 'settings', detail: {screen: 'wifi'}};

test('the request carries the SSID and password unaltered', async () => {
  const {actions, device} = createTestActions();
  await actions.joinWifi(NETWORK);
  expect(device.events).toMatchObject([
    {
      type: 'wifiRequest',
      detail: {ssid: '山间 Cafe ', password: 'pass;word 1'},
    },
  ]);
});

test('an open network is requested without a password', async () => {
  const {actions, device} = createTestActions();
  await actions.joinWifi(OPEN_NETWORK);
  expect(device.events[0].detail.password).toBe('');
});

test('the user can refuse', async () => {
  const {actions} = createTestActions({isPermissionDenied: true});
  expect(await actions.joinWifi(NETWORK)).toBe('refused');
});

describe('iOS', () => {
  test('joins the network', async () => {
    const {actions} = createTestActions({platform: 'ios'});
    expect(await actions.joinWifi(NETWORK)).toBe('joined');
  });

  test('fails when the network is out of reach', async () => {
    const {actions} = createTestActions({
      platform: 'ios',
      isAirplaneMode: true,
    });
    expect(await actions.joinWifi(NETWORK)).toBe('failed');
  });
});

describe('Android 11 and later', () => {
  test('saves the network', async () => {
    const {actions} = createTestActions({platform: 'android'});
    expect(await actions.joinWifi(NETWORK)).toBe('saved');
  });

  test('reports a network that is already saved', async () => {
    const {actions} = createTestActions({platform: 'android'});
    await actions.joinWifi(NETWORK);
    expect(await actions.joinWifi(NETWORK)).toBe('exists');
  });

  test('fails when the panel cannot open', async () => {
    const {actions, libraries} = createTestActions({platform: 'android'});
    libraries.wifiPanel.addNetwork = rejectCall;
    expect(await actions.joinWifi(NETWORK)).toBe('failed');
  });
});

describe('older Android', () => {
  const settings = {platform: 'android', isLegacyAndroid: true};

  test('reports that the user must join manually', async () => {
    const {actions, device} = createTestActions(settings);
    expect(await actions.joinWifi(NETWORK)).toBe('manual');
    expect(device.events).toEqual([]);
  });

  test('copies the password and opens Wi-Fi settings', async () => {
    const {actions, device} = createTestActions(settings);
    expect(await actions.openWifiSettings(NETWORK)).toBe('opened');
    expect(device.events).toEqual([
      {type: 'clipboard', detail: {text: NETWORK.password}},
      WIFI_SETTINGS_EVENT,
    ]);
  });

  test('leaves the clipboard alone for an open network', async () => {
    const {actions, device} = createTestActions(settings);
    await actions.openWifiSettings(OPEN_NETWORK);
    expect(device.events).toEqual([WIFI_SETTINGS_EVENT]);
  });
});
