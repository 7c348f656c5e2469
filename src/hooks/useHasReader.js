import useNfcAvailability from './useNfcAvailability';

/** Returns whether the phone has NFC, switched on or not. */
export default function useHasReader() {
  return useNfcAvailability() !== 'unsupported';
}
