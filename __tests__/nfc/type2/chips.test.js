import {CHIPS} from '../../../dev/tags/chips';
import {createType2Tag} from '../../../dev/tags/type2Tag';
import {
  eraseTag,
  lockTag,
  readTag,
  setPassword,
  writeTag,
} from '../../../src/nfc/type2';
import {formatHex} from '../../../src/utils/bytes';
import {
  NEW_PASSWORD,
  OLD_PASSWORD,
  UID,
  createMessage,
} from '../../support/nfcPhone';
import {connectTag} from '../../support/type2Connection';

const MESSAGE = createMessage(30);
const createTag = (chipName, options) =>
  createType2Tag({chipName, uid: UID, ...options});

describe('the Lock Control TLV of an NTAG213', () => {
  test.each([
    [139, '0103A00C'],
    [140, '0389D101'],
  ])(
    'at a total of %i bytes, page 4 is %s',
    async (totalBytes, expectedHex) => {
      const tag = createTag('ntag213');
      await writeTag(connectTag(tag), createMessage(totalBytes - 3));
      expect(formatHex(tag.getPage(4))).toBe(expectedHex);
    },
  );

  test('is kept when it is not the factory one', async () => {
    const tag = createTag('ntag213', {pages: {4: '0103A01044'}});
    expect((await readTag(connectTag(tag))).availableBytes).toBe(139);
  });
});

describe('a range that a Memory Control TLV reserves', () => {
  // Reserves the 6 bytes from address 34.
  const createReservedTag = () =>
    createTag('ntag215', {
      pages: {4: '02032206040300FE', 8: '0000AAAAAAAAAAAA'},
    });

  test('is skipped by a write', async () => {
    const tag = createReservedTag();
    await writeTag(connectTag(tag), MESSAGE);
    expect(formatHex(tag.memory.slice(34, 40))).toBe('AAAAAAAAAAAA');
  });

  test('is skipped by a read', async () => {
    const tag = createReservedTag();
    await writeTag(connectTag(tag), MESSAGE);
    expect((await readTag(connectTag(tag))).messageBytes).toEqual(MESSAGE);
  });

  test('is not available', async () => {
    const {availableBytes} = await readTag(connectTag(createReservedTag()));
    expect(availableBytes).toBe(496 - 5 - 6);
  });
});

test.each([
  ['a static lock bit', 'ntag213', {2: '00480001'}],
  ['a dynamic lock bit', 'ntag216', {0xe2: '0001'}],
  ['a lock bit that its Lock Control TLV locates', 'clone', {0x28: '02'}],
])('a tag with %s is refused before any WRITE', async (_, chipName, pages) => {
  const onProgress = jest.fn();
  const connection = connectTag(createTag(chipName, {pages}));
  await expect(
    writeTag(connection, MESSAGE, {onProgress}),
  ).rejects.toMatchObject({code: 'readOnly'});
  expect(onProgress).not.toHaveBeenCalled();
});

describe('a message that another app wrote past the declared area', () => {
  const messageBytes = createMessage(499);

  test('is read in full', async () => {
    const connection = connectTag(createTag('ntag215', {messageBytes}));
    expect((await readTag(connection)).messageBytes).toEqual(messageBytes);
  });

  test('is erased in full', async () => {
    const tag = createTag('ntag215', {messageBytes});
    await eraseTag(connectTag(tag));
    expect(tag.memory).toEqual(createTag('ntag215').memory);
  });
});

describe('an enabled mirror', () => {
  test('is disabled by a write, which it would corrupt', async () => {
    const tag = createTag('ntag213', {pages: {0x29: '440007FF'}});
    await writeTag(connectTag(tag), MESSAGE);
    expect((await readTag(connectTag(tag))).messageBytes).toEqual(MESSAGE);
  });

  test('refuses a write when the configuration is frozen', async () => {
    const tag = createTag('ntag213', {pages: {0x29: '440007FF40'}});
    await expect(writeTag(connectTag(tag), MESSAGE)).rejects.toMatchObject({
      code: 'configLocked',
    });
  });
});

