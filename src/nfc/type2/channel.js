import {createError} from '../../utils/errors';
import {NFC_STEP} from '../steps';
import {PAGE_SIZE} from './chips';

const GET_VERSION = 0x60;
const READ = 0x30;
const FAST_READ = 0x3a;
const WRITE = 0xa2;
const PWD_AUTH = 0x1b;
const ACK = 0x0a;
const VERSION_SIZE = 8;
const PACK_SIZE = 2;
export const READ_PAGE_COUNT = 4;

// Android reports a NAK as one byte, no bytes or an exception, so a response is
// judged by its length. An empty response to WRITE is left to the read-back.
const hasLength = length => response => response.length === length;
const isAcknowledgement = response =>
  response.length === 0 || (response.length === 1 && response[0] === ACK);

/**
 * Returns the Type 2 commands over `connection`. A phone reports a NAK, a brief
 * signal drop and a removed tag alike; here a removed tag throws `lost`, a drop
 * is recovered, and a command that the tag refuses resolves to null.
 */
export function createChannel(connection, onProgress) {
  let provenPassword = null;
  let hasVersion = false;
  let writeCount = 0;

  async function transceive(command, isValid) {
    const response = await connection
      .transceive(Uint8Array.from(command))
      .catch(error => (error.code === 'lost' ? null : Promise.reject(error)));
    return response && isValid(response) ? response : null;
  }

  async function assertResponse(command, responseSize) {
    if (!(await transceive(command, hasLength(responseSize)))) {
      throw createError(
        'lost',
        `tag uid=${connection.uid} sent no response to opcode=${command[0]}`,
      );
    }
  }

  /** Reselects the tag, which applies its configuration, and reauthenticates. */
  async function reactivate() {
    await connection.reconnect();
    if (provenPassword) {
      await assertResponse([PWD_AUTH, ...provenPassword], PACK_SIZE);
    }
  }

  async function sendCommand(command, isValid, attemptCount = 2) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      const response = await transceive(command, isValid);
      if (response) {
        return response;
      }
      await reactivate();
    }
    // Android can report a reconnection before it notices that the tag is gone.
    if (hasVersion) {
      await assertResponse([GET_VERSION], VERSION_SIZE);
    }
    return null;
  }

  return {
    reactivate,
    hasWritten: () => writeCount > 0,
    resetWriteCount() {
      writeCount = 0;
    },
    isAuthenticated: () => provenPassword !== null,

    async getVersion() {
      const version = await sendCommand([GET_VERSION], hasLength(VERSION_SIZE));
      hasVersion = version !== null;
      return version;
    },

    read: page =>
      sendCommand([READ, page], hasLength(READ_PAGE_COUNT * PAGE_SIZE)),

    fastRead: (firstPage, lastPage) =>
      sendCommand(
        [FAST_READ, firstPage, lastPage],
        hasLength((lastPage - firstPage + 1) * PAGE_SIZE),
      ),

    /** Throws `readOnly` if the first WRITE is refused, else `verifyFailed`. */
    async write(page, bytes) {
      const isFirstWrite = writeCount++ === 0;
      if (isFirstWrite) {
        onProgress?.(NFC_STEP.WRITING);
      }
      if (!(await sendCommand([WRITE, page, ...bytes], isAcknowledgement))) {
        const code = isFirstWrite ? 'readOnly' : 'verifyFailed';
        throw createError(code, `tag refused WRITE of page=${page}`);
      }
    },

    /**
     * Resolves to PACK, or to null for a wrong password. It is sent once,
     * because a tag may count failed attempts.
     */
    async authenticate(password) {
      provenPassword = null;
      const command = [PWD_AUTH, ...password];
      const pack = await sendCommand(command, hasLength(PACK_SIZE), 1);
      provenPassword = pack && password;
      return pack;
    },

    /** Stops reauthenticating, for a password that is about to be replaced. */
    discardPassword() {
      provenPassword = null;
    },
  };
}
