import {Buffer} from 'buffer';
import {findCharset} from '../charset';
import {TNF} from '../framing';
import {
  createRawRecord,
  getRawRecord,
  getTypeName,
  hasRecordType,
} from '../rawRecord';
import {getShownProperties, readContact} from '../vcard/readContact';
import {convertToUtf8, encodeVcard, parseVcard} from '../vcard/syntax';
import {updateContact} from '../vcard/updateContact';

const VCARD_TYPE = {tnf: TNF.media, name: 'text/vcard'};
const READABLE_TYPES = [
  VCARD_TYPE,
  {tnf: TNF.media, name: 'text/x-vcard'},
  {tnf: TNF.media, name: 'text/directory'},
];
const EMPTY_CARD = parseVcard(
  Buffer.from('BEGIN:VCARD\r\nVERSION:3.0\r\nEND:VCARD\r\n'),
);

function parseRecord({type, payload}) {
  return parseVcard(payload, findCharset(getTypeName(type)));
}

function decode(rawRecord) {
  return READABLE_TYPES.some(type => hasRecordType(rawRecord, type))
    ? readContact(parseRecord(rawRecord))
    : null;
}

function encode(data) {
  const {card} = updateContact(EMPTY_CARD, data, data);
  return createRawRecord(VCARD_TYPE, encodeVcard(card));
}

function update(rawRecord, changes, data) {
  const {card, droppedProperties} = updateContact(
    parseRecord(rawRecord),
    changes,
    data,
  );
  return {payload: encodeVcard(card), droppedProperties};
}

/** Returns a UTF-8 vCard of exactly the properties that the app shows. */
function getShareText(record) {
  const card = parseRecord(getRawRecord(record));
  const lines = [
    'BEGIN:VCARD',
    `VERSION:${card.version}`,
    ...getShownProperties(card).map(property => convertToUtf8(card, property)),
    'END:VCARD',
  ];
  return `${lines.join('\r\n')}\r\n`;
}

export default {decode, encode, update, getShareText};
