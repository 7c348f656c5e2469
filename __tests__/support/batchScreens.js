import {completePlan} from '../../src/batch/model';
import {createSettings} from '../../src/storage/settings';
import {IS_IOS, MEMBER, advanceTime, createPhone, startApp, tap} from './app';
import {cancelNfcSession} from './writingDevice';

// Longer than a few tags take, with a removal or a new iOS sheet among them.
const SERIES_DELAY_MS = 6000;

/**
 * Starts the app on a stored batch and opens it from Home. `createPlan(phone)`
 * may also prepare tags and entries. No tag is presented yet.
 */
export async function openStoredBatch(createPlan, settings) {
  const phone = await createPhone({...MEMBER, ...settings});
  await createSettings(phone.libraries.settingsStore).markGuideSeen();
  await phone.storage.batch.start(completePlan(await createPlan(phone)));
  phone.simulator.presentTags([]);
  await startApp(phone);
  await tap(/^继续/);
  return phone;
}

/** Presents `tagIds` in turn to a running batch. */
export async function presentTags(phone, tagIds) {
  phone.simulator.presentTags(tagIds);
  await advanceTime(SERIES_DELAY_MS);
}

/** Taps the button `name`, which starts the batch, and presents `tagIds`. */
export async function tapAndPresent(phone, name, tagIds) {
  phone.simulator.presentTags([]);
  await tap(name);
  await presentTags(phone, tagIds);
}

/** On iOS the system sheet covers the app's own button. */
export function pauseBatch(phone) {
  return IS_IOS ? cancelNfcSession(phone) : tap(/^(暂停|查看结果)$/);
}
