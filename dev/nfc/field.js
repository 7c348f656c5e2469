import {splitRecords} from '../../src/ndef/framing';
import {SAMPLE_TAGS} from '../sampleTags';

const STICKER_ID_PATTERN = /^sticker(\d+)$/;

/** Runs `callback` after `durationMs`, with no timer at 0. Returns its cancel. */
export function scheduleCallback(durationMs, callback) {
  if (durationMs > 0) {
    const timer = setTimeout(callback, durationMs);
    return () => clearTimeout(timer);
  }
  let isCancelled = false;
  Promise.resolve().then(() => isCancelled || callback());
  return () => {
    isCancelled = true;
  };
}

/** Returns the records of `tag` as both systems list them, or null if damaged. */
export function listRecords(tag) {
  try {
    return splitRecords(tag.getMessageBytes()).map(record => ({
      tnf: record.tnf,
      type: [...record.type],
      id: [...record.id],
      payload: [...record.payload],
    }));
  } catch {
    return null;
  }
}

/** Returns the space in front of the antenna: which tag is there, and when. */
export function createField(device) {
  const tags = new Map();
  let stickerCount = 0;
  let nextFault = null;
  let contact = {tag: null, isPresent: false, commandCount: 0, writeCount: 0};

  function getTag(tagId) {
    if (!tags.has(tagId)) {
      const [, stickerNumber] = STICKER_ID_PATTERN.exec(tagId) ?? [];
      const tag = stickerNumber
        ? SAMPLE_TAGS.stickerRoll.createTag(Number(stickerNumber))
        : SAMPLE_TAGS[tagId].createTag();
      tags.set(tagId, tag);
    }
    return tags.get(tagId);
  }

  function startContact() {
    const {tagId} = device.settings;
    const tag = getTag(
      tagId === 'stickerRoll' ? `sticker${++stickerCount}` : tagId,
    );
    contact = {
      tag,
      isPresent: true,
      commandCount: 0,
      writeCount: 0,
      fault: nextFault,
    };
    nextFault = null;
    tag.activate();
    device.recordEvent('tagContact', {uid: tag.uid});
    return tag;
  }

  /**
   * Whether `tagFault` takes the tag away before the next command: 'removal'
   * after the second WRITE, 'readRemoval' during the first read. They are apart
   * because a scan and a write begin with the same commands.
   */
  function isRemovalDue(isWrite) {
    const {tagFault} = device.settings;
    if (tagFault === 'removal') {
      return contact.writeCount >= (isWrite ? 2 : 1);
    }
    return tagFault === 'readRemoval';
  }

  return {
    getContact: () => contact,

    /** Calls `onTag` once a tag that `canDetect` accepts arrives. Returns its cancel. */
    waitForTag(canDetect, onTag) {
      let cancelArrival = null;
      function updateArrival() {
        const {tagFault, nfcState, tagId, tagDelayMs} = device.settings;
        if (
          tagFault === 'noTag' ||
          nfcState !== 'on' ||
          !canDetect(getTag(tagId))
        ) {
          cancelArrival?.();
          cancelArrival = null;
        } else {
          cancelArrival ??= scheduleCallback(tagDelayMs, () => {
            unsubscribe();
            onTag(startContact());
          });
        }
      }
      const unsubscribe = device.subscribe(updateArrival);
      updateArrival();
      return () => {
        unsubscribe();
        cancelArrival?.();
      };
    },

    /** Resolves to `{response}` of `execute(tag)`, or to null without a signal. */
    async sendCommand(execute, {isWrite = false} = {}) {
      const currentContact = contact;
      const {tag, fault} = contact;
      const hasFault = fault?.commandIndex === contact.commandCount;
      contact.isPresent &&= !isRemovalDue(isWrite);
      const isApplied =
        contact.isPresent && (!hasFault || fault.isCommandApplied);
      const response = isApplied ? execute(tag) : null;
      contact.commandCount++;
      contact.writeCount += Number(isWrite);
      if (hasFault) {
        tag.deselect();
        contact.isPresent &&= !fault.isRemoval;
      }
      await new Promise(resolve =>
        scheduleCallback(device.settings.commandDelayMs, resolve),
      );
      return currentContact.isPresent && !hasFault ? {response} : null;
    },

    controls: {
      getTag,
      /** Presents a custom tag under `tagId`. */
      setTag: (tagId, tag) => tags.set(tagId, tag),
      resetTags() {
        tags.clear();
        stickerCount = 0;
      },
      /** Counts the commands of the latest contact, system NDEF calls included. */
      getCommandCount: () => contact.commandCount,
      /** In the next contact, the tag leaves at the 0-based `commandIndex`. */
      removeTagAtCommand(commandIndex, {isCommandApplied = false} = {}) {
        nextFault = {commandIndex, isCommandApplied, isRemoval: true};
      },
      /** In the next contact, one command fails but the tag stays. */
      dropSignalAtCommand(commandIndex, {isCommandApplied = false} = {}) {
        nextFault = {commandIndex, isCommandApplied, isRemoval: false};
      },
    },
  };
}
