import pLimit from 'p-limit';
import {waitMs} from '../../src/utils/timers';

const pendingCalls = new Set();

/** Runs one restart of the app at a time. */
export const enqueueRestart = pLimit(1);

/** Returns `promise`, which `waitForDatabaseIdle` now also waits for. */
export function trackDatabaseCall(promise) {
  const removeCall = () => pendingCalls.delete(promise);
  pendingCalls.add(promise);
  promise.then(removeCall, removeCall);
  return promise;
}

export async function waitForDatabaseIdle() {
  do {
    await Promise.allSettled(pendingCalls);
    // The caller of a settled call may render, or make another call.
    await waitMs(0);
  } while (pendingCalls.size > 0);
}

/** Resolves when no restart and no database call is pending. */
export function waitForPreviewIdle() {
  return enqueueRestart(waitForDatabaseIdle);
}
