import {
  lockTag,
  readTag,
  removePassword,
  setPassword,
} from '../../../src/nfc/type2';
import {formatHex} from '../../../src/utils/bytes';
import {NEW_PASSWORD, OLD_PASSWORD} from '../../support/nfcPhone';
import {
  WRITE,
  connectTag,
  countCommands,
  createTag,
  listCommandIndexes,
  listWritablePages,
} from '../../support/type2Connection';

const PARTLY_LOCKED = {writable: false, locked: false, problem: null};
// Every lock bit of an NTAG213, without CFGLCK.
const LOCK_PAGES = {2: '0048FFFFE110120F', 0x28: 'FF0F3FBD'};
const password = formatHex(OLD_PASSWORD);

// A WRITE of a lock page, PWD or PACK has no effect on a locked tag.
test.each([
  ['ntag213', [0x02, 0x28, 0x2b, 0x2c]],
  ['ntag215', [0x02, 0x82, 0x85, 0x86]],
  ['ntag216', [0x02, 0xe2, 0xe5, 0xe6]],
  ['feiju213', [0x02, 0x28, 0x2b, 0x2c]],
  ['fudan', [0x02, 0x28, 0x2b, 0x2c]],
  ['ntag210', [0x02, 0x12, 0x13]],
  ['ntag212', [0x02, 0x24, 0x27, 0x28]],
  ['ultralightEv1', [0x02, 0x12, 0x13]],
])(
  'a locked %s refuses every user and configuration page',
  async (chipId, expectedPages) => {
    const simulatedTag = createTag(chipId);
    await lockTag(connectTag(simulatedTag));
    expect(listWritablePages(simulatedTag)).toEqual(expectedPages);
  },
);

test.each([
  ['blank', 'no message', {messageBytes: []}],
  ['blank', 'one empty record', {messageBytes: [0xd0, 0, 0]}],
  ['blank', 'two empty records', {messageBytes: [0x90, 0, 0, 0x50, 0, 0]}],
  ['unformatted', 'no container', {isFormatted: false}],
  ['lockBitsFrozen', 'frozen static bits', {pages: {2: '00480200'}}],
  ['lockBitsFrozen', 'frozen dynamic bits', {pages: {0x28: '000001'}}],
])('refuses with the reason %s a tag with %s', async (reason, _, options) => {
  const connection = connectTag(createTag('ntag213', options));
  await expect(lockTag(connection)).rejects.toMatchObject({reason});
  expect(countCommands(connection, WRITE)).toBe(0);
});

test('an unidentified chip gets no raw lock', async () => {
  await expect(lockTag(connectTag(createTag('clone')))).rejects.toMatchObject({
    reason: 'lockUnsupported',
  });
});

test('a frozen lock bit of the container does not fail the lock', async () => {
  const simulatedTag = createTag('ntag213', {pages: {2: '00480100'}});
  expect((await lockTag(connectTag(simulatedTag))).locked).toBe(true);
});

test.each([
  ['one locked page', 'ultralightEv1', {2: '00482000'}],
  ['only a read-only container', 'ultralight', {3: 'E110060F'}],
  ['only static bits', 'ntag212', {2: '0048FFFFE110100F'}],
  ['only static bits', 'clone', {2: '0048FFFFE110120F'}],
  ['a clear last dynamic bit', 'ntag213', {...LOCK_PAGES, 0x28: 'FF07'}],
])('%s is a partial lock on %s', async (_, chipId, pages) => {
  expect(await readTag(connectTag(createTag(chipId, {pages})))).toMatchObject(
    PARTLY_LOCKED,
  );
});

test.each([
  ['ultralight', true],
  ['clone', true],
  ['unknown213', true],
  // The default position of the dynamic lock bytes misses the real one.
  ['unknown215', false],
])("after the system's lock, %s has locked=%s", async (chipId, locked) => {
  const simulatedTag = createTag(chipId);
  simulatedTag.makeReadOnly();
  expect(await readTag(connectTag(simulatedTag))).toMatchObject({
    writable: false,
    locked,
  });
});

