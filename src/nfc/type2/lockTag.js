import {createError} from '../../utils/errors';
import {assertLockable, assertNdef, createIncompatibleError} from '../tagState';
import {authenticate} from './contact';
import {inspectTag} from './inspectTag';
import {hasFrozenClearLockBit, listPendingLockWrites} from './lockBits';

/**
 * Makes an identified chip permanently read-only, or completes its lock.
 *
 * @param {import('./contact').Type2Contact} contact
 * @param {Uint8Array} [password]
 */
export async function lockTag(contact, password) {
  const {tagState, config} = await inspectTag(contact);
  assertNdef(tagState);
  if (!tagState.locked) {
    assertLockable(tagState);
  }
  if (!contact.chip) {
    throw createIncompatibleError('lockUnsupported', tagState);
  }
  if (await hasFrozenClearLockBit(contact)) {
    throw createIncompatibleError('lockBitsFrozen', tagState);
  }
  const writes = await listPendingLockWrites(contact, config);
  if (writes.length === 0) {
    return;
  }
  if (config.isProtected) {
    await authenticate(contact, password);
  }
  for (const [page, bytes] of writes) {
    await contact.memory.writePage(page, bytes);
  }

  contact.onVerify();
  const pendingWrites = await listPendingLockWrites(contact, config);
  if (pendingWrites.length > 0) {
    const pages = pendingWrites.map(([page]) => page);
    const message = `lock bits of pages=${pages} read back clear`;
    throw createError('verifyFailed', message);
  }
}
