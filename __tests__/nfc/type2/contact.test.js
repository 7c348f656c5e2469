import {openType2Tag} from '../../../src/nfc/type2';
import {formatHex} from '../../../src/utils/bytes';
import {
  NEW_PASSWORD,
  OLD_PASSWORD,
  createMessage,
} from '../../support/nfcPhone';
import {
  PWD_AUTH,
  STORED_MESSAGE,
  WRITE,
  connectTag,
  countCommands,
  createTag,
} from '../../support/type2Connection';

const FAST_READ = 0x3a;
const password = formatHex(OLD_PASSWORD);

function openTag(simulatedTag, options) {
  const connection = connectTag(simulatedTag);
  return {connection, type2Tag: openType2Tag(connection, options)};
}

describe.each([
  ['writesOnly', 0x00],
  ['wholeTag', 0x02],
  ['wholeTag', 0x04],
])('a one-word update under %s from page %i', (passwordScope, auth0) => {
  async function updateWord() {
    const messageBytes = createMessage(50);
    const {connection, type2Tag} = openTag(
      createTag('ntag213', {messageBytes, password, passwordScope, auth0}),
    );
    await type2Tag.inspect({password: OLD_PASSWORD});
    // Five letters, across two pages.
    const newMessageBytes = messageBytes.slice().fill(0x62, 30, 35);
    await type2Tag.write(newMessageBytes, {password: OLD_PASSWORD});
    return connection;
  }

  test('takes at most 10 commands', async () => {
    expect((await updateWord()).commands.length).toBeLessThanOrEqual(10);
  });

  test('needs no reconnection', async () => {
    expect((await updateWord()).reconnectCount).toBe(0);
  });
});

test('a scan finds a wholeTag protection with one reconnection', async () => {
  const {connection, type2Tag} = openTag(createTag('ntag213', {password}));
  await type2Tag.inspect().catch(error => error);
  expect(connection.reconnectCount).toBe(1);
});

describe.each([
  ['wholeTag', 2],
  ['writesOnly', 3],
])('a write and then a %s password on a blank tag', (scope, reconnectCount) => {
  async function writeAndProtect() {
    const {connection, type2Tag} = openTag(
      createTag('ntag213', {messageBytes: []}),
    );
    await type2Tag.inspect();
    await type2Tag.write(STORED_MESSAGE);
    await type2Tag.setPassword(NEW_PASSWORD, {scope});
    return connection;
  }

  test('fetch a page again only to read back its WRITE', async () => {
    const {commands} = await writeAndProtect();
    const cachedPages = new Set();
    const repeatedPages = [];
    for (const [opcode, firstPage, lastPage] of commands) {
      if (opcode === WRITE) {
        cachedPages.delete(firstPage);
      }
      for (
        let page = firstPage;
        opcode === FAST_READ && page <= lastPage;
        page++
      ) {
        repeatedPages.push(...(cachedPages.has(page) ? [page] : []));
        cachedPages.add(page);
      }
    }
    expect(repeatedPages).toEqual([]);
  });

  test(`reconnect ${reconnectCount} times`, async () => {
    expect((await writeAndProtect()).reconnectCount).toBe(reconnectCount);
  });
});

test('a second inspect sends no command', async () => {
  const {connection, type2Tag} = openTag(createTag('ntag216'));
  await type2Tag.inspect();
  const commandCount = connection.commands.length;
  await type2Tag.inspect();
  expect(connection.commands).toHaveLength(commandCount);
});

test('isChanged describes one call', async () => {
  const {type2Tag} = openTag(createTag('ntag213'));
  await type2Tag.write(createMessage(20));
  expect((await type2Tag.write(createMessage(20))).isChanged).toBe(false);
});

test('each change reports writing and then verifying', async () => {
  const steps = [];
  const {type2Tag} = openTag(createTag('ntag213'), {
    onProgress: step => steps.push(step),
  });
  await type2Tag.write(createMessage(20));
  await type2Tag.lock();
  expect(steps).toEqual(['writing', 'verifying', 'writing', 'verifying']);
});

test('a write may follow setPassword without a password', async () => {
  const {type2Tag} = openTag(createTag('ntag213'));
  await type2Tag.setPassword(NEW_PASSWORD);
  expect((await type2Tag.write(createMessage(20))).isChanged).toBe(true);
});

test('clearCache makes inspect see what a system call changed', async () => {
  const simulatedTag = createTag('ultralight', {isFormatted: false});
  const {type2Tag} = openTag(simulatedTag);
  await type2Tag.inspect();
  simulatedTag.format(STORED_MESSAGE);
  type2Tag.clearCache();
  expect((await type2Tag.inspect()).messageBytes).toEqual(STORED_MESSAGE);
});

describe('authenticate', () => {
  const openProtectedTag = () =>
    openTag(createTag('ntag213', {password, passwordScope: 'writesOnly'}));

  test('sends no password to an unprotected tag', async () => {
    const {connection, type2Tag} = openTag(createTag('ntag213'));
    await type2Tag.authenticate(OLD_PASSWORD);
    expect(countCommands(connection, PWD_AUTH)).toBe(0);
  });

  test('authenticates once for the contact', async () => {
    const {connection, type2Tag} = openProtectedTag();
    await type2Tag.authenticate(OLD_PASSWORD);
    await type2Tag.write(createMessage(20), {password: OLD_PASSWORD});
    expect(countCommands(connection, PWD_AUTH)).toBe(1);
  });

  test.each([
    ['passwordRequired', undefined],
    ['authFailed', NEW_PASSWORD],
  ])('throws %s', async (code, givenPassword) => {
    await expect(
      openProtectedTag().type2Tag.authenticate(givenPassword),
    ).rejects.toMatchObject({code});
  });
});
