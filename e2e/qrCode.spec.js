const {expect, test} = require('./support/fixtures');
const {readQrCode} = require('./support/qrCode');

const MAX_QR_BYTE_COUNT = 1465;

test('the densest QR code decodes on the smallest screen', async ({phone}) => {
  await phone.launch({screenSize: '320×568'});
  await phone.scan('densestQrCode');

  await phone.tap('二维码');

  await expect
    .poll(async () => Buffer.byteLength((await readQrCode(phone)) ?? ''))
    .toBe(MAX_QR_BYTE_COUNT);
});
