import {createSnapshot} from '../../nfc/scan';
import {assertReadable} from '../../nfc/tagState';
import {createError} from '../../utils/errors';
import {formatSerialNumber} from '../../utils/text';
import {createItem, finishItem} from '../model';

/** Returns the name that the item at `index` of a registration gets. */
export function getRegisteredName({namePrefix, firstNumber}, index) {
  return `${namePrefix} ${formatSerialNumber(firstNumber, index)}`.trim();
}

/** @type {import('../series').BatchMode} */
export default {
  isFree: true,

  async processTag({batch, passwords, save, listSavedTags}, tagHandle, item) {
    const {uid} = tagHandle;
    if (item) {
      throw createError('alreadyDone', `item index=${item.index} is done`);
    }
    const [savedTag] = await listSavedTags(uid);
    if (savedTag) {
      throw createError('alreadySaved', `uid=${uid} is already saved`, {
        savedTag,
      });
    }
    const password = passwords.select(uid);
    const tagState = await tagHandle.inspect({password});
    if (password && tagState.passwordScope === 'wholeTag') {
      passwords.recordAcceptance(uid, password);
    }
    assertReadable(tagState);
    const name = getRegisteredName(batch.options, batch.items.length);
    await save({
      item: finishItem(createItem({uid, name}, batch.items.length)),
      savedTagChange: {snapshot: createSnapshot(tagState), details: {name}},
    });
    return tagState;
  },
};
