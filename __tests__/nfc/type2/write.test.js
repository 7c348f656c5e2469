import {readTag, writeTag} from '../../../src/nfc/type2';
import {formatHex} from '../../../src/utils/bytes';
import {
  EMPTY_MESSAGE,
  OLD_PASSWORD,
  createMessage,
} from '../../support/nfcPhone';
import {
  WRITE,
  connectTag,
  countCommands,
  createTag,
  listCommandIndexes,
} from '../../support/type2Connection';

const MESSAGE = createMessage(70, 'b');
const password = formatHex(OLD_PASSWORD);
const readMessage = async simulatedTag =>
  (await readTag(connectTag(simulatedTag))).messageBytes;
const writeMessage = connection => writeTag(connection, MESSAGE);
const eraseMessage = connection => writeTag(connection, EMPTY_MESSAGE);

describe('the Lock Control TLV of an NTAG213', () => {
  test.each([
    [139, '0103A00C'],
    [140, '0389D101'],
  ])(
    'at a total of %i bytes, page 4 is %s',
    async (totalBytes, expectedHex) => {
      const simulatedTag = createTag('ntag213');
      await writeTag(connectTag(simulatedTag), createMessage(totalBytes - 3));
      expect(formatHex(simulatedTag.getPage(4))).toBe(expectedHex);
    },
  );

  test('is kept when it is not the factory one', async () => {
    const simulatedTag = createTag('ntag213', {pages: {4: '0103A01044'}});
    expect((await readTag(connectTag(simulatedTag))).availableByteCount).toBe(
      139,
    );
  });
});

describe('a range that a Memory Control TLV reserves', () => {
  // Reserves the 6 bytes from address 34.
  const createReservedTag = (chipId = 'ntag215') =>
    createTag(chipId, {
      messageBytes: [],
      pages: {4: '02032206040300FE', 8: '0000AAAAAAAAAAAA'},
    });

  test('is skipped by a write', async () => {
    const simulatedTag = createReservedTag();
    await writeMessage(connectTag(simulatedTag));
    expect(formatHex(simulatedTag.memory.slice(34, 40))).toBe('AAAAAAAAAAAA');
  });

  test('is skipped by a read', async () => {
    const simulatedTag = createReservedTag();
    await writeMessage(connectTag(simulatedTag));
    expect(await readMessage(simulatedTag)).toEqual(MESSAGE);
  });

  test('is not available', async () => {
    const {availableByteCount} = await readTag(connectTag(createReservedTag()));
    expect(availableByteCount).toBe(496 - 5 - 6);
  });

  test('survives an erase on an unidentified chip', async () => {
    const simulatedTag = createReservedTag('unknown215');
    await writeMessage(connectTag(simulatedTag));
    await eraseMessage(connectTag(simulatedTag));
    expect(simulatedTag.memory).toEqual(createReservedTag('unknown215').memory);
  });
});

test.each([
  ['a proprietary TLV fills memory', 'ntag213', 'FD8C', 144],
  ['a proprietary TLV leaves a few bytes', 'ntag213', '0103A00C34FD80', 144],
  ['a Memory Control TLV reserves all memory', 'ntag213', '0203158B04', 144],
  ['a proprietary TLV fills memory', 'clone', '0103A00C34FD88', 139],
])('erase recovers a tag where %s on %s', async (_, chipId, hex, byteCount) => {
  const simulatedTag = createTag(chipId, {messageBytes: [], pages: {4: hex}});
  const {availableByteCount} = await eraseMessage(connectTag(simulatedTag));
  expect(availableByteCount).toBe(byteCount);
});

test('a write keeps a proprietary TLV', async () => {
  const simulatedTag = createTag('ntag215', {pages: {4: 'FD02AABB0300FE00'}});
  await writeMessage(connectTag(simulatedTag));
  expect(formatHex(simulatedTag.getPage(4))).toBe('FD02AABB');
});

test('erase zeroes a message that another app wrote past the declared area', async () => {
  const simulatedTag = createTag('ntag215', {messageBytes: createMessage(499)});
  await eraseMessage(connectTag(simulatedTag));
  expect(simulatedTag.memory).toEqual(
    createTag('ntag215', {messageBytes: []}).memory,
  );
});

test.each([
  ['a static lock bit', 'ntag213', {2: '00480001'}],
  ['a dynamic lock bit', 'ntag216', {0xe2: '0001'}],
  ['a lock bit that its Lock Control TLV locates', 'clone', {0x28: '02'}],
])('a tag with %s is refused before any WRITE', async (_, chipId, pages) => {
  const connection = connectTag(createTag(chipId, {pages}));
  await expect(writeMessage(connection)).rejects.toMatchObject({
    code: 'readOnly',
  });
  expect(countCommands(connection, WRITE)).toBe(0);
});

