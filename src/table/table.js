import {createError} from '../utils/errors';
import {isFilled} from './cell';
import {findHeaderIndex} from './header';
import {MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_SOURCE_ROW_COUNT} from './limits';

/**
 * @typedef {object} TableRow
 * @property {number} rowNumber The row as the spreadsheet numbers it, from 1.
 * @property {import('./cell').TableCell[]} cells
 */

/**
 * @typedef {object} Table
 * @property {TableRow[]} rows At least one, all of one length, the header
 *   included. No row or column is empty.
 * @property {boolean} hasHeader A suggestion that `rows[0]` names the columns.
 * @property {string[]} titles The text of each row left out above the header.
 * @property {string} [sheetName] For a workbook: the sheet that was read.
 * @property {string[]} [sheetNames] For a workbook: its visible sheets with data.
 */

export function assertRowCount(rowCount, maxRowCount = MAX_SOURCE_ROW_COUNT) {
  if (rowCount > maxRowCount) {
    const message = `rowCount=${rowCount} exceeds ${maxRowCount}`;
    throw createError('tooManyRows', message);
  }
}

/** Adds `row` to `rows` unless it is empty. Throws as soon as there are too many. */
export function appendRow(rows, row) {
  if (row.cells.some(isFilled)) {
    rows.push(row);
    assertRowCount(rows.length);
  }
}

function removeEmptyColumns(rows) {
  const filledIndexes = new Set();
  for (const {cells} of rows) {
    cells.forEach((cell, index) => isFilled(cell) && filledIndexes.add(index));
  }
  if (filledIndexes.size > MAX_COLUMN_COUNT) {
    const message = `columnCount=${filledIndexes.size} exceeds ${MAX_COLUMN_COUNT}`;
    throw createError('tooManyColumns', message);
  }
  const columnIndexes = [...filledIndexes].sort((left, right) => left - right);
  return rows.map(({rowNumber, cells}) => ({
    rowNumber,
    cells: columnIndexes.map(index => cells[index] ?? {text: ''}),
  }));
}

function getTitleText({cells}) {
  return cells
    .filter(isFilled)
    .map(cell => cell.text.trim())
    .join(' ');
}

/**
 * @param {TableRow[]} sourceRows Collected by `appendRow`; of any lengths.
 * @returns {Table}
 */
export function createTable(sourceRows) {
  if (sourceRows.length === 0) {
    throw createError('emptyTable', 'sourceRows has no filled cell');
  }
  const allRows = removeEmptyColumns(sourceRows);
  const headerIndex = findHeaderIndex(allRows);
  assertRowCount(allRows.length - (headerIndex + 1), MAX_ROW_COUNT);
  const titleCount = Math.max(headerIndex, 0);
  return {
    rows: removeEmptyColumns(allRows.slice(titleCount)),
    hasHeader: headerIndex >= 0,
    titles: allRows.slice(0, titleCount).map(getTitleText),
  };
}
