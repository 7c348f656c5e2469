import {SAMPLE_TAGS} from '../sampleTags';

const STICKER_ID_PATTERN = /^sticker(\d+)$/;

/** Returns the simulated tags by id, and which one the user presents next. */
export function createTagSupply(device) {
  const simulatedTags = new Map();
  let stickerCount = 0;
  // While it is not null, these ids take precedence over the `tagId` setting.
  let queuedTagIds = null;

  const isRollSelected = () => device.settings.tagId === 'stickerRoll';

  function getTag(tagId) {
    if (!simulatedTags.has(tagId)) {
      const [, stickerNumber] = STICKER_ID_PATTERN.exec(tagId) ?? [];
      const simulatedTag = stickerNumber
        ? SAMPLE_TAGS.stickerRoll.createTag(Number(stickerNumber))
        : SAMPLE_TAGS[tagId].createTag();
      simulatedTags.set(tagId, simulatedTag);
    }
    return simulatedTags.get(tagId);
  }

  /** Returns the next tag, or null when the queue is used up. */
  function peekTag() {
    if (queuedTagIds) {
      return queuedTagIds.length > 0 ? getTag(queuedTagIds[0]) : null;
    }
    return getTag(
      isRollSelected() ? `sticker${stickerCount + 1}` : device.settings.tagId,
    );
  }

  return {
    getTag,
    peekTag,
    takeTag() {
      const simulatedTag = peekTag();
      if (queuedTagIds) {
        queuedTagIds.shift();
      } else if (isRollSelected()) {
        stickerCount++;
      }
      return simulatedTag;
    },
    /** Whether the user moves on to another tag after each one. */
    isSequence: () => queuedTagIds !== null || isRollSelected(),
    setTag: (tagId, simulatedTag) => simulatedTags.set(tagId, simulatedTag),
    setQueue(tagIds) {
      queuedTagIds = tagIds && [...tagIds];
    },
    reset() {
      simulatedTags.clear();
      stickerCount = 0;
      queuedTagIds = null;
    },
  };
}
