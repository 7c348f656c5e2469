import useServices from '../../hooks/useServices';
import {createPasswordAttempt, getRetries} from '../../nfc/retries';
import Sheet from '../overlay/Sheet';
import FailureView from './FailureView';
import PasswordPrompt from './PasswordPrompt';
import ProgressView from './ProgressView';
import SuccessView from './SuccessView';

const RETRY_LABELS = {
  sameTag: '重试',
  otherTag: '换个标签重试',
  newPassword: '用新密码重试',
  oldPassword: '用旧密码重试',
};

function renderOutcome(session) {
  const {job, result, error, retryJob, undoJob, closeSheet} = session;
  if (result) {
    return (
      <SuccessView
        job={job}
        result={result}
        onUndo={undoJob}
        onClose={closeSheet}
      />
    );
  }
  if (['passwordRequired', 'authFailed'].includes(error.code)) {
    return (
      <PasswordPrompt
        job={job}
        error={error}
        onSubmit={password =>
          retryJob(createPasswordAttempt(session, password))
        }
        onClose={closeSheet}
      />
    );
  }
  const retries = getRetries(session).map(({type, attempt}) => ({
    label: RETRY_LABELS[type],
    onPress: () => retryJob(attempt),
  }));
  return (
    <FailureView
      job={job}
      error={error}
      retries={retries}
      onClose={closeSheet}
    />
  );
}

/** Shows a `session` of useAttempt. On iOS the system sheet shows the progress. */
export default function NfcSheet({attempt: session}) {
  const {platform} = useServices();
  const {job, result, error, step, isCancellable} = session;
  const hasOutcome = Boolean(result ?? error);
  const isProgressVisible = Boolean(job) && !hasOutcome && platform !== 'ios';

  function handleClose() {
    if (hasOutcome) {
      session.closeSheet();
    } else if (isCancellable) {
      session.cancelJob();
    }
  }

  return (
    <Sheet
      isVisible={hasOutcome || isProgressVisible}
      isBackdropClosing={false}
      onClose={handleClose}>
      {hasOutcome && renderOutcome(session)}
      {isProgressVisible && (
        <ProgressView
          job={job}
          step={step}
          isCancellable={isCancellable}
          onCancel={handleClose}
        />
      )}
    </Sheet>
  );
}
