import {useWatch} from 'react-hook-form';
import FormField from './FormField';

/** Renders those of `fields` that are visible for the form's current values. */
export default function FormFields({control, fields, snippet}) {
  const values = useWatch({control});
  return fields
    .filter(field => field.isVisible?.(values) ?? true)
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
