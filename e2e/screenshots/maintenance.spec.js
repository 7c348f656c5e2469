const {
  BATCH_TIMEOUT,
  TAG_PASSWORD,
  launchWithDeployedTags,
  openGroupBatch,
} = require('../support/deployedTags');
const {test} = require('./fixtures');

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

test('an update that meets a rewritten tag', async ({phone, capture}) => {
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
