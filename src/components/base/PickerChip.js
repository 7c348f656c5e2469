import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, TONES} from '../../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/**
 * Shows `label`, the current choice for `subject`, and opens its picker. Paper's
 * Chip has no trailing icon other than a second button.
 */
export default function PickerChip({
  subject,
  label,
  icon,
  tone = 'neutral',
  onPress,
}) {
  const {colors} = useTheme();
  const {color, background} = TONES[tone];
  return (
    <Touchable
      label={`${subject}：${label}`}
      onPress={onPress}
      style={styles.target}>
      <Row gap={4} style={[styles.chip, {backgroundColor: colors[background]}]}>
        {icon && <AppIcon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        <AppIcon name="menu-down" size={18} color={color} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the padding of its row.
  target: {
    justifyContent: 'center',
    flexShrink: 1,
    maxWidth: 180,
    marginVertical: -6,
  },
  chip: {
    borderRadius: RADIUS.chip,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: 7,
  },
  label: {flexShrink: 1},
});
