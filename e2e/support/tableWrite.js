const {BATCH_TIMEOUT, TAG_PASSWORD} = require('./deployedTags');

/** From Home, opens 按表格写入. */
async function openTableSetup(phone) {
  await phone.tap('批量');
  await phone.tap(/^按表格写入/);
}

/**
 * From a member's Home and back, writes the 40 tables of dev/sampleTables.js to
 * sticker1 to sticker40, protects them with TAG_PASSWORD, and saves them in a
 * group that is named after today.
 */
async function writeTableStickers(phone) {
  await phone.setPanel({tagId: 'stickerRoll'});
  await phone.runPanelCommand('复制 40 张餐桌的表格');
  await openTableSetup(phone);
  await phone.tap(/^粘贴表格/);
  await phone.tap('预览 40 个标签');
  await phone.tap('设置密码', 'switch');
  await phone.enterText('密码', TAG_PASSWORD);
  await phone.enterText('确认密码', TAG_PASSWORD);
  await phone.tap('开始写入 40 个');
  await phone.expectText('全部写好了', BATCH_TIMEOUT);
  await phone.tap('完成');
}

module.exports = {openTableSetup, writeTableStickers};
