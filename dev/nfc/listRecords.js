import {splitRecords} from '../../src/ndef/framing';

/** Returns the records of a tag as both systems list them, or null if damaged. */
export function listRecords(simulatedTag) {
  try {
    return splitRecords(simulatedTag.getMessageBytes()).map(record => ({
      tnf: record.tnf,
      type: [...record.type],
      id: [...record.id],
      payload: [...record.payload],
    }));
  } catch {
    return null;
  }
}
