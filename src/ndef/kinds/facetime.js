import {parseDialString} from '../phoneNumber';
import {createUriCodec} from '../uriRecord';
import {escapeRecipient, unescapeComponent} from '../uriSyntax';

const FACETIME_URI = /^facetime(-audio)?:\/*([^/?;]+)([\s\S]*)$/i;

function parseUri(uri) {
  const match = FACETIME_URI.exec(uri);
  if (!match) {
    return null;
  }
  const [, audioSuffix, recipient] = match;
  const handle = unescapeComponent(recipient);
  return {
    handle: parseDialString(handle) ?? handle,
    audioOnly: Boolean(audioSuffix),
  };
}

function formatUri({handle, audioOnly}) {
  const scheme = audioOnly ? 'facetime-audio' : 'facetime';
  return `${scheme}:${escapeRecipient(handle)}`;
}

function updateUri(uri, changes, data) {
  const [, , , remainder] = FACETIME_URI.exec(uri);
  return formatUri(data) + remainder;
}

export default createUriCodec({parseUri, formatUri, updateUri});
