// Writes to one tag. After each, the job's `savedTag` follows: see savedTagSync.js.

import {encodeMessage} from '../ndef';
import {createError} from '../utils/errors';
import {assertCanWrite} from './content';
import {getKnownScope} from './inspection';
import {createWriteJob} from './jobs';

/**
 * Writes edited `records` back to the tag that they were loaded from.
 *
 * @param {import('../ndef').TagRecord[]} records
 * @param {object} source
 * @param {import('./scan').Snapshot} source.snapshot The tag as it was loaded.
 * @param {import('../storage/savedTagRows').SavedTag} [source.savedTag]
 * @returns {import('./jobs').Job}
 */
export function createEditJob(records, {snapshot, savedTag}) {
  return {
    ...createWriteJob(records, {
      expectedUid: snapshot.uid,
      expectedRecords: snapshot.records,
    }),
    isEdited: true,
    isPasswordRequired: Boolean(getKnownScope({...savedTag, ...snapshot})),
    savedTag,
    tagName: savedTag?.name,
  };
}

/**
 * Writes the content of `savedTag` over what `scan` found on its tag.
 *
 * @param {import('../storage/savedTagRows').SavedTag} savedTag
 * @param {import('./scan').Scan} scan
 * @param {import('./content').Protection} [protection]
 * @returns {import('./jobs').Job}
 */
export function createRestoreJob(savedTag, {snapshot, problem}, protection) {
  return {
    ...createWriteJob(savedTag.records, {
      expectedUid: savedTag.uid,
      expectedRecords: problem ? undefined : snapshot.records,
      protection,
    }),
    isPasswordRequired: Boolean(snapshot.passwordScope),
    savedTag,
    tagName: savedTag.name,
  };
}

async function findSavedTagByUid(savedTags, uid) {
  try {
    const [savedTag] = await savedTags.listByUid(uid);
    return savedTag;
  } catch (cause) {
    throw createError('lookupFailed', `listByUid failed: uid=${uid}`, {cause});
  }
}

/**
 * Writes the content of `savedTag` to a new sticker. The old one gives
 * `sameUid`, and a sticker with content or an entry gives `contentChanged`.
 *
 * @param {object} savedTags The repository.
 * @param {import('../storage/savedTagRows').SavedTag} savedTag
 * @param {import('./content').Protection} [protection]
 * @returns {import('./jobs').Job}
 */
export function createReplaceJob(savedTags, savedTag, protection) {
  const {records} = savedTag;
  const writeJob = createWriteJob(records, {expectedRecords: [], protection});

  async function run(tagHandle, request) {
    const {uid} = tagHandle;
    const {password, isOverwriteConfirmed} = request;
    if (uid !== null && uid === savedTag.uid) {
      throw createError('sameUid', `uid=${uid} is the sticker to replace`);
    }
    const otherSavedTag =
      !isOverwriteConfirmed && (await findSavedTagByUid(savedTags, uid));
    if (otherSavedTag) {
      const tagState = await tagHandle.inspect({password, isBeforeWrite: true});
      await assertCanWrite(tagHandle, tagState, encodeMessage(records));
      const message = `uid=${uid} belongs to saved tag id=${otherSavedTag.id}`;
      throw createError('contentChanged', message, {
        tagState,
        savedTag: otherSavedTag,
      });
    }
    return writeJob.run(tagHandle, request);
  }

  const waitingMessage = {
    title: '准备写入',
    description: '请将手机顶部靠近新贴纸',
  };
  return {...writeJob, savedTag, waitingMessage, run};
}
