const {default: readXlsxFile} = require('read-excel-file/node');
const {
  launchWithDeployedTags,
  typeNewPassword,
} = require('../support/deployedTags');
const {expect, test} = require('../support/fixtures');
const {
  SEARCH_LABEL,
  addSampleTags,
  readSharedFile,
  tapLibraryAction,
} = require('../support/library');

test('a shop owner finds, groups and exports table stickers', async ({
  phone,
}) => {
  const getRows = () => phone.getButton(/条记录，/);
  await phone.launch();
  await addSampleTags(phone);
  await phone.tap('已保存 200 个标签');

  for (const query of ['code=7f3a91', '04:C0:00:00:00:01:61', '靠窗']) {
    await phone.enterText(SEARCH_LABEL, '没有这个');
    await phone.expectText('没有找到标签');
    await phone.enterText(SEARCH_LABEL, query);
    await expect(getRows()).toHaveText([/大厅 01/]);
  }

  await phone.enterText(SEARCH_LABEL, '露台');
  await expect(getRows()).toHaveCount(6);
  await phone.tap('选择');
  await phone.tap('全选', 'checkbox');
  await phone.expectText('已选 6 个');
  await tapLibraryAction(phone, '移动');
  await phone.tap('新建分组');
  await phone.enterText('分组名称', '=1+1');
  await phone.tap('创建');
  await phone.tap('清除搜索');
  await phone.tap('=1+1 6');
  await expect(phone.getButton('门店餐桌 34')).toBeVisible();
  await expect(getRows().first()).toContainText('露台 01');

  await tapLibraryAction(phone, '导出表格');
  const [{data: rows}] = await readXlsxFile(
    await readSharedFile(phone, '.xlsx'),
  );
  expect(rows).toHaveLength(7);
  expect(rows[1].slice(0, 4)).toEqual([
    '露台 01',
    '=1+1',
    '三楼',
    '04C00000000195',
  ]);
});

test('a scanned tag is named and grouped on saving, and recognized later', async ({
  phone,
}) => {
  await phone.launch();
  await phone.scan('cafe');
  await phone.tap('保存');
  await phone.tap('起个名字');
  await phone.enterText('名称（选填）', '吧台');
  await phone.enterText('备注（选填）', '收银机左侧');
  await phone.tap('保存');
  await phone.tap('放进分组');
  await phone.tap('新建分组');
  await phone.enterText('分组名称', '一楼');
  await phone.tap('创建');
  await phone.expectText('已保存到“一楼”：吧台');

  await phone.runPanelCommand('重启应用');
  await phone.scan('cafe');

  for (const text of ['吧台', '一楼', '收银机左侧', '内容没有变化']) {
    await phone.expectText(text);
  }
});

test('a lost sticker is replaced with its password, and recognized later', async ({
  phone,
}) => {
  await launchWithDeployedTags(phone, {
    platform: 'android',
    isMember: true,
    tagId: 'blank213',
  });
  await phone.tap(/^已保存/);
  await phone.enterText(SEARCH_LABEL, '大厅 04');
  await phone.tap(/^大厅 04，/);

  await phone.tap(/^换一张新贴纸/);
  await phone.tap('写入新贴纸');
  await typeNewPassword(phone);
  await phone.tap('继续');
  await phone.expectText('“大厅 04”已换到这张贴纸。');
  await phone.tap('完成');

  await phone.runPanelCommand('重启应用');
  await phone.scan('blank213');
  for (const text of ['大厅 04', '门店餐桌', '内容没有变化', '写入需密码']) {
    await phone.expectText(text);
  }
});
