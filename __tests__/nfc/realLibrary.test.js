// Runs the NFC service over react-native-nfc-manager's own JavaScript. Only the
// native module is simulated. Each Jest project covers its platform.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createAppState} from '../../dev/appState.fake';
import {createDevice} from '../../dev/device';
import {createAndroidNative} from '../../dev/nfc/androidNative';
import {createField} from '../../dev/nfc/field';
import {createIosNative} from '../../dev/nfc/iosNative';
import {createNfc} from '../../src/nfc';
import {
  NEW_PASSWORD,
  OLD_PASSWORD,
  createContactRunners,
  createMessage,
  readTagState,
  EMPTY_MESSAGE,
} from '../support/nfcPhone';

jest.useFakeTimers();

const MESSAGE = createMessage(30);
const isIos = Platform.OS === 'ios';
const device = createDevice({
  platform: Platform.OS,
  tagDelayMs: 0,
  commandDelayMs: 0,
});
const field = createField(device);
const native = (isIos ? createIosNative : createAndroidNative)({
  device,
  field,
  emitEvent: (name, payload) => DeviceEventEmitter.emit(name, payload),
});

function convertToCallback(method) {
  return (...parameters) => {
    const callback = parameters.pop();
    method(...parameters).then(result => callback(null, result), callback);
  };
}

NativeModules.NfcManager = {
  ...Object.fromEntries(
    Object.entries(native.methods).map(([name, method]) => [
      name,
      convertToCallback(method),
    ]),
  ),
  addListener() {},
  removeListeners() {},
};

// The library reads NativeModules.NfcManager when it is loaded.
const nfc = createNfc({
  nfcLibrary: require('react-native-nfc-manager'),
  platform: Platform.OS,
  appState: createAppState(),
});

const runners = createContactRunners(nfc);

function runTask(tagId, task) {
  device.updateSettings({tagId});
  return runners.runTask(task);
}

beforeEach(() => {
  field.controls.resetTags();
  device.updateSettings({tagFault: 'none', nfcState: 'on'});
});

test('reports NFC as available', async () => {
  expect(await nfc.getAvailability()).toBe('available');
});

test.each(['blank215', 'clone', 'iso7816', 'iso15693'])(
  'writes and reads back %s',
  async tagId => {
    expect(
      (await runTask(tagId, tagHandle => tagHandle.write(MESSAGE)))
        .messageBytes,
    ).toEqual(MESSAGE);
  },
);

test.each(['url', 'ultralight', 'iso7816'])('locks %s', async tagId => {
  expect((await runTask(tagId, tagHandle => tagHandle.lock())).locked).toBe(
    true,
  );
});

test('erases a system NDEF tag', async () => {
  expect(
    (await runTask('iso7816', tagHandle => tagHandle.write(EMPTY_MESSAGE)))
      .usedBytes,
  ).toBe(0);
});

test('changes a password', async () => {
  const state = await runTask('passwordWholeTag', tagHandle =>
    tagHandle.setPassword(NEW_PASSWORD, {
      password: OLD_PASSWORD,
      scope: 'writesOnly',
    }),
  );
  expect(state.passwordScope).toBe('writesOnly');
});

test('tells a wrong password from a removed tag', async () => {
  await expect(
    runTask('passwordWholeTag', tagHandle =>
      readTagState(tagHandle, {password: NEW_PASSWORD}),
    ),
  ).rejects.toMatchObject({code: 'authFailed'});
});

test('reports a tag removed during a write', async () => {
  device.updateSettings({tagFault: 'removal'});
  await expect(
    runTask('url', tagHandle => tagHandle.write(MESSAGE)),
  ).rejects.toMatchObject({code: 'lost', isTagChanged: true});
});

test('formats a tag only on Android', async () => {
  const outcome = await runTask('unformatted', tagHandle =>
    tagHandle.write(MESSAGE),
  ).catch(error => error);
  expect(outcome).toMatchObject(
    isIos ? {reason: 'unformatted'} : {messageBytes: MESSAGE},
  );
});

test('finds a tag that is already in the field', async () => {
  device.updateSettings({tagId: 'url'});
  field.controls.placeTag();
  expect((await runners.runTask(readTagState)).tagType).toBe('ntag213');
});

test.each([
  ['blankClassic', 'unformatted'],
  ['doorCard', 'notNdef'],
])(
  'inspects the MIFARE Classic sample %s only on Android',
  async (tagId, problem) => {
    const outcome = await runTask(tagId, tagHandle =>
      tagHandle.inspect(),
    ).catch(error => error);
    expect(outcome).toMatchObject(isIos ? {code: 'timeout'} : {problem});
  },
);

test('ends on the system event of the platform', async () => {
  const emitSystemEvent = isIos
    ? native.cancelSystemSheet
    : () => device.updateSettings({nfcState: 'off'});
  const outcome = runTask('url', () => new Promise(() => emitSystemEvent()));
  await expect(outcome).rejects.toMatchObject({
    code: isIos ? 'cancelled' : 'disabled',
  });
});

test('is released after an abort at any moment of its start', async () => {
  for (let tickCount = 0; tickCount < 60; tickCount++) {
    device.updateSettings({tagFault: 'noTag'});
    const controller = new AbortController();
    const outcome = runners.startContact(readTagState, {
      signal: controller.signal,
    });
    for (let tick = 0; tick < tickCount; tick++) {
      await Promise.resolve();
    }
    controller.abort();
    await outcome;
    device.updateSettings({tagFault: 'none'});
    expect(
      (await runTask('url', tagHandle => readTagState(tagHandle))).tagType,
    ).toBe('ntag213');
  }
});
