import {
  createRecord,
  encodeMessage,
  formatUri,
  getQrText,
  getShareText,
  splitUrl,
} from '../../src/ndef';
import {TNF} from '../../src/ndef/framing';
import {createPoster, decodeRecord, decodeUri} from './foreignRecords';

describe('decoding', () => {
  test.each([
    ['TEL://(010)%206552-9988', 'phone', {number: '01065529988'}],
    [
      'tel:%2B86-10-1234;ext=5;phone-context=a.cn',
      'phone',
      {number: '+86101234', extension: '5'},
    ],
    ['tel:1234,802', 'phone', {number: '1234', extension: '802'}],
    ['tel:1234;802', 'phone', {number: '1234', extension: '802'}],
    ['tel:1234 转 802', 'phone', {number: '1234', extension: '802'}],
    [
      'tel:010-55551234-802',
      'phone',
      {number: '01055551234', extension: '802'},
    ],
    ['tel:95588,,1,2#', 'phone', {number: '95588', extension: ',1,2#'}],
    ['tel:+86(0)101234', 'phone', {number: '+86101234'}],
    ['tel:0086-(0)10-1234', 'phone', {number: '0086101234'}],
    ['sms:+44%20(0)7700', 'sms', {number: '+447700', body: ''}],
    [
      'mailto:a@c.cn?bcc=b@c.cn&bcc=d@c.cn',
      'email',
      {to: 'a@c.cn', bcc: 'b@c.cn,d@c.cn'},
    ],
    ['tel:*100%23', 'phone', {number: '*100#'}],
    ['tel:1-800-FLOWERS', 'url', {url: 'tel:1-800-FLOWERS'}],
    ['sms:110;body=1+1', 'sms', {number: '110', body: '1+1'}],
    ['sms:110;?&body=hi', 'sms', {number: '110', body: 'hi'}],
    ['sms:110;phone-context=a.cn?body=hi', 'sms', {number: '110', body: 'hi'}],
    ['sms:110?body=100% & more', 'sms', {number: '110', body: '100% & more'}],
    ['sms:110?body=%D6%D0 %41', 'sms', {number: '110', body: '%D6%D0 A'}],
    ['sms:110,120', 'sms', {number: '110,120', body: ''}],
    ['sms:?body=hi', 'sms', {number: '', body: 'hi'}],
    ['smsto:110:at 9:30?', 'sms', {number: '110', body: 'at 9:30?'}],
    [
      'mailto:a+b@c.cn?cc=d@c.cn&SUBJECT=C++',
      'email',
      {to: 'a+b@c.cn', cc: 'd@c.cn', subject: 'C++'},
    ],
    [
      'mailto:?to=a%40c.cn&body=1%0D%0A2',
      'email',
      {to: 'a@c.cn', body: '1\n2'},
    ],
    [
      'facetime-audio://a@c.cn',
      'facetime',
      {handle: 'a@c.cn', audioOnly: true},
    ],
    ['https://a.cn/\n\0', 'url', {url: 'https://a.cn/'}],
    ['java\tscript:void(0)', 'unknown', {}],
    ['', 'unknown', {}],
  ])('reads %j as %s', (uri, kind, data) => {
    expect(decodeUri(uri)).toEqual(expect.objectContaining({kind, data}));
  });

  test('treats a reserved prefix code as no prefix', () => {
    expect(decodeRecord(TNF.wellKnown, 'U', [0x80], 'app:a').data.url).toBe(
      'app:a',
    );
  });

  test('reads an absolute URI from the type field', () => {
    expect(decodeRecord(TNF.absoluteUri, 'tel:110').data).toEqual({
      number: '110',
    });
  });
});

describe('containers', () => {
  test.each(['', 'U'])(
    'reads an absolute URI from the payload when the type is %j',
    type => {
      expect(decodeRecord(TNF.absoluteUri, type, 'https://a.cn').data).toEqual({
        url: 'https://a.cn',
      });
    },
  );

  test('reads the title of a poster in every language', () => {
    expect(createPoster('tel:110').data).toEqual({
      number: '110',
      posterTitle: '前台\nFront desk',
    });
  });
});

describe('getQrText', () => {
  /* eslint-disable no-script-url */
  test.each([
    ['url', {url: 'www.a.cn/menu'}, 'https://www.a.cn/menu'],
    ['url', {url: 'javascript:alert(1)'}, null],
    ['text', {text: ' JavaScript:alert(1)'}, null],
    ['text', {text: 'File: 报告\n第 2 页'}, 'File: 报告\n第 2 页'],
    ['text', {text: ''}, null],
  ])('of %s %j is %j', (kind, data, expected) => {
    expect(getQrText(createRecord(kind, data))).toBe(expected);
  });
  /* eslint-enable no-script-url */
});

describe('encoding', () => {
  test.each([
    ['https://a.cn', 0x04],
    ['https://www.a.cn', 0x02],
    ['urn:epc:id:1', 0x1e],
    ['weixin://dl', 0x00],
  ])('abbreviates %s with prefix code %i', (url, expectedCode) => {
    expect(encodeMessage([createRecord('url', {url})])[4]).toBe(expectedCode);
  });

  test.each([
    ['phone', {number: '+86110#'}, 'tel:+86110%23'],
    ['sms', {number: '110', body: ''}, 'sms:110'],
    ['sms', {number: '110', body: 'a&b +'}, 'sms:110?body=a%26b%20%2B'],
    ['sms', {number: '110', body: '\ud800'}, 'sms:110?body=%EF%BF%BD'],
    ['email', {to: 'a?bcc=b@c.cn'}, 'mailto:a%3Fbcc%3Db@c.cn'],
    ['email', {to: 'a@c.cn', body: '1\n2'}, 'mailto:a@c.cn?body=1%0D%0A2'],
    ['facetime', {handle: '+86110', audioOnly: true}, 'facetime-audio:+86110'],
    ['url', {url: 'https://a.cn/橙?q=%20%'}, 'https://a.cn/%E6%A9%99?q=%20%25'],
    ['url', {url: 'https://a.cn\\@b.cn'}, 'https://a.cn/@b.cn'],
  ])('formats %s %j as %s', (kind, data, expected) => {
    expect(formatUri(createRecord(kind, data))).toBe(expected);
  });

  test('shares a URL as written', () => {
    expect(getShareText(decodeUri('HTTPS://a.cn/橙'))).toBe('HTTPS://a.cn/橙');
  });
});

describe('splitUrl', () => {
  test('splits a URL around its host', () => {
    expect(splitUrl('HTTPS://a.cn:8080/b')).toEqual({
      scheme: 'https',
      prefix: 'HTTPS://',
      host: 'a.cn',
      suffix: ':8080/b',
    });
  });

  test.each([
    ['https://bank.cn:1@a@other.cn/', 'other.cn'],
    ['https://other.cn\\@bank.cn', 'other.cn'],
    ['https://other.cn#@bank.cn', 'other.cn'],
    ['https:\\\\/a.cn', 'a.cn'],
    ['http:a.cn', 'a.cn'],
    ['http://[::1]:80', '[::1]'],
    ['weixin://dl/business', 'dl'],
    ['mailto:a@c.cn', ''],
    ['file:///a', ''],
    ['a.cn/?next=https://b.cn', ''],
  ])('the host of %s is "%s"', (url, expected) => {
    expect(splitUrl(url).host).toBe(expected);
  });
});
