import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ROUTES} from '../../constants/routes';
import useAnnouncement from '../../hooks/useAnnouncement';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import AppButton from '../base/AppButton';
import AppIcon from '../base/AppIcon';
import AppIconButton from '../base/AppIconButton';
import AppText from '../base/AppText';
import Row from '../base/Row';
import GroupPickerSheet from './GroupPickerSheet';

/** Confirms that `savedTag` was saved, and offers its name and group. */
export default function SaveConfirmation({savedTag, onChanged, onClose}) {
  const navigation = useNavigation();
  const {savedTags} = useServices().storage;
  const runWrite = useStorageWrite();
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  const {id, name, isNameTyped, groupId, groupName} = savedTag;
  const message = groupName
    ? `已保存到“${groupName}”：${name}`
    : `已保存：${name}`;
  useAnnouncement(message);

  const moveTag = group =>
    runWrite(() => savedTags.move([id], group?.id ?? null).then(onChanged));

  return (
    <>
      <Row gap={8} style={styles.heading}>
        <AppIcon name="check-circle" color="success" />
        <AppText numberOfLines={2} style={styles.message}>
          {message}
        </AppText>
        <AppIconButton label="关闭提示" icon="close" onPress={onClose} />
      </Row>
      <Row gap={8} isWrapping>
        <AppButton
          variant="tonal"
          label={isNameTyped ? '重命名' : '起个名字'}
          icon="pencil-outline"
          onPress={() => navigation.navigate(ROUTES.savedTagEditor, {id})}
          style={styles.button}
        />
        <AppButton
          variant="tonal"
          label={groupId ? '换个分组' : '放进分组'}
          icon="folder-outline"
          onPress={() => setIsPickingGroup(true)}
          style={styles.button}
        />
      </Row>
      <GroupPickerSheet
        isVisible={isPickingGroup}
        groupId={groupId}
        onSelect={moveTag}
        onClose={() => setIsPickingGroup(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginVertical: -6, marginRight: -10},
  message: {flex: 1},
  button: {flexGrow: 1},
});
