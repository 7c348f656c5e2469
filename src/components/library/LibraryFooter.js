import {useState} from 'react';
import {showErrorToast, showSuccessToast} from '../../actions/toast';
import useConfirmation from '../../hooks/useConfirmation';
import useHasReader from '../../hooks/useHasReader';
import useSelectionBatches from '../../hooks/useSelectionBatches';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import useTagExport from '../../hooks/useTagExport';
import useTagRemover from '../../hooks/useTagRemover';
import TaskProgress from '../base/TaskProgress';
import ActionBar from './ActionBar';
import GroupPickerSheet from './GroupPickerSheet';
import GroupRenameSheet from './GroupRenameSheet';
import SelectionSummary from './SelectionSummary';

/**
 * The actions of the Saved list. They apply to the selected rows, or outside a
 * selection to all the listed tags. `library` is the result of useLibrary,
 * `selection` that of useRowSelection, and `backupAction` an ActionBar action.
 */
export default function LibraryFooter({library, selection, backupAction}) {
  const {storage} = useServices();
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();
  const {progress, exportWorkbook, printCards} = useTagExport();
  const {inspectTags, updateTags} = useSelectionBatches();
  const hasReader = useHasReader();
  const {removeTags} = useTagRemover(finishSelection);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const {group} = library;
  const ids = [...selection.selectedIds];
  const isDisabled =
    (selection.isActive ? ids : library.pages.rows).length === 0;

  function finishSelection() {
    selection.endSelection();
    library.reload();
  }

  /** Returns an action that calls `runAction` with the current TagSelection. */
  const createTagAction = (action, runAction) => ({
    ...action,
    isDisabled,
    onPress: () =>
      selection.isActive
        ? runAction({ids})
        : library
            .getListedSelection()
            .then(runAction, () => showErrorToast('没能读取标签，请重试')),
  });

  const moveTags = targetGroup =>
    runWrite(async () => {
      await storage.savedTags.move(ids, targetGroup?.id ?? null);
      showSuccessToast(
        targetGroup ? `已移动 ${ids.length} 个标签` : '已移出分组',
      );
      finishSelection();
    });

  async function removeGroup() {
    const isConfirmed = await confirmAction({
      title: '删除这个分组？',
      description: `“${group.name}”里的标签会保留，仍然可以在“全部”里找到。`,
      confirmLabel: '删除分组',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(() =>
        storage.groups.remove(group.id).then(library.reload),
      );
    }
  }

  const batchActions = hasReader
    ? [
        createTagAction(
          {title: '巡检', icon: 'clipboard-check-outline', color: 'teal'},
          inspectTags,
        ),
        createTagAction(
          {title: '更新内容', icon: 'find-replace', color: 'violet'},
          updateTags,
        ),
      ]
    : [];
  const tagActions = [
    createTagAction(
      {
        title: '导出表格',
        caption: 'Excel 文件，不含 Wi-Fi 密码',
        icon: 'table-arrow-right',
        color: 'green',
      },
      exportWorkbook,
    ),
    createTagAction(
      {
        title: '打印',
        caption: '每个标签一张二维码卡片，A4 纸',
        icon: 'printer-outline',
        color: 'blue',
      },
      printCards,
    ),
  ];
  const selectionActions = [
    ...batchActions,
    {
      title: '移动',
      caption: '放进另一个分组',
      icon: 'folder-move-outline',
      isDisabled,
      onPress: () => setOpenSheet('move'),
    },
    ...tagActions,
    {
      title: '删除',
      icon: 'trash-can-outline',
      color: 'error',
      isDisabled,
      onPress: () => removeTags(ids),
    },
  ];
  const listActions = [
    ...batchActions,
    ...tagActions,
    group && {
      title: '重命名分组',
      icon: 'folder-edit-outline',
      onPress: () => setOpenSheet('rename'),
    },
    group && {
      title: '删除分组',
      caption: '里面的标签会保留',
      icon: 'folder-remove-outline',
      color: 'error',
      onPress: removeGroup,
    },
    backupAction,
  ];

  if (progress) {
    return <TaskProgress {...progress} />;
  }
  return (
    <>
      {selection.isActive && (
        <SelectionSummary library={library} selection={selection} />
      )}
      <ActionBar
        actions={selection.isActive ? selectionActions : listActions}
      />
      <GroupPickerSheet
        isVisible={openSheet === 'move'}
        onSelect={moveTags}
        onClose={closeSheet}
      />
      <GroupRenameSheet
        group={openSheet === 'rename' ? group : null}
        groups={library.groups}
        onRenamed={library.reload}
        onClose={closeSheet}
      />
    </>
  );
}
