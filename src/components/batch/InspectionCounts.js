import {StyleSheet, View} from 'react-native';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import Row from '../base/Row';
import SegmentedBar from '../base/SegmentedBar';

function renderCount({label, color, size}) {
  return (
    <View
      key={label}
      accessible
      aria-label={`${label} ${size} 个`}
      style={styles.count}>
      <AppText variant="display" color={color}>
        {size}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

/** The four totals of a `report` of createInspectionReport. */
export default function InspectionCounts({title, caption, report}) {
  const counts = [
    {label: '正常', color: 'success', size: report.intactItems.length},
    {label: '有异常', color: 'error', size: report.anomalousItems.length},
    {label: '没扫到', color: 'warning', size: report.missingItems.length},
    {
      label: '陌生标签',
      color: 'onSurfaceVariant',
      size: report.unknownItems.length,
    },
  ];
  const segments = counts.slice(0, 3).filter(({size}) => size > 0);
  return (
    <AppCard>
      <Row justify="space-between">
        <AppText variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </Row>
      <Row gap={4} isWrapping>
        {/* With large text they wrap in pairs. */}
        <Row gap={4} style={styles.pair}>
          {counts.slice(0, 2).map(renderCount)}
        </Row>
        <Row gap={4} style={styles.pair}>
          {counts.slice(2).map(renderCount)}
        </Row>
      </Row>
      <SegmentedBar
        label="巡检结果"
        total={segments.reduce((sum, {size}) => sum + size, 0)}
        segments={segments}
      />
    </AppCard>
  );
}

const styles = StyleSheet.create({
  title: {flexShrink: 1},
  pair: {flexGrow: 1},
  count: {flexGrow: 1, alignItems: 'center'},
});
