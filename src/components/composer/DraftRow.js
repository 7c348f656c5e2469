import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {getRecordSummary} from '../../constants/recordKinds';
import {ROUTES} from '../../constants/routes';
import {SCREEN_PADDING} from '../../constants/theme';
import {canEditRecord} from '../../forms';
import {encodeMessage} from '../../ndef';
import ListRow from '../base/ListRow';
import Row from '../base/Row';
import Checkbox from '../form/Checkbox';
import MenuButton from '../overlay/MenuButton';
import {hasQrCode} from './draftEntries';

/** A DraftEntry with its menu. A falsy `onSelect`, `onMoveUp` or `onMoveDown` hides that control. */
export default function DraftRow({
  entry,
  onSelect,
  onEdit,
  onMoveUp,
  onMoveDown,
  onRemove,
}) {
  const navigation = useNavigation();
  const {formKind, draft, drafts} = entry;
  const {label, icon, color} = RECORD_FORM_TILES[formKind];
  const title = getRecordSummary(draft);
  const isEditable = canEditRecord(draft);
  const menuItems = [
    isEditable && {title: '编辑', icon: 'pencil-outline', onPress: onEdit},
    hasQrCode(draft) && {
      title: '二维码',
      icon: 'qrcode',
      onPress: () => navigation.navigate(ROUTES.qrCode, {record: draft}),
    },
    onMoveUp && {title: '上移', icon: 'arrow-up', onPress: onMoveUp},
    onMoveDown && {title: '下移', icon: 'arrow-down', onPress: onMoveDown},
    {
      title: '删除',
      icon: 'trash-can-outline',
      color: 'error',
      onPress: onRemove,
    },
  ];
  return (
    <Row gap={0} style={[styles.row, onSelect && styles.selectableRow]}>
      {onSelect && (
        <Checkbox
          label={`选择${title}`}
          isChecked={draft.isSelected}
          onChange={onSelect}
        />
      )}
      <ListRow
        icon={icon}
        color={color}
        title={title}
        caption={`${label} · ${encodeMessage(drafts).length} 字节`}
        // Links often differ only at the end.
        numberOfLines={draft.kind === 'url' ? undefined : 2}
        trailing={null}
        onPress={isEditable ? onEdit : undefined}
        style={styles.content}
      />
      <MenuButton
        label={`${title}的操作`}
        icon="dots-vertical"
        items={menuItems}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: SCREEN_PADDING, paddingRight: 2},
  selectableRow: {paddingLeft: 6},
  content: {flex: 1, paddingHorizontal: 0},
});
