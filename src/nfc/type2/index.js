import {assertIntact, assertNdef} from '../tagState';
import {openType2Tag} from './type2Tag';

export {NTAG_CAPACITIES, findSmallestChip, getWriteLimit} from './chips';
export {isFactoryPassword} from './password';
export {openType2Tag};

// Each function below is one operation of `openType2Tag` in a contact of its own.

/** Like `inspect`, but throws `incompatible` or `malformed` without a message. */
export async function readTag(connection, options) {
  const tagState = await openType2Tag(connection).inspect(options);
  assertNdef(tagState);
  assertIntact(tagState);
  return tagState;
}

export function writeTag(connection, messageBytes, options) {
  return openType2Tag(connection, options).write(messageBytes, options);
}

export function lockTag(connection, options) {
  return openType2Tag(connection, options).lock(options);
}

export function setPassword(connection, newPassword, options) {
  return openType2Tag(connection, options).setPassword(newPassword, options);
}

export function removePassword(connection, options) {
  return openType2Tag(connection, options).removePassword(options);
}
