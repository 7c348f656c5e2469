import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppButton from '../base/AppButton';
import Row from '../base/Row';
import VisibilityToggle from './VisibilityToggle';

/**
 * The input is uncontrolled and has no maxLength, because either breaks Pinyin
 * composition on iOS. Text that the app changes is shown by remounting it.
 * `snippet` is `{label, text}`: a button that appends `text`.
 */
export default function TextField({field, input, hasError, snippet}) {
  const {colors} = useTheme();
  const [shown, setShown] = useState({text: input.value, revision: 0});
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = field.type === 'secret';
  const isMultiline = field.type === 'multiline';
  const isVerbatim = isSecret || field.isVerbatim;
  const idleBorder = isFocused ? colors.primary : colors.outline;

  function replaceText(text) {
    input.onChange(text);
    setShown({text, revision: shown.revision + 1});
    setIsFocused(false);
  }

  function handleBlur() {
    setIsFocused(false);
    const repairedText = field.repair?.(input.value) ?? input.value;
    if (repairedText !== input.value) {
      replaceText(repairedText);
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
        <TextInput
          key={shown.revision}
          ref={input.ref}
          aria-label={field.label}
          defaultValue={shown.text}
          placeholder={field.placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardType={field.keyboardType}
          autoCapitalize={
            field.autoCapitalize ?? (isVerbatim ? 'none' : 'sentences')
          }
          autoCorrect={!isVerbatim}
          autoComplete="off"
          autoFocus={field.isAutoFocused && shown.revision === 0}
          multiline={isMultiline}
          secureTextEntry={isSecret && !isRevealed}
          onChangeText={input.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            {color: colors.onSurface},
            isMultiline && styles.multiline,
          ]}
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
          onPress={() => replaceText(input.value + snippet.text)}
          style={styles.snippetButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {borderWidth: 1, borderRadius: RADIUS.field, paddingRight: 4},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontSize: 16,
  },
  multiline: {minHeight: 132, maxHeight: 240, textAlignVertical: 'top'},
  snippetButton: {alignSelf: 'flex-start', marginLeft: -8},
});
