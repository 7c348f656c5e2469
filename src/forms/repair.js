import {removeTrunkPrefix, splitCompleteNumber} from '../ndef/phoneNumber';

const FULL_WIDTH_OFFSET = 0xfee0;

/** Replaces the full-width letters, digits and punctuation of Chinese keyboards. */
export function convertToHalfWidth(text) {
  return text
    .replace(/[！-～]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/。/g, '.');
}

/** Also removes the zero-width and direction marks that come with pasted text. */
export function trimText(text) {
  return text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
}

/** Repairs a value that is never prose, such as an address or a package name. */
export function repairIdentifier(text) {
  return trimText(convertToHalfWidth(text));
}

/** Also takes the address out of `mailto:a@b.cn` and `张三 <a@b.cn>;`. */
export function repairEmailAddress(text) {
  return repairIdentifier(text)
    .replace(/[;,]$/, '')
    .replace(/^mailto:/i, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1');
}

/** Repairs a number, removing the spaces and punctuation that group its digits. */
export function repairGroupedDigits(text) {
  return removeTrunkPrefix(repairIdentifier(text)).replace(
    /[\s().【】[\]\u2010-\u2015\u2212-]/g,
    '',
  );
}

/** Digits after a complete number are not joined to it, so that validation can refuse them. */
export function repairPhoneNumber(text) {
  const number = repairIdentifier(text);
  return splitCompleteNumber(number) ? number : repairGroupedDigits(number);
}
