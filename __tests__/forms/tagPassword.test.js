import {createCrypto} from '../../dev/crypto.fake';
import {findFieldError, getFormValues} from '../../src/forms/fields';
import {
  CURRENT_PASSWORD_FIELDS,
  NEW_PASSWORD_FIELDS,
  bindPasswordFields,
  createCurrentPasswordFields,
  createNewPasswordFields,
  getTagPassword,
} from '../../src/forms/passwordForms';
import {formatHex} from '../../src/utils/bytes';

const crypto = createCrypto();

const createHexValues = (hex, confirmation = hex) => ({
  passwordHex: hex,
  passwordHexConfirmation: confirmation,
});
const createTextValues = (text, confirmation = text) => ({
  passwordMode: 'text',
  passwordText: text,
  passwordTextConfirmation: confirmation,
});

function getErrorMessage(fields, values, cryptoLibrary = crypto) {
  const boundFields = bindPasswordFields(cryptoLibrary, fields);
  return findFieldError(boundFields, getFormValues(fields, values))?.message;
}

const getPasswordHex = (values, name) =>
  formatHex(getTagPassword(crypto, values, name));

describe('a hexadecimal password', () => {
  test('has its case, spaces and full-width forms repaired', () => {
    const values = createHexValues(' a1 Ｂ２\u3000c3 ｄ4', 'A1B2C3D4');

    expect(getErrorMessage(NEW_PASSWORD_FIELDS, values)).toBeUndefined();
    expect(getPasswordHex(values)).toBe('A1B2C3D4');
  });

  test.each([
    ['', '密码需要 8 个字符，目前 0 个'],
    ['A1B2C3D', '密码需要 8 个字符，目前 7 个'],
    ['A1B2C3D4E', '密码需要 8 个字符，目前 9 个'],
    ['password', '只能包含数字 0–9 和字母 A–F。其他文字请改选“文本”'],
  ])('cannot be "%s"', (hex, expected) => {
    const values = createHexValues(hex);

    expect(getErrorMessage(CURRENT_PASSWORD_FIELDS, values)).toBe(expected);
  });
});

describe('a text password', () => {
  // The expected values are from md5sum.
  test.each([
    ['1234', '81DC9BDB'],
    ['1234 ', 'CEEDB854'],
    ['１２３４', 'BBC44759'],
    ['1234abcd', 'EF73781E'],
    ['橙签🍊', '5E205678'],
  ])('"%s" is hashed as typed, to %s', (text, expected) => {
    expect(getPasswordHex(createTextValues(text))).toBe(expected);
  });

  test('cannot be empty', () => {
    expect(getErrorMessage(CURRENT_PASSWORD_FIELDS, createTextValues(''))).toBe(
      '请输入密码',
    );
  });

  test.each(['Cafe', 'cafe '])('cafe is not confirmed by "%s"', text => {
    const values = createTextValues('cafe', text);

    expect(getErrorMessage(NEW_PASSWORD_FIELDS, values)).toBe(
      '两次输入的密码不一样',
    );
  });

  test('ignores what was typed in the other mode', () => {
    const values = {...createHexValues('no hex'), ...createTextValues('1234')};

    expect(getErrorMessage(NEW_PASSWORD_FIELDS, values)).toBeUndefined();
    expect(getPasswordHex(values)).toBe('81DC9BDB');
  });
});

describe('the factory password', () => {
  test('is refused as a new password', () => {
    const values = createHexValues('ffff ffff');

    expect(getErrorMessage(NEW_PASSWORD_FIELDS, values)).toMatch(/出厂密码/);
  });

  test('is refused as the digest of a new text password', () => {
    const hash = {update: () => hash, digest: () => 'f'.repeat(32)};
    const constantCrypto = {createHash: () => hash};
    const values = createTextValues('any text');

    expect(
      getErrorMessage(NEW_PASSWORD_FIELDS, values, constantCrypto),
    ).toMatch(/出厂密码/);
  });

  test('is accepted as the current password', () => {
    const values = createHexValues('FFFFFFFF');

    expect(getErrorMessage(CURRENT_PASSWORD_FIELDS, values)).toBeUndefined();
  });
});

describe('a form with a current and a new password', () => {
  const fields = [
    ...createCurrentPasswordFields({name: 'current'}),
    ...createNewPasswordFields({
      name: 'next',
      isVisible: values => values.isChanging,
    }),
  ];
  const currentValues = {currentMode: 'text', currentText: '1234'};

  test('gives each its own mode', () => {
    const values = getFormValues(fields, {
      ...currentValues,
      nextHex: 'C0FFEE42',
    });

    expect(getPasswordHex(values, 'current')).toBe('81DC9BDB');
    expect(getPasswordHex(values, 'next')).toBe('C0FFEE42');
  });

  test.each([
    [false, undefined],
    [true, '密码需要 8 个字符，目前 0 个'],
  ])('validates a password only if visible: %s', (isChanging, expected) => {
    const values = {...currentValues, isChanging};

    expect(getErrorMessage(fields, values)).toBe(expected);
  });
});
