import {createNdefTag} from '../../dev/tags/ndefTag';
import {createType2Tag} from '../../dev/tags/type2Tag';
import {SAMPLE_TAGS} from '../../dev/sampleTags';
import {decodeMessage} from '../../src/ndef';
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

describe.each(PLATFORMS)('reading on %s', platform => {
  const readTag = (tag, options) =>
    createPhone(platform, tag).runTask(tagHandle =>
      readTagState(tagHandle, options),
    );

  test('reports the chip, its sizes and its protection', async () => {
    expect(await readTag('cafe')).toMatchObject({
      uid: '04A23B1A6C5E80',
      tagType: 'ntag215',
      capacityBytes: 504,
      availableByteCount: 496,
      usedBytes: 111,
      writable: true,
      locked: false,
      passwordScope: null,
      isPasswordSupported: true,
      isConfigLocked: false,
      pageCount: 135,
    });
  });

  test.each([
    ['url', 'ntag213', 1],
    ['allKinds', 'ntag216', 11],
    ['manyRecords', 'ntag216', 20],
    ['ultralight', 'ultralight', 1],
    ['clone', 'ultralight', 1],
    ['longContent', 'iso7816', 2],
    ['iso15693', 'iso15693', 1],
    ['blank215', 'ntag215', 0],
  ])('reads %s as %s with %i records', async (tagId, tagType, recordCount) => {
    const state = await readTag(tagId);
    expect([state.tagType, decodeMessage(state.messageBytes).length]).toEqual([
      tagType,
      recordCount,
    ]);
  });

  test('leaves the memory as it was', async () => {
    const {runTask, simulatedTag} = createPhone(platform, 'cafe');
    await runTask(tagHandle => readTagState(tagHandle, {isFullRead: true}));
    expect(simulatedTag.memory).toEqual(SAMPLE_TAGS.cafe.createTag().memory);
  });

  test('reports a missing UID as null', async () => {
    expect((await readTag('noUid')).uid).toBeNull();
  });

  test('reads a blank system NDEF tag as empty', async () => {
    const tag = createNdefTag({family: 'iso7816', uid: UID, capacity: 512});
    expect(await readTag(tag)).toMatchObject({
      messageBytes: EMPTY_MESSAGE,
      usedBytes: 0,
      pages: null,
    });
  });

  test('keeps the ID of a record on a system NDEF tag', async () => {
    const messageBytes = Uint8Array.of(
      0xd9,
      1,
      2,
      2,
      0x55,
      0xab,
      0xcd,
      4,
      0x61,
    );
    const tag = createNdefTag({
      family: 'iso7816',
      uid: UID,
      capacity: 512,
      messageBytes,
    });
    expect((await readTag(tag)).messageBytes).toEqual(messageBytes);
  });

  test('reports damaged content with the state of the tag', async () => {
    await expect(readTag('damaged')).rejects.toMatchObject({
      code: 'malformed',
      tagState: {tagType: 'ntag213', capacityBytes: 144, messageBytes: null},
    });
  });

  test.each(['unformatted', 'notNdef'])(
    'reports the %s sample as incompatible',
    async reason => {
      await expect(readTag(reason)).rejects.toMatchObject({
        code: 'incompatible',
        reason,
        tagState: {uid: expect.any(String)},
      });
    },
  );

  test('asks for the password of a read-protected tag', async () => {
    await expect(readTag('passwordWholeTag')).rejects.toMatchObject({
      code: 'passwordRequired',
      uid: '046B5E12F0A980',
    });
  });

  test('reads a read-protected tag with its password', async () => {
    expect(
      await readTag('passwordWholeTag', {password: OLD_PASSWORD}),
    ).toMatchObject({passwordScope: 'wholeTag', writable: true, usedBytes: 55});
  });

  test('reports a wrong password as authFailed', async () => {
    await expect(
      readTag('passwordWholeTag', {password: NEW_PASSWORD}),
    ).rejects.toMatchObject({code: 'authFailed'});
  });

  test('reads a write-protected tag without a password', async () => {
    expect((await readTag('passwordWritesOnly')).passwordScope).toBe(
      'writesOnly',
    );
  });

  test('reads without a password when protection starts after the message', async () => {
    const messageBytes = createMessage(20);
    const tag = createType2Tag({
      chipName: 'ntag215',
      uid: UID,
      messageBytes,
      pages: {0x83: '0400001080'},
    });
    expect((await readTag(tag)).messageBytes).toEqual(messageBytes);
  });

  test('asks for the password when protection starts inside the message', async () => {
    const tag = createType2Tag({
      chipName: 'ntag215',
      uid: UID,
      messageBytes: createMessage(90),
      pages: {0x83: '0400001080'},
    });
    await expect(readTag(tag)).rejects.toMatchObject({
      code: 'passwordRequired',
    });
  });

  test('lists only the pages that a scan read', async () => {
    const {pages} = await readTag('blank216');
    expect(pages).toHaveLength(32 + 7);
  });

  test('gives every page its role in a full read', async () => {
    const {pages} = await readTag('url', {isFullRead: true});
    expect(pages.map(page => page.role)).toEqual([
      'uid',
      'uid',
      'staticLock',
      'capabilityContainer',
      'control',
      ...Array(5).fill('message'),
      ...Array(30).fill('free'),
      'dynamicLock',
      'config',
      'config',
      'password',
      'password',
    ]);
  });

  test('shows the password pages as zeros', async () => {
    const {pages} = await readTag('passwordWholeTag', {
      password: OLD_PASSWORD,
      isFullRead: true,
    });
    const passwordPages = pages.filter(page => page.role === 'password');
    expect(passwordPages.map(page => page.hex)).toEqual([
      '00000000',
      '00000000',
    ]);
  });
});

test('Android reads MIFARE Classic through system NDEF', async () => {
  const {runTask} = createPhone('android', 'mifareClassic');
  expect((await runTask(tagHandle => readTagState(tagHandle))).tagType).toBe(
    'mifareClassic',
  );
});

test('Android reports a damaged system NDEF tag as malformed', async () => {
  const damagedTag = createNdefTag({
    family: 'iso7816',
    uid: UID,
    capacity: 512,
    messageBytes: [0xd1, 1, 99],
  });
  const {runTask} = createPhone('android', damagedTag);
  await expect(
    runTask(tagHandle => readTagState(tagHandle)),
  ).rejects.toMatchObject({
    code: 'malformed',
  });
});
