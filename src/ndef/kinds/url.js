import {encodeUriRecord} from '../uriRecord';
import {escapeComponent} from '../uriSyntax';

// Browsers drop control characters, so the URL shown would not be the one opened.
const CONTROL_CHARACTER = /[^ -~\xa0-\uffff]/;
const ILLEGAL_IN_URI = /[^\w.~:/?#[\]@!$&'()*+,;=%-]+|%(?![\da-f]{2})/gi;

function decode(rawRecord, uri) {
  return uri && !CONTROL_CHARACTER.test(uri) ? {url: uri} : null;
}

function formatUri({url}) {
  // An escaped backslash would no longer end the authority, changing the host.
  return url
    .replace(/^[^?#]*/, beforeQuery => beforeQuery.replace(/\\/g, '/'))
    .replace(ILLEGAL_IN_URI, escapeComponent);
}

export default {
  decode,
  encode: ({url}) => encodeUriRecord(url),
  getShareText: ({data}) => data.url,
  formatUri,
};
