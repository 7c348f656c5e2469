import {useSyncExternalStore} from 'react';
import useServices from './useServices';

/** @returns {import('../billing').MembershipSnapshot} */
export default function useMembership() {
  const {subscribe, getSnapshot} = useServices().membership;
  return useSyncExternalStore(subscribe, getSnapshot);
}
