import {Buffer} from 'buffer';
import {TNF} from '../framing';
import {containsPlaceholder} from '../placeholder';
import {createRawRecord, hasRecordType} from '../rawRecord';
import {decodeUtf8} from '../utf8';

const APP_TYPE = {tnf: TNF.external, name: 'android.com:pkg'};

export function isPackageName(text) {
  return /^[a-z]\w*(\.[a-z]\w*)+$/i.test(text);
}

function decode(rawRecord) {
  if (!hasRecordType(rawRecord, APP_TYPE)) {
    return null;
  }
  const packageName = decodeUtf8(rawRecord.payload);
  return isPackageName(packageName) || containsPlaceholder(packageName)
    ? {packageName}
    : null;
}

function encode({packageName}) {
  return createRawRecord(APP_TYPE, Buffer.from(packageName));
}

function update(rawRecord, {packageName}) {
  return {payload: Buffer.from(packageName)};
}

export default {
  decode,
  encode,
  update,
  getShareText: ({data}) => data.packageName,
};
