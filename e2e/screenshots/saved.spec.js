const {test} = require('./fixtures');

const LONG_NAME = '三楼东侧会议室门口的访客无线网络标签'.repeat(3).slice(0, 40);

async function saveTags(phone, tagIds) {
  for (const tagId of tagIds) {
    await phone.scan(tagId);
    await phone.tap('保存');
    await phone.expectText('条记录');
    await phone.page.getByLabel('搜索名称').waitFor();
    await phone.tap('返回');
  }
}

test('the Saved list and detail', async ({phone, capture}) => {
  await phone.launch();
  await phone.tap(/^已保存/);
  await capture('saved-empty', '还没有保存的标签');
  await phone.tap('返回');
  await saveTags(phone, [
    'blank213',
    'manyRecords',
    'iso15693',
    'contact',
    'cafe',
  ]);
  await phone.scan('cafe');
  await capture('result-recognized', '内容没有变化');
  await phone.tap('保存');
  await capture('save-duplicate', '这个标签已经保存过');
  await phone.tap('替换已有的');
  await phone.tap(/^example.com\/menu/);
  await phone.tap('重命名');
  await phone.enterText('名称', `${LONG_NAME}啊`);
  await phone.tap('保存');
  await capture('saved-rename', '最多 40 个字符');
  await phone.enterText('名称', LONG_NAME);
  await phone.tap('保存');
  await capture('saved-detail', LONG_NAME);
  await phone.tap('返回');
  await phone.swipeLeft(/^空白标签/);
  await capture('saved-list', LONG_NAME);
  await phone.tap('删除空白标签');
  await capture('saved-delete', '删除这个标签？');
  await phone.tap('取消');
  await phone.enterText('搜索名称', '没有这个');
  await capture('saved-no-match', '没有找到这个名称');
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
