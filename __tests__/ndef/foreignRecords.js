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
