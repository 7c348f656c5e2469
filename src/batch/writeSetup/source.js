import {VERBATIM, createTextField} from '../../forms/fields';
import {describeTableError, isMajority} from '../../table';
import {
  formatSerialNumber,
  collapseWhitespace,
  truncateText,
} from '../../utils/text';
import {MAX_BATCH_SIZE} from '../model';

const MAX_TITLE_LENGTH = 20;
// A value, a delimiter, then a link, a phone number or a password.
const UNSPLIT_ROW = /^[^/]+[\s,，;；、|](?=[!-~]*[\d/])[!-~]{8,}/;
const NAME_PART_HEADERS = [
  /^(?:姓氏?|last ?name|surname|family name)$/i,
  /^(?:名字?|first ?name|given name)$/i,
];

export const TABLE_TEXT_FIELD = createTextField({
  ...VERBATIM,
  name: 'text',
  label: '表格内容',
  type: 'multiline',
  placeholder: '长按粘贴单元格，或每行输入一个网址',
});

/**
 * What one tag's item is made from: a row of a table or a list, or a number.
 *
 * @typedef {object} SourceRow
 * @property {number} rowNumber The row as the spreadsheet numbers it.
 * @property {number} ordinal Its position among the data rows, from 1.
 * @property {import('../../table/cell').TableCell[]} cells
 *
 * @typedef {object} Column
 * @property {number} index
 * @property {string} title What the screens call it.
 * @property {string} header Its header cell's text, or ''.
 *
 * @typedef {{columns: Column[], rows: SourceRow[]}} Source
 */

function createColumn(header, index) {
  const line = collapseWhitespace(header);
  const title = truncateText(line, MAX_TITLE_LENGTH) || `第 ${index + 1} 列`;
  return {index, title, header: line};
}

function hasSameTexts(row, otherRow) {
  return row.cells.every(
    ({text}, index) => text === otherRow.cells[index].text,
  );
}

/**
 * Returns the columns and data rows of `table`. A header is left out wherever
 * it occurs, because tables that were pasted together repeat it.
 *
 * @param {import('../../table/table').Table} table
 * @returns {Source}
 */
export function createTableSource({rows}, hasHeader) {
  const [firstRow] = rows;
  return {
    columns: firstRow.cells.map(({text}, index) =>
      createColumn(hasHeader ? text : '', index),
    ),
    rows: rows
      .filter(row => !hasHeader || !hasSameTexts(row, firstRow))
      .map((row, index) => ({...row, ordinal: index + 1})),
  };
}

/**
 * Returns `count` consecutive numbers as one column. The length of `start`, a
 * string of digits, is their minimum width.
 *
 * @returns {Source}
 */
export function createCounterSource(start, count) {
  return {
    columns: [createColumn('编号', 0)],
    rows: Array.from({length: count}, (_, index) => ({
      rowNumber: index + 1,
      ordinal: index + 1,
      cells: [{text: formatSerialNumber(start, index)}],
    })),
  };
}

/** Returns why a batch cannot have the rows of `source`, or undefined. */
export function validateRowCount({rows}) {
  if (rows.length === 0) {
    return '只有标题，没有内容。如果第一行也要写入，请关闭“第一行是标题”。';
  }
  return rows.length > MAX_BATCH_SIZE
    ? describeTableError({code: 'tooManyRows'})
    : undefined;
}

/** Returns the first `maxCount` cells of a column that are not blank. */
export function listFilledCells({rows}, columnIndex, maxCount) {
  return rows
    .map(({cells}) => cells[columnIndex])
    .filter(({text}) => text.trim() !== '')
    .slice(0, maxCount);
}

/** Returns advice if the values of each row seem to be joined by commas or spaces. */
export function findDelimiterHint({columns, rows}) {
  const isUnsplit =
    columns.length === 1 &&
    isMajority(rows, ({cells}) => UNSPLIT_ROW.test(cells[0].text.trim()));
  return isUnsplit
    ? '每行只读到一格，因为逗号和空格不会把一行分成几列。请从表格软件里复制单元格，或选择文件。'
    : undefined;
}

/** Returns advice if family and given names are in separate columns, because a field takes one. */
export function findSplitNameHint({columns}) {
  const isSplit = NAME_PART_HEADERS.every(pattern =>
    columns.some(({header}) => pattern.test(header)),
  );
  return isSplit
    ? '姓和名分在两列，而名片的姓名只能取一列。请先在表格里把它们合成一列。'
    : undefined;
}
