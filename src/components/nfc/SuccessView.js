import {describeSuccess} from '../../constants/nfcOperations';
import useAnnouncement from '../../hooks/useAnnouncement';
import {getUndoMessage} from '../../nfc/attempt';
import AppButton from '../base/AppButton';
import StatusMessage from '../base/StatusMessage';
import SavedTagSyncView from './SavedTagSyncView';
import StepIndicator from './StepIndicator';

export default function SuccessView({attempt}) {
  const {state, undoJob, closeSheet} = attempt;
  const message = describeSuccess(state);
  useAnnouncement(message.title);
  return (
    <>
      <StatusMessage icon="check-bold" tone="success" {...message} />
      {state.change && <StepIndicator isDone />}
      {state.sync && <SavedTagSyncView attempt={attempt} />}
      {state.sync?.status === 'failed' ? (
        <AppButton
          label="不保存，关闭"
          variant="neutral"
          onPress={closeSheet}
        />
      ) : (
        <AppButton label="完成" onPress={closeSheet} />
      )}
      {getUndoMessage(state) && (
        <AppButton
          label="撤销，恢复原来的内容"
          icon="undo-variant"
          variant="neutral"
          onPress={undoJob}
        />
      )}
    </>
  );
}
