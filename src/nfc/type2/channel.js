import {createError} from '../../utils/errors';
import {
  GET_VERSION_COMMAND,
  createAuthCommand,
  createFastReadCommand,
  createReadCommand,
  createWriteCommand,
  removeRollOver,
  splitPages,
} from './commands';

// A refused READ is taken for a password, so it has to fail once more.
const READ_ATTEMPT_COUNT = 3;

/**
 * A phone reports a NAK, a signal drop and a removed tag alike. The channel
 * tells them apart: a removed tag throws `lost`, and a command counts as refused
 * only after it has failed again, with a response to another command in between.
 *
 * @param {import('./type2Tag').Connection} connection
 * @param {() => void} onWrite Called before each WRITE that changes the tag.
 * @returns {object} The Type 2 commands.
 */
export function createChannel(connection, onWrite) {
  let authenticatedPassword = null;
  // A command that this tag has answered without a password.
  let presenceCommand = null;

  /** Resolves to the response, or to null once the tag is reselected. */
  async function sendOrReconnect({bytes, isValid}) {
    const response = await connection
      .transceive(Uint8Array.from(bytes))
      .catch(error => (error.code === 'lost' ? null : Promise.reject(error)));
    if (response && isValid(response)) {
      return response;
    }
    await connection.reconnect();
    return null;
  }

  async function assertResponse(command) {
    if (!(
      (await sendOrReconnect(command)) ?? (await sendOrReconnect(command))
    )) {
      throw createError(
        'lost',
        `tag uid=${connection.uid} sent no response to opcode=${command.bytes[0]}`,
      );
    }
  }

  async function restoreAuthentication() {
    if (authenticatedPassword) {
      await assertResponse(createAuthCommand(authenticatedPassword));
    }
  }

  /** Resolves to the response, or to null if every attempt fails. */
  async function sendCommand(command, attemptCount = 2) {
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
      const response = await sendOrReconnect(command);
      if (response) {
        return response;
      }
      await restoreAuthentication();
      // Android can report a reconnection before it notices that the tag is gone.
      if (!authenticatedPassword && presenceCommand) {
        await assertResponse(presenceCommand);
      }
    }
    return null;
  }

  return {
    getAuthenticatedPassword: () => authenticatedPassword,

    /** The first command of a contact. Resolves to null on a chip without it. */
    async getVersion() {
      let version = await sendOrReconnect(GET_VERSION_COMMAND);
      if (!version) {
        const readCommand = createReadCommand(0);
        presenceCommand = (await sendOrReconnect(readCommand)) && readCommand;
        version = await sendOrReconnect(GET_VERSION_COMMAND);
      }
      if (version) {
        presenceCommand = GET_VERSION_COMMAND;
      }
      return version;
    },

    /** Resolves to up to four pages, and to none if the tag refuses `page`. */
    async read(page) {
      const response = await sendCommand(
        createReadCommand(page),
        READ_ATTEMPT_COUNT,
      );
      return removeRollOver(splitPages(response ?? []), connection.uid);
    },

    /** Resolves to the pages, or to none. Sent once, as READ is the fallback. */
    async fastRead(firstPage, lastPage) {
      const command = createFastReadCommand(firstPage, lastPage);
      return splitPages((await sendCommand(command, 1)) ?? []);
    },

    /** Resolves to false if the tag refuses the WRITE. */
    async write(page, bytes) {
      onWrite();
      return (await sendCommand(createWriteCommand(page, bytes))) !== null;
    },

    /**
     * Resolves to whether the tag accepts one WRITE of a page's `storedBytes`.
     * A NAK that looks like an ACK deselects the tag, so a READ must follow.
     */
    async probeWrite(page, storedBytes) {
      return Boolean(
        (await sendCommand(createWriteCommand(page, storedBytes), 1)) &&
        (await sendCommand(createReadCommand(page), 1)),
      );
    },

    /**
     * Resolves to PACK, or to null for a wrong password or a signal drop. It is
     * sent once, because a tag may count failed attempts.
     */
    async authenticate(password) {
      authenticatedPassword = null;
      const pack = await sendCommand(createAuthCommand(password), 1);
      authenticatedPassword = pack && password;
      return pack;
    },

    /** Stops reauthenticating, for a password that is about to be replaced. */
    discardPassword() {
      authenticatedPassword = null;
    },

    /** Reselects the tag, which applies its configuration, and reauthenticates. */
    async reactivate() {
      await connection.reconnect();
      await restoreAuthentication();
    },

    /** Resolves to the result of `sendCommands`, sent as another phone would. */
    async runUnauthenticated(sendCommands) {
      const password = authenticatedPassword;
      authenticatedPassword = null;
      await connection.reconnect();
      const result = await sendCommands();
      authenticatedPassword = password;
      await restoreAuthentication();
      return result;
    },
  };
}
