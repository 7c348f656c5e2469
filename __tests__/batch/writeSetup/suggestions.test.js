import {BUSINESS_CARD_ROWS, RESTAURANT_ROWS} from '../../../dev/sampleTables';
import {
  findDelimiterHint,
  findSplitNameHint,
  suggestGroupName,
  suggestMapping,
  suggestTemplate,
  validateMapping,
} from '../../../src/batch/writeSetup';
import {createSource, previewRows} from '../../support/writeSetup';

const LINK_ROWS = [
  ['大厅 01', 'a.cn/1'],
  ['大厅 02', 'a.cn/2'],
];
const WIFI_ROWS = [
  ['Hotel-801', 'sunny801day'],
  ['Hotel-802', 'sunny802day'],
];
const CARD_ROWS = [
  [
    ...['王芳', '13800138001', 'wf@example.cn', '青禾科技有限公司'],
    ...['销售经理', 'wangfang88', '杭州市西湖区文三路 1 号'],
  ],
  [
    ...['李伟', '13800138002', 'lw@example.cn', '青禾科技有限公司'],
    ...['工程师', 'liwei_hz', '杭州市西湖区文三路 1 号'],
  ],
];

/** Returns the name, the note and each record's kind and data, for the first row. */
function describeFirstItem(rows) {
  const [{name, note, records}] = previewRows(rows);
  return {name, note, records: records?.map(({kind, data}) => [kind, data])};
}

const addHeader = (header, rows) =>
  header ? [header.split(','), ...rows] : rows;

test.each([
  '名称,网址',
  '桌号,点餐链接',
  '位置,地址',
  'Name,URL',
  'Table,Link',
  '',
])('names and links under the header %j need no setting', header => {
  expect(describeFirstItem(addHeader(header, LINK_ROWS))).toEqual({
    name: '大厅 01',
    note: '',
    records: [['url', {url: 'https://a.cn/1'}]],
  });
});

test.each([
  '姓名,手机,邮箱,公司,职位,微信,地址',
  '*姓名,手机号码（必填）,电子邮件,单位名称,职务,微信号,公司地址',
  'Full Name,Mobile,E-mail,Company,Job Title,WeChat,Address',
  'Name,Phone,Email Address,Company Name,Title,WeChat ID,Address',
  '',
])('business cards under the header %j need no setting', header => {
  const {name, records} = describeFirstItem(addHeader(header, CARD_ROWS));

  expect(name).toBe('王芳');
  expect(records).toEqual([
    [
      'contact',
      expect.objectContaining({
        name: '王芳',
        phone: '13800138001',
        email: 'wf@example.cn',
        org: '青禾科技有限公司',
        title: '销售经理',
        wechat: 'wangfang88',
        address: '杭州市西湖区文三路 1 号',
      }),
    ],
  ]);
});

test.each([
  'Wi-Fi 名称,Wi-Fi 密码',
  '名称,密码',
  'SSID,Password',
  'Network,Key',
  '无线名称,密钥',
  'WiFi,PW',
  'WiFi Name,WiFi Key',
  '',
])('networks under the header %j need no setting', header => {
  expect(describeFirstItem(addHeader(header, WIFI_ROWS)).records).toEqual([
    [
      'wifi',
      {ssid: 'Hotel-801', auth: 'wpa2', password: 'sunny801day', hidden: false},
    ],
  ]);
});

test.each(['门店,小程序链接', 'Name,Link', ''])(
  'mini-program links under the header %j get the WeChat record',
  header => {
    const rows = [
      ['一店', 'weixin://dl/business/?t=abc'],
      ['二店', 'https://wxaurl.cn/def'],
    ];

    expect(describeFirstItem(addHeader(header, rows)).records).toEqual([
      ['url', {url: 'weixin://dl/business/?t=abc'}],
      ['androidApp', {packageName: 'com.tencent.mm'}],
    ]);
  },
);

test('a further column becomes the note', () => {
  expect(describeFirstItem(RESTAURANT_ROWS)).toMatchObject({
    name: '大厅 01',
    note: '一楼',
  });
});

test('a column of row numbers is not the name', () => {
  const rows = LINK_ROWS.map((cells, index) => [index + 1, ...cells]);

  expect(describeFirstItem(rows).name).toBe('大厅 01');
});

test('blank cells of a business card leave its row valid', () => {
  const rows = BUSINESS_CARD_ROWS.map(cells => cells.map(cell => cell ?? ''));

  expect(previewRows(rows).filter(({problem}) => problem)).toEqual([]);
});

