import fc from 'fast-check';
import {getRecordExportText} from '../../src/constants/recordKinds';
import {
  createRecord,
  decodeMessage,
  encodeMessage,
  getQrText,
  getRecordSize,
  getTapBehavior,
  splitUrl,
} from '../../src/ndef';
import {DATA_ARBITRARIES, PROPERTY_OPTIONS} from '../support/recordArbitraries';

const FUZZ_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 1000};

const validRecords = fc.array(
  fc.oneof(
    ...Object.entries(DATA_ARBITRARIES).map(([kind, arbitrary]) =>
      arbitrary.map(data => createRecord(kind, data)),
    ),
  ),
  {minLength: 1, maxLength: 3},
);
// Random bytes rarely pass framing; corrupted valid messages reach the codecs.
const corruptedMessage = fc
  .tuple(
    validRecords,
    fc.array(fc.tuple(fc.nat(), fc.nat(255)), {maxLength: 4}),
  )
  .map(([records, mutations]) => {
    const bytes = encodeMessage(records);
    for (const [offset, value] of mutations) {
      bytes[offset % bytes.length] = value;
    }
    return bytes;
  });

/** Returns no records for a malformed message and rethrows any other error. */
function decodeUnlessMalformed(bytes) {
  try {
    return decodeMessage(bytes);
  } catch (error) {
    if (error.code !== 'malformed') {
      throw error;
    }
    return [];
  }
}

test.each(Object.keys(DATA_ARBITRARIES))('%s round-trips', kind => {
  fc.assert(
    fc.property(DATA_ARBITRARIES[kind], data => {
      const record = createRecord(kind, data);
      expect(decodeMessage(encodeMessage([record]))).toEqual([record]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary bytes give records or malformed', () => {
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), corruptedMessage), bytes => {
      expect(decodeUnlessMalformed(bytes)).toBeInstanceOf(Array);
    }),
    FUZZ_OPTIONS,
  );
});

test('a decoded message re-encodes to the same records', () => {
  fc.assert(
    fc.property(corruptedMessage.map(decodeUnlessMalformed), records => {
      expect(decodeMessage(encodeMessage(records))).toEqual(records);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['getQrText', records => records.map(getQrText)],
  ['getRecordExportText', records => records.map(getRecordExportText)],
  ['getTapBehavior', getTapBehavior],
])('%s accepts whatever was decoded', (name, processRecords) => {
  fc.assert(
    fc.property(corruptedMessage.map(decodeUnlessMalformed), records => {
      expect(() => processRecords(records)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

test('record sizes add up to the message size', () => {
  fc.assert(
    fc.property(validRecords, records => {
      const total = records.reduce(
        (sum, record) => sum + getRecordSize(record),
        0,
      );
      expect(encodeMessage(records)).toHaveLength(total);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the parts of a split URL join to the input', () => {
  const unit = fc.constantFrom('https:', 'app:', ...'/\\@:[]?#a. ');
  fc.assert(
    fc.property(fc.string({unit}), url => {
      const {prefix, host, suffix} = splitUrl(url);
      expect(prefix + host + suffix).toBe(url);
    }),
    FUZZ_OPTIONS,
  );
});
