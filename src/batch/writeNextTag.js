import {encodeMessage} from '../ndef';
import {assertCanWrite} from '../nfc/content';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';
import {fillRecords} from './template';

async function accessStorage(task) {
  try {
    return await task();
  } catch (cause) {
    const message = `batch storage failed: ${cause.message}`;
    throw createError('storageFailed', message, {cause});
  }
}

/** Returns the value index that `uid` already has, or would be assigned. */
function getAssignment({plan, tags, nextIndex, finishedCount}, uid) {
  const batchTag = tags.find(tag => tag.uid === uid);
  if (batchTag?.isFinished) {
    throw createError('alreadyWritten', `uid=${uid} is finished`, {
      value: plan.values[batchTag.valueIndex],
    });
  }
  if (batchTag) {
    return {valueIndex: batchTag.valueIndex, isAssigned: true};
  }
  if (nextIndex === null) {
    throw createError(
      finishedCount < tags.length ? 'unfinishedTags' : 'batchFinished',
      `no value is left for uid=${uid}, finishedCount=${finishedCount} of ${tags.length}`,
    );
  }
  return {valueIndex: nextIndex, isAssigned: false};
}

function assertPasswordSettable(state, {uid, isAssigned}) {
  const {isPasswordSupported, isConfigLocked, passwordScope} = state;
  if (!isPasswordSupported) {
    throw createError('incompatible', `uid=${uid} supports no password`, {
      reason: 'passwordUnsupported',
    });
  }
  if (isConfigLocked) {
    throw createError('configLocked', `uid=${uid} has a locked configuration`);
  }
  // A password that covers only the configuration lets the write through.
  if (passwordScope && !isAssigned) {
    throw createError('passwordRequired', `uid=${uid} has another password`);
  }
}

/** Damaged content counts as other content. */
function hasOtherContent({messageBytes, usedBytes}, newMessageBytes) {
  return (
    messageBytes === null ||
    (usedBytes > 0 && !areBytesEqual(messageBytes, newMessageBytes))
  );
}

/**
 * Writes the next value of the active batch to `tag`, sets `password` if the
 * plan has a `passwordScope`, and resolves to `{value, records, tagState}`.
 * Safe to repeat after any failure: a UID keeps the value it was assigned.
 * docs/data.md lists the error codes.
 */
export async function writeNextTag({
  tag,
  batchRepository,
  password,
  overwriteUid,
  getTagName,
}) {
  const {uid} = tag;
  if (!uid) {
    throw createError('incompatible', 'tag has no uid', {reason: 'noUid'});
  }
  const batch = await accessStorage(batchRepository.get);
  if (!batch) {
    throw createError('storageFailed', 'batchRepository has no active batch');
  }
  const {plan} = batch;
  const {passwordScope, shouldSaveTags} = plan;
  if (passwordScope && !password) {
    throw new TypeError(`passwordScope=${passwordScope} requires a password`);
  }
  const {valueIndex, isAssigned} = getAssignment(batch, uid);
  const value = plan.values[valueIndex];
  const records = fillRecords(plan.records, value);
  const messageBytes = encodeMessage(records);

  async function onBeforeWrite(previousState) {
    if (passwordScope) {
      assertPasswordSettable(previousState, {uid, isAssigned});
    }
    // An assigned tag is checked too: it may have been rewritten since.
    if (uid !== overwriteUid && hasOtherContent(previousState, messageBytes)) {
      throw createError('hasContent', `uid=${uid} has other content`);
    }
    if (!isAssigned) {
      await accessStorage(() => batchRepository.assignTag(uid, valueIndex));
    }
  }

  // Only this batch's own tags can have its password. On any other tag the
  // attempt would count against the chip's limit of failed authentications.
  const currentPassword = isAssigned ? password : undefined;
  const foundState = await tag.inspect({
    password: currentPassword,
    isBeforeWrite: true,
  });
  await assertCanWrite(tag, foundState, messageBytes);
  await tag.authenticate(currentPassword);
  await onBeforeWrite(foundState);
  let tagState = await tag.write(messageBytes, {password: currentPassword});
  if (passwordScope) {
    tagState = await tag.setPassword(password, {
      password,
      scope: passwordScope,
    });
  }

  const tagToSave = shouldSaveTags
    ? {...tagState, uid, records, name: getTagName(records, value)}
    : null;
  await accessStorage(() => batchRepository.finishTag(uid, tagToSave));
  return {value, records, tagState};
}
