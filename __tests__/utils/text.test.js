import {
  countCharacters,
  truncateText,
  findDifference,
} from '../../src/utils/text';

test('counts an emoji as one character', () => {
  expect(countCharacters('橙🍊')).toBe(2);
});

test('truncates text without splitting an emoji', () => {
  expect(truncateText('🍊🍊🍊🍊', 3)).toBe('🍊🍊…');
});

test('keeps text that is exactly at the limit', () => {
  expect(truncateText('橙签', 2)).toBe('橙签');
});

test.each([
  ['order.a.cn/1', 'dian.a.cn/1', ['', 'order', 'dian', '.a.cn/1']],
  ['a.cn/t/12', 'a.cn/t/112', ['a.cn/t/', '12', '112', '']],
  ['欢迎光临', '欢迎再次光临', ['欢迎', '', '再次', '光临']],
])(
  'findDifference splits %s and %s at whole words',
  (oldText, newText, expectedParts) => {
    expect(Object.values(findDifference(oldText, newText))).toEqual(
      expectedParts,
    );
  },
);
