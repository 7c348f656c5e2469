import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import EmptyState from './EmptyState';

/** Shown until stored data is available: a spinner, or `error` with a retry. */
export default function LoadState({error, reload}) {
  const {colors} = useTheme();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label="正在加载"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="database-alert-outline"
      tone="error"
      title="无法读取本机数据"
      description={
        error.code === 'newerDatabase'
          ? '数据来自更新版本的橙签，没有被改动。请更新应用后再打开。'
          : '已保存的内容没有被改动。请确认手机还有存储空间，然后重试。'
      }
      action={{label: '重试', onPress: reload}}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: 32},
});
