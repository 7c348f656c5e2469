import EmptyState from '../base/EmptyState';
import LoadState from '../base/LoadState';

/** Shown instead of a saved tag. `loaded` is the result of useSavedTag. */
export default function SavedTagLoadState({loaded}) {
  return loaded.data === null ? (
    <EmptyState
      icon="bookmark-off-outline"
      tone="neutral"
      title="这个标签已经删除"
      description="重新扫描后可以再次保存"
    />
  ) : (
    <LoadState {...loaded} />
  );
}
