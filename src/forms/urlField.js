import {splitUrl} from '../ndef';
import {createTextField, VERBATIM} from './fields';
import {convertToHalfWidth, trimText} from './repair';

const MAX_URL_LENGTH = 2000;
const MAX_PORT = 65535;
// Chinese commas, brackets and full stops are valid in a path or query, and stay.
const FULL_WIDTH_URL_SYNTAX =
  /[０-９Ａ-Ｚａ-ｚ：／？＃＆＝．＠％＋－＿～｛｝]/g;
const PASTED_LABEL = /^(?:url|网址|链接):\s*/i;
const REPEATED_SCHEME = /^(?:https?:\/\/)+(?=https?:\/\/)/i;
const SCHEME_AND_AUTHORITY = /^(?:[^:/?#]*:\/\/)?[^/?#]*/;
// `example.cn:8080` and `nas:5000` have the syntax of a scheme; `tel:110` is one.
const HOST_AND_PORT = /^(?!(?:tel|sms|smsto):)[^:/?#]+:\d{1,5}(?:[/?#]|$)/i;
const DOMAIN_START =
  /^(?:[^:/?#@.]+\.[^:/?#@]+(?::\d+)?|localhost|\{n\})(?:[/?#]|$)/i;
const DOMAIN_AS_SCHEME = /^[^:]*\.[^:]*:(?!\/)/;
const HOST_LABEL = /^(?:[\w\u00a1-\u2fff\u3040-\ufeff-]|\{n\})+$/;
const IPV6_HOST = /^\[[\da-f:.]+\]$/i;

function repairUrl(text) {
  const url = trimText(text)
    .replace(FULL_WIDTH_URL_SYNTAX, convertToHalfWidth)
    .replace(PASTED_LABEL, '')
    .replace(REPEATED_SCHEME, '')
    .replace(SCHEME_AND_AUTHORITY, convertToHalfWidth)
    .replace(
      /^(https?)(?::\/*|\/\/)/i,
      (match, scheme) => `${scheme.toLowerCase()}://`,
    )
    .replace(/^\/\//, '');
  const isSchemeMissing = HOST_AND_PORT.test(url) || DOMAIN_START.test(url);
  return isSchemeMissing ? `https://${url}` : url;
}

function isValidHost(host) {
  return (
    IPV6_HOST.test(host) ||
    host
      .replace(/\.$/, '')
      .split('.')
      .every(label => HOST_LABEL.test(label))
  );
}

export function validateUrl(url) {
  const {scheme, host, suffix} = splitUrl(url);
  if (/[^!-~\xa1-\uffff]|\s/.test(url)) {
    return '网址不能包含空格或换行';
  }
  if (!scheme || /^[^:]+:\/*$/.test(url) || DOMAIN_AS_SCHEME.test(url)) {
    return '请输入完整的网址，如 example.com/menu';
  }
  if (scheme !== 'http' && scheme !== 'https') {
    return undefined;
  }
  if (!isValidHost(host)) {
    return '网址的域名不正确，应类似 example.com';
  }
  if (host !== '{n}' && host.split('.').at(-1).includes('{n}')) {
    return '{n} 不能紧跟在域名后面，请写成 example.com/{n}';
  }
  const port = /^:([^/?#]*)/.exec(suffix)?.[1] ?? '';
  if (!/^\d*$/.test(port) || Number(port) > MAX_PORT) {
    return `冒号后的端口需要是 0–${MAX_PORT} 的数字`;
  }
}

/** Returns a URL field. It accepts the batch placeholder `{n}` and leaves it as is. */
export function createUrlField(properties) {
  return createTextField({
    ...VERBATIM,
    placeholder: '如 example.com',
    keyboardType: 'url',
    maxLength: MAX_URL_LENGTH,
    repair: repairUrl,
    validateFormat: validateUrl,
    ...properties,
  });
}
