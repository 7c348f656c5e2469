const {
  launchWithDeployedTags,
  openGroupBatch,
} = require('../support/deployedTags');
const {test} = require('./fixtures');

test('a blank tag and its first use', async ({phone, capture}) => {
  await phone.launch();
  await phone.scan('blank213');
  await capture('blank', '这是一个空白标签');
  await phone.getText('可设密码').scrollIntoViewIfNeeded();
  await capture('blank-end', '可设密码');
  await phone.tap(/^挪车电话/);
  await capture('blank-editor', '电话号码');
});

test('tags without readable records', async ({phone, capture}) => {
  const expectedTexts = {
    damaged: '标签内容已损坏',
    unformatted: '第一次写入时会自动格式化',
    blankClassic: '扫不到这种卡',
    doorCard: '门禁卡或饭卡',
    notNdef: '标签不兼容',
    unsupportedProtected: '标签受到保护',
  };
  await phone.launch({platform: 'android'});
  for (const [tagId, text] of Object.entries(expectedTexts)) {
    await phone.scan(tagId);
    await capture(`result-${tagId}`, text);
  }
});

test('a saved tag that is now blank', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.scan('url');
  await phone.tap('保存');
  await phone.tap('返回');
  await phone.tap('工具');
  await phone.tap(/^擦除标签/);
  await phone.tap('继续');
  await phone.tap('完成');
  await phone.tap('返回');
  await phone.scan('url');
  await capture('result-erased', '唯一的一份');
});

test('the help', async ({phone, capture}) => {
  const topics = {
    uses: ['标签能做什么', '做不到的'],
    stickers: ['该买哪种贴纸', '先买几张试试'],
    shortcuts: ['iPhone 快捷指令', '只对你自己的'],
    iphone: ['iPhone 碰了没反应', '给别人用的标签'],
    scanning: ['扫不到或写不进', '少写一些'],
    password: ['密码不对或忘了', '这种保护橙签打不开'],
  };
  await phone.launch();
  await phone.tap('帮助');
  await capture('help', '第一次用');
  for (const [topicId, [title, lastText]] of Object.entries(topics)) {
    await phone.tap(new RegExp(`^${title}`));
    await capture(`help-${topicId}`, lastText);
    await phone.tap('返回');
  }
});

test('Home with an unfinished batch', async ({phone, capture}) => {
  await launchWithDeployedTags(phone, {platform: 'android', tagFault: 'noTag'});
  await openGroupBatch(phone, '巡检', '门店餐桌');
  await phone.tap('查看结果');
  await phone.tap('返回');
  await capture('home-unfinished', '继续巡检');
  await phone.getButton(/^已保存/).scrollIntoViewIfNeeded();
  await capture('home-unfinished-end', '继续巡检');
});
