import {createRecord} from '../../../src/ndef';
import {TNF} from '../../../src/ndef/framing';
import {parseHex} from '../../../src/utils/bytes';
import {decodeRecord} from '../foreignRecords';

const MAC = '01:02:03:04:05:06';
const ADDRESS_HEX = '060504030201';

function decodePayload(hex) {
  return decodeRecord(
    TNF.media,
    'application/vnd.bluetooth.ep.oob',
    parseHex(hex),
  );
}

test('writes the length, the reversed address and the complete name', () => {
  expect(createRecord('bluetooth', {mac: MAC, deviceName: 'A'})).toEqual(
    decodePayload(`0B00${ADDRESS_HEX}020941`),
  );
});

test('prefers the complete name to the shortened one', () => {
  expect(
    decodePayload(`0F00${ADDRESS_HEX}02084103094142`).data.deviceName,
  ).toBe('AB');
});

test.each([
  ['truncated', '090941'],
  ['not UTF-8', '0309D6D0'],
])('omits a name that is %s', (description, fieldHex) => {
  expect(decodePayload(`0C00${ADDRESS_HEX}${fieldHex}`).data).toEqual({
    mac: MAC,
  });
});

test('a payload without a whole address is unknown', () => {
  expect(decodePayload('08000605').kind).toBe('unknown');
});

describe('Low Energy', () => {
  const decodeLowEnergy = hex =>
    decodeRecord(TNF.media, 'application/vnd.bluetooth.le.oob', parseHex(hex));

  test('reads the address and name in any order', () => {
    expect(decodeLowEnergy(`020941081B${ADDRESS_HEX}01`).data).toEqual({
      mac: MAC,
      deviceName: 'A',
      isLowEnergy: true,
    });
  });

  test('a payload without an address is unknown', () => {
    expect(decodeLowEnergy('020941').kind).toBe('unknown');
  });
});
