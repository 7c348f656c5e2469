import {advanceTime, enterText, tap} from './app';
import {deployStickers} from './batch';
import {launchMemberApp} from './writing';
import {RECONNECT_DELAY_MS} from './writingDevice';

export const EDITED_LINK = 'https://example.cn/edited';
export const UNDO = '撤销，恢复原来的内容';
/** Fails the change of an entry's content, and neither the log nor its protection. */
export const RECORD_INSERT = /INSERT INTO tag_records/;

/**
 * Starts the app as a member with `sticker1` saved as 大厅 1, and selected.
 * The phone also has that `savedTag`, and `getSavedTag()` to read it again.
 */
export async function launchWithSticker({passwordScope, ...settings} = {}) {
  const phone = await launchMemberApp({tagId: 'sticker1', ...settings});
  const [savedTag] = await deployStickers(phone, 1, passwordScope);
  const getSavedTag = () => phone.storage.savedTags.get(savedTag.id);
  return {...phone, savedTag, getSavedTag};
}

export async function getSavedLink(phone) {
  return (await phone.getSavedTag()).records[0]?.data.url;
}

/** From Home, opens the Saved detail of 大厅 1. */
export async function openStickerDetail() {
  await tap(/^已保存/);
  await tap(/^大厅 1，/);
}

/** From Scan Result or Saved detail, changes the only link and taps 写回标签. */
export async function editLink(url = EDITED_LINK) {
  await tap('编辑');
  await enterText('网址', url);
  await tap('写回标签');
}

/** Runs `startWrite()` with a tag that leaves after its second WRITE. */
export async function interruptWrite(phone, startWrite) {
  phone.device.updateSettings({tagFault: 'removal'});
  await startWrite();
  await advanceTime(RECONNECT_DELAY_MS);
  phone.device.updateSettings({tagFault: 'none'});
}
