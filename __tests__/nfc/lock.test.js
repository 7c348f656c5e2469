import {createNdefTag} from '../../dev/tags/ndefTag';
import {createType2Tag} from '../../dev/tags/type2Tag';
import {formatHex} from '../../src/utils/bytes';
import {
  OLD_PASSWORD,
  PLATFORMS,
  UID,
  createMessage,
  createPhone,
} from '../support/nfcPhone';

describe.each(PLATFORMS)('locking on %s', platform => {
  const lockTag = (tag, options) =>
    createPhone(platform, tag).runTask(tagHandle => tagHandle.lock(options));

  test.each([
    ['url', 0x28, 'FF0F3FBD'],
    ['cafe', 0x82, 'FF000FBD'],
    ['allKinds', 0xe2, 'FF3F7FBD'],
  ])(
    'sets the container and every lock bit of %s',
    async (tagId, dynamicLockPage, expectedHex) => {
      const {runTask, simulatedTag} = createPhone(platform, tagId);
      await runTask(tagHandle => tagHandle.lock());
      expect({
        staticLock: formatHex(simulatedTag.getPage(2).slice(2)),
        access: simulatedTag.getPage(3)[3],
        dynamicLock: formatHex(simulatedTag.getPage(dynamicLockPage)),
      }).toEqual({staticLock: 'FFFF', access: 0x0f, dynamicLock: expectedHex});
    },
  );

  test.each(['url', 'ultralight', 'clone', 'iso7816'])(
    'makes %s refuse a later write',
    async tagId => {
      const {runTask} = createPhone(platform, tagId);
      await runTask(tagHandle => tagHandle.lock());
      await expect(
        runTask(tagHandle => tagHandle.write(createMessage(20))),
      ).rejects.toMatchObject({code: 'readOnly'});
    },
  );

  test.each(['url', 'ultralight', 'iso7816'])(
    'reports no change when %s is locked again',
    async tagId => {
      const {runTask} = createPhone(platform, tagId);
      await runTask(tagHandle => tagHandle.lock());
      expect(await runTask(tagHandle => tagHandle.lock())).toMatchObject({
        locked: true,
        isChanged: false,
      });
    },
  );

  test('completes a lock that only the container records', async () => {
    const tag = createType2Tag({
      chipName: 'ntag213',
      uid: UID,
      pages: {3: 'E110120F'},
      messageBytes: createMessage(20),
    });
    expect((await lockTag(tag)).isChanged).toBe(true);
  });

  test('locks a tag whose container page is already frozen', async () => {
    const tag = createType2Tag({
      chipName: 'ntag213',
      uid: UID,
      pages: {2: '00480800'},
      messageBytes: createMessage(20),
    });
    expect((await lockTag(tag)).locked).toBe(true);
  });

  test('refuses to make damaged content permanent', async () => {
    await expect(lockTag('damaged')).rejects.toMatchObject({
      code: 'malformed',
      isTagChanged: false,
    });
  });

  test('refuses to make a truncated record permanent', async () => {
    const messageBytes = createMessage(40).slice(0, 20);
    const tag = createType2Tag({chipName: 'ntag213', uid: UID, messageBytes});
    await expect(lockTag(tag)).rejects.toMatchObject({
      code: 'malformed',
      isTagChanged: false,
    });
  });

  test('asks for the password of a protected tag', async () => {
    await expect(lockTag('passwordWritesOnly')).rejects.toMatchObject({
      code: 'passwordRequired',
      isTagChanged: false,
    });
  });

  test('leaves the password of a locked tag removable', async () => {
    const {runTask} = createPhone(platform, 'passwordWholeTag');
    await runTask(tagHandle => tagHandle.lock({password: OLD_PASSWORD}));
    expect(
      await runTask(tagHandle =>
        tagHandle.removePassword({password: OLD_PASSWORD}),
      ),
    ).toMatchObject({locked: true, passwordScope: null});
  });

  test('fails when the system leaves the tag writable', async () => {
    const tag = createNdefTag({
      family: 'iso7816',
      uid: UID,
      capacity: 512,
      isLockRefused: true,
      messageBytes: createMessage(20),
    });
    await expect(lockTag(tag)).rejects.toMatchObject({code: 'verifyFailed'});
  });
});

test('Android refuses a tag that it cannot make read-only', async () => {
  const {runTask} = createPhone('android', 'mifareClassic');
  await expect(runTask(tagHandle => tagHandle.lock())).rejects.toMatchObject({
    code: 'incompatible',
    reason: 'lockUnsupported',
  });
});
