import {useNavigation} from '@react-navigation/native';
import {MODE_LABELS, describeEarlyEnd} from '../../batch/messages';
import {
  ITEM_STATUS,
  isComplete,
  listItems,
  listOpenItems,
} from '../../batch/model';
import useConfirmation from '../../hooks/useConfirmation';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import AppButton from '../base/AppButton';
import ButtonPair from '../base/ButtonPair';

export default function BatchFooter({batch, runner}) {
  const {batches} = useServices();
  const {goBack} = useNavigation();
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();
  const openCount = listOpenItems(batch).length;

  async function endBatch() {
    const isConfirmed =
      openCount === 0 ||
      (await confirmAction({
        title: '结束这一批？',
        description: `还有 ${openCount} 个没完成。${describeEarlyEnd(batch)}`,
        confirmLabel: '结束',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await runWrite(() => batches.end().then(goBack));
    }
  }

  if (runner.isRunning) {
    return (
      <AppButton
        label={batch.mode === 'inspect' ? '查看结果' : '暂停'}
        variant="neutral"
        isDisabled={!runner.isCancellable}
        onPress={runner.cancelJob}
      />
    );
  }

  const resumeButton = {
    label: `继续${MODE_LABELS[batch.mode].verb}`,
    onPress: runner.resume,
  };
  if (openCount > 0) {
    return (
      <ButtonPair
        secondary={{label: '结束这一批', onPress: endBatch}}
        primary={{...resumeButton, icon: 'nfc-variant'}}
      />
    );
  }
  const doneButton = {label: '完成', onPress: endBatch};
  // A skipped tag of an update can be presented again.
  const canResume =
    !isComplete(batch) ||
    (batch.mode === 'update' &&
      listItems(batch, ITEM_STATUS.SKIPPED).length > 0);
  return canResume ? (
    <ButtonPair secondary={resumeButton} primary={doneButton} />
  ) : (
    <AppButton {...doneButton} />
  );
}
