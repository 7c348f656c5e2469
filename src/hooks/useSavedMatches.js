import {useCallback} from 'react';
import useLoadedData from './useLoadedData';
import useServices from './useServices';

/**
 * Returns `{matches, error, isLoading}`. `matches` holds the saved entries of
 * the tag of `snapshot`, the best first, and is empty until they are loaded.
 */
export default function useSavedMatches(snapshot) {
  const {savedTags} = useServices().storage;
  const {data, error} = useLoadedData(
    useCallback(
      async () => ({snapshot, matches: await savedTags.listMatches(snapshot)}),
      [savedTags, snapshot],
    ),
  );
  // The result for the previous scan stays loaded until this one's arrives.
  const isLoaded = data?.snapshot === snapshot;
  const matches = isLoaded ? data.matches : [];
  return {matches, error, isLoading: !isLoaded && !error};
}
