// A "byte string" has one character for each byte. Lines stay in that form: a
// fold may split a multi-byte character, and each property has its own charset.
import {Buffer} from 'buffer';
import quotedPrintable from 'quoted-printable';
import {formatHex} from '../../utils/bytes';
import {decodeText, findCharset} from '../charset';

/**
 * @typedef {object} VcardProperty
 * @property {string} source The lines as written, as a byte string.
 * @property {string} group The prefix `item1.`, or ''.
 * @property {string} name In upper case; '' for a line that is not a property.
 * @property {string} parameters From the first `;`, or ''.
 * @property {string} rawValue The unfolded value, as a byte string.
 * @property {string} [charset]
 *
 * @typedef {object} Vcard
 * @property {VcardProperty[]} properties Every line before END:VCARD.
 * @property {string} trailer END:VCARD and whatever follows it.
 * @property {string} version
 * @property {string} lineBreak
 * @property {string} [charset] The charset of the record's media type.
 */

// [group.]name[;parameters]:value, where a quoted parameter may hold a colon.
const CONTENT_LINE =
  /^(?:\xef\xbb\xbf)?([\w-]+\.)?([\w-]+)(;(?:[^:"]|"[^"]*")*)?:(.*)$/;
const LINE_BREAK = /\r\n|\r|\n/;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const ENCODING_PARAMETER =
  /;(?:CHARSET=|ENCODING=|QUOTED-PRINTABLE|8BIT)[^;]*/gi;

/** Groups physical `lines` into logical ones, as `{sourceLines, segments}`. */
function unfoldLines(lines) {
  const logicalLines = [];
  let current;
  for (const line of lines) {
    if (current?.isQuotedPrintable && current.segments.at(-1).endsWith('=')) {
      current.segments.push(current.segments.pop().slice(0, -1), line);
    } else if (current?.segments[0] && /^[ \t]/.test(line)) {
      current.segments.push(line.slice(1));
    } else {
      const isQuotedPrintable = QUOTED_PRINTABLE.test(line);
      current = {sourceLines: [], segments: [line], isQuotedPrintable};
      logicalLines.push(current);
    }
    current.sourceLines.push(line);
  }
  return logicalLines;
}

/**
 * Parses the first vCard in `bytes`.
 *
 * @param {Uint8Array} bytes
 * @param {string} [charset] For properties that declare none.
 * @returns {Vcard}
 */
export function parseVcard(bytes, charset) {
  const source = Buffer.from(bytes).toString('latin1');
  const [body] = source.split(/^END:VCARD/im, 1);
  const lineBreak = LINE_BREAK.exec(body)?.[0] ?? '\r\n';
  const lines = body.split(LINE_BREAK);
  if (lines.at(-1) === '') {
    lines.pop();
  }
  const properties = unfoldLines(lines).map(({sourceLines, segments}) => {
    const [, group = '', name = '', parameters = '', rawValue = ''] =
      CONTENT_LINE.exec(segments.join('')) ?? [];
    return {
      source: sourceLines.join(lineBreak),
      group,
      name: name.toUpperCase(),
      parameters,
      rawValue,
      charset: findCharset(parameters) ?? charset,
    };
  });
  const version =
    properties
      .find(({name}) => name === 'VERSION')
      ?.rawValue.match(/\d\.\d/)?.[0] ?? '3.0';
  return {
    properties,
    trailer: source.slice(body.length),
    version,
    lineBreak,
    charset,
  };
}

/** Returns the bytes of `card`, whose properties need only their `source`. */
export function encodeVcard({properties, trailer, lineBreak}) {
  const lines = properties.map(({source}) => source + lineBreak);
  return Buffer.from(lines.join('') + trailer, 'latin1');
}

export function decodeByteString(byteString, charset) {
  return /[\x80-\xff]/.test(byteString)
    ? decodeText(Buffer.from(byteString, 'latin1'), charset)
    : byteString;
}

/** Returns the value of `property` with its backslash escapes. */
function decodeValue({parameters, rawValue, charset}) {
  const byteString = QUOTED_PRINTABLE.test(parameters)
    ? quotedPrintable.decode(rawValue)
    : rawValue;
  return decodeByteString(byteString, charset).replace(/\r\n?/g, '\n');
}

function unescapeText(text) {
  return text
    .replace(/\\([\\,;:n])/gi, (escape, character) =>
      character.toLowerCase() === 'n' ? '\n' : character,
    )
    .trim();
}

/** Returns the value of `property`, or '' when it is undefined. */
export function getText(property) {
  return property ? unescapeText(decodeValue(property)) : '';
}

/** Returns the `;`-separated components of a structured value, such as N. */
export function getComponents(property) {
  const value = property ? decodeValue(property) : '';
  return Array.from(
    `${value} ;`.matchAll(/((?:\\[\\;]|[^;])*);/g),
    ([, component]) => unescapeText(component),
  );
}

/** Escapes a value that is not text, such as a URL. */
export function escapeBackslashes(value) {
  return value.replace(/\\/g, '\\\\');
}

export function escapeText(text) {
  return text.replace(/[\\,;]/g, '\\$&');
}

function encodeQuotedPrintable(byteString) {
  return byteString.replace(
    /[^ -<>-~]/g,
    character => `=${formatHex([character.charCodeAt(0)])}`,
  );
}

/**
 * Returns the line of a property with `value`, in UTF-8, as a byte string.
 *
 * @param {{version: string, charset?: string}} card
 * @param {{group?: string, name: string, parameters?: string}} property
 * @param {string} value Escaped, except for its line breaks.
 * @returns {string}
 */
export function formatProperty(
  card,
  {group = '', name, parameters = ''},
  value,
) {
  // Version 2.1 defaults to ASCII and has no escape for a line break.
  const isLegacy = card.version === '2.1';
  const lines = Buffer.from(value).toString('latin1').split(LINE_BREAK);
  const isCharsetRequired =
    (isLegacy || card.charset) && /[^\0-\x7f]/.test(value);
  const head =
    group +
    name +
    parameters.replace(ENCODING_PARAMETER, '') +
    (isCharsetRequired ? ';CHARSET=UTF-8' : '');
  return isLegacy && lines.length > 1
    ? `${head};ENCODING=QUOTED-PRINTABLE:${encodeQuotedPrintable(lines.join('\r\n'))}`
    : `${head}:${lines.join('\\n')}`;
}

/** Returns the line of `property` as text, whatever its charset and encoding. */
export function convertToUtf8({version}, property) {
  return decodeByteString(
    formatProperty({version}, property, decodeValue(property)),
  );
}
