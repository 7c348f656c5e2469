import {useMemo} from 'react';
import {FlatList} from 'react-native';
import {previewUpdate} from '../batch/updatePlan';
import ListCardItem from '../components/base/ListCardItem';
import LoadState from '../components/base/LoadState';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import UpdateRow, {
  describeUpdateCounts,
  sortUpdateRows,
} from '../components/batch/UpdateRow';
import useSelectedTags from '../hooks/useSelectedTags';

/** Every tag of `route.params.selection`, with what the UpdateChange `change` does to it. */
export default function BatchUpdatePreviewScreen({route}) {
  const {selection, change} = route.params;
  const loaded = useSelectedTags(selection);
  const rows = useMemo(
    () => loaded.data && sortUpdateRows(previewUpdate(loaded.data, change)),
    [loaded.data, change],
  );

  if (!rows) {
    return <LoadState {...loaded} />;
  }
  return (
    <ScreenLayout isScrollable={false}>
      <SectionLabel>{describeUpdateCounts(rows)}</SectionLabel>
      <FlatList
        data={rows}
        keyExtractor={({savedTag}) => savedTag.id}
        windowSize={3}
        renderItem={({item, index}) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}>
            <UpdateRow row={item} passwordAction={change.passwordAction} />
          </ListCardItem>
        )}
      />
    </ScreenLayout>
  );
}
