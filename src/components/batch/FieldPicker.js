import {useState} from 'react';
import AppText from '../base/AppText';
import PickerChip from '../base/PickerChip';
import Row from '../base/Row';
import MenuSheet from '../overlay/MenuSheet';

/** Picks the `target` of 改其中一项 from the `choices` of listAssignableFields. */
export default function FieldPicker({choices, target, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  if (!target) {
    return <AppText variant="caption">这些标签上没有可以修改的记录。</AppText>;
  }
  return (
    <Row justify="space-between">
      <AppText>要改哪一项</AppText>
      <PickerChip
        tone="primary"
        label={target.label}
        accessibilityLabel={`要改哪一项：${target.label}`}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isVisible={isOpen}
        items={choices.map(choice => ({
          title: choice.label,
          onPress: () => onChange(choice),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </Row>
  );
}
