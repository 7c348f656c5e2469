import {PASTED_RESTAURANT_TABLE, RESTAURANT_ROWS} from '../../dev/sampleTables';
import {MAX_FILE_BYTE_COUNT, parsePastedTable} from '../../src/table';
import {createNumberedRows, getTexts, joinRows} from './support';

function parseTexts(text) {
  return getTexts(parsePastedTable(text));
}

function parseCell(text) {
  return parsePastedTable(text).rows[0].cells[0];
}

function expectRefusal(text, fields) {
  expect(() => parsePastedTable(text)).toThrow(expect.objectContaining(fields));
}

describe('a pasted table', () => {
  it('has the cells that were copied', () => {
    expect(parseTexts(PASTED_RESTAURANT_TABLE)).toEqual(RESTAURANT_ROWS);
  });

  it('accepts mixed line endings', () => {
    expect(parseTexts('a\t1\r\nb\t2\rc\t3\nd\t4')).toHaveLength(4);
  });

  it('pads short rows', () => {
    expect(parseTexts('a\nb\t2')).toEqual([
      ['a', ''],
      ['b', '2'],
    ]);
  });

  it('leaves out empty rows and columns', () => {
    expect(parseTexts('\n\ta\t \t1\t\n\t\u200b\t\n\tb\t\t2\t\n')).toEqual([
      ['a', '1'],
      ['b', '2'],
    ]);
  });

  it('numbers rows as the spreadsheet does', () => {
    const {rows} = parsePastedTable('\n"a\nb"\t1\n\nc\t2');
    expect(rows.map(row => row.rowNumber)).toEqual([2, 4]);
  });

  it('unquotes a cell with a line break, a tab and quotes', () => {
    expect(parseTexts('"a\r\n""b""\tc"\t1')).toEqual([['a\n"b"\tc', '1']]);
  });

  it('keeps the quotes of a cell that only starts with a quotation', () => {
    expect(parseTexts('"VIP" 包间\t1\n"a\nb"\t27"')).toEqual([
      ['"VIP" 包间', '1'],
      ['a\nb', '27"'],
    ]);
  });

  it('keeps a line separator inside its cell', () => {
    expect(parseTexts('a\u2028b\t1')).toEqual([['a\nb', '1']]);
  });

  it('unquotes a first cell after a BOM', () => {
    expect(parseTexts('\ufeff"a"\t1')).toEqual([['a', '1']]);
  });

  it('names the row of an unclosed quote', () => {
    expectRefusal('a\t1\nb\t"2\nc\t3', {code: 'unclosedQuote', rowNumber: 2});
  });
});

describe('a pasted list', () => {
  it('keeps commas, semicolons and quotes in its values', () => {
    const values = ['a,b', 'c;d', '他说"好"', '"未完'];
    expect(parseTexts(values.join('\n')).flat()).toEqual(values);
  });

  it('unquotes a value with a line break', () => {
    expect(parseTexts('"a\nb"\nc')).toEqual([['a\nb'], ['c']]);
  });

  it('ends a value at a Unicode line separator', () => {
    expect(parseTexts('a\u2028b\u2029c').flat()).toEqual(['a', 'b', 'c']);
  });
});

describe('a cell', () => {
  it.each([
    [
      'zero-width characters',
      '\u200ba\u2060.\u200dcn\ufeff/桌\u200c1\u200d',
      'a.cn/桌1',
    ],
    ['direction marks', '\u202d13800138000\u202c', '13800138000'],
    ['decimals after a phone number', '13800138000.0', '13800138000'],
    ['non-breaking spaces', '大厅\u00a001', '大厅 01'],
  ])('has no %s', (_, text, expectedText) => {
    expect(parseCell(text)).toEqual({text: expectedText});
  });

  it.each([
    ' pass word ',
    '👩\u200d👩\u200d👧',
    '007',
    '7e30',
    '12345678.0',
    '１２，\u3000３',
    '#1',
    '=1+1',
  ])('keeps %j', text => {
    expect(parseCell(text)).toEqual({text});
  });

  it.each(['1.38E+10', '1.38001e+10', '1E+11', '1.3800138E10', '1,38E+10'])(
    'reports that %s has lost digits',
    text => {
      expect(parseCell(text)).toEqual({text, problem: 'lostDigits'});
    },
  );

  it.each(['#N/A', '#REF!', '#NAME?', '########'])(
    'reports %s as an error value',
    text => {
      expect(parseCell(text)).toEqual({text, problem: 'errorValue'});
    },
  );
});

describe('limits', () => {
  it('accepts 1,000 rows below a title and a header', () => {
    const rows = [['餐桌清单'], ['桌号', '链接'], ...createNumberedRows(1000)];
    expect(parseTexts(joinRows(rows))).toHaveLength(1001);
  });

  it('does not count empty rows', () => {
    expect(parseTexts(`a\t1${'\n\t'.repeat(2000)}`)).toHaveLength(1);
  });

  it('refuses 1,001 rows', () => {
    expectRefusal(joinRows(createNumberedRows(1001)), {code: 'tooManyRows'});
  });

  it('stops reading once there are too many rows', () => {
    const rows = [...createNumberedRows(2000), ['"unclosed', '1']];
    expectRefusal(joinRows(rows), {code: 'tooManyRows'});
  });

  it('refuses 101 columns', () => {
    expectRefusal('a\t'.repeat(101), {code: 'tooManyColumns'});
  });

  it('refuses text longer than the largest file', () => {
    expectRefusal('a'.repeat(MAX_FILE_BYTE_COUNT + 1), {
      code: 'contentTooLarge',
    });
  });

  it.each(['', ' \t\n\u200b'])('refuses %j as empty', text => {
    expectRefusal(text, {code: 'emptyTable'});
  });
});
