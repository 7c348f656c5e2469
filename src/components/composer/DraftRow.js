import {StyleSheet} from 'react-native';
import {RECORD_KINDS, getRecordTitle} from '../../constants/recordKinds';
import {getRecordSize} from '../../ndef';
import ListRow from '../base/ListRow';
import Row from '../base/Row';
import Checkbox from '../form/Checkbox';
import MenuButton from '../overlay/MenuButton';

const MAX_TITLE_LENGTH = 40;

export default function DraftRow({draft, menuItems, onSelect, onEdit}) {
  const {label, icon, color} = RECORD_KINDS[draft.kind];
  const title = getRecordTitle(draft, MAX_TITLE_LENGTH);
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
        caption={`${label} · ${getRecordSize(draft)} 字节`}
        numberOfLines={1}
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
