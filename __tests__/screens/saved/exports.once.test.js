import {Buffer} from 'buffer';
import {strFromU8, unzipSync} from 'fflate';
import {MAX_CARD_COUNT} from '../../../src/export/cards';
import {createRecord} from '../../../src/ndef';
import {launchApp, tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {
  importNamedTags,
  openLibrary,
  searchLibrary,
  selectRows,
  tapLibraryAction,
} from '../../support/library';
import {tapMenuItem} from '../../support/reading';

const WIFI_RECORD = createRecord('wifi', {
  ssid: '店',
  auth: 'wpa2',
  password: '12345678',
});
const ENTRIES = [
  {name: '桌 10', groupName: '餐桌'},
  {name: '桌 2', groupName: '餐桌'},
  {name: '前台'},
];
const NAME_PATTERN = /桌 \d+|前台/g;

const getSharedBytes = ({device}) => device.settings.pickedFile.bytes;
const getPrintedNames = phone =>
  Buffer.from(getSharedBytes(phone)).toString().match(NAME_PATTERN);

function getExportedNames(phone) {
  const files = unzipSync(getSharedBytes(phone));
  return strFromU8(files['xl/sharedStrings.xml']).match(NAME_PATTERN);
}

describe('the workbook', () => {
  test.each([
    ['all tags', () => {}, ['前台', '桌 2', '桌 10']],
    ['the open group', () => tap('餐桌 2'), ['桌 2', '桌 10']],
    ['the matches of a search', () => searchLibrary('前'), ['前台']],
    ['the selected rows', () => selectRows(['桌 10']), ['桌 10']],
  ])('holds %s', async (_, narrowList, expectedNames) => {
    const phone = await openLibrary(ENTRIES);
    await narrowList();

    await tapLibraryAction('导出表格');

    expect(getExportedNames(phone)).toEqual(expectedNames);
  });

  test('reports a failed read', async () => {
    const phone = await openLibrary(ENTRIES);
    phone.libraries.sqlite.failStatements(/FROM saved_tags/);

    await tapLibraryAction('导出表格');

    expectText('没能导出表格，请重试');
  });
});

describe('the PDF', () => {
  test('has a card for each tag of the open group', async () => {
    const phone = await openLibrary(ENTRIES);
    await tap('餐桌 2');

    await tapLibraryAction('打印');

    expect(getPrintedNames(phone)).toEqual(['桌 2', '桌 10']);
  });

  test('can be made for one tag from its detail', async () => {
    const phone = await openLibrary(ENTRIES);
    await tap(/^前台，/);

    await tapMenuItem(/^打印/);

    expect(getPrintedNames(phone)).toEqual(['前台']);
  });

  test('is not made when the warning about Wi-Fi passwords is cancelled', async () => {
    const phone = await openLibrary([{name: '前台', records: [WIFI_RECORD]}]);
    await tapLibraryAction('打印');
    expectText('1 张的二维码包含 Wi-Fi 密码。');

    await tap('取消');

    expect(phone.getEvents('print')).toEqual([]);
  });

  test('skips a blank tag after saying so', async () => {
    const phone = await openLibrary([
      {name: '桌 1', records: []},
      {name: '前台'},
    ]);
    await tapLibraryAction('打印');
    expectText(/^另有 1 个标签是空白的/);

    await tap('生成 PDF');

    expect(getPrintedNames(phone)).toEqual(['前台']);
  });

  test('is refused when no tag has content', async () => {
    await openLibrary([{records: []}]);

    await tapLibraryAction('打印');

    expectText('没有可以打印的内容');
  });

  test('is refused above the card limit', async () => {
    await importNamedTags(await launchApp(), MAX_CARD_COUNT + 1);
    await tap(/^已保存/);

    await tapLibraryAction('打印');

    expectText('一次最多打印 1000 个标签');
  });

  test('reports a failed rendering', async () => {
    const phone = await openLibrary(ENTRIES);
    jest
      .spyOn(phone.libraries.print, 'printToFileAsync')
      .mockRejectedValue(new Error('PdfNotRenderedException'));

    await tapLibraryAction('打印');

    expectText('没能生成 PDF，请重试');
  });
});
