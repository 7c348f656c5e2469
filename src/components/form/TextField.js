import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppButton from '../base/AppButton';
import Row from '../base/Row';
import UncontrolledInput from './UncontrolledInput';
import VisibilityToggle from './VisibilityToggle';

/**
 * Text that the app changes is shown by remounting the input. `snippet` is
 * `{label, text}`: a button that appends `text`.
 */
export default function TextField({field, input, hasError, snippet}) {
  const {colors} = useTheme();
  const [mount, setMount] = useState({
    revision: 0,
    shouldFocus: field.isAutoFocused,
  });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = field.type === 'secret';
  const isMultiline = field.type === 'multiline';
  const isVerbatim = isSecret || field.isVerbatim;
  const idleBorder = isFocused ? colors.primary : colors.outline;

  function replaceText(text, {shouldFocus}) {
    input.onChange(text);
    setMount({revision: mount.revision + 1, shouldFocus});
  }

  function handleBlur() {
    setIsFocused(false);
    const repairedText = field.repair?.(input.value) ?? input.value;
    if (repairedText !== input.value) {
      replaceText(repairedText, {shouldFocus: false});
    }
    input.onBlur();
  }

  return (
    <>
      <Row
        gap={0}
        style={[
          styles.box,
          {borderColor: hasError ? colors.error : idleBorder},
        ]}>
        <UncontrolledInput
          key={mount.revision}
          ref={input.ref}
          aria-label={field.label}
          text={input.value}
          placeholder={field.placeholder}
          keyboardType={field.keyboardType}
          autoCapitalize={
            field.autoCapitalize ?? (isVerbatim ? 'none' : 'sentences')
          }
          autoCorrect={!isVerbatim}
          autoComplete="off"
          autoFocus={mount.shouldFocus}
          multiline={isMultiline}
          secureTextEntry={isSecret && !isRevealed}
          onChangeText={input.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, isMultiline && styles.multiline]}
        />
        {isSecret && (
          <VisibilityToggle
            subject={field.label}
            isRevealed={isRevealed}
            onChange={setIsRevealed}
          />
        )}
      </Row>
      {snippet && (
        <AppButton
          variant="link"
          icon="plus"
          label={snippet.label}
          onPress={() =>
            replaceText(input.value + snippet.text, {shouldFocus: true})
          }
          style={styles.snippetButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {borderWidth: 1, borderRadius: RADIUS.field, paddingRight: 4},
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  multiline: {minHeight: 132, maxHeight: 240, textAlignVertical: 'top'},
  snippetButton: {alignSelf: 'flex-start', marginLeft: -8},
});
