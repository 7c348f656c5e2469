import useFieldsForm from '../../hooks/useFieldsForm';
import usePasswordFields from '../../hooks/usePasswordFields';
import ButtonPair from '../base/ButtonPair';
import FormFields from '../form/FormFields';

/**
 * The `fields` of one password with the default name, in a sheet. `onSubmit`
 * receives its 4 bytes. `wasRefused` is as in usePasswordFields.
 */
export default function PasswordForm({
  fields: passwordFields,
  wasRefused,
  onSubmit,
  onCancel,
}) {
  const {fields, getPassword} = usePasswordFields(passwordFields, {wasRefused});
  const {control, handleSubmit} = useFieldsForm(fields);
  return (
    <>
      <FormFields control={control} fields={fields} />
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: '继续',
          onPress: handleSubmit(values => onSubmit(getPassword(values))),
        }}
      />
    </>
  );
}
