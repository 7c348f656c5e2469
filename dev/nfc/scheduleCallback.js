/** Runs `callback` after `durationMs`, with no timer at 0. Returns a cancel function. */
export function scheduleCallback(durationMs, callback) {
  if (durationMs > 0) {
    const timer = setTimeout(callback, durationMs);
    return () => clearTimeout(timer);
  }
  let isCancelled = false;
  Promise.resolve().then(() => isCancelled || callback());
  return () => {
    isCancelled = true;
  };
}

export function waitForDelay(durationMs) {
  return new Promise(resolve => scheduleCallback(durationMs, resolve));
}
