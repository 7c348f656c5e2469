import AppText from '../base/AppText';
import Row from '../base/Row';
import ChoiceChip from '../overlay/ChoiceChip';

const SUBJECT = '要改哪一项';

/** Picks the `target` of 改其中一项 from the `choices` of listAssignableFields. */
export default function FieldPicker({choices, target, onChange}) {
  if (!target) {
    return <AppText variant="caption">这些标签上没有可以修改的记录。</AppText>;
  }
  return (
    <Row justify="space-between">
      <AppText>{SUBJECT}</AppText>
      <ChoiceChip
        subject={SUBJECT}
        tone="primary"
        label={target.label}
        choices={choices.map(choice => ({
          title: choice.label,
          isChecked: choice === target,
          onPress: () => onChange(choice),
        }))}
      />
    </Row>
  );
}
