import {omitEmptyFields} from './optionalFields';
import {replacePlaceholder} from './placeholder';
import {escapeRecipient, unescapeComponent} from './uriSyntax';

// `,`, `p` and `w` are pauses; in an SMS URI `,` separates recipients.
const DIAL_STRING = /^[+\d*#][+\d*#,pw]*$/i;
const EXTENSION_DIGITS = /^[\d*#,]+$/;
const EXTENSION_MARKER = /,|;?ext=?|x|转|分机号?/i;
// RFC 3966's `;ext=802`, or a dialler's wait character before the digits.
const EXTENSION_PARAMETER = /^(?:ext=|(?=\d+$))/i;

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

/** Returns `{subscriber, extension}` for text such as `010-55550100 转 802`. */
export function splitExtension(text) {
  const match = EXTENSION_MARKER.exec(text);
  const extension = match
    ? removeVisualSeparators(text.slice(match.index + match[0].length))
    : '';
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
