import {useState} from 'react';
import {isSourceMissing, setFieldSource} from '../../batch/writeSetup';
import {getFieldLabel, isTextField} from '../../forms';
import {PLACEHOLDER} from '../../ndef/placeholder';
import PickerChip from '../base/PickerChip';
import ChoiceChip from '../overlay/ChoiceChip';
import Sheet from '../overlay/Sheet';
import FixedValueForm from './FixedValueForm';
import {COLUMN_ICON, createColumnChoices, summarizeCell} from './columnChoices';

function describeFixedValue(field, value) {
  if (!isTextField(field)) {
    return field.createOption(value).label;
  }
  if (value === PLACEHOLDER) {
    return '跟随编号';
  }
  return field.type === 'secret' && value
    ? '已填写'
    : summarizeCell({text: value});
}

function describeChip(template, field, column, emptyLabel) {
  if (column) {
    return {label: column.title, icon: COLUMN_ICON, tone: 'primary'};
  }
  return isSourceMissing(template, field)
    ? {label: '请选择', icon: 'alert-outline', tone: 'warning'}
    : {
        label:
          describeFixedValue(field, template.values[field.name]) || emptyLabel,
      };
}

/**
 * Shows and changes where `field` of `template` gets its value: a column of
 * `source`, if there is one, or a fixed value.
 */
export default function FieldSourceChip({
  template,
  field,
  source,
  emptyLabel = '不填',
  onChange,
}) {
  const [isTyping, setIsTyping] = useState(false);
  const subject = getFieldLabel(field);
  const value = template.values[field.name];
  const column = source?.columns[template.columnIndexes[field.name]];
  const chipProps = describeChip(template, field, column, emptyLabel);
  const setSource = fieldSource =>
    onChange(setFieldSource(template, field, fieldSource));
  const openForm = () => setIsTyping(true);
  const closeForm = () => setIsTyping(false);

  function listFixedChoices() {
    if (!isTextField(field)) {
      return field.options.map(option => ({
        icon: 'equal',
        color: 'slate',
        title: option.label,
        isChecked: !column && value === option.value,
        onPress: () => setSource({value: option.value}),
      }));
    }
    return [
      {
        icon: 'pencil-outline',
        color: 'slate',
        title: '固定内容',
        caption: describeFixedValue(field, value) || '都一样，或只有编号不同',
        isChecked: value !== '',
        onPress: openForm,
      },
      field.isOptional && {
        icon: 'minus',
        color: 'slate',
        title: emptyLabel,
        isChecked: !column && value === '',
        onPress: () => setSource({}),
      },
    ];
  }

  return (
    <>
      {source ? (
        <ChoiceChip
          {...chipProps}
          subject={subject}
          choices={[
            ...createColumnChoices(source, column?.index, columnIndex =>
              setSource({columnIndex}),
            ),
            ...listFixedChoices(),
          ]}
        />
      ) : (
        <PickerChip {...chipProps} subject={subject} onPress={openForm} />
      )}
      <Sheet isVisible={isTyping} isBackdropClosing={false} onClose={closeForm}>
        <FixedValueForm
          field={field}
          value={value}
          onCancel={closeForm}
          onSubmit={newValue => {
            closeForm();
            setSource({value: newValue});
          }}
        />
      </Sheet>
    </>
  );
}
