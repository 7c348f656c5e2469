const {expect, test} = require('../support/fixtures');
const {SEARCH_LABEL, addSampleTags} = require('../support/library');

async function openBackup(phone) {
  await phone.tap('设置');
  await phone.tap('备份与导入');
}

test('a collection of 200 tags moves to a new phone with its groups and notes', async ({
  phone,
}) => {
  await phone.launch();
  await addSampleTags(phone);
  await phone.scan('cafe');
  await phone.tap('保存');
  await phone.expectText('已保存：example.com/menu');
  await phone.tap('返回');
  await openBackup(phone);
  await phone.tap('导出备份');
  await expect(phone.getEvents('share')).toContainText('chengqian-backup');

  await phone.reinstall();
  await expect(phone.getButton('已保存 0 个标签')).toBeVisible();
  await openBackup(phone);
  await phone.tap('选择备份文件');
  await phone.tap('导入');
  await phone.expectText('已导入 201 个标签');
  await phone.tap('返回');
  await phone.tap('返回');

  await phone.scan('cafe');
  await phone.expectText('内容没有变化');
  await phone.tap('返回');
  await phone.expectText('3 个分组 · 2 个标签需要处理');
  await phone.tap('已保存 201 个标签');
  await phone.tap('门店餐桌 40');
  await phone.enterText(SEARCH_LABEL, '靠窗');
  await expect(phone.getButton(/条记录，/)).toHaveText([/大厅 01/]);
  await phone.tap('客房 145');
  await phone.enterText(SEARCH_LABEL, '137');
  await phone.tap(/^137 号房/);
  await phone.tap('显示密码');
  await phone.expectText('welcome137');
});
