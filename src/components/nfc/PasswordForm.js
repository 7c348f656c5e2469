import useFieldsForm from '../../hooks/useFieldsForm';
import usePasswordFields from '../../hooks/usePasswordFields';
import ButtonPair from '../base/ButtonPair';
import FormFields from '../form/FormFields';

/**
 * The `fields` of one password with the default name, in a sheet. `onSubmit`
 * receives its 4 bytes.
 */
export default function PasswordForm({
  fields: passwordFields,
  submitLabel = '继续',
  cancelLabel = '取消',
  onSubmit,
  onCancel,
}) {
  const {fields, getPassword} = usePasswordFields(passwordFields);
  const {control, handleSubmit} = useFieldsForm(fields);
  return (
    <>
      <FormFields control={control} fields={fields} />
      <ButtonPair
        secondary={{label: cancelLabel, onPress: onCancel}}
        primary={{
          label: submitLabel,
          onPress: handleSubmit(values => onSubmit(getPassword(values))),
        }}
      />
    </>
  );
}
