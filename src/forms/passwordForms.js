// A tag password is a group of fields: its mode, and the inputs of each mode.
// The modes keep separate values, so that text is never repaired as hexadecimal
// and a change of mode does not reveal a hidden password.
//
// Render a form that has such a group with the fields of `usePasswordFields`.

import {formatHex} from '../utils/bytes';
import {VERBATIM, getRepairedValue} from './fields';
import {
  hashTextPassword,
  parseHexPassword,
  repairHexPassword,
  validateHexPassword,
  validateNewPassword,
} from './tagPassword';

/**
 * @typedef {object} PasswordGroup
 * @property {string} [name] Prefixes the names of its values. `getTagPassword` takes it.
 * @property {string} [label]
 * @property {(values: object) => boolean} [isVisible]
 */

const DEFAULT_NAME = 'password';

const MODE_INPUTS = {
  hex: {
    type: 'secret',
    placeholder: '8 位，0–9 和 A–F',
    keyboardType: 'ascii-capable',
    repair: repairHexPassword,
  },
  // Not a secret input, where phones turn off Pinyin and other input methods.
  text: {...VERBATIM, type: 'text', placeholder: '任意文字，区分大小写'},
};

const SCOPE_HINTS = {
  wholeTag: '读取和写入都需要密码。其他手机碰到标签时将读不出任何内容。',
  writesOnly: '任何手机都能照常读取，只有修改时需要密码。',
};

/** `hexHint` tells a user of the default mode when to choose the other. */
function createModeField({name, label, isVisible}, hexHint) {
  return {
    name: `${name}Mode`,
    label: `${label}格式`,
    type: 'choice',
    defaultValue: 'hex',
    options: [
      {value: 'hex', label: '十六进制'},
      {value: 'text', label: '文本'},
    ],
    isVisible,
    getHint: values => (values[`${name}Mode`] === 'hex' ? hexHint : undefined),
  };
}

function createInput({name, label, isVisible}, mode, properties) {
  return {
    ...MODE_INPUTS[mode],
    label,
    defaultValue: '',
    isVisible: values => isVisible(values) && values[`${name}Mode`] === mode,
    ...properties,
  };
}

function describeTextPassword(crypto, text) {
  if (text === '') {
    return undefined;
  }
  const hint = `对应的十六进制：${formatHex(hashTextPassword(crypto, text))}`;
  return text === text.trim() ? hint : `${hint}（含首尾的空格）`;
}

/** `validateBytes` checks the password's 4 bytes, whichever mode gave them. */
function createPasswordInputs(group, validateBytes = () => undefined) {
  const textName = `${group.name}Text`;
  return [
    createInput(group, 'hex', {
      name: `${group.name}Hex`,
      validate: hex =>
        validateHexPassword(hex) ?? validateBytes(parseHexPassword(hex)),
    }),
    createInput(group, 'text', {
      name: textName,
      createCryptoRules: crypto => ({
        getHint: values => describeTextPassword(crypto, values[textName]),
        validate: text =>
          text === ''
            ? '请输入密码'
            : validateBytes(hashTextPassword(crypto, text)),
      }),
    }),
  ];
}

function createConfirmationInput(group, mode, passwordInput) {
  return createInput(group, mode, {
    name: `${passwordInput.name}Confirmation`,
    label: '确认密码',
    placeholder: '和上面的密码一样',
    validate: (confirmation, values) =>
      confirmation === getRepairedValue(passwordInput, values)
        ? undefined
        : '两次输入的密码不一样',
  });
}

/** @param {PasswordGroup} [group] */
export function createCurrentPasswordFields({
  name = DEFAULT_NAME,
  label = '当前密码',
  isVisible = () => true,
} = {}) {
  const group = {name, label, isVisible};
  return [
    {
      ...createModeField(group, '在 NFC Tools 里设置的密码，请选“文本”。'),
      isCurrentPasswordMode: true,
    },
    ...createPasswordInputs(group),
  ];
}

/**
 * Asks twice, and refuses the factory password.
 *
 * @param {PasswordGroup} [group]
 */
export function createNewPasswordFields({
  name = DEFAULT_NAME,
  label = '密码',
  isVisible = () => true,
} = {}) {
  const group = {name, label, isVisible};
  const [hexInput, textInput] = createPasswordInputs(
    group,
    validateNewPassword,
  );
  return [
    createModeField(group, '想用平常的字母、数字或汉字，请选“文本”。'),
    hexInput,
    createConfirmationInput(group, 'hex', hexInput),
    textInput,
    createConfirmationInput(group, 'text', textInput),
  ];
}

export const CURRENT_PASSWORD_FIELDS = createCurrentPasswordFields();

export const NEW_PASSWORD_FIELDS = createNewPasswordFields();

export const SCOPE_FIELD = {
  name: 'scope',
  label: '保护范围',
  type: 'choice',
  defaultValue: 'wholeTag',
  options: [
    {value: 'wholeTag', label: '整个标签'},
    {value: 'writesOnly', label: '仅写入'},
  ],
  getHint: ({scope}) => SCOPE_HINTS[scope],
};

/** Returns `fields` with the hint and validation that need MD5. */
export function bindPasswordFields(crypto, fields) {
  return fields.map(field => ({
    ...field,
    ...field.createCryptoRules?.(crypto),
  }));
}

/** Returns the name of the value that holds the current password's mode, if `fields` have one. */
export function findCurrentModeName(fields) {
  return fields.find(field => field.isCurrentPasswordMode)?.name;
}

/** Returns the 4 bytes of the group `name` in validated `values`, in its chosen mode only. */
export function getTagPassword(crypto, values, name = DEFAULT_NAME) {
  return values[`${name}Mode`] === 'text'
    ? hashTextPassword(crypto, values[`${name}Text`])
    : parseHexPassword(values[`${name}Hex`]);
}
