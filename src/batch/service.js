import {createError} from '../utils/errors';
import {
  ITEM_STATUS,
  completePlan,
  createItem,
  findItemByUid,
  listItems,
  resetItem,
} from './model';
import {createDeclinedChanges, createFindingChanges} from './modes/inspect';
import {listProtectedItems} from './modes/passwordCheck';
import {createBatchPasswords} from './passwords';
import {getSavedTagFields} from './plans';
import {createSeriesJob, isFreeMode} from './series';
import {createBatchStore} from './store';

/** Returns `storageCall` for use during the contact of `tagHandle`. */
function bindToContact(tagHandle, storageCall) {
  return async (...parameters) => {
    tagHandle.assertActive();
    try {
      return await storageCall(...parameters);
    } catch (cause) {
      const message = `batch storage failed: ${cause.message}`;
      throw createError('storageFailed', message, {cause});
    }
  };
}

/**
 * Returns the one active batch. Its progress is stored; its passwords and the
 * answers about single tags last until it ends or the app does.
 */
export function createBatchService({storage, membership}) {
  const store = createBatchStore(storage.batch);
  const answersByUid = new Map();
  let passwords = createBatchPasswords();
  let isPasswordDeclined = false;
  // A series outlives its screen until the tag in the field is finished.
  let runningSeries;

  function resetMemory(typedPasswords) {
    answersByUid.clear();
    passwords = createBatchPasswords(typedPasswords);
    isPasswordDeclined = false;
  }

  /** A started item stays open, because its tag is partly changed. */
  async function skipItem(index, problem) {
    const item = store.getBatch().items[index];
    const status =
      item.status === ITEM_STATUS.PENDING ? ITEM_STATUS.SKIPPED : item.status;
    await store.save({item: {...item, status, problem}});
  }

  /** @returns {import('./series').ModeContext} */
  const createContext = tagHandle => ({
    batch: store.getBatch(),
    passwords,
    isMember: membership.isMember,
    getAnswers: uid => ({isPasswordDeclined, ...answersByUid.get(uid)}),
    getSavedTag: bindToContact(tagHandle, storage.savedTags.get),
    listSavedTags: bindToContact(tagHandle, storage.savedTags.listByUid),
    save: bindToContact(tagHandle, store.save),
    skipItem: bindToContact(tagHandle, skipItem),
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    load: store.load,

    /**
     * Replaces the active batch.
     *
     * @param {import('./model').BatchPlan} plan
     * @param {{currentPassword?: Uint8Array, newPassword?: Uint8Array}} [typedPasswords]
     */
    async start(plan, typedPasswords) {
      await runningSeries;
      await store.start(completePlan(plan));
      resetMemory(typedPasswords);
    },

    /** With `isInspectionFinal`, the items that were not seen are recorded as missing. */
    async end({isInspectionFinal = false} = {}) {
      await runningSeries;
      const missingItems = isInspectionFinal
        ? listItems(store.getBatch(), ITEM_STATUS.PENDING)
        : [];
      await store.clear({missingItems});
      resetMemory();
    },

    /** Without `isMembershipRequired`, a non-member may still finish partly changed tags. */
    createJob({isMembershipRequired = false} = {}) {
      const batch = store.getBatch();
      const canFinishTags = listItems(batch, ITEM_STATUS.STARTED).length > 0;
      const isFree =
        isFreeMode(batch.mode) || (canFinishTags && !isMembershipRequired);
      const job = createSeriesJob({store, passwords, createContext}, {isFree});
      const runSeries = (...parameters) => {
        const series = job.runSeries(...parameters);
        runningSeries = Promise.allSettled([runningSeries, series]);
        return series;
      };
      return {...job, runSeries};
    },

    /** Whether the batch sets a password that has to be typed again first. */
    isNewPasswordMissing: () =>
      store.getBatch().options.passwordAction === 'set' &&
      !passwords.newPassword &&
      !passwords.uncheckedPassword,

    isCheckingPassword: () => Boolean(passwords.uncheckedPassword),

    /** The next contact checks `password` against a finished tag. */
    checkNewPassword(password) {
      passwords.uncheckedPassword = password;
    },

    /** The remaining tags get `password`, which the finished ones do not have. */
    async replaceNewPassword(password) {
      const batch = store.getBatch();
      if (listProtectedItems(batch).length > 0) {
        const passwordVersion = batch.options.passwordVersion + 1;
        await store.save({options: {passwordVersion}});
      }
      passwords.newPassword = password;
      passwords.uncheckedPassword = undefined;
    },

    /** Returns the password that a tag may still have after an interrupted change, if known. */
    getPreviousPassword: uid =>
      findItemByUid(store.getBatch(), uid)?.isNewPasswordExpected
        ? passwords.getCurrent()
        : undefined,

    /** `answers` holds a `contentPolicy`, a `duplicatePolicy` or both. */
    async answerQuestion(uid, answers, {isForRest}) {
      if (isForRest) {
        await store.save({options: answers});
      } else {
        answersByUid.set(uid, {...answersByUid.get(uid), ...answers});
      }
    },

    /** Continues without the tag `uid`, for which the batch paused with the code `problem`. */
    async skipTag(uid, problem) {
      const batch = store.getBatch();
      const item = findItemByUid(batch, uid);
      if (batch.mode === 'inspect') {
        await store.save(createDeclinedChanges(item));
        isPasswordDeclined ||= !passwords.hasRefused(uid);
      } else if (batch.mode === 'update') {
        await skipItem(item.index, problem);
      }
    },

    skipItem,

    /** Records that an inspection's unknown tag is now the entry `savedTag`. */
    linkItemToSavedTag(index, savedTag, scan) {
      const item = createItem(getSavedTagFields(savedTag), index);
      return store.save(createFindingChanges(item, savedTag, scan));
    },

    /** Records the inspection of one tag outside the loop, for its item too if it has one. */
    async recordFinding(savedTag, scan) {
      const batch = await store.load();
      const item =
        batch?.mode === 'inspect' &&
        batch.items.find(({savedTagId}) => savedTagId === savedTag.id);
      const changes = createFindingChanges(item, savedTag, scan);
      await (item ? store.save(changes) : storage.batch.save(changes));
    },

    /** Makes an item the next one. A started item is unbound from its UID. */
    async pickItem(index) {
      const batch = store.getBatch();
      const item = batch.items[index];
      // Its tag may have been finished while the user was confirming.
      if (item.status !== ITEM_STATUS.DONE) {
        const options = {nextIndex: index};
        await store.save({item: resetItem(batch, item), options});
      }
    },
  };
}
