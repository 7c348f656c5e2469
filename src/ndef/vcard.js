import {Buffer} from 'buffer';
import quotedPrintable from 'quoted-printable';
import {createError} from '../utils/errors';
import {decodeUtf8} from './utf8';

// [group.]name[;parameters]:value, where a quoted parameter may hold a colon.
const CONTENT_LINE = /^(?:[\w-]+\.)?([\w-]+)(;(?:[^:"]|"[^"]*")*)?:(.*)$/;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const UTF8_BOM = /^\xef\xbb\xbf/;

function unfoldLines(source) {
  const lines = [];
  for (const line of source.split(/\r\n|\r|\n/)) {
    const previousLine = lines[lines.length - 1] ?? '';
    if (previousLine.endsWith('=') && QUOTED_PRINTABLE.test(previousLine)) {
      lines.push(lines.pop().slice(0, -1) + line);
    } else if (previousLine && /^[ \t]/.test(line)) {
      lines.push(lines.pop() + line.slice(1));
    } else {
      lines.push(line);
    }
  }
  return lines;
}

/**
 * Returns the `{name, parameters, rawValue}` properties of the first vCard in
 * `bytes`. Values stay as one character a byte: a fold may split a multi-byte
 * character, and each property declares its own character set.
 */
export function parseVcard(bytes) {
  const source = Buffer.from(bytes).toString('latin1').replace(UTF8_BOM, '');
  const [firstCard] = source.split(/^END:VCARD/im);
  return unfoldLines(firstCard)
    .map(line => CONTENT_LINE.exec(line))
    .filter(Boolean)
    .map(([, name, parameters = '', rawValue]) => ({
      name: name.toUpperCase(),
      parameters: parameters.toUpperCase(),
      rawValue,
    }));
}

function decodeValue({name, parameters, rawValue}) {
  const byteString = QUOTED_PRINTABLE.test(parameters)
    ? quotedPrintable.decode(rawValue)
    : rawValue;
  const charset = /CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? 'UTF-8';
  if (/^UTF-?8$/.test(charset)) {
    return decodeUtf8(Buffer.from(byteString, 'latin1'));
  }
  if (charset === 'ISO-8859-1' || !/[\x80-\xff]/.test(byteString)) {
    return byteString;
  }
  throw createError('malformed', `vCard ${name} has an unsupported CHARSET`);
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
  return `${value};`
    .match(/(?:\\[\\;]|[^;])*(?:;|$)/g)
    .map(component => unescapeText(component.replace(/;$/, '')));
}

/** Escapes only what would end the line, for values that are not text. */
export function escapeLine(value) {
  return value.replace(/\\/g, '\\\\').replace(/\r\n|\r|\n/g, '\\n');
}

export function escapeText(text) {
  return escapeLine(text).replace(/[,;]/g, '\\$&');
}