describe.each(['ntag213', 'ntag212', 'ultralightEv1'])(
  'a lock of %s that is interrupted at any command',
  chipId => {
    async function listInterruptedTags() {
      const simulatedTags = [];
      const indexes = await listCommandIndexes(createTag(chipId), lockTag);
      for (const removalIndex of indexes) {
        const simulatedTag = createTag(chipId);
        await expect(
          lockTag(connectTag(simulatedTag, {removalIndex})),
        ).rejects.toMatchObject({code: 'lost'});
        simulatedTags.push(simulatedTag);
      }
      return simulatedTags;
    }

    test('scans as locked only when nothing is left to do', async () => {
      for (const simulatedTag of await listInterruptedTags()) {
        const {locked} = await readTag(connectTag(simulatedTag));
        const {isChanged} = await lockTag(connectTag(simulatedTag));
        expect(locked).toBe(!isChanged);
      }
    });

    test('is completed by a second lock', async () => {
      for (const simulatedTag of await listInterruptedTags()) {
        expect(await lockTag(connectTag(simulatedTag))).toMatchObject({
          locked: true,
          isConfigLocked: true,
        });
      }
    });
  },
);

test('a lock survives a dropped ACK, although CFGLCK refuses the repetition', async () => {
  for (const index of await listCommandIndexes(createTag('ntag213'), lockTag)) {
    const connection = connectTag(createTag('ntag213'), {
      dropIndexes: [index],
      isReconnectPowerCycle: true,
    });
    expect((await lockTag(connection)).locked).toBe(true);
  }
});

describe('a tag with every lock bit and no CFGLCK', () => {
  const connectLockedTag = () =>
    connectTag(createTag('ntag213', {pages: LOCK_PAGES}));

  test('scans as locked', async () => {
    expect(await readTag(connectLockedTag())).toMatchObject({
      locked: true,
      isConfigLocked: false,
      problem: null,
    });
  });

  test('gets CFGLCK from a lock', async () => {
    expect(await lockTag(connectLockedTag())).toMatchObject({
      isConfigLocked: true,
      isChanged: true,
    });
  });

  test.each([undefined, OLD_PASSWORD, Uint8Array.of(255, 255, 255, 255)])(
    'takes no first password, with the current password %p',
    async currentPassword => {
      const connection = connectLockedTag();
      await expect(
        setPassword(connection, NEW_PASSWORD, {password: currentPassword}),
      ).rejects.toMatchObject({code: 'incompatible', reason: 'tagLocked'});
      expect(countCommands(connection, WRITE)).toBe(0);
    },
  );
});

describe('a locked tag with a password', () => {
  const options = {password: OLD_PASSWORD};
  const createLockedTag = () =>
    createTag('ntag213', {password, pages: LOCK_PAGES});

  test('keeps its configuration open', async () => {
    const connection = connectTag(createTag('ntag213', {password}));
    expect(await lockTag(connection, options)).toMatchObject({
      locked: true,
      isConfigLocked: false,
    });
  });

  test('gets CFGLCK when the password is removed', async () => {
    expect(
      await removePassword(connectTag(createLockedTag()), options),
    ).toMatchObject({passwordScope: null, isConfigLocked: true});
  });

  test('finishes a password change that was interrupted at any command', async () => {
    const changePassword = (connection, currentPassword = OLD_PASSWORD) =>
      setPassword(connection, NEW_PASSWORD, {password: currentPassword});
    const indexes = await listCommandIndexes(createLockedTag(), changePassword);
    for (const removalIndex of indexes) {
      const simulatedTag = createLockedTag();
      const connection = connectTag(simulatedTag, {removalIndex});
      await changePassword(connection).catch(error => error);
      const isProtected = simulatedTag.getPage(0x29)[3] !== 0xff;
      const state = await changePassword(
        connectTag(simulatedTag),
        isProtected ? simulatedTag.getPage(0x2b).slice() : OLD_PASSWORD,
      );
      expect(state.passwordScope).toBe('wholeTag');
    }
  });
});
