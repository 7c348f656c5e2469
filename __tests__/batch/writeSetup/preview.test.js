import {
  correctRow,
  createCorrectionFields,
  createCounterSource,
  createPreviewItem,
  createPreviewItems,
  createTableSource,
  createTemplate,
  createWritePlan,
  reviewItems,
  suggestMapping,
  summarizeItems,
  validateRowCount,
} from '../../../src/batch/writeSetup';
import {parsePastedTable} from '../../../src/table';
import {createTextRecord} from '../../support/storage';
import {
  createListMapping,
  createSource,
  listMessages,
  previewRows,
  previewSource,
} from '../../support/writeSetup';

const LINK_HEADER = ['名称', '网址'];
const WIFI_HEADER = ['SSID', '密码', '加密方式'];
const CARD_HEADER = ['姓名', '电话'];

const previewLinks = (links, acceptedCodes) =>
  previewRows(
    [LINK_HEADER, ...links.map((link, index) => [`桌 ${index}`, link])],
    {},
    acceptedCodes,
  );
const createLongLink = length => `a.cn/${'x'.repeat(length)}`;

describe('cells', () => {
  test.each([
    [LINK_HEADER, ['桌 1', ''], '缺少网址'],
    [LINK_HEADER, ['桌 1', 'a,cn/1'], /^请输入完整的网址/],
    [LINK_HEADER, ['#N/A', 'a.cn/1'], /^名称：表格里这一格是错误值/],
    [
      LINK_HEADER,
      ['\x1b[31m桌 1', 'a.cn/1'],
      /^名称：这一格里有看不见的控制字符/,
    ],
    [
      ['网址', '备注'],
      ['a.cn/1', '靠窗\x07'],
      /^备注：这一格里有看不见的控制字符/,
    ],
    [CARD_HEADER, ['王\x9b芳', '110'], /^姓名：这一格里有看不见的控制字符/],
    [CARD_HEADER, ['王芳', '1.38E+10'], /^电话：数字已被表格软件省略/],
    [CARD_HEADER, ['合计', '27600276003'], '像是表格的合计'],
    [CARD_HEADER, ['制表人：李伟', ''], '像是表格的说明'],
    [CARD_HEADER, ['王芳', '138o0'], /^电话：号码只能包含数字/],
    [WIFI_HEADER, ['Cafe', '', 'WPA2'], '缺少密码。没有密码请填“无”'],
    [WIFI_HEADER, ['Cafe', 'latte', 'WEP'], /^安全性只能是/],
    [WIFI_HEADER, ['Cafe ', 'latte123', ''], '网络名称的开头或结尾有空格'],
  ])('under %j, the row %j is marked', (header, cells, message) => {
    const validCells = ['Shop', header === CARD_HEADER ? '110' : 'a.cn/2222'];

    expect(previewRows([header, cells, validCells])[0].problem.message).toMatch(
      message,
    );
  });

  test.each([
    [
      CARD_HEADER,
      [' 王\u200b芳 ', '１３８ 0013-8001'],
      {name: '王芳', phone: '13800138001'},
    ],
    [CARD_HEADER, ['"王\n芳"', '110'], {name: '王 芳'}],
    [
      CARD_HEADER,
      ['王芳', '010-5555 转 802'],
      {phone: '0105555', phoneExtension: '802'},
    ],
    [
      CARD_HEADER,
      ['王芳', '0755-86013388－8021'],
      {phone: '075586013388', phoneExtension: '8021'},
    ],
    [CARD_HEADER, ['王芳', '13,800,138,001.00'], {phone: '13800138001'}],
    [WIFI_HEADER, ['Cafe', 'latte123', 'WPA/WPA2-PSK'], {auth: 'wpa2'}],
    [WIFI_HEADER, ['Cafe', 'latte123', 'WPA3-SAE'], {auth: 'wpa3'}],
    [WIFI_HEADER, ['Cafe', '', '开放'], {auth: 'open'}],
    [WIFI_HEADER, ['Cafe', '无', ''], {auth: 'open'}],
    [['名称', '内容'], ['甲', '{n}'], {text: '{n}'}],
  ])('under %j, the row %j is repaired', (header, cells, expectedData) => {
    expect(previewRows([header, cells])[0].records[0].data).toMatchObject(
      expectedData,
    );
  });

  test('a name over 40 characters is marked', () => {
    const rows = [
      LINK_HEADER,
      ...['甲', '乙', '丙'.repeat(41)].map(name => [name, `a.cn/${name}`]),
    ];

    expect(previewRows(rows)[2].problem.message).toMatch(/^名称最多 40 个/);
  });

  test('a link field takes the hyperlink behind a caption', () => {
    const cells = [{text: '点餐', linkTarget: 'https://a.cn/1'}];
    const source = createTableSource({rows: [{rowNumber: 1, cells}]}, false);

    const [{records}] = previewSource(source, suggestMapping(source));

    expect(records[0].data.url).toBe('https://a.cn/1');
  });

  test('a problem in an unused column leaves the row valid', () => {
    const rows = [
      ['名称', '网址', '密码'],
      ['桌 1', 'a.cn/1', '#REF!'],
    ];

    expect(listMessages(previewRows(rows))).toEqual([undefined]);
  });

  test('a repeated header is no item', () => {
    const rows = [LINK_HEADER, ['甲', 'a.cn/1'], LINK_HEADER, ['乙', 'a.cn/2']];

    expect(previewRows(rows).map(({row}) => row.rowNumber)).toEqual([2, 4]);
  });

  test('1,001 rows are refused once the header is switched off', () => {
    const links = Array.from({length: 1000}, (_, index) => `a.cn/${index}`);
    const table = parsePastedTable(['网址', ...links].join('\n'));

    expect(validateRowCount(createTableSource(table, true))).toBeUndefined();
    expect(validateRowCount(createTableSource(table, false))).toMatch(
      /1000 行/,
    );
  });
});

