import {SUPPRESSED_ERROR_CODES, isInterruption} from './attempt';
import {createLogEntry} from './logEntry';

const NO_HAPTIC_ERROR_CODES = [...SUPPRESSED_ERROR_CODES, 'passwordRequired'];

/** Keeps saved entries from showing a protection that their tag may not have. */
function updateSavedProtection(savedTags, job, outcome) {
  const isPasswordJob = job.newPassword || job.operation === 'removePwd';
  if (outcome.result && (isPasswordJob || job.operation === 'lock')) {
    return savedTags.updateProtection(outcome.result.tagState);
  }
  // A restore has a finding already, and a replacement is about another sticker.
  if (isPasswordJob && isInterruption(outcome) && !job.savedTag) {
    return savedTags.markUnfinished(outcome.uid);
  }
}

/**
 * Gives the haptic for one contact, and stores its log entry.
 *
 * @param {import('./jobs').Job} job
 * @param {import('./contact').Outcome} outcome
 */
export function reportOutcome({actions, storage}, job, outcome) {
  if (outcome.result && !outcome.result.hasWarning) {
    actions.signalSuccess();
  } else if (!NO_HAPTIC_ERROR_CODES.includes(outcome.error?.code)) {
    actions.signalError();
  }
  const logEntry = createLogEntry(job.operation, outcome);
  // Both writes only mirror the tag, so they neither delay nor hide its outcome.
  Promise.allSettled([
    logEntry && storage.operationLog.add(logEntry),
    updateSavedProtection(storage.savedTags, job, outcome),
  ]);
}
