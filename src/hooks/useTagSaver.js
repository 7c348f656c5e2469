import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ROUTES} from '../constants/routes';
import {replaceSavedContent} from '../nfc/savedTagSync';
import useDialog from './useDialog';
import useServices from './useServices';
import useStorageWrite from './useStorageWrite';

function describeMatches(matches) {
  const [{savedTag, isContentEqual}] = matches;
  if (matches.length > 1) {
    return `它已经保存了 ${matches.length} 份，下一步可以选择改哪一份。`;
  }
  return isContentEqual
    ? `内容与“${savedTag.name}”相同。`
    : `更新后，“${savedTag.name}”里原来的记录会换成这次扫描到的。`;
}

function createDuplicateDialog(matches) {
  const [{isContentEqual}] = matches;
  return {
    title: isContentEqual ? '这个标签已经保存过' : '标签内容有变化',
    description: describeMatches(matches),
    buttons: [
      {label: isContentEqual ? '替换已有的' : '更新已保存的', value: 'replace'},
      {
        label: matches.length > 1 ? '再保存一份' : '两个都保留',
        value: 'add',
        variant: 'tonal',
      },
      {label: '取消'},
    ],
  };
}

/**
 * Returns `saveTag()`, which saves `snapshot`, asks what to do with a duplicate
 * and leads to the Saved list. `picker` holds the props of SavedTagPickerSheet,
 * which asks which of several entries to update.
 */
export default function useTagSaver(snapshot) {
  const navigation = useNavigation();
  const {savedTags} = useServices().storage;
  const showDialog = useDialog();
  const runWrite = useStorageWrite();
  const [candidates, setCandidates] = useState(null);
  const closePicker = () => setCandidates(null);

  const showSavedTag = savedId => navigation.popTo(ROUTES.savedList, {savedId});

  async function replaceTag(savedTag) {
    await replaceSavedContent(savedTags, savedTag, snapshot);
    showSavedTag(savedTag.id);
  }

  async function saveTag() {
    const matches = await savedTags.listMatches(snapshot);
    const choice =
      matches.length > 0
        ? await showDialog(createDuplicateDialog(matches))
        : 'add';
    if (choice === 'add') {
      showSavedTag(await savedTags.add(snapshot));
    } else if (choice === 'replace' && matches.length === 1) {
      await replaceTag(matches[0].savedTag);
    } else if (choice === 'replace') {
      setCandidates(matches.map(({savedTag}) => savedTag));
    }
  }

  return {
    saveTag: () => runWrite(saveTag),
    picker: {
      savedTags: candidates,
      onClose: closePicker,
      onSelect(savedTag) {
        closePicker();
        return runWrite(() => replaceTag(savedTag));
      },
    },
  };
}
