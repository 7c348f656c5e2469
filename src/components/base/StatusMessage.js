import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GAP, TONES} from '../../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** A title and a description, below a large `icon` or an `illustration` if there is one. */
export default function StatusMessage({
  icon,
  illustration,
  tone = 'primary',
  title,
  description,
}) {
  const {colors} = useTheme();
  const {color, background} = TONES[tone];
  return (
    <View style={styles.message}>
      {illustration}
      {icon && (
        <View style={[styles.circle, {backgroundColor: colors[background]}]}>
          <AppIcon name={icon} size={42} color={color} />
        </View>
      )}
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      {Boolean(description) && (
        <AppText color="onSurfaceVariant" align="center">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: 4, paddingVertical: 8},
  circle: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: GAP,
  },
});
