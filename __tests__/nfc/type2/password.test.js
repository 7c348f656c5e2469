import {
  readTag,
  removePassword,
  setPassword,
  writeTag,
} from '../../../src/nfc/type2';
import {formatHex, parseHex} from '../../../src/utils/bytes';
import {
  NEW_PASSWORD,
  OLD_PASSWORD,
  createMessage,
} from '../../support/nfcPhone';
import {
  PWD_AUTH,
  connectTag,
  countCommands,
  createTag,
  listCommandIndexes,
  listWritablePages,
} from '../../support/type2Connection';

const NEW_MESSAGE = createMessage(20, 'b');
const password = formatHex(OLD_PASSWORD);

describe.each([
  ['ntag213', {}],
  ['ntag216', {isConfigDeferred: true}],
  ['ntag213', {hasFastRead: false}],
  ['ntag213f', {}],
  ['ntag213tt', {}],
  ['feiju215', {}],
  ['fudan', {}],
])('a password on %s %j', (chipId, chipTraits) => {
  describe.each(['wholeTag', 'writesOnly'])('with scope %s', scope => {
    async function createProtectedTag() {
      const simulatedTag = createTag(chipId, {chipTraits});
      await setPassword(connectTag(simulatedTag), NEW_PASSWORD, {scope});
      return simulatedTag;
    }

    test('leaves no page writable, not even the lock bytes', async () => {
      expect(listWritablePages(await createProtectedTag())).toEqual([]);
    });

    test('lets its owner write', async () => {
      const connection = connectTag(await createProtectedTag());
      expect(
        await writeTag(connection, NEW_MESSAGE, {password: NEW_PASSWORD}),
      ).toMatchObject({messageBytes: NEW_MESSAGE, passwordScope: scope});
    });

    test('leaves the factory memory after its removal', async () => {
      const simulatedTag = await createProtectedTag();
      await removePassword(connectTag(simulatedTag), {password: NEW_PASSWORD});
      expect(simulatedTag.memory).toEqual(createTag(chipId).memory);
    });
  });
});

test("wholeTag leaves page 0 readable for Android's presence check", async () => {
  const simulatedTag = createTag('ntag213');
  await setPassword(connectTag(simulatedTag), NEW_PASSWORD);
  simulatedTag.activate();
  expect(simulatedTag.executeCommand([0x30, 0])).toHaveLength(16);
});

test('setting a password keeps the other bytes of CFG0', async () => {
  const simulatedTag = createTag('ntag213tt', {pages: {0x29: '0F0600FF'}});
  await setPassword(connectTag(simulatedTag), NEW_PASSWORD);
  expect(formatHex(simulatedTag.getPage(0x29))).toBe('0F060002');
});

test('a change moves a protection from page 04 to page 02', async () => {
  const simulatedTag = createTag('ntag213', {password, auth0: 0x04});
  await setPassword(connectTag(simulatedTag), NEW_PASSWORD, {
    password: OLD_PASSWORD,
  });
  expect(listWritablePages(simulatedTag)).toEqual([]);
});

test('FFFFFFFF is refused as a new password before any command', async () => {
  const connection = connectTag(createTag('ntag213'));
  await expect(
    setPassword(connection, parseHex('FFFFFFFF')),
  ).rejects.toMatchObject({code: 'factoryPassword'});
  expect(connection.commands).toEqual([]);
});

test('FFFFFFFF authenticates with a tag that it already protects', async () => {
  const connection = connectTag(createTag('ntag213', {password: 'FFFFFFFF'}));
  const state = await removePassword(connection, {
    password: parseHex('FFFFFFFF'),
  });
  expect(state.passwordScope).toBeNull();
});

test.each([
  ['passwordUnsupported', 'ntag212', {}],
  ['passwordUnsupported', 'unknown213', {}],
  ['protected', 'unknown213', {password}],
  ['unformatted', 'ntag213', {isFormatted: false}],
  ['tagLocked', 'ntag213', {pages: {3: 'E110120F'}}],
])('setPassword gives the reason %s on %s', async (reason, chipId, options) => {
  await expect(
    setPassword(connectTag(createTag(chipId, options)), NEW_PASSWORD),
  ).rejects.toMatchObject({code: 'incompatible', reason});
});

