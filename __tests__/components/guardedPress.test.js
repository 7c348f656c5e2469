import {act, fireEvent, render, screen} from '@testing-library/react-native';
import AppButton from '../../src/components/base/AppButton';
import SwitchRow from '../../src/components/base/SwitchRow';
import {waitMs} from '../../src/utils/timers';
import ThemedRoot from '../support/ThemedRoot';

const TASK_DURATION_MS = 5000;

const renderControl = control => render(control, {wrapper: ThemedRoot});
const createSlowTask = () => jest.fn(() => waitMs(TASK_DURATION_MS));

async function pressAndWait(durationMs, event) {
  fireEvent.press(screen.getByRole(/^(button|switch)$/), event);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [399, 1],
  [400, 2],
])('two presses %i ms apart make %i calls', async (intervalMs, callCount) => {
  const onPress = jest.fn();
  renderControl(<AppButton label="保存" onPress={onPress} />);

  await pressAndWait(intervalMs);
  await pressAndWait(0);

  expect(onPress).toHaveBeenCalledTimes(callCount);
});

test('a double tap makes one call when a slow render delays its second event', async () => {
  const onPress = jest.fn();
  renderControl(<AppButton label="保存" onPress={onPress} />);

  await pressAndWait(1000, {timeStamp: 0});
  await pressAndWait(0, {timeStamp: 150});

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  [TASK_DURATION_MS - 1, 1],
  [TASK_DURATION_MS, 2],
])(
  'two presses %i ms apart start a 5000 ms task %i times',
  async (intervalMs, callCount) => {
    const onPress = createSlowTask();
    renderControl(<AppButton label="保存" onPress={onPress} />);

    await pressAndWait(intervalMs);
    await pressAndWait(0);

    expect(onPress).toHaveBeenCalledTimes(callCount);
  },
);

test('a button with a new label acts while the previous task is pending', async () => {
  const onPause = jest.fn();
  renderControl(<AppButton label="开始写入" onPress={createSlowTask()} />);
  await pressAndWait(1000);
  screen.rerender(<AppButton label="暂停" onPress={onPause} />);

  await pressAndWait(0);

  expect(onPause).toHaveBeenCalledTimes(1);
});

test('a switch acts on both taps of a double tap', async () => {
  const onChange = jest.fn();
  renderControl(<SwitchRow title="设置密码" value onChange={onChange} />);

  await pressAndWait(150);
  await pressAndWait(0);

  expect(onChange).toHaveBeenCalledTimes(2);
});
