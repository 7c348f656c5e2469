import {IS_IOS, MEMBER, enterText, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {openScanResult} from '../../support/reading';
import {LINK, rescanTag, subscribe} from '../../support/writing';

async function addPhoneDraft() {
  await tap(/^挪车电话/);
  await enterText('电话号码', '13800138000');
  await tap('保存');
}

test('a non-member drafts a use, subscribes, and the write continues', async () => {
  const phone = await openScanResult('blank213');
  await addPhoneDraft();
  await tap('写入');

  await subscribe();

  await rescanTag(phone, 'blank213');
  expectText('13800138000');
});

test('a use is written without the earlier drafts', async () => {
  const phone = await openScanResult('blank213', MEMBER);
  await phone.storage.drafts.add([LINK]);
  await addPhoneDraft();

  await tap('写入');

  await rescanTag(phone, 'blank213');
  ['1 条记录', '13800138000'].forEach(expectText);
});

test('Back after the write shows the new content, not the blank tag', async () => {
  await openScanResult('blank213', MEMBER);
  await addPhoneDraft();
  await tap('写入');
  await tap('完成');

  await tap('返回');

  expectText('13800138000');
  expectNoButton('写入内容');
});

// Only Android formats a tag, and only Android detects MIFARE Classic.
if (!IS_IOS) {
  test.each(['unformatted', 'blankClassic'])(
    'the %s tag takes a use',
    async tagId => {
      const phone = await openScanResult(tagId, MEMBER);
      expectText(/第一次写入时会自动格式化/);
      await addPhoneDraft();

      await tap('写入');

      await rescanTag(phone, tagId);
      expectText('13800138000');
    },
  );

  test('a blank MIFARE Classic card is not recommended for iPhones', async () => {
    await openScanResult('blankClassic');

    expectText(/^iPhone 和部分安卓手机扫不到/);
    expectNoButton(/^iPhone 快捷指令/);
  });
}
