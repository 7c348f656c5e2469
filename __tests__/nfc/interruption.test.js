import {createNdefTag} from '../../dev/tags/ndefTag';
import {createType2Tag} from '../../dev/tags/type2Tag';
import {formatHex} from '../../src/utils/bytes';
import {
  EMPTY_MESSAGE,
  NEW_PASSWORD,
  OLD_PASSWORD,
  PLATFORMS,
  UID,
  createMessage,
  createPhone,
  readTagState,
} from '../support/nfcPhone';

const OLD_MESSAGE = createMessage(40);
const NEW_MESSAGE = createMessage(25, 'b');
const NTAG213_CONFIG_PAGE = 0x29;

const defineType2 = options => () =>
  createType2Tag({
    chipName: 'ntag213',
    uid: UID,
    messageBytes: OLD_MESSAGE,
    ...options,
  });
const createPlainTag = defineType2();
const createProtectedTag = defineType2({password: formatHex(OLD_PASSWORD)});
const createCloneTag = defineType2({chipName: 'clone'});
// A proprietary TLV and padding put the new header across pages 4 and 5.
const createPaddedTag = defineType2({
  pages: {4: `FD01AA0000000328${formatHex(OLD_MESSAGE)}FE`},
});
const createSystemTag = () =>
  createNdefTag({
    family: 'iso7816',
    uid: UID,
    capacity: 512,
    messageBytes: OLD_MESSAGE,
  });

const readTag = (tagHandle, password) => readTagState(tagHandle, {password});
const writeTag = (tagHandle, password) =>
  tagHandle.write(NEW_MESSAGE, {password});
const eraseTag = (tagHandle, password) =>
  tagHandle.write(EMPTY_MESSAGE, {password});
const lockTag = (tagHandle, password) => tagHandle.lock({password});
const setPassword = (tagHandle, password) =>
  tagHandle.setPassword(NEW_PASSWORD, {password});
const removePassword = (tagHandle, password) =>
  tagHandle.removePassword({password});

const SCENARIOS = [
  ['read', createPlainTag, readTag],
  ['read protected', createProtectedTag, readTag],
  ['write', createPlainTag, writeTag],
  [
    'write over the Lock Control TLV',
    createPlainTag,
    tagHandle => tagHandle.write(createMessage(140)),
  ],
  ['write with a header across two pages', createPaddedTag, writeTag],
  ['write protected', createProtectedTag, writeTag],
  ['write clone', createCloneTag, writeTag],
  ['erase', createPlainTag, eraseTag],
  ['lock', createPlainTag, lockTag],
  ['lock protected', createProtectedTag, lockTag],
  ['lock clone', createCloneTag, lockTag],
  ['set password', createPlainTag, setPassword],
  ['change password', createProtectedTag, setPassword],
  ['remove password', createProtectedTag, removePassword],
  ['read system NDEF', createSystemTag, readTag],
  ['write system NDEF', createSystemTag, writeTag],
  ['erase system NDEF', createSystemTag, eraseTag],
  ['lock system NDEF', createSystemTag, lockTag],
];

/** Returns the password that the app may be given: the old or the new one. */
function getActivePassword(simulatedTag) {
  const storedHex = formatHex(
    simulatedTag.getPage?.(NTAG213_CONFIG_PAGE + 2) ?? [],
  );
  return storedHex === formatHex(NEW_PASSWORD) ? NEW_PASSWORD : OLD_PASSWORD;
}

function getState(simulatedTag) {
  const hex = formatHex(simulatedTag.memory ?? simulatedTag.getMessageBytes());
  return `${hex} isReadOnly=${simulatedTag.isReadOnly()}`;
}

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(SCENARIOS)('%s', (_, createTag, operation) => {
    let expectedTag;
    let commandCount;
    let removals;
    const runOperation = ({runTask, simulatedTag}) =>
      runTask(tagHandle =>
        operation(tagHandle, getActivePassword(simulatedTag)),
      );

    /** Resolves to the outcome of each fault that can interrupt the operation. */
    async function runWithEachFault(faultName) {
      const outcomes = [];
      for (let commandIndex = 0; commandIndex < commandCount; commandIndex++) {
        for (const isCommandApplied of [false, true]) {
          const phone = createPhone(platform, createTag());
          phone.simulator[faultName](commandIndex, {isCommandApplied});
          const error = await runOperation(phone).then(
            () => null,
            rejection => rejection,
          );
          const messageBytes = phone.simulatedTag.getMessageBytes();
          const snapshot = getState(phone.simulatedTag);
          if (error) {
            await runOperation(phone);
          }
          const finalSnapshot = getState(phone.simulatedTag);
          outcomes.push({error, messageBytes, snapshot, finalSnapshot});
        }
      }
      return outcomes;
    }

    beforeAll(async () => {
      const phone = createPhone(platform, createTag());
      await runOperation(phone);
      expectedTag = phone.simulatedTag;
      commandCount = phone.simulator.getCommandCount();
      removals = await runWithEachFault('removeTagAtCommand');
    });

    test('removal at any command reports lost', () => {
      const codes = new Set(removals.map(({error}) => error?.code));
      expect([...codes]).toEqual(['lost']);
    });

    test('removal at any command leaves the old, an empty or the new message', () => {
      const allowedMessages = [
        OLD_MESSAGE,
        EMPTY_MESSAGE,
        expectedTag.getMessageBytes(),
      ];
      for (const {messageBytes} of removals) {
        expect(allowedMessages).toContainEqual(messageBytes);
      }
    });

    test('removal that changed the tag reports isTagChanged', () => {
      const initialSnapshot = getState(createTag());
      const unreportedChanges = removals.filter(
        ({error, snapshot}) =>
          snapshot !== initialSnapshot && !error.isTagChanged,
      );
      expect(unreportedChanges).toEqual([]);
    });

    test('a retry after removal at any command completes it', () => {
      for (const {finalSnapshot} of removals) {
        expect(finalSnapshot).toBe(getState(expectedTag));
      }
    });

    test('a signal drop at any command never gives a false success', async () => {
      for (const {finalSnapshot} of await runWithEachFault(
        'dropSignalAtCommand',
      )) {
        expect(finalSnapshot).toBe(getState(expectedTag));
      }
    });
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'a write recovers from a signal drop at command %i',
    async commandIndex => {
      const {runTask, simulator} = createPhone(platform, createPlainTag());
      simulator.dropSignalAtCommand(commandIndex);
      expect(await runTask(writeTag)).toMatchObject({
        tagType: 'ntag213',
        messageBytes: NEW_MESSAGE,
      });
    },
  );

  test('a protected write authenticates again after a signal drop', async () => {
    const {runTask, simulator} = createPhone(platform, createProtectedTag());
    simulator.dropSignalAtCommand(10);
    expect(
      (await runTask(tagHandle => writeTag(tagHandle, OLD_PASSWORD)))
        .messageBytes,
    ).toEqual(NEW_MESSAGE);
  });

  describe.each(['url', 'iso7816'])(
    'the device setting tagFault on %s',
    tagId => {
      test('interrupts a write with removal', async () => {
        const {runTask} = createPhone(platform, tagId, {
          tagFault: 'removal',
        });
        await expect(runTask(writeTag)).rejects.toMatchObject({
          code: 'lost',
          isTagChanged: true,
        });
      });

      test('interrupts a scan with readRemoval', async () => {
        const {runTask} = createPhone(platform, tagId, {
          tagFault: 'readRemoval',
        });
        await expect(runTask(readTag)).rejects.toMatchObject({
          code: 'lost',
          isTagChanged: false,
        });
      });
    },
  );
});
