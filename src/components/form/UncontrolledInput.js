import {useContext, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, TextInput, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';
import {InputFocusContext} from '../base/FormScrollView';

function InputWithInitialText({ref, text, onFocus, ...inputProps}) {
  const [initialText] = useState(text);
  const reportFocus = useContext(InputFocusContext);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  function handleFocus(event) {
    reportFocus(inputRef);
    onFocus?.(event);
  }

  return (
    <TextInput
      ref={inputRef}
      defaultValue={initialText}
      onFocus={handleFocus}
      {...inputProps}
    />
  );
}

/**
 * A text input that shows `text` as it was when the input mounted. It has no
 * `value` or `maxLength`, because either breaks Pinyin composition on iOS.
 */
export default function UncontrolledInput({style, ...inputProps}) {
  const {colors, dark, fonts} = useTheme();
  const {fontScale} = useWindowDimensions();
  return (
    <InputWithInitialText
      // The native input resets to `defaultValue` when `dark` or `fontScale` changes.
      key={`${dark}:${fontScale}`}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      style={[styles.input, fonts.input, {color: colors.onSurface}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minWidth: 0},
});
