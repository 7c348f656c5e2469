import {useSyncExternalStore} from 'react';
import useServices from './useServices';

/** @returns {import('../billing').MembershipState} */
export default function useMembership() {
  const {subscribe, getState} = useServices().membership;
  return useSyncExternalStore(subscribe, getState);
}
