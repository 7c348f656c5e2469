import {strFromU8, unzipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {createWorkbook} from '../../src/export/workbook';
import {createRecord} from '../../src/ndef';
import {createTag, createTextRecord} from '../support/storage';

const WIFI_RECORD = createRecord('wifi', {
  ssid: '小橙咖啡',
  auth: 'wpa2',
  password: 'orange-secret',
});

function createSavedTag(overrides) {
  return createTag({
    name: '吧台',
    note: '',
    groupName: null,
    inspectedAt: null,
    inspectionResult: null,
    ...overrides,
  });
}

/** Resolves to the cells of the tag's row, by column title. */
async function exportRow(overrides) {
  const bytes = await createWorkbook([createSavedTag(overrides)]);
  const [
    {
      data: [titles, cells],
    },
  ] = await readXlsxFile(bytes.buffer);
  return Object.fromEntries(
    titles.map((title, index) => [title, cells[index]]),
  );
}

async function exportXml(overrides) {
  const files = unzipSync(await createWorkbook([createSavedTag(overrides)]));
  return Object.values(files)
    .map(bytes => strFromU8(bytes))
    .join('');
}

test('a row holds every field of its tag', async () => {
  const row = await exportRow({
    groupName: '一楼',
    note: '靠窗\n左侧',
    uid: '04A2241B2C3D80',
    chipName: 'FM11NT021',
    records: [
      createRecord('url', {url: 'https://example.cn/m?a=1&b=2'}),
      WIFI_RECORD,
    ],
    writable: false,
    locked: true,
    passwordScope: 'writesOnly',
    inspectionResult: 'changed',
    inspectedAt: new Date(2027, 0, 8, 9, 5).toISOString(),
  });

  expect(row).toEqual({
    名称: '吧台',
    分组: '一楼',
    备注: '靠窗\n左侧',
    UID: '04A2241B2C3D80',
    'UID（反序）': '803D2C1B24A204',
    'UID（十进制）': String(0x04a2241b2c3d80n),
    芯片: 'FM11NT021',
    内容: expect.stringMatching(
      /^https:\/\/example\.cn\/m\?a=1&b=2\n.*小橙咖啡$/,
    ),
    保护: '已锁定，写入需密码',
    巡检结果: '内容被改',
    巡检时间: '2027-01-08 09:05',
  });
});

test('a blank tag without a UID has empty cells', async () => {
  expect(await exportRow({uid: null, records: []})).toMatchObject({
    UID: null,
    'UID（十进制）': null,
    内容: null,
    保护: '无',
  });
});

test.each(['=1+1', '<b>', '007', '+86 138', '1-2', 'TRUE', '🍊 & "橙"'])(
  'the name %j comes out as typed',
  async name => {
    expect((await exportRow({name})).名称).toBe(name);
  },
);

test('a UID that looks like a number stays text', async () => {
  expect((await exportRow({uid: '04123456E12345'})).UID).toBe('04123456E12345');
});

test('no cell is a formula', async () => {
  expect(await exportXml({name: '=1+1'})).not.toMatch(/<f[ >]/);
});

test('the file holds no Wi-Fi password', async () => {
  const xml = await exportXml({records: [WIFI_RECORD]});

  expect(xml).toContain('小橙咖啡');
  expect(xml).not.toContain('orange-secret');
});

test("content is cut to Excel's cell limit", async () => {
  const row = await exportRow({
    records: [createTextRecord('🍊'.repeat(20000))],
  });

  expect(row.内容.length).toBeLessThanOrEqual(32767);
});

describe('the password in a WIFI: string', () => {
  const WIFI_TEXT = 'WIFI:S:cafe;T:WPA;P:orange-secret;;';

  test.each([
    ['a text record', {records: [createTextRecord(WIFI_TEXT)]}],
    ['a link record', {records: [createRecord('url', {url: WIFI_TEXT})]}],
    ['a name', {name: WIFI_TEXT}],
    ['a note', {note: WIFI_TEXT}],
  ])('is not exported from %s', async (_, overrides) => {
    const xml = await exportXml(overrides);

    expect(xml).toContain('WIFI:S:cafe');
    expect(xml).not.toContain('orange-secret');
  });
});
