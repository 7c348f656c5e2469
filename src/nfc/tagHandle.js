import {NFC_STEP} from './steps';
import {createSystemNdefOperations, lockWithSystem} from './systemNdef';
import {openType2Tag} from './type2';

/**
 * One platform's calls on the connected tag. Each rejects with `lost` when the
 * tag has left.
 *
 * @typedef {object} TagLink
 * @property {string | null} uid
 * @property {string} tagType The tag's family, for a tag that is not Type 2.
 * @property {boolean} isType2
 * @property {boolean} isBlank Whether the system found no message at discovery.
 * @property {boolean} isLockable Whether `makeReadOnly` may be called.
 * @property {(bytes: Uint8Array) => Promise<number[]>} transceive
 * @property {() => Promise<void>} reconnect
 * @property {() => Promise<{capacity: number, isWritable: boolean} | null>} getNdefStatus Null without NDEF.
 * @property {() => Promise<object[] | null>} readRecords Null for damaged content.
 * @property {(bytes: Uint8Array) => Promise<void>} writeMessage
 * @property {() => Promise<void>} makeReadOnly
 * @property {() => Promise<boolean>} canFormat
 * @property {() => Promise<void>} [formatTag] Only where `canFormat` can be true.
 */

/**
 * The operations on the tag in the field. They share what they have read, and
 * their `options` take the tag's current `password`. Those that change the tag
 * resolve to its read-back TagState with `isChanged`.
 *
 * @typedef {object} TagHandle
 * @property {string | null} uid
 * @property {() => void} assertActive Throws once the contact has ended.
 * @property {(options?: {password?: Uint8Array, isFullRead?: boolean, isBeforeWrite?: boolean}) => Promise<TagState>} inspect
 * @property {(password?: Uint8Array) => Promise<void>} authenticate Sends nothing to an unprotected tag.
 * @property {() => Promise<boolean>} canFormat
 * @property {(messageBytes: Uint8Array, options?: object) => Promise<TagState>} write No bytes erase.
 * @property {(options?: object) => Promise<TagState>} lock
 * @property {(newPassword: Uint8Array, options?: object) => Promise<TagState>} setPassword Also takes `scope`.
 * @property {(options?: object) => Promise<TagState>} removePassword
 *
 * @typedef {import('./tagState').TagState} TagState
 */

/**
 * Uses raw commands for a Type 2 tag, and the system's NDEF calls for every
 * other family. It sends no command until an operation is called.
 *
 * @param {import('./contact').Contact} contact
 * @param {TagLink} link
 * @returns {TagHandle}
 */
export function createTagHandle(contact, link) {
  const {uid, transceive, reconnect, canFormat} = link;
  const operations = link.isType2
    ? openType2Tag({uid, transceive, reconnect}, {onProgress: contact.setStep})
    : createSystemNdefOperations(contact, link);

  async function write(messageBytes, {password} = {}) {
    const tagState = await operations.inspect({password, isBeforeWrite: true});
    contact.previousState ??= tagState;
    if (tagState.problem !== 'unformatted' || !(await canFormat())) {
      return operations.write(messageBytes, {password});
    }
    // The capacity is known only after formatting, so the tag is formatted
    // empty and then takes the same checks as any other.
    contact.setStep(NFC_STEP.WRITING);
    await link.formatTag();
    operations.clearCache();
    const writtenState = await operations.write(messageBytes, {password});
    return {...writtenState, isChanged: true};
  }

  async function lock({password} = {}) {
    const tagState = await operations.inspect({password});
    if (tagState.lockMethod === 'raw') {
      return operations.lock({password});
    }
    return lockWithSystem(contact, link, tagState, () => {
      operations.clearCache();
      return operations.inspect();
    });
  }

  async function removePassword({password} = {}) {
    contact.previousState ??= await operations.inspect({password});
    return operations.removePassword({password});
  }

  const {inspect, authenticate, setPassword} = operations;
  return {
    uid,
    assertActive: contact.assertActive,
    inspect,
    authenticate,
    canFormat,
    write,
    lock,
    setPassword,
    removePassword,
  };
}
