import {hasControlCharacter, resolveLink} from '../linkPolicy';
import {createUriCodec} from '../uriRecord';
import {escapeComponent} from '../uriSyntax';

const ILLEGAL_IN_URI = /[^\w.~:/?#[\]@!$&'()*+,;=%-]+|%(?![\da-f]{2})/gi;

function parseUri(uri) {
  // With a control character, the URL shown would not be the one opened.
  return uri && !hasControlCharacter(uri) ? {url: uri} : null;
}

function formatEscapedUri({url}) {
  // An escaped backslash would no longer end the authority, changing the host.
  return resolveLink(url)
    .replace(/^[^?#]*/, beforeQuery => beforeQuery.replace(/\\/g, '/'))
    .replace(ILLEGAL_IN_URI, escapeComponent);
}

// A tag and a QR code hold the URL as written. Only opening it needs escapes.
export default {
  ...createUriCodec({
    parseUri,
    formatUri: ({url}) => url,
    updateUri: (uri, {url}) => url,
  }),
  formatUri: formatEscapedUri,
};
