import {act, screen} from '@testing-library/react-native';
import {advanceTime, launchApp, startApp, tap} from './app';

export async function openPaywall(settings) {
  const phone = await launchApp(settings);
  await tap(/^写入/);
  return phone;
}

export async function openSettings(settings) {
  const phone = await launchApp(settings);
  await tap('设置');
  return phone;
}

export async function restartInSettings(phone) {
  screen.unmount();
  await startApp(phone);
  await tap('设置');
}

export async function returnToForeground({libraries}) {
  act(() => libraries.appState.setState('active'));
  await advanceTime();
}

export function getPlan(name) {
  return screen.getByRole('radio', {name});
}

/** Returns the product ID of each payment sheet that the store has shown. */
export function listPayments(phone) {
  return phone.getEvents('payment').map(({productId}) => productId);
}
