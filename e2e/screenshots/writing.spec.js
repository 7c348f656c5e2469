const {test} = require('./fixtures');

const WIFI = {网络名称: '小橙咖啡', 密码: 'orange2027'};

test('the composer and the write sheet', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.tap('写入');
  await phone.addRecord('名片', {
    姓名: '林小橙',
    '电话（选填）': '13800138000',
  });
  await phone.addRecord('网址', {网址: 'example.com/menu'});
  await capture('composer-preview', '把网址移到最前');
  await phone.tap('把网址移到最前');
  await phone.addRecord('Wi-Fi', WIFI);
  await capture('composer', '已选 3 条');
  await phone.tap('林小橙的操作');
  await capture('composer-menu', '上移');
  await phone.tap('取消');

  await phone.setPanel({tagFault: 'noTag', tagId: 'blank213'});
  await phone.tap('写入');
  await capture('write-waiting', '准备写入');
  await phone.setPanel({tagFault: 'none'});
  await capture('write-capacity', '标签容量不足');
  for (const [tagId, text] of Object.entries({
    readOnly: '标签是只读的',
    notNdef: '标签不兼容',
  })) {
    await phone.setPanel({tagId});
    await phone.tap('换个标签重试');
    await capture(`write-${tagId}`, text);
  }
  await phone.setPanel({tagId: 'cafe', tagFault: 'removal'});
  await phone.tap('换个标签重试');
  await capture('write-lost', '连接中断');
  await phone.setPanel({tagFault: 'none', commandDelayMs: 300});
  await phone.tap('重试');
  await capture('write-writing', '正在写入');
  await phone.setPanel({commandDelayMs: 10});
  await capture('write-done', '写入完成');
  await phone.tap('撤销，恢复原来的内容');
  await capture('write-undone', '已恢复原来的内容');
  await phone.tap('完成');
  await phone.tap('选择林小橙', 'checkbox');
  await phone.setPanel({tagId: 'faultyMemory'});
  await phone.tap('写入');
  await capture('write-mismatch', '核对不一致');
});

test('a placeholder outside a batch', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.tap('写入');
  await phone.addRecord('网址', {网址: 'example.com/table/{n}'});
  await phone.tap('写入');
  await capture('composer-placeholder', '记录里有 {n}');
});
