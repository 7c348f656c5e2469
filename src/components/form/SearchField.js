import {useRef} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppIcon from '../base/AppIcon';
import AppIconButton from '../base/AppIconButton';
import Row from '../base/Row';

/** Uncontrolled, like TextField, so that Pinyin composition works on iOS. */
export default function SearchField({label, hasText, onChangeText}) {
  const {colors} = useTheme();
  const inputRef = useRef(null);

  function clearText() {
    inputRef.current.clear();
    onChangeText('');
  }

  return (
    <Row gap={8} style={[styles.box, {backgroundColor: colors.surface}]}>
      <AppIcon name="magnify" />
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeText}
        style={[styles.input, {color: colors.onSurface}]}
      />
      {hasText && (
        <AppIconButton
          label="清除搜索"
          icon="close-circle"
          size={18}
          onPress={clearText}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: RADIUS.field, paddingLeft: 14},
  input: {flex: 1, minWidth: 0, minHeight: 46, fontSize: 16},
});
