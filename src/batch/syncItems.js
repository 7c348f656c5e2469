import {areRecordListsEqual} from '../ndef';
import {ITEM_STATUS, findItemByUid, finishItem, resetItem} from './model';

/** The replacement has read the new sticker back, which counts as its inspection. */
function moveItem(batch, item, uid) {
  if (batch.mode === 'inspect') {
    return finishItem(item, {uid, result: 'intact', snapshot: undefined});
  }
  const isStarted = item.status === ITEM_STATUS.STARTED;
  return {...(isStarted ? resetItem(batch, item) : item), uid};
}

/** Returns the fields of an update's `item` that it leaves alone, and `savedTag` has changed. */
function getOutdatedFields({options}, item, {records, passwordScope}) {
  const isContentOutdated =
    areRecordListsEqual(item.records, item.savedRecords) &&
    !areRecordListsEqual(item.records, records);
  const isScopeOutdated =
    item.passwordScope !== passwordScope &&
    (options.passwordAction === 'keep' ||
      (options.isScopeKept && passwordScope !== null));
  return {
    ...(isContentOutdated && {records, savedRecords: records}),
    ...(isScopeOutdated && {passwordScope}),
  };
}

/** Returns `item` itself if it agrees with `savedTag`. */
function syncItem(batch, item, savedTag) {
  const movedItem =
    item.uid === savedTag.uid ? item : moveItem(batch, item, savedTag.uid);
  const fields =
    batch.mode === 'update' && movedItem.status !== ITEM_STATUS.DONE
      ? getOutdatedFields(batch, movedItem, savedTag)
      : {};
  return Object.keys(fields).length > 0 ? {...movedItem, ...fields} : movedItem;
}

/**
 * During a pause an entry may have been edited or moved to another sticker. This
 * makes its item follow, when `uid` is the old sticker or the new one.
 *
 * @param {import('./series').ModeContext} context
 */
export async function syncItems(context, uid) {
  const {batch, getSavedTag, listSavedTags, save} = context;
  const savedTags = await listSavedTags(uid);
  const plannedId = findItemByUid(batch, uid)?.savedTagId;
  if (plannedId && !savedTags.some(({id}) => id === plannedId)) {
    savedTags.push(await getSavedTag(plannedId));
  }
  for (const savedTag of savedTags.filter(Boolean)) {
    const item = batch.items.find(({savedTagId}) => savedTagId === savedTag.id);
    const syncedItem = item && syncItem(batch, item, savedTag);
    if (syncedItem !== item) {
      await save({item: syncedItem});
    }
  }
}
