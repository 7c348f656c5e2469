const {
  SEARCH_LABEL,
  addSampleTags,
  tapLibraryAction,
} = require('../support/library');
const {test} = require('./fixtures');

const LONG_NAME = '三楼东侧会议室门口的访客无线网络标签'.repeat(3).slice(0, 40);
const LONG_NOTE = '贴在门框右侧，离地一米二。'.repeat(8);

async function saveTags(phone, tagIds) {
  for (const tagId of tagIds) {
    await phone.scan(tagId);
    await phone.tap('保存');
    await phone.getButton('起个名字').waitFor();
    await phone.tap('返回');
  }
}

test('saving and naming', async ({phone, capture}) => {
  await phone.launch();
  await phone.tap(/^已保存/);
  await capture('saved-empty', '还没有保存的标签');
  await phone.tap('返回');
  await saveTags(phone, [
    'blank213',
    'longContent',
    'iso15693',
    'contact',
    'cafe',
  ]);
  await phone.scan('cafe');
  await phone.tap('保存');
  await capture('save-duplicate', '这个标签已经保存过');
  await phone.tap('两个都保留');
  await capture('save-confirmation', '起个名字');
  await phone.tap('起个名字');
  await capture('saved-editor', '留空时');
  await phone.enterText('名称（选填）', `${LONG_NAME}啊`);
  await phone.enterText('备注（选填）', LONG_NOTE);
  await capture('saved-editor-error', '最多 40 个字符');
  await phone.enterText('名称（选填）', LONG_NAME);
  await phone.tap(/^分组，/);
  await phone.tap('新建分组');
  await phone.enterText('分组名称', LONG_NAME.slice(0, 30));
  await capture('group-create', '分组名称');
  await phone.tap('创建');
  await phone.getButton(/^分组，三楼/).waitFor();
  await phone.tap('保存');
  await phone.getButton('全部 6').waitFor();
  await phone.tap('关闭提示');
  await phone.swipeLeft(new RegExp(`^${LONG_NAME}`));
  await capture('saved-list', LONG_NAME);
  await phone.tap(`删除${LONG_NAME}`);
  await capture('saved-delete', '删除这个标签？');
  await phone.tap('取消');
  await phone.tap(new RegExp(`^${LONG_NAME}`));
  await capture('saved-detail-long', LONG_NOTE);
  await phone.tap('返回');
  await phone.enterText(SEARCH_LABEL, '没有这个');
  await capture('saved-no-match', '没有找到标签');
  await phone.tap('返回');
  await phone.scan('cafe');
  await capture('result-recognized', '内容没有变化');
  await phone.tap('保存');
  await phone.tap('替换已有的');
  await capture('save-choose-entry', '更新哪一份？');
});

test('a library with groups', async ({phone, capture}) => {
  await phone.launch();
  await addSampleTags(phone);
  await capture('home-library', '2 个标签需要处理');
  await phone.tap(/^已保存/);
  await phone.tap('需要处理 2');
  await capture('library-attention', '没扫到');
  await phone.tap('门店餐桌 40');
  await capture('library-group', '包间 01');
  await phone.tap('更多操作');
  await capture('library-menu', '删除分组');
  await phone.tap('取消');
  await phone.tap('选择');
  await phone.tap(/^包间 02/, 'checkbox');
  await capture('library-selection', '已选 1 个');
  await tapLibraryAction(phone, '移动');
  await capture('group-picker', '不分组');
  await phone.tap('取消');
  await phone.tap('完成');
  await phone.enterText(SEARCH_LABEL, '靠窗');
  await phone.tap(/^大厅 01/);
  await capture('saved-detail', '靠窗，贴在桌角右下');
  await phone.tap('返回');
  await phone.tap('清除搜索');
  await phone.tap('客房 145');
  await tapLibraryAction(phone, '打印');
  await capture('library-print', '包含 Wi-Fi 密码');
});

test('a saved tag that was rewritten', async ({phone, capture}) => {
  await phone.launch({isMember: true});
  await saveTags(phone, ['cafe']);
  await phone.scan('url');
  await phone.setPanel({tagId: 'cafe'});
  await phone.tap('更多操作');
  await phone.tap(/^写入这些记录/);
  await phone.tap('完成');
  await phone.scan('cafe');
  await capture('result-changed', '现在标签上的内容');
});

test('backup and import', async ({phone, capture}) => {
  await phone.launch();
  await saveTags(phone, ['contact', 'cafe']);
  await phone.tap('设置');
  await phone.tap('备份与导入');
  await capture('backup', '把 2 个已保存的标签');
  await phone.tap('导出备份');
  await phone.getEvents('share').waitFor();
  await phone.reinstall();
  await phone.tap('设置');
  await phone.tap('备份与导入');
  await phone.tap('选择备份文件');
  await capture('backup-preview', '备份里有 2 个标签');
  await phone.tap('导入');
  await capture('backup-imported', '已导入 2 个标签');
  await phone.runPanelCommand('下次选到别的文件');
  await phone.tap('选择备份文件');
  await capture('backup-foreign', '这不是橙签的备份文件');
});

test('database failures', async ({phone, capture}) => {
  await phone.launch({isStorageFailing: true});
  await phone.scan('cafe');
  await phone.tap('保存');
  await capture('save-failed', '没能保存这次更改');
  await phone.tap('取消');
  await phone.runPanelCommand('重启应用');
  await capture('database-failed', '无法读取本机数据');
});
