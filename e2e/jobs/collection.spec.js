const {expect, test} = require('../support/fixtures');

const SEED_TIMEOUT_MS = 90000;

async function openBackup(phone) {
  await phone.tap('设置');
  await phone.tap('备份与导入');
}

test('a collection of 200 tags moves to a new phone', async ({phone}) => {
  await phone.launch();
  await phone.runPanelCommand('存入 200 个标签');
  await phone.expectText('最近：200 号房', {timeout: SEED_TIMEOUT_MS});
  await phone.scan('cafe');
  await phone.tap('保存');
  await phone.expectText('NTAG215 · 2 条记录');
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
  await phone.expectText('已保存为“example.com/menu”，内容没有变化');
  await phone.tap('返回');
  await phone.tap('已保存 201 个标签');
  await phone.enterText('搜索名称', '137');
  await phone.tap(/^137 号房/);
  await phone.tap('显示密码');
  await phone.expectText('welcome137');
});
