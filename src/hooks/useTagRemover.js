import {showSuccessToast} from '../actions/toast';
import useConfirmation from './useConfirmation';
import useServices from './useServices';
import useStorageWrite from './useStorageWrite';

/** Returns `removeTag(savedTag)`, which asks first and then calls `onRemoved`. */
export default function useTagRemover(onRemoved) {
  const {savedTags} = useServices().storage;
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();

  return async function removeTag({id, name}) {
    const isConfirmed = await confirmAction({
      title: '删除这个标签？',
      description: `“${name}”会从本机删除，无法恢复。实体标签不受影响。`,
      confirmLabel: '删除',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(async () => {
        await savedTags.remove([id]);
        showSuccessToast('已删除');
        onRemoved();
      });
    }
  };
}
