import {isMiniProgramPair} from '../../forms/kinds/miniProgram';
import {getQrText, getTapBehavior} from '../../ndef';
import {hasPlaceholder} from '../../ndef/placeholder';

/**
 * One row of the composer: a draft, or a mini program's link and app record,
 * which are selected, moved and deleted together.
 *
 * @typedef {object} DraftEntry
 * @property {string} formKind
 * @property {object} draft The first of `drafts`.
 * @property {object[]} drafts
 * @property {string[]} ids The IDs of `drafts`.
 * @property {number} startIndex The index of `draft` among all drafts.
 */

// A phone acts on the first record of these kinds, and ignores later ones.
const URI_KINDS = ['url', 'phone', 'sms', 'email', 'facetime'];

/** @returns {DraftEntry[]} */
export function groupDrafts(allDrafts) {
  const entries = [];
  let startIndex = 0;
  while (startIndex < allDrafts.length) {
    const [draft, nextDraft] = allDrafts.slice(startIndex, startIndex + 2);
    const isPair =
      isMiniProgramPair(draft, nextDraft) &&
      draft.isSelected === nextDraft.isSelected;
    const drafts = isPair ? [draft, nextDraft] : [draft];
    entries.push({
      formKind: isPair ? 'miniProgram' : draft.kind,
      draft,
      drafts,
      ids: drafts.map(({id}) => id),
      startIndex,
    });
    startIndex += drafts.length;
  }
  return entries;
}

/** Returns whether Android opens `link`, one of `entries`, or passes it to an app. */
function isOpenedOnAndroid(link, entries) {
  const records = entries.flatMap(({drafts}) => drafts);
  const {action, recordIndex} = getTapBehavior(records).android;
  return records[action === 'openApp' ? 0 : recordIndex] === link.draft;
}

/**
 * Returns why a phone would not open a link among `selectedEntries`, or null.
 * - `several`: `links` are the entries that compete; only the first opens.
 * - `notFirst`: the one link opens on Android if it is moved first.
 * - `overridden`: Android prefers another record, whatever the order.
 *
 * @param {DraftEntry[]} selectedEntries
 * @returns {{reason: string, links: DraftEntry[]} | null}
 */
export function findLinkProblem(selectedEntries) {
  const links = selectedEntries.filter(({draft}) =>
    URI_KINDS.includes(draft.kind),
  );
  if (links.length > 1) {
    return {reason: 'several', links};
  }
  const [link] = links;
  if (link?.draft.kind !== 'url' || isOpenedOnAndroid(link, selectedEntries)) {
    return null;
  }
  const otherEntries = selectedEntries.filter(entry => entry !== link);
  const isFixedByMove = isOpenedOnAndroid(link, [link, ...otherEntries]);
  return {reason: isFixedByMove ? 'notFirst' : 'overridden', links};
}

/** A template gets its content only in a batch, so it has no QR code. */
export function hasQrCode(draft) {
  return getQrText(draft) !== null && !hasPlaceholder([draft]);
}
