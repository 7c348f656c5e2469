import {openType2Tag} from '../../../src/nfc/type2';
import {formatHex} from '../../../src/utils/bytes';
import {OLD_PASSWORD, UID, createMessage} from '../../support/nfcPhone';
import {
  PWD_AUTH,
  STORED_MESSAGE,
  connectTag,
  countCommands,
  createTag,
  listCommandIndexes,
} from '../../support/type2Connection';

const password = formatHex(OLD_PASSWORD);
const inspectTag = (simulatedTag, options) =>
  openType2Tag(connectTag(simulatedTag)).inspect(options);

test.each([
  ['damaged', 'a TLV that overruns memory', {pages: {5: '3403F0'}}],
  ['damaged', 'a truncated record', {messageBytes: STORED_MESSAGE.slice(0, 9)}],
  ['unformatted', 'a blank container', {isFormatted: false}],
  ['notNdef', 'a foreign container', {pages: {3: 'F110FFEE'}}],
])('reports the problem %s for %s', async (problem, _, options) => {
  expect(await inspectTag(createTag('ntag213', options))).toMatchObject({
    problem,
    chipName: 'NTAG213',
  });
});

describe.each([0x00, 0x02, 0x03, 0x04, 0x08])(
  'a tag that is read-protected from page %i',
  auth0 => {
    test.each(['ntag213', 'feiju215', 'fudan', 'ultralightEv1'])(
      'asks for the password on %s',
      async chipId => {
        await expect(
          inspectTag(createTag(chipId, {password, auth0})),
        ).rejects.toMatchObject({code: 'passwordRequired'});
      },
    );

    test('is read with its password', async () => {
      const simulatedTag = createTag('ntag213', {password, auth0});
      expect(
        await inspectTag(simulatedTag, {password: OLD_PASSWORD}),
      ).toMatchObject({
        messageBytes: STORED_MESSAGE,
        passwordScope: 'wholeTag',
      });
    });

    test('has the problem protected on an unidentified chip', async () => {
      expect(
        await inspectTag(createTag('unknown213', {password, auth0})),
      ).toMatchObject({problem: 'protected', tagType: 'ultralight'});
    });
  },
);

test('the pages of a roll-over never reach the page map', async () => {
  const {pages} = await inspectTag(createTag('unknown213', {password}));
  expect(pages.map(({index}) => index)).toEqual([0, 1]);
});

test('a message that holds the UID is not treated as a roll-over', async () => {
  const simulatedTag = createTag('clone', {
    pages: {9: `${UID.slice(0, 6)}00${UID.slice(6)}`},
  });
  expect((await inspectTag(simulatedTag)).messageBytes).toEqual(
    simulatedTag.getMessageBytes(),
  );
});

describe('a read protection that starts after the message', () => {
  const createPartlyProtectedTag = () =>
    createTag('ntag215', {password, auth0: 0x40});

  test('does not get the password in a scan', async () => {
    const connection = connectTag(createPartlyProtectedTag());
    const state = await openType2Tag(connection).inspect({
      password: OLD_PASSWORD,
    });
    expect(state.messageBytes).toEqual(STORED_MESSAGE);
    expect(countCommands(connection, PWD_AUTH)).toBe(0);
  });

  test('asks for the password in a full read', async () => {
    await expect(
      inspectTag(createPartlyProtectedTag(), {isFullRead: true}),
    ).rejects.toMatchObject({code: 'passwordRequired'});
  });

  test('gives every page to a full read with the password', async () => {
    const {pages} = await inspectTag(createPartlyProtectedTag(), {
      isFullRead: true,
      password: OLD_PASSWORD,
    });
    expect(pages).toHaveLength(135);
  });
});

test.each([
  ['2C', 'writesOnly'],
  ['2D', null],
])('AUTH0 %s gives passwordScope %s', async (auth0Hex, passwordScope) => {
  const simulatedTag = createTag('ntag213', {
    pages: {0x29: `040000${auth0Hex}`},
  });
  expect((await inspectTag(simulatedTag)).passwordScope).toBe(passwordScope);
});

test("a chip with NXP's version and no FAST_READ reads as unprotected", async () => {
  const simulatedTag = createTag('ntag213', {chipTraits: {hasFastRead: false}});
  expect(await inspectTag(simulatedTag)).toMatchObject({
    messageBytes: STORED_MESSAGE,
    passwordScope: null,
  });
});

test('a message that another app wrote past the declared area is read in full', async () => {
  const messageBytes = createMessage(499);
  const simulatedTag = createTag('ntag215', {messageBytes});
  expect((await inspectTag(simulatedTag)).messageBytes).toEqual(messageBytes);
});

describe.each(['ntag213', 'ntag216', 'fudan', 'clone'])(
  'signal drops on %s',
  chipId => {
    const inspectConnection = connection => openType2Tag(connection).inspect();

    test('change nothing when two follow each other', async () => {
      const expectedState = await inspectTag(createTag(chipId));
      const {chipName, messageBytes} = expectedState;
      for (const index of await listCommandIndexes(
        createTag(chipId),
        inspectConnection,
      )) {
        const dropIndexes = [index, index + 1];
        expect(
          await inspectConnection(connectTag(createTag(chipId), {dropIndexes})),
        ).toMatchObject({chipName, messageBytes, passwordScope: null});
      }
    });

    test('of a READ and its repetition are not taken for a password', async () => {
      const {messageBytes} = await inspectTag(createTag(chipId));
      for (const index of await listCommandIndexes(
        createTag(chipId),
        inspectConnection,
      )) {
        // The channel sends one presence check between two attempts.
        const dropIndexes = [index, index + 2];
        expect(
          await inspectConnection(connectTag(createTag(chipId), {dropIndexes})),
        ).toMatchObject({messageBytes, passwordScope: null});
      }
    });

    test('report lost when they persist', async () => {
      const dropIndexes = Array.from({length: 50}, (_, index) => index + 2);
      await expect(
        inspectConnection(connectTag(createTag(chipId), {dropIndexes})),
      ).rejects.toMatchObject({code: 'lost'});
    });
  },
);

test.each([new TypeError('injected'), {code: 'cancelled'}])(
  'the error %p of transceive is not taken for a NAK',
  async error => {
    const connection = {
      ...connectTag(createTag('ntag213')),
      transceive: () => Promise.reject(error),
    };
    await expect(openType2Tag(connection).inspect()).rejects.toBe(error);
  },
);
