const {
  BATCH_TIMEOUT,
  launchWithDeployedTags,
  openGroupBatch,
} = require('../support/deployedTags');
const {expect, test} = require('../support/fixtures');

const MAX_TAP_COUNT = 4;
const CONTACT_COUNT = 40;

test('an inspection of 40 stickers finds the four that are wrong', async ({
  phone,
}) => {
  await launchWithDeployedTags(phone, {platform: 'android'});
  await phone.runPanelCommand('逐个靠近：桌贴，有异常');

  await openGroupBatch(phone, '巡检', '门店餐桌');
  await expect(phone.getEvents('haptic')).toHaveCount(
    CONTACT_COUNT,
    BATCH_TIMEOUT,
  );
  await phone.tap('查看结果');

  await expect(
    phone.getButton('大厅 02，内容被改成了另一个网址'),
  ).toBeVisible();
  await expect(
    phone.getButton('大厅 06，内容正常，但保护被移除了'),
  ).toBeVisible();
  await expect(phone.getButton(/^大厅 04，没扫到/)).toBeVisible();
  await expect(phone.getButton('陌生标签，example.com')).toBeVisible();
  await expect(phone.getButton('37 个正常')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect(phone.getEvents('tagContact')).toHaveCount(CONTACT_COUNT);
});
