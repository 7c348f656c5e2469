import {raceTimeout} from '../utils/timers';

const PRESENTATION_TIMEOUT_MS = 500;

/**
 * Takes the promise of a system screen, which settles only when the screen
 * closes or fails to open. Rejects on a failure within
 * PRESENTATION_TIMEOUT_MS, and otherwise resolves by that time.
 */
export function waitForPresentation(closePromise) {
  return raceTimeout(closePromise, PRESENTATION_TIMEOUT_MS);
}
