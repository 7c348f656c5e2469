import {useState} from 'react';
import {ITEM_STATUS} from '../batch/model';
import {NFC_STEP} from '../nfc';
import {ATTEMPT_PHASE} from '../nfc/attempt';
import useAttempt from './useAttempt';
import useServices from './useServices';

/**
 * Returns an Attempt that runs the active batch. `resume(request)` starts its
 * loop; if the batch's new password has to be typed again first, it sets
 * `isAskingNewPassword` instead.
 */
export default function useBatchRunner() {
  const {batches} = useServices();
  const attempt = useAttempt();
  const [isAskingNewPassword, setIsAskingNewPassword] = useState(false);

  function resume(request, jobOptions) {
    const isPasswordMissing = batches.isNewPasswordMissing();
    setIsAskingNewPassword(isPasswordMissing);
    if (isPasswordMissing) {
      return;
    }
    // The tag that was finished last may still lie on the phone.
    const {item} = batches.getSnapshot().notice ?? {};
    const skippedUid = item?.status === ITEM_STATUS.DONE ? item.uid : undefined;
    attempt.startJob(batches.createJob(jobOptions), {skippedUid, ...request});
  }

  return {
    ...attempt,
    isRunning: attempt.state.phase === ATTEMPT_PHASE.RUNNING,
    isWaiting: [NFC_STEP.STARTING, NFC_STEP.WAITING].includes(attempt.step),
    isAskingNewPassword,
    resume,
    cancelNewPassword: () => setIsAskingNewPassword(false),
  };
}
