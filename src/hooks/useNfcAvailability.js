import {useEffect, useState} from 'react';
import {ignoreError} from '../utils/errors';
import useServices from './useServices';

/** Returns 'available', 'unsupported' or 'disabled'. */
export default function useNfcAvailability() {
  const {nfc} = useServices();
  const [availability, setAvailability] = useState('available');

  useEffect(() => {
    // Android rejects without an activity; the watcher fires on foreground.
    nfc.getAvailability().then(setAvailability, ignoreError);
    return nfc.watchAvailability(setAvailability);
  }, [nfc]);

  return availability;
}
