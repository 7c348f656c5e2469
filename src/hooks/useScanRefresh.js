import {CommonActions, useNavigation} from '@react-navigation/native';
import {ROUTES} from '../constants/routes';
import {createScan} from '../nfc/scan';

/**
 * Returns `refreshScan(tagState)`. It updates a Scan Result of the same UID
 * anywhere in the stack, whose old content could otherwise be saved or edited.
 */
export default function useScanRefresh() {
  const navigation = useNavigation();

  return function refreshScan(tagState) {
    const {uid} = tagState;
    for (const {key, name, params} of navigation.getState().routes) {
      if (
        uid &&
        name === ROUTES.scanResult &&
        params.scan.snapshot.uid === uid
      ) {
        const action = CommonActions.setParams({scan: createScan(tagState)});
        navigation.dispatch({...action, source: key});
      }
    }
  };
}
