import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {validateField} from '../../forms';
import AppText from '../base/AppText';
import ChoiceInput from './ChoiceInput';
import SwitchInput from './SwitchInput';
import TextField from './TextField';

const INPUTS = {choice: ChoiceInput, switch: SwitchInput};

/**
 * Binds a `field` declared in src/forms to a react-hook-form `control`. The
 * message comes from the current `values` of the whole form, so a rule that
 * compares two fields follows a change to either.
 */
export default function FormField({
  control,
  field,
  values,
  isLiteral,
  onFocus,
}) {
  const getErrorMessage = formValues =>
    validateField(field, formValues, {isLiteral});
  const {field: input, fieldState} = useController({
    control,
    name: field.name,
    rules: {
      validate: (value, formValues) =>
        getErrorMessage({...formValues, [field.name]: value}),
    },
  });
  const isValidated = fieldState.isTouched || fieldState.invalid;
  const errorMessage = isValidated ? getErrorMessage(values) : undefined;
  const hint = field.getHint?.(values);
  const Input = INPUTS[field.type] ?? TextField;

  return (
    <View style={styles.field}>
      {field.type !== 'switch' && (
        <AppText variant="caption">{field.label}</AppText>
      )}
      <Input
        field={field}
        input={input}
        hasError={Boolean(errorMessage)}
        onFocus={onFocus}
      />
      {errorMessage && (
        <AppText
          variant="caption"
          color="error"
          role="alert"
          aria-live="polite">
          {errorMessage}
        </AppText>
      )}
      {!errorMessage && hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
