import AppButton from '../components/base/AppButton';
import EmptyState from '../components/base/EmptyState';
import LoadState from '../components/base/LoadState';
import ScreenLayout from '../components/base/ScreenLayout';
import SearchField from '../components/form/SearchField';
import HeaderAction from '../components/header/HeaderAction';
import HeaderMenu from '../components/header/HeaderMenu';
import LibraryFooter from '../components/library/LibraryFooter';
import SaveConfirmation from '../components/library/SaveConfirmation';
import SavedTagList from '../components/library/SavedTagList';
import ScopeChips from '../components/library/ScopeChips';
import NfcSheet from '../components/nfc/NfcSheet';
import {ROUTES} from '../constants/routes';
import useHasReader from '../hooks/useHasReader';
import useLibrary from '../hooks/useLibrary';
import useRowSelection from '../hooks/useRowSelection';
import useSavedTag from '../hooks/useSavedTag';
import useTagRemover from '../hooks/useTagRemover';
import useTagScanner from '../hooks/useTagScanner';

/** `route.params.savedId` is the tag that was just saved, if any. */
export default function SavedListScreen({navigation, route}) {
  const library = useLibrary();
  const selection = useRowSelection();
  const lastSaved = useSavedTag(route.params?.savedId);
  const {removeTag} = useTagRemover(reloadAll);
  const {attempt, scanTag} = useTagScanner();
  const hasReader = useHasReader();
  const {summary, pages, filter, error} = library;
  const isLoaded = Boolean(summary && pages.rows);
  const isEmpty = isLoaded && summary.count === 0;
  const backupAction = {
    title: '备份与导入',
    icon: 'swap-vertical',
    color: 'slate',
    onPress: () => navigation.navigate(ROUTES.backup),
  };

  function reloadAll() {
    return Promise.all([library.reload(), lastSaved.reload()]);
  }

  function closeConfirmation() {
    navigation.setParams({savedId: undefined});
  }

  function renderFooter() {
    if (lastSaved.data && !selection.isActive) {
      return (
        <SaveConfirmation
          savedTag={lastSaved.data}
          onChanged={reloadAll}
          onClose={closeConfirmation}
        />
      );
    }
    return (
      <LibraryFooter
        library={{...library, reload: reloadAll}}
        selection={selection}
        backupAction={backupAction}
      />
    );
  }

  function renderEmptyState() {
    return (
      <ScreenLayout>
        <HeaderMenu items={[backupAction]} />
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
              : {label: '导入备份', onPress: backupAction.onPress}
          }
        />
      </ScreenLayout>
    );
  }

  function renderList() {
    return (
      <ScreenLayout isScrollable={false} footer={renderFooter()}>
        <HeaderAction>
          <AppButton
            variant="link"
            label={selection.isActive ? '完成' : '选择'}
            onPress={
              selection.isActive
                ? selection.endSelection
                : selection.startSelection
            }
          />
        </HeaderAction>
        <SearchField
          label="搜索名称、内容、备注或序列号"
          text={filter.query}
          onChangeText={library.setQuery}
        />
        <ScopeChips library={library} />
        <SavedTagList
          pages={pages}
          selection={selection}
          onOpen={({id}) => navigation.navigate(ROUTES.savedDetail, {id})}
          onDelete={removeTag}
        />
      </ScreenLayout>
    );
  }

  return (
    <>
      {!isLoaded && <LoadState error={error} reload={reloadAll} />}
      {isEmpty && renderEmptyState()}
      {isLoaded && !isEmpty && renderList()}
      <NfcSheet attempt={attempt} />
    </>
  );
}
