import {omitEmptyFields} from '../optionalFields';
import {createUriCodec} from '../uriRecord';
import {
  escapeRecipient,
  getQueryValues,
  setQueryValue,
  unescapeComponent,
} from '../uriSyntax';

const MAILTO_URI = /^mailto:\/*([^?]*)\??([\s\S]*)$/i;
const QUERY_FIELD_NAMES = ['cc', 'bcc', 'subject', 'body'];

function joinAddresses(addresses) {
  return addresses.filter(Boolean).join(',');
}

function parseUri(uri) {
  const match = MAILTO_URI.exec(uri);
  if (!match) {
    return null;
  }
  const [, address, query] = match;
  const getValues = name => getQueryValues(query, name);
  return {
    to: joinAddresses([unescapeComponent(address), ...getValues('to')]),
    ...omitEmptyFields({
      cc: joinAddresses(getValues('cc')),
      bcc: joinAddresses(getValues('bcc')),
      subject: getValues('subject')[0],
      body: getValues('body')[0]?.replace(/\r\n/g, '\n'),
    }),
  };
}

function updateUri(uri, changes) {
  let [, address, query] = MAILTO_URI.exec(uri);
  if ('to' in changes) {
    address = escapeRecipient(changes.to);
    query = setQueryValue(query, 'to', '');
  }
  // RFC 6068 requires CRLF line breaks in the body.
  const values = {...changes, body: changes.body?.replace(/\r?\n/g, '\r\n')};
  for (const name of QUERY_FIELD_NAMES.filter(key => key in changes)) {
    query = setQueryValue(query, name, values[name]);
  }
  return `mailto:${address}${query && `?${query}`}`;
}

function formatUri(data) {
  return updateUri('mailto:', data);
}

export default createUriCodec({parseUri, formatUri, updateUri});
