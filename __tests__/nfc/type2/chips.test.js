import {openType2Tag} from '../../../src/nfc/type2';
import {formatHex} from '../../../src/utils/bytes';
import {OLD_PASSWORD} from '../../support/nfcPhone';
import {
  FUDAN_UID,
  PWD_AUTH,
  STORED_MESSAGE,
  WRITE,
  connectTag,
  countCommands,
  createTag,
} from '../../support/type2Connection';

const password = formatHex(OLD_PASSWORD);
const inspectTag = (simulatedTag, options) =>
  openType2Tag(connectTag(simulatedTag)).inspect(options);

test.each([
  ['ntag213', 'NTAG213', 'ntag213', 144, true],
  ['ntag215', 'NTAG215', 'ntag215', 504, true],
  ['ntag216', 'NTAG216', 'ntag216', 888, true],
  ['ntag213f', 'NTAG213F', 'ntag213', 144, true],
  ['ntag216f', 'NTAG216F', 'ntag216', 888, true],
  ['ntag213c', 'NTAG213C', 'ntag213', 144, true],
  ['ntag213tt', 'NTAG213TT', 'ntag213', 144, true],
  ['feiju213', '飞聚 213', 'ntag213', 144, true],
  ['feiju215', '飞聚 215', 'ntag215', 504, true],
  ['fudan', '复旦 FM11NT021', 'ntag213', 144, true],
  ['ntag210', 'NTAG210', 'ultralight', 48, false],
  ['ntag212', 'NTAG212', 'ultralight', 128, false],
  ['ultralightEv1', 'Ultralight EV1', 'ultralight', 48, false],
  ['ultralight', null, 'ultralight', 48, false],
  ['clone', null, 'ultralight', 144, false],
  ['unknown215', null, 'ultralight', 496, false],
])(
  '%s is identified as %s',
  async (chipId, chipName, tagType, capacityBytes, isPasswordSupported) => {
    expect(await inspectTag(createTag(chipId))).toMatchObject({
      chipName,
      tagType,
      capacityBytes,
      isPasswordSupported,
      lockMethod: chipName ? 'raw' : 'system',
      problem: null,
      messageBytes: STORED_MESSAGE,
    });
  },
);

test('an NTAG I2C is not identified by the size byte that it shares', async () => {
  const chipTraits = {versionHex: '0004040502021303', containerSize: 0xea};
  expect(await inspectTag(createTag('ntag216', {chipTraits}))).toMatchObject({
    chipName: null,
    availableByteCount: 888,
  });
});

test('a card that answers GET_VERSION as DESFire does is notNdef', async () => {
  const connection = {
    ...connectTag(createTag('ntag213')),
    transceive: async ([opcode]) =>
      Uint8Array.from(opcode === 0x60 ? [0xaf, 4, 1, 1, 1, 0, 24, 5] : [0x1c]),
  };
  expect(await openType2Tag(connection).inspect()).toMatchObject({
    tagType: 'unknown',
    problem: 'notNdef',
  });
});

describe("a chip without GET_VERSION and with Fudan's UID", () => {
  test.each([
    [45, '复旦 FM11NT021'],
    [46, '复旦 FM11NT021'],
    [47, null],
    [48, null],
  ])('with %i pages is %s', async (pageCount, chipName) => {
    const simulatedTag = createTag('fudan', {chipTraits: {pageCount}});
    expect((await inspectTag(simulatedTag)).chipName).toBe(chipName);
  });

  test.each(['clone', 'ultralight'])(
    'is unidentified with the memory of %s',
    async chipId => {
      const simulatedTag = createTag(chipId, {uid: FUDAN_UID});
      expect((await inspectTag(simulatedTag)).chipName).toBeNull();
    },
  );

  test('is identified by reads alone', async () => {
    const connection = connectTag(createTag('fudan'));
    await openType2Tag(connection).inspect({password: OLD_PASSWORD});
    expect(countCommands(connection, WRITE)).toBe(0);
    expect(countCommands(connection, PWD_AUTH)).toBe(0);
  });

  test.each([0x00, 0x02, 0x04, 0x08])(
    'is identified after PWD_AUTH when read-protected from page %i',
    async auth0 => {
      const simulatedTag = createTag('fudan', {password, auth0});
      expect(
        await inspectTag(simulatedTag, {password: OLD_PASSWORD}),
      ).toMatchObject({chipName: '复旦 FM11NT021', passwordScope: 'wholeTag'});
    },
  );

  test('is unidentified when PWD_AUTH reveals a larger memory', async () => {
    const simulatedTag = createTag('ntag215', {
      uid: FUDAN_UID,
      chipTraits: {versionHex: null},
      password,
    });
    expect(
      await inspectTag(simulatedTag, {password: OLD_PASSWORD}),
    ).toMatchObject({chipName: null, messageBytes: STORED_MESSAGE});
  });

  test('never shows its readable PACK in the page map', async () => {
    const simulatedTag = createTag('fudan', {pages: {0x2c: 'ABCD'}});
    const {pages} = await inspectTag(simulatedTag, {isFullRead: true});
    expect(pages.slice(0x2b).map(({hex}) => hex)).toEqual([
      '00000000',
      '00000000',
    ]);
  });
});

test("45 pages without Fudan's UID are unidentified", async () => {
  const simulatedTag = createTag('fudan', {uid: '2A112233445566'});
  expect((await inspectTag(simulatedTag)).chipName).toBeNull();
});
