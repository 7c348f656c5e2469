import {createType2Tag} from '../../dev/tags/type2Tag';
import {SAMPLE_TAGS} from '../../dev/sampleTags';
import {formatHex} from '../../src/utils/bytes';
import {
  NEW_PASSWORD,
  OLD_PASSWORD,
  PLATFORMS,
  UID,
  createMessage,
  createPhone,
} from '../support/nfcPhone';

/** Returns CFG0, CFG1, PWD and PACK. */
function getConfigHex({memory}) {
  return formatHex(memory.slice(-16)).match(/.{8}/g).join(' ');
}

describe.each(PLATFORMS)('passwords on %s', platform => {
  test.each([
    ['wholeTag', '04000002 80050000 0F1E2D3C 00000000'],
    ['writesOnly', '04000000 00050000 0F1E2D3C 00000000'],
  ])('scope %s stores its configuration', async (scope, expectedHex) => {
    const {runTask, simulatedTag} = createPhone(platform, 'blank216');
    const state = await runTask(tagHandle =>
      tagHandle.setPassword(NEW_PASSWORD, {scope}),
    );
    expect([state.passwordScope, getConfigHex(simulatedTag)]).toEqual([
      scope,
      expectedHex,
    ]);
  });

  test('setting keeps the counter bits and clears the attempt limit', async () => {
    const countingTag = createType2Tag({
      chipName: 'ntag213',
      uid: UID,
      pages: {0x2a: '13'},
    });
    await createPhone(platform, countingTag).runTask(tagHandle =>
      tagHandle.setPassword(NEW_PASSWORD),
    );
    expect(countingTag.getPage(0x2a)[0]).toBe(0x90);
  });

  test('changing asks for the old password', async () => {
    const {runTask} = createPhone(platform, 'passwordWritesOnly');
    await expect(
      runTask(tagHandle => tagHandle.setPassword(NEW_PASSWORD)),
    ).rejects.toMatchObject({code: 'passwordRequired', isTagChanged: false});
  });

  test('one contact writes a message and then protects it', async () => {
    const {runTask} = createPhone(platform, 'blank213');
    const messageBytes = createMessage(40);
    const state = await runTask(async tagHandle => {
      await tagHandle.write(messageBytes);
      return tagHandle.setPassword(NEW_PASSWORD, {scope: 'writesOnly'});
    });
    expect(state).toMatchObject({messageBytes, passwordScope: 'writesOnly'});
  });

  test('removing restores the factory configuration', async () => {
    const {runTask, simulatedTag} = createPhone(platform, 'passwordWholeTag');
    await runTask(tagHandle =>
      tagHandle.removePassword({password: OLD_PASSWORD}),
    );
    expect(getConfigHex(simulatedTag)).toBe(
      getConfigHex(SAMPLE_TAGS.blank215.createTag()),
    );
  });

  test('removing from an unprotected tag changes nothing', async () => {
    const {runTask} = createPhone(platform, 'url');
    expect(
      (await runTask(tagHandle => tagHandle.removePassword())).isChanged,
    ).toBe(false);
  });

  test('a wrong password is sent once', async () => {
    const {runTask, simulatedTag} = createPhone(platform, 'passwordWholeTag');
    const executeCommand = jest.spyOn(simulatedTag, 'executeCommand');
    await expect(
      runTask(tagHandle => tagHandle.removePassword({password: NEW_PASSWORD})),
    ).rejects.toMatchObject({code: 'authFailed', isTagChanged: false});
    expect(
      executeCommand.mock.calls.filter(([[opcode]]) => opcode === 0x1b),
    ).toHaveLength(1);
  });

  test('protection stays off when the tag does not accept the new password', async () => {
    const {runTask, simulatedTag} = createPhone(platform, 'blank213');
    const onStep = step =>
      step === 'verifying' && simulatedTag.getPage(0x2b).fill(0x55);
    await expect(
      runTask(tagHandle => tagHandle.setPassword(NEW_PASSWORD), {onStep}),
    ).rejects.toMatchObject({code: 'verifyFailed'});
    expect(simulatedTag.getPage(0x29)[3]).toBe(0xff);
  });

  describe.each([
    [
      'setting',
      tagHandle =>
        tagHandle.setPassword(NEW_PASSWORD, {password: OLD_PASSWORD}),
    ],
    [
      'removing',
      tagHandle => tagHandle.removePassword({password: OLD_PASSWORD}),
    ],
  ])('%s', (_, operation) => {
    test('refuses a frozen configuration', async () => {
      const {runTask} = createPhone(platform, 'configLocked');
      await expect(runTask(operation)).rejects.toMatchObject({
        code: 'configLocked',
        isTagChanged: false,
      });
    });

    test.each(['ultralight', 'clone', 'iso7816'])(
      'is unsupported on %s',
      async tagId => {
        const {runTask} = createPhone(platform, tagId);
        await expect(runTask(operation)).rejects.toMatchObject({
          code: 'incompatible',
          reason: 'passwordUnsupported',
        });
      },
    );
  });
});
