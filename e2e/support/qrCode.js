const jsQR = require('jsqr');
const {PNG} = require('pngjs');

/** Resolves to the text that a camera would read off the QR screen. */
async function readQrCode(phone) {
  const screenshot = await phone.getControl('img', '二维码图片').screenshot();
  const {data, width, height} = PNG.sync.read(screenshot);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

module.exports = {readQrCode};