test("a business card's remark stays off the tag", () => {
  const {note, records} = describeFirstItem([
    ['姓名', '手机', '备注'],
    ['王芳', '13800138001', '下月离职'],
  ]);

  expect(note).toBe('下月离职');
  expect(records[0][1].note).toBeUndefined();
});

test('a fax number is labelled, and is not the preferred number', () => {
  const {records} = describeFirstItem([
    ['姓名', '传真', '手机'],
    ['王芳', '010-55550000', '13800138001'],
  ]);

  expect(records[0][1]).toEqual({
    name: '王芳',
    phone: '13800138001',
    phone2: '01055550000',
    phone2Label: 'fax',
  });
});

test.each([
  ['First Name,Last Name,Phone', true],
  ['姓,名,手机', true],
  ['名字,部门,手机', false],
])('the header %j gets advice about split names: %s', (header, hasHint) => {
  const source = createSource(addHeader(header, [['a', 'b', '13800138001']]));

  expect(Boolean(findSplitNameHint(source))).toBe(hasHint);
});

test('links stay links beside a person to call', () => {
  const {records} = describeFirstItem([
    ['门店名称', '联系人', '电话', '点餐链接'],
    ['一店', '王芳', '13800138001', 'a.cn/1'],
  ]);

  expect(records).toEqual([['url', {url: 'https://a.cn/1'}]]);
});

test('a password is never the name or the note', () => {
  const rows = [
    ['网址', '密码'],
    ['a.cn/1', 'secret-1'],
  ];

  expect(describeFirstItem(rows)).toMatchObject({name: '', note: ''});
});

test('an unknown column of a Wi-Fi table that may be a password is not the note', () => {
  const source = createSource([
    ['房间', 'WiFi 名称', '暗号'],
    ['801', 'Hotel-801', 'sunny801day'],
  ]);

  expect(suggestMapping(source).details.columnIndexes).toEqual({name: 0});
});

test('an account beside a password is the network name', () => {
  const rows = [
    ['账号', '房间', 'WiFi 密码'],
    ['Hotel-801', '一号房', 'sunny801day'],
  ];

  expect(describeFirstItem(rows)).toMatchObject({
    name: '一号房',
    records: [['wifi', {ssid: 'Hotel-801'}]],
  });
});

test.each([
  ['wifi', ['Hotel-801', '13800138001'], ['Hotel-802', '13800138002']],
  [
    'wifi',
    ['801 房', 'Hotel-801', 'sunny.day'],
    ['802 房', 'Hotel-802', 'rainy802'],
  ],
  ['wifi', ['小橙咖啡', 'Cafe@2027'], ['小橙茶室', 'Cafe@2028']],
  ['contact', ['王芳', '13800138001'], ['李伟', '13800138002']],
  ['contact', ['Anna Lee', 'anna@example.cn'], ['Bo Chen', 'bo@example.cn']],
  ['phone', ['13800138001'], ['13800138002']],
  ['text', ['展品一', '青铜鼎'], ['展品二', '白玉杯']],
])('without a header, rows are taken for %s: %j', (formKind, ...rows) => {
  expect(suggestMapping(createSource(rows)).templates).toMatchObject([
    {formKind},
  ]);
});

test('an added record takes the columns that suit it', () => {
  const template = suggestTemplate('sms', createSource(CARD_ROWS));

  expect(template.columnIndexes).toEqual({number: 1});
});

test('a required field without a source is named', () => {
  const templates = [suggestTemplate('bluetooth', createSource(LINK_ROWS))];

  expect(validateMapping({templates})).toContain('蓝牙地址');
});

test.each([
  ['大厅 01,https://a.cn/1', true],
  ['王芳 13800138001', true],
  ['https://a.cn/1,2345678901', false],
  ['欢迎光临，请碰一碰点单', false],
  ['Welcome to the exhibition', false],
])('the line %j gets advice about delimiters: %s', (line, hasHint) => {
  expect(Boolean(findDelimiterHint(createSource([[line]])))).toBe(hasHint);
});

test.each([
  [{fileName: '餐桌.XLSX', titles: ['点餐清单']}, '餐桌'],
  [{fileName: '工作簿1.xlsx', titles: ['点餐清单']}, '点餐清单'],
  [{fileName: 'document:1042'}, expect.stringMatching(/^\d+年\d+月\d+日$/)],
  [{titles: ['表'.repeat(50)]}, `${'表'.repeat(39)}…`],
])('the group for %j has a valid name', (input, expectedName) => {
  expect(suggestGroupName(input)).toEqual(expectedName);
});
