import {createListeners} from '../utils/listeners';

/**
 * The Outcome of the last contact, with its item as it was then.
 *
 * @typedef {import('../nfc/contact').Outcome & {item?: import('./model').BatchItem, isPasswordCheck: boolean}} BatchNotice
 *
 * @typedef {object} BatchState
 * @property {?import('./model').Batch} [batch] Undefined until it is loaded, and null when there is none.
 * @property {?BatchNotice} notice
 * @property {string} [activeUid] The tag of the contact in progress.
 */

/**
 * Returns the active batch in memory. A change is stored first and shown after,
 * so the cost of a tag does not depend on the number of items.
 */
export function createBatchStore(repository) {
  const listeners = createListeners();
  /** @type {BatchState} */
  let state = {batch: undefined, notice: null};

  function publish(changes) {
    state = {...state, ...changes};
    listeners.notify();
  }

  return {
    getState: () => state,
    getBatch: () => state.batch,
    subscribe: listeners.subscribe,

    async load() {
      if (state.batch === undefined) {
        publish({batch: await repository.get()});
      }
      return state.batch;
    },

    async start(plan) {
      publish({batch: await repository.start(plan), notice: null});
    },

    /** Stores an `item`, changed `options` and a `savedTagChange` in one transaction. */
    async save({item, options: changedOptions, savedTagChange}) {
      const options = changedOptions && {
        ...state.batch.options,
        ...changedOptions,
      };
      await repository.save({item, options, savedTagChange});
      const {batch} = state;
      const items = [...batch.items];
      if (item) {
        items[item.index] = item;
      }
      publish({batch: {...batch, items, options: options ?? batch.options}});
    },

    async clear(options) {
      await repository.clear(options);
      publish({batch: null, notice: null});
    },

    setActiveUid: activeUid => publish({activeUid}),

    setNotice: notice => publish({notice, activeUid: undefined}),
  };
}
