import {IS_IOS, tap} from '../support/app';
import {expectNoButton, expectText} from '../support/assertions';
import {openHelpTopic} from '../support/help';

test('the sticker topic starts a scan', async () => {
  await openHelpTopic('该买哪种贴纸', {tagId: 'feiju'});

  await tap('扫描手上的贴纸');

  expectText('飞聚 213');
});

if (IS_IOS) {
  test('the Shortcuts topic opens that app', async () => {
    const phone = await openHelpTopic('iPhone 快捷指令');

    await tap('打开快捷指令');

    expect(phone.getEvents('link')).toEqual([{url: 'shortcuts://'}]);
  });

  test('a deleted Shortcuts app is reported', async () => {
    await openHelpTopic('iPhone 快捷指令', {hasUrlHandler: false});

    await tap('打开快捷指令');

    expectText(/请先在 App Store 安装/);
  });
} else {
  test('the Shortcuts topic has its steps but no button', async () => {
    await openHelpTopic('iPhone 快捷指令');

    expectText('选择“NFC”');
    expectNoButton('打开快捷指令');
  });
}
