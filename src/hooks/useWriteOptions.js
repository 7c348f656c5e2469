import {useState} from 'react';
import {PASSWORD_FIELDS} from '../batch/writeSetup';
import useFieldsForm from './useFieldsForm';
import usePasswordFields from './usePasswordFields';

/**
 * Holds the password and the overwrite option of a write batch.
 * `submit(onValid)` calls `onValid({shouldOverwrite, passwordScope, newPassword})`,
 * or shows what is wrong with the password.
 */
export default function useWriteOptions() {
  const [hasPassword, setHasPassword] = useState(false);
  const [shouldOverwrite, setShouldOverwrite] = useState(false);
  const {fields, getPassword} = usePasswordFields(PASSWORD_FIELDS);
  const {control, formState, handleSubmit} = useFieldsForm(fields);

  function submit(onValid) {
    const submitPassword = handleSubmit(values =>
      onValid({
        shouldOverwrite,
        passwordScope: values.scope,
        newPassword: getPassword(values),
      }),
    );
    return hasPassword ? submitPassword() : onValid({shouldOverwrite});
  }

  return {
    control,
    passwordFields: fields,
    hasPassword,
    shouldOverwrite,
    isDirty: formState.isDirty,
    setHasPassword,
    setShouldOverwrite,
    submit,
  };
}
