import {formatUri, getLinkPolicy} from '../ndef';
import {waitForPresentation} from './promises';

function formatPlatformUrl(record, platform) {
  // Android matches schemes case-sensitively.
  const uri = formatUri(record).replace(/^[^:]*:/, scheme =>
    scheme.toLowerCase(),
  );
  return record.kind === 'sms' && platform === 'ios'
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
  const policy = getLinkPolicy(record.kind === 'url' ? record.data.url : url);
  if (policy === 'blocked' || policy === 'incomplete') {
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

/** Opens Apple's Shortcuts app; rejects when the user has deleted it. */
export async function openShortcuts({linking}) {
  await linking.openURL('shortcuts://');
  return 'opened';
}
