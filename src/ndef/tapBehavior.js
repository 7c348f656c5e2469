import {getRawRecord, hasRecordType} from './rawRecord';
import {URI_TYPE} from './uriRecord';

const NO_ACTION = {action: 'none', recordIndex: null};
// Android offers the message to these handlers, in order, before any app.
const ANDROID_PRIORITY_ACTIONS = [
  ['bluetooth', 'open'],
  ['wifi', 'open'],
  ['androidApp', 'openApp'],
];
const ANDROID_OPENED_KINDS = ['url', 'phone', 'sms', 'email', 'contact'];

function getIosBehavior(records) {
  const recordIndex = records.findIndex(record =>
    hasRecordType(getRawRecord(record), URI_TYPE),
  );
  return recordIndex === -1 || records[recordIndex].kind === 'unknown'
    ? NO_ACTION
    : {action: 'open', recordIndex};
}

function getAndroidBehavior(records) {
  if (records.length === 0) {
    return NO_ACTION;
  }
  for (const [kind, action] of ANDROID_PRIORITY_ACTIONS) {
    const recordIndex = records.findIndex(record => record.kind === kind);
    if (recordIndex !== -1) {
      return {action, recordIndex};
    }
  }
  const isOpened = ANDROID_OPENED_KINDS.includes(records[0].kind);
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