describe.each([
  ['isAuth0Ignored', 'wholeTag', 'protectionIneffective'],
  ['isAuth0Ignored', 'writesOnly', 'protectionIneffective'],
  ['isProtIgnored', 'wholeTag', 'readProtectionIneffective'],
])('a clone with %s, under scope %s', (trait, scope, reason) => {
  const createClone = () =>
    createTag('feiju213', {chipTraits: {[trait]: true}});
  const protectTag = connection =>
    setPassword(connection, NEW_PASSWORD, {scope});

  test(`fails with the reason ${reason}`, async () => {
    await expect(protectTag(connectTag(createClone()))).rejects.toMatchObject({
      reason,
      isRestored: true,
    });
  });

  test('is left as it was', async () => {
    const simulatedTag = createClone();
    await protectTag(connectTag(simulatedTag)).catch(error => error);
    expect(simulatedTag.memory).toEqual(createClone().memory);
  });

  test('is not reported as protected after a signal drop', async () => {
    for (const index of await listCommandIndexes(createClone(), protectTag)) {
      const connection = connectTag(createClone(), {dropIndexes: [index]});
      await expect(protectTag(connection)).rejects.toHaveProperty('code');
    }
  });
});

test('a failed change of scope restores the previous password', async () => {
  const createClone = () =>
    createTag('feiju213', {
      chipTraits: {isProtIgnored: true},
      password,
      passwordScope: 'writesOnly',
    });
  const simulatedTag = createClone();
  await setPassword(connectTag(simulatedTag), NEW_PASSWORD, {
    password: OLD_PASSWORD,
  }).catch(error => error);
  expect(simulatedTag.memory).toEqual(createClone().memory);
});

describe('a fault during PWD_AUTH', () => {
  // GET_VERSION and the READ of the header precede it.
  const AUTH_INDEX = 2;
  const connectProtectedTag = options =>
    connectTag(createTag('ntag213', {password}), options);
  const readWithPassword = connection =>
    readTag(connection, {password: OLD_PASSWORD});

  test('is authFailed after a signal drop, which looks like a refusal', async () => {
    await expect(
      readWithPassword(connectProtectedTag({dropIndexes: [AUTH_INDEX]})),
    ).rejects.toMatchObject({code: 'authFailed'});
  });

  test('does not repeat the password', async () => {
    const connection = connectProtectedTag({dropIndexes: [AUTH_INDEX]});
    await readWithPassword(connection).catch(error => error);
    expect(countCommands(connection, PWD_AUTH)).toBe(1);
  });

  test('is lost after a removal', async () => {
    await expect(
      readWithPassword(connectProtectedTag({removalIndex: AUTH_INDEX})),
    ).rejects.toMatchObject({code: 'lost'});
  });
});

test('one wrong password costs one attempt of AUTHLIM', async () => {
  const simulatedTag = createTag('ntag213', {password, pages: {0x2a: '82'}});
  await readTag(connectTag(simulatedTag), {password: NEW_PASSWORD}).catch(
    error => error,
  );
  const state = await readTag(connectTag(simulatedTag), {
    password: OLD_PASSWORD,
  });
  expect(state.passwordScope).toBe('wholeTag');
});

describe.each([
  ['one byte', [0x00]],
  ['no bytes', []],
])('a NAK that arrives as %s', (_, nakResponse) => {
  test('is not treated as a PACK', async () => {
    const connection = connectTag(createTag('ntag213', {password}), {
      nakResponse,
    });
    await expect(
      readTag(connection, {password: NEW_PASSWORD}),
    ).rejects.toMatchObject({code: 'authFailed'});
  });

  test('shows that a protection works', async () => {
    const connection = connectTag(createTag('ntag213'), {nakResponse});
    const state = await setPassword(connection, NEW_PASSWORD, {
      scope: 'writesOnly',
    });
    expect(state.passwordScope).toBe('writesOnly');
  });
});
