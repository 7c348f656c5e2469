import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import useServices from './useServices';

const NO_PAGE = {rows: [], nextCursor: undefined};

/**
 * Returns the saved tags whose name contains `query`, a page at a time. `rows`
 * is undefined until the first page loads, and after an `error`.
 */
export default function useSavedTagPages(query) {
  const {savedTags} = useServices().storage;
  const [list, setList] = useState({});
  const latestRequestRef = useRef(0);
  const rowCountRef = useRef(0);

  const loadRows = useCallback(
    async ({rows, nextCursor}, minRowCount) => {
      const request = ++latestRequestRef.current;
      let nextList = {rows, nextCursor};
      try {
        do {
          const page = await savedTags.listPage({
            query,
            cursor: nextList.nextCursor,
          });
          nextList = {...page, rows: [...nextList.rows, ...page.rows]};
        } while (nextList.nextCursor && nextList.rows.length < minRowCount);
      } catch (error) {
        nextList = {error};
      }
      if (request === latestRequestRef.current) {
        rowCountRef.current = nextList.rows?.length ?? 0;
        setList({...nextList, query});
      }
    },
    [savedTags, query],
  );

  // Fetches as many rows as were shown, so the list keeps its scroll position.
  const reload = useCallback(
    () => loadRows(NO_PAGE, rowCountRef.current),
    [loadRows],
  );

  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload]),
  );

  function loadNextPage() {
    if (list.nextCursor && list.query === query) {
      loadRows(list, 0);
    }
  }

  return {...list, reload, loadNextPage};
}
