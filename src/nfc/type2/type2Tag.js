import {NFC_STEP} from '../steps';
import {isConfigReadProtected, readConfig} from './config';
import {authenticate, openContact} from './contact';
import {inspectTag} from './inspectTag';
import {lockTag} from './lockTag';
import {createProtection, removePassword, setPassword} from './password';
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
 * @property {(password?: Uint8Array) => Promise<void>} authenticate Sends PWD_AUTH if the tag is protected and not yet authenticated.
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
  let contact = null;
  let isChanged = false;

  function onWrite() {
    if (!isChanged) {
      isChanged = true;
      onProgress?.(NFC_STEP.WRITING);
    }
  }

  async function prepareContact(password) {
    contact ??= await openContact(connection, {
      onWrite,
      onVerify: () => onProgress?.(NFC_STEP.VERIFYING),
    });
    // A password suggests a protected tag, where FAST_READ would get a NAK.
    if (password && contact.chip) {
      await contact.memory.probeHeader();
    }
  }

  async function inspect({password, isFullRead} = {}) {
    await prepareContact(password);
    if (await isConfigReadProtected(contact)) {
      // Another app may have set AUTH0 beyond the end of the message.
      const isPasswordRequired =
        isFullRead ||
        (await inspectTag(contact)).tagState.problem === 'protected';
      if (isPasswordRequired) {
        await authenticate(contact, password);
      }
    }
    return (await inspectTag(contact, {isFullRead})).tagState;
  }

  /** Every change depends on the configuration, so it has to be readable. */
  async function runChange(password, changeTag) {
    await prepareContact(password);
    if (await isConfigReadProtected(contact)) {
      await authenticate(contact, password);
    }
    isChanged = false;
    await changeTag();
    return {...(await inspectTag(contact)).tagState, isChanged};
  }

  return {
    inspect,

    async authenticate(password) {
      await prepareContact(password);
      if (
        (await isConfigReadProtected(contact)) ||
        (await readConfig(contact))?.isProtected
      ) {
        await authenticate(contact, password);
      }
    },

    write: (messageBytes, {password} = {}) =>
      runChange(password, () => writeTag(contact, messageBytes, password)),

    lock: ({password} = {}) =>
      runChange(password, () => lockTag(contact, password)),

    async setPassword(newPassword, {password, scope} = {}) {
      const protection = createProtection(newPassword, scope);
      return runChange(password, () =>
        setPassword(contact, protection, password),
      );
    },

    removePassword: ({password} = {}) =>
      runChange(password, () => removePassword(contact, password)),

    clearCache: () => contact?.memory.clearCache(),
  };
}
