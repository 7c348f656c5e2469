import {Buffer} from 'buffer';
import {WIFI_AUTH_LABELS} from '../../constants/recordFields';
import {MAX_SSID_BYTE_COUNT} from '../../ndef/kinds/wifi';
import {countCharacters} from '../../utils/text';
import {createChoiceField, createTextField, VERBATIM} from '../fields';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 63;
const WEP_KEY = /^(?:[ -~]{5}|[ -~]{13}|[\da-f]{10}|[\da-f]{26})$/i;

const AUTH_HINTS = {
  wpa2: '不确定就选 WPA2，大多数路由器都是它',
  wpa3: '标签无法记录 WPA3，会按 WPA2 写入。只支持 WPA3 的网络请改用二维码',
};

function validateSsid(ssid) {
  const byteCount = Buffer.byteLength(ssid);
  if (byteCount > MAX_SSID_BYTE_COUNT) {
    return `网络名称最多 ${MAX_SSID_BYTE_COUNT} 字节（约 10 个汉字），目前 ${byteCount} 字节`;
  }
}

function validateWpaPassword(password) {
  const length = countCharacters(password);
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    return `密码需要 ${MIN_PASSWORD_LENGTH}–${MAX_PASSWORD_LENGTH} 个字符，目前 ${length} 个`;
  }
  const byteCount = Buffer.byteLength(password);
  if (byteCount > MAX_PASSWORD_LENGTH) {
    return `密码最多 ${MAX_PASSWORD_LENGTH} 字节，目前 ${byteCount} 字节。一个汉字或全角字符占 3 字节，请改用英文输入`;
  }
}

function validatePassword(password, {auth}) {
  if (auth === 'wep') {
    return WEP_KEY.test(password)
      ? undefined
      : 'WEP 密码需要 5 或 13 个字符，或者 10 或 26 位的 0–9、A–F';
  }
  return auth === 'enterprise' ? undefined : validateWpaPassword(password);
}

// The SSID and password are never repaired, so likely mistakes get a hint.
function getSpaceHint(text) {
  return text === text.trim() ? undefined : '开头或结尾有空格，会原样写入';
}

function getPasswordHint({password}) {
  return /[^ -~]/.test(password)
    ? '含有中文或全角字符，部分手机无法连接'
    : getSpaceHint(password);
}

export default {
  fields: [
    createTextField({
      ...VERBATIM,
      name: 'ssid',
      label: '网络名称',
      validateFormat: validateSsid,
      getHint: ({ssid}) => getSpaceHint(ssid),
    }),
    createChoiceField({
      name: 'auth',
      label: '安全性',
      defaultValue: 'wpa2',
      optionValues: ['open', 'wpa2', 'wpa3'],
      labels: WIFI_AUTH_LABELS,
      getHint: ({auth}) => AUTH_HINTS[auth],
    }),
    createTextField({
      ...VERBATIM,
      name: 'password',
      label: '密码',
      type: 'secret',
      isVisible: ({auth}) => auth !== 'open',
      dependsOn: ['auth'],
      sampleValues: ['1', '12345678'],
      validateFormat: validatePassword,
      getHint: getPasswordHint,
    }),
    {
      name: 'hidden',
      label: '隐藏网络',
      type: 'switch',
      defaultValue: false,
      getHint: ({hidden}) =>
        hidden
          ? '标签无法记录“隐藏”，碰一碰可能连不上。二维码会带上这项设置'
          : undefined,
    },
  ],
};
