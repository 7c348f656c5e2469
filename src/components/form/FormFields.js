import {useWatch} from 'react-hook-form';
import {isFieldVisible} from '../../forms';
import FormField from './FormField';

/**
 * Renders those of `fields` that are visible for the form's current values.
 * Each new `revision` of `focusRequest`, which is `{name, revision}`, remounts
 * that field with its current value and focuses it.
 */
export default function FormFields({
  control,
  fields,
  isLiteral,
  focusRequest,
  onFocusField,
}) {
  const values = useWatch({control});
  return fields
    .filter(field => isFieldVisible(field, values))
    .map(field => {
      const isRequested = field.name === focusRequest?.name;
      return (
        <FormField
          key={
            isRequested ? `${field.name}:${focusRequest.revision}` : field.name
          }
          control={control}
          field={isRequested ? {...field, isAutoFocused: true} : field}
          values={values}
          isLiteral={isLiteral}
          onFocus={() => onFocusField?.(field.name)}
        />
      );
    });
}
