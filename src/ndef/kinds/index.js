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
 * Each codec has:
 * - `decode(rawRecord, uri)`: `data`, or null when the record is not its kind.
 *   `uri` is '' unless the record holds one. May throw `malformed`.
 * - `encode(data)`: a raw record.
 * - `getShareText(record)`, and `formatUri(data)` when the kind is a URI.
 *
 * Decoding tries them in order, so `url`, which accepts any scheme, is last.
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
