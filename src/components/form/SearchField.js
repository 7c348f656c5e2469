import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppIcon from '../base/AppIcon';
import AppIconButton from '../base/AppIconButton';
import Row from '../base/Row';
import UncontrolledInput from './UncontrolledInput';

export default function SearchField({label, text, onChangeText}) {
  const {colors} = useTheme();
  const [revision, setRevision] = useState(0);

  function clearText() {
    onChangeText('');
    setRevision(revision + 1);
  }

  return (
    <Row gap={8} style={[styles.box, {backgroundColor: colors.surface}]}>
      <AppIcon name="magnify" />
      <UncontrolledInput
        key={revision}
        text={text}
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeText}
        style={styles.input}
      />
      {text !== '' && (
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
  input: {minHeight: 46},
});
