export function waitMs(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Settles as `promise` does. If that takes longer than `timeoutMs`, it resolves
 * to the result of `onTimeout()`, or rejects with what that throws.
 */
export async function raceTimeout(promise, timeoutMs, onTimeout = () => {}) {
  let timer;
  const timeoutPromise = new Promise(resolve => {
    timer = setTimeout(resolve, timeoutMs);
  }).then(onTimeout);
  try {
    return await Promise.race([promise, timeoutPromise]);
  } finally {
    clearTimeout(timer);
  }
}
