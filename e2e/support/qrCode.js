const jsQR = require('jsqr');
const {PNG} = require('pngjs');

/** Returns the text of the QR code in `pngBytes`, if it has one. */
function decodeQrCode(pngBytes) {
  const {data, width, height} = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Resolves to the text decoded from a screenshot of the QR image. */
async function readQrCode(phone) {
  return decodeQrCode(await phone.getControl('img', '二维码图片').screenshot());
}

module.exports = {decodeQrCode, readQrCode};
