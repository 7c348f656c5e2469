import {
  createCounterFields,
  createCounterSource,
  createTemplate,
  suggestCounterDetails,
  suggestPlaceholderColumnIndex,
  usesPlaceholder,
} from '../../../src/batch/writeSetup';
import {findFieldError} from '../../../src/forms/fields';
import {createRecord, encodeMessage} from '../../../src/ndef';
import {createTextRecord} from '../../support/storage';
import {
  createListMapping,
  createSource,
  fillRecords,
  listMessages,
  previewRows,
  previewSource,
} from '../../support/writeSetup';

const createUrlRecord = url => createRecord('url', {url});
const MINI_PROGRAM = 'weixin://dl/business/?t=';
const NUMBERED_LINK = createUrlRecord('https://a.cn/{n}');
const WHOLE_LINK = createUrlRecord('https://{n}');

test.each([
  ['a URL', NUMBERED_LINK, true],
  ['full-width braces', createTextRecord('桌号｛n｝'), true],
  ['plain text', createTextRecord('n'), false],
  ['an SMS', createRecord('sms', {number: '10086', body: '{n}'}), true],
])('detects whether there is a placeholder in %s', (_, record, expected) => {
  expect(usesPlaceholder(createListMapping([record]).templates)).toBe(expected);
});

test('fills every placeholder of a text literally', () => {
  const {records} = fillRecords([createTextRecord('{n} 和 ｛n｝')], '$& {n}');

  expect(records).toEqual([createTextRecord('$& {n} 和 $& {n}')]);
});

test.each([
  ['sms', {number: '10086', body: '桌 {n}'}, {body: '桌 07'}],
  ['contact', {name: '{n} 号管家'}, {name: '07 号管家'}],
  ['phone', {number: '138001380{n}'}, {number: '13800138007'}],
  [
    'wifi',
    {ssid: 'Room{n}', auth: 'wpa2', password: 'guest-{n}-ok', hidden: false},
    {ssid: 'Room07', password: 'guest-07-ok'},
  ],
])('fills the fields of a %s record', (kind, data, expectedData) => {
  const {records} = fillRecords([createRecord(kind, data)], '07');

  expect(records[0].data).toMatchObject(expectedData);
});

test.each([
  ['without a placeholder', {...createTextRecord('欢迎'), rawId: 'AQ=='}],
  [
    'of an unknown kind',
    {
      kind: 'unknown',
      data: {},
      rawTnf: 2,
      rawType: 'a/b',
      rawId: '',
      rawPayload: 'AQ==',
    },
  ],
])('keeps a record %s as it is', (_, record) => {
  expect(fillRecords([record], '1').records).toEqual([record]);
});

test.each([
  [
    'https://a.cn/?t={n}',
    '桌 1&a=$&',
    'https://a.cn/?t=%E6%A1%8C%201%26a%3D%24%26',
  ],
  [
    'https://a.cn/?to={n}',
    'https://b.cn',
    'https://a.cn/?to=https%3A%2F%2Fb.cn',
  ],
  ['https://{n}.a.cn', 'shop1', 'https://shop1.a.cn'],
  ['https://{n}', 'https://a.cn/?b=1&c=%20', 'https://a.cn/?b=1&c=%20'],
  ['https://｛n｝', 'ｈｔｔｐ：//a。cn', 'http://a.cn'],
  ['https://{n}', 'weixin://dl/business', 'weixin://dl/business'],
  ['https://{n}', 'a.cn/1', 'https://a.cn/1'],
  ['https://{n}', 'a.cn:8080/1', 'https://a.cn:8080/1'],
  ['https://{n}', 'tel:110', 'tel:110'],
  [`${MINI_PROGRAM}{n}`, 'a&b', `${MINI_PROGRAM}a%26b`],
  [`${MINI_PROGRAM}{n}`, `${MINI_PROGRAM}abc`, `${MINI_PROGRAM}abc`],
  [`${MINI_PROGRAM}{n}`, 'wxaurl.cn/abc', 'https://wxaurl.cn/abc'],
])('fills the URL %s with %s', (url, value, expectedUrl) => {
  const {records} = fillRecords([createUrlRecord(url)], value);

  expect(encodeMessage(records)).toEqual(
    encodeMessage([createUrlRecord(expectedUrl)]),
  );
});

