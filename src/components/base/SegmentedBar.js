import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/**
 * A bar that `segments` (`{size, color}`) fill out of `total`. Reanimated skips
 * the animation when reduced motion is enabled.
 */
export default function SegmentedBar({label, segments, total}) {
  const {colors} = useTheme();
  const filledSize = segments.reduce((sum, {size}) => sum + size, 0);
  const percent = total ? Math.min(100, (100 * filledSize) / total) : 0;
  const width = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({width: `${width.value}%`}));

  useEffect(() => {
    width.value = withTiming(percent);
  }, [percent, width]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
      <Animated.View style={[styles.fill, fillStyle]}>
        {segments.map(({size, color}, index) => (
          <View
            key={index}
            style={{flex: size, backgroundColor: colors[color]}}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: 4, overflow: 'hidden'},
  fill: {flex: 1, flexDirection: 'row', gap: 1.5},
});
