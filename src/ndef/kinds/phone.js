import {parsePhoneNumber} from '../phoneNumber';
import {createUriCodec} from '../uriRecord';
import {escapeRecipient} from '../uriSyntax';

function parseUri(uri) {
  const match = /^tel:\/*(.*)$/i.exec(uri);
  const number = match && parsePhoneNumber(match[1]);
  return number ? {number} : null;
}

function formatUri({number}) {
  return `tel:${escapeRecipient(number)}`;
}

export default createUriCodec({parseUri, formatUri});
