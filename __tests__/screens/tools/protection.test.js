import {tap} from '../../support/app';
import {expectNoText, expectText} from '../../support/assertions';
import {openScanResult, tapMenuItem} from '../../support/reading';
import {isCommandAccepted} from '../../support/tools';
import {
  LINK,
  SAMPLE_PASSWORD,
  answerPasswordPrompt,
  launchComposer,
  launchMemberApp,
  removePassword,
  setPassword,
} from '../../support/writing';
import {readRecords} from '../../support/writingDevice';

const PWD_AUTH = 0x1b;
const SET_STATIC_LOCK_COMMAND = 'A2020000FFFF';

test('nobody can lock a tag without its 整个标签 password', async () => {
  const phone = await launchMemberApp({tagId: 'url'});

  await setPassword();

  expectText('密码已设置');
  expect(isCommandAccepted(phone, 'url', SET_STATIC_LOCK_COMMAND)).toBe(false);
});

describe('a tag protected from page 04', () => {
  const tagId = 'passwordFromPage4';

  test('is written with its password', async () => {
    const phone = await launchComposer([LINK], {tagId});
    await tap('写入');

    await answerPasswordPrompt(SAMPLE_PASSWORD);

    expect(readRecords(phone, tagId)).toEqual([LINK]);
  });

  test('has its password removed', async () => {
    const phone = await launchMemberApp({tagId});

    await removePassword(SAMPLE_PASSWORD);

    expectText('密码已移除');
    expect(isCommandAccepted(phone, tagId, '3004')).toBe(true);
  });

  test('has its lock bytes protected once its password is changed', async () => {
    const phone = await launchMemberApp({tagId});
    await setPassword();

    await answerPasswordPrompt(SAMPLE_PASSWORD);

    expectText('密码已设置');
    expect(isCommandAccepted(phone, tagId, SET_STATIC_LOCK_COMMAND)).toBe(
      false,
    );
  });
});

test('the factory password is refused before any NFC session', async () => {
  const phone = await launchMemberApp({tagId: 'url'});

  await setPassword('ffffffff');

  expectText(/FFFFFFFF 是标签的出厂密码/);
  expect(phone.getEvents('tagContact')).toEqual([]);
});

test('a signal drop during PWD_AUTH is not reported as a definitely wrong password', async () => {
  const tagId = 'passwordWritesOnly';
  const phone = await launchMemberApp({tagId});
  const simulatedTag = phone.simulator.getTag(tagId);
  const {executeCommand} = simulatedTag;
  simulatedTag.executeCommand = command =>
    command[0] === PWD_AUTH ? null : executeCommand(command);

  await removePassword(SAMPLE_PASSWORD);

  expectText(/可能是密码错误，也可能是标签刚好没贴稳/);
});

test('读取全部页面 asks for the password of a partly protected tag', async () => {
  await openScanResult('partlyProtected');
  await tapMenuItem('技术详情');
  await tap('读取全部页面');

  await answerPasswordPrompt(SAMPLE_PASSWORD);

  expectText('动态锁定位');
  expectNoText(/^(未读取|读不出)$/);
});
