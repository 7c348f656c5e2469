const {expect, test} = require('../support/fixtures');

const STICKER_COUNT = 30;
const EXPECTED_TAP_COUNT = 7;
const BATCH_TIMEOUT_MS = 120000;

for (const platform of ['ios', 'android']) {
  test(`a café numbers and protects 30 stickers on ${platform}`, async ({
    phone,
  }) => {
    await phone.launch({platform, isMember: true, tagId: 'stickerRoll'});
    await phone.tap('写入');
    await phone.addRecord('网址', {网址: 'example.com/menu?table={n}'});
    phone.tapCount = 0;

    await phone.tap('批量');
    await phone.enterText('标签数量', String(STICKER_COUNT));
    await phone.tap('设置密码', 'switch');
    await phone.enterText('密码', 'cafe2027');
    await phone.enterText('确认密码', 'cafe2027');
    await phone.tap(`开始写入 ${STICKER_COUNT} 个`);
    await phone.expectText('全部写好了', {timeout: BATCH_TIMEOUT_MS});
    await phone.tap('完成');
    await phone.expectText('按顺序写入已勾选的记录');

    expect(phone.tapCount).toBe(EXPECTED_TAP_COUNT);
    await expect(phone.getEvents('tagContact')).toHaveCount(STICKER_COUNT);

    await phone.tap('返回');
    for (const tableNumber of [1, STICKER_COUNT]) {
      await phone.scan(`sticker${tableNumber}`);
      await phone.expectText(new RegExp(`menu\\?table=${tableNumber}$`));
      await phone.expectText('写入需密码');
    }
  });
}
