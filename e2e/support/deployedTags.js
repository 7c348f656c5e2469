const {expect} = require('@playwright/test');

const TAG_PASSWORD = '1234ABCD';
const BATCH_TIMEOUT = {timeout: 120000};

/** Opens Home with 40 table stickers and 12 Wi-Fi stickers saved and protected. */
async function launchWithDeployedTags(phone, settings) {
  await phone.launch(settings);
  await phone.runPanelCommand('存入在用的桌贴');
  await expect(phone.getButton('已保存 52 个标签')).toBeVisible();
}

/** From Home, opens the batch mode `title` for the group `groupName`. */
async function openGroupBatch(phone, title, groupName) {
  await phone.tap('批量');
  await phone.tap(new RegExp(`^${title}`));
  await phone.tap(new RegExp(`^${groupName}`));
}

/** From Home, inspects the tampered table stickers and opens the report. */
async function inspectTamperedTables(phone) {
  await phone.runPanelCommand('逐个靠近：桌贴，有异常');
  await openGroupBatch(phone, '巡检', '门店餐桌');
  await phone.expectText('已完成 39 / 40', BATCH_TIMEOUT);
  await phone.tap('查看结果');
}

async function typeNewPassword(phone) {
  await phone.enterText('密码', TAG_PASSWORD);
  await phone.enterText('确认密码', TAG_PASSWORD);
}

module.exports = {
  inspectTamperedTables,
  typeNewPassword,
  BATCH_TIMEOUT,
  TAG_PASSWORD,
  launchWithDeployedTags,
  openGroupBatch,
};
