import {useState} from 'react';
import {showErrorToast} from '../actions/toast';
import {
  ATTEMPT_PHASE,
  IDLE_ATTEMPT,
  reduceAttempt,
  requiresMembership,
} from '../nfc/attempt';
import {syncSavedTags, updateSavedTag} from '../nfc/savedTagSync';
import useExclusiveTask from './useExclusiveTask';
import useMemberGate from './useMemberGate';
import useNfcRunner from './useNfcRunner';
import useScanRefresh from './useScanRefresh';
import useServices from './useServices';

/**
 * @typedef {object} Attempt
 * @property {import('../nfc/attempt').AttemptState} state
 * @property {string} step One of NFC_STEP, while running.
 * @property {boolean} isCancellable
 * @property {(job: import('../nfc/jobs').Job, request?: object) => void} startJob
 * @property {(request: object) => void} retryJob
 * @property {(password: Uint8Array) => void} submitPassword
 * @property {() => void} undoJob
 * @property {(savedTag: object) => Promise<void>} updateSavedTag Makes an entry follow a job that is done.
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
  const {savedTags} = useServices().storage;
  const refreshScan = useScanRefresh();
  const {runAttempt, ...runner} = useNfcRunner();
  const {runTask} = useExclusiveTask();
  const runAsMember = useMemberGate();
  const [state, setState] = useState(IDLE_ATTEMPT);

  async function runUntilSettled(runningState) {
    setState(runningState);
    const settledState = await runAttempt(runningState);
    if (settledState === runningState.fallback) {
      setState(settledState);
    } else if ((await onSettle?.(settledState)) === true) {
      setState(IDLE_ATTEMPT);
    } else {
      const sync = await syncSavedTags(savedTags, settledState);
      setState({...settledState, sync});
    }
  }

  function dispatchRun(action) {
    const nextState = reduceAttempt(state, action);
    const run = () =>
      nextState.phase === ATTEMPT_PHASE.RUNNING
        ? runTask(() => runUntilSettled(nextState))
        : setState(nextState);
    if (requiresMembership(nextState)) {
      runAsMember(run);
    } else {
      run();
    }
  }

  async function runSavedTagUpdate(savedTag) {
    const sync = await updateSavedTag(savedTags, state, savedTag);
    if (sync.status === 'failed' && state.sync.status === 'failed') {
      showErrorToast('仍然没能保存');
    }
    // The sheet may have been closed meanwhile.
    setState(current => (current === state ? {...state, sync} : current));
  }

  function closeSheet() {
    setState(reduceAttempt(state, {type: 'dismiss'}));
    if (state.phase === ATTEMPT_PHASE.DONE) {
      if (state.result.tagState) {
        refreshScan(state.result.tagState);
      }
      onSuccessClose?.(state);
    }
  }

  return {
    state,
    ...runner,
    startJob: (job, request) => dispatchRun({type: 'start', job, request}),
    retryJob: request => dispatchRun({type: 'retry', request}),
    submitPassword: password => dispatchRun({type: 'submitPassword', password}),
    undoJob: () => dispatchRun({type: 'undo'}),
    updateSavedTag: savedTag => runTask(() => runSavedTagUpdate(savedTag)),
    closeSheet,
  };
}
