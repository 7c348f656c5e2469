import {areBytesEqual} from '../../utils/bytes';
import {createError} from '../../utils/errors';
import {assertNdef, createIncompatibleError} from '../tagState';
import {STATIC_LOCK_PAGE} from './addresses';
import {assertConfigUnlocked, lockConfig, writeAccess} from './config';
import {authenticate} from './contact';
import {inspectTag} from './inspectTag';
import {
  FACTORY_PROTECTION,
  findProtectionFault,
  isPasswordStored,
  writeProtection,
} from './protection';

const PASSWORD_SIZE = 4;
const SCOPES = {
  // Covers the lock bytes, and leaves page 0 to Android's presence check.
  wholeTag: {auth0: STATIC_LOCK_PAGE, isReadProtected: true},
  writesOnly: {auth0: 0, isReadProtected: false},
};

/** Returns whether `password` is FFFFFFFF, which every reader tries first. */
export function isFactoryPassword(password) {
  return areBytesEqual(password, FACTORY_PROTECTION.password);
}

/**
 * @param {Uint8Array} newPassword
 * @param {'wholeTag'|'writesOnly'} [scope]
 * @returns {import('./protection').ProtectionConfig}
 * @throws `factoryPassword` for FFFFFFFF.
 */
export function createProtection(newPassword, scope = 'wholeTag') {
  if (newPassword.length !== PASSWORD_SIZE || !SCOPES[scope]) {
    throw new RangeError(
      `invalid newPassword.length=${newPassword.length} or scope=${scope}`,
    );
  }
  if (isFactoryPassword(newPassword)) {
    throw createError('factoryPassword', 'newPassword is the factory value');
  }
  return {...SCOPES[scope], password: newPassword};
}

function assertPasswordSupported(tagState) {
  if (!tagState.isPasswordSupported) {
    const isProtected = tagState.problem === 'protected';
    const reason = isProtected ? 'protected' : 'passwordUnsupported';
    throw createIncompatibleError(reason, tagState);
  }
}

/** Such a tag is unprotected, but still holds the old or the new password. */
async function isChangeInterrupted({channel}, password, newPassword) {
  if (!password || isFactoryPassword(password)) {
    return false;
  }
  return Boolean(
    (await channel.authenticate(password)) ??
    (await channel.authenticate(newPassword)),
  );
}

/**
 * Sets or replaces the password. If `findProtectionFault` finds the
 * protection ineffective, the previous one is restored.
 *
 * @param {import('./contact').Type2Contact} contact
 * @param {import('./protection').ProtectionConfig} protection
 * @param {Uint8Array} [password] The current password.
 */
export async function setPassword(contact, protection, password) {
  const {tagState, config} = await inspectTag(contact);
  assertPasswordSupported(tagState);
  assertNdef(tagState);
  if (
    !tagState.writable &&
    !config.isProtected &&
    !(await isChangeInterrupted(contact, password, protection.password))
  ) {
    throw createIncompatibleError('tagLocked', tagState);
  }
  assertConfigUnlocked(contact, config);

  let previousProtection = FACTORY_PROTECTION;
  if (config.isProtected) {
    await authenticate(contact, password);
    previousProtection = {
      password: contact.channel.getAuthenticatedPassword(),
      auth0: config.auth0,
      isReadProtected: config.isReadProtected,
    };
  }
  await writeProtection(contact, protection);
  const fault = await findProtectionFault(contact, protection);
  if (fault) {
    await writeProtection(contact, previousProtection);
    throw createIncompatibleError(fault, tagState, {isRestored: true});
  }
}

/**
 * Restores the factory AUTH0, PROT, PWD and PACK, whichever still differ, and
 * then freezes the configuration of a locked tag.
 *
 * @param {import('./contact').Type2Contact} contact
 * @param {Uint8Array} [password] The current password.
 */
export async function removePassword(contact, password) {
  const {tagState, config} = await inspectTag(contact);
  assertPasswordSupported(tagState);
  if (config.isLocked && !config.isProtected) {
    return;
  }
  assertConfigUnlocked(contact, config);

  if (config.isProtected) {
    await authenticate(contact, password);
    await writeProtection(contact, FACTORY_PROTECTION);
  } else {
    // Clears AUTHLIM before a PWD_AUTH that may fail.
    await writeAccess(contact, false);
    if (!(await isPasswordStored(contact, FACTORY_PROTECTION.password))) {
      await writeProtection(contact, FACTORY_PROTECTION);
    }
  }
  if (tagState.locked) {
    await lockConfig(contact);
  }
}
