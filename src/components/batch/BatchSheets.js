import {ATTEMPT_PHASE} from '../../nfc/attempt';
import NfcSheet from '../nfc/NfcSheet';
import Sheet from '../overlay/Sheet';
import BatchFailureView from './BatchFailureView';
import BatchPasswordPrompt from './BatchPasswordPrompt';
import NewPasswordView from './NewPasswordView';

// The screen itself shows the progress and the completion.
const VIEWS = {
  [ATTEMPT_PHASE.RUNNING]: null,
  [ATTEMPT_PHASE.DONE]: null,
  [ATTEMPT_PHASE.FAILED]: BatchFailureView,
  [ATTEMPT_PHASE.PASSWORD_PROMPT]: BatchPasswordPrompt,
};

/** Shows why a `runner` of useBatchRunner has paused. */
export default function BatchSheets({runner}) {
  return (
    <>
      <NfcSheet attempt={runner} views={VIEWS} />
      <Sheet
        isVisible={runner.isAskingNewPassword}
        isBackdropClosing={false}
        onClose={runner.cancelNewPassword}>
        <NewPasswordView
          onDone={runner.resume}
          onCancel={runner.cancelNewPassword}
        />
      </Sheet>
    </>
  );
}
