import {createScan} from '../nfc/scan';
import useAttempt from './useAttempt';

/** Returns an NFC session for read jobs, which passes each scan to `onScan`. */
export default function useScanAttempt(onScan) {
  return useAttempt({
    onOutcome(outcome) {
      const scan = createScan(outcome);
      if (scan) {
        onScan(scan);
      }
      return Boolean(scan);
    },
  });
}
