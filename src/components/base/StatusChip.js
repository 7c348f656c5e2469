import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, TONES} from '../../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';

export default function StatusChip({label, icon, tone = 'neutral'}) {
  const {colors} = useTheme();
  const {color, background} = TONES[tone];
  return (
    <Row gap={4} style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <AppIcon name={icon} size={14} color={color} />}
      <AppText variant="footnote" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: RADIUS.chip,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  label: {flexShrink: 1},
});
