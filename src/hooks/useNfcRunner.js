import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {showErrorToast} from '../actions/toast';
import {describeFailure} from '../constants/nfcFailures';
import {OPERATIONS, describeStep} from '../constants/nfcOperations';
import {NFC_STEP} from '../nfc';
import {getLogResult} from '../nfc/logResults';
import {mergeInterruption} from '../nfc/retries';
import useServices from './useServices';

const QUIET_CODES = ['cancelled', 'timeout', 'busy'];

function createSystemSheetMessages(job) {
  return {
    getStepMessage(step) {
      const {title, description} = describeStep(job, step);
      return `${title}\n${description}`;
    },
    successMessage: OPERATIONS[job.operation].successTitle,
    getFailureMessage(error) {
      const {title, detail} = describeFailure(error, job);
      return detail ? `${title}：${detail}` : title;
    },
  };
}

/**
 * Runs NFC sessions for one screen, with their haptics and log entries, and
 * releases them on blur. `runJob` resolves to `{result}` or `{error}`, or to
 * `{}` after a quiet exit.
 */
export default function useNfcRunner() {
  const navigation = useNavigation();
  const {nfc, actions, storage} = useServices();
  const [step, setStep] = useState(NFC_STEP.WAITING);
  const controllerRef = useRef(null);

  const cancelJob = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelJob, [cancelJob]));

  function reportOutcome({operation}, {result, error}) {
    const logResult = getLogResult(error);
    if (result) {
      actions.signalSuccess();
    } else if (![...QUIET_CODES, 'passwordRequired'].includes(error.code)) {
      actions.signalError();
    }
    // Both writes only mirror the tag, so they neither delay nor hide its outcome.
    Promise.allSettled([
      logResult && storage.operationLog.add(operation, logResult),
      result?.tagState.isChanged &&
        storage.savedTags.updateProtection(result.tagState),
    ]);
  }

  async function runJob(job, {password, expectedUid, interruption} = {}) {
    const controller = new AbortController();
    controllerRef.current = controller;
    setStep(NFC_STEP.WAITING);
    const releaseScreen = actions.keepScreenAwake();
    const outcome = await nfc
      .runSession(tag => job.run(tag, {password}), {
        signal: controller.signal,
        expectedUid,
        onStep: setStep,
        messages: createSystemSheetMessages(job),
      })
      .then(
        result => ({result}),
        error => ({error}),
      )
      .then(attemptOutcome => mergeInterruption(attemptOutcome, interruption));
    releaseScreen();
    reportOutcome(job, outcome);

    const {error} = outcome;
    if (error?.isTagChanged && !navigation.isFocused()) {
      showErrorToast(
        `${describeFailure(error, job).title}，请重新操作这个标签`,
      );
    }
    return QUIET_CODES.includes(error?.code) ? {} : outcome;
  }

  const isCancellable = [NFC_STEP.WAITING, NFC_STEP.READING].includes(step);
  return {step, isCancellable, runJob, cancelJob};
}
