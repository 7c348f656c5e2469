import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../constants/theme';
import AppButton from './AppButton';
import StatusMessage from './StatusMessage';

/** A status message centred in the free space. `action` holds button props. */
export default function EmptyState({action, ...messageProps}) {
  return (
    <View style={styles.container}>
      <StatusMessage {...messageProps} />
      {action && <AppButton {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 32,
  },
  button: {alignSelf: 'center', minWidth: 180},
});
