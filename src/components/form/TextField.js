import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import Row from '../base/Row';
import PasteButton from './PasteButton';
import UncontrolledInput from './UncontrolledInput';
import VisibilityToggle from './VisibilityToggle';

/** Text that the app changes is shown by remounting the input. */
export default function TextField({field, input, hasError, onFocus}) {
  const {colors} = useTheme();
  const [mount, setMount] = useState({
    revision: 0,
    shouldFocus: field.isAutoFocused,
  });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = field.type === 'secret';
  const isMultiline = field.type === 'multiline';
  const isLink = field.type === 'link';
  const isVerbatim = isSecret || field.isVerbatim;
  const idleBorder = isFocused ? colors.primary : colors.outline;

  function replaceText(text) {
    input.onChange(text);
    setMount(({revision}) => ({revision: revision + 1, shouldFocus: false}));
  }

  function pasteText(text) {
    // A remounted input sends no blur event.
    setIsFocused(false);
    replaceText(field.repairPastedText(text));
    input.onBlur();
  }

  function handleFocus() {
    setIsFocused(true);
    onFocus();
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
    <Row
      gap={0}
      style={[styles.box, {borderColor: hasError ? colors.error : idleBorder}]}>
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
        multiline={isMultiline || isLink}
        // A link wraps, but its return key inserts no line break.
        submitBehavior={isLink ? 'blurAndSubmit' : undefined}
        secureTextEntry={isSecret && !isRevealed}
        onChangeText={input.onChange}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          isMultiline && styles.multiline,
          isLink && styles.link,
        ]}
      />
      {isSecret && (
        <VisibilityToggle
          subject={field.label}
          isRevealed={isRevealed}
          onChange={setIsRevealed}
        />
      )}
      {isLink && <PasteButton subject={field.label} onPaste={pasteText} />}
    </Row>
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
  link: {
    minHeight: 72,
    maxHeight: 240,
    paddingRight: 0,
    textAlignVertical: 'top',
  },
});
