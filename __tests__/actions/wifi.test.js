import {createTestActions, rejectCall} from '../support/createTestActions';

const NETWORK = {
  ssid: '山间 Cafe ',
  auth: 'wpa2',
  password: 'pass;word 1',
  hidden: false,
};
const OPEN_NETWORK = {ssid: 'Cafe', auth: 'open', hidden: false};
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

describe.each(['ios', 'android'])('on %s the user joins manually', platform => {
  test.each([
    ['an enterprise network', {auth: 'enterprise'}],
    ['an SSID that is not UTF-8', {ssid: '\ufffd\ufffd'}],
    ['a WPA2 network without its password', {password: undefined}],
    ['an open network with a password', {auth: 'open'}],
  ])('%s', async (description, overrides) => {
    const {actions, device} = createTestActions({platform});
    expect(await actions.joinWifi({...NETWORK, ...overrides})).toBe('manual');
    expect(device.events).toEqual([]);
  });
});

describe('iOS', () => {
  test('reports a network that the phone is already on', async () => {
    const {actions} = createTestActions({
      platform: 'ios',
      connectedSsid: NETWORK.ssid,
    });
    expect(await actions.joinWifi(NETWORK)).toBe('alreadyJoined');
  });

  test('requires a manual join for a hidden network', async () => {
    const {actions} = createTestActions({
      platform: 'ios',
      hiddenSsids: [NETWORK.ssid],
    });
    expect(await actions.joinWifi({...NETWORK, hidden: true})).toBe('manual');
  });

  test('joins a WEP network', async () => {
    const {actions} = createTestActions({platform: 'ios'});
    expect(
      await actions.joinWifi({...NETWORK, auth: 'wep', password: 'a1b2c'}),
    ).toBe('joined');
  });

  test('joins the network', async () => {
    const {actions} = createTestActions({platform: 'ios'});
    expect(await actions.joinWifi(NETWORK)).toBe('joined');
  });

  test('fails when the network is out of range', async () => {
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

  test.each([
    ['WEP', {auth: 'wep'}],
    ['a password that is not ASCII', {password: '橙子橙子橙子橙子'}],
  ])('requires a manual join for %s', async (description, overrides) => {
    const {actions} = createTestActions({platform: 'android'});
    expect(await actions.joinWifi({...NETWORK, ...overrides})).toBe('manual');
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

  test('opens Wi-Fi settings', async () => {
    const {actions, device} = createTestActions(settings);
    expect(await actions.openWifiSettings()).toBe('opened');
    expect(device.events).toEqual([WIFI_SETTINGS_EVENT]);
  });
});
