import {formatTelUri, parseTelUri, updateTelUri} from '../phoneNumber';
import {createUriCodec} from '../uriRecord';

export default createUriCodec({
  parseUri: parseTelUri,
  formatUri: formatTelUri,
  updateUri: (uri, changes, data) => updateTelUri(uri, data),
});
