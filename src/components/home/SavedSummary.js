import useLoadedData from '../../hooks/useLoadedData';
import useServices from '../../hooks/useServices';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';

function getCaption(summary, error, hasReader) {
  if (error) {
    return '暂时无法读取';
  }
  if (summary?.latestName) {
    return `最近：${summary.latestName}`;
  }
  return hasReader ? '扫描后可以保存到这里' : '可以从其他手机的备份导入';
}

export default function SavedSummary({hasReader, onPress}) {
  const {savedTags} = useServices().storage;
  const {data: summary, error} = useLoadedData(savedTags.getSummary);
  return (
    <ListCard>
      <ListRow
        icon="bookmark-outline"
        color="teal"
        title="已保存"
        caption={getCaption(summary, error, hasReader)}
        label={summary ? `已保存 ${summary.count} 个标签` : '已保存'}
        numberOfLines={1}
        trailing={
          <>
            <AppText variant="heading">{summary?.count}</AppText>
            <AppIcon name="chevron-right" />
          </>
        }
        onPress={onPress}
      />
    </ListCard>
  );
}
