import {readConfig} from './config';
import {inspectTag} from './inspectTag';
import {lockTag} from './lockTag';
import {authenticate, openTag} from './openTag';
import {removePassword, setPassword} from './password';
import {writeTag} from './writeTag';

/**
 * @typedef {import('../tagState').TagState} TagState
 * @typedef {TagState & {isChanged: boolean}} ChangeResult `isChanged` is for that call alone.
 */

/**
 * @typedef {object} Connection
 * @property {string} uid
 * @property {(command: Uint8Array) => Promise<Uint8Array>} transceive Rejects with `lost` on a NAK and on a removed tag. Any other error propagates.
 * @property {() => Promise<void>} reconnect Reselects the same UID and drops authentication. Rejects with `lost` if the tag is gone.
 */

/**
 * The operations of one contact. They share the identification, the
 * authentication and the page cache, and must not run concurrently.
 *
 * @typedef {object} Type2Tag
 * @property {(options?: {password?: Uint8Array, isFullRead?: boolean}) => Promise<TagState>} inspect Never writes, and sends `password` only for a page that needs it. Unusable content sets `problem`.
 * @property {(password?: Uint8Array) => Promise<void>} authenticate Proves `password` if the tag is protected and none is proven yet.
 * @property {(messageBytes: Uint8Array, options?: {password?: Uint8Array}) => Promise<ChangeResult>} write An empty message erases.
 * @property {(options?: {password?: Uint8Array}) => Promise<ChangeResult>} lock For `lockMethod` 'raw'. Also completes a partial lock.
 * @property {(newPassword: Uint8Array, options?: {password?: Uint8Array, scope?: 'wholeTag'|'writesOnly'}) => Promise<ChangeResult>} setPassword
 * @property {(options?: {password?: Uint8Array}) => Promise<ChangeResult>} removePassword
 * @property {() => void} clearCache For after a system call has changed the tag.
 */

/**
 * Sends no command until the first operation.
 *
 * @param {Connection} connection
 * @param {{onProgress?: (step: string) => void}} [options] `onProgress` gets WRITING and VERIFYING of NFC_STEP.
 * @returns {Type2Tag}
 */
export function openType2Tag(connection, {onProgress} = {}) {
  let tag = null;

  async function getTag() {
    tag ??= await openTag(connection, onProgress);
    return tag;
  }

  async function startChange(password) {
    if ((await getTag()).isConfigWithheld) {
      await authenticate(tag, password);
    }
    tag.channel.resetWriteCount();
    return tag;
  }

  async function inspect({password, isFullRead} = {}) {
    if ((await getTag()).isConfigWithheld && isFullRead) {
      await authenticate(tag, password);
    }
    try {
      return (await inspectTag(tag, {isFullRead})).state;
    } catch (error) {
      if (error.code === 'incompatible') {
        return error.tagState;
      }
      if (error.code !== 'passwordRequired') {
        throw error;
      }
    }
    await authenticate(tag, password);
    return (await inspectTag(tag, {isFullRead})).state;
  }

  return {
    inspect,
    async authenticate(password) {
      const {isConfigWithheld} = await getTag();
      if (isConfigWithheld || (await readConfig(tag))?.isProtected) {
        await authenticate(tag, password);
      }
    },
    write: async (messageBytes, options = {}) =>
      writeTag(await startChange(options.password), messageBytes, options),
    lock: async ({password} = {}) =>
      lockTag(await startChange(password), password),
    setPassword: async (newPassword, options = {}) =>
      setPassword(await startChange(options.password), newPassword, options),
    removePassword: async ({password} = {}) =>
      removePassword(await startChange(password), password),
    clearCache: () => tag?.memory.clearCache(),
  };
}
