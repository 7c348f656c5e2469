import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {ROUTES} from '../constants/routes';
import useServices from './useServices';

/**
 * Returns `runAsMember(action)`, which returns the result of `action`. A non-member
 * gets the Paywall instead, and `action` runs on return if they became a member.
 */
export default function useMemberGate() {
  const navigation = useNavigation();
  const {membership} = useServices();
  const pendingActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (action && membership.isMember()) {
        action();
      }
    }, [membership]),
  );

  return function runAsMember(action) {
    if (membership.isMember()) {
      return action();
    }
    pendingActionRef.current = action;
    navigation.navigate(ROUTES.paywall);
  };
}
