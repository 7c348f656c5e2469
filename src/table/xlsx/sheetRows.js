import {createCell, isFilled, isLink} from '../cell';
import {appendRow} from '../table';
import {formatDate, formatNumber, hasLostDigits} from './numberFormat';

function convertValue(value, formatCode) {
  if (typeof value === 'number') {
    const text = formatNumber(value, formatCode);
    return hasLostDigits(value) ? {text, problem: 'lostDigits'} : {text};
  }
  if (value instanceof Date) {
    // A spreadsheet fills the cell with # for a date out of range.
    return createCell(formatDate(value, formatCode) || '########');
  }
  if (typeof value === 'boolean') {
    return {text: value ? 'TRUE' : 'FALSE'};
  }
  return createCell(value ?? '');
}

function convertCell(value, {errorText, isUncalculated}, formatCode) {
  if (errorText) {
    return {text: errorText, problem: 'errorValue'};
  }
  return isUncalculated
    ? {text: '', problem: 'uncalculated'}
    : convertValue(value, formatCode);
}

function listRowsInRange(cellsByRowNumber, {top, bottom}) {
  return cellsByRowNumber
    .slice(top, bottom + 1)
    .filter(cells => cells.some(isFilled));
}

// Only a caption gets its target. Where the text is a link too, the text takes
// precedence: editing or autofilling a cell keeps its old target.
function addLinkTarget(cellsByRowNumber, range, url) {
  for (const cells of listRowsInRange(cellsByRowNumber, range)) {
    for (const cell of cells.slice(range.left - 1, range.right)) {
      if (isFilled(cell) && !isLink(cell.text.trim())) {
        cell.linkTarget = url;
      }
    }
  }
}

// A merged value belongs to each row that it spans, once.
function fillMergedRange(cellsByRowNumber, range) {
  const mergedCell = cellsByRowNumber[range.top]?.[range.left - 1];
  for (const cells of listRowsInRange(cellsByRowNumber, range)) {
    cells.fill(undefined, range.left, range.right);
    cells[range.left - 1] = mergedCell;
  }
}

/**
 * Combines read-excel-file's `values` with what it leaves out.
 *
 * @param {unknown[][]} values From cell A1.
 * @param {import('./sheetDetails').SheetDetails} details
 * @param {{formatCodes: string[], relationships: object[]}} context
 * @returns {import('../table').TableRow[]} For `createTable`.
 */
export function createSheetRows(values, details, {formatCodes, relationships}) {
  const cellsByRowNumber = [];
  for (const cellDetails of details.cells) {
    const {rowNumber, columnNumber, styleIndex} = cellDetails;
    const value = values[rowNumber - 1]?.[columnNumber - 1];
    const cell = convertCell(value, cellDetails, formatCodes[styleIndex]);
    cellsByRowNumber[rowNumber] ??= [];
    cellsByRowNumber[rowNumber][columnNumber - 1] = cell;
  }

  const targetsById = new Map(
    relationships.map(({Id, Target}) => [Id, Target]),
  );
  for (const {range, id, location} of details.hyperlinks) {
    const target = targetsById.get(id);
    if (target) {
      // Excel stores the fragment of a URL apart from the rest.
      const url = location ? `${target}#${location}` : target;
      addLinkTarget(cellsByRowNumber, range, url);
    }
  }
  details.mergedRanges.forEach(range =>
    fillMergedRange(cellsByRowNumber, range),
  );

  const rows = [];
  cellsByRowNumber.forEach((cells, rowNumber) =>
    appendRow(rows, {rowNumber, cells}),
  );
  return rows;
}
