import {advanceTime, scanTag, tap} from '../../support/app';
import {expectNoText, expectText} from '../../support/assertions';
import {tapMenuItem} from '../../support/reading';
import {isCommandAccepted, lockTag} from '../../support/tools';
import {
  SAMPLE_PASSWORD,
  answerPasswordPrompt,
  confirmLock,
  launchMemberApp,
  openTool,
  removePassword,
  returnHome,
} from '../../support/writing';
import {
  RECONNECT_DELAY_MS,
  presentTagAndTap,
} from '../../support/writingDevice';

// On an NTAG213: GET_VERSION, two FAST_READs, then four WRITEs.
const LAST_LOCK_WRITE_INDEX = 6;
// WRITEs of an NTAG213's CFG0.
const SET_AUTH0_COMMAND = 'A22904000002';
const SET_MIRROR_COMMAND = 'A229440005FF';

test('starts no NFC session when the second confirmation is declined', async () => {
  const phone = await launchMemberApp();
  await openTool('锁定标签');

  await confirmLock('再想想');

  expect(phone.getEvents('tagContact')).toEqual([]);
});

test('offers a password instead', async () => {
  await launchMemberApp();
  await openTool('锁定标签');

  await tap('改用密码保护');

  expectText('忘记密码将无法找回');
});

test('another phone can add neither a password nor a mirror afterwards', async () => {
  const phone = await launchMemberApp({tagId: 'url'});

  await lockTag();

  expectText('已锁定');
  expect(isCommandAccepted(phone, 'url', SET_AUTH0_COMMAND)).toBe(false);
  expect(isCommandAccepted(phone, 'url', SET_MIRROR_COMMAND)).toBe(false);
});

test('removing a password from a locked tag without one says what it did instead', async () => {
  await launchMemberApp({tagId: 'lockedWithOpenConfig'});

  await removePassword(SAMPLE_PASSWORD);

  expectText('这个标签没有密码');
  expectText(/橙签冻结了它的设置/);
  expectNoText('密码已移除');
});

test('removing the password of a locked tag leaves no way to add another', async () => {
  const tagId = 'passwordLocked';
  const phone = await launchMemberApp({tagId});

  await removePassword(SAMPLE_PASSWORD);

  expectText(/标签仍是只读的/);
  expect(isCommandAccepted(phone, tagId, SET_AUTH0_COMMAND)).toBe(false);
});

test('does not describe a read-protected tag as readable', async () => {
  await launchMemberApp({tagId: 'passwordWholeTag'});
  await lockTag();

  await answerPasswordPrompt(SAMPLE_PASSWORD);

  expectText('标签已变为只读，读取仍需要密码。');
});

test.each([
  ['partlyLockedEv1', '0F'],
  ['ntag212', '23'],
])(
  '%s refuses a WRITE of its last user page afterwards',
  async (tagId, pageHex) => {
    const phone = await launchMemberApp({tagId});

    await lockTag();

    expectText('已锁定');
    expect(isCommandAccepted(phone, tagId, `A2${pageHex}01020304`)).toBe(false);
  },
);

describe('interrupted', () => {
  async function interruptLock(tagId) {
    const phone = await launchMemberApp({tagId, tagFault: 'removal'});
    await lockTag();
    await advanceTime(RECONNECT_DELAY_MS);
    return phone;
  }

  test('refuses a different tag on retry', async () => {
    const phone = await interruptLock('url');

    await presentTagAndTap(phone, 'cafe', '重试');

    expectText('不是同一个标签');
    expect(phone.simulator.getTag('cafe').isReadOnly()).toBe(false);
  });

  test.each(['url', 'ntag212'])(
    'shows %s as partly locked in 技术详情',
    async tagId => {
      const phone = await interruptLock(tagId);
      await tap('关闭');
      await returnHome();
      phone.device.updateSettings({tagFault: 'none'});

      await scanTag(phone, tagId);
      await tapMenuItem('技术详情');

      expectText('部分锁定');
    },
  );
});

describe('interrupted after its last WRITE', () => {
  async function lockWithRetry(phone) {
    await openTool('锁定标签');
    phone.simulator.removeTagAtCommand(LAST_LOCK_WRITE_INDEX, {
      isCommandApplied: true,
    });
    await confirmLock();
    await advanceTime(RECONNECT_DELAY_MS);
    await tap('重试');
  }

  test('is reported as done by the retry, not as already locked', async () => {
    await lockWithRetry(await launchMemberApp({tagId: 'url'}));

    expectText('标签已变为只读，内容仍可正常读取。');
  });

  test('still updates the saved tag', async () => {
    const phone = await launchMemberApp();
    await scanTag(phone, 'url');
    await tap('保存');
    await returnHome();

    await lockWithRetry(phone);
    await tap('完成');
    await returnHome();
    await tap(/^已保存/);
    await tap(/条记录，/);

    expectText('已锁定');
  });
});
