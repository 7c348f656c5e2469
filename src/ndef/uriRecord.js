import {Buffer} from 'buffer';
import {concatBytes} from './concatBytes';
import {splitRecords, TNF} from './framing';
import {createRawRecord, hasRecordType} from './rawRecord';
import {decodePaddedUtf8} from './utf8';

export const URI_TYPE = {tnf: TNF.wellKnown, name: 'U'};
const SMART_POSTER_TYPE = {tnf: TNF.wellKnown, name: 'Sp'};

// The index is the prefix code of the NFC Forum URI record type.
const URI_PREFIXES = [
  '',
  'http://www.',
  'https://www.',
  'http://',
  'https://',
  'tel:',
  'mailto:',
  'ftp://anonymous:anonymous@',
  'ftp://ftp.',
  'ftps://',
  'sftp://',
  'smb://',
  'nfs://',
  'ftp://',
  'dav://',
  'news:',
  'telnet://',
  'imap:',
  'rtsp://',
  'urn:',
  'pop:',
  'sip:',
  'sips:',
  'tftp:',
  'btspp://',
  'btl2cap://',
  'btgoep://',
  'tcpobex://',
  'irdaobex://',
  'file://',
  'urn:epc:id:',
  'urn:epc:tag:',
  'urn:epc:pat:',
  'urn:epc:raw:',
  'urn:epc:',
  'urn:nfc:',
];

/** Returns a URI record that abbreviates the longest possible prefix. */
export function encodeUriRecord(uri) {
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

/** Returns the URI of a URI, absolute URI or Smart Poster record, else ''. */
export function decodeUriRecord(rawRecord) {
  if (hasRecordType(rawRecord, URI_TYPE)) {
    return decodeUriPayload(rawRecord.payload);
  }
  if (rawRecord.tnf === TNF.absoluteUri) {
    return decodePaddedUtf8(rawRecord.type).trim();
  }
  if (hasRecordType(rawRecord, SMART_POSTER_TYPE)) {
    // A poster's URI is a direct child, so nested posters are never entered.
    const uriRecord = splitRecords(rawRecord.payload).find(child =>
      hasRecordType(child, URI_TYPE),
    );
    return uriRecord ? decodeUriPayload(uriRecord.payload) : '';
  }
  return '';
}

/** Returns the codec of a kind whose `data` maps to and from a URI. */
export function createUriCodec({parseUri, formatUri}) {
  return {
    decode: (rawRecord, uri) => parseUri(uri),
    encode: data => encodeUriRecord(formatUri(data)),
    getShareText: ({data}) => formatUri(data),
    formatUri,
  };
}
