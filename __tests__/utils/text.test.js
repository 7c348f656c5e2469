import {countCharacters, truncateText} from '../../src/utils/text';

test('counts an emoji as one character', () => {
  expect(countCharacters('橙🍊')).toBe(2);
});

test('truncates text without splitting an emoji', () => {
  expect(truncateText('🍊🍊🍊🍊', 3)).toBe('🍊🍊…');
});

test('keeps text that is exactly at the limit', () => {
  expect(truncateText('橙签', 2)).toBe('橙签');
});
