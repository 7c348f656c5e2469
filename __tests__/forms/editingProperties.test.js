import fc from 'fast-check';
import {
  RECORD_FORMS,
  editRecord,
  getEditValues,
  isFieldVisible,
  isTextField,
  validateEditValues,
} from '../../src/forms';
import {createRecord, decodeMessage, encodeMessage} from '../../src/ndef';
import {TNF} from '../../src/ndef/framing';
import {parseHex} from '../../src/utils/bytes';
import {
  createPoster,
  decodeCredential,
  decodeRecord,
  decodeUri,
  decodeVcard,
} from '../ndef/foreignRecords';
import {DATA_ARBITRARIES, PROPERTY_OPTIONS} from '../support/recordArbitraries';

const OPTIONS = {...PROPERTY_OPTIONS, numRuns: 600};
const GBK_TEXT = [0xd6, 0xd0, 0xce, 0xc4];
const FOREIGN_RECORDS = [
  createPoster('https://a.cn'),
  createPoster('sms:110&body=%D6%D0'),
  decodeUri('www.a.cn/a b'),
  decodeUri('tel:+86(0)10-5555;ext=8;phone-context=a.cn'),
  decodeUri('smsto:110:at 9:30'),
  decodeUri('mailto:?to=a@c.cn&cc=b@c.cn&body=100% & more&subject=%D6%D0'),
  decodeRecord(TNF.absoluteUri, '', 'facetime://110'),
  decodeRecord(TNF.wellKnown, 'T', parseHex('82656E0041')),
  decodeRecord(TNF.media, 'text/plain;charset=gbk', GBK_TEXT),
  decodeRecord(
    TNF.media,
    'application/vnd.bluetooth.le.oob',
    parseHex('081B06050403020101020841'),
  ),
  decodeCredential({
    authentication: 0x22,
    encryption: 0x0c,
    ssid: GBK_TEXT,
    key: 'f'.repeat(64),
  }),
  decodeCredential({authentication: 0x10, encryption: 0x08}),
  decodeCredential({authentication: 0x01, encryption: 0x01, key: 'latte123'}),
  decodeVcard('ORG:Acme;Sales\r\nTEL:ask Ann\r\nBDAY:2000-01-01'),
  decodeVcard(
    'VERSION:2.1\r\nN;CHARSET=GBK:',
    GBK_TEXT,
    ';A\r\nTEL;WORK:111 x8\r\nTEL;CELL;PREF:222\r\nNOTE:',
    GBK_TEXT,
  ),
  decodeVcard(
    'VERSION:4.0\r\nFN:Ann Lee\r\nN:Lee;Ann;;;\r\na.TEL;VALUE=uri:tel:111;ext=8\r\na.X-ABLabel:Desk\r\nADR:;;1 Main St;Springfield;;;\r\nPHOTO:data:image/png;base64,AA\r\n AA',
  ),
  decodeRecord(
    TNF.media,
    'text/x-vcard;charset=gbk',
    'FN:',
    GBK_TEXT,
    '\nTITLE:',
    GBK_TEXT,
  ),
];

const recordArbitrary = fc
  .tuple(
    fc.oneof(
      fc.constantFrom(...FOREIGN_RECORDS),
      fc
        .constantFrom(...Object.keys(DATA_ARBITRARIES))
        .chain(kind =>
          DATA_ARBITRARIES[kind].map(data => createRecord(kind, data)),
        ),
    ),
    fc.constantFrom('', 'MA=='),
  )
  .map(([record, rawId]) => ({...record, rawId}));

/** Returns the fields that both `record`'s form shows and `otherData` has. */
function getChangeableFields(record, otherData) {
  const values = getEditValues(record);
  return RECORD_FORMS[record.kind].fields.filter(
    field =>
      field.name in otherData &&
      isFieldVisible(field, values) &&
      // A series has no gaps, and `auth` decides whether there is a password.
      (!/^(?:phone|email)2$/.test(field.name) ||
        values[field.name.slice(0, -1)]) &&
      field.name !== 'auth',
  );
}

/** A record and a valid new value for one field, taken from other data of its kind. */
const editArbitrary = recordArbitrary
  .chain(record =>
    fc
      .tuple(DATA_ARBITRARIES[record.kind], fc.nat())
      .map(([otherData, number]) => {
        const fields = getChangeableFields(record, otherData);
        const field = fields[number % fields.length];
        const value =
          field.repair?.(otherData[field.name]) ?? otherData[field.name];
        return {record, change: {[field.name]: value}};
      }),
  )
  .filter(
    ({record, change}) =>
      !validateEditValues(record, change, {isLiteral: true}),
  );

test('unchanged values return the same record', () => {
  fc.assert(
    fc.property(recordArbitrary, record => {
      expect(editRecord(record, getEditValues(record)).record).toBe(record);
    }),
    PROPERTY_OPTIONS,
  );
});

test('editing one field changes no other field or record', () => {
  fc.assert(
    fc.property(
      recordArbitrary,
      editArbitrary,
      recordArbitrary,
      (first, {record, change}, last) => {
        const values = {...getEditValues(record), ...change};
        const message = encodeMessage([
          first,
          editRecord(record, values).record,
          last,
        ]);

        const [newFirst, newRecord, newLast] = decodeMessage(message);

        expect([newFirst, newLast]).toEqual([first, last]);
        expect(newRecord.rawId).toBe(record.rawId);
        expect(newRecord.data).toEqual({...record.data, ...change});
      },
    ),
    OPTIONS,
  );
});

test('invalid text still gives a record for the size estimate', () => {
  fc.assert(
    fc.property(
      recordArbitrary,
      fc.nat(),
      fc.string({unit: 'binary'}),
      (record, number, text) => {
        const fields = RECORD_FORMS[record.kind].fields.filter(isTextField);
        const {name} = fields[number % fields.length];
        expect(() =>
          encodeMessage([editRecord(record, {[name]: text}).record]),
        ).not.toThrow();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
