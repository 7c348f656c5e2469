import {createError} from '../../utils/errors';
import {createChannel} from './channel';
import {FUDAN_CHIP, findChip} from './chips';
import {PASSWORD_PAGE_OFFSET, isConfigReadProtected} from './config';
import {identifyFudanChip} from './fudan';
import {createMemory} from './memory';

/**
 * What the operations on one tag in the field share.
 *
 * @typedef {object} Type2Contact
 * @property {string} uid
 * @property {?Uint8Array} version The response to GET_VERSION.
 * @property {?import('./chips').Chip} chip Null if unidentified.
 * @property {ReturnType<typeof createChannel>} channel
 * @property {ReturnType<typeof createMemory>} memory
 * @property {() => void} onVerify Called before the read-back of a change.
 */

/**
 * Identifies the chip, by reads alone.
 *
 * @param {import('./type2Tag').Connection} connection
 * @param {{onWrite: () => void, onVerify: () => void}} listeners
 * @returns {Promise<Type2Contact>}
 */
export async function openContact(connection, {onWrite, onVerify}) {
  const channel = createChannel(connection, onWrite);
  const version = await channel.getVersion();
  const chip = findChip(version);
  const fastReadEndPage = chip ? chip.configPage + PASSWORD_PAGE_OFFSET : 0;
  const memory = createMemory(channel, fastReadEndPage);
  const contact = {uid: connection.uid, version, channel, memory, onVerify};
  return {...contact, chip: chip ?? (await identifyFudanChip(contact))};
}

/**
 * Sends PWD_AUTH with `password`, unless the contact is already authenticated.
 *
 * @param {Type2Contact} contact
 * @param {Uint8Array} [password]
 * @throws `passwordRequired` without a password, or `authFailed`.
 */
export async function authenticate(contact, password) {
  const {uid, channel, memory} = contact;
  if (channel.getAuthenticatedPassword()) {
    return;
  }
  if (!password) {
    throw createError('passwordRequired', `tag uid=${uid} requires a password`);
  }
  const wasReadProtected = await isConfigReadProtected(contact);
  if (!(await channel.authenticate(password))) {
    throw createError('authFailed', `tag uid=${uid} sent no PACK to PWD_AUTH`);
  }
  if (wasReadProtected) {
    memory.resetReadLimit();
    if (contact.chip === FUDAN_CHIP) {
      contact.chip = await identifyFudanChip(contact);
    }
  }
}
