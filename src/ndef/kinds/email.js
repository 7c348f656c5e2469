import {omitEmptyFields} from '../optionalFields';
import {createUriCodec} from '../uriRecord';
import {
  escapeComponent,
  escapeRecipient,
  getQueryValue,
  unescapeComponent,
} from '../uriSyntax';

function parseUri(uri) {
  const match = /^mailto:\/*([^?]*)\??([\s\S]*)$/i.exec(uri);
  if (!match) {
    return null;
  }
  const [, address, query] = match;
  const addresses = [unescapeComponent(address), getQueryValue(query, 'to')];
  return {
    to: addresses.filter(Boolean).join(','),
    ...omitEmptyFields({
      subject: getQueryValue(query, 'subject'),
      body: getQueryValue(query, 'body').replace(/\r\n/g, '\n'),
    }),
  };
}

function formatUri({to, subject, body}) {
  // RFC 6068 requires CRLF line breaks in the body.
  const fields = {subject, body: body?.replace(/\r?\n/g, '\r\n')};
  const query = Object.entries(omitEmptyFields(fields))
    .map(([name, value]) => `${name}=${escapeComponent(value)}`)
    .join('&');
  return `mailto:${escapeRecipient(to)}${query && `?${query}`}`;
}

export default createUriCodec({parseUri, formatUri});
