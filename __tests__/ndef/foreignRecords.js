import {Buffer} from 'buffer';
import {decodeMessage} from '../../src/ndef';
import {joinRecords, TNF} from '../../src/ndef/framing';

/** Returns a one-record message. Each payload part is a string or bytes. */
export function createMessage(tnf, type, ...payloadParts) {
  const payload = Buffer.concat(payloadParts.map(part => Buffer.from(part)));
  return joinRecords([
    {tnf, type: Buffer.from(type), id: Buffer.alloc(0), payload},
  ]);
}

export function decodeRecord(tnf, type, ...payloadParts) {
  return decodeMessage(createMessage(tnf, type, ...payloadParts))[0];
}

export function decodeUri(uri) {
  return decodeRecord(TNF.wellKnown, 'U', [0], uri);
}

/** Returns a Smart Poster with an action and two titles. */
export function createPoster(uri) {
  const createChild = (type, payload) => ({
    tnf: TNF.wellKnown,
    type: Buffer.from(type),
    id: [],
    payload: Buffer.from(payload),
  });
  const children = joinRecords([
    createChild('act', [0]),
    createChild('U', `\0${uri}`),
    createChild('T', '\x02zh前台'),
    createChild('T', '\x02enFront desk'),
  ]);
  return decodeRecord(TNF.wellKnown, 'Sp', children);
}

export function decodeVcard(...bodyParts) {
  return decodeRecord(
    TNF.media,
    'text/vcard',
    'BEGIN:VCARD\r\n',
    ...bodyParts,
    '\r\nEND:VCARD',
  );
}

/** Returns a WSC attribute of type 0x10`typeByte`. */
export function createAttribute(typeByte, value) {
  const bytes = Buffer.from(value);
  return [0x10, typeByte, 0, bytes.length, ...bytes];
}

/** Returns a Wi-Fi record with a vendor extension, followed by `trailingBytes`. */
export function decodeCredential({
  ssid = 'Cafe',
  key = '',
  authentication,
  encryption,
  trailingBytes = [],
}) {
  const credential = [
    ...createAttribute(0x27, key),
    ...createAttribute(0x0f, [0, encryption]),
    ...createAttribute(0x49, 'vendor'),
    ...createAttribute(0x45, ssid),
    ...createAttribute(0x03, [0, authentication]),
  ];
  return decodeRecord(
    TNF.media,
    'application/vnd.wfa.wsc',
    createAttribute(0x0e, credential),
    trailingBytes,
  );
}

/** Returns the payload of `record` with one character for each byte. */
export function getPayloadText({rawPayload}) {
  return Buffer.from(rawPayload, 'base64').toString('latin1');
}
