import {
  createRecord,
  decodeMessage,
  encodeMessage,
  getRecordSize,
  getShareText,
  getStoredSize,
} from '../../src/ndef';
import {TNF} from '../../src/ndef/framing';
import {formatHex, parseHex} from '../../src/utils/bytes';
import {createMessage, decodeRecord} from './foreignRecords';

const TEXT_PAYLOAD_OVERHEAD = 3;

function createTextRecord(payloadLength) {
  const text = 'a'.repeat(payloadLength - TEXT_PAYLOAD_OVERHEAD);
  return createRecord('text', {text, lang: 'zh'});
}

describe('framing', () => {
  test('no records encode to no bytes', () => {
    expect(encodeMessage([])).toHaveLength(0);
  });

  test.each(['', 'D00000', '900000500000'])('"%s" holds no records', hex => {
    expect(decodeMessage(parseHex(hex))).toEqual([]);
  });

  test('marks only the first and the last record', () => {
    const record = createRecord('url', {url: 'https://a'});
    expect(formatHex(encodeMessage([record, record, record]))).toBe(
      '910102550461' + '110102550461' + '510102550461',
    );
  });

  test('joins chunks, even inside a character', () => {
    const [record] = decodeMessage(parseHex('B1010454027A68E6' + '560002A999'));
    expect(record.data.text).toBe('橙');
  });

  test('ignores padding after the last record', () => {
    expect(decodeMessage(parseHex('D10102550461FE0000'))).toHaveLength(1);
  });

  test('writes a record of unknown type back with its ID', () => {
    const bytes = parseHex('DC030202613AFF01020304');
    expect(encodeMessage(decodeMessage(bytes))).toEqual(bytes);
  });

  test.each([
    ['a cut header', 'D1'],
    ['a cut payload', 'D101055504'],
    ['a 4 GB payload length', 'C101FFFFFFFF5504'],
    ['no begin flag', '510102550461'],
    ['no end flag', '910102550461'],
    ['an unfinished chunk', 'F10102550461'],
    ['a continuation without a first chunk', 'D6000161'],
    ['a continuation that has a type', 'B10102550461' + '5101015562'],
  ])('refuses %s as malformed', (description, hex) => {
    expect(() => decodeMessage(parseHex(hex))).toThrow(
      expect.objectContaining({code: 'malformed'}),
    );
  });

  test('an undecodable record does not affect the next one', () => {
    const records = decodeMessage(parseHex('9101025504FF' + '510102550461'));
    expect(records.map(({kind}) => kind)).toEqual(['unknown', 'url']);
  });

  test('an unknown record has no share text', () => {
    expect(getShareText(decodeRecord(TNF.media, 'image/png', [1]))).toBeNull();
  });
});

describe('Smart Poster', () => {
  const uriMessage = createMessage(TNF.wellKnown, 'U', [5], '10086');

  test('takes the kind of its URI', () => {
    expect(decodeRecord(TNF.wellKnown, 'Sp', uriMessage).kind).toBe('phone');
  });

  test('is unknown when its inner framing is broken', () => {
    expect(decodeRecord(TNF.wellKnown, 'Sp', [0xd1]).kind).toBe('unknown');
  });

  test('is unknown when nested 5,000 deep', () => {
    let message = uriMessage;
    for (let depth = 0; depth < 5000; depth++) {
      message = createMessage(TNF.wellKnown, 'Sp', message);
    }
    expect(decodeMessage(message)[0].kind).toBe('unknown');
  });
});

describe('size', () => {
  test.each([
    [254, 258],
    [255, 259],
    [256, 263],
  ])('a %i-byte payload makes a %i-byte record', (payloadLength, expected) => {
    expect(getRecordSize(createTextRecord(payloadLength))).toBe(expected);
  });

  test.each([
    [0, 3],
    [254, 257],
    [255, 260],
  ])('a %i-byte message takes %i bytes on a tag', (byteCount, expected) => {
    expect(getStoredSize(byteCount)).toBe(expected);
  });
});
