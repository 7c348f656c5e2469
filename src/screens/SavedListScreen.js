import {useState} from 'react';
import {FlatList} from 'react-native';
import EmptyState from '../components/base/EmptyState';
import LoadState from '../components/base/LoadState';
import ScreenLayout from '../components/base/ScreenLayout';
import SearchField from '../components/form/SearchField';
import NfcSheet from '../components/nfc/NfcSheet';
import HeaderMenu from '../components/header/HeaderMenu';
import SavedTagRow from '../components/tag/SavedTagRow';
import {ROUTES} from '../constants/routes';
import useNfcAvailability from '../hooks/useNfcAvailability';
import useSavedTagPages from '../hooks/useSavedTagPages';
import useTagRemover from '../hooks/useTagRemover';
import useTagScanner from '../hooks/useTagScanner';

const INITIAL_ROW_COUNT = 14;
// The visible screen, and one more above and below it.
const WINDOW_SCREEN_COUNT = 3;

export default function SavedListScreen({navigation}) {
  const [query, setQuery] = useState('');
  const list = useSavedTagPages(query);
  const removeTag = useTagRemover(list.reload);
  const {attempt, scanTag} = useTagScanner();
  const hasReader = useNfcAvailability() !== 'unsupported';
  const {rows} = list;
  const isCollectionEmpty = rows?.length === 0 && list.query === '';
  const openBackup = () => navigation.navigate(ROUTES.backup);

  function renderContent() {
    if (!rows) {
      return <LoadState {...list} />;
    }
    if (isCollectionEmpty) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title="还没有保存的标签"
          description={
            hasReader
              ? '扫描后点“保存”，随时回来查看'
              : '可以从其他手机的备份导入'
          }
          action={
            hasReader
              ? {label: '扫描', icon: 'nfc-variant', onPress: scanTag}
              : {label: '导入备份', onPress: openBackup}
          }
        />
      );
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="没有找到这个名称"
          description="换个关键词试试"
        />
      );
    }
    return (
      <FlatList
        // The results of a new query start from the top.
        key={list.query}
        data={rows}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={list.loadNextPage}
        renderItem={({item, index}) => (
          <SavedTagRow
            row={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onOpen={({id}) => navigation.navigate(ROUTES.savedDetail, {id})}
            onDelete={removeTag}
          />
        )}
      />
    );
  }

  return (
    <ScreenLayout isScrollable={false}>
      <HeaderMenu
        items={[
          {title: '备份与导入', icon: 'swap-vertical', onPress: openBackup},
        ]}
      />
      {(query !== '' || (rows && !isCollectionEmpty)) && (
        <SearchField label="搜索名称" text={query} onChangeText={setQuery} />
      )}
      {renderContent()}
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}
