import {describeFailure} from '../../constants/nfcFailures';
import useAnnouncement from '../../hooks/useAnnouncement';
import useServices from '../../hooks/useServices';
import {getUndoMessage} from '../../nfc/attempt';
import {getReadableRecords} from '../../nfc/content';
import {getRetries} from '../../nfc/retries';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import SegmentedBar from '../base/SegmentedBar';
import StatusMessage from '../base/StatusMessage';
import RecordComparison from '../tag/RecordComparison';

const RETRY_BUTTONS = {
  sameTag: {label: '重试'},
  otherTag: {label: '换个标签重试'},
  overwrite: {label: '仍要覆盖', variant: 'danger'},
  newPassword: {label: '用新密码重试'},
  oldPassword: {label: '用旧密码重试'},
};

/** Returns the props of each button; the first is the main one. */
function getButtons({state, retryJob, undoJob, closeSheet}, nfc) {
  const {job, error} = state;
  const retryButtons = getRetries(state).map(({type, request}) => ({
    ...RETRY_BUTTONS[type],
    onPress: () => retryJob(request),
  }));
  if (
    error.code === 'capacity' &&
    (job.isDraft || job.isEdited) &&
    !state.change
  ) {
    return [{label: '返回修改', onPress: closeSheet}, ...retryButtons];
  }
  return [
    error.code === 'disabled' && {
      label: '去打开 NFC',
      onPress: nfc.openSettings,
    },
    ...retryButtons,
    getUndoMessage(state) && {
      label: '恢复原来的内容',
      icon: 'undo-variant',
      onPress: undoJob,
    },
    {label: '关闭', onPress: closeSheet},
  ].filter(Boolean);
}

/** Returns the props of RecordComparison for `contentChanged`. */
function getComparison({job, error: {tagState}}) {
  const currentRecords = getReadableRecords(tagState);
  return job.expectedRecords.length > 0
    ? {
        currentRecords,
        savedLabel: '原来的内容',
        savedRecords: job.expectedRecords,
      }
    : {currentRecords, savedLabel: '要写入的内容', savedRecords: job.records};
}

/** `buttons` replaces the attempt's own retries. */
export default function FailureView({attempt, buttons}) {
  const {nfc} = useServices();
  const {icon, title, detail, advice} = describeFailure(attempt.state);
  const {code, requiredByteCount, availableByteCount} = attempt.state.error;
  const isQuestion = code === 'contentChanged';
  useAnnouncement(title);

  return (
    <>
      <StatusMessage
        icon={isQuestion ? undefined : icon}
        tone="error"
        title={title}
        description={detail ?? advice}
      />
      {isQuestion && <RecordComparison {...getComparison(attempt.state)} />}
      {code === 'capacity' && (
        <>
          <SegmentedBar
            label="超出的容量"
            total={requiredByteCount}
            segments={[
              {size: availableByteCount, color: 'brand'},
              {size: requiredByteCount - availableByteCount, color: 'error'},
            ]}
          />
          <AppText variant="caption" align="center">
            {advice}
          </AppText>
        </>
      )}
      {(buttons ?? getButtons(attempt, nfc)).map((button, index) => (
        <AppButton
          key={button.label}
          variant={index === 0 ? 'primary' : 'neutral'}
          {...button}
        />
      ))}
    </>
  );
}
