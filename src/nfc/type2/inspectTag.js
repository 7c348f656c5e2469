import {areBytesEqual} from '../../utils/bytes';
import {createIncompatibleError, createTagState} from '../tagState';
import {
  CONTAINER_PAGE,
  FIRST_USER_ADDRESS,
  FIRST_USER_PAGE,
  getPageIndex,
  isNtag21x,
} from './chips';
import {readConfig} from './config';
import {isWritable, listPendingLockWrites} from './lockBits';
import {createPageMap} from './pageMap';
import {listAddresses, readLayout} from './tlv';

const CONTAINER_MAGIC = 0xe1;
const CONTAINER_MAJOR_VERSION = 1;
const CONTAINER_SIZE_UNIT = 8;
// NTAG I2C 2K declares more, but has its lock and configuration pages here.
const MAX_UNIDENTIFIED_CAPACITY = 888;
const NTAG213_LOCK_CONTROL_TLV = [0x01, 0x03, 0xa0, 0x0c, 0x34];

/** Resolves to the container's size, and to the reason if it is unusable. */
async function readContainer(memory) {
  const bytes = await memory.readPage(CONTAINER_PAGE);
  const [magic, version, size] = bytes;
  if (
    magic === CONTAINER_MAGIC &&
    version >> 4 === CONTAINER_MAJOR_VERSION &&
    size > 0
  ) {
    return {containerBytes: size * CONTAINER_SIZE_UNIT};
  }
  const isBlank = bytes.every(byte => byte === 0);
  return {
    containerBytes: 0,
    incompatibleReason: isBlank ? 'unformatted' : 'notNdef',
  };
}

/** The factory TLV only restates the default, so a message may replace it. */
async function hasRedundantControlTlv({chip, memory}, layout) {
  const tlvEndAddress = FIRST_USER_ADDRESS + NTAG213_LOCK_CONTROL_TLV.length;
  if (
    chip?.tagType !== 'ntag213' ||
    layout.controlEndAddress !== tlvEndAddress
  ) {
    return false;
  }
  const bytes = [
    ...(await memory.readPage(FIRST_USER_PAGE)),
    await memory.readByte(tlvEndAddress - 1),
  ];
  return areBytesEqual(bytes, NTAG213_LOCK_CONTROL_TLV);
}

async function countAvailableBytes(tag, layout, dataEndAddress) {
  const startAddress = (await hasRedundantControlTlv(tag, layout))
    ? FIRST_USER_ADDRESS
    : layout.controlEndAddress;
  return listAddresses(startAddress, dataEndAddress, layout.reservedAddresses)
    .length;
}

function getPasswordScope(tag, config) {
  if (tag.isConfigWithheld) {
    return 'wholeTag';
  }
  if (!config?.isProtected) {
    return null;
  }
  return config.isReadProtected ? 'wholeTag' : 'writesOnly';
}

/** Reads user memory up to its end, or to the first page that is withheld. */
async function readUserPages(memory, userEndAddress) {
  let page = 0;
  while (page < getPageIndex(userEndAddress) && (await memory.findPage(page))) {
    page++;
  }
}

/**
 * Resolves to the tag's `state` and to what a change needs besides: `config`,
 * the TLV `layout`, the end addresses of user memory and of the data area that
 * the container declares, and `incompatibleReason` if it is unusable.
 */
export async function inspectTag(tag, {isFullRead = false} = {}) {
  const {uid, chip, memory} = tag;
  const config = tag.isConfigWithheld ? null : await readConfig(tag);
  const {containerBytes, incompatibleReason} = await readContainer(memory);
  const capacityBytes =
    chip?.capacityBytes ?? Math.min(containerBytes, MAX_UNIDENTIFIED_CAPACITY);
  const userEndAddress = FIRST_USER_ADDRESS + capacityBytes;
  const dataEndAddress =
    FIRST_USER_ADDRESS + Math.min(containerBytes, capacityBytes);
  // Other apps write past the declared area, so reading covers all user memory.
  const layout = incompatibleReason
    ? null
    : await readLayout(memory, userEndAddress);
  const contentFields = layout && {
    messageBytes: layout.messageBytes,
    availableBytes: await countAvailableBytes(tag, layout, dataEndAddress),
    writable: await isWritable(tag, layout),
  };
  if (contentFields?.writable === false && isNtag21x(chip)) {
    contentFields.locked =
      !tag.isConfigWithheld && (await listPendingLockWrites(tag)).length === 0;
  }
  if (isFullRead) {
    await readUserPages(memory, userEndAddress);
  }
  const state = createTagState({
    uid,
    tagType: chip?.tagType ?? 'ultralight',
    chipName: chip?.chipName ?? null,
    problem: incompatibleReason,
    lockMethod: isNtag21x(chip) ? 'raw' : 'system',
    capacityBytes,
    passwordScope: getPasswordScope(tag, config),
    isPasswordSupported: isNtag21x(chip),
    isConfigLocked: config?.isLocked ?? false,
    ...contentFields,
    ...createPageMap(tag, layout, userEndAddress),
  });
  return {
    state,
    config,
    layout,
    userEndAddress,
    dataEndAddress,
    incompatibleReason,
  };
}

/** Like `inspectTag`, but throws `incompatible` for an unusable container. */
export async function inspectNdefTag(tag, options) {
  const inspection = await inspectTag(tag, options);
  if (inspection.incompatibleReason) {
    throw createIncompatibleError(
      inspection.incompatibleReason,
      inspection.state,
    );
  }
  return inspection;
}

/** Resolves to an operation's result: the state, and whether it wrote. */
export async function readOperationResult(tag) {
  const {state} = await inspectTag(tag);
  return {...state, isChanged: tag.channel.hasWritten()};
}