describe('an enabled mirror', () => {
  test.each(['ntag213', 'feiju213', 'fudan'])(
    'is disabled by a write on %s, which it would corrupt',
    async chipId => {
      const simulatedTag = createTag(chipId, {pages: {0x29: '440007FF'}});
      await writeMessage(connectTag(simulatedTag));
      expect(await readMessage(simulatedTag)).toEqual(MESSAGE);
    },
  );

  test.each([
    ['ntag213tt', '240607FF', '040600FF'],
    ['ntag213f', '4F0007FF', '0F0000FF'],
  ])('on %s turns CFG0 %s into %s', async (chipId, hex, expectedHex) => {
    const simulatedTag = createTag(chipId, {pages: {0x29: hex}});
    await writeMessage(connectTag(simulatedTag));
    expect(formatHex(simulatedTag.getPage(0x29))).toBe(expectedHex);
  });

  test('refuses a write when the configuration is frozen', async () => {
    const simulatedTag = createTag('ntag213', {pages: {0x29: '440007FF40'}});
    await expect(writeMessage(connectTag(simulatedTag))).rejects.toMatchObject({
      code: 'configLocked',
    });
  });
});

test('a mirror page without a mirror mode does not block a write', async () => {
  const simulatedTag = createTag('ntag213', {pages: {0x29: '040007FF40'}});
  expect((await writeMessage(connectTag(simulatedTag))).isChanged).toBe(true);
});

describe('AUTH0 set by another app', () => {
  const connectWithAuth0 = auth0 =>
    connectTag(
      createTag('ntag213', {password, passwordScope: 'writesOnly', auth0}),
    );

  test('inside user memory asks for the password before a write', async () => {
    await expect(writeMessage(connectWithAuth0(0x27))).rejects.toMatchObject({
      code: 'passwordRequired',
    });
  });

  test('after user memory allows a write without the password', async () => {
    expect((await writeMessage(connectWithAuth0(0x28))).isChanged).toBe(true);
  });

  test('is honoured on an Ultralight EV1', async () => {
    const connection = connectTag(createTag('ultralightEv1', {password}));
    const messageBytes = createMessage(20);
    expect(
      await writeTag(connection, messageBytes, {password: OLD_PASSWORD}),
    ).toMatchObject({messageBytes});
  });
});

describe.each([
  ['a version', {}, {3: 'E1101300'}],
  ['a Lock Control TLV', {versionHex: null}, {3: 'E1101400'}],
])(
  'an oversized container on an unknown chip with %s',
  (_, chipTraits, pages) => {
    const createOversizedTag = () =>
      createTag('unknown213', {chipTraits, pages});

    test('keeps erase out of the configuration', async () => {
      const simulatedTag = createOversizedTag();
      await eraseMessage(connectTag(simulatedTag));
      expect(simulatedTag.memory.slice(0x28 * 4)).toEqual(
        createOversizedTag().memory.slice(0x28 * 4),
      );
    });

    test('refuses a message that would reach the configuration', async () => {
      await expect(
        writeTag(connectTag(createOversizedTag()), createMessage(137)),
      ).rejects.toMatchObject({code: 'capacity', availableByteCount: 139});
    });
  },
);

test('a chip with less memory than it declares reports its real capacity', async () => {
  const connection = connectTag(
    createTag('ultralight', {pages: {3: 'E1101200'}}),
  );
  await expect(writeMessage(connection)).rejects.toMatchObject({
    code: 'capacity',
    availableByteCount: 48,
  });
  expect(countCommands(connection, WRITE)).toBe(0);
});

describe('erase on an unidentified chip', () => {
  test('stops at the end of the old message', async () => {
    const simulatedTag = createTag('clone', {pages: {0x20: 'AABBCCDD'}});
    await eraseMessage(connectTag(simulatedTag));
    expect(formatHex(simulatedTag.getPage(0x20))).toBe('AABBCCDD');
  });

  test('zeroes the old message when repeated after a removal', async () => {
    const indexes = await listCommandIndexes(createTag('clone'), eraseMessage);
    for (const removalIndex of indexes) {
      const simulatedTag = createTag('clone');
      const connection = connectTag(simulatedTag, {removalIndex});
      await eraseMessage(connection).catch(error => error);
      await eraseMessage(connectTag(simulatedTag));
      expect(simulatedTag.memory).toEqual(
        createTag('clone', {messageBytes: []}).memory,
      );
    }
  });
});
