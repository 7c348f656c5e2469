import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import AppText from '../base/AppText';

const WIDTH = 280;
const HEIGHT = 200;
const PHONE_OUTLINE = 'M84 200V86a24 24 0 0 1 24-24h64a24 24 0 0 1 24 24v114';
const SENSING_AREA = 'M84 102V86a24 24 0 0 1 24-24h64a24 24 0 0 1 24 24v16z';

/** A tag behind the top edge of a phone. */
export default function SensingAreaDiagram() {
  const {colors} = useTheme();
  const tagStyle = {
    cx: 140,
    cy: 56,
    fill: colors.surface,
    stroke: colors.brand,
  };
  return (
    <View
      accessible
      role="img"
      aria-label="感应区域在手机背面靠近顶部的位置"
      style={styles.diagram}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Circle cx={140} cy={68} r={68} fill={colors.brand} opacity={0.09} />
        <Circle cx={140} cy={68} r={50} fill={colors.brand} opacity={0.16} />
        <Circle {...tagStyle} r={32} strokeWidth={3} />
        <Circle {...tagStyle} r={23} strokeWidth={2} />
        <Circle {...tagStyle} r={15} strokeWidth={2} />
        <Path d={PHONE_OUTLINE} fill={colors.background} />
        <Path d={SENSING_AREA} fill={colors.brand} />
        <Path
          d={PHONE_OUTLINE}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={4}
        />
        <Rect x={124} y={72} width={32} height={10} rx={5} fill="#1F1A17" />
        <Rect x={80} y={140} width={120} height={61} fill="url(#fade)" />
        <Line
          x1={76}
          y1={44}
          x2={108}
          y2={44}
          stroke={colors.onSurfaceVariant}
        />
        <Line x1={198} y1={88} x2={218} y2={88} stroke={colors.primary} />
      </Svg>
      <AppText
        variant="caption"
        allowFontScaling={false}
        style={styles.tagLabel}>
        标签
      </AppText>
      <AppText
        variant="caption"
        color="primary"
        allowFontScaling={false}
        style={styles.areaLabel}>
        感应区域
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {width: WIDTH, height: HEIGHT, alignSelf: 'center'},
  tagLabel: {position: 'absolute', left: 44, top: 34},
  areaLabel: {position: 'absolute', left: 223, top: 78, fontWeight: '700'},
});
