import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  ReanimatedLogLevel,
  ReduceMotion,
  ReducedMotionConfig,
  configureReanimatedLogger,
} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import {createAppProcess} from '../../dev/appProcess';
import {createDevice} from '../../dev/device';
import {createSettingsStore} from '../../dev/settingsStore.fake';
import {createStandIns} from '../../dev/standIns';
import {openStorage} from '../../src/storage';
import {createSettings} from '../../src/storage/settings';
import {createSqlite} from './sqlite';

export const IS_IOS = Platform.OS === 'ios';
export const MEMBER = {storePurchase: 'active', isPurchaseSynced: true};

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
// Longer than any transition.
const SETTLE_DELAY_MS = 1100;
const DOUBLE_TAP_INTERVAL_MS = 150;

/** Advances the fake clock and lets promises and renders finish. */
export async function advanceTime(durationMs = SETTLE_DELAY_MS) {
  // `act` renders only on exit. On a phone, work that needs no timer is
  // rendered before the next timer fires.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a phone of Jest's platform on which the app has not run yet. */
export async function createPhone(settings) {
  jest.useRealTimers();
  const device = createDevice({
    platform: Platform.OS,
    tagDelayMs: 0,
    commandDelayMs: 0,
    ...settings,
  });
  const libraries = {
    ...createStandIns(device),
    sqlite: createSqlite(),
    settingsStore: createSettingsStore(),
  };
  const storage = await openStorage(libraries);
  jest.useFakeTimers();
  return {
    device,
    libraries,
    /** A second connection to the app's database, to arrange and inspect it. */
    storage,
    simulator: libraries.nfcLibrary.simulator,
    /** Returns the details of each recorded device event of `eventType`. */
    getEvents: eventType =>
      device.events
        .filter(event => event.type === eventType)
        .map(({detail}) => detail),
    async updateSettings(changes) {
      act(() => device.updateSettings(changes));
      await advanceTime();
    },
  };
}

// ReducedMotionConfig logs a warning as it mounts.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

async function renderApp({appProcess}) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      {/* In Jest, an animation renders a frame for each millisecond. */}
      <ReducedMotionConfig mode={ReduceMotion.Always} />
      <App libraries={appProcess.libraries} />
    </SafeAreaProvider>,
  );
  await advanceTime();
}

/** Starts the app on `phone`; call `screen.unmount()` first to restart it. */
export async function startApp(phone) {
  phone.appProcess?.exit();
  phone.appProcess = createAppProcess(phone.libraries);
  await renderApp(phone);
}

/** Mounts the running app again, as Android does for a new activity. */
export async function recreateActivity(phone) {
  screen.unmount();
  await renderApp(phone);
}

/** Starts the app on Home, past the Scan guide, and resolves to its phone. */
export async function launchApp(settings) {
  const phone = await createPhone(settings);
  await createSettings(phone.libraries.settingsStore).markGuideSeen();
  await startApp(phone);
  return phone;
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
  // iOS opens its next NFC sheet only 2 s after the previous one.
  if (IS_IOS && screen.queryByText('正在启动 NFC')) {
    await advanceTime();
  }
}

/** Presses a button twice before the app can render again. */
export async function doubleTap(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

/**
 * Taps the control `firstName`, and 150 ms later the control `secondName`,
 * `distance` points below the first tap. Jest measures no layout.
 */
export async function tapInSuccession(
  firstName,
  secondName,
  {firstRole = 'button', secondRole = firstRole, distance = 0} = {},
) {
  const pressControl = (role, name, pageY) =>
    fireEvent.press(screen.getByRole(role, {name}), {
      timeStamp: Date.now(),
      nativeEvent: {pageX: 0, pageY},
    });
  pressControl(firstRole, firstName, 0);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  pressControl(secondRole, secondName, distance);
  await advanceTime();
}

/**
 * Drags the list row whose button has `name` to the left and holds it there.
 * Jest measures no layout, so a released row would close again.
 */
export async function swipeLeft(name) {
  let element = getButton(name);
  while (
    element.type !== GestureDetector ||
    element.props.gesture.handlerName !== 'PanGestureHandler'
  ) {
    element = element.parent;
  }
  act(() => element.props.gesture.handlers.onUpdate({translationX: -120}));
  await advanceTime();
}

/** Sets the text of the field with `label`, then blurs it. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

/** Scans the sample tag `tagId` from Home or from Scan Result. */
export async function scanTag(phone, tagId) {
  phone.device.updateSettings({tagId});
  await tap(/^(扫描|再扫一次)$/);
}

/** From the composer, adds a record of type `title`; `values` maps labels to text. */
export async function addRecord(title, values) {
  await tap('添加记录');
  await tap(title);
  for (const [label, text] of Object.entries(values)) {
    await enterText(label, text);
  }
  await tap('保存');
}
