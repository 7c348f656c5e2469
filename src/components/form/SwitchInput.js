import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from '../base/AppText';
import Touchable from '../base/Touchable';

/** The whole row is the touch target. */
export default function SwitchInput({field, input}) {
  const {colors} = useTheme();
  const isOn = input.value;
  return (
    <Touchable
      role="switch"
      label={field.label}
      aria-checked={isOn}
      onPress={() => input.onChange(!isOn)}
      style={styles.row}>
      <AppText style={styles.label}>{field.label}</AppText>
      <View
        style={[
          styles.track,
          isOn && styles.checkedTrack,
          {backgroundColor: isOn ? colors.primary : colors.outline},
        ]}>
        <View style={[styles.thumb, {backgroundColor: colors.onBrand}]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
  track: {width: 46, padding: 3, borderRadius: 14},
  checkedTrack: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: 11},
});
