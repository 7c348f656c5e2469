import {PLACEHOLDER} from '../../ndef/placeholder';
import ChoiceChip from '../overlay/ChoiceChip';
import SettingRow from './SettingRow';
import {COLUMN_ICON, createColumnChoices} from './columnChoices';

const SUBJECT = `${PLACEHOLDER} 换成`;

/** Chooses the column that fills each placeholder. `onChange(null)` chooses the row's ordinal. */
export default function PlaceholderColumnRow({
  source,
  columnIndex,
  isOrdinalOffered = false,
  onChange,
}) {
  const column = source.columns[columnIndex];
  const ordinalChoice = {
    icon: 'pound',
    color: 'slate',
    title: '自动编号',
    caption: '1、2、3',
    isChecked: !column,
    onPress: () => onChange(null),
  };
  return (
    <SettingRow label={SUBJECT}>
      <ChoiceChip
        subject={SUBJECT}
        label={(column ?? ordinalChoice).title}
        {...(column && {icon: COLUMN_ICON, tone: 'primary'})}
        choices={[
          ...createColumnChoices(source, columnIndex, onChange),
          isOrdinalOffered && ordinalChoice,
        ]}
      />
    </SettingRow>
  );
}
