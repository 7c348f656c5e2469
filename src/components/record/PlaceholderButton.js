import {StyleSheet} from 'react-native';
import {PLACEHOLDER} from '../../ndef/placeholder';
import AppButton from '../base/AppButton';

export default function PlaceholderButton({onPress}) {
  return (
    <AppButton
      variant="link"
      icon="pound"
      label={`插入批量编号 ${PLACEHOLDER}`}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start'},
});
