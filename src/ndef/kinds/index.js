import androidApp from './androidApp';
import bluetooth from './bluetooth';
import contact from './contact';
import email from './email';
import facetime from './facetime';
import phone from './phone';
import sms from './sms';
import text from './text';
import url from './url';
import wifi from './wifi';

/**
 * @typedef {object} Codec
 * @property {(rawRecord: object, uri: string) => object | null} decode Returns
 *   `data`, or null when the record is another kind. `uri` is '' unless the
 *   record holds one. May throw `malformed`.
 * @property {(data: object) => object} encode Returns a raw record.
 * @property {(rawRecord: object, changes: object, data: object) => object} update
 *   Returns the raw fields that differ after `changes`, and `droppedProperties`
 *   if it cannot keep some. `changes` has '' for a removed field, and `data` is
 *   the record's data with `changes` applied.
 * @property {(record: object) => string | null} getShareText
 * @property {(data: object) => string} [formatUri] For a kind that is a URI.
 * @property {(data: object, storedData: object) => object} [getAppOnlyData]
 *   Returns the fields of `storedData` that the tag format cannot hold.
 */

/**
 * Decoding tries the codecs in order, so `url`, which accepts any scheme, is last.
 *
 * @type {Object<string, Codec>}
 */
export const CODECS = {
  text,
  contact,
  wifi,
  bluetooth,
  androidApp,
  phone,
  sms,
  email,
  facetime,
  url,
};
