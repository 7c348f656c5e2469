import {useCallback, useMemo, useState} from 'react';
import useLoadedData from './useLoadedData';
import useSavedTagPages from './useSavedTagPages';
import useServices from './useServices';

/**
 * What the Saved list shows.
 *
 * @typedef {object} Library
 * @property {import('../storage/savedTags').LibrarySummary} [summary]
 * @property {import('../storage/groups').TagGroup[]} groups
 * @property {import('../storage/groups').TagGroup} [group] That of `filter`.
 * @property {import('../storage/savedTagPages').TagFilter} filter
 * @property {ReturnType<typeof useSavedTagPages>} pages
 * @property {Error} [error]
 * @property {(query: string) => void} setQuery
 * @property {(scope: {groupId?: string, needsAttention?: boolean}) => void} setScope
 * @property {() => Promise<import('../storage/savedTagQueries').TagSelection>} getListedSelection
 * @property {() => Promise<unknown>} reload
 */

/** @returns {Library} */
export default function useLibrary() {
  const {storage} = useServices();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState({});
  const overview = useLoadedData(
    useCallback(
      async () => ({
        summary: await storage.savedTags.getSummary(),
        groups: await storage.groups.list(),
      }),
      [storage],
    ),
  );
  const {summary, groups = []} = overview.data ?? {};

  // A scope whose chip has disappeared falls back to all tags.
  const group = groups.find(({id}) => id === scope.groupId);
  const groupId = group?.id;
  const needsAttention = Boolean(
    scope.needsAttention && summary?.attentionCount,
  );
  const filter = useMemo(
    () => ({query, groupId, needsAttention}),
    [query, groupId, needsAttention],
  );
  const pages = useSavedTagPages(filter);

  /** Resolves to the TagSelection of every tag that `filter` lists. */
  async function getListedSelection() {
    if (query.trim() !== '' || needsAttention) {
      return {ids: await storage.savedTags.listIds(filter)};
    }
    return groupId ? {groupId} : {};
  }

  return {
    summary,
    groups,
    group,
    filter,
    pages,
    error: overview.error ?? pages.error,
    setQuery,
    setScope,
    getListedSelection,
    reload: () => Promise.all([overview.reload(), pages.reload()]),
  };
}
