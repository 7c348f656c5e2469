import {useSyncExternalStore} from 'react';
import useServices from './useServices';

/** Returns the current `{status, productId, expiresAt, isMember}`. */
export default function useMembership() {
  const {subscribe, getSnapshot, isMember} = useServices().membership;
  return {
    ...useSyncExternalStore(subscribe, getSnapshot),
    isMember: isMember(),
  };
}