describe('repeated content', () => {
  test('names the first row that has it', () => {
    expect(
      listMessages(previewLinks(['a.cn/1', 'a.cn/2', 'https://a.cn/1'])),
    ).toEqual([undefined, undefined, '和第 2 行的网址相同']);
  });

  test.each([
    ['A.cn/1', 'HTTPS://a.CN/1', true],
    ['a.cn', 'a.cn/', true],
    ['a.cn/x', 'a.cn/X', false],
    ['myapp://Room', 'MYAPP://Room', true],
    ['myapp://Room', 'myapp://room', false],
  ])('%s and %s are the same link: %s', (link, otherLink, isRepeated) => {
    const [, item] = previewLinks([link, otherLink]);

    expect(item.problem?.code).toBe(isRepeated ? 'repeated' : undefined);
  });

  test('is not marked once the user accepts it', () => {
    const items = previewLinks(['a.cn/1', 'a.cn/1'], ['repeated']);

    expect(listMessages(items)).toEqual([undefined, undefined]);
  });

  test('is not marked when its first row is skipped', () => {
    const source = createSource([['a.cn/1'], ['a.cn/1']]);
    const mapping = suggestMapping(source);
    const items = source.rows.map((row, index) => ({
      ...createPreviewItem(row, mapping),
      isSkipped: index === 0,
    }));

    expect(reviewItems(items, mapping)[1].problem).toBeUndefined();
  });

  test('is not marked when every value is fixed', () => {
    const templates = [createTemplate('url', {values: {url: 'a.cn'}})];

    const items = previewRows([['甲'], ['乙']], {templates});

    expect(listMessages(items)).toEqual([undefined, undefined]);
  });
});

test.each([
  [['a.cn/1', 'a.cn/2'], '2 个都能写进 NTAG213。'],
  [
    ['a.cn/1', '', 'a.cn/2'],
    '1 行有问题，会先跳过。其余 2 个都能写进 NTAG213。',
  ],
  [
    ['a.cn/1', createLongLink(200)],
    '2 个都能写进 NTAG215，NTAG213 装不下其中 1 个。',
  ],
  [
    [createLongLink(900), 'a.cn/1'],
    '1 行有问题，会先跳过。其余 1 个能写进 NTAG213。',
  ],
  [[createLongLink(900)], /^没有可以写入的行/],
])('summarises preview %#', (links, expectedText) => {
  expect(summarizeItems(previewLinks(links)).text).toMatch(expectedText);
});

test('an accepted oversized item is written, with a warning', () => {
  const items = previewLinks([createLongLink(900)], ['oversized']);

  expect(summarizeItems(items).text).toMatch('要用比 NTAG216 更大的标签');
});

describe('a correction', () => {
  const source = createSource([CARD_HEADER, ['#N/A', '1.38E+10']]);
  const mapping = suggestMapping(source);
  const [row] = source.rows;

  test('shows each message beside its own cell', () => {
    const values = {column0: '王芳', column1: '1.38E+10'};

    const messages = createCorrectionFields(row, source, mapping).map(field =>
      field.validate(values[field.name], values),
    );

    expect(messages).toEqual([
      undefined,
      expect.stringContaining('省略了位数'),
    ]);
  });

  test('makes the row valid', () => {
    const values = {column0: '王芳', column1: '13800138001'};

    const item = createPreviewItem(correctRow(row, mapping, values), mapping);

    expect(item).toMatchObject({name: '王芳', problems: []});
  });
});

describe('the plan', () => {
  const group = {name: '门店餐桌'};

  test('has only the rows to be written, each with the password scope', () => {
    const items = previewLinks(['a.cn/1', '', 'a.cn/1', 'a.cn/2']);

    const plan = createWritePlan(
      items,
      {shouldSave: true, group},
      {passwordScope: 'writesOnly', shouldOverwrite: true},
    );

    expect(plan).toMatchObject({
      groupName: '门店餐桌',
      options: {contentPolicy: 'overwrite', passwordAction: 'set'},
      items: [
        {name: '桌 0', passwordScope: 'writesOnly'},
        {name: '桌 3', passwordScope: 'writesOnly'},
      ],
    });
  });

  test('creates no group when the tags are not saved', () => {
    const plan = createWritePlan(previewLinks(['a.cn']), {
      shouldSave: false,
      group,
    });

    expect(plan).toMatchObject({groupName: null, options: {shouldSave: false}});
  });
});

describe('a long preview', () => {
  const {rows} = createCounterSource('1', 200);
  const mapping = createListMapping([createTextRecord('{n}')]);

  test('reports its progress', async () => {
    const fractions = [];

    await createPreviewItems(rows, mapping, {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('stops when it is aborted', async () => {
    const controller = new AbortController();

    const items = await createPreviewItems(rows, mapping, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(items).toHaveLength(50);
  });
});
