import {CODECS} from './kinds';
import {getLinkPolicy, resolveLink} from './linkPolicy';

/**
 * The capacity of a version 27 code at error correction level L. With its quiet
 * zone it has 133 modules a side, which is 2 points each on a 320-point screen.
 */
export const MAX_QR_BYTE_COUNT = 1465;

// A scanner takes text for a link when no space follows its scheme.
const LINK_LIKE_TEXT = /^\s*[a-z]+:\S/i;

/** Returns `record` in its standard text form, or null if it has none. */
export function getShareText(record) {
  return CODECS[record.kind]?.getShareText(record) ?? null;
}

/**
 * Returns the text of the QR code of `record`, or null when a code would not
 * work or would hold a blocked link. The text may exceed MAX_QR_BYTE_COUNT.
 *
 * @param {import('./index').TagRecord} record
 * @returns {string | null}
 */
export function getQrText(record) {
  const text = getShareText(record) || null;
  if (record.kind === 'url') {
    return getLinkPolicy(text) === 'blocked' ? null : resolveLink(text);
  }
  const linkStart = record.kind === 'text' && LINK_LIKE_TEXT.exec(text)?.[0];
  return linkStart && getLinkPolicy(linkStart.trim()) === 'blocked'
    ? null
    : text;
}
