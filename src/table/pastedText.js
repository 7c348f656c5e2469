import {createError} from '../utils/errors';
import {createCell, normalizeLineBreaks} from './cell';
import {MAX_FILE_BYTE_COUNT} from './limits';
import {appendRow, createTable} from './table';

// The clipboard's format is not CSV. A spreadsheet quotes a cell that has a tab
// or a line break, and leaves `"VIP" 包间` as it is, which a CSV parser takes
// for the start of a quoted cell. The groups: quoted, unquoted, terminator.
const CELL = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\r\n]*))(\t|\r\n?|\n|$)/g;
const UNCLOSED_QUOTE = /^"[^"]*$/;

/**
 * Parses cells copied from a spreadsheet, or a list of one value a line.
 *
 * @param {string} pastedText
 * @returns {import('./table').Table}
 */
export function parsePastedTable(pastedText) {
  if (pastedText.length > MAX_FILE_BYTE_COUNT) {
    const message = `length=${pastedText.length} exceeds ${MAX_FILE_BYTE_COUNT}`;
    throw createError('contentTooLarge', message);
  }
  const isList = !pastedText.includes('\t');
  // U+2028 ends a line of a list, but is a line break within a table's cell.
  const text = isList ? normalizeLineBreaks(pastedText) : pastedText;
  const rows = [];
  let rowNumber = 1;
  let cells = [];
  for (const match of text.replace(/^\ufeff/, '').matchAll(CELL)) {
    const [, quotedText, unquotedText = '', terminator] = match;
    if (!isList && UNCLOSED_QUOTE.test(unquotedText)) {
      const message = `rowNumber=${rowNumber} has an unclosed quote`;
      throw createError('unclosedQuote', message, {rowNumber});
    }
    cells.push(createCell(quotedText?.replaceAll('""', '"') ?? unquotedText));
    if (terminator !== '\t') {
      appendRow(rows, {rowNumber, cells});
      rowNumber++;
      cells = [];
    }
  }
  return createTable(rows);
}
