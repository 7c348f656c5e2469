import {unzipSync} from 'fflate';
import {
  BUSINESS_CARD_ROWS,
  createBusinessCardFile,
} from '../../dev/sampleTables';
import {readTableFile} from '../../src/table';
import {
  createNumberedRows,
  createWorkbook,
  getTexts,
  readSheet,
} from './support';

// From this size on, fflate's asynchronous unzip starts a Worker.
const WORKER_THRESHOLD_BYTES = 512 * 1024;

it('reads the sample business cards', async () => {
  const table = await readTableFile(await createBusinessCardFile());
  expect(getTexts(table)).toEqual(
    BUSINESS_CARD_ROWS.map(cells => cells.map(cell => String(cell ?? ''))),
  );
});

it('numbers rows as the sheet does', async () => {
  const {rows} = await readSheet({rows: [[], [null, 'a'], [], [null, 'b']]});
  expect(rows).toEqual([
    {rowNumber: 2, cells: [{text: 'a'}]},
    {rowNumber: 4, cells: [{text: 'b'}]},
  ]);
});

describe('sheets', () => {
  const file = createWorkbook([
    {name: '空白', rows: []},
    {name: '隐藏', rows: [['hidden']], state: 'hidden'},
    {name: '一楼', rows: [['a']]},
    {name: 'A&B', rows: [['b']]},
  ]);

  it('are listed when they are visible and have data', async () => {
    expect((await readTableFile(file)).sheetNames).toEqual(['一楼', 'A&B']);
  });

  it('default to the first of those', async () => {
    expect(await readTableFile(file)).toMatchObject({
      sheetName: '一楼',
      rows: [{cells: [{text: 'a'}]}],
    });
  });

  it('are chosen by name', async () => {
    const table = await readTableFile(file, {sheetName: 'A&B'});
    expect(getTexts(table)).toEqual([['b']]);
  });

  it('are not substituted for an unknown name', async () => {
    await expect(
      readTableFile(file, {sheetName: '三楼'}),
    ).rejects.toMatchObject({code: 'sheetNotFound'});
  });

  it('are listed in the error when one is refused', async () => {
    const largeFile = createWorkbook([
      {name: '订单', rows: createNumberedRows(1001)},
      {name: '餐桌', rows: [['a']]},
    ]);
    await expect(readTableFile(largeFile)).rejects.toMatchObject({
      code: 'tooManyRows',
      sheetNames: ['订单', '餐桌'],
    });
  });
});

describe('a large workbook', () => {
  it('reads 1,000 rows of 20 long cells without a Worker', async () => {
    const rows = Array.from({length: 1000}, (_, rowIndex) =>
      Array.from(
        {length: 20},
        (__, index) => `https://order.example.cn/门店/${rowIndex}/${index}`,
      ),
    );
    const file = createWorkbook([{rows}]);
    const sheetBytes = unzipSync(file.bytes)['xl/worksheets/sheet0.xml'];

    expect(globalThis.Worker).toBeUndefined();
    expect(sheetBytes.length).toBeGreaterThan(WORKER_THRESHOLD_BYTES);
    expect(getTexts(await readTableFile(file))).toEqual(rows);
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];
    await readSheet(
      {rows: createNumberedRows(1000)},
      {onProgress: fraction => fractions.push(fraction)},
    );
    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  it('lets a timer run before it finishes', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await readSheet({rows: [['a']]});
    expect(onTimeout).toHaveBeenCalled();
  });

  it('is refused at the first row too many, before the rest is parsed', async () => {
    const sheet = {rows: createNumberedRows(2000), trailingXml: '</malformed>'};
    await expect(readSheet(sheet)).rejects.toMatchObject({code: 'tooManyRows'});
  });

  it('may have any number of rows of empty strings', async () => {
    const rows = [['a'], ...Array(2000).fill([''])];
    expect(getTexts(await readSheet({rows}))).toEqual([['a']]);
  });

  it('is refused when a small file inflates hugely', async () => {
    const file = createWorkbook([
      {rows: [['a']], trailingXml: ' '.repeat(13 * 1024 * 1024)},
    ]);
    expect(file.bytes.length).toBeLessThan(100 * 1024);
    await expect(readTableFile(file)).rejects.toMatchObject({
      code: 'contentTooLarge',
    });
  });

  it('is refused when a stray value is in its last cell', async () => {
    const trailingXml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    await expect(readSheet({rows: [['a']], trailingXml})).rejects.toMatchObject(
      {code: 'contentTooLarge'},
    );
  });
});
