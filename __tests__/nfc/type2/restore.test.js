import {readTag, writeTag} from '../../../src/nfc/type2';
import {formatHex} from '../../../src/utils/bytes';
import {
  EMPTY_MESSAGE,
  OLD_PASSWORD,
  createMessage,
} from '../../support/nfcPhone';
import {
  STORED_MESSAGE,
  connectTag,
  createTag,
  listCommandIndexes,
} from '../../support/type2Connection';

const MESSAGE = createMessage(70, 'b');
const PROTECTED = {code: 'incompatible', reason: 'protected'};
const UNVERIFIED = {code: 'verifyFailed'};
const writeMessage = connection => writeTag(connection, MESSAGE);
const readMessage = async simulatedTag =>
  (await readTag(connectTag(simulatedTag))).messageBytes;

const createWriteProtectedTag = auth0 =>
  createTag('unknown213', {
    password: formatHex(OLD_PASSWORD),
    passwordScope: 'writesOnly',
    auth0,
  });
/** Stores the letter b as c. */
const createFaultyTag = options =>
  createTag('ntag213', {
    transformUserBytes: bytes =>
      bytes.map(byte => (byte === 0x62 ? 0x63 : byte)),
    ...options,
  });

describe.each([
  ['protects every page', () => createWriteProtectedTag(0x00), PROTECTED],
  ['protects from page 08', () => createWriteProtectedTag(0x08), PROTECTED],
  [
    'has an undeclared lock bit',
    () =>
      createTag('clone', {chipTraits: {controlTlv: []}, pages: {0x28: '01'}}),
    PROTECTED,
  ],
  [
    'has an unknown mirror',
    () => createTag('unknown213', {pages: {0x29: '440008FF'}}),
    UNVERIFIED,
  ],
  ['stores other bytes', createFaultyTag, UNVERIFIED],
  [
    'stores other bytes under a known mirror',
    () => createFaultyTag({pages: {0x29: '440008FF'}}),
    UNVERIFIED,
  ],
])('a write to a chip that %s', (_, createFailingTag, expectedError) => {
  test('fails with isRestored', async () => {
    await expect(
      writeMessage(connectTag(createFailingTag())),
    ).rejects.toMatchObject({...expectedError, isRestored: true});
  });

  test.each([
    ['an exception', null],
    ['one byte', [0x00]],
    ['no bytes', []],
  ])('leaves the old message when a NAK is %s', async (__, nakResponse) => {
    const simulatedTag = createFailingTag();
    await expect(
      writeMessage(connectTag(simulatedTag, {nakResponse})),
    ).rejects.toMatchObject({isRestored: true});
    expect(await readMessage(simulatedTag)).toEqual(
      await readMessage(createFailingTag()),
    );
  });
});

test('a restoration that is interrupted leaves the old message or none', async () => {
  const createFailingTag = () => createWriteProtectedTag(0x08);
  const indexes = await listCommandIndexes(createFailingTag(), writeMessage);
  for (const removalIndex of indexes) {
    const simulatedTag = createFailingTag();
    await expect(
      writeMessage(connectTag(simulatedTag, {removalIndex})),
    ).rejects.toMatchObject({code: 'lost'});
    expect([STORED_MESSAGE, EMPTY_MESSAGE]).toContainEqual(
      simulatedTag.getMessageBytes(),
    );
  }
});

test('isRestored is false when the old message does not read back', async () => {
  const simulatedTag = createTag('ntag213', {
    transformUserBytes: bytes => bytes.map(byte => byte | 0x80),
  });
  await expect(writeMessage(connectTag(simulatedTag))).rejects.toMatchObject({
    ...UNVERIFIED,
    isRestored: false,
  });
});
