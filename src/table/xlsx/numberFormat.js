import SSF from 'ssf';
import {scanXml} from './xml';

const SIGNIFICANT_DIGIT_COUNT = 15;
const MIN_CODE_NUMBER = 1e7;
const SECONDS_PER_DAY = 24 * 60 * 60;
const UNIX_EPOCH_SERIAL = 25569;
const SHORT_DATE = 'yyyy/m/d';
const LONG_DATE = 'yyyy"年"m"月"d"日"';

// The built-in formats that depend on the region, as zh-CN shows them.
const REGIONAL_FORMATS = [
  ['"¥"#,##0', [5, 6, 42]],
  ['"¥"#,##0.00', [7, 8, 44]],
  ['#,##0', [41]],
  ['#,##0.00', [43]],
  [SHORT_DATE, [14]],
  [`${SHORT_DATE} h:mm`, [22]],
  ['yyyy"年"m"月"', [27, 36, 50, 52, 57]],
  ['m"月"d"日"', [28, 29, 51, 53, 54, 58]],
  ['m-d-yy', [30]],
  [LONG_DATE, [31]],
  ['mm:ss.0', [47]],
  ['h"时"mm"分"', [32]],
  ['h"时"mm"分"ss"秒"', [33]],
  ['上午/下午h"时"mm"分"', [34, 55]],
  ['上午/下午h"时"mm"分"ss"秒"', [35, 56]],
];
const UNFORMATTED_OR_SCIENTIFIC = /^(?:General|@)$|[0#]E[+-][0#]/i;
const QUANTITY_FORMAT = /[0#][.,][0#]|General/i;
const SYSTEM_LONG_DATE = /^\[\$-(?:F800|x-sysdate)\]/i;
const WEEKDAY_TOKEN = /a{3,4}/;
const WEEKDAY_NAMES = '日一二三四五六';

/** Resolves to the number format code of each cell style, by style index. */
export async function parseNumberFormats(stylesXml) {
  const codesById = {...SSF.get_table()};
  for (const [code, ids] of REGIONAL_FORMATS) {
    ids.forEach(id => (codesById[id] = code));
  }
  const styleCodes = [];
  let isInCellStyles = false;
  await scanXml(stylesXml, {
    numFmt: ({numFmtId, formatCode}) => (codesById[numFmtId] = formatCode),
    // The `xf` elements before this one are named styles.
    cellXfs: () => (isInCellStyles = true),
    xf: ({numFmtId}) => isInCellStyles && styleCodes.push(codesById[numFmtId]),
  });
  return styleCodes;
}

/** Returns null for a code that SSF does not support. */
function applyFormat(code, number) {
  // SSF takes the quote after the underscore of `"T_"000` for padding.
  const escapedCode = code.replace(/\\.|"([^"]*)"/g, (token, literal) =>
    literal === undefined ? token : literal.replace(/./g, '\\$&'),
  );
  try {
    // Formats such as `0_ ` pad with a space to align the column.
    return SSF.format(escapedCode, number).trim();
  } catch {
    return null;
  }
}

/** A spreadsheet keeps 15 significant digits, and stores zeros for the rest. */
export function hasLostDigits(number) {
  return Math.abs(number) >= 10 ** SIGNIFICANT_DIGIT_COUNT;
}

/**
 * Returns `number` as its format shows it, but never in scientific notation. A
 * phone number or a long code gets neither decimals nor thousands separators.
 */
export function formatNumber(number, code = 'General') {
  const plainText = String(Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  const isPhoneOrCode = Number.isInteger(number) && number >= MIN_CODE_NUMBER;
  const isFormatIgnored =
    UNFORMATTED_OR_SCIENTIFIC.test(code) ||
    (isPhoneOrCode && QUANTITY_FORMAT.test(code));
  return isFormatIgnored ? plainText : applyFormat(code, number) || plainText;
}

/** Returns `date`, a time in UTC, as its format shows it; '' if out of range. */
export function formatDate(date, code = SHORT_DATE) {
  if (Number.isNaN(date.getTime())) {
    return '';
  }
  const seconds = Math.round(date.getTime() / 1000);
  const serial = seconds / SECONDS_PER_DAY + UNIX_EPOCH_SERIAL;
  const weekday = WEEKDAY_NAMES[date.getUTCDay()];
  const supportedCode = SYSTEM_LONG_DATE.test(code)
    ? LONG_DATE
    : code
        .replace(/\[\$-\w+\]/g, '')
        .replace(WEEKDAY_TOKEN, token =>
          token === 'aaaa' ? `"星期${weekday}"` : `"${weekday}"`,
        );
  return (
    applyFormat(supportedCode, serial) ?? applyFormat(SHORT_DATE, serial) ?? ''
  );
}
