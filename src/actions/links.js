import {formatUri, splitUrl} from '../ndef';
import {waitForPresentation} from './promises';

const BROWSER_SCHEMES = ['http', 'https'];
const BLOCKED_SCHEMES = ['javascript', 'data', 'file', 'content', 'intent'];

/**
 * Returns 'browser', 'confirm' (another app handles `url`, so ask first) or
 * 'blocked'. A missing or malformed scheme is blocked: URL parsers drop control
 * characters, which turns `java\tscript:` into `javascript:`.
 */
export function getLinkPolicy(url) {
  const {scheme} = splitUrl(url);
  if (!scheme || BLOCKED_SCHEMES.includes(scheme)) {
    return 'blocked';
  }
  return BROWSER_SCHEMES.includes(scheme) ? 'browser' : 'confirm';
}

function formatPlatformUrl({kind, data}, platform) {
  if (kind === 'url') {
    const url = formatUri({kind, data: {url: data.url.trim()}});
    // Android matches schemes case-sensitively.
    return url.replace(/^[^:]*:/, scheme => scheme.toLowerCase());
  }
  const uri = formatUri({kind, data});
  return kind === 'sms' && platform === 'ios'
    ? uri.replace('?body=', '&body=')
    : uri;
}

/** Resolves to whether the in-app browser shows `url`. */
async function openInAppBrowser(inAppBrowser, url) {
  try {
    if (!(await inAppBrowser.isAvailable())) {
      return false;
    }
    await waitForPresentation(inAppBrowser.open(url));
    return true;
  } catch {
    return false;
  }
}

/** Resolves to 'opened' or 'blocked'; rejects when no app handles the URI. */
export async function openRecord({platform, inAppBrowser, linking}, record) {
  const url = formatPlatformUrl(record, platform);
  const policy = getLinkPolicy(url);
  if (policy === 'blocked') {
    return 'blocked';
  }
  const isInBrowser =
    policy === 'browser' && (await openInAppBrowser(inAppBrowser, url));
  if (!isInBrowser) {
    // canOpenURL would need every scheme declared in the native projects.
    await linking.openURL(url);
  }
  return 'opened';
}
