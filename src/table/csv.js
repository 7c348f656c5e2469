import Papa from 'papaparse';
import {createError} from '../utils/errors';
import {createCell} from './cell';
import {appendRow, createTable} from './table';

const DELIMITERS = ['\t', ',', ';'];
const SAMPLE_ROW_COUNT = 50;
// Export tools write ="007" so that Excel shows the leading zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;
// Excel takes this first line as the delimiter, and does not show it as a row.
const DELIMITER_LINE = /^sep=([\t,;|])\n/i;

/** Returns the number of fields if every row has the same number, else 0. */
function getUniformFieldCount(text, delimiter) {
  const {data, errors} = Papa.parse(text, {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: true,
  });
  const fieldCounts = new Set(data.map(fields => fields.length));
  return errors.length === 0 && fieldCounts.size === 1 ? data[0].length : 0;
}

// Papa's own guess splits a single column of links at their semicolons.
function findDelimiter(text) {
  const fieldCounts = DELIMITERS.map(delimiter =>
    getUniformFieldCount(text, delimiter),
  );
  const maxFieldCount = Math.max(...fieldCounts);
  return maxFieldCount > 1
    ? DELIMITERS[fieldCounts.indexOf(maxFieldCount)]
    : ',';
}

/** @returns {import('./table').Table} */
export function parseCsv(csvText) {
  // Papa accepts one kind of line ending in a file.
  const text = csvText.replace(/\r\n?/g, '\n');
  const [delimiterLine = '', delimiter = findDelimiter(text)] =
    DELIMITER_LINE.exec(text) ?? [];
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text.slice(delimiterLine.length), {
    delimiter,
    newline: '\n',
    step({data: fields, errors}) {
      rowNumber++;
      if (errors.length > 0) {
        const message = `rowNumber=${rowNumber}: ${errors[0].message}`;
        throw createError('unclosedQuote', message, {rowNumber});
      }
      // A sheet with formatted columns can be saved with a million empty rows.
      if (fields.every(field => field === '')) {
        return;
      }
      const cells = fields.map(field =>
        createCell(field.replace(TEXT_FORMULA, '$1')),
      );
      appendRow(rows, {rowNumber, cells});
    },
  });
  return createTable(rows);
}
