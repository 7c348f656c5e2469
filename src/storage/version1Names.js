// Version 1 did not store whether a name was typed. This file repeats its
// naming rules to recognize the automatic names, so it must not follow later
// changes to record titles.
import {truncateText} from '../utils/text';
import {getDefaultTagName} from './names';

const NAME_LENGTH = 40;
const BATCH_SEPARATOR = ' · ';
const SCHEME_PATTERN = /^https?:\/\//i;

const TITLE_GETTERS = new Map(
  Object.entries({
    url: ({url}) => String(url).replace(SCHEME_PATTERN, ''),
    text: ({text}) => text,
    wifi: ({ssid}) => ssid,
    contact: ({name}) => name,
    phone: ({number}) => number,
    sms: ({number}) => number,
    email: ({to}) => to,
    facetime: ({handle}) => handle,
    bluetooth: ({mac, deviceName}) => deviceName || mac,
    androidApp: ({packageName}) =>
      packageName === 'com.tencent.mm' ? '微信' : packageName,
  }),
);

function getAutomaticName(records) {
  const record = records.find(({kind}) => kind !== 'unknown') ?? records[0];
  if (!record) {
    return '空白标签';
  }
  const title = TITLE_GETTERS.get(record.kind)?.(record.data) ?? record.rawType;
  const line = String(title)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return truncateText(line, NAME_LENGTH);
}

/**
 * Returns the version 2 `{name, isNameTyped}` of a tag that version 1 named.
 *
 * @param {string} name
 * @param {import('../ndef').TagRecord[]} version1Records With version 1's `data`.
 * @param {import('../ndef').TagRecord[]} records The same records, decoded again.
 */
export function upgradeVersion1Name(name, version1Records, records) {
  const automaticName = getAutomaticName(version1Records);
  const isBatchName = value =>
    name === truncateText(value + BATCH_SEPARATOR + automaticName, NAME_LENGTH);
  // The value of a batch of whole links is the link, as it was pasted.
  const links = version1Records
    .filter(({kind}) => kind === 'url')
    .map(({data}) => String(data.url))
    .flatMap(url => [url, url.replace(SCHEME_PATTERN, '')]);
  if (name === automaticName || links.some(isBatchName)) {
    return {name: getDefaultTagName(records), isNameTyped: false};
  }
  // Any other batch name stays until its content changes. It counts as typed
  // when only its value distinguishes the tag from the rest of its batch.
  const [value] = name.split(BATCH_SEPARATOR);
  const isDefault =
    name.includes(BATCH_SEPARATOR) &&
    isBatchName(value) &&
    getDefaultTagName(records).includes(value);
  return {name, isNameTyped: !isDefault};
}
