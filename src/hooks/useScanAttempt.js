import {createScan} from '../nfc/scan';
import useAttempt from './useAttempt';

/** Returns an attempt for read jobs, which passes each scan to `onScan`. */
export default function useScanAttempt(onScan) {
  return useAttempt({
    onSettle({result, error}) {
      const tagState = (result ?? error)?.tagState;
      if (tagState) {
        onScan(createScan(tagState));
      }
      return Boolean(tagState);
    },
  });
}
