import {screen} from '@testing-library/react-native';
import {doubleTap, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {openScanResult} from '../../support/reading';
import {MAX_QR_BYTE_COUNT, createRecord} from '../../../src/ndef';
import {createTextRecord} from '../../support/storage';

async function openQrCode(content, settings) {
  const phone = await openScanResult(content, settings);
  await tap('二维码');
  return phone;
}

test('Share opens the share sheet once with a PNG, even on a double tap', async () => {
  const phone = await openQrCode('url');

  await doubleTap('分享');

  expect(phone.getEvents('share')).toEqual([
    {
      filename: expect.stringMatching(/^chengqian-qr.*\.png$/),
      type: 'image/png',
    },
  ]);
});

test('Save image adds it to the photo library once, even on a double tap', async () => {
  const phone = await openQrCode('url');

  await doubleTap('保存图片');

  expect(phone.getEvents('savedImage')).toHaveLength(1);
  expectText('已保存到相册');
});

test('Save image explains a denied permission', async () => {
  await openQrCode('url', {isPermissionDenied: true});

  await tap('保存图片');

  expectText('需要相册权限');
});

test.each([
  ['分享', '没能分享图片，请重试'],
  ['保存图片', '没能保存图片，请重试'],
])('%s reports a failed capture', async (label, message) => {
  const phone = await openQrCode('url');
  jest
    .spyOn(phone.libraries.viewShot, 'captureRef')
    .mockRejectedValue(new Error('no snapshot'));

  await tap(label);

  expectText(message);
});

test('warns that the code contains a Wi-Fi password', async () => {
  await openQrCode([
    createRecord('wifi', {ssid: 'Cafe', auth: 'wpa2', password: 'orange2027'}),
  ]);

  expectText('二维码包含 Wi-Fi 密码');
});

test('draws the longest content that a camera can decode', async () => {
  await openQrCode([createTextRecord('a'.repeat(MAX_QR_BYTE_COUNT))]);

  expect(screen.getByRole('img', {name: '二维码图片'})).toBeOnTheScreen();
});

test('offers Copy for content that is one byte too long', async () => {
  const text = 'a'.repeat(MAX_QR_BYTE_COUNT + 1);
  const phone = await openQrCode([createTextRecord(text)]);
  expectText('内容太长，放不进二维码');
  expectNoButton('分享');

  await tap('复制内容');

  expect(phone.getEvents('clipboard')).toEqual([{text}]);
});
