import {useEffect, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {BRAND_GRADIENT} from '../../constants/theme';

const [LIGHT_ORANGE, DARK_ORANGE] = BRAND_GRADIENT;

/**
 * The orange disc inside its rings, with `children` on top. Reanimated skips
 * the pulse when reduced motion is enabled.
 */
export default function BrandOrb({size, isPulsing = false, children}) {
  const gradientId = useId();
  const scale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  useEffect(() => {
    scale.value = isPulsing
      ? withRepeat(withTiming(0.86, {duration: 900}), -1, true)
      : withTiming(1);
    return () => cancelAnimation(scale);
  }, [isPulsing, scale]);

  return (
    <View style={[styles.orb, {width: size, height: size}]}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={50} fill={LIGHT_ORANGE} opacity={0.09} />
          <Circle r={41} fill={LIGHT_ORANGE} opacity={0.16} />
        </Svg>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Defs>
            <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.7" y2="0.8">
              <Stop offset="0" stopColor={LIGHT_ORANGE} />
              <Stop offset="1" stopColor={DARK_ORANGE} />
            </LinearGradient>
          </Defs>
          <Circle r={31.5} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.orb}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  orb: {alignItems: 'center', justifyContent: 'center'},
});
