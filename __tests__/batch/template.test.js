import {
  fillRecords,
  findInvalidValue,
  getLargestStoredSize,
} from '../../src/batch';
import {PLACEHOLDER, hasPlaceholder} from '../../src/forms';
import {createRecord, encodeMessage} from '../../src/ndef';
import {createTextRecord} from '../support/storage';

const createUrlRecord = url => createRecord('url', {url});
const SMS_RECORD = createRecord('sms', {number: '10086', body: PLACEHOLDER});

test.each([
  ['a URL', createUrlRecord('https://example.cn/{n}'), true],
  ['full-width braces', createTextRecord('桌号｛n｝'), true],
  ['plain text', createTextRecord('n'), false],
  ['an SMS', SMS_RECORD, true],
])('detects whether there is a placeholder in %s', (_, record, expected) => {
  expect(hasPlaceholder([record])).toBe(expected);
});

test('fills every placeholder of a text literally', () => {
  expect(fillRecords([createTextRecord('{n} 和 ｛n｝')], '$& {n}')).toEqual([
    createTextRecord('$& {n} 和 $& {n}'),
  ]);
});

test('keeps records without a placeholder as they are', () => {
  const records = [{...createTextRecord('欢迎'), rawId: 'AQ=='}];

  expect(fillRecords(records, '1')).toEqual(records);
});

test.each([
  [
    'https://a.cn/?t={n}',
    '桌 1&a=$&',
    'https://a.cn/?t=%E6%A1%8C%201%26a%3D%24%26',
  ],
  ['https://{n}.a.cn', 'b.cn/', 'https://b.cn%2F.a.cn'],
  ['https://{n}', 'https://a.cn/?b=1&c=%20', 'https://a.cn/?b=1&c=%20'],
  ['https://{n}', 'https://a.cn/1', 'https://a.cn/1'],
  ['https://｛n｝', 'ｈｔｔｐ：//a。cn', 'http://a.cn'],
  ['https://{n}', 'weixin://dl/business', 'weixin://dl/business'],
  ['https://{n}', 'a.cn/1', 'https://a.cn/1'],
  ['https://{n}', 'a.cn:8080/1', 'https://a.cn:8080/1'],
  ['https://{n}', 'tel:110', 'tel:110'],
])('fills the URL %s with %s', (url, value, expectedUrl) => {
  expect(encodeMessage(fillRecords([createUrlRecord(url)], value))).toEqual(
    encodeMessage([createUrlRecord(expectedUrl)]),
  );
});

test('sizes a plan by the value with the most bytes', () => {
  const plan = {records: [createTextRecord('{n}')], values: ['abcde', '包间']};

  // TLV header 2, record header 4, language 3, text 6, terminator 1.
  expect(getLargestStoredSize(plan)).toBe(16);
});

test('names the first value that is not a whole link', () => {
  const records = [createUrlRecord('https://{n}')];

  expect(findInvalidValue({records, values: ['a.cn', '包间', '1']})).toEqual({
    value: '包间',
    message: expect.stringContaining('网址'),
  });
});

test('accepts any text as a value inside a URL', () => {
  const records = [createUrlRecord('https://a.cn/{n}')];

  expect(findInvalidValue({records, values: ['包 间']})).toBeNull();
});
