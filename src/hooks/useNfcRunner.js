import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {showErrorToast} from '../actions/toast';
import {describeSheetResult, getSheetMessage} from '../constants/systemSheet';
import {NFC_STEP} from '../nfc';
import {isInterruption, reduceAttempt} from '../nfc/attempt';
import {reportOutcome} from '../nfc/reportOutcome';
import useScanRefresh from './useScanRefresh';
import useServices from './useServices';

const CANCELLABLE_STEPS = [
  NFC_STEP.STARTING,
  NFC_STEP.WAITING,
  NFC_STEP.READING,
];

/**
 * Runs the NFC sessions of one screen, and cancels them on blur. `runAttempt`
 * takes a running AttemptState and resolves to the settled one.
 */
export default function useNfcRunner() {
  const navigation = useNavigation();
  const services = useServices();
  const {nfc, actions} = services;
  const refreshScan = useScanRefresh();
  const [step, setStep] = useState(NFC_STEP.WAITING);
  const controllerRef = useRef(null);

  const cancelJob = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelJob, [cancelJob]));

  async function runAttempt(state) {
    controllerRef.current = new AbortController();
    setStep(NFC_STEP.WAITING);
    const isSeries = Boolean(state.job.runSeries);
    const session = nfc.openSession({
      signal: controllerRef.current.signal,
      isSeries,
      isSingleRead: state.job.isFree && !isSeries,
    });
    const releaseWakeLock = actions.keepScreenAwake();

    async function runContact(job, request) {
      const outcome = await session.runContact(
        tagHandle => job.run(tagHandle, request),
        {
          expectedUid: request.expectedUid,
          skippedUid: request.skippedUid,
          onStep: setStep,
          getStepMessage: currentStep => getSheetMessage(job, currentStep),
        },
      );
      reportOutcome(services, job, outcome);
      // A single write does this as its sheet closes; a series has no such sheet.
      if (isSeries && !job.isFree && outcome.result) {
        refreshScan(outcome.result.tagState);
      }
      if (isInterruption(outcome) && !navigation.isFocused()) {
        showErrorToast('连接中断，请重新操作这个标签');
      }
      return outcome;
    }

    const outcome = await (isSeries
      ? state.job.runSeries(runContact, state.request)
      : runContact(state.job, state.request));
    const settledState = reduceAttempt(state, {type: 'settle', outcome});
    // After a cancel, the state may be an earlier one that it fell back to.
    session.close(
      settledState === state.fallback
        ? undefined
        : describeSheetResult(settledState),
    );
    releaseWakeLock();
    return settledState;
  }

  const isCancellable = CANCELLABLE_STEPS.includes(step);
  return {step, isCancellable, runAttempt, cancelJob};
}
