import {createNdefTag} from '../../dev/tags/ndefTag';
import {NTAG_CAPACITIES} from '../../src/nfc';
import {
  EMPTY_MESSAGE,
  NEW_PASSWORD,
  OLD_PASSWORD,
  PLATFORMS,
  UID,
  createMessage,
  createPhone,
} from '../support/nfcPhone';

const MESSAGE = createMessage(30);

test('NTAG_CAPACITIES lists user memory and the factory write limit', () => {
  expect(NTAG_CAPACITIES).toEqual([
    {tagType: 'ntag213', capacityBytes: 144, availableByteCount: 144},
    {tagType: 'ntag215', capacityBytes: 504, availableByteCount: 496},
    {tagType: 'ntag216', capacityBytes: 888, availableByteCount: 872},
  ]);
});

describe.each(PLATFORMS)('writing on %s', platform => {
  function startWrite(tag, messageBytes = MESSAGE, options = {}) {
    const phone = createPhone(platform, tag);
    return {
      ...phone,
      result: phone.runTask(tagHandle =>
        tagHandle.write(messageBytes, options),
      ),
    };
  }

  test.each([
    'blank213',
    'cafe',
    'damaged',
    'ultralight',
    'clone',
    'iso7816',
    'iso15693',
    'noUid',
  ])('stores the message on %s', async tagId => {
    const {result, simulatedTag} = startWrite(tagId);
    expect(await result).toMatchObject({
      messageBytes: MESSAGE,
      isChanged: true,
    });
    expect(simulatedTag.getMessageBytes()).toEqual(MESSAGE);
  });

  test.each([
    [254, 257],
    [255, 260],
  ])('a %i-byte message uses %i bytes', async (byteCount, usedBytes) => {
    const {result, simulatedTag} = startWrite(
      'blank215',
      createMessage(byteCount),
    );
    expect((await result).usedBytes).toBe(usedBytes);
    expect(simulatedTag.getMessageBytes()).toEqual(createMessage(byteCount));
  });

  describe.each([
    ['blank213', 141, 144],
    ['blank215', 491, 496],
    ['blank216', 867, 872],
    ['ultralight', 45, 48],
    ['clone', 136, 139],
    ['iso15693', 307, 312],
  ])('at the limit of %s', (tagId, byteCount, availableByteCount) => {
    test('accepts a message that fills it exactly', async () => {
      const {result} = startWrite(tagId, createMessage(byteCount));
      expect((await result).usedBytes).toBe(availableByteCount);
    });

    test('refuses one byte more before any change', async () => {
      const {result} = startWrite(tagId, createMessage(byteCount + 1));
      await expect(result).rejects.toMatchObject({
        code: 'capacity',
        requiredByteCount: availableByteCount + 1,
        availableByteCount,
        isTagChanged: false,
      });
    });
  });

  test('stores 8 KB on a system NDEF tag', async () => {
    const {result, simulatedTag} = startWrite(
      'longContent',
      createMessage(8192),
    );
    await result;
    expect(simulatedTag.getMessageBytes()).toEqual(createMessage(8192));
  });

  test('stores the message on a blank system NDEF tag', async () => {
    const {result} = startWrite(
      createNdefTag({family: 'iso7816', uid: UID, capacity: 512}),
    );
    expect((await result).messageBytes).toEqual(MESSAGE);
  });

  test.each(['cafe', 'iso7816'])(
    'changes nothing when %s already holds the message',
    async tagId => {
      const {runTask, simulatedTag} = createPhone(platform, tagId);
      const state = await runTask(tagHandle =>
        tagHandle.write(simulatedTag.getMessageBytes()),
      );
      expect(state.isChanged).toBe(false);
    },
  );

  test.each([
    ['Type 2', () => 'readOnly'],
    [
      'system NDEF',
      () =>
        createNdefTag({
          family: 'iso7816',
          uid: UID,
          capacity: 512,
          isReadOnly: true,
        }),
    ],
  ])('refuses a read-only %s tag', async (_, createTag) => {
    await expect(startWrite(createTag()).result).rejects.toMatchObject({
      code: 'readOnly',
      isTagChanged: false,
    });
  });

  test.each([
    ['Type 2', () => 'faultyMemory'],
    [
      'system NDEF',
      () =>
        createNdefTag({
          family: 'iso7816',
          uid: UID,
          capacity: 512,
          transformBytes: () => createMessage(30, 'z'),
        }),
    ],
  ])('fails when a %s tag stores other bytes', async (_, createTag) => {
    await expect(startWrite(createTag()).result).rejects.toMatchObject({
      code: 'verifyFailed',
      isTagChanged: true,
    });
  });

  test.each(['passwordWholeTag', 'passwordWritesOnly'])(
    'asks for the password of %s',
    async tagId => {
      await expect(startWrite(tagId).result).rejects.toMatchObject({
        code: 'passwordRequired',
        isTagChanged: false,
      });
    },
  );

  test.each(['passwordWholeTag', 'passwordWritesOnly', 'configLocked'])(
    'writes %s with its password',
    async tagId => {
      const {result} = startWrite(tagId, MESSAGE, {password: OLD_PASSWORD});
      expect((await result).messageBytes).toEqual(MESSAGE);
    },
  );

  test('ignores a password on an unprotected tag', async () => {
    const {result} = startWrite('url', MESSAGE, {password: NEW_PASSWORD});
    expect((await result).isChanged).toBe(true);
  });

  test('erasing zeroes all user memory after the terminator', async () => {
    const {runTask, simulatedTag} = createPhone(platform, 'cafe');
    await runTask(tagHandle => tagHandle.write(EMPTY_MESSAGE));
    expect([...simulatedTag.memory.slice(16, 520)]).toEqual([
      0x03,
      0x00,
      0xfe,
      ...Array(501).fill(0),
    ]);
  });

  test('erasing a system NDEF tag leaves an empty message', async () => {
    const {runTask} = createPhone(platform, 'iso7816');
    expect(
      await runTask(tagHandle => tagHandle.write(EMPTY_MESSAGE)),
    ).toMatchObject({
      messageBytes: EMPTY_MESSAGE,
      usedBytes: 0,
      isChanged: true,
    });
  });
});
