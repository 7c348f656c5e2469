import {zipSync} from 'fflate';
import {
  MAX_FILE_BYTE_COUNT,
  describeCellProblem,
  describeTableError,
  readTableFile,
} from '../../src/table';
import {parseHex} from '../../src/utils/bytes';
import {
  createNumberedRows,
  createWorkbook,
  encodeText,
  getTexts,
  joinRows,
  readCsv,
} from './support';

const ROWS = [
  ['桌号', '链接'],
  ['1', 'a.cn/1'],
];
const COMPOUND_FILE_HEADER = parseHex('D0CF11E0A1B11AE1');
const WORKBOOK_BYTES = createWorkbook([{rows: ROWS}]).bytes;
const OTHER_ZIP_BYTES = zipSync({'Index/Document.iwa': new Uint8Array(8)});

describe('a CSV file', () => {
  it.each([',', ';', '\t'])('may be separated by %j', async delimiter => {
    expect(getTexts(await readCsv(joinRows(ROWS, delimiter)))).toEqual(ROWS);
  });

  it('may start with a BOM', async () => {
    expect(getTexts(await readCsv('\ufeff"a",b'))).toEqual([['a', 'b']]);
  });

  it('may mix line endings', async () => {
    expect(getTexts(await readCsv('a,1\r\nb,2\nc,3\rd,4'))).toHaveLength(4);
  });

  it('may have a title without delimiters', async () => {
    const table = await readCsv(`餐桌清单\n\n${joinRows(ROWS, ',')}`);
    expect(getTexts(table)).toEqual(ROWS);
  });

  it('has quoted cells unquoted', async () => {
    const table = await readCsv('"a,""b""\r\nc",1');
    expect(getTexts(table)).toEqual([['a,"b"\nc', '1']]);
  });

  it('keeps the semicolons in a single column', async () => {
    const values = ['链接', 'a.cn/1;s=1', 'a.cn/2;s=2', 'a.cn/3;s=3'];
    expect(getTexts(await readCsv(values.join('\n'))).flat()).toEqual(values);
  });

  it('takes the delimiter from a sep= line, which is no row', async () => {
    expect(getTexts(await readCsv('\ufeffsep=|\r\n甲|a.cn/1'))).toEqual([
      ['甲', 'a.cn/1'],
    ]);
  });

  it('gives the text of ="007"', async () => {
    expect(getTexts(await readCsv('="007",a'))).toEqual([['007', 'a']]);
  });

  it('reports a phone number saved in scientific notation', async () => {
    const {rows} = await readCsv('王芳,1.38E+10');
    expect(describeCellProblem(rows[0].cells[1].problem)).toMatch(/位数.*文本/);
  });

  it('keeps the characters that span two chunks', async () => {
    const text = '签'.repeat(50_000);
    expect(getTexts(await readCsv(text))).toEqual([[text]]);
  });

  it('names the row of an unclosed quote', async () => {
    const error = await readCsv('a,1\n\nb,"2\nc,3').catch(cause => cause);
    expect(describeTableError(error)).toMatch(/^第 3 行的引号/);
  });
});

describe('the format', () => {
  it.each([
    ['TABLE.TSV', encodeText(joinRows(ROWS))],
    ['table.txt', encodeText(joinRows(ROWS))],
    ['document', encodeText(joinRows(ROWS, ','))],
    ['document', WORKBOOK_BYTES],
    ['renamed.xls', WORKBOOK_BYTES],
  ])('of %s is recognized', async (name, bytes) => {
    expect(getTexts(await readTableFile({name, bytes}))).toEqual(ROWS);
  });
});

describe.each([
  [
    'large.csv',
    new Uint8Array(MAX_FILE_BYTE_COUNT + 1),
    'fileTooLarge',
    /超过 5 MB/,
  ],
  [
    'long.csv',
    encodeText(joinRows(createNumberedRows(1001), ',')),
    'tooManyRows',
    /超过 1000 行/,
  ],
  ['gbk.csv', parseHex('D0D5C3FB2C31'), 'notUtf8', /UTF-8.*\.xlsx.*粘贴/],
  ['truncated.csv', encodeText('a,签').slice(0, -1), 'notUtf8', /UTF-8/],
  ['utf16.txt', encodeText('a\tb', 'utf16le'), 'notUtf8', /UTF-8/],
  [
    'old.xls',
    COMPOUND_FILE_HEADER,
    'unsupportedFormat',
    /\.xls、.*另存为 \.xlsx/,
  ],
  ['html.xls', encodeText('<table>'), 'unsupportedFormat', /\.xls、/],
  ['wps.et', COMPOUND_FILE_HEADER, 'unsupportedFormat', /\.et/],
  ['apple.numbers', OTHER_ZIP_BYTES, 'unsupportedFormat', /\.numbers/],
  [
    'encrypted.xlsx',
    Uint8Array.of(
      ...COMPOUND_FILE_HEADER,
      ...encodeText('EncryptedPackage', 'utf16le'),
    ),
    'passwordProtected',
    /不带密码/,
  ],
  ['truncated.xlsx', WORKBOOK_BYTES.slice(0, -40), 'damagedWorkbook', /损坏/],
  ['other-zip.xlsx', OTHER_ZIP_BYTES, 'damagedWorkbook', /损坏/],
  ['text.xlsx', encodeText('a,b'), 'damagedWorkbook', /损坏/],
  ['empty.csv', new Uint8Array(0), 'emptyTable', /空的/],
  ['empty.xlsx', createWorkbook([{rows: []}]).bytes, 'emptyTable', /空的/],
])('%s', (name, bytes, code, expectedMessage) => {
  it(`is refused as ${code}, with its cause`, async () => {
    const error = await readTableFile({name, bytes}).catch(cause => cause);
    expect(error.code).toBe(code);
    expect(describeTableError(error)).toMatch(expectedMessage);
  });
});

it('has advice for an error that is not from a reader', () => {
  expect(describeTableError(new Error('EACCES'))).toMatch(/没能读取.*粘贴/);
});
