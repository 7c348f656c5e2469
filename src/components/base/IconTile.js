import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppIcon from './AppIcon';

// Alpha suffixes of the tint: 13% in the light theme and 18% in the dark one.
const LIGHT_TINT_ALPHA = '21';
const DARK_TINT_ALPHA = '2E';

export default function IconTile({icon, color = 'primary'}) {
  const {colors, dark} = useTheme();
  const alpha = dark ? DARK_TINT_ALPHA : LIGHT_TINT_ALPHA;
  return (
    <View style={[styles.tile, {backgroundColor: colors[color] + alpha}]}>
      <AppIcon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
