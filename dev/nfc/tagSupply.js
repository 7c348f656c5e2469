import {SAMPLE_TAGS} from '../sampleTags';

// The tags of `stickerRoll` are sticker1, sticker2, and so on; likewise `cardRoll`.
const ROLL_ID_PATTERN = /^(sticker|card)Roll$/;
const ROLL_TAG_ID_PATTERN = /^(sticker|card)(\d+)$/;

/** Returns the simulated tags by id, and which one the user presents next. */
export function createTagSupply(device) {
  const simulatedTags = new Map();
  let takenCounts = {sticker: 0, card: 0};
  // While it is not null, these ids take precedence over the `tagId` setting.
  let queuedTagIds = null;

  const getSelectedRollName = () =>
    ROLL_ID_PATTERN.exec(device.settings.tagId)?.[1];

  function getTag(tagId) {
    if (!simulatedTags.has(tagId)) {
      const [, rollName, tagNumber] = ROLL_TAG_ID_PATTERN.exec(tagId) ?? [];
      const simulatedTag = rollName
        ? SAMPLE_TAGS[`${rollName}Roll`].createTag(Number(tagNumber))
        : SAMPLE_TAGS[tagId].createTag();
      simulatedTags.set(tagId, simulatedTag);
    }
    return simulatedTags.get(tagId);
  }

  /** Returns the next tag, or null when the queue is empty. */
  function peekTag() {
    if (queuedTagIds) {
      return queuedTagIds.length > 0 ? getTag(queuedTagIds[0]) : null;
    }
    const rollName = getSelectedRollName();
    return getTag(
      rollName
        ? `${rollName}${takenCounts[rollName] + 1}`
        : device.settings.tagId,
    );
  }

  return {
    getTag,
    peekTag,
    takeTag() {
      const simulatedTag = peekTag();
      if (queuedTagIds) {
        queuedTagIds.shift();
      } else if (getSelectedRollName()) {
        takenCounts[getSelectedRollName()]++;
      }
      return simulatedTag;
    },
    /** Whether the user moves on to another tag after each one. */
    isSequence: () => queuedTagIds !== null || Boolean(getSelectedRollName()),
    setTag: (tagId, simulatedTag) => simulatedTags.set(tagId, simulatedTag),
    setQueue(tagIds) {
      queuedTagIds = tagIds && [...tagIds];
    },
    reset() {
      simulatedTags.clear();
      takenCounts = {sticker: 0, card: 0};
      queuedTagIds = null;
    },
  };
}
