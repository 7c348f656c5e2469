import {StyleSheet, View} from 'react-native';
import {GAP, SCREEN_PADDING} from '../constants/theme';
import AppText from './base/AppText';
import SegmentedBar from './base/SegmentedBar';
import StatusMessage from './base/StatusMessage';

/** Fills the screen while the database is migrated. `fraction` is from 0 to 1. */
export default function MigrationProgress({fraction}) {
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.container}>
      <StatusMessage
        icon="database-sync-outline"
        title="正在整理已保存的标签"
        description="更新后只需一次，中途退出也不会丢失内容"
      />
      <SegmentedBar
        label="整理进度"
        segments={[{size: percent, color: 'primary'}]}
        total={100}
      />
      <AppText variant="caption" align="center">
        {`${percent}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    gap: GAP,
    padding: 2 * SCREEN_PADDING,
  },
});
