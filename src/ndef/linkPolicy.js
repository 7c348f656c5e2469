import {splitUrl} from './uriSyntax';

const BROWSER_SCHEMES = ['http', 'https'];
const BLOCKED_SCHEMES = ['javascript', 'data', 'file', 'content', 'intent'];
const DOMAIN_START = /^[^\s:/?#@.]+\.[^\s:/?#@]+(?::\d+)?(?:[/?#]|$)/;

/** URL parsers drop these, which turns `java\tscript:` into `javascript:`. */
export function hasControlCharacter(url) {
  return /[^ -~\xa0-\uffff]/.test(url);
}

/** Returns `url`, with `https://` before it if it starts with a bare domain. */
export function resolveLink(url) {
  const link = url.trim();
  const linkWithoutSlashes = link.replace(/^\/\//, '');
  return DOMAIN_START.test(linkWithoutSlashes)
    ? `https://${linkWithoutSlashes}`
    : link;
}

/**
 * Returns how the app treats a link from a tag.
 *
 * @param {string} url
 * @returns {'browser' | 'confirm' | 'blocked' | 'incomplete'} With 'confirm',
 *   another app handles `url`, so the user is asked first.
 */
export function getLinkPolicy(url) {
  const {scheme} = splitUrl(resolveLink(url));
  if (hasControlCharacter(url) || BLOCKED_SCHEMES.includes(scheme)) {
    return 'blocked';
  }
  if (!scheme) {
    return 'incomplete';
  }
  return BROWSER_SCHEMES.includes(scheme) ? 'browser' : 'confirm';
}
