import {screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {createRecord} from '../../src/ndef';
import {
  createPhone,
  getButton,
  scanTag,
  startApp,
  swipeLeft,
  tap,
} from '../support/app';
import {expectText} from '../support/assertions';
import {getSavedNames, openSavedList, openScanResult} from '../support/reading';

test('acceptance check 1: a fresh install shows the guide, then no saved tags', async () => {
  await startApp(await createPhone());
  expectText('这样扫描标签');

  await tap('知道了');
  await tap('已保存 0 个标签');

  expectText('还没有保存的标签');
  expect(getButton('扫描')).toBeOnTheScreen();
});

test('acceptance check 2: a scanned URL opens in the in-app browser', async () => {
  const phone = await openScanResult('url');
  expectText('网址');

  await tap('打开');

  expect(phone.getEvents('browser')).toEqual([{url: 'https://example.com'}]);
});

test('acceptance check 3: the QR code of a Wi-Fi record encodes the network', async () => {
  const network = {ssid: '小橙咖啡', auth: 'wpa2', password: 'orange2027'};
  await openScanResult([createRecord('wifi', network)]);

  await tap('二维码');

  expect(screen.getByRole('img', {name: '二维码图片'})).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    'WIFI:S:小橙咖啡;T:WPA;P:orange2027;;',
  );
});

test('acceptance check 4: replacing a duplicate leaves one entry', async () => {
  const phone = await openScanResult('url');
  await tap('保存');
  await tap('返回');
  await scanTag(phone, 'url');
  await tap('保存');
  expect(getButton('两个都保留')).toBeOnTheScreen();

  await tap('替换已有的');

  expect(getSavedNames()).toEqual(['example.com']);
});

test('acceptance check 5: a swipe and a confirmation empty the list', async () => {
  await openSavedList(['前台']);

  await swipeLeft(/^前台，/);
  await tap('删除前台');
  await tap('删除');

  expectText('还没有保存的标签');
});

test('acceptance check 12: scanning and saving work in airplane mode', async () => {
  await openScanResult('url', {isAirplaneMode: true});

  await tap('保存');

  expect(getSavedNames()).toEqual(['example.com']);
});
