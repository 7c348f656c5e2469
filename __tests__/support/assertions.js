import {screen} from '@testing-library/react-native';

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectNoButton(name) {
  expect(screen.queryByRole('button', {name})).not.toBeOnTheScreen();
}
