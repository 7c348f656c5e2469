import {parseHex} from '../utils/bytes';
import {repairTagPassword, validateTagPassword} from './tagPassword';

const SCOPE_HINTS = {
  wholeTag: '读取和写入都需要密码。其他手机碰到标签时将读不出任何内容。',
  writesOnly: '任何手机都能照常读取，只有修改时需要密码。',
};

function createPasswordField(properties) {
  return {
    type: 'secret',
    defaultValue: '',
    placeholder: '8 位，0–9 和 A–F',
    keyboardType: 'ascii-capable',
    repair: repairTagPassword,
    validate: validateTagPassword,
    ...properties,
  };
}

export const CURRENT_PASSWORD_FIELDS = [
  createPasswordField({name: 'password', label: '当前密码'}),
];

export const NEW_PASSWORD_FIELDS = [
  createPasswordField({name: 'password', label: '密码'}),
  createPasswordField({
    name: 'repeatedPassword',
    label: '再输一次',
    validate: (repeatedPassword, {password}) =>
      repeatedPassword === repairTagPassword(password)
        ? undefined
        : '两次输入的密码不一样',
  }),
];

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

/** Returns the 4 bytes of a validated password field. */
export function parseTagPassword(text) {
  return parseHex(repairTagPassword(text));
}
