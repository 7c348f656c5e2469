import {IS_IOS, tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {
  CUSTOM_TAG_ID,
  SAMPLE_LINK,
  eraseTag,
  isCommandAccepted,
  presentCustomTag,
} from '../../support/tools';
import {
  LINK,
  SAMPLE_PASSWORD,
  answerPasswordPrompt,
  launchComposer,
  launchMemberApp,
  returnHome,
  setPassword,
} from '../../support/writing';
import {copyMemory, readLink, readRecords} from '../../support/writingDevice';

const READ_OPCODES = [0x30, 0x3a];
const USER_WRITE_COMMAND = 'A21001020304';
const NTAG213_CONFIG_PAGE = 0x29;

async function writeLink(tagId) {
  const phone = await launchComposer([LINK], {tagId});
  await tap('写入');
  return phone;
}

describe('a compatible chip', () => {
  test.each(['ntag213f', 'feiju', 'fudan'])(
    '%s takes a password',
    async tagId => {
      const phone = await launchMemberApp({tagId});

      await setPassword();

      expectText('密码已设置');
      expect(isCommandAccepted(phone, tagId, USER_WRITE_COMMAND)).toBe(false);
    },
  );

  test.each(['feijuProtected', 'fudanProtected'])(
    '%s is written with its password',
    async tagId => {
      const phone = await writeLink(tagId);

      await answerPasswordPrompt(SAMPLE_PASSWORD);

      expect(readRecords(phone, tagId)).toEqual([LINK]);
    },
  );

  test('that ignores its password is restored to its previous state', async () => {
    const tagId = 'ignoresPassword';
    const phone = await launchMemberApp({tagId});
    const expectedMemory = copyMemory(phone, tagId);

    await setPassword();

    expectText('密码没有起作用');
    expect(copyMemory(phone, tagId)).toEqual(expectedMemory);
  });
});

describe('an unidentified chip', () => {
  test('keeps its configuration when its container is too large', async () => {
    const phone = await launchMemberApp();
    const simulatedTag = presentCustomTag(phone, {
      chipName: 'unknown213',
      chipTraits: {containerSize: 0x13, controlTlv: []},
    });
    const expectedConfig = [...simulatedTag.getPage(NTAG213_CONFIG_PAGE)];

    await eraseTag();

    expectText('擦除完成');
    expect([...simulatedTag.getPage(NTAG213_CONFIG_PAGE)]).toEqual(
      expectedConfig,
    );
  });

  test('keeps its old message when it refuses a page', async () => {
    const tagId = 'unsupportedWriteProtected';

    const phone = await writeLink(tagId);

    expectText('标签受到保护');
    expectText(/^已恢复原来的内容/);
    expect(readLink(phone, tagId)).toBe(SAMPLE_LINK);
  });

  test('keeps its old message when a mirror overlays the new one', async () => {
    const phone = await launchComposer([LINK]);
    presentCustomTag(phone, {
      chipName: 'unknown213',
      pages: {[NTAG213_CONFIG_PAGE]: '44000AFF'},
    });

    await tap('写入');

    expectText('核对不一致');
    expect(readLink(phone, CUSTOM_TAG_ID)).toBe(SAMPLE_LINK);
  });
});

describe('no password is asked for', () => {
  test('by a chip without FAST_READ', async () => {
    const phone = await writeLink('noFastRead');

    expect(readRecords(phone, 'noFastRead')).toEqual([LINK]);
  });

  test('after two dropped reads', async () => {
    const phone = await launchComposer([LINK], {tagId: 'url'});
    const simulatedTag = phone.simulator.getTag('url');
    const {executeCommand} = simulatedTag;
    let readCount = 0;
    simulatedTag.executeCommand = command =>
      READ_OPCODES.includes(command[0]) && readCount++ < 2
        ? null
        : executeCommand(command);

    await tap('写入');

    expect(readRecords(phone, 'url')).toEqual([LINK]);
  });
});

test('Erase frees capacity on a tag that a proprietary TLV fills', async () => {
  const phone = await launchComposer([LINK]);
  presentCustomTag(phone, {
    chipName: 'ntag213',
    messageBytes: [],
    pages: {4: 'FD8C'},
  });
  await returnHome();
  await eraseTag();
  await tap('完成');
  await returnHome();

  await tap(/^写入/);
  await tap('写入');

  expect(readRecords(phone, CUSTOM_TAG_ID)).toEqual([LINK]);
});

// An iPhone does not detect MIFARE Classic.
if (!IS_IOS) {
  describe('MIFARE Classic', () => {
    test('an access card is not formatted by a write', async () => {
      const phone = await writeLink('doorCard');

      expectText(/没有改动。它可能是门禁卡/);
      expect(phone.simulator.getTag('doorCard').hasNdef()).toBe(false);
    });

    test('an access card is not formatted by Erase', async () => {
      const phone = await launchMemberApp({tagId: 'doorCard'});

      await eraseTag();

      expectText(/没有改动。它可能是门禁卡/);
      expect(phone.simulator.getTag('doorCard').hasNdef()).toBe(false);
    });

    test('a blank card is formatted and written', async () => {
      const phone = await writeLink('blankClassic');

      expect(readRecords(phone, 'blankClassic')).toEqual([LINK]);
    });
  });
}
