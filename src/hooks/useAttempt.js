import {useState} from 'react';
import {createUndoJob} from '../nfc/jobs';
import useExclusiveTask from './useExclusiveTask';
import useMemberGate from './useMemberGate';
import useNfcRunner from './useNfcRunner';

/**
 * Takes a job of src/nfc/jobs.js through its password prompt, retries and
 * undo. Render the returned object with NfcSheet. `onOutcome` may take over an
 * outcome by returning true. `onSuccessClose` follows the Done sheet.
 */
export default function useAttempt({onOutcome, onSuccessClose} = {}) {
  const {runJob, ...runner} = useNfcRunner();
  const {runTask} = useExclusiveTask();
  const runAsMember = useMemberGate();
  // Null, or {job, attempt} with the `result` or `error` once there is one.
  const [state, setState] = useState(null);

  function runAttempt(job, attempt = {}) {
    return runTask(async () => {
      setState({job, attempt});
      const interruption = state?.error?.interruption;
      const outcome = await runJob(job, {...attempt, interruption});
      if (!outcome.result && !outcome.error) {
        // An undo offer and a half-written tag stay on screen after a cancel.
        setState(job.isUndo || interruption ? state : null);
      } else if (onOutcome?.(outcome)) {
        setState(null);
      } else if (outcome.result) {
        setState({job, result: outcome.result});
      } else {
        setState({job, attempt, error: outcome.error});
      }
    });
  }

  return {
    ...state,
    ...runner,
    closeSheet() {
      setState(null);
      if (state?.result) {
        onSuccessClose?.();
      }
    },
    // Only the start is gated: a membership that ends meanwhile must not leave
    // a tag half written.
    startJob: (job, attempt) =>
      job.operation === 'read'
        ? runAttempt(job, attempt)
        : runAsMember(() => runAttempt(job, attempt)),
    retryJob: attempt => runAttempt(state.job, attempt),
    undoJob: () =>
      runAttempt(createUndoJob(state.result.replacedMessage), {
        expectedUid: state.result.tagState.uid,
      }),
  };
}
