import {unescapeComponent} from './uriSyntax';

function removeVisualSeparators(number) {
  return number.replace(/[\s().-]/g, '');
}

/**
 * Returns the number in the part of a URI after its scheme, without RFC 3966
 * parameters and visual separators. Returns null when it cannot be dialled.
 */
export function parsePhoneNumber(subscriber) {
  const number = removeVisualSeparators(
    unescapeComponent(subscriber.split(';')[0]),
  );
  // `,`, `p` and `w` are pauses; in an SMS URI `,` separates recipients.
  return /^[+\d*#][+\d*#,pw]*$/i.test(number) ? number : null;
}
