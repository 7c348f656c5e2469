const {
  TAG_PASSWORD,
  inspectTamperedTables,
  launchWithDeployedTags,
  openGroupBatch,
  typeNewPassword,
} = require('../support/deployedTags');
const {SEARCH_LABEL} = require('../support/library');
const {test} = require('./fixtures');

const MEMBER = {platform: 'android', isMember: true};

async function saveScan(phone, tagId) {
  await phone.scan(tagId);
  await phone.tap('保存');
  await phone.tap('返回');
}

test('editing one record', async ({phone, capture}) => {
  await phone.launch(MEMBER);
  await saveScan(phone, 'url');
  await phone.scan('url');
  await capture('edit-entry', '内容没有变化');
  await phone.tap('编辑');
  await phone.enterText('网址', `https://example.com/${'spring/'.repeat(20)}`);
  await capture('edit-too-large', '这个标签装不下');
  await phone.enterText('网址', 'https://example.com/spring');
  await capture('edit-single', '写回后，保存的内容一起更新');
  await phone.tap('写回标签');
  await capture('edit-done', '已和标签一致');
  await phone.setPanel({isStorageFailing: true});
  await phone.tap('撤销，恢复原来的内容');
  await capture('edit-save-failed', '没能更新');
  await phone.setPanel({isStorageFailing: false});
  await phone.tap('重新保存');
  await capture('edit-undone', '也已恢复原样');
});

test('editing a list, a card and a locked tag', async ({phone, capture}) => {
  await phone.launch({platform: 'android'});
  await phone.scan('allKinds');
  await phone.tap('编辑');
  await capture('edit-list-long', '写回需要会员');
  await phone.tap('返回');
  await phone.scan('cafe');
  await phone.tap('编辑');
  await capture('edit-list', '2 条记录，点按修改');
  await phone.tap(/^小橙咖啡，/);
  await capture('edit-record', '确定');
  await phone.tap('返回');
  await phone.tap('返回');
  await phone.scan('foreignContact');
  await phone.tap('编辑');
  await phone.enterText('姓名', '欧阳明');
  await phone.tap('写回标签');
  await capture('edit-dropped', '有些信息无法保留');
  await phone.tap('取消');
  await phone.tap('返回');
  await phone.tap('放弃');
  await phone.scan('readOnly');
  await phone.tap('编辑');
  await capture('edit-locked', '这个标签已锁定');
});

test('another write to a saved tag', async ({phone, capture}) => {
  await phone.launch(MEMBER);
  await saveScan(phone, 'url');
  await phone.scan('url');
  await phone.tap('保存');
  await phone.tap('两个都保留');
  await phone.tap('返回');
  await phone.tap(/^写入/);
  await phone.addRecord('文本', {文本: '今天休息'});
  await phone.tap('写入');
  await capture('sync-offer', '这个标签保存了 2 份');
  await phone.tap('更新保存的内容');
  await capture('sync-choice', '更新哪一份？');
  await phone.tap('完成');
  await phone.tap('返回');

  await phone.tap(/^已保存/);
  await phone.tap(/^example\.com，/);
  await phone.tap('编辑');
  await phone.enterText('网址', 'https://example.com/spring');
  await phone.tap('写回标签');
  await capture('edit-content-changed', '标签上的内容变了');
});

test('replacing a sticker', async ({phone, capture}) => {
  await launchWithDeployedTags(phone, MEMBER);
  await phone.tap(/^已保存/);
  await phone.enterText(SEARCH_LABEL, '大厅 02');
  await phone.tap(/^大厅 02，/);
  await capture('detail-editable', '1 条记录');
  await phone.tap(/^换一张新贴纸/);
  await capture('replace', '准备一张空白贴纸');
  await phone.tap('写入新贴纸');
  await capture('replace-password', '输入要设置的密码');
  await typeNewPassword(phone);
  await phone.runPanelCommand('靠近一次：大厅 02');
  await phone.tap('继续');
  await capture('replace-old-sticker', '这是旧的那张贴纸');
  await phone.runPanelCommand('靠近一次：大厅 06');
  await phone.tap('换个标签重试');
  await capture('replace-saved-sticker', '这张贴纸已经保存过');
  await phone.setPanel({tagId: 'url'});
  await phone.tap('换个标签重试');
  await capture('replace-used-sticker', '标签上已有内容');
  await phone.tap('仍要覆盖');
  await capture('replace-done', '已换到这张贴纸');
});

test('the remedies of an inspection', async ({phone, capture}) => {
  await launchWithDeployedTags(phone, MEMBER);
  await inspectTamperedTables(phone);
  await phone.tap(/^大厅 06，/);
  await capture('remedy-unprotected', '任何人都能改写它');
  await phone.tap('返回');
  await phone.tap(/^陌生标签，/);
  await capture('remedy-unknown', '橙签没有保存过它');
  await phone.tap('返回');
  await phone.tap(/^大厅 04，/);
  await capture('remedy-missing', '巡检时没扫到');
  await phone.tap('返回');
  await phone.tap(/^大厅 02，/);
  await capture('remedy-changed', '现在标签上的内容');
  await phone.tap('是我改的，以标签为准');
  await capture('remedy-accept', '以标签为准？');
  await phone.tap('取消');
  await phone.tap('返回');
  await phone.tap('完成');
  await phone.tap('记为没扫到');

  await phone.runPanelCommand('靠近一次：大厅 02');
  await phone.tap('扫描');
  await capture('remedy-from-scan', '密码也被移除了');
  await phone.tap('查看保存的标签');
  await capture('remedy-from-detail', '先扫描一次');
  await phone.tap(/^内容和保存时不同，/);
  await capture('remedy-stored', '扫描这个标签');
  await phone.runPanelCommand('靠近一次：大厅 02');
  await phone.tap('扫描这个标签');
  await phone.tap('恢复为保存的内容');
  await typeNewPassword(phone);
  await phone.runPanelCommand('靠近一次：大厅 02');
  await phone.tap('继续');
  await capture('remedy-restored', '已和标签一致');
});

test('a tag that someone has locked, and one without a UID', async ({
  phone,
  capture,
}) => {
  await launchWithDeployedTags(phone, MEMBER);
  await saveScan(phone, 'noUid');
  await phone.runPanelCommand('靠近一次：被别人锁定的大厅 08');
  await openGroupBatch(phone, '巡检', '全部标签');
  await phone.expectText('大厅 08 多了密码或被锁定');
  await phone.tap('查看结果');
  await capture('inspect-excluded', '没有检查');
  await phone.tap(/^大厅 08，/);
  await capture('remedy-restricted', '标签被锁定了');
});

test('an update that is ended halfway through a tag', async ({
  phone,
  capture,
}) => {
  await launchWithDeployedTags(phone, {...MEMBER, tagFault: 'removal'});
  await openGroupBatch(phone, '批量更新', '门店餐桌');
  await phone.enterText('查找', 'order.');
  await phone.enterText('替换为', 'dian.');
  await phone.enterText('标签当前的密码', TAG_PASSWORD);
  await phone.runPanelCommand('靠近一次：大厅 02');
  await phone.tap('开始更新 40 个');
  await phone.expectText('大厅 02 还没完成');
  await phone.tap('暂停');
  await phone.tap('结束这一批');
  await phone.tap('结束');
  await phone.tap(/^已保存/);
  await phone.tap(/^需要处理/);
  await capture('saved-unfinished', '操作没做完');
  await phone.tap(/^大厅 02，/);
  await capture('detail-unfinished', '今天操作没做完');
});
