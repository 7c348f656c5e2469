import {useSyncExternalStore} from 'react';
import useLoadedData from './useLoadedData';
import useServices from './useServices';

/**
 * Returns the BatchState of the active batch. `batch` is null when there
 * is none, and undefined while it loads or after an `error`.
 */
export default function useBatch() {
  const {batches} = useServices();
  const {error, reload} = useLoadedData(batches.load);
  const state = useSyncExternalStore(batches.subscribe, batches.getState);
  return {...state, error, reload};
}
