import {Buffer} from 'buffer';
import {parseHex} from '../utils/bytes';
import {isUtf8} from './utf8';

// Browsers accept any run of slashes and backslashes after these schemes.
const WEB_AUTHORITY = /^(\s*(?:https?|ftp|wss?):[/\\]*)([^/\\?#]*)/i;
const GENERIC_AUTHORITY = /^([^:]*:\/\/)([^/\\?#]*)/;

/**
 * Returns the lower-case `scheme` of `url`, and `url` split around its host:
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

/**
 * Returns the form of `url` for comparisons: a lower-case scheme and, for
 * http(s), a lower-case host and no `/` as the whole path.
 */
export function normalizeUrl(url) {
  const {scheme, prefix, host, suffix} = splitUrl(url);
  const start = scheme + prefix.slice(scheme.length);
  return /^https?$/.test(scheme)
    ? start + host.toLowerCase() + suffix.replace(/^\/(?=[?#]|$)/, '')
    : start + host + suffix;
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

function splitQuery(query) {
  // Some writers do not escape text, so `&` separates only before `name=`.
  return query.split(/&(?=[\w-]+=)/).filter(Boolean);
}

function hasName(parameter, name) {
  return parameter.toLowerCase().startsWith(`${name}=`);
}

/** Returns the unescaped values of parameter `name` in `query`. */
export function getQueryValues(query, name) {
  return splitQuery(query)
    .filter(parameter => hasName(parameter, name))
    .map(parameter => unescapeComponent(parameter.slice(name.length + 1)));
}

/**
 * Returns `query` with parameter `name` set to `value`, or removed if `value`
 * is empty. Other parameters keep their order and their escapes.
 */
export function setQueryValue(query, name, value) {
  const parameters = splitQuery(query);
  const index = parameters.findIndex(parameter => hasName(parameter, name));
  const newParameters = parameters.filter(
    parameter => !hasName(parameter, name),
  );
  if (value) {
    const newParameter = `${name}=${escapeComponent(value)}`;
    newParameters.splice(index === -1 ? Infinity : index, 0, newParameter);
  }
  return newParameters.join('&');
}
