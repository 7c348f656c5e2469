/**
 * @typedef {object} TableCell
 * @property {string} text What the spreadsheet showed, with its surrounding spaces.
 * @property {'errorValue' | 'lostDigits' | 'uncalculated' | 'controlCharacter'} [problem]
 *   Why `text` must not be written to a tag. `describeCellProblem` words it.
 * @property {string} [linkTarget] The hyperlink behind a caption such as 点餐.
 */

const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Joiners shape emoji and some scripts, and do nothing beside ASCII or Chinese.
const REDUNDANT_JOINERS =
  /(^|[\s!-~\u3000-\u9fff])[\u200c\u200d]+|[\u200c\u200d]+(?=[\s!-~\u3000-\u9fff]|$)/g;
const NON_BREAKING_SPACES = /[\u00a0\u2007\u202f]/g;
const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;

// Every control character but the tab and the line feed.
const CONTROL_CHARACTER = /[^\t\n -~\xa0-\uffff]/;
const ERROR_VALUE =
  /^#(?:N\/A|NAME\?|(?:DIV\/0|VALUE|REF|NUM|NULL|SPILL|CALC)!|#{4,})$/;
// Without a point or a plus sign, as in 7e30, it is more likely a code.
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+E\+?|E\+)\d{1,3}$/i;
// As export tools write a phone number that they held as a float.
const LONG_INTEGER_WITH_DECIMALS = /^(\d{10,})\.0+$/;

export function normalizeLineBreaks(text) {
  return text.replace(LINE_BREAKS, '\n');
}

function findProblem(text) {
  if (CONTROL_CHARACTER.test(text)) {
    return 'controlCharacter';
  }
  if (ERROR_VALUE.test(text.trim())) {
    return 'errorValue';
  }
  return SCIENTIFIC_NOTATION.test(text.trim()) ? 'lostDigits' : undefined;
}

/** @returns {TableCell} */
export function createCell(rawText) {
  const text = normalizeLineBreaks(rawText)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(REDUNDANT_JOINERS, '$1')
    .replace(NON_BREAKING_SPACES, ' ')
    .replace(LONG_INTEGER_WITH_DECIMALS, '$1');
  const problem = findProblem(text);
  return problem ? {text, problem} : {text};
}

/** `cell` is undefined beyond the end of a short row. */
export function isFilled(cell) {
  return cell !== undefined && Boolean(cell.problem || cell.text.trim());
}

export function isLink(text) {
  return /[:：]\/\/|^[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?:[:/?#]|$)/i.test(text);
}
