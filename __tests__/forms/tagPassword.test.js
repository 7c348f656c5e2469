import {
  repairTagPassword,
  validateTagPassword,
} from '../../src/forms/tagPassword';

test('repairs case, spaces and full-width forms', () => {
  expect(repairTagPassword(' a1 Ｂ２\u3000c3 ｄ4')).toBe('A1B2C3D4');
});

test('validates the repaired password', () => {
  expect(validateTagPassword('a1b2 ｃ３d4')).toBeUndefined();
});

test.each([
  ['', '密码需要 8 个字符，目前 0 个'],
  ['A1B2C3D', '密码需要 8 个字符，目前 7 个'],
  ['A1B2C3D4E', '密码需要 8 个字符，目前 9 个'],
  ['password', '密码只能包含数字 0–9 和字母 A–F'],
])('refuses "%s"', (text, expected) => {
  expect(validateTagPassword(text)).toBe(expected);
});
