const {
  BATCH_TIMEOUT,
  TAG_PASSWORD,
  launchWithDeployedTags,
  openGroupBatch,
  typeNewPassword,
} = require('../support/deployedTags');
const {openTableSetup} = require('../support/tableWrite');
const {test} = require('./fixtures');

/** From Home, opens the preview of the 40 tables of dev/sampleTables.js. */
async function previewTables(phone) {
  await phone.runPanelCommand('复制 40 张餐桌的表格');
  await openTableSetup(phone);
  await phone.tap(/^粘贴表格/);
  await phone.tap('预览 40 个标签');
}

/** From the preview of a write, starts its `tagCount` tags with a password. */
async function startProtectedWrite(phone, tagCount) {
  await phone.tap('设置密码', 'switch');
  await typeNewPassword(phone);
  await phone.tap(`开始写入 ${tagCount} 个`);
}

test('a write with an interrupted sticker', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true, tagId: 'sticker1'});
  await previewTables(phone);
  await startProtectedWrite(phone, 40);
  await capture('write-running', '大厅 01 已写好');
  await phone.setPanel({tagFault: 'removal', tagId: 'blank213'});
  await phone.expectText('大厅 02 还没完成');
  await phone.setPanel({tagFault: 'noTag'});
  await capture('write-interrupted', '大厅 02 还没完成');
  await phone.tap('选另一个');
  await capture('write-choices', '接下来写哪一个？');
  await phone.tap('写这个：大厅 04');
  await phone.tap('放弃：大厅 02');
  await capture('write-release', '放弃那张贴纸？');
  await phone.tap('取消');
  await phone.setPanel({tagId: 'ignoresPassword', tagFault: 'none'});
  await phone.tap('覆盖这个标签');
  await capture('write-refused', '密码没有起作用');
  await phone.tap('暂停');
  await phone.tap('结束这一批');
  await capture('write-end', '只做了一半');
});

test('a write on iOS, resumed after a restart', async ({phone, capture}) => {
  await phone.launch({platform: 'ios', isMember: true, tagId: 'card1'});
  await phone.runPanelCommand('下次选到 15 张名片的表格');
  await openTableSetup(phone);
  await phone.tap(/^选择文件/);
  await phone.tap('预览 15 个标签');
  await startProtectedWrite(phone, 15);
  await capture('write-ios', '王芳 已写好');
  await phone.setPanel({tagFault: 'noTag'});
  await phone.runPanelCommand('重启应用');
  await phone.tap(/^继续写入/);
  await capture('write-paused', '已暂停');
  await phone.tap('继续写入');
  await capture('write-password-again', '再输入这一批的密码');
  await phone.enterText('这一批的密码', '00000000');
  await phone.tap('继续');
  await capture('write-password-check', '先核对密码');
  await phone.setPanel({tagFault: 'none'});
  await phone.tap('换一个新的', 'radio');
  await capture('write-password-refused', '已完成的标签没有接受这个密码');
  await phone.enterText('密码', '0F1E2D3C');
  await phone.enterText('确认密码', '0F1E2D3C');
  await phone.setPanel({tagId: 'cardRoll'});
  await phone.tap('继续');
  await phone.expectText('全部写好了', BATCH_TIMEOUT);
  await capture('write-summary', '不止一个密码');
});

test('the questions of a write', async ({phone, capture}) => {
  await launchWithDeployedTags(phone, {
    platform: 'android',
    isMember: true,
    tagId: 'contact',
  });
  await previewTables(phone);
  await phone.tap('开始写入 40 个');
  await capture('write-question', '标签已有其他内容');
  await phone.runPanelCommand('逐个靠近：Wi-Fi 贴');
  await phone.tap('跳过这个标签');
  await capture('write-question-saved', '它已经保存为“201 房”');
  await phone.tap('之后的都这样处理', 'switch');
  await phone.tap('覆盖，两个都保留');
  await capture('write-password', '这个标签需要密码');
});

test('an update', async ({phone, capture}) => {
  await launchWithDeployedTags(phone, {platform: 'android', isMember: true});
  await phone.tap('批量');
  await capture('batch-modes', '按表格写入');
  await phone.tap(/^批量更新/);
  await capture('batch-groups', '选一个分组');
  await phone.tap(/^门店餐桌/);
  await phone.enterText('查找', 'order.');
  await phone.enterText('替换为', 'dian.');
  await capture('update-replace', '40 个会改变');
  await phone.tap('全部');
  await capture('update-preview', '包间 05');
  await phone.tap('返回');
  await phone.tap('只改密码', 'radio');
  await capture('update-password', '更换标签密码');
  await phone.tap('改其中一项', 'radio');
  await phone.enterText('改成', 'htp://a.cn');
  await capture('update-invalid', '40 个改不了');

  await phone.tap('查找替换', 'radio');
  await phone.enterText('标签当前的密码', '00000000');
  await phone.runPanelCommand('逐个靠近：前 6 张桌贴');
  await phone.tap('开始更新 40 个');
  await capture('update-refused-password', '密码没有通过');
  await phone.enterText('当前密码', TAG_PASSWORD);
  await phone.runPanelCommand('逐个靠近：前 6 张桌贴');
  await phone.tap('继续');
  await capture('update-running', '大厅 06 已更新');
  await phone.tap('暂停');
  await capture('update-paused', '已暂停');
  await phone.tap('返回');
  await capture('home-batch', '继续更新“门店餐桌”');
});

test('an update that finds a rewritten tag', async ({phone, capture}) => {
  await launchWithDeployedTags(phone, {platform: 'android', isMember: true});
  await openGroupBatch(phone, '批量更新', '门店餐桌');
  await phone.enterText('查找', 'order.');
  await phone.enterText('替换为', 'dian.');
  await phone.enterText('标签当前的密码', TAG_PASSWORD);
  await phone.runPanelCommand('逐个靠近：桌贴，有异常');
  await phone.tap('开始更新 40 个');
  await phone.expectText('的内容被改过', BATCH_TIMEOUT);
  await capture('update-question', '的内容被改过');
  await phone.tap('跳过这个标签');
  await phone.expectText('已完成 38 / 40', BATCH_TIMEOUT);
  await capture('update-unprotected', '的密码之前已被移除');
});

test('an inspection', async ({phone, capture}) => {
  await launchWithDeployedTags(phone, {platform: 'android'});
  await phone.runPanelCommand('逐个靠近：桌贴，有异常');
  await openGroupBatch(phone, '巡检', '门店餐桌');
  await phone.expectText('已完成 39 / 40', BATCH_TIMEOUT);
  await capture('inspect-running', '还剩 1');
  await phone.tap('查看结果');
  await capture('inspect-report', '需要处理');
  await phone.tap('完成');
  await capture('inspect-end', '还有 1 个没扫到');
});

test('a registration', async ({phone, capture}) => {
  await phone.launch({platform: 'android', tagId: 'url'});
  await phone.tap('批量');
  await phone.tap(/^巡检/);
  await capture('batch-no-tags', '还没有保存的标签');
  await phone.tap('连续登记');
  await phone.enterText('名称前缀（选填）', '客房');
  await capture('register-setup', '依次保存为 客房 01');
  await phone.tap('开始登记');
  await phone.expectText('客房 01 已登记');
  await phone.setPanel({tagId: 'cafe'});
  await capture('register-running', '客房 02 已登记');
});
