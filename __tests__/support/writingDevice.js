import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {decodeMessage} from '../../src/ndef';
import {advanceTime, tap} from './app';

export {recordPasswords} from './nfcPhone';

/** Longer than the app waits for a removed tag to return. */
export const RECONNECT_DELAY_MS = 3000;
/** Longer than a whole write at the speed that `tapUntilStep` sets. */
export const SLOW_WRITE_DELAY_MS = 30000;

/** Presents the tag `tagId` without a fault, then taps the button `name`. */
export async function presentTagAndTap(phone, tagId, name) {
  phone.device.updateSettings({tagId, tagFault: 'none'});
  await tap(name);
}

export async function cancelNfcSession(phone) {
  if (Platform.OS === 'ios') {
    act(() => phone.simulator.cancelSystemSheet());
    await advanceTime();
  } else {
    await tap('取消');
  }
}

/**
 * Taps `name` and stops the clock once the NFC session shows `stepTitle`.
 * `stepTitle` is on the system sheet on iOS, and on the screen on Android.
 */
export async function tapUntilStep(phone, name, stepTitle) {
  phone.device.updateSettings({tagDelayMs: 4000, commandDelayMs: 1000});
  const isStepShown = () =>
    phone.device.settings.systemSheet?.message.startsWith(stepTitle) ||
    screen.queryByText(stepTitle);
  await tap(name);
  for (let seconds = 0; seconds < 60 && !isStepShown(); seconds++) {
    await advanceTime(1000);
  }
  expect(Boolean(isStepShown())).toBe(true);
}

export async function sendToBackground({libraries}) {
  act(() => libraries.appState.setState('background'));
  await advanceTime();
  act(() => libraries.appState.setState('active'));
  await advanceTime();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

export const expireMembership = phone =>
  phone.updateSettings({storePurchase: 'expired'});

export const copyMemory = (phone, tagId) => [
  ...phone.simulator.getTag(tagId).memory,
];

export const readRecords = (phone, tagId) =>
  decodeMessage(phone.simulator.getTag(tagId).getMessageBytes());

export const readLink = (phone, tagId) =>
  readRecords(phone, tagId)[0]?.data.url;
