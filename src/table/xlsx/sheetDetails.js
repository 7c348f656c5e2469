import {createError} from '../../utils/errors';
import {assertRowCount} from '../table';
import {scanXml} from './xml';

// read-excel-file allocates every cell from A1 to the last row and column.
const MAX_GRID_CELL_COUNT = 2_000_000;

/**
 * What read-excel-file does not report about a sheet.
 *
 * @typedef {object} SheetDetails
 * @property {CellDetails[]} cells The cells that have a value or a formula.
 * @property {CellRange[]} mergedRanges
 * @property {{range: CellRange, id?: string, location?: string}[]} hyperlinks
 *
 * @typedef {object} CellDetails
 * @property {number} rowNumber
 * @property {number} columnNumber
 * @property {number} styleIndex
 * @property {string} [errorText] Such as #N/A.
 * @property {boolean} [isUncalculated] A formula without a cached value.
 *
 * @typedef {{top: number, left: number, bottom: number, right: number}} CellRange
 */

function parseAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  const columnNumber = [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return {rowNumber: Number(digits), columnNumber};
}

function parseRange(reference) {
  const [first, last = first] = reference.split(':').map(parseAddress);
  return {
    top: first.rowNumber,
    left: first.columnNumber,
    bottom: last.rowNumber,
    right: last.columnNumber,
  };
}

function assertGridSize(cells) {
  const getMax = key =>
    cells.reduce((max, cell) => Math.max(max, cell[key]), 0);
  const cellCount = getMax('rowNumber') * getMax('columnNumber');
  if (cellCount > MAX_GRID_CELL_COUNT) {
    const message = `cellCount=${cellCount} exceeds ${MAX_GRID_CELL_COUNT}`;
    throw createError('contentTooLarge', message);
  }
}

/**
 * Rejects with `tooManyRows` as soon as that is certain.
 *
 * @returns {Promise<SheetDetails>}
 */
export async function scanSheetDetails(xml, onProgress) {
  const cellsByAddress = new Map();
  const mergedRanges = [];
  const hyperlinks = [];
  // A repeated value may be the index of an empty shared string, so only a row
  // with a new value is known to be filled.
  const seenValues = new Set();
  const filledRowNumbers = new Set();
  let cellAttributes;

  function addCell(details) {
    const {r: address, s: styleIndex = 0} = cellAttributes;
    const cell = {...parseAddress(address), styleIndex, ...details};
    cellsByAddress.set(address, cell);
    return cell;
  }

  function onText(text, elementName) {
    if (elementName !== 'v' && elementName !== 't') {
      return;
    }
    const {rowNumber} = addCell(cellAttributes.t === 'e' && {errorText: text});
    if (!seenValues.has(text)) {
      seenValues.add(text);
      assertRowCount(filledRowNumbers.add(rowNumber).size);
    }
  }

  const handlers = {
    c: attributes => {
      cellAttributes = attributes;
    },
    // A value that follows replaces this. The type `str` without one means "".
    f: () => cellAttributes.t !== 'str' && addCell({isUncalculated: true}),
    mergeCell: ({ref}) => mergedRanges.push(parseRange(ref)),
    hyperlink: ({ref, id, location}) =>
      hyperlinks.push({range: parseRange(ref), id, location}),
  };
  await scanXml(xml, handlers, {onText, onProgress});
  const cells = [...cellsByAddress.values()];
  assertGridSize(cells);
  return {cells, mergedRanges, hyperlinks};
}
