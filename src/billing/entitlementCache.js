import {ignoreError} from '../utils/errors';
import {getStatus} from './entitlement';

/** Returns an observable entitlement, held in memory and copied to `repository`. */
export function createEntitlementCache(repository) {
  const listeners = new Set();
  let entitlement = null;
  let snapshot = {};
  let loadRequest;

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  async function readRepository() {
    // An unreadable cache counts as empty; the store's answer replaces it.
    const savedEntitlement = await repository.get().catch(() => null);
    entitlement ??= savedEntitlement;
    notifyListeners();
  }

  return {
    notifyListeners,
    load: () => (loadRequest ??= readRepository()),
    get: () => entitlement,

    async set(newEntitlement) {
      entitlement = newEntitlement;
      notifyListeners();
      // A failed write must not undo a purchase; the next refresh writes again.
      await repository.save(newEntitlement).catch(ignoreError);
    },

    /** Returns the same object until one of its fields changes. */
    getSnapshot() {
      const fields = {
        status: getStatus(entitlement),
        productId: entitlement?.productId ?? null,
        expiresAt: entitlement?.expiresAt ?? null,
      };
      if (Object.keys(fields).some(key => fields[key] !== snapshot[key])) {
        snapshot = fields;
      }
      return snapshot;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