test('a mirror page without a mirror mode does not block a write', async () => {
  const tag = createTag('ntag213', {pages: {0x29: '040007FF40'}});
  expect((await writeTag(connectTag(tag), MESSAGE)).isChanged).toBe(true);
});

describe('AUTH0 set by another app', () => {
  const connectWithAuth0 = auth0Hex =>
    connectTag(createTag('ntag213', {pages: {0x29: `040000${auth0Hex}`}}));

  test('inside user memory asks for the password before a write', async () => {
    await expect(
      writeTag(connectWithAuth0('27'), MESSAGE),
    ).rejects.toMatchObject({code: 'passwordRequired'});
  });

  test('after user memory allows a write without the password', async () => {
    expect((await writeTag(connectWithAuth0('28'), MESSAGE)).isChanged).toBe(
      true,
    );
  });

  test.each([
    ['2C', 'writesOnly'],
    ['2D', null],
  ])('at page %s gives passwordScope %s', async (auth0Hex, passwordScope) => {
    expect((await readTag(connectWithAuth0(auth0Hex))).passwordScope).toBe(
      passwordScope,
    );
  });
});

describe('an Ultralight EV1', () => {
  test('is written with the password that another app set', async () => {
    const tag = createTag('ultralightEv1', {password: formatHex(OLD_PASSWORD)});
    expect(
      await writeTag(connectTag(tag), MESSAGE, {password: OLD_PASSWORD}),
    ).toMatchObject({
      tagType: 'ultralight',
      capacityBytes: 48,
      messageBytes: MESSAGE,
    });
  });

  test('gets no raw lock', async () => {
    await expect(
      lockTag(connectTag(createTag('ultralightEv1'))),
    ).rejects.toMatchObject({reason: 'lockUnsupported'});
  });
});

describe('an NTAG I2C, which shares the size byte of NTAG216', () => {
  const chip = {
    ...CHIPS.ntag216,
    versionHex: '0004040502021303',
    containerSize: 0xea,
  };

  test('gets no password', async () => {
    const connection = connectTag(createType2Tag({chip, uid: UID}));
    await expect(setPassword(connection, NEW_PASSWORD)).rejects.toMatchObject({
      reason: 'passwordUnsupported',
    });
  });

  test('is never written past page E1, whatever its container declares', async () => {
    const connection = connectTag(createType2Tag({chip, uid: UID}));
    await expect(
      writeTag(connection, createMessage(884)),
    ).rejects.toMatchObject({code: 'capacity', availableBytes: 888});
  });
});

test('a clone that declares more memory than it has is left unchanged', async () => {
  const createOverstatedTag = () =>
    createTag('ultralight', {pages: {3: 'E1101200'}});
  const tag = createOverstatedTag();
  await expect(writeTag(connectTag(tag), MESSAGE)).rejects.toMatchObject({
    code: 'incompatible',
  });
  expect(tag.memory).toEqual(createOverstatedTag().memory);
});

describe.each([
  ['one byte', [0x00]],
  ['no bytes', []],
])('a NAK that arrives as %s', (_, nakResponse) => {
  test('is not taken for a PACK', async () => {
    const tag = createTag('ntag213', {password: formatHex(OLD_PASSWORD)});
    await expect(
      readTag(connectTag(tag, {nakResponse}), {password: NEW_PASSWORD}),
    ).rejects.toMatchObject({code: 'authFailed'});
  });

  test('is not taken for a successful WRITE', async () => {
    // The lock bit is at the default position, which no TLV announces.
    const tag = createTag('clone', {
      pages: {4: '0300FE0000000000', 0x28: '01'},
    });
    await expect(
      writeTag(connectTag(tag, {nakResponse}), createMessage(100)),
    ).rejects.toMatchObject({code: 'verifyFailed'});
  });
});
