import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

const TRACK_PADDING = 3;

/**
 * Selects one of `options` (`{value, label}`); `label` names the group. Paper's
 * SegmentedButtons has no radio role and truncates its labels.
 */
export default function SegmentedControl({label, options, value, onChange}) {
  const {colors} = useTheme();
  return (
    <Row
      gap={0}
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.surfaceTrack}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isSelected && {backgroundColor: colors.surfaceSelected},
            ]}>
            <AppText
              variant={isSelected ? 'labelBold' : 'label'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'stretch',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.field,
  },
  option: {
    flex: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.field - TRACK_PADDING,
  },
});
