// What a verified write means for the Saved list. An entry takes new content
// only when the user chose it: before the write, or on the Done sheet.

import {
  getInspectionResult,
  hasInspectionProblem,
  isScopeWeaker,
} from './inspection';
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

async function replaceSavedContent(savedTags, {job, result}, savedTag) {
  const snapshot = createSnapshot(result.tagState, job.records);
  const options = {isEdited: Boolean(job.isDraft || job.isEdited)};
  const isUnprotected = isScopeWeaker(snapshot, savedTag);
  if (isUnprotected) {
    // As after an inspection, the entry keeps what the tag should have.
    snapshot.passwordScope = savedTag.passwordScope;
    options.inspectionResult = 'unprotected';
  }
  await savedTags.replace(savedTag.id, snapshot, options);
  return {status: 'updated', savedTag, isUnprotected};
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
  try {
    if (!state.job.isUndo) {
      return await replaceSavedContent(savedTags, state, savedTag);
    }
    await savedTags.revert(savedTag);
    return {status: 'reverted', savedTag};
  } catch {
    return {status: 'failed', savedTag};
  }
}

/** The read-back is an inspection of `savedTag`, whose content the tag now holds. */
async function recordReadBack(savedTags, tagState, savedTag) {
  const scan = createScan(tagState);
  await savedTags.recordInspection(
    [savedTag.id],
    getInspectionResult(scan, savedTag),
  );
  const isUnprotected = isScopeWeaker(scan.snapshot, savedTag);
  return {status: 'updated', savedTag, isUnprotected};
}

/** For a write whose job has no `savedTag`. No entry takes new content. */
async function syncMatches(savedTags, tagState) {
  const matches = await savedTags.listMatches(createSnapshot(tagState));
  const repairedMatch = matches.find(
    ({savedTag, isContentEqual}) =>
      isContentEqual && hasInspectionProblem(savedTag),
  );
  if (repairedMatch) {
    return recordReadBack(savedTags, tagState, repairedMatch.savedTag);
  }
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
