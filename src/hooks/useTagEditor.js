import {useNavigation} from '@react-navigation/native';
import {showErrorToast} from '../actions/toast';
import {ROUTES} from '../constants/routes';
import {keepAppOnlyData} from '../ndef';
import useDialog from './useDialog';
import useServices from './useServices';
import useStorageWrite from './useStorageWrite';

/**
 * What the TagEditor route was opened with.
 *
 * @typedef {object} EditSource
 * @property {import('../nfc/scan').Snapshot} snapshot What the tag should hold at the write.
 * @property {import('../storage/savedTagRows').SavedTag} [savedTag] The entry that follows the write.
 */

function describeRefusal({writable, locked}) {
  if (writable) {
    return {
      title: '这个标签没有序列号',
      reason: '橙签分不清它和别的标签，无法保证写回同一个。',
    };
  }
  return {
    title: locked ? '这个标签已锁定' : '这个标签已部分锁定',
    reason: '橙签无法改写它的内容。',
  };
}

function createRefusalDialog({snapshot, savedTag}) {
  const {title, reason} = describeRefusal(snapshot);
  const hasRecords = snapshot.records.length > 0;
  const target = snapshot.writable ? '它或别的标签' : '新标签';
  const buttons = [
    hasRecords && {label: '复制并编辑', value: 'copy'},
    savedTag && {label: '换一张新贴纸', value: 'replace', variant: 'tonal'},
    {label: '取消'},
  ].filter(Boolean);
  return {
    title,
    description: hasRecords
      ? `${reason}可以复制这些记录，改好后写到${target}。`
      : reason,
    // Two buttons are laid out in a row, with the main one on the right.
    buttons: buttons.length === 2 ? buttons.reverse() : buttons,
  };
}

/** Returns `editScannedTag(snapshot)` and `editSavedTag(savedTag)`. */
export default function useTagEditor() {
  const navigation = useNavigation();
  const {savedTags, drafts} = useServices().storage;
  const showDialog = useDialog();
  const runWrite = useStorageWrite();

  async function openEditor(source) {
    const {snapshot, savedTag} = source;
    if (snapshot.writable && snapshot.uid) {
      navigation.navigate(ROUTES.tagEditor, {source});
      return;
    }
    const choice = await showDialog(createRefusalDialog(source));
    if (choice === 'replace') {
      navigation.navigate(ROUTES.replaceSticker, {id: savedTag.id});
    } else if (choice === 'copy') {
      await runWrite(async () => {
        await drafts.add(snapshot.records, {isOnlySelection: true});
        navigation.navigate(ROUTES.composer);
      });
    }
  }

  async function editScannedTag(snapshot) {
    const matches = await savedTags.listMatches(snapshot).catch(() => null);
    if (!matches) {
      showErrorToast('没能读取已保存的标签，请重试');
      return;
    }
    const [{savedTag, isContentEqual} = {}] = matches;
    const records = keepAppOnlyData(snapshot.records, savedTag?.records ?? []);
    await openEditor({
      snapshot: {...snapshot, records},
      // An entry with other content may be its only copy, so Done asks first.
      savedTag: isContentEqual ? savedTag : undefined,
    });
  }

  return {
    editScannedTag,
    editSavedTag: savedTag => openEditor({snapshot: savedTag, savedTag}),
  };
}
