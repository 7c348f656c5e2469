/** The phases of one contact with a tag, in order. */
export const NFC_STEP = {
  // iOS only: the previous system sheet has just closed.
  STARTING: 'starting',
  WAITING: 'waiting',
  READING: 'reading',
  WRITING: 'writing',
  VERIFYING: 'verifying',
};
