import {useCallback} from 'react';
import EmptyState from '../components/base/EmptyState';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import LoadState from '../components/base/LoadState';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import {ROUTES} from '../constants/routes';
import useLoadedData from '../hooks/useLoadedData';
import useSelectionBatches from '../hooks/useSelectionBatches';
import useServices from '../hooks/useServices';

async function loadGroups({groups, savedTags}) {
  const {count} = await savedTags.getSummary();
  return {
    count,
    groups: (await groups.list()).filter(({tagCount}) => tagCount > 0),
  };
}

/** Asks which saved tags a batch of `route.params.mode`, update or inspect, takes. */
export default function BatchSelectionScreen({navigation, route}) {
  const {storage} = useServices();
  const loaded = useLoadedData(
    useCallback(() => loadGroups(storage), [storage]),
  );
  const {inspectTags, updateTags} = useSelectionBatches();
  const selectTags = route.params.mode === 'inspect' ? inspectTags : updateTags;

  if (!loaded.data) {
    return <LoadState {...loaded} />;
  }
  const {count, groups} = loaded.data;
  if (count === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title="还没有保存的标签"
        description="先把在用的标签登记进来，之后就能巡检和批量更新"
        action={{
          label: '连续登记',
          icon: 'playlist-plus',
          onPress: () => navigation.replace(ROUTES.batchRegister),
        }}
      />
    );
  }
  return (
    <ScreenLayout>
      <SectionLabel>选一个分组</SectionLabel>
      <ListCard>
        {groups.map(({id, name, tagCount}) => (
          <ListRow
            key={id}
            icon="folder-outline"
            title={name}
            caption={`${tagCount} 个标签`}
            numberOfLines={2}
            onPress={() => selectTags({groupId: id})}
          />
        ))}
        <ListRow
          icon="bookmark-multiple-outline"
          color="teal"
          title="全部标签"
          caption={`${count} 个标签`}
          onPress={() => selectTags({})}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="checkbox-multiple-marked-outline"
          color="slate"
          title="只要其中几个"
          caption="在“已保存”里点“选择”"
          onPress={() => navigation.popTo(ROUTES.savedList)}
        />
      </ListCard>
    </ScreenLayout>
  );
}
