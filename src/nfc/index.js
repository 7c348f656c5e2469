import {createAvailability} from './availability';
import {createSessionOpener} from './session';

export {NFC_STEP} from './steps';
export {NTAG_CAPACITIES, findSmallestChip, getWriteLimit} from './type2';

/**
 * Returns the app's NFC service; create it once. `nfcLibrary` is the module
 * namespace of react-native-nfc-manager. See docs/tags.md.
 */
export function createNfc(libraries) {
  const availability = createAvailability(libraries);
  return {
    ...availability,
    openSession: createSessionOpener({...libraries, ...availability}),
    /** Opens Android's NFC settings. iOS has no switch, so is never disabled. */
    openSettings: () => libraries.nfcLibrary.default.goToNfcSetting(),
  };
}
