const {openTableSetup} = require('../support/tableWrite');
const {test} = require('./fixtures');

const LINK_PREFIX = 'https://order.example.cn/s/88213/t?code=';
const FAULTY_TABLE = [
  '桌号\t区域\t点餐链接',
  `大厅 01\t一楼\t${LINK_PREFIX}7f3a91`,
  `大厅 02\t一楼\t${LINK_PREFIX}c04b2e`,
  `大厅 03\t一楼\t${LINK_PREFIX}c04b2e`,
  `靠窗的十二人大圆桌，旁边是儿童游乐区和自助调料台\t一楼\t${LINK_PREFIX}${'88c1f2'.repeat(12)}`,
  '大厅 05\t一楼\t',
  '大厅 06\t一楼\t#N/A',
].join('\n');

const createLinkList = rowCount =>
  Array.from({length: rowCount}, (_, index) => LINK_PREFIX + index).join('\n');

async function readText(phone, text) {
  await phone.enterText('表格内容', text);
  await phone.tap('读取这些内容');
}

const scrollToText = (phone, text) =>
  phone.getText(text).evaluate(element => element.scrollIntoView());

test('a table and its preview', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await openTableSetup(phone);
  await capture('table-input', '粘贴表格');
  await readText(phone, createLinkList(1001));
  await capture('table-refused', '表格超过 1000 行');
  await readText(phone, FAULTY_TABLE);
  await capture('table-mapping', '每个标签写什么');
  await phone.tap('网址：点餐链接');
  await capture('table-columns', '固定内容');
  await phone.tap(/^固定内容/, 'radio');
  await capture('table-fixed', '每个标签的网址');
  await phone.tap('取消');
  await phone.tap('预览 6 个标签');
  await capture('preview-problems', '3 行有问题');
  await phone.tap(/^第 6 行/);
  await capture('preview-correction', '跳过这一行');
  await phone.tap('跳过这一行');
  await scrollToText(phone, '有问题 2');
  await capture('preview-rows', '已跳过 1 行');
  await phone.tap('设置密码', 'switch');
  await scrollToText(phone, '设置密码');
  await capture('preview-password', '保护范围');
});

test('tables that give no tag', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await openTableSetup(phone);
  await readText(phone, '桌号\t点餐链接');
  await capture('table-header-only', '只有标题');
  await phone.tap('更换表格');
  await readText(phone, `大厅 01，${LINK_PREFIX}1\n大厅 02，${LINK_PREFIX}2`);
  await capture('table-unsplit', '每行只读到一格');
  await phone.tap('预览 2 个标签');
  await capture('preview-empty', '没有可以写入的行');
});

test('workbooks', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.runPanelCommand('下次选到 15 张名片的表格');
  await openTableSetup(phone);
  await phone.tap(/^选择文件/);
  await capture('table-cards', '名片.xlsx');
  await phone.tap('预览 15 个标签');
  await capture('preview-cards', '都能写进 NTAG215');
  await phone.tap('返回');
  await phone.runPanelCommand('下次选到多个工作表的表格');
  await phone.tap('更换表格');
  await phone.tap(/^选择文件/);
  await capture('table-sheets', '已略过表格上方');
  await phone.tap('添加记录');
  await capture('table-add', '联系我');
  await phone.tap('网址');
  await scrollToText(phone, '每个标签写什么');
  await capture('table-records', '请选择');
});

test('a counter and a list', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.tap('批量');
  await phone.tap(/^按编号写入/);
  await capture('counter-empty', '先添加网址');
  await phone.tap('添加记录');
  await phone.tap('网址');
  await phone.getControl('textbox', '网址').fill('example.com/menu?table={n}');
  await capture('counter-editor', '插入批量编号');
  await phone.tap('确定');
  await phone.enterText('起始编号', '01');
  await phone.enterText('标签数量', '30');
  await capture('counter', '30 个都能写进');
  await scrollToText(phone, '保存为');
  await capture('counter-rows', '全部 30 个');
  await phone.tap('粘贴列表', 'radio');
  await phone.enterText('列表', '桌号\t区域\nA1\t一楼\nA2\t一楼\nA1\t二楼');
  await scrollToText(phone, '每个标签的 {n}');
  await capture('counter-list', '1 行有问题');
});
