import {parseDialString} from '../phoneNumber';
import {createUriCodec} from '../uriRecord';
import {
  escapeRecipient,
  getQueryValues,
  setQueryValue,
  unescapeComponent,
} from '../uriSyntax';

// The body follows `?` (RFC 5724), `&` or `;` (iOS), or `:` (QR generators).
const SMS_URI = /^(sms(?:to)?:\/*)([^?&;:]*)([\s\S]*)$/i;
const BEFORE_BODY = /^.*?[?&;](?=body=)/i;

/** Splits what follows the recipients after the delimiter that starts the body. */
function splitRemainder(remainder) {
  const prefix = BEFORE_BODY.exec(remainder)?.[0];
  return prefix
    ? {prefix, query: remainder.slice(prefix.length)}
    : {prefix: remainder + (remainder.includes('?') ? '&' : '?'), query: ''};
}

function parseUri(uri) {
  const match = SMS_URI.exec(uri);
  if (!match) {
    return null;
  }
  const [, , recipients, remainder] = match;
  const number = recipients && parseDialString(unescapeComponent(recipients));
  const [body = ''] = remainder.startsWith(':')
    ? [remainder.slice(1)]
    : getQueryValues(splitRemainder(remainder).query, 'body');
  return number === null ? null : {number, body};
}

function setBody(remainder, body) {
  const {prefix, query} = splitRemainder(remainder);
  const newQuery = setQueryValue(query, 'body', body);
  return newQuery ? prefix + newQuery : prefix.slice(0, -1);
}

function formatUri({number, body}) {
  return `sms:${escapeRecipient(number)}${setBody('', body)}`;
}

function updateUri(uri, changes, data) {
  const [, scheme, recipients, remainder] = SMS_URI.exec(uri);
  if ('body' in changes && remainder.startsWith(':')) {
    // That form has no escapes and no other parameters.
    return formatUri(data);
  }
  return (
    scheme +
    ('number' in changes ? escapeRecipient(data.number) : recipients) +
    ('body' in changes ? setBody(remainder, data.body) : remainder)
  );
}

export default createUriCodec({parseUri, formatUri, updateUri});
