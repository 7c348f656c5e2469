import {screen} from '@testing-library/react-native';
import {createNdefTag} from '../../dev/tags/ndefTag';
import {encodeMessage} from '../../src/ndef';
import {launchApp, scanTag, tap} from './app';
import {addNamedTags} from './storage';

const CUSTOM_TAG_ID = 'custom';
export const CUSTOM_TAG_UID = '04C0FFEE000001';

/** Scans a tag that holds `records`. Every call uses the same UID by default. */
export async function scanRecords(phone, records, tagOptions) {
  const tag = createNdefTag({
    family: 'iso7816',
    uid: CUSTOM_TAG_UID,
    capacity: 16384,
    messageBytes: encodeMessage(records),
    ...tagOptions,
  });
  phone.simulator.setTag(CUSTOM_TAG_ID, tag);
  await scanTag(phone, CUSTOM_TAG_ID);
}

/** Starts the app on the Scan Result of `content`: a sample's id, or records. */
export async function openScanResult(content, settings) {
  const phone = await launchApp(settings);
  const scanContent = Array.isArray(content) ? scanRecords : scanTag;
  await scanContent(phone, content);
  return phone;
}

/** Starts the app on the Saved list of one tag for each of `names`, oldest first. */
export async function openSavedList(names, settings) {
  const phone = await launchApp(settings);
  await addNamedTags(phone.storage.savedTags, names);
  await tap(/^已保存/);
  return phone;
}

/** Returns the names of the mounted rows of the Saved list, from the top. */
export function getSavedNames() {
  return screen
    .queryAllByRole('button', {name: /条记录，/})
    .map(({props}) => props.accessibilityLabel.split('，')[0]);
}

export async function tapMenuItem(title) {
  await tap('更多操作');
  await tap(title);
}
