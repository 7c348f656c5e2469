import {useCallback} from 'react';
import useLoadedData from './useLoadedData';
import useServices from './useServices';

/** Loads a SavedTag as useLoadedData does. `data` is null when no tag has `id`. */
export default function useSavedTag(id) {
  const {savedTags} = useServices().storage;
  return useLoadedData(
    useCallback(async () => (id ? savedTags.get(id) : null), [savedTags, id]),
  );
}
