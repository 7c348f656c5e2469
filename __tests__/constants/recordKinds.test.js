import {
  getRecordCopyText,
  getRecordExportText,
  getRecordSearchText,
  getRecordSummary,
  getRecordTitle,
} from '../../src/constants/recordKinds';
import {createRecord} from '../../src/ndef';
import {decodeVcard} from '../ndef/foreignRecords';

const createLink = url => createRecord('url', {url});
const WIFI = createRecord('wifi', {
  ssid: '小橙咖啡',
  auth: 'wpa2',
  password: 'orange2027',
  hidden: false,
});
const EMAIL = createRecord('email', {
  to: 'a@example.cn',
  subject: '报修',
  body: '三楼',
});

describe('titles', () => {
  test.each([
    ['https://example.cn/menu', 'example.cn/menu'],
    [
      'https://order.example.cn/s/88213/t?code=7f3a91',
      'order.example.cn/…?code=7f3a91',
    ],
    [
      'https://a.cn/0123456789abcdef0123456789abcdef/',
      'a.cn/…9abcdef0123456789abcdef/',
    ],
    [
      'https://a-very-long-host-name.example.com.cn/tables/12',
      'a-very-long-host-n…/tables/12',
    ],
    [
      'weixin://dl/business/?appid=wx123456&path=table/12',
      'weixin://dl/…&path=table/12',
    ],
  ])('the summary of %s is %s', (url, expectedSummary) => {
    expect(getRecordSummary(createLink(url))).toBe(expectedSummary);
  });

  test.each([12, 24, 40])(
    'links that differ in the last character stay distinct at maxLength=%i',
    maxLength => {
      const [first, second] = [1, 2].map(number =>
        getRecordTitle(
          createLink(`https://example.cn/${'🍊/'.repeat(40)}${number}`),
          maxLength,
        ),
      );
      expect(first).not.toBe(second);
      expect(Array.from(first).length).toBeLessThanOrEqual(maxLength);
    },
  );

  test('text is truncated at the end, on one line', () => {
    const record = createRecord('text', {text: '欢迎光临\n请碰一碰点单'});
    expect(getRecordTitle(record, 7)).toBe('欢迎光临 请…');
  });
});

describe('search and export text', () => {
  test('search text has every value and no label', () => {
    expect(getRecordSearchText(EMAIL)).toBe('a@example.cn\n报修\n三楼');
  });

  test('export text labels every value', () => {
    expect(getRecordExportText(EMAIL)).toBe(
      '邮件：a@example.cn\n主题：报修\n正文：三楼',
    );
  });

  test('the export text of a link is the whole link', () => {
    const url = `https://example.cn/${'a'.repeat(100)}`;
    expect(getRecordExportText(createLink(url))).toBe(url);
  });

  test('neither has the Wi-Fi password', () => {
    expect(getRecordSearchText(WIFI)).toBe('小橙咖啡');
    expect(getRecordExportText(WIFI)).toBe('Wi-Fi · WPA2：小橙咖啡');
  });

  test('neither has the bytes of an unknown record', () => {
    const record = {...WIFI, kind: 'unknown', data: {}};
    expect(getRecordSearchText(record)).not.toContain('10 0E');
    expect(getRecordExportText(record)).not.toContain('10 0E');
  });
});

test('the export text of a contact labels each number and other property', () => {
  const record = decodeVcard(
    'FN:Ann\r\nTEL;WORK:111,8\r\nTEL;CELL:222\r\nBDAY:2000-01-01\r\nX-QQ:10001',
  );
  expect(getRecordExportText(record).split('\n')).toEqual([
    '名片：Ann',
    '工作电话：111 转 8',
    '手机：222',
    '生日：2000-01-01',
    'QQ：10001',
  ]);
});

test('Copy takes a WIFI: string with its password', () => {
  const text = 'WIFI:S:cafe;P:secret;;';

  expect(getRecordCopyText(createRecord('text', {text}))).toBe(text);
});
