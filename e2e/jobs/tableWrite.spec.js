const {BATCH_TIMEOUT} = require('../support/deployedTags');
const {expect, test} = require('../support/fixtures');
const {openTableSetup, writeTableStickers} = require('../support/tableWrite');

test('a pasted table becomes 40 named, protected and saved stickers', async ({
  phone,
}) => {
  await phone.launch({platform: 'android', isMember: true});

  await writeTableStickers(phone);

  expect(phone.tapCount).toBeLessThanOrEqual(12);
  await expect(phone.getEvents('tagContact')).toHaveCount(40);
  await expect(phone.getButton('已保存 40 个标签')).toBeVisible();
  await phone.scan('sticker1');
  await phone.expectText('大厅 01');
  await phone.expectText(/code=7f3a91$/);
  await phone.expectText('写入需密码');
});

test('a workbook becomes 15 business cards', async ({phone}) => {
  await phone.launch({platform: 'ios', isMember: true, tagId: 'cardRoll'});
  await phone.runPanelCommand('下次选到 15 张名片的表格');

  await openTableSetup(phone);
  await phone.tap(/^选择文件/);
  await phone.tap('预览 15 个标签');
  await phone.expectText('15 个都能写进 NTAG215');
  await phone.tap('开始写入 15 个');
  await phone.expectText('全部写好了', BATCH_TIMEOUT);
  await phone.tap('完成');

  expect(phone.tapCount).toBeLessThanOrEqual(10);
  await expect(phone.getEvents('tagContact')).toHaveCount(15);
  await phone.scan('card1');
  await phone.expectText('王芳');
  await phone.expectText('13800138001');
  await phone.expectText('wangfang@example.cn');
});
