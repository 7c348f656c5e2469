import {useCallback} from 'react';
import useLoadedData from './useLoadedData';
import useServices from './useServices';

/** Loads the SavedTags of a TagSelection, as useLoadedData does. */
export default function useSelectedTags(selection) {
  const {savedTags} = useServices().storage;
  return useLoadedData(
    useCallback(() => savedTags.list(selection), [savedTags, selection]),
  );
}
