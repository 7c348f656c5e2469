import {formatDateTime} from '../../utils/dates';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import ButtonPair from '../base/ButtonPair';
import IconLine from '../base/IconLine';
import StatusMessage from '../base/StatusMessage';

const NAME_PREVIEW_COUNT = 3;

/** @param {{preview: import('../../storage/backup').BackupPreview}} props */
export default function ImportPreview({preview, onImport, onCancel}) {
  const {exportedAt, entries, newCount, duplicateCount, newGroupCount} =
    preview;
  const names = entries.slice(0, NAME_PREVIEW_COUNT).map(({name}) => name);
  return (
    <>
      <StatusMessage
        icon="file-import-outline"
        title={`备份里有 ${entries.length} 个标签`}
        description={`导出于 ${formatDateTime(exportedAt)}`}
      />
      <AppText variant="caption" align="center" numberOfLines={2}>
        {names.join('、') + (entries.length > names.length ? ' 等' : '')}
      </AppText>
      <IconLine
        icon="plus-circle-outline"
        color="success"
        text={`${newCount} 个是新的，会加入“已保存”`}
      />
      <IconLine
        icon="minus-circle-outline"
        color="onSurfaceVariant"
        text={`${duplicateCount} 个本机已有，会跳过`}
      />
      {newGroupCount > 0 && (
        <IconLine
          icon="folder-plus-outline"
          color="success"
          text={`${newGroupCount} 个空分组会一起加入`}
        />
      )}
      {newCount + newGroupCount > 0 ? (
        <ButtonPair
          secondary={{label: '取消', onPress: onCancel}}
          primary={{label: '导入', onPress: onImport}}
        />
      ) : (
        <AppButton label="知道了" onPress={onCancel} />
      )}
    </>
  );
}
