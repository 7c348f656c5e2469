// What a verified write means for the Saved list. An entry takes new content
// only when the user chose it: before the write, or on the Done sheet.

import {getInspectionResult, isScopeWeaker} from './inspection';
import {isContentJob} from './jobs';
import {createScan, createSnapshot} from './scan';

/**
 * @typedef {object} SavedTagSync
 * @property {'offered' | 'updated' | 'reverted' | 'failed' | 'lookupFailed'} status
 * @property {SavedTag[]} [candidates] offered: the entries of the UID, none of which has the new content.
 * @property {SavedTag} [savedTag] updated, reverted and failed: the entry as it was before the write.
 * @property {boolean} [isUnprotected] updated: the tag has lost the entry's password.
 *
 * @typedef {import('../storage/savedTagRows').SavedTag} SavedTag
 */

/**
 * Gives `savedTag` the content of `snapshot`. As after an inspection, the entry
 * keeps a scope that its tag has lost, and is marked. Resolves to whether it was.
 */
export async function replaceSavedContent(
  savedTags,
  savedTag,
  snapshot,
  options,
) {
  const isUnprotected = isScopeWeaker(snapshot, savedTag);
  const {passwordScope} = isUnprotected ? savedTag : snapshot;
  await savedTags.replace(
    savedTag.id,
    {...snapshot, passwordScope},
    {
      ...options,
      inspectionResult: isUnprotected ? 'unprotected' : undefined,
    },
  );
  return isUnprotected;
}

/** The entry's earlier inspection holds only if the read-back agrees with it. */
async function revertSavedContent(savedTags, savedTag, tagState) {
  await savedTags.revert(savedTag);
  const result = getInspectionResult(createScan(tagState), savedTag);
  const isNewFinding = !['intact', savedTag.inspectionResult].includes(result);
  if (savedTag.uid === tagState.uid && isNewFinding) {
    await savedTags.recordInspection([savedTag.id], result);
  }
}

/**
 * Makes `savedTag` follow the job of `state`, or reverts it after an undo.
 * It needs no tag, never rejects and can be repeated.
 *
 * @param {object} savedTags The repository.
 * @param {import('./attempt').AttemptState} state An attempt that is done.
 * @param {SavedTag} savedTag
 * @returns {Promise<SavedTagSync>}
 */
export async function updateSavedTag(savedTags, state, savedTag) {
  const {job, result} = state;
  try {
    if (job.isUndo) {
      await revertSavedContent(savedTags, savedTag, result.tagState);
      return {status: 'reverted', savedTag};
    }
    const isUnprotected = await replaceSavedContent(
      savedTags,
      savedTag,
      createSnapshot(result.tagState, job.records),
      {isEdited: Boolean(job.isDraft || job.isEdited)},
    );
    return {status: 'updated', savedTag, isUnprotected};
  } catch {
    return {status: 'failed', savedTag};
  }
}

/** For a write whose job has no `savedTag`. No entry takes new content. */
async function syncMatches(savedTags, tagState) {
  const matches = await savedTags.listMatches(createSnapshot(tagState));
  // An entry with equal content comes first.
  return matches.length > 0 && !matches[0].isContentEqual
    ? {status: 'offered', candidates: matches.map(match => match.savedTag)}
    : undefined;
}

/**
 * Updates the `savedTag` of a job that is done, or else syncs the entries of its UID.
 *
 * @param {object} savedTags The repository.
 * @param {import('./attempt').AttemptState} state A settled attempt.
 * @returns {Promise<SavedTagSync | undefined>} Undefined when no entry is affected.
 */
export async function syncSavedTags(savedTags, state) {
  const {job, result} = state;
  if (!result?.tagState || !isContentJob(job)) {
    return undefined;
  }
  if (job.savedTag) {
    return updateSavedTag(savedTags, state, job.savedTag);
  }
  return job.isUndo
    ? undefined
    : syncMatches(savedTags, result.tagState).catch(() => ({
        status: 'lookupFailed',
      }));
}
