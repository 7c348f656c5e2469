import {StyleSheet} from 'react-native';
import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {getRecordSummary} from '../../constants/recordKinds';
import {encodeMessage} from '../../ndef';
import ListRow from '../base/ListRow';
import Row from '../base/Row';
import Checkbox from '../form/Checkbox';
import MenuButton from '../overlay/MenuButton';

export default function DraftRow({entry, menuItems, onSelect, onEdit}) {
  const {formKind, draft, drafts} = entry;
  const {label, icon, color} = RECORD_FORM_TILES[formKind];
  const title = getRecordSummary(draft);
  return (
    <Row gap={0} style={styles.row}>
      <Checkbox
        label={`选择${title}`}
        isChecked={draft.isSelected}
        onChange={onSelect}
      />
      <ListRow
        icon={icon}
        color={color}
        title={title}
        caption={`${label} · ${encodeMessage(drafts).length} 字节`}
        // The end of a link is what tells it from the others.
        numberOfLines={draft.kind === 'url' ? undefined : 2}
        trailing={null}
        onPress={onEdit}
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
  row: {paddingLeft: 6, paddingRight: 2},
  content: {flex: 1, paddingHorizontal: 0},
});
