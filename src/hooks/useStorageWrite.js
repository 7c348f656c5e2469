import pLimit from 'p-limit';
import {useState} from 'react';
import useConfirmation from './useConfirmation';

/**
 * Returns `runWrite(write)`, which runs writes in order and offers a retry when
 * `write` rejects.
 */
export default function useStorageWrite() {
  const confirmAction = useConfirmation();
  // Concurrent failures would replace each other's dialog.
  const [enqueue] = useState(() => pLimit(1));

  async function runWithRetry(write) {
    try {
      await write();
    } catch {
      const shouldRetry = await confirmAction({
        title: '没能保存这次更改',
        description: '原有数据没有被改动。请确认手机还有存储空间，然后重试。',
        confirmLabel: '重试',
      });
      if (shouldRetry) {
        await runWithRetry(write);
      }
    }
  }

  return write => enqueue(runWithRetry, write);
}
