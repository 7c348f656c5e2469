import {parseTagPassword} from '../../forms/passwordForms';
import useFieldsForm from '../../hooks/useFieldsForm';
import ButtonPair from '../base/ButtonPair';
import FormFields from '../form/FormFields';

/** Password `fields` in a sheet. `onSubmit` receives the password's 4 bytes. */
export default function PasswordForm({fields, onSubmit, onCancel}) {
  const {control, handleSubmit} = useFieldsForm(fields);
  return (
    <>
      <FormFields control={control} fields={fields} />
      <ButtonPair
        secondary={{label: '取消', onPress: onCancel}}
        primary={{
          label: '继续',
          onPress: handleSubmit(({password}) =>
            onSubmit(parseTagPassword(password)),
          ),
        }}
      />
    </>
  );
}
