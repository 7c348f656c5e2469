import {useWatch} from 'react-hook-form';
import {isFieldVisible} from '../../forms';
import FormField from './FormField';

/** Renders those of `fields` that are visible for the form's current values. */
export default function FormFields({control, fields, snippet}) {
  const values = useWatch({control});
  return fields
    .filter(field => isFieldVisible(field, values))
    .map(field => (
      <FormField
        key={field.name}
        control={control}
        field={field}
        hint={field.getHint?.(values)}
        snippet={snippet}
      />
    ));
}
