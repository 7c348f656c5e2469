import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import useServices from './useServices';

const NO_PAGE = {rows: [], nextCursor: undefined};

/** Appends one page to `list`, and more until it has `minRowCount` rows. */
async function appendPages(savedTags, filter, list, minRowCount) {
  const rows = [...list.rows];
  let cursor = list.nextCursor;
  do {
    const page = await savedTags.listPage({...filter, cursor});
    rows.push(...page.savedTags);
    cursor = page.nextCursor;
  } while (cursor && rows.length < minRowCount);
  return {rows, nextCursor: cursor};
}

/**
 * Returns the SavedTags of a TagFilter as `rows`, a page at a time. `rows` is
 * undefined until the first page loads, and after an `error`. The result's
 * `filter` is the one that `rows` belong to. Filters are compared by identity.
 */
export default function useSavedTagPages(filter) {
  const {savedTags} = useServices().storage;
  const [list, setList] = useState({});
  const pendingRequestRef = useRef(null);
  const loadedListRef = useRef({});

  const loadRows = useCallback(
    async (startList, minRowCount) => {
      const request = appendPages(savedTags, filter, startList, minRowCount);
      pendingRequestRef.current = request;
      const result = await request.catch(error => ({error}));
      if (request === pendingRequestRef.current) {
        pendingRequestRef.current = null;
        loadedListRef.current = {...result, filter};
        setList(loadedListRef.current);
      }
    },
    [savedTags, filter],
  );

  // The same filter keeps its row count, and with it its scroll position.
  const reload = useCallback(() => {
    const {rows = [], filter: loadedFilter} = loadedListRef.current;
    return loadRows(NO_PAGE, loadedFilter === filter ? rows.length : 0);
  }, [loadRows, filter]);

  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload]),
  );

  function loadNextPage() {
    const loadedList = loadedListRef.current;
    if (loadedList.nextCursor && loadedList.filter === filter) {
      // While a reload is pending, the loaded rows may include a deleted one.
      const startList = pendingRequestRef.current ? NO_PAGE : loadedList;
      loadRows(startList, loadedList.rows.length + 1);
    }
  }

  return {...list, reload, loadNextPage};
}
