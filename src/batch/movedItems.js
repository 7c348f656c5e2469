import {ITEM_STATUS, findItemByUid, resetItem} from './model';

/**
 * During a pause an entry may have moved to another sticker. This makes its
 * item follow, when `uid` is the old sticker or the new one.
 *
 * @param {import('./series').ModeContext} context
 */
export async function syncMovedItems(context, uid) {
  const {batch, getSavedTag, listSavedTags, save} = context;
  const savedTags = await listSavedTags(uid);
  const plannedId = findItemByUid(batch, uid)?.savedTagId;
  if (plannedId && !savedTags.some(({id}) => id === plannedId)) {
    savedTags.push(await getSavedTag(plannedId));
  }
  for (const savedTag of savedTags.filter(Boolean)) {
    const item = batch.items.find(({savedTagId}) => savedTagId === savedTag.id);
    if (item && item.uid !== savedTag.uid) {
      const isStarted = item.status === ITEM_STATUS.STARTED;
      const movedItem = isStarted ? resetItem(batch, item) : item;
      await save({item: {...movedItem, uid: savedTag.uid}});
    }
  }
}
