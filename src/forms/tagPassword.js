import {isFactoryPassword} from '../nfc/type2';
import {parseHex} from '../utils/bytes';
import {repairIdentifier} from './repair';

const HEX_LENGTH = 8;

/** Returns `text` in upper case, without spaces or full-width forms. */
export function repairHexPassword(text) {
  return repairIdentifier(text).replace(/\s/g, '').toUpperCase();
}

/** Repairs `text`, then returns an error message or undefined. */
export function validateHexPassword(text) {
  const hex = repairHexPassword(text);
  if (!/^[\dA-F]*$/.test(hex)) {
    return '只能包含数字 0–9 和字母 A–F。其他文字请改选“文本”';
  }
  if (hex.length !== HEX_LENGTH) {
    return `密码需要 ${HEX_LENGTH} 个字符，目前 ${hex.length} 个`;
  }
}

/** Returns the 4 bytes of a `text` that `validateHexPassword` accepts. */
export function parseHexPassword(text) {
  return parseHex(repairHexPassword(text));
}

/** Returns the first 4 bytes of the MD5 of `text` in UTF-8, as NFC Tools does. */
export function hashTextPassword(crypto, text) {
  const digestHex = crypto.createHash('md5').update(text).digest('hex');
  return parseHex(digestHex.slice(0, HEX_LENGTH));
}

/** Returns an error message if `password` is the factory value. */
export function validateNewPassword(password) {
  return isFactoryPassword(password)
    ? 'FFFFFFFF 是标签的出厂密码，谁都能打开，请换一个'
    : undefined;
}
