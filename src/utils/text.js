/** Returns the number of Unicode code points, so that an emoji counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns `text` trimmed and without NUL, at which SQLite's bindings truncate text. */
export function normalizeText(text) {
  return text.replaceAll('\0', ' ').trim();
}

/** Returns `text` without differences of case, width and surrounding spaces. Storage keeps this form. */
export function foldText(text) {
  return normalizeText(text).normalize('NFKC').toLowerCase();
}

/** Returns `text` trimmed, with one space for each run of spaces and control characters. */
export function collapseWhitespace(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns `text` truncated to `maxLength` code points, ending in an ellipsis if it was longer. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
}

const MAX_HEAD_FRACTION = 0.6;
const MAX_SKIPPED_TAIL_FRACTION = 0.25;

/**
 * Returns `link` truncated to `maxLength` code points by an ellipsis in the middle.
 * It keeps the host, and the end from a `/`, `?`, `&` or `#` if one is near.
 */
export function truncateLink(link, maxLength) {
  const characters = Array.from(link);
  if (characters.length <= maxLength) {
    return link;
  }
  const [host] = /^(?:[^/]*\/\/)?[^/?#]*\/?/.exec(link);
  const head = Array.from(host).slice(0, maxLength * MAX_HEAD_FRACTION);
  const tail = characters.slice(
    characters.length - maxLength + head.length + 1,
  );
  const delimiterIndex = tail
    .slice(0, tail.length * MAX_SKIPPED_TAIL_FRACTION + 1)
    .findIndex(character => '/?&#'.includes(character));
  return [...head, '…', ...tail.slice(Math.max(delimiterIndex, 0))].join('');
}

/** As `truncateLink`, without the scheme of a web link. */
export function summarizeLink(link, maxLength) {
  return truncateLink(link.replace(/^https?:\/\/(?=.)/i, ''), maxLength);
}

function countCommonItems(leftItems, rightItems) {
  const index = leftItems.findIndex(
    (item, itemIndex) => item !== rightItems[itemIndex],
  );
  return index === -1 ? leftItems.length : index;
}

/** Splits two texts into what they share at both ends and the whole words between. */
export function findDifference(oldText, newText) {
  const [oldWords, newWords] = [oldText, newText].map(
    text => text.match(/[A-Za-z\d]+|[^]/gu) ?? [],
  );
  const prefixCount = countCommonItems(oldWords, newWords);
  const suffixCount = countCommonItems(
    oldWords.slice(prefixCount).reverse(),
    newWords.slice(prefixCount).reverse(),
  );
  const getMiddle = words =>
    words.slice(prefixCount, words.length - suffixCount).join('');
  return {
    prefix: oldWords.slice(0, prefixCount).join(''),
    removed: getMiddle(oldWords),
    added: getMiddle(newWords),
    suffix: oldWords.slice(oldWords.length - suffixCount).join(''),
  };
}

/**
 * Returns the number `offset` after `startDigits`, padded with zeros to that
 * width. A serial number can exceed Number.MAX_SAFE_INTEGER.
 */
export function formatSerialNumber(startDigits, offset) {
  const number = BigInt(startDigits) + BigInt(offset);
  return String(number).padStart(startDigits.length, '0');
}
