import {omitEmptyFields} from './optionalFields';
import {replacePlaceholder} from './placeholder';
import {escapeRecipient, unescapeComponent} from './uriSyntax';

// `,`, `p` and `w` are pauses; in an SMS URI `,` separates recipients.
const DIAL_STRING = /^[+\d*#][+\d*#,pw]*$/i;
const EXTENSION_DIGITS = /^[\d*#,]+$/;
const EXTENSION_MARKER = /,|;?ext=?|x|转|分机号?/i;
// RFC 3966's `;ext=802`, or a dialler's wait character before the digits.
const EXTENSION_PARAMETER = /^(?:ext=|(?=\d+$))/i;
const HYPHENATED_EXTENSION = /^\s*[\u2010-\u2015\u2212-]\s*(\d{1,6}|\{n\})\s*$/;

// The numbers whose length is known: Chinese ones, and those of country code 1.
const MOBILE = /^(?:(?:\+|00)?86)?1[3-9]\d{9}$/;
const LANDLINE = /^(?:(?:\+|00)?860?|0)(?:(?:10|2\d)\d{8}|[3-9]\d{9,10})$/;
const SERVICE = /^(?:(?:\+|00)?86)?[48]00\d{7}$/;
const NORTH_AMERICAN = /^\+1\d{10}$/;
const COMPLETE_NUMBERS = [MOBILE, LANDLINE, SERVICE, NORTH_AMERICAN];
// Tested with its separators, because `852-2123` is only the start of a number.
const LOCAL_NUMBER = /^[2-9]\d{6,7}$/;
// A complete number ends within this many characters, separators included.
const MAX_NUMBER_TEXT_LENGTH = 32;

/** The trunk prefix in `+86 (0)10` is not dialled after a country code. */
export function removeTrunkPrefix(number) {
  return number.replace(/^((?:\+|00)\d{1,3})[\s.-]*\(0\)/, '$1');
}

function removeVisualSeparators(number) {
  return removeTrunkPrefix(number.trim()).replace(/[\s().-]/g, '');
}

/** Returns `text` without visual separators, or null when it cannot be dialled. */
export function parseDialString(text) {
  const number = removeVisualSeparators(text);
  return DIAL_STRING.test(replacePlaceholder(number, '0')) ? number : null;
}

function isCompleteNumber(text) {
  const digits = removeTrunkPrefix(text).replace(/[^+\d]/g, '');
  return (
    LOCAL_NUMBER.test(text) ||
    COMPLETE_NUMBERS.some(pattern => pattern.test(digits))
  );
}

/**
 * Returns `{subscriber, suffix}` if `text` is a complete number, a separator and
 * more digits, such as `0755-86013388-8021`. Otherwise returns null.
 */
export function splitCompleteNumber(text) {
  const head = text.slice(0, MAX_NUMBER_TEXT_LENGTH);
  for (const {index} of head.matchAll(/\d[^\d{]+(?=[\d{])/g)) {
    const subscriber = text.slice(0, index + 1);
    if (isCompleteNumber(subscriber.trim())) {
      return {subscriber, suffix: text.slice(index + 1)};
    }
  }
  return null;
}

function splitHyphenatedExtension(text) {
  const {subscriber, suffix = ''} = splitCompleteNumber(text) ?? {};
  const extension = HYPHENATED_EXTENSION.exec(suffix)?.[1];
  return extension
    ? {subscriber, extension}
    : {subscriber: text, extension: ''};
}

/** Returns `{subscriber, extension}` for `010-55550100 转 802` or `010-55550100-802`. */
export function splitExtension(text) {
  const match = EXTENSION_MARKER.exec(text);
  if (!match) {
    return splitHyphenatedExtension(text);
  }
  const extension = removeVisualSeparators(
    text.slice(match.index + match[0].length),
  );
  return EXTENSION_DIGITS.test(replacePlaceholder(extension, '0'))
    ? {subscriber: text.slice(0, match.index), extension}
    : {subscriber: text, extension: ''};
}

/** Diallers pause at a comma, whereas some dial `;ext=` as keypad letters. */
export function joinExtension(number, extension) {
  return extension ? `${number},${extension}` : number;
}

function splitTelUri(uri) {
  const [subscriber, ...parameters] = uri.replace(/^tel:\/*/i, '').split(';');
  const isExtension = parameter => EXTENSION_PARAMETER.test(parameter);
  return {
    subscriber,
    extensionParameter: parameters.find(isExtension),
    otherParameters: parameters.filter(parameter => !isExtension(parameter)),
  };
}

/** Returns `{number, extension?}`, or null unless `uri` is a dialable `tel:` URI. */
export function parseTelUri(uri) {
  if (!/^tel:/i.test(uri)) {
    return null;
  }
  const parts = splitTelUri(uri);
  const text = unescapeComponent(parts.subscriber);
  const {subscriber, extension} = parts.extensionParameter
    ? {
        subscriber: text,
        extension: unescapeComponent(
          parts.extensionParameter.replace(EXTENSION_PARAMETER, ''),
        ),
      }
    : splitExtension(text);
  const number = parseDialString(subscriber);
  return number ? {number, ...omitEmptyFields({extension})} : null;
}

export function formatTelUri({number, extension}) {
  return `tel:${escapeRecipient(joinExtension(number, extension))}`;
}

/** Returns `uri` with a new number and extension, and its other parameters. */
export function updateTelUri(uri, {number, extension}) {
  const {extensionParameter, otherParameters} = splitTelUri(uri);
  const segments =
    extensionParameter && extension
      ? [formatTelUri({number}), `ext=${escapeRecipient(extension)}`]
      : [formatTelUri({number, extension})];
  return [...segments, ...otherParameters].join(';');
}
