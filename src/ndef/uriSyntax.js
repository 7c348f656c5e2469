import {Buffer} from 'buffer';
import {parseHex} from '../utils/bytes';
import {isUtf8} from './utf8';

// Browsers accept any run of slashes and backslashes after these schemes.
const WEB_AUTHORITY = /^(\s*(?:https?|ftp|wss?):[/\\]*)([^/\\?#]*)/i;
const GENERIC_AUTHORITY = /^([^:]*:\/\/)([^/\\?#]*)/;

/**
 * Returns the lower-case `scheme` of `url`, and `url` cut around its host:
 * `prefix + host + suffix` is `url`. A missing scheme or host is ''.
 */
export function splitUrl(url) {
  const scheme = /^\s*([a-z][a-z\d+.-]*):/i.exec(url)?.[1].toLowerCase() ?? '';
  const match = WEB_AUTHORITY.exec(url) ?? GENERIC_AUTHORITY.exec(url);
  if (!scheme || !match) {
    return {scheme, prefix: url, host: '', suffix: ''};
  }
  const [, schemePart, authority] = match;
  const hostIndex = authority.lastIndexOf('@') + 1;
  const [host] = /^\[[^\]]*\]|^[^:]*/.exec(authority.slice(hostIndex));
  const prefix = schemePart + authority.slice(0, hostIndex);
  return {scheme, prefix, host, suffix: url.slice(prefix.length + host.length)};
}

/** Percent-encodes every character that has a meaning in a URI. */
export function escapeComponent(text) {
  // The UTF-8 round trip replaces lone surrogates, which would throw.
  return encodeURIComponent(Buffer.from(text).toString());
}

/** Percent-encodes a number or address, keeping its own punctuation. */
export function escapeRecipient(recipient) {
  return recipient.replace(/[^+@,]+/g, escapeComponent);
}

/** Decodes percent escapes. `+`, a stray `%` and non-UTF-8 escapes stay. */
export function unescapeComponent(text) {
  return text.replace(/(?:%[\da-f]{2})+/gi, escapes => {
    const bytes = parseHex(escapes.replace(/%/g, ''));
    return isUtf8(bytes) ? Buffer.from(bytes).toString() : escapes;
  });
}

/** Returns the first value of parameter `name` in `query`, or ''. */
export function getQueryValue(query, name) {
  // Some writers do not escape text, so `&` separates only before `name=`.
  const parameter = query
    .split(/&(?=[\w-]+=)/)
    .find(candidate => candidate.toLowerCase().startsWith(`${name}=`));
  return parameter ? unescapeComponent(parameter.slice(name.length + 1)) : '';
}
