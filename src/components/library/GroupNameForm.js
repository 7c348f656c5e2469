import {createGroupNameField} from '../../forms/savedTagForms';
import useFieldsForm from '../../hooks/useFieldsForm';
import AppText from '../base/AppText';
import ButtonPair from '../base/ButtonPair';
import FormFields from '../form/FormFields';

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
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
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
