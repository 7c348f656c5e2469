const {
  BATCH_TIMEOUT,
  TAG_PASSWORD,
  launchWithDeployedTags,
  openGroupBatch,
} = require('../support/deployedTags');
const {expect, test} = require('../support/fixtures');

const MAX_TAP_COUNT = 10;

async function finishUpdate(phone, tagCount) {
  await phone.enterText('标签当前的密码', TAG_PASSWORD);
  await phone.tap(`开始更新 ${tagCount} 个`);
  await phone.expectText('全部更新好了', BATCH_TIMEOUT);
  await phone.tap('完成');

  expect(phone.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect(phone.getEvents('tagContact')).toHaveCount(tagCount);
}

test('40 protected stickers get a new domain, in random order', async ({
  phone,
}) => {
  await launchWithDeployedTags(phone, {platform: 'android', isMember: true});
  await phone.runPanelCommand('逐个靠近：桌贴，乱序');

  await openGroupBatch(phone, '批量更新', '门店餐桌');
  await phone.enterText('查找', 'order.');
  await phone.enterText('替换为', 'dian.');
  await finishUpdate(phone, 40);

  await phone.runPanelCommand('逐个靠近：前 6 张桌贴');
  await phone.tap('扫描');
  await phone.expectText('dian.example.cn');
  await phone.expectText('大厅 01');
  await phone.expectText('写入需密码');
});

test('12 protected tags get a new Wi-Fi password', async ({phone}) => {
  await launchWithDeployedTags(phone, {platform: 'ios', isMember: true});
  await phone.runPanelCommand('逐个靠近：Wi-Fi 贴');

  await openGroupBatch(phone, '批量更新', '民宿客房');
  await phone.tap('改其中一项', 'radio');
  await phone.enterText('改成', 'spring2027');
  await finishUpdate(phone, 12);

  await phone.runPanelCommand('逐个靠近：Wi-Fi 贴');
  await phone.tap('扫描');
  await phone.tap('显示密码');
  await phone.expectText('spring2027');
});
