import {useForm} from 'react-hook-form';
import {getFormValues} from '../forms';

/** Returns a react-hook-form for `fields`, validated once a field was touched. */
export default function useFieldsForm(fields, initialValues) {
  return useForm({
    mode: 'onTouched',
    defaultValues: getFormValues(fields, initialValues),
  });
}
