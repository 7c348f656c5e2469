import {createScan} from '../nfc/scan';
import useNfcSession from './useNfcSession';

/** Returns an NFC session for read jobs, which passes each scan to `onScan`. */
export default function useScanSession(onScan) {
  return useNfcSession({
    onOutcome(outcome) {
      const scan = createScan(outcome);
      if (scan) {
        onScan(scan);
      }
      return Boolean(scan);
    },
  });
}
