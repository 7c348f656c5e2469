import {resolveLink, splitUrl} from '../ndef';
import {PLACEHOLDER, replacePlaceholder} from '../ndef/placeholder';
import {escapeComponent} from '../ndef/uriSyntax';
import {createTextField, VERBATIM} from './fields';
import {convertToHalfWidth, trimText} from './repair';

/** A placeholder that stands for a whole link, after repair. */
export const WHOLE_LINK_TEMPLATE = `https://${PLACEHOLDER}`;

const MAX_URL_LENGTH = 2000;
const MAX_PORT = 65535;
// Chinese commas, brackets and full stops are never URL syntax.
const FULL_WIDTH_URL_SYNTAX = /[０-９Ａ-Ｚａ-ｚ：／？＃＆＝．＠％＋－＿～]/g;
const PASTED_LABEL = /^(?:url|网址|链接)[:：]\s*/i;
const REPEATED_SCHEME = /^(?:https?:\/\/)+(?=https?:\/\/)/i;
const WEB_SCHEME = /^(https?)(?:[:;]\/*|\/\/)/i;
// Another app's link has its own syntax, and is never repaired.
const APP_SCHEME =
  /^(?!https?:)(?:[a-z][a-z\d+-]*:(?![\d０-９]+(?:[/?#／？＃]|$)|／)|[a-z][a-z\d+.-]*:\/\/)/i;
// Up to and including the delimiter that ends the host.
const SCHEME_AND_AUTHORITY =
  /^(?:[^/?#／？＃]*[/／]{2})?[^/?#／？＃]*[/?#／？＃]?/;
// `nas:5000` has the syntax of a scheme; `tel:110` is one.
const HOST_AND_PORT = /^(?!(?:tel|sms|smsto):)[^:/?#]+:\d{1,5}(?:[/?#]|$)/i;
const DOTLESS_HOST = /^(?:localhost|\{n\})(?:[/?#]|$)/i;
const MINI_PROGRAM_PREFIX =
  /^(?:weixin:\/\/dl\/business|https?:\/\/wx(?:a|mp)url\.cn\/|#?(?:小程序|mp):\/\/)/i;
const HOST_LABEL = /^[\w\u00a1-\u2fff\u3040-\ufeff-]+$/;
const IPV6_HOST = /^\[[\da-f:.]+\]$/i;
// The letters of http(s) in another order or number, or with one wrong letter.
const MISSPELLED_WEB_SCHEME =
  /^(?!https?$|ssh$)(?:[htps]{3,7}|(?:.http|.ttp|h.tp|ht.p|htt.|http.)s?)$/;

/**
 * Full-width marks are valid in a path or query. They are treated as typos only
 * when the scheme or host shows that the keyboard was in full-width mode.
 */
function repairCharacterWidth(url) {
  const [start] = SCHEME_AND_AUTHORITY.exec(url);
  const repairedStart = convertToHalfWidth(start);
  return repairedStart === start
    ? url
    : repairedStart +
        url
          .slice(start.length)
          .replace(FULL_WIDTH_URL_SYNTAX, convertToHalfWidth);
}

function repairUrl(text) {
  const typedUrl = replacePlaceholder(trimText(text), PLACEHOLDER).replace(
    PASTED_LABEL,
    '',
  );
  if (APP_SCHEME.test(typedUrl)) {
    return typedUrl;
  }
  const url = repairCharacterWidth(typedUrl.replace(REPEATED_SCHEME, ''))
    .replace(WEB_SCHEME, (match, scheme) => `${scheme.toLowerCase()}://`)
    .replace(/^\/\//, '');
  return HOST_AND_PORT.test(url) || DOTLESS_HOST.test(url)
    ? `https://${url}`
    : resolveLink(url);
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

function validateHost(host) {
  if (isValidHost(host)) {
    return undefined;
  }
  const correction = host
    .split(/[.,、]/)
    .filter(Boolean)
    .join('.');
  return correction.includes('.') && isValidHost(correction)
    ? `网址的域名不正确。是不是 ${correction}？`
    : '网址的域名不正确，应类似 example.com';
}

export function validateUrl(url) {
  const {scheme, host, suffix} = splitUrl(url);
  const afterScheme = url.slice(scheme.length + 1);
  if (/[^!-~\xa1-\uffff]|\s/.test(url)) {
    return '网址不能包含空格或换行';
  }
  const isDomainAsScheme = scheme.includes('.') && !afterScheme.startsWith('/');
  if (!scheme || /^\/*$/.test(afterScheme) || isDomainAsScheme) {
    return '请输入完整的网址，如 example.com/menu';
  }
  if (MISSPELLED_WEB_SCHEME.test(scheme)) {
    const correction = scheme.includes('s') ? 'https' : 'http';
    return `开头的 ${scheme} 拼错了。是不是 ${correction}://${host}${suffix && '/…'}？`;
  }
  if (scheme !== 'http' && scheme !== 'https') {
    return undefined;
  }
  const port = /^:([^/?#]*)/.exec(suffix)?.[1] ?? '';
  const isPortValid = /^\d*$/.test(port) && Number(port) <= MAX_PORT;
  return (
    validateHost(host) ??
    (isPortValid ? undefined : `冒号后的端口需要是 0–${MAX_PORT} 的数字`)
  );
}

function validateUrlTemplate(url) {
  const {host} = splitUrl(url);
  if (host !== PLACEHOLDER && host.split('.').at(-1).includes(PLACEHOLDER)) {
    return '{n} 不能紧跟在域名后面，请写成 example.com/{n}';
  }
  return validateUrl(replacePlaceholder(url, '1'));
}

/** Returns whether `text` is meant to open a mini program, complete or not. */
export function isMiniProgramLike(text) {
  return MINI_PROGRAM_PREFIX.test(repairUrl(text));
}

/** `value` stays text inside a link, unless it is the whole link. */
function fillUrlTemplate(url, value) {
  const isWholeLink =
    repairUrl(url) === WHOLE_LINK_TEMPLATE ||
    (isMiniProgramLike(url) && isMiniProgramLike(value));
  return isWholeLink ? value : replacePlaceholder(url, escapeComponent(value));
}

/** Takes the link out of an app's share text, such as `快来点单 https://a.cn/1`. */
function extractLink(text) {
  return /(?:https?|weixin):\/\/\S+/i.exec(text)?.[0];
}

function repairPastedText(text) {
  const url = repairUrl(text);
  const isLinkFirst = Boolean(splitUrl(url).scheme);
  return isLinkFirst ? url : (extractLink(text) ?? url);
}

/** A full-width `？` where a query would start is valid, but probably a typo. */
function getWidthHint(url) {
  return /？[\w-]+[=＝]/.test(url)
    ? '问号是全角的，会原样写入。如果后面是参数，请改成英文的 ?'
    : undefined;
}

export function createUrlField(properties) {
  return createTextField({
    ...VERBATIM,
    type: 'link',
    placeholder: '如 example.com',
    keyboardType: 'url',
    maxLength: MAX_URL_LENGTH,
    repair: repairUrl,
    repairPastedText,
    validateFormat: validateUrl,
    validateTemplate: validateUrlTemplate,
    fillTemplate: fillUrlTemplate,
    getHint: values => getWidthHint(values[properties.name]),
    ...properties,
  });
}
