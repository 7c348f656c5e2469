import {createGroupNameField} from '../../forms/savedTagForms';
import useFieldsForm from '../../hooks/useFieldsForm';
import ButtonPair from '../base/ButtonPair';
import FormFields from '../form/FormFields';
import SheetTitle from '../overlay/SheetTitle';

export default function GroupNameForm({
  title,
  name = '',
  existingNames,
  submitLabel,
  onSubmit,
  onCancel,
}) {
  const fields = [createGroupNameField(existingNames)];
  const {control, handleSubmit} = useFieldsForm(fields, {name});
  return (
    <>
      <SheetTitle>{title}</SheetTitle>
      <FormFields control={control} fields={fields} />
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: submitLabel,
          onPress: handleSubmit(values => onSubmit(values.name)),
        }}
      />
    </>
  );
}
