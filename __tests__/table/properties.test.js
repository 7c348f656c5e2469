import fc from 'fast-check';
import {createWorkbookFile} from '../../dev/sampleTables';
import {parsePastedTable, readTableFile} from '../../src/table';
import {
  createWorkbook,
  getTexts,
  joinRows,
  readCsv,
  readSheet,
} from './support';

const PROPERTY_OPTIONS = {seed: 213, numRuns: 200};
const WORKBOOK_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 50};

const cellText = fc.string({
  unit: fc.constantFrom(...'ab07桌😀 ",;\t\n<&\'\\'),
  maxLength: 6,
});
const filledCellText = cellText.filter(text => text.trim() !== '');

/** Grids without an empty row or column: the first of each is filled. */
function createGridArbitrary(isAllowed = () => true) {
  const filledCell = filledCellText.filter(isAllowed);
  const anyCell = cellText.filter(isAllowed);
  return fc.integer({min: 0, max: 4}).chain(length => {
    const createRow = cell =>
      fc
        .tuple(
          filledCell,
          fc.array(cell, {minLength: length, maxLength: length}),
        )
        .map(cells => cells.flat());
    return fc
      .tuple(
        createRow(filledCell),
        fc.array(createRow(anyCell), {maxLength: 6}),
      )
      .map(([firstRow, otherRows]) => [firstRow, ...otherRows]);
  });
}

const grids = createGridArbitrary();

function serializeGrid(grid, delimiter, quotedCharacters) {
  const quoteCell = text =>
    quotedCharacters.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  return joinRows(
    grid.map(cells => cells.map(quoteCell)),
    delimiter,
  );
}

function assertRoundTrip(arbitrary, readGrid, options = PROPERTY_OPTIONS) {
  const property = fc.asyncProperty(arbitrary, async grid => {
    expect(getTexts(await readGrid(grid))).toEqual(grid);
  });
  return fc.assert(property, options);
}

describe('any grid reads back the same', () => {
  it('when pasted with every quote escaped', () =>
    assertRoundTrip(grids, grid =>
      parsePastedTable(serializeGrid(grid, '\t', /["\t\n]/)),
    ));

  // Unescaped, a cell that starts with a quote can be ambiguous.
  it('when pasted with only tabs and line breaks quoted', () =>
    assertRoundTrip(
      createGridArbitrary(text => !text.startsWith('"')),
      grid => parsePastedTable(serializeGrid(grid, '\t', /[\t\n]/)),
    ));

  // Unquoted, one column with a semicolon in every row is also two columns.
  it('when saved as CSV', () =>
    assertRoundTrip(
      grids.map(grid => [grid[0].map(() => '名称'), ...grid]),
      grid => readCsv(`\ufeff${serializeGrid(grid, ',', /[",\n]/)}`),
    ));

  it('when saved as CSV with every cell quoted', () =>
    assertRoundTrip(grids, grid => readCsv(serializeGrid(grid, ',', /^/))));

  it('when saved as a workbook', () =>
    assertRoundTrip(
      grids,
      async grid => readTableFile(await createWorkbookFile('a.xlsx', grid)),
      WORKBOOK_OPTIONS,
    ));
});

it('gives every digit of any integer that a spreadsheet can hold', () => {
  const integers = fc.array(fc.integer({min: 0, max: 10 ** 15 - 1}), {
    minLength: 1,
  });
  const property = fc.asyncProperty(integers, async numbers => {
    const table = await readSheet({rows: [numbers]});
    expect(table.rows[0].cells).toEqual(
      numbers.map(number => ({text: String(number)})),
    );
  });
  return fc.assert(property, WORKBOOK_OPTIONS);
});

it('refuses a workbook that is cut off anywhere', () => {
  const {name, bytes} = createWorkbook([{rows: [['桌号', 1]]}]);
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), length =>
    expect(
      readTableFile({name, bytes: bytes.slice(0, length)}),
    ).rejects.toMatchObject({code: 'damagedWorkbook'}),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
});
