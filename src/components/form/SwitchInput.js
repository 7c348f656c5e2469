import {StyleSheet, View} from 'react-native';
import {Switch, useTheme} from 'react-native-paper';
import AppText from '../base/AppText';
import Touchable from '../base/Touchable';

/** The whole row is the touch target; the switch only shows the value. */
export default function SwitchInput({field, input}) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      label={field.label}
      aria-checked={input.value}
      onPress={() => input.onChange(!input.value)}
      style={styles.row}>
      <AppText style={styles.label}>{field.label}</AppText>
      <View aria-hidden style={styles.switch}>
        <Switch value={input.value} color={colors.primary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
  switch: {pointerEvents: 'none'},
});
