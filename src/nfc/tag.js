import {NFC_STEP} from './steps';
import {createSystemNdefOperations, lockWithSystem} from './systemNdef';
import * as type2 from './type2';

function createType2Operations(context) {
  const {session, reader, foundTag} = context;
  const connection = {
    uid: foundTag.uid,
    transceive: reader.transceive,
    // After a failure the phone may be connected to another tag, so the NFC
    // session ends even if the operation catches the error.
    reconnect: () =>
      reader.reconnect().catch(error => {
        session.exit(error);
        throw error;
      }),
  };
  const addProgress = options => ({...options, onProgress: session.setStep});

  async function lock(options) {
    try {
      return await type2.lockTag(connection, addProgress(options));
    } catch (error) {
      if (error.reason !== 'lockUnsupported') {
        throw error;
      }
      // Android caches the NDEF status, so the read-back uses raw commands.
      return lockWithSystem(context, error.tagState, () =>
        type2.readTag(connection),
      );
    }
  }

  return {
    read: options => type2.readTag(connection, options),
    write: (messageBytes, options) =>
      type2.writeTag(connection, messageBytes, addProgress(options)),
    lock,
    setPassword: (newPassword, options) =>
      type2.setPassword(connection, newPassword, addProgress(options)),
    removePassword: options =>
      type2.removePassword(connection, addProgress(options)),
  };
}

/**
 * Returns the `tag` that an operation receives: raw commands for a Type 2 tag,
 * and the system's NDEF calls for every other family.
 */
export function createTag(context) {
  const {session, reader, foundTag} = context;
  const operations = foundTag.isType2
    ? createType2Operations(context)
    : createSystemNdefOperations(context);

  async function write(messageBytes, options = {}) {
    try {
      return await operations.write(messageBytes, options);
    } catch (error) {
      if (error.reason !== 'unformatted' || !foundTag.isFormattable) {
        throw error;
      }
      await options.onBeforeWrite?.(error.tagState);
    }
    // The capacity is known only after formatting, so the tag is formatted
    // empty and then takes the same checks as any other.
    session.setStep(NFC_STEP.WRITING);
    await reader.formatTag();
    const {password} = options;
    const state = await operations.write(messageBytes, {password});
    return {...state, isChanged: true};
  }

  return {
    ...operations,
    uid: foundTag.uid,
    write,
    erase: options => write(new Uint8Array(0), options),
  };
}
