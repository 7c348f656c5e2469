import {createRecord} from '../../../src/ndef';
import {IS_IOS, doubleTap, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {openScanResult} from '../../support/reading';

const APP_URL = 'exampleapp://pay?amount=100';
// eslint-disable-next-line no-script-url
const SCRIPT_URL = 'javascript:alert(1)';
const PHONE = createRecord('phone', {number: '10086'});
const SMS = createRecord('sms', {number: '10086', body: 'a&b'});
const EMAIL = createRecord('email', {to: 'a@example.com', subject: 'Hi'});
const FACETIME = createRecord('facetime', {
  handle: 'a@example.com',
  audioOnly: false,
});

const openUrlResult = (url, settings) =>
  openScanResult([createRecord('url', {url})], settings);

test.each([
  ['拨打', PHONE, 'tel:10086'],
  ['发短信', SMS, `sms:10086${IS_IOS ? '&' : '?'}body=a%26b`],
  ['写邮件', EMAIL, 'mailto:a@example.com?subject=Hi'],
  ...(IS_IOS ? [['呼叫', FACETIME, 'facetime:a@example.com']] : []),
])('%s hands its URI to the system', async (label, record, url) => {
  const phone = await openScanResult([record]);

  await tap(label);

  expect(phone.getEvents('link')).toEqual([{url}]);
});

test('an action without a handler suggests copying', async () => {
  await openScanResult([PHONE], {hasUrlHandler: false});

  await tap('拨打');

  expectText('没有可以打开它的应用，可以先复制内容');
});

test('nothing opens without a tap', async () => {
  const phone = await openScanResult('allKinds');

  expectText('11 条记录');
  ['browser', 'link', 'contactForm', 'wifiRequest'].forEach(eventType =>
    expect(phone.getEvents(eventType)).toEqual([]),
  );
});

test('a double tap opens a link once', async () => {
  const phone = await openScanResult('url');

  await doubleTap('打开');

  expect(phone.getEvents('browser')).toHaveLength(1);
});

test('a link emphasises its real host, not its user name', async () => {
  await openUrlResult('https://bank.example.com@example.net/login');

  expectText('example.net');
});

test('a link to another app opens after a confirmation', async () => {
  const phone = await openUrlResult(APP_URL);
  await tap('打开');
  expect(phone.getEvents('link')).toEqual([]);

  await tap('继续打开');

  expect(phone.getEvents('link')).toEqual([{url: APP_URL}]);
});

test('a link to another app stays closed after a cancel', async () => {
  const phone = await openUrlResult(APP_URL);
  await tap('打开');

  await tap('取消');

  expect(phone.getEvents('link')).toEqual([]);
});

test('a blocked link is explained and has no Open button', async () => {
  await openUrlResult(SCRIPT_URL);

  expectText('这类链接可能不安全，橙签不会打开它。');
  expectNoButton('打开');
});

test('a blocked link has no QR code', async () => {
  await openUrlResult(SCRIPT_URL);

  expectNoButton('二维码');
});

test('a link without a scheme opens over HTTPS', async () => {
  const phone = await openUrlResult('www.example.com/menu');

  await tap('打开');

  expect(phone.getEvents('browser')).toEqual([
    {url: 'https://www.example.com/menu'},
  ]);
});

test('a blocked link can be copied', async () => {
  const phone = await openUrlResult(SCRIPT_URL);

  await tap('复制网址');

  expect(phone.getEvents('clipboard')).toEqual([{text: SCRIPT_URL}]);
});

if (!IS_IOS) {
  test('FaceTime has a hint instead of a button', async () => {
    await openScanResult([FACETIME]);

    expectText(/这部手机不支持 FaceTime/);
    expectNoButton('呼叫');
  });
}
