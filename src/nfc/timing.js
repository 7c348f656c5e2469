import {createError} from '../utils/errors';

const RECONNECT_TIMEOUT_MS = 2000;

export function waitMs(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Limits a request for the same tag, which both systems leave open forever. */
export async function waitForReconnection(requestPromise) {
  let timer;
  const timeoutPromise = new Promise((_, reject) => {
    const message = `no tag within timeoutMs=${RECONNECT_TIMEOUT_MS}`;
    timer = setTimeout(
      () => reject(createError('lost', message)),
      RECONNECT_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([requestPromise, timeoutPromise]);
  } finally {
    clearTimeout(timer);
  }
}
