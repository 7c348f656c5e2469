/**
 * Returns a tag that phones reach only through their NDEF calls. `family` is
 * 'iso7816', 'iso15693' or 'mifareClassic'; `ndefState` is 'formatted',
 * 'formattable' or 'absent'. `transformBytes` alters what a write stores.
 */
export function createNdefTag({
  family,
  uid,
  capacity,
  messageBytes = [],
  ndefState = 'formatted',
  isReadOnly = false,
  isLockRefused = false,
  transformBytes = bytes => bytes,
}) {
  let storedBytes = Uint8Array.from(messageBytes);

  function writeMessage(bytes) {
    storedBytes = Uint8Array.from(transformBytes(bytes));
  }

  return {
    family,
    uid,
    activate() {},
    deselect() {},
    executeCommand: () => null,
    hasNdef: () => ndefState === 'formatted',
    isFormattable: () => ndefState === 'formattable',
    isReadOnly: () => isReadOnly,
    getCapacity: () => capacity,
    getMessageBytes: () => storedBytes,
    writeMessage,
    format(bytes) {
      ndefState = 'formatted';
      writeMessage(bytes);
    },
    makeReadOnly() {
      isReadOnly = !isLockRefused;
      return isReadOnly;
    },
  };
}
