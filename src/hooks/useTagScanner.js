import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../constants/routes';
import {createReadJob} from '../nfc/jobs';
import useScanSession from './useScanSession';

/** Returns an NFC session whose `scanTag` ends on the Scan Result screen. */
export default function useTagScanner() {
  const navigation = useNavigation();
  const session = useScanSession(scan =>
    navigation.navigate(ROUTES.scanResult, {scan}),
  );
  return {session, scanTag: () => session.startJob(createReadJob())};
}
