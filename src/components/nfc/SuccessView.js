import {describeSuccess} from '../../constants/nfcOperations';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppButton from '../base/AppButton';
import StatusMessage from '../base/StatusMessage';
import StepIndicator from './StepIndicator';

export default function SuccessView({job, result, onUndo, onClose}) {
  const message = describeSuccess(job, result.tagState);
  useAnnouncement(message.title);
  return (
    <>
      <StatusMessage icon="check-bold" tone="success" {...message} />
      {result.tagState.isChanged && <StepIndicator isDone />}
      <AppButton label="完成" onPress={onClose} />
      {result.replacedMessage && (
        <AppButton
          label="撤销，恢复原来的内容"
          icon="undo-variant"
          variant="neutral"
          onPress={onUndo}
        />
      )}
    </>
  );
}
