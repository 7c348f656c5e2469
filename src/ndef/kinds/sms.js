import {parsePhoneNumber} from '../phoneNumber';
import {createUriCodec} from '../uriRecord';
import {escapeComponent, escapeRecipient, getQueryValue} from '../uriSyntax';

// The body follows `?` (RFC 5724), `&` or `;` (iOS), or `:` (QR generators).
const SMS_URI = /^sms(?:to)?:\/*([^?&;:]*)([\s\S]*)$/i;

function parseUri(uri) {
  const match = SMS_URI.exec(uri);
  if (!match) {
    return null;
  }
  const [, recipients, remainder] = match;
  const number = recipients && parsePhoneNumber(recipients);
  const body = remainder.startsWith(':')
    ? remainder.slice(1)
    : getQueryValue(remainder.replace(/^.*?[?&;](?=body=)/i, ''), 'body');
  return number === null ? null : {number, body};
}

function formatUri({number, body}) {
  const query = body ? `?body=${escapeComponent(body)}` : '';
  return `sms:${escapeRecipient(number)}${query}`;
}

export default createUriCodec({parseUri, formatUri});
