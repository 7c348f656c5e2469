import {useNavigation} from '@react-navigation/native';
import useConfirmation from './useConfirmation';
import useExclusiveTask from './useExclusiveTask';

/**
 * Returns `runWrite(write)`, which runs one write at a time and offers a retry
 * when `write` rejects.
 */
export default function useStorageWrite() {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const {runTask} = useExclusiveTask();

  async function attemptWrite(write) {
    try {
      await write();
    } catch {
      const shouldRetry = await confirmAction({
        title: '没能保存这次更改',
        description: '原有数据没有被改动。请确认手机还有存储空间，然后重试。',
        confirmLabel: '重试',
      });
      if (shouldRetry) {
        await attemptWrite(write);
      }
    }
  }

  // The second tap of a double tap can land on a screen that is sliding out.
  return write => navigation.isFocused() && runTask(() => attemptWrite(write));
}
