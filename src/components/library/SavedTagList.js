import {FlatList, ScrollView, StyleSheet} from 'react-native';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import EmptyState from '../base/EmptyState';
import ListCardItem from '../base/ListCardItem';
import SavedTagRow from './SavedTagRow';
import SwipeableTagRow from './SwipeableTagRow';

const INITIAL_ROW_COUNT = 10;
// The visible screen, and one more above and below it.
const WINDOW_SCREEN_COUNT = 3;

function describeEmptyList({query, groupId, needsAttention}) {
  if (query.trim() === '') {
    return {
      icon: 'folder-open-outline',
      title: '这里还没有标签',
      description: '在“全部”里点“选择”，可以把标签移进分组',
    };
  }
  return {
    icon: 'magnify',
    title: '没有找到标签',
    description:
      groupId || needsAttention
        ? '换个关键词，或者到“全部”里找找'
        : '换个关键词试试',
  };
}

/** `pages` is the result of useSavedTagPages, and `selection` of useRowSelection. */
export default function SavedTagList({pages, selection, onOpen, onDelete}) {
  const {rows, filter} = pages;

  function renderRow(savedTag) {
    const isSelected = selection.selectedIds.has(savedTag.id);
    const toggleRow = () => selection.setSelected([savedTag.id], !isSelected);
    return selection.isActive ? (
      <SavedTagRow
        savedTag={savedTag}
        isSelected={isSelected}
        onPress={toggleRow}
      />
    ) : (
      <SwipeableTagRow
        savedTag={savedTag}
        onPress={() => onOpen(savedTag)}
        onLongPress={toggleRow}
        onDelete={() => onDelete(savedTag)}
      />
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState tone="neutral" {...describeEmptyList(filter)} />
      </ScrollView>
    );
  }
  return (
    <FlatList
      // The rows of another filter start from the top.
      key={JSON.stringify(filter)}
      data={rows}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={pages.loadNextPage}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({item, index}) => (
        <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The rows scroll all the way to the footer.
  list: {marginBottom: -SCREEN_PADDING},
  content: {paddingBottom: GAP},
  emptyContent: {flexGrow: 1},
});
