export const DAY_MS = 24 * 60 * 60 * 1000;

/** Lets `durationMs` pass on the phone and in the store, without firing timers. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Moves only the phone's clock, by `deltaMs`. */
export function adjustPhoneClock(device, deltaMs) {
  skipTime(deltaMs);
  device.updateSettings({
    clockOffsetMs: device.settings.clockOffsetMs + deltaMs,
  });
}
