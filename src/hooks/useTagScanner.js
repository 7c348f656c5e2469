import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../constants/routes';
import {createReadJob} from '../nfc/jobs';
import useScanAttempt from './useScanAttempt';

/** Returns an attempt whose `scanTag` ends on the Scan Result screen. */
export default function useTagScanner() {
  const navigation = useNavigation();
  const attempt = useScanAttempt(scan =>
    navigation.navigate(ROUTES.scanResult, {scan}),
  );
  return {attempt, scanTag: () => attempt.startJob(createReadJob())};
}
