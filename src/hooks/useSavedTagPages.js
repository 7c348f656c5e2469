import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import useServices from './useServices';

const NO_PAGE = {rows: [], nextCursor: undefined};

/** Appends one page to `list`, and more until it has `minRowCount` rows. */
async function appendPages(savedTags, query, list, minRowCount) {
  const rows = [...list.rows];
  let cursor = list.nextCursor;
  do {
    const page = await savedTags.listPage({query, cursor});
    rows.push(...page.savedTags);
    cursor = page.nextCursor;
  } while (cursor && rows.length < minRowCount);
  return {rows, nextCursor: cursor};
}

/**
 * Returns the saved tags whose name contains `query`, a page at a time. `rows`
 * is undefined until the first page loads, and after an `error`.
 */
export default function useSavedTagPages(query) {
  const {savedTags} = useServices().storage;
  const [list, setList] = useState({});
  const pendingRequestRef = useRef(null);
  const loadedListRef = useRef({});

  const loadRows = useCallback(
    async (startList, minRowCount) => {
      const request = appendPages(savedTags, query, startList, minRowCount);
      pendingRequestRef.current = request;
      const result = await request.catch(error => ({error}));
      if (request === pendingRequestRef.current) {
        pendingRequestRef.current = null;
        loadedListRef.current = {...result, query};
        setList(loadedListRef.current);
      }
    },
    [savedTags, query],
  );

  // The same query keeps its row count, and with it its scroll position.
  const reload = useCallback(() => {
    const {rows = [], query: loadedQuery} = loadedListRef.current;
    return loadRows(NO_PAGE, loadedQuery === query ? rows.length : 0);
  }, [loadRows, query]);

  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload]),
  );

  function loadNextPage() {
    const loadedList = loadedListRef.current;
    if (loadedList.nextCursor && loadedList.query === query) {
      // While a reload is pending, the loaded rows may include a deleted one.
      const startList = pendingRequestRef.current ? NO_PAGE : loadedList;
      loadRows(startList, loadedList.rows.length + 1);
    }
  }

  return {...list, reload, loadNextPage};
}
