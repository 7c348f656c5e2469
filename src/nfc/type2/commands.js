import {formatHex} from '../../utils/bytes';
import {PAGE_SIZE, listRange} from './addresses';

/**
 * Android reports a NAK as one byte, no bytes or an exception, so each command
 * says which responses are valid.
 *
 * @typedef {{bytes: number[], isValid: (response: Uint8Array) => boolean}} Command
 */

const OPCODE = {
  GET_VERSION: 0x60,
  READ: 0x30,
  FAST_READ: 0x3a,
  WRITE: 0xa2,
  PWD_AUTH: 0x1b,
};
const ACK = 0x0a;
const VERSION_SIZE = 8;
const VERSION_HEADER = 0x00;
const PACK_SIZE = 2;
export const READ_PAGE_COUNT = 4;

export const GET_VERSION_COMMAND = {
  bytes: [OPCODE.GET_VERSION],
  // DESFire answers the same opcode with eight bytes that start with a status.
  isValid: response =>
    response.length === VERSION_SIZE && response[0] === VERSION_HEADER,
};

export function createReadCommand(page) {
  return {
    bytes: [OPCODE.READ, page],
    isValid: response => response.length === READ_PAGE_COUNT * PAGE_SIZE,
  };
}

export function createFastReadCommand(firstPage, lastPage) {
  return {
    bytes: [OPCODE.FAST_READ, firstPage, lastPage],
    isValid: response =>
      response.length === (lastPage - firstPage + 1) * PAGE_SIZE,
  };
}

/** An empty response may be an ACK or a NAK, and is left to the read-back. */
export function createWriteCommand(page, pageBytes) {
  return {
    bytes: [OPCODE.WRITE, page, ...pageBytes],
    isValid: response =>
      response.length === 0 || (response.length === 1 && response[0] === ACK),
  };
}

export function createAuthCommand(password) {
  return {
    bytes: [OPCODE.PWD_AUTH, ...password],
    isValid: response => response.length === PACK_SIZE,
  };
}

/** Returns the pages of a READ or FAST_READ response. */
export function splitPages(response) {
  return listRange(0, response.length / PAGE_SIZE).map(index =>
    Array.from(response.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE)),
  );
}

/**
 * READ rolls over to page 0 at the end of memory and at a read-protected AUTH0.
 * Its first page is always the requested one.
 *
 * @param {number[][]} pages The pages of a READ response.
 * @param {string} uid Its first three bytes start page 0, and the rest is page 1.
 * @returns {number[][]} The pages before the roll-over.
 */
export function removeRollOver(pages, uid) {
  const rollOverIndex = pages.findIndex((bytes, index) => {
    const uidBytes = [...bytes.slice(0, 3), ...(pages[index + 1] ?? [])];
    return index > 0 && uid?.startsWith(formatHex(uidBytes));
  });
  return rollOverIndex === -1 ? pages : pages.slice(0, rollOverIndex);
}
