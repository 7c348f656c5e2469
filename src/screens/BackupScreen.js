import {StyleSheet} from 'react-native';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import ListRow from '../components/base/ListRow';
import LoadState from '../components/base/LoadState';
import Notice from '../components/base/Notice';
import ScreenLayout from '../components/base/ScreenLayout';
import TaskProgress from '../components/base/TaskProgress';
import ImportPreview from '../components/library/ImportPreview';
import Sheet from '../components/overlay/Sheet';
import useBackup from '../hooks/useBackup';
import useLoadedData from '../hooks/useLoadedData';
import useServices from '../hooks/useServices';

function renderStatus({progress, notice}) {
  return progress ? (
    <TaskProgress {...progress} />
  ) : (
    notice && <Notice {...notice} />
  );
}

export default function BackupScreen() {
  const loaded = useLoadedData(useServices().storage.savedTags.getSummary);
  const backup = useBackup(loaded.reload);
  const {preview, closePreview} = backup;
  const isBusy = Boolean(backup.progress);

  if (!loaded.data) {
    return <LoadState {...loaded} />;
  }

  const {count} = loaded.data;
  return (
    <ScreenLayout footer={renderStatus(backup)}>
      <AppCard>
        <ListRow
          icon="tray-arrow-up"
          title="导出"
          caption={
            count > 0
              ? `把 ${count} 个已保存的标签连同分组和备注存成一个文件`
              : '还没有保存的标签'
          }
          style={styles.heading}
        />
        <Notice text="备份文件包含 Wi-Fi 密码，而且没有加密。请只发给自己。" />
        <AppButton
          label="导出备份"
          isDisabled={isBusy || count === 0}
          onPress={backup.exportTags}
        />
      </AppCard>
      <AppCard>
        <ListRow
          icon="tray-arrow-down"
          color="teal"
          title="导入"
          caption="先预览再合并，不会覆盖本机的标签"
          style={styles.heading}
        />
        <AppButton
          label="选择备份文件"
          variant="tonal"
          isDisabled={isBusy}
          onPress={backup.pickFile}
        />
      </AppCard>
      <Sheet isVisible={Boolean(preview)} onClose={closePreview}>
        {preview && (
          <ImportPreview
            preview={preview}
            onImport={backup.importTags}
            onCancel={closePreview}
          />
        )}
      </Sheet>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 0, paddingHorizontal: 0, paddingVertical: 0},
});
