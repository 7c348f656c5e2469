import {repairIdentifier} from './repair';

const PASSWORD_LENGTH = 8;

/** Returns `text` in upper case, without spaces or full-width forms. */
export function repairTagPassword(text) {
  return repairIdentifier(text).replace(/\s/g, '').toUpperCase();
}

/** Repairs `text`, then returns an error message or undefined. */
export function validateTagPassword(text) {
  const password = repairTagPassword(text);
  if (!/^[\dA-F]*$/.test(password)) {
    return '密码只能包含数字 0–9 和字母 A–F';
  }
  if (password.length !== PASSWORD_LENGTH) {
    return `密码需要 ${PASSWORD_LENGTH} 个字符，目前 ${password.length} 个`;
  }
}
