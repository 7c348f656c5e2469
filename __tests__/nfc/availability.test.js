import {PLATFORMS, createPhone} from '../support/nfcPhone';

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

test.each([
  ['ios', 'on', 'available'],
  ['ios', 'absent', 'unsupported'],
  ['android', 'on', 'available'],
  ['android', 'off', 'disabled'],
  ['android', 'absent', 'unsupported'],
])('%s with NFC %s is %s', async (platform, nfcState, expectedAvailability) => {
  const {nfc} = createPhone(platform, 'url', {nfcState});
  expect(await nfc.getAvailability()).toBe(expectedAvailability);
});

test.each(PLATFORMS)(
  'a listener is called on foreground on %s',
  async platform => {
    const {nfc, appState} = createPhone(platform, 'url');
    const listener = jest.fn();
    nfc.watchAvailability(listener);
    appState.setState('active');
    await flushTasks();
    expect(listener.mock.calls).toEqual([['available']]);
  },
);

test('a listener is called when Android switches NFC off', async () => {
  const {nfc, device} = createPhone('android', 'url');
  const listener = jest.fn();
  nfc.watchAvailability(listener);
  device.updateSettings({nfcState: 'off'});
  await flushTasks();
  expect(listener.mock.calls).toEqual([['disabled']]);
});

test('an unsubscribed listener is not called', async () => {
  const {nfc, appState} = createPhone('android', 'url');
  const listener = jest.fn();
  nfc.watchAvailability(listener)();
  appState.setState('active');
  await flushTasks();
  expect(listener).not.toHaveBeenCalled();
});

test('Android registers silent reader mode on each foreground', async () => {
  const {appState, nfcLibrary} = createPhone('android', 'url');
  await flushTasks();
  const registerTagEvent = jest.spyOn(nfcLibrary.default, 'registerTagEvent');
  appState.setState('active');
  await flushTasks();
  expect(registerTagEvent.mock.calls).toEqual([
    [{isReaderModeEnabled: true, readerModeFlags: 0x10f}],
  ]);
});

test('openSettings opens the NFC settings of Android', async () => {
  const {nfc, device} = createPhone('android', 'url', {nfcState: 'off'});
  await nfc.openSettings();
  expect(device.events).toMatchObject([{type: 'nfcSettings'}]);
});
