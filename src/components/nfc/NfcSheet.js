import {useIsFocused} from '@react-navigation/native';
import useServices from '../../hooks/useServices';
import {NFC_STEP} from '../../nfc';
import {ATTEMPT_PHASE} from '../../nfc/attempt';
import Sheet from '../overlay/Sheet';
import FailureView from './FailureView';
import PasswordPrompt from './PasswordPrompt';
import ProgressView from './ProgressView';
import SuccessView from './SuccessView';

const VIEWS = {
  [ATTEMPT_PHASE.RUNNING]: ProgressView,
  [ATTEMPT_PHASE.PASSWORD_PROMPT]: PasswordPrompt,
  [ATTEMPT_PHASE.FAILED]: FailureView,
  [ATTEMPT_PHASE.DONE]: SuccessView,
};

/**
 * Shows an `attempt` of useAttempt. `views` replaces the component of a phase,
 * or hides that phase with null.
 */
export default function NfcSheet({attempt, views}) {
  const {platform} = useServices();
  // A sheet is drawn above the navigator, where it would cover the Paywall.
  const isFocused = useIsFocused();
  const {state, step, isCancellable} = attempt;
  const PhaseView = {...VIEWS, ...views}[state.phase];
  const isRunning = state.phase === ATTEMPT_PHASE.RUNNING;
  const isSystemSheetShown =
    isRunning && platform === 'ios' && step !== NFC_STEP.STARTING;

  function handleClose() {
    if (!isRunning) {
      attempt.closeSheet();
    } else if (isCancellable) {
      attempt.cancelJob();
    }
  }

  return (
    <Sheet
      isVisible={Boolean(PhaseView) && isFocused && !isSystemSheetShown}
      isBackdropClosing={false}
      onClose={handleClose}>
      {PhaseView && <PhaseView attempt={attempt} />}
    </Sheet>
  );
}
