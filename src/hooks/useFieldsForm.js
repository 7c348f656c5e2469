import {useForm} from 'react-hook-form';

/** Returns a react-hook-form for `fields`, validated once a field was touched. */
export default function useFieldsForm(fields, initialValues) {
  const defaultValues = Object.fromEntries(
    fields.map(({name, defaultValue}) => [name, defaultValue]),
  );
  return useForm({
    mode: 'onTouched',
    defaultValues: {...defaultValues, ...initialValues},
  });
}
