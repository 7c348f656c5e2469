import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import DialogHost from '../../src/components/overlay/DialogHost';
import useDialog from '../../src/hooks/useDialog';
import ThemedRoot from '../support/ThemedRoot';

const createDialog = label => ({
  title: '标题',
  buttons: [{label, value: label}],
});

function Providers({children}) {
  return (
    <ThemedRoot>
      <DialogHost>{children}</DialogHost>
    </ThemedRoot>
  );
}

/** Shows two dialogs in one render, and returns the promise of each. */
function showTwoDialogs() {
  const showDialog = renderHook(useDialog, {wrapper: Providers}).result.current;
  let answers;
  act(() => {
    answers = ['甲', '乙'].map(createDialog).map(showDialog);
  });
  return answers;
}

beforeEach(() => jest.useFakeTimers());

test('a replaced dialog resolves to undefined', async () => {
  const [firstAnswer] = showTwoDialogs();

  expect(await firstAnswer).toBeUndefined();
});

test('the dialog that replaced it resolves to its own answer', async () => {
  const [, secondAnswer] = showTwoDialogs();

  fireEvent.press(screen.getByRole('button', {name: '乙'}));

  expect(await secondAnswer).toBe('乙');
});
