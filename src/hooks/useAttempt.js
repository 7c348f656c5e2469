import {useState} from 'react';
import {
  ATTEMPT_PHASE,
  IDLE_ATTEMPT,
  reduceAttempt,
  requiresMembership,
} from '../nfc/attempt';
import useExclusiveTask from './useExclusiveTask';
import useMemberGate from './useMemberGate';
import useNfcRunner from './useNfcRunner';

/**
 * @typedef {object} Attempt
 * @property {import('../nfc/attempt').AttemptState} state
 * @property {string} step One of NFC_STEP, while running.
 * @property {boolean} isCancellable
 * @property {(job: import('../nfc/jobs').Job, request?: object) => void} startJob
 * @property {(request: object) => void} retryJob
 * @property {(password: Uint8Array) => void} submitPassword
 * @property {() => void} undoJob
 * @property {() => void} cancelJob
 * @property {() => void} closeSheet
 */

/**
 * Drives the reducer of src/nfc/attempt.js. Render the result with NfcSheet.
 *
 * @param {object} [options]
 * @param {(state: object) => boolean | Promise<boolean>} [options.onSettle]
 *   Runs before a settled state is shown. Returning true ends the attempt without a sheet.
 * @param {(state: object) => void} [options.onSuccessClose] Follows the Done sheet.
 * @returns {Attempt}
 */
export default function useAttempt({onSettle, onSuccessClose} = {}) {
  const {runAttempt, ...runner} = useNfcRunner();
  const {runTask} = useExclusiveTask();
  const runAsMember = useMemberGate();
  const [state, setState] = useState(IDLE_ATTEMPT);

  async function runUntilSettled(runningState) {
    setState(runningState);
    const settledState = await runAttempt(runningState);
    const isHandled =
      settledState !== runningState.fallback &&
      (await onSettle?.(settledState));
    setState(isHandled === true ? IDLE_ATTEMPT : settledState);
  }

  function dispatchRun(action) {
    const runningState = reduceAttempt(state, action);
    const run = () => runTask(() => runUntilSettled(runningState));
    if (requiresMembership(runningState)) {
      runAsMember(run);
    } else {
      run();
    }
  }

  return {
    state,
    ...runner,
    startJob: (job, request) => dispatchRun({type: 'start', job, request}),
    retryJob: request => dispatchRun({type: 'retry', request}),
    submitPassword: password => dispatchRun({type: 'submitPassword', password}),
    undoJob: () => dispatchRun({type: 'undo'}),
    closeSheet() {
      setState(reduceAttempt(state, {type: 'dismiss'}));
      if (state.phase === ATTEMPT_PHASE.DONE) {
        onSuccessClose?.(state);
      }
    },
  };
}
