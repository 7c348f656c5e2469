import {Buffer} from 'buffer';
import {TNF} from '../framing';
import {omitEmptyFields} from '../optionalFields';
import {parsePhoneNumber} from '../phoneNumber';
import {createRawRecord, getRawRecord, hasRecordType} from '../rawRecord';
import {decodePaddedUtf8, isUtf8} from '../utf8';
import {
  escapeLine,
  escapeText,
  getComponents,
  getText,
  parseVcard,
} from '../vcard';

const VCARD_TYPE = {tnf: TNF.media, name: 'text/vcard'};
const READABLE_TYPES = [
  VCARD_TYPE,
  {tnf: TNF.media, name: 'text/x-vcard'},
  {tnf: TNF.media, name: 'text/directory'},
];
// Kana, Han and Hangul: scripts that put the family name first, with no space.
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Lower is better: PREF=1 to PREF=100, then unmarked values, then faxes. */
function getPreferenceRank({parameters}) {
  if (/\bFAX\b/.test(parameters)) {
    return 102;
  }
  const match = /\bPREF\b(?:=(\d+))?/.exec(parameters);
  return match ? Number(match[1] ?? 1) : 101;
}

function findProperty(properties, name) {
  return properties
    .filter(property => property.name === name && property.rawValue.trim())
    .sort(
      (left, right) => getPreferenceRank(left) - getPreferenceRank(right),
    )[0];
}

function formatName([family, given, middle, prefix, suffix]) {
  return CJK_CHARACTER.test(family + given)
    ? [family, middle, given].join('')
    : [prefix, given, middle, family, suffix].filter(Boolean).join(' ');
}

function decode(rawRecord) {
  if (!READABLE_TYPES.some(type => hasRecordType(rawRecord, type))) {
    return null;
  }
  const properties = parseVcard(rawRecord.payload);
  const getProperty = name => findProperty(properties, name);
  const telephone = getText(getProperty('TEL')).replace(/^tel:/i, '');
  const details = omitEmptyFields({
    phone: parsePhoneNumber(telephone) ?? telephone,
    email: getText(getProperty('EMAIL')),
    org: getComponents(getProperty('ORG')).filter(Boolean).join(' '),
    title: getText(getProperty('TITLE')),
    website: getText(getProperty('URL')),
  });
  const name =
    getText(getProperty('FN')) ||
    formatName(getComponents(getProperty('N'))) ||
    details.org ||
    details.phone ||
    details.email;
  return name ? {name, ...details} : null;
}

function formatVcard({name, phone, email, org, title, website}) {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    // Version 3.0 requires both N and FN.
    `N:${escapeText(name)}`,
    `FN:${escapeText(name)}`,
    phone && `TEL:${escapeLine(phone)}`,
    email && `EMAIL:${escapeText(email)}`,
    org && `ORG:${escapeText(org)}`,
    title && `TITLE:${escapeText(title)}`,
    website && `URL:${escapeLine(website)}`,
    'END:VCARD',
  ];
  return `${lines.filter(Boolean).join('\r\n')}\r\n`;
}

function encode(data) {
  return createRawRecord(VCARD_TYPE, Buffer.from(formatVcard(data)));
}

// The original vCard may hold properties that `data` has no field for.
function getShareText(record) {
  const {payload} = getRawRecord(record);
  return isUtf8(payload)
    ? decodePaddedUtf8(payload).replace(/^\ufeff/, '')
    : formatVcard(record.data);
}

export default {decode, encode, getShareText};
