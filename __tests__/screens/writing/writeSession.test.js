import {IS_IOS, advanceTime, getButton, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {
  LINK,
  createLink,
  createText,
  launchComposer,
} from '../../support/writing';
import {
  RECONNECT_DELAY_MS,
  cancelNfcSession,
  presentTagAndTap,
  readLink,
  readRecords,
} from '../../support/writingDevice';

const UNDO = '撤销，恢复原来的内容';
const LONG_TEXT = createText('a'.repeat(200));

async function writeToTag(tagId, {records = [LINK], ...settings} = {}) {
  const phone = await launchComposer(records, {tagId, ...settings});
  await tap('写入');
  return phone;
}

test('the screen stays awake only during the NFC session', async () => {
  const phone = await writeToTag('blank213', {tagFault: 'noTag'});
  expect(phone.getEvents('keepAwake')).toEqual([{isActive: true}]);

  await phone.updateSettings({tagFault: 'none'});

  expect(phone.getEvents('keepAwake').at(-1)).toEqual({isActive: false});
});

test('a tag that has the content already is reported as unchanged', async () => {
  await writeToTag('url', {records: [createLink('https://example.com')]});

  expectText('标签上已是这些内容');
});

describe('a failed write', () => {
  test.each([
    ['readOnly', '标签是只读的'],
    ['notNdef', '标签不兼容'],
    ['ultralight', '标签容量不足'],
  ])('on the %s tag says %s and offers another tag', async (tagId, title) => {
    const phone = await writeToTag(tagId, {records: [LONG_TEXT]});
    expectText(title);
    expectText(/^标签内容没有改动/);

    await presentTagAndTap(phone, 'blank215', '换个标签重试');

    expectText('写入完成');
  });

  test('names the record to deselect and the chip that fits', async () => {
    await writeToTag('blank213', {records: [LINK, LONG_TEXT]});

    expectText(/取消勾选“a+…”即可写入，或换用 NTAG215/);
    expect(getButton('返回修改')).toBeOnTheScreen();
  });

  test('on an unformatted tag says whether it was formatted', async () => {
    await writeToTag('unformatted', {records: [LONG_TEXT]});

    expectText(IS_IOS ? /没有改动.*iPhone 无法为它格式化/ : /^标签已格式化/);
  });

  test('with a different read-back says that the old content is back', async () => {
    await writeToTag('faultyMemory', {records: [LONG_TEXT]});

    expectText('核对不一致');
    expectText(/已恢复原来的内容/);
  });

  test('before the first WRITE says that the tag is unchanged', async () => {
    await writeToTag('url', {tagFault: 'readRemoval'});
    await advanceTime(RECONNECT_DELAY_MS);

    expectText(/^这次没有改动标签/);
  });
});

describe('after the tag is removed mid-write', () => {
  async function interruptWrite() {
    const phone = await writeToTag('cafe', {tagFault: 'removal'});
    await advanceTime(RECONNECT_DELAY_MS);
    expectText('标签内容可能不完整，请重新写入。');
    return phone;
  }

  test('a retry finishes the write', async () => {
    const phone = await interruptWrite();

    await presentTagAndTap(phone, 'cafe', '重试');

    expect(readRecords(phone, 'cafe')).toEqual([LINK]);
  });

  test('a retry that changes nothing still warns about the first attempt', async () => {
    const phone = await interruptWrite();
    phone.device.updateSettings({tagFault: 'readRemoval'});

    await tap('重试');
    await advanceTime(RECONNECT_DELAY_MS);

    expectText(/之前那次写入没有完成：标签内容可能不完整/);
  });

  test('the warning remains after a wrong tag and a cancelled retry', async () => {
    const phone = await interruptWrite();
    await presentTagAndTap(phone, 'readOnly', '重试');
    phone.device.updateSettings({tagFault: 'noTag'});
    await tap('重试');

    await cancelNfcSession(phone);

    expectText(/标签内容可能不完整/);
  });

  test('undo restores the content from before the first attempt', async () => {
    const phone = await interruptWrite();
    await presentTagAndTap(phone, 'cafe', '重试');

    await tap(UNDO);

    expect(readLink(phone, 'cafe')).toBe('https://example.com/menu');
  });
});

describe('undo', () => {
  test('restores the previous message', async () => {
    const phone = await writeToTag('url');

    await tap(UNDO);

    expectText('已恢复原来的内容');
    expect(readLink(phone, 'url')).toBe('https://example.com');
  });

  test.each(['blank213', 'noUid'])(
    'is not offered for the %s tag',
    async tagId => {
      await writeToTag(tagId);

      expectText('写入完成');
      expectNoButton(UNDO);
    },
  );

  test('refuses another tag', async () => {
    const phone = await writeToTag('url');

    await presentTagAndTap(phone, 'blank213', UNDO);

    expectText('不是同一个标签');
    expect(readRecords(phone, 'blank213')).toEqual([]);
  });

  test('stays available after its retry is cancelled', async () => {
    const phone = await writeToTag('url');
    await presentTagAndTap(phone, 'blank213', UNDO);
    phone.device.updateSettings({tagFault: 'noTag'});
    await tap('重试');
    await cancelNfcSession(phone);

    await presentTagAndTap(phone, 'url', UNDO);

    expectText('已恢复原来的内容');
  });
});
