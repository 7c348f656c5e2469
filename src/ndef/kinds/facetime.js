import {parsePhoneNumber} from '../phoneNumber';
import {createUriCodec} from '../uriRecord';
import {escapeRecipient, unescapeComponent} from '../uriSyntax';

function parseUri(uri) {
  const match = /^facetime(-audio)?:\/*([^/?]+)/i.exec(uri);
  if (!match) {
    return null;
  }
  const [, audioSuffix, recipient] = match;
  return {
    handle: parsePhoneNumber(recipient) ?? unescapeComponent(recipient),
    audioOnly: Boolean(audioSuffix),
  };
}

function formatUri({handle, audioOnly}) {
  const scheme = audioOnly ? 'facetime-audio' : 'facetime';
  return `${scheme}:${escapeRecipient(handle)}`;
}

export default createUriCodec({parseUri, formatUri});
