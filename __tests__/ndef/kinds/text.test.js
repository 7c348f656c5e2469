import {createRecord, encodeMessage} from '../../../src/ndef';
import {TNF} from '../../../src/ndef/framing';
import {formatHex, parseHex} from '../../../src/utils/bytes';
import {decodeRecord} from '../foreignRecords';

function decodeTextPayload(hex) {
  return decodeRecord(TNF.wellKnown, 'T', parseHex(hex));
}

test('writes UTF-8 with zh as the default language', () => {
  const bytes = encodeMessage([createRecord('text', {text: '橙'})]);
  expect(formatHex(bytes)).toBe('D1010654027A68E6A999');
});

test.each([
  ['a big-endian BOM', '827A68FEFF6A59'],
  ['a little-endian BOM', '827A68FFFE596A'],
  ['no BOM', '827A686A59'],
])('reads UTF-16 with %s', (description, hex) => {
  expect(decodeTextPayload(hex).data).toEqual({text: '橙', lang: 'zh'});
});

test.each([
  ['no status byte', ''],
  ['a language longer than the payload', '057A68'],
  ['GBK bytes', '027A68D6D0CEC4'],
  ['an odd number of UTF-16 bytes', '827A686A'],
  ['a lone surrogate', '827A68D83D'],
])('text with %s is unknown', (description, hex) => {
  expect(decodeTextPayload(hex).kind).toBe('unknown');
});

test.each([
  ['text/plain', 'E6A999'],
  ['Text/Plain; charset="GBK"', 'B3C8'],
  ['text/plain;charset=utf-16', 'FFFE596A'],
])('reads the media type %s', (type, hex) => {
  expect(decodeRecord(TNF.media, type, parseHex(hex)).data.text).toBe('橙');
});
