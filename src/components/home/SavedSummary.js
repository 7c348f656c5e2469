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
  if (summary?.count) {
    const {groupCount, attentionCount, latestName} = summary;
    const counts = [
      groupCount > 0 && `${groupCount} 个分组`,
      attentionCount > 0 && `${attentionCount} 个标签需要处理`,
    ];
    return counts.filter(Boolean).join(' · ') || `最近：${latestName}`;
  }
  return hasReader ? '扫描后可以保存到这里' : '可以从备份导入';
}

export default function SavedSummary({hasReader, onPress}) {
  const {savedTags} = useServices().storage;
  const {data: summary, error} = useLoadedData(savedTags.getSummary);
  const caption = getCaption(summary, error, hasReader);
  return (
    <ListCard>
      <ListRow
        icon="bookmark-outline"
        color="teal"
        title="已保存"
        caption={caption}
        label={summary ? `已保存 ${summary.count} 个标签` : '已保存'}
        accessibilityHint={caption}
        numberOfLines={summary?.attentionCount ? 2 : 1}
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
