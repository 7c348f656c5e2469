import {createError} from '../../utils/errors';
import {NFC_STEP} from '../steps';
import {assertLockable, createIncompatibleError} from '../tagState';
import {isNtag21x} from './chips';
import {readOperationResult, inspectNdefTag} from './inspectTag';
import {listPendingLockWrites} from './lockBits';
import {authenticate} from './openTag';

/** Makes an NTAG21x permanently read-only, or completes a partial lock. */
export async function lockTag(tag, password) {
  const {state, config} = await inspectNdefTag(tag);
  if (state.writable) {
    assertLockable(state);
  }
  if (!isNtag21x(tag.chip)) {
    throw createIncompatibleError('lockUnsupported', state);
  }
  const writes = await listPendingLockWrites(tag);
  if (writes.length === 0) {
    return readOperationResult(tag);
  }
  if (config.isProtected) {
    await authenticate(tag, password);
  }
  for (const [page, bytes] of writes) {
    await tag.channel.write(page, bytes);
  }

  tag.onProgress?.(NFC_STEP.VERIFYING);
  tag.memory.clearCache();
  const pendingPages = (await listPendingLockWrites(tag)).map(([page]) => page);
  if (pendingPages.length > 0) {
    const message = `lock bits of pages=${pendingPages} read back clear`;
    throw createError('verifyFailed', message);
  }
  return readOperationResult(tag);
}
