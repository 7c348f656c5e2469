import {areBytesEqual} from '../../utils/bytes';
import {createError} from '../../utils/errors';
import {createTagState} from '../tagState';
import {
  FIRST_USER_ADDRESS,
  FIRST_USER_PAGE,
  getPageIndex,
  listAddresses,
  listRange,
} from './addresses';
import {findVersionCapacity} from './chips';
import {readConfig} from './config';
import {readContainer} from './container';
import {readLockState} from './lockBits';
import {createPageMap} from './pageMap';
import {CONTROL_TLV_SIZE, readLayout} from './tlv';

// NTAG I2C 2K declares more, but has its lock and configuration pages here.
const MAX_UNIDENTIFIED_CAPACITY = 888;
const NTAG213_LOCK_CONTROL_TLV = [0x01, 0x03, 0xa0, 0x0c, 0x34];

/**
 * A tag's state, with what a change needs besides. The last three fields are
 * absent unless the TLVs could be read.
 *
 * @typedef {object} Inspection
 * @property {import('../tagState').TagState} tagState
 * @property {?import('./config').Config} config
 * @property {number} userEndAddress The end of user memory, as far as it is known.
 * @property {import('./tlv').Layout} [layout]
 * @property {number} [dataEndAddress] The end of the area that a message may use.
 * @property {number} [minStartAddress] The lowest address at which a message may start.
 */

function getCapacity({chip, version}, containerByteCount) {
  const maxCapacity = findVersionCapacity(version) ?? MAX_UNIDENTIFIED_CAPACITY;
  return chip?.capacityBytes ?? Math.min(containerByteCount, maxCapacity);
}

/** The factory TLV only restates the default, so a message may replace it. */
async function hasRedundantControlTlv({chip, memory}, layout) {
  const tlvEndAddress = FIRST_USER_ADDRESS + CONTROL_TLV_SIZE;
  if (
    chip?.tagType !== 'ntag213' ||
    layout.prefixEndAddress !== tlvEndAddress
  ) {
    return false;
  }
  const bytes = [
    ...(await memory.readPage(FIRST_USER_PAGE)),
    await memory.findByte(tlvEndAddress - 1),
  ];
  return areBytesEqual(bytes, NTAG213_LOCK_CONTROL_TLV);
}

function getDataEndAddress({chip}, layout, declaredByteCount) {
  // A container can be too large, and configuration pages follow the lock bytes.
  const lockAddresses = chip ? [] : layout.lockAreas.map(area => area.address);
  return Math.min(
    FIRST_USER_ADDRESS + declaredByteCount,
    ...lockAddresses.filter(address => address >= FIRST_USER_ADDRESS),
  );
}

/** Resolves to the content's part of an Inspection, with its TagState `fields`. */
async function readContent(contact, containerByteCount, capacityBytes) {
  // Other apps write past the declared area, so reading covers all user memory.
  const userEndAddress = FIRST_USER_ADDRESS + capacityBytes;
  const layout = await readLayout(contact.memory, userEndAddress);
  if (layout.isReadRefused) {
    return {fields: {problem: 'protected'}};
  }
  const declaredByteCount = Math.min(containerByteCount, capacityBytes);
  const dataEndAddress = getDataEndAddress(contact, layout, declaredByteCount);
  const minStartAddress = (await hasRedundantControlTlv(contact, layout))
    ? FIRST_USER_ADDRESS
    : layout.prefixEndAddress;
  const {messageBytes, reservedAddresses} = layout;
  const fields = {
    messageBytes,
    availableByteCount: listAddresses(
      minStartAddress,
      dataEndAddress,
      reservedAddresses,
    ).length,
    ...(await readLockState(contact, layout, capacityBytes)),
  };
  return {fields, layout, dataEndAddress, minStartAddress};
}

function getPasswordScope(chip, config) {
  if (!config) {
    // An identified chip refuses its configuration only under PROT.
    return chip ? 'wholeTag' : null;
  }
  if (!config.isProtected) {
    return null;
  }
  return config.isReadProtected ? 'wholeTag' : 'writesOnly';
}

/** Whether other phones can read the first user pages, but not the later ones. */
function isPartlyReadable(chip, config, problem) {
  return config
    ? config.isProtected &&
        config.isReadProtected &&
        config.auth0 > FIRST_USER_PAGE
    : Boolean(chip) && problem !== 'protected';
}

/**
 * Reads the tag with the authentication that the contact has. On an identified
 * chip, the problem `protected` means that the content needs the password.
 *
 * @param {import('./contact').Type2Contact} contact
 * @param {{isFullRead?: boolean}} [options] Reads every user page that the tag allows.
 * @returns {Promise<Inspection>}
 */
export async function inspectTag(contact, {isFullRead = false} = {}) {
  const {uid, version, chip, memory} = contact;
  const {containerByteCount, problem} = await readContainer(memory);
  const config = await readConfig(contact);
  if (!chip && !version && memory.getCachedPages().size === 0) {
    // It has answered no Type 2 command.
    const tagState = createTagState({
      uid,
      tagType: 'unknown',
      problem: 'notNdef',
    });
    return {tagState, config, userEndAddress: FIRST_USER_ADDRESS};
  }
  const capacityBytes = getCapacity(contact, containerByteCount);
  const userEndAddress = FIRST_USER_ADDRESS + capacityBytes;
  const {fields, ...content} = problem
    ? {fields: {problem}}
    : await readContent(contact, containerByteCount, capacityBytes);
  if (fields.problem === 'protected' && config) {
    // CFG1 follows user memory, so no protection explains the refusal.
    throw createError('lost', `tag uid=${uid} refused READ of a user page`);
  }
  const fullReadPageCount = isFullRead ? getPageIndex(userEndAddress) : 0;
  for (const page of listRange(0, fullReadPageCount)) {
    await memory.findPage(page);
  }
  const tagState = createTagState({
    uid,
    tagType: chip?.tagType ?? 'ultralight',
    chipName: chip?.chipName ?? null,
    capacityBytes,
    lockMethod: chip ? 'raw' : 'system',
    isConfigLocked: config?.isLocked ?? false,
    passwordScope: getPasswordScope(chip, config),
    isPartlyReadable: isPartlyReadable(chip, config, fields.problem),
    isPasswordSupported: chip?.isPasswordSupported ?? false,
    ...fields,
    ...createPageMap(contact, content.layout, userEndAddress),
  });
  return {tagState, config, userEndAddress, ...content};
}
