import {raceTimeout} from '../utils/timers';

const PRESENTATION_TIMEOUT_MS = 500;

/**
 * Returns a version of `action` that resolves to `failureOutcome` instead of
 * rejecting. A call with the same argument as a pending one shares its result,
 * so a double tap opens one system screen.
 */
export function guardAction(action, failureOutcome) {
  const pendingCalls = new Map();
  return argument => {
    if (!pendingCalls.has(argument)) {
      const call = action(argument)
        .catch(() => failureOutcome)
        .finally(() => pendingCalls.delete(argument));
      pendingCalls.set(argument, call);
    }
    return pendingCalls.get(argument);
  };
}

/**
 * Takes the promise of a system screen, which settles only when the screen
 * closes or fails to open. Rejects on a failure within
 * PRESENTATION_TIMEOUT_MS, and otherwise resolves by that time.
 */
export function waitForPresentation(closePromise) {
  return raceTimeout(closePromise, PRESENTATION_TIMEOUT_MS);
}
