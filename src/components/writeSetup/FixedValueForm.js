import {useState} from 'react';
import {getFieldLabel} from '../../forms';
import useFieldsForm from '../../hooks/useFieldsForm';
import {PLACEHOLDER} from '../../ndef/placeholder';
import ButtonPair from '../base/ButtonPair';
import FormFields from '../form/FormFields';
import PlaceholderButton from '../record/PlaceholderButton';
import SheetTitle from '../overlay/SheetTitle';

/** The content of a sheet that edits the fixed `value` of one text field. */
export default function FixedValueForm({field, value, onSubmit, onCancel}) {
  const {name} = field;
  const fields = [{...field, isVisible: undefined}];
  const {control, getValues, handleSubmit, setValue} = useFieldsForm(fields, {
    [name]: value,
  });
  const [revision, setRevision] = useState(0);

  function appendPlaceholder() {
    setValue(name, getValues(name) + PLACEHOLDER);
    setRevision(revision + 1);
  }

  return (
    <>
      <SheetTitle>{`每个标签的${getFieldLabel(field)}`}</SheetTitle>
      <FormFields
        control={control}
        fields={fields}
        focusRequest={{name, revision}}
      />
      <PlaceholderButton onPress={appendPlaceholder} />
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: '确定',
          onPress: handleSubmit(values => onSubmit(field.repair(values[name]))),
        }}
      />
    </>
  );
}
