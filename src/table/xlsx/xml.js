import {Parser} from 'saxen';
import {processSlices} from '../chunks';

const CDATA_OR_COMMENT = /<!\[CDATA\[([^]*?)\]\]>|<!--[^]*?-->/g;
const LONG_REFERENCE = /&#(\d{5,7}|x[\da-f]{5,6});/gi;

/**
 * Rewrites the valid XML that read-excel-file misreads without an error. It
 * keeps CRLF, drops CDATA sections and the text before a comment, truncates
 * `&#128512;` to 16 bits, and ignores a `date1904` that is not "1".
 */
export function normalizeXml(xml) {
  return xml
    .replaceAll('\r\n', '\n')
    .replace(CDATA_OR_COMMENT, (_, text = '') =>
      text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    )
    .replace(LONG_REFERENCE, (reference, digits) => {
      const codePoint = Number(`0${digits}`);
      return codePoint > 0xffff ? String.fromCodePoint(codePoint) : reference;
    })
    .replace(/(<workbookPr [^>]*date1904=)"true"/, '$1"1"');
}

function removePrefix(name) {
  return name.slice(name.indexOf(':') + 1);
}

/**
 * Calls `handlers[name](attributes)` for each element that has a handler, and
 * `onText(text, name)` for the text of a leaf element. Names have no prefix.
 */
export async function scanXml(xml, handlers, {onText, onProgress} = {}) {
  const parser = new Parser();
  let openName = null;
  parser.on('openTag', (name, getAttributes, decodeEntities) => {
    openName = removePrefix(name);
    if (Object.hasOwn(handlers, openName)) {
      const attributes = {};
      for (const [key, value] of Object.entries(getAttributes())) {
        attributes[removePrefix(key)] = decodeEntities(value);
      }
      handlers[openName](attributes);
    }
  });
  parser.on('closeTag', () => {
    openName = null;
  });
  parser.on('text', text => onText?.(text, openName));
  await processSlices(xml, chunk => parser.write(chunk), onProgress);
}
