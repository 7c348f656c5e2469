import {scheduleCallback, waitForDelay} from './scheduleCallback';
import {createTagSupply} from './tagSupply';

// A tag that left during a command stays away longer than a reconnection waits.
const RETURN_DELAY_MS = 2500;
// Without it, an endless roll would never let the clock advance.
const MIN_SWAP_DELAY_MS = 50;

/**
 * Returns the simulated RF field, and the user who presents tags to it. The
 * user presents a tag when the phone polls for one, and leaves it there until
 * the `tagId` setting changes. The tags of a roll or a queue are each lifted
 * when the phone vibrates.
 */
export function createField(device) {
  const supply = createTagSupply(device);
  const arrivalListeners = new Set();
  let presentTag = null;
  let commandCount = 0;
  let writeCount = 0;
  let fault = null;
  let returnTime = 0;
  // The tags that the phone polls for, or null while it does not poll.
  let canDetect = null;
  let cancelArrival = null;
  let {settings: previousSettings, events: previousEvents} = device;

  function placeTag() {
    presentTag = supply.takeTag();
    commandCount = 0;
    writeCount = 0;
    presentTag.activate();
    device.recordEvent('tagContact', {uid: presentTag.uid});
    arrivalListeners.forEach(listener => listener(presentTag));
  }

  function updateArrival() {
    const {tagFault, nfcState, tagDelayMs} = device.settings;
    const nextTag = canDetect && !presentTag && supply.peekTag();
    if (
      nextTag &&
      canDetect(nextTag) &&
      tagFault !== 'noTag' &&
      nfcState === 'on'
    ) {
      const delayMs = Math.max(tagDelayMs, returnTime - performance.now());
      cancelArrival ??= scheduleCallback(delayMs, placeTag);
    } else {
      cancelArrival?.();
      cancelArrival = null;
    }
  }

  function liftTag({returnDelayMs = 0} = {}) {
    presentTag = null;
    returnTime = performance.now() + returnDelayMs;
    cancelArrival?.();
    cancelArrival = null;
    updateArrival();
  }

  device.subscribe(() => {
    const {settings, events} = device;
    const hasChanged = name => settings[name] !== previousSettings[name];
    const hasVibrated =
      events !== previousEvents && events.at(-1).type === 'haptic';
    if (hasChanged('tagId')) {
      supply.setQueue(null);
    }
    if (hasChanged('tagId') || hasChanged('tagFault')) {
      liftTag();
    } else if (hasVibrated && presentTag && supply.isSequence()) {
      liftTag({returnDelayMs: MIN_SWAP_DELAY_MS});
    }
    previousSettings = settings;
    previousEvents = events;
    updateArrival();
  });

  /**
   * Whether `tagFault` takes the tag away before the next command: 'removal'
   * after the second WRITE, 'readRemoval' during the first read. They are separate
   * because a scan and a write begin with the same commands.
   */
  function isRemovalDue(isWrite) {
    const {tagFault} = device.settings;
    if (tagFault === 'removal') {
      return writeCount >= (isWrite ? 2 : 1);
    }
    return tagFault === 'readRemoval';
  }

  /** Returns the fault that is due at this command, if any. */
  function takeFault(isWrite) {
    if (isRemovalDue(isWrite)) {
      return {isRemoval: true, isCommandApplied: false};
    }
    if (!fault || fault.remainingCommandCount-- > 0) {
      return null;
    }
    const dueFault = fault;
    fault = null;
    return dueFault;
  }

  function scheduleFault(commandIndex, {isCommandApplied = false}, isRemoval) {
    fault = {remainingCommandCount: commandIndex, isCommandApplied, isRemoval};
  }

  return {
    getPresentTag: () => presentTag,

    /** Calls `listener(simulatedTag)` whenever a tag enters the field. */
    watchArrivals: listener => arrivalListeners.add(listener),

    /** Polls for a tag that `predicate` accepts; null stops polling. */
    setPolling(predicate) {
      canDetect = predicate;
      updateArrival();
    },

    /** Resolves to `{response}` of `execute(simulatedTag)`, or to null without a signal. */
    async sendCommand(simulatedTag, execute, {isWrite = false} = {}) {
      const isPresent = simulatedTag === presentTag;
      const dueFault = isPresent && takeFault(isWrite);
      const isApplied = isPresent && (!dueFault || dueFault.isCommandApplied);
      const response = isApplied ? execute(simulatedTag) : null;
      commandCount++;
      writeCount += Number(isWrite);
      if (dueFault) {
        simulatedTag.deselect();
      }
      if (dueFault?.isRemoval) {
        liftTag({returnDelayMs: RETURN_DELAY_MS});
      }
      await waitForDelay(device.settings.commandDelayMs);
      return simulatedTag === presentTag && !dueFault ? {response} : null;
    },

    controls: {
      getTag: supply.getTag,
      /** Registers a custom tag under `tagId`. */
      setTag(tagId, simulatedTag) {
        supply.setTag(tagId, simulatedTag);
        liftTag();
      },
      resetTags() {
        supply.reset();
        liftTag();
      },
      /** Presents each of `tagIds` once, in order. */
      presentTags(tagIds) {
        supply.setQueue(tagIds);
        liftTag();
      },
      /** Puts the selected tag in the field, whether or not the phone polls. */
      placeTag,
      liftTag: () => liftTag(),
      /** The selected tag is discovered, but leaves before the phone connects. */
      passTag() {
        const simulatedTag = supply.takeTag();
        arrivalListeners.forEach(listener => listener(simulatedTag));
      },
      /** Counts the commands since the tag arrived, system NDEF calls included. */
      getCommandCount: () => commandCount,
      /** The tag leaves at the command with the 0-based `commandIndex` from now. */
      removeTagAtCommand: (commandIndex, options = {}) =>
        scheduleFault(commandIndex, options, true),
      /** That command fails, but the tag stays. */
      dropSignalAtCommand: (commandIndex, options = {}) =>
        scheduleFault(commandIndex, options, false),
    },
  };
}
