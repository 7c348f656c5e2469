import {useState} from 'react';
import {ITEM_STATUS, isComplete} from '../batch/model';
import {NFC_STEP} from '../nfc';
import {ATTEMPT_PHASE} from '../nfc/attempt';
import useAttempt from './useAttempt';
import useServices from './useServices';

/**
 * Returns an Attempt that runs the active batch. After a pause for a tag, its
 * state has the fields of the BatchNotice.
 *
 * `resume(request)` starts its
 * loop; if the batch's new password has to be typed again first, it sets
 * `isAskingNewPassword` instead. `skipTag()` goes on without the tag that the
 * batch paused for, and `skipItem(item)` without an item; both may reject.
 */
export default function useBatchRunner() {
  const {batches} = useServices();
  const attempt = useAttempt();
  const [isAskingNewPassword, setIsAskingNewPassword] = useState(false);

  function resume(request, jobOptions) {
    const isPasswordMissing = batches.isNewPasswordMissing();
    setIsAskingNewPassword(isPasswordMissing);
    if (isPasswordMissing) {
      attempt.closeSheet();
      return;
    }
    // The tag that was finished last may still lie on the phone.
    const {item} = batches.getState().notice ?? {};
    const skippedUid = item?.status === ITEM_STATUS.DONE ? item.uid : undefined;
    attempt.startJob(batches.createJob(jobOptions), {skippedUid, ...request});
  }

  const isBatchComplete = () => isComplete(batches.getState().batch);

  async function skipTag() {
    const {uid, error} = attempt.state;
    await batches.skipTag(uid, error.code);
    if (isBatchComplete()) {
      attempt.closeSheet();
    } else {
      resume({skippedUid: uid});
    }
  }

  async function skipItem({index}) {
    await batches.skipItem(index);
    if (isBatchComplete()) {
      attempt.cancelJob();
    }
  }

  return {
    ...attempt,
    isRunning: attempt.state.phase === ATTEMPT_PHASE.RUNNING,
    isWaiting: [NFC_STEP.STARTING, NFC_STEP.WAITING].includes(attempt.step),
    isAskingNewPassword,
    resume,
    skipTag,
    skipItem,
    cancelNewPassword: () => setIsAskingNewPassword(false),
  };
}
