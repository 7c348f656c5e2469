import {SUPPRESSED_ERROR_CODES, isInterruption} from './attempt';
import {getInspectionResult, hasInspectionProblem} from './inspection';
import {isContentJob} from './jobs';
import {createLogEntry} from './logEntry';
import {createScan} from './scan';

const NO_HAPTIC_ERROR_CODES = [...SUPPRESSED_ERROR_CODES, 'passwordRequired'];

/** A read-back is an inspection of a marked entry. An undo may bring a finding back. */
function getReadBackResult({isUndo}, tagState, savedTag) {
  const isInspected = isUndo
    ? savedTag.inspectionResult !== null
    : hasInspectionProblem(savedTag);
  return isInspected && getInspectionResult(createScan(tagState), savedTag);
}

/** Keeps the saved entries of a changed tag from showing a state that it may not have. */
function updateSavedState(savedTags, job, outcome) {
  if (isInterruption(outcome)) {
    return savedTags.markUnfinished(outcome.uid);
  }
  if (!outcome.result || job.isFree) {
    return undefined;
  }
  const {tagState} = outcome.result;
  const isProtectionJob = job.newPassword || !isContentJob(job);
  return Promise.all([
    isProtectionJob && savedTags.updateProtection(tagState),
    savedTags.updateFindings(tagState.uid, savedTag =>
      getReadBackResult(job, tagState, savedTag),
    ),
  ]);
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
    updateSavedState(storage.savedTags, job, outcome),
  ]);
}
