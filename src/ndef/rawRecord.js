import {Buffer} from 'buffer';
import {TNF} from './framing';

export function getTypeName(type) {
  return String.fromCharCode.apply(null, type);
}

/** Returns a raw record with no ID. A record type is `{tnf, name}`. */
export function createRawRecord({tnf, name}, payload) {
  return {
    tnf,
    type: Buffer.from(name, 'latin1'),
    id: new Uint8Array(0),
    payload,
  };
}

/** Media and external types ignore case, and media types their parameters. */
export function hasRecordType(rawRecord, {tnf, name}) {
  if (rawRecord.tnf !== tnf) {
    return false;
  }
  const typeName = getTypeName(rawRecord.type);
  return tnf === TNF.wellKnown
    ? typeName === name
    : typeName.split(';')[0].trim().toLowerCase() === name;
}

/** Returns the JSON-safe raw fields that a record carries. */
export function getRawFields({tnf, type, id, payload}) {
  return {
    rawTnf: tnf,
    rawType: getTypeName(type),
    rawId: Buffer.from(id).toString('base64'),
    rawPayload: Buffer.from(payload).toString('base64'),
  };
}

export function getRawRecord({rawTnf, rawType, rawId, rawPayload}) {
  return {
    tnf: rawTnf,
    type: Buffer.from(rawType, 'latin1'),
    id: Buffer.from(rawId, 'base64'),
    payload: Buffer.from(rawPayload, 'base64'),
  };
}
