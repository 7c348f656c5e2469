import {showSuccessToast} from '../actions/toast';
import useConfirmation from './useConfirmation';
import useServices from './useServices';
import useStorageWrite from './useStorageWrite';

/**
 * Returns `removeTag(savedTag)` and `removeTags(ids)`, which ask first and then
 * call `onRemoved`.
 */
export default function useTagRemover(onRemoved) {
  const {savedTags} = useServices().storage;
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();

  async function confirmRemoval(ids, title, subject) {
    const isConfirmed = await confirmAction({
      title,
      description: `${subject}会从本机删除，无法恢复。实体标签不受影响。`,
      confirmLabel: '删除',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(async () => {
        await savedTags.remove(ids);
        showSuccessToast('已删除');
        onRemoved();
      });
    }
  }

  return {
    removeTag: ({id, name}) =>
      confirmRemoval([id], '删除这个标签？', `“${name}”`),
    removeTags: ids =>
      confirmRemoval(
        ids,
        `删除这 ${ids.length} 个标签？`,
        '名称、备注和保存的内容',
      ),
  };
}
