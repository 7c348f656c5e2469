import {TNF} from './framing';
import {getRawRecord, hasRecordType} from './rawRecord';
import {decodeUriRecord, URI_TYPE} from './uriRecord';
import {splitUrl} from './uriSyntax';

const NO_ACTION = {action: 'none', recordIndex: null};
const HANDOVER_SELECT_TYPE = {tnf: TNF.wellKnown, name: 'Hs'};
// The schemes that Apple documents, and the one that WeChat does.
const IOS_SCHEMES = [
  'http',
  'https',
  'mailto',
  'sms',
  'tel',
  'facetime',
  'facetime-audio',
  'x-hm',
  'weixin',
];
const ANDROID_OPENED_KINDS = ['url', 'phone', 'sms', 'email', 'contact'];

function getIosBehavior(records) {
  const rawRecords = records.map(getRawRecord);
  const recordIndex = rawRecords.findIndex(rawRecord =>
    hasRecordType(rawRecord, URI_TYPE),
  );
  if (recordIndex === -1 || records[recordIndex].kind === 'unknown') {
    return NO_ACTION;
  }
  const {scheme} = splitUrl(decodeUriRecord(rawRecords[recordIndex]));
  return IOS_SCHEMES.includes(scheme)
    ? {action: 'open', recordIndex}
    : NO_ACTION;
}

function getAndroidBehavior(records) {
  if (records.length === 0) {
    return NO_ACTION;
  }
  const findKindIndex = kind =>
    records.findIndex(record => record.kind === kind);

  const bluetoothIndex = findKindIndex('bluetooth');
  const isHandover = hasRecordType(
    getRawRecord(records[0]),
    HANDOVER_SELECT_TYPE,
  );
  if (bluetoothIndex === 0 || (isHandover && bluetoothIndex !== -1)) {
    return {action: 'open', recordIndex: bluetoothIndex};
  }
  const wifiIndex = findKindIndex('wifi');
  if (wifiIndex !== -1) {
    return {action: 'open', recordIndex: wifiIndex};
  }
  const appIndex = findKindIndex('androidApp');
  if (appIndex !== -1) {
    return {action: 'openApp', recordIndex: appIndex};
  }
  const [{kind, data}] = records;
  const isSchemeMissing = kind === 'url' && !splitUrl(data.url).scheme;
  const isOpened = ANDROID_OPENED_KINDS.includes(kind) && !isSchemeMissing;
  return {action: isOpened ? 'open' : 'show', recordIndex: 0};
}

/**
 * Predicts what each platform does on touching a tag with `records` when this
 * app is not open. Each side is `{action, recordIndex}`, where `action` is
 * 'open', 'openApp', 'show' or 'none'. docs/records.md gives the sources.
 */
export function getTapBehavior(records) {
  return {ios: getIosBehavior(records), android: getAndroidBehavior(records)};
}