test.each([
  ['https://{n}.a.cn', 'b.cn/'],
  ['https://{n}', '包间'],
  ['https://a.cn/{n}', ' '],
  [`${MINI_PROGRAM}{n}`, '#小程序://点餐/abc'],
])('the URL %s is invalid with %j', (url, value) => {
  expect(fillRecords([createUrlRecord(url)], value).problems).toMatchObject([
    {code: 'invalid', columnIndex: 0},
  ]);
});

test('sizes an item by its bytes on the tag', () => {
  // TLV header 2, record header 4, language 3, text 6, terminator 1.
  expect(fillRecords([createTextRecord('{n}')], '包间').byteCount).toBe(16);
});

test("in a table, {n} is the row's ordinal unless a column is chosen", () => {
  const rows = [['桌号'], ['A&1'], [''], ['B2']];
  const templates = [createTemplate('url', {values: {url: 'a.cn/{n}'}})];
  const listLinks = placeholderColumnIndex =>
    previewRows(rows, {templates, placeholderColumnIndex}).map(
      ({records}) => records[0].data.url,
    );

  expect(listLinks(null)).toEqual(['https://a.cn/1', 'https://a.cn/2']);
  expect(listLinks(0)).toEqual(['https://a.cn/A%261', 'https://a.cn/B2']);
});

describe('a counter', () => {
  test.each([
    ['9', ['9', '10']],
    ['009', ['009', '010']],
    ['90071992547409930', ['90071992547409930', '90071992547409931']],
  ])('counts from %j', (start, expectedValues) => {
    const {rows} = createCounterSource(start, 2);

    expect(rows.map(({cells}) => cells[0].text)).toEqual(expectedValues);
  });

  test.each([
    [' ０１ ', '2', undefined],
    ['', '1', 'start'],
    ['A1', '1', 'start'],
    ['-1', '1', 'start'],
    ['1', '0', 'count'],
    ['1', '1.5', 'count'],
    ['1', '1001', 'count'],
  ])('with start %j and count %j has an error in %s', (start, count, name) => {
    const {templates} = createListMapping([NUMBERED_LINK]);
    const fields = createCounterFields(templates, true);

    expect(findFieldError(fields, {start, count})?.field.name).toBe(name);
  });
});

describe('a pasted list', () => {
  function previewList(record, text) {
    const source = createSource([[text]]);
    const mapping = createListMapping([record]);
    const index = suggestPlaceholderColumnIndex(source, mapping.templates);
    return previewSource(source, {
      ...mapping,
      placeholderColumnIndex: index,
      details: suggestCounterDetails(source, index),
    });
  }

  test.each([
    ['blank lines and a BOM', '\ufeffA1\r\n\r\n\u3000A2\r'],
    ['tabs', 'A1\t\nA2\t一楼'],
    ['a header', '桌号\nA1\nA2'],
    ['quoted cells', '"A1"\n"A2"'],
    ['zero-width spaces', 'A\u200b1\n\u200bA2\u2060'],
    ['links beside the values', 'b.cn/1\tA1\nb.cn/2\tA2'],
  ])('with %s gives the clean values', (_, text) => {
    const items = previewList(createTextRecord('{n}'), text);

    expect(
      items.map(({name, records}) => [name, records[0].data.text]),
    ).toEqual([
      ['A1', 'A1'],
      ['A2', 'A2'],
    ]);
  });

  test('gives a whole-link record its column of links', () => {
    const [item] = previewList(WHOLE_LINK, '一店\ta.cn/1\n二店\ta.cn/2');

    expect(item).toMatchObject({
      name: '',
      records: [{data: {url: 'https://a.cn/1'}}],
    });
  });

  test('repeats a link that differs only by its scheme being left out', () => {
    const items = previewList(WHOLE_LINK, 'a.cn/1\nhttps://a.cn/1');

    expect(listMessages(items)).toEqual([undefined, '和第 1 行的网址相同']);
  });

  test('does not name tags after values that are too long for a name', () => {
    const [item] = previewList(NUMBERED_LINK, 'a'.repeat(41));

    expect(item).toMatchObject({name: '', problems: []});
  });
});
