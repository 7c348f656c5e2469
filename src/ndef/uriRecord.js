import {Buffer} from 'buffer';
import {concatBytes} from './concatBytes';
import {joinRecords, splitRecords, TNF} from './framing';
import {decodeTextRecord} from './kinds/text';
import {omitEmptyFields} from './optionalFields';
import {createRawRecord, hasRecordType} from './rawRecord';
import {URI_PREFIXES} from './uriPrefixes';
import {decodePaddedUtf8} from './utf8';

export const URI_TYPE = {tnf: TNF.wellKnown, name: 'U'};
const SMART_POSTER_TYPE = {tnf: TNF.wellKnown, name: 'Sp'};
const MAX_TYPE_LENGTH = 0xff;

/** Returns a URI record that abbreviates the longest possible prefix. */
function encodeUriRecord(uri) {
  const [prefix] = URI_PREFIXES.filter(candidate =>
    uri.startsWith(candidate),
  ).sort((left, right) => right.length - left.length);
  return createRawRecord(
    URI_TYPE,
    concatBytes([
      [URI_PREFIXES.indexOf(prefix)],
      Buffer.from(uri.slice(prefix.length)),
    ]),
  );
}

function decodeUriPayload(payload) {
  // Reserved prefix codes stand for no prefix.
  const prefix = URI_PREFIXES[payload[0]] ?? '';
  return (prefix + decodePaddedUtf8(payload.subarray(1))).trim();
}

function isUriRecord(rawRecord) {
  return hasRecordType(rawRecord, URI_TYPE);
}

/** Returns the records in a Smart Poster, without entering nested posters. */
function getPosterChildren(rawRecord) {
  return hasRecordType(rawRecord, SMART_POSTER_TYPE)
    ? splitRecords(rawRecord.payload)
    : [];
}

/** An absolute URI belongs in the type field, but some writers use the payload. */
function getAbsoluteUriFieldName({type}) {
  const isTypeUri = type.includes(':'.charCodeAt(0));
  return isTypeUri ? 'type' : 'payload';
}

/** Returns the URI of a URI, absolute URI or Smart Poster record, else ''. */
export function decodeUriRecord(rawRecord) {
  if (rawRecord.tnf === TNF.absoluteUri) {
    const bytes = rawRecord[getAbsoluteUriFieldName(rawRecord)];
    return decodePaddedUtf8(bytes.length > 0 ? bytes : rawRecord.type).trim();
  }
  const uriRecord = [rawRecord, ...getPosterChildren(rawRecord)].find(
    isUriRecord,
  );
  return uriRecord ? decodeUriPayload(uriRecord.payload) : '';
}

function replaceAbsoluteUri(rawRecord, uri) {
  const fieldName = getAbsoluteUriFieldName(rawRecord);
  const bytes = Buffer.from(uri);
  if (
    fieldName === 'payload' ||
    (bytes.length <= MAX_TYPE_LENGTH && uri.includes(':'))
  ) {
    return {[fieldName]: bytes};
  }
  const droppedProperties = rawRecord.payload.length > 0 ? ['uriPayload'] : [];
  return {...encodeUriRecord(uri), droppedProperties};
}

/** Returns the fields of `rawRecord` that change when its URI becomes `uri`. */
function replaceUri(rawRecord, uri) {
  if (rawRecord.tnf === TNF.absoluteUri) {
    return replaceAbsoluteUri(rawRecord, uri);
  }
  const {payload} = encodeUriRecord(uri);
  if (isUriRecord(rawRecord)) {
    return {payload};
  }
  const children = getPosterChildren(rawRecord);
  const uriChild = children.find(isUriRecord);
  return {
    payload: joinRecords(
      children.map(child => (child === uriChild ? {...child, payload} : child)),
    ),
  };
}

/** Returns the poster's title in every language that it has, one a line. */
function getPosterTitle(rawRecord) {
  return getPosterChildren(rawRecord)
    .map(child => decodeTextRecord(child)?.text)
    .filter(Boolean)
    .join('\n');
}

/**
 * Returns the codec of a kind whose `data` maps to and from a URI.
 *
 * @param {(uri: string) => object | null} parseUri
 * @param {(data: object) => string} formatUri
 * @param {(uri: string, changes: object, data: object) => string} updateUri
 *   Applies `changes` to `uri` and keeps the parts that `data` lacks.
 */
export function createUriCodec({parseUri, formatUri, updateUri}) {
  return {
    decode(rawRecord, uri) {
      const data = parseUri(uri);
      return (
        data && {
          ...data,
          ...omitEmptyFields({posterTitle: getPosterTitle(rawRecord)}),
        }
      );
    },
    encode: data => encodeUriRecord(formatUri(data)),
    update: (rawRecord, changes, data) =>
      replaceUri(
        rawRecord,
        updateUri(decodeUriRecord(rawRecord), changes, data),
      ),
    getShareText: ({data}) => formatUri(data),
    formatUri,
  };
}
