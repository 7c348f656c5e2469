import {areBytesEqual} from '../../utils/bytes';
import {createError} from '../../utils/errors';
import {NFC_STEP} from '../steps';
import {createIncompatibleError} from '../tagState';
import {FIRST_USER_PAGE, isNtag21x} from './chips';
import {
  PACK_PAGE_OFFSET,
  PASSWORD_PAGE_OFFSET,
  assertConfigUnlocked,
  writeAccess,
  writeAuth0,
} from './config';
import {readOperationResult, inspectTag} from './inspectTag';
import {authenticate} from './openTag';

const PASSWORD_SIZE = 4;
const FACTORY_PASSWORD = [0xff, 0xff, 0xff, 0xff];
const FACTORY_PACK = [0x00, 0x00];
const AUTH0_DISABLED = 0xff;
const SCOPES = {
  // Android's presence check reads page 0, so the header stays readable.
  wholeTag: {auth0: FIRST_USER_PAGE, isReadProtected: true},
  writesOnly: {auth0: 0, isReadProtected: false},
};

async function inspectNtag21x(tag) {
  const inspection = await inspectTag(tag);
  if (!isNtag21x(tag.chip)) {
    throw createIncompatibleError('passwordUnsupported', inspection.state);
  }
  return inspection;
}

/** An interrupted WRITE of PWD under protection leaves an unknown password. */
async function disableProtection(tag, config, password) {
  if (config.isProtected) {
    await authenticate(tag, password);
    await writeAuth0(tag, AUTH0_DISABLED);
    tag.channel.discardPassword();
  }
}

async function writePassword({chip, channel}, password) {
  const packBytes = [...FACTORY_PACK, 0x00, 0x00];
  await channel.write(chip.configPage + PASSWORD_PAGE_OFFSET, password);
  await channel.write(chip.configPage + PACK_PAGE_OFFSET, packBytes);
}

/** PWD and PACK cannot be read, so authenticating is their read-back. */
async function isPasswordStored({channel}, password) {
  channel.discardPassword();
  await channel.reactivate();
  const pack = await channel.authenticate(password);
  return pack !== null && areBytesEqual(pack, FACTORY_PACK);
}

async function verifyPassword(tag, password) {
  if (!(await isPasswordStored(tag, password))) {
    const message = `tag uid=${tag.uid} refused the password just written`;
    throw createError('verifyFailed', message);
  }
}

/** Sets or replaces the password. Protection starts only once it is proven. */
export async function setPassword(tag, newPassword, options) {
  const {password, scope = 'wholeTag'} = options;
  if (newPassword.length !== PASSWORD_SIZE || !SCOPES[scope]) {
    throw new RangeError(
      `invalid newPassword.length=${newPassword.length} or scope=${scope}`,
    );
  }
  const {state, config, incompatibleReason} = await inspectNtag21x(tag);
  if (incompatibleReason) {
    throw createIncompatibleError(incompatibleReason, state);
  }
  assertConfigUnlocked(tag, config);

  await disableProtection(tag, config, password);
  await writePassword(tag, newPassword);
  await writeAccess(tag, SCOPES[scope].isReadProtected);
  tag.onProgress?.(NFC_STEP.VERIFYING);
  await verifyPassword(tag, newPassword);
  await writeAuth0(tag, SCOPES[scope].auth0);
  return readOperationResult(tag);
}

/** Restores the factory AUTH0, PROT, PWD and PACK, whichever still differ. */
export async function removePassword(tag, password) {
  const {config} = await inspectNtag21x(tag);
  if (config.isLocked && !config.isProtected) {
    return readOperationResult(tag);
  }
  assertConfigUnlocked(tag, config);

  await disableProtection(tag, config, password);
  await writeAccess(tag, false);
  if (config.isProtected || !(await isPasswordStored(tag, FACTORY_PASSWORD))) {
    await writePassword(tag, FACTORY_PASSWORD);
    tag.onProgress?.(NFC_STEP.VERIFYING);
    await verifyPassword(tag, FACTORY_PASSWORD);
  }
  return readOperationResult(tag);
}
