import {areBytesEqual} from '../../utils/bytes';
import {createError} from '../../utils/errors';
import {FIRST_USER_PAGE} from './addresses';
import {READ_PAGE_COUNT} from './commands';
import {
  PACK_PAGE_OFFSET,
  PASSWORD_PAGE_OFFSET,
  writeAccess,
  writeAuth0,
} from './config';
import {HEADER_PROBE_PAGE} from './memory';

/** @typedef {{password: ArrayLike<number>, auth0: number, isReadProtected: boolean}} ProtectionConfig */

const FACTORY_PACK = [0x00, 0x00];
const AUTH0_DISABLED = 0xff;

/** @type {ProtectionConfig} */
export const FACTORY_PROTECTION = {
  password: [0xff, 0xff, 0xff, 0xff],
  auth0: AUTH0_DISABLED,
  isReadProtected: false,
};

/**
 * PWD cannot be read, so authenticating is its read-back.
 *
 * @param {import('./contact').Type2Contact} contact With an unprotected tag.
 * @param {ArrayLike<number>} password
 * @returns {Promise<boolean>} Whether the tag holds `password` and the factory PACK.
 */
export async function isPasswordStored({channel}, password) {
  const pack = await channel.authenticate(password);
  return pack !== null && areBytesEqual(pack, FACTORY_PACK);
}

/**
 * Replaces the tag's protection. PWD changes only while AUTH0 is disabled, and
 * is verified before AUTH0 is set, so no interruption leaves an unknown password.
 *
 * @param {import('./contact').Type2Contact} contact Authenticated, if the tag is protected.
 * @param {ProtectionConfig} protection
 */
export async function writeProtection(contact, protection) {
  const {uid, chip, channel} = contact;
  const {password, auth0, isReadProtected} = protection;
  await writeAuth0(contact, AUTH0_DISABLED);
  channel.discardPassword();
  const packBytes = [...FACTORY_PACK, 0x00, 0x00];
  await channel.write(chip.configPage + PASSWORD_PAGE_OFFSET, password);
  await channel.write(chip.configPage + PACK_PAGE_OFFSET, packBytes);
  await writeAccess(contact, isReadProtected);

  contact.onVerify();
  await channel.reactivate();
  if (!(await isPasswordStored(contact, password))) {
    const message = `tag uid=${uid} refused the password just written`;
    throw createError('verifyFailed', message);
  }
  await writeAuth0(contact, auth0);
}

async function isUserPageReadable(channel) {
  return (
    (await channel.read(HEADER_PROBE_PAGE)).length === READ_PAGE_COUNT &&
    (await channel.read(FIRST_USER_PAGE)).length > 0
  );
}

/** A signal drop looks like a refusal, so a clone has to refuse twice. */
async function isUserPageWritable({chip, channel}, storedBytes) {
  const probeWrite = () => channel.probeWrite(FIRST_USER_PAGE, storedBytes);
  return (await probeWrite()) || (chip.isClone && probeWrite());
}

/**
 * Tries the tag without its password, since a clone may store AUTH0 or PROT and
 * ignore it. The WRITE that it tries repeats the stored bytes.
 *
 * @param {import('./contact').Type2Contact} contact
 * @param {ProtectionConfig} protection What `writeProtection` has just stored.
 * @returns {Promise<?('protectionIneffective'|'readProtectionIneffective')>}
 */
export async function findProtectionFault(contact, {isReadProtected}) {
  const {channel, memory} = contact;
  const storedBytes = await memory.readPage(FIRST_USER_PAGE);
  return channel.runUnauthenticated(async () => {
    if (isReadProtected && !(await isUserPageReadable(channel))) {
      return null;
    }
    if (await isUserPageWritable(contact, storedBytes)) {
      return 'protectionIneffective';
    }
    return isReadProtected ? 'readProtectionIneffective' : null;
  });
}
