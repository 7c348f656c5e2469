import {useCallback} from 'react';
import useLoadedData from './useLoadedData';
import useServices from './useServices';

/**
 * Returns `{matches, error, reload}`. `matches` holds the saved entries of the
 * tag of `snapshot`, the best first, and is empty until they are loaded.
 */
export default function useSavedMatches(snapshot) {
  const {savedTags} = useServices().storage;
  const {data, error, reload} = useLoadedData(
    useCallback(
      async () => ({snapshot, matches: await savedTags.listMatches(snapshot)}),
      [savedTags, snapshot],
    ),
  );
  // The result for the previous scan stays loaded until this one's arrives.
  const matches = data?.snapshot === snapshot ? data.matches : [];
  return {matches, error, reload};
}
