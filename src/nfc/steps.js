/** The phases of an NFC session, in order. */
export const NFC_STEP = {
  WAITING: 'waiting',
  READING: 'reading',
  WRITING: 'writing',
  VERIFYING: 'verifying',
};
