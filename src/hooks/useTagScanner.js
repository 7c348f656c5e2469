import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../constants/routes';
import {createReadJob} from '../nfc/jobs';
import {createScan} from '../nfc/scan';
import useNfcSession from './useNfcSession';

/** Returns an NFC session whose `scanTag` ends on the Scan Result screen. */
export default function useTagScanner() {
  const navigation = useNavigation();
  const session = useNfcSession({
    onOutcome(outcome) {
      const scan = createScan(outcome);
      if (scan) {
        navigation.navigate(ROUTES.scanResult, {scan});
      }
      return Boolean(scan);
    },
  });
  return {session, scanTag: () => session.startJob(createReadJob())};
}
