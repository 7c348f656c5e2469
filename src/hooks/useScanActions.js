import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../constants/routes';
import {getInspectionResult} from '../nfc/inspection';
import useTagEditor from './useTagEditor';
import useTagSaver from './useTagSaver';

/**
 * Returns `buttons`, the props of each action on a scanned tag, and the `picker`
 * of `useTagSaver`. `buttons.restore` requires the tag's `savedTag`.
 */
export default function useScanActions(scan, savedTag) {
  const navigation = useNavigation();
  const {snapshot} = scan;
  const {saveTag, picker} = useTagSaver(snapshot);
  const {editScannedTag} = useTagEditor();
  const tagName = savedTag?.name;

  const buttons = {
    save: {label: '保存', icon: 'bookmark-plus-outline', onPress: saveTag},
    edit: {
      label: '编辑',
      icon: 'pencil-outline',
      onPress: () => editScannedTag(snapshot),
    },
    write: {
      label: '写入内容',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate(ROUTES.composer),
    },
    erase: {
      label: '擦除标签',
      icon: 'eraser',
      onPress: () =>
        navigation.navigate(ROUTES.toolWarning, {
          operation: 'erase',
          expectedUid: snapshot.uid,
          tagName,
        }),
    },
    restore: {
      label: '去恢复内容',
      icon: 'restore',
      onPress: () =>
        navigation.navigate(ROUTES.remedy, {
          id: savedTag.id,
          tagName,
          result: getInspectionResult(scan, savedTag),
          scan,
        }),
    },
  };
  return {buttons, picker};
}
