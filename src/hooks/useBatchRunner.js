import {useState} from 'react';
import {ITEM_STATUS, isComplete} from '../batch/model';
import {NFC_STEP} from '../nfc';
import {ATTEMPT_PHASE} from '../nfc/attempt';
import useAttempt from './useAttempt';
import useServices from './useServices';

/**
 * An Attempt that runs the active batch. After a pause for a tag, its state has
 * the fields of the BatchNotice. It also has:
 *
 * @typedef {object} BatchRunner
 * @property {boolean} isRunning
 * @property {boolean} isWaiting No tag has arrived for the current contact.
 * @property {(request?: object, jobOptions?: object) => void} resume Starts the loop, or
 *   sets `isAskingNewPassword` if the batch's new password has to be typed again.
 * @property {boolean} isAskingNewPassword
 * @property {() => void} cancelNewPassword
 * @property {() => Promise<void>} skipTag Continues without the tag that the batch paused for. May reject.
 * @property {(item: object) => Promise<void>} skipItem May reject.
 */

/** @returns {import('./useAttempt').Attempt & BatchRunner} */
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
    // The tag that was finished last may still be in the field.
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
