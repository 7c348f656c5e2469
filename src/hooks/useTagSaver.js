import {useNavigation} from '@react-navigation/native';
import {showSuccessToast} from '../actions/toast';
import {ROUTES} from '../constants/routes';
import useDialog from './useDialog';
import useServices from './useServices';
import useStorageWrite from './useStorageWrite';

function createDuplicateDialog({isContentEqual, savedTag}) {
  const [title, description, replaceLabel] = isContentEqual
    ? ['这个标签已经保存过', `内容与“${savedTag.name}”相同。`, '替换已有的']
    : [
        '标签内容有变化',
        `更新后，“${savedTag.name}”里原来的记录会换成这次扫描到的。`,
        '更新已保存的',
      ];
  return {
    title,
    description,
    buttons: [
      {label: replaceLabel, value: 'replace'},
      {label: '两个都保留', value: 'add', variant: 'tonal'},
      {label: '取消'},
    ],
  };
}

/** Returns `saveTag(tag)`, which asks what to do with a duplicate. */
export default function useTagSaver() {
  const navigation = useNavigation();
  const {savedTags} = useServices().storage;
  const showDialog = useDialog();
  const runWrite = useStorageWrite();

  return snapshot =>
    runWrite(async () => {
      const [match] = await savedTags.listMatches(snapshot);
      const choice = match
        ? await showDialog(createDuplicateDialog(match))
        : 'add';
      if (!choice) {
        return;
      }
      if (choice === 'replace') {
        await savedTags.replace(match.savedTag.id, snapshot);
      } else {
        await savedTags.add(snapshot);
      }
      showSuccessToast('已保存');
      navigation.popTo(ROUTES.savedList);
    });
}
