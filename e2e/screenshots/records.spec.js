const {test} = require('./fixtures');

const EDITORS = {
  网址: 'url',
  文本: 'text',
  名片: 'contact',
  电话: 'phone',
  短信: 'sms',
  邮件: 'email',
  FaceTime: 'facetime',
  蓝牙: 'bluetooth',
  微信小程序: 'miniProgram',
  安卓应用: 'androidApp',
};
const LONG_LINK = 'https://order.example.cn/s/88213/t?source=nfc&code=';

async function openPicker(phone) {
  await phone.launch({isMember: true});
  await phone.tap('写入');
  await phone.tap('添加记录');
}

test('the editors', async ({phone, capture}) => {
  await phone.launch({isMember: true});
  await phone.tap('写入');
  await capture('composer-empty', '还没有要写入的记录');
  await phone.tap('添加记录');
  await capture('picker', 'FaceTime');
  for (const [title, name] of Object.entries(EDITORS)) {
    await phone.tap(title);
    await capture(`editor-${name}`, '插入批量编号');
    await phone.tap('返回');
  }
  await phone.tap('Wi-Fi');
  await phone.enterText('网络名称', '小橙咖啡');
  await phone.enterText('密码', '12345');
  await phone.tap('保存');
  await capture('editor-wifi', '目前 5 个');
  await phone.tap('返回');
  await capture('editor-discard', '放弃修改？');
});

test('the contact editor with added fields', async ({phone, capture}) => {
  await openPicker(phone);
  await phone.tap('名片');
  await phone.enterText('姓名', '林小橙');
  await phone.enterText('电话（选填）', '010-55550100');
  await phone.tap('工作', 'radio');
  await phone.tap('添加电话');
  await phone.enterText('电话 2（选填）', '13800138000');
  await phone.tap('添加分机');
  await phone.enterText('分机（选填）', '802');
  await capture('editor-contact-phones', 'NTAG213');
  await phone.tap('添加微信号');
  await phone.enterText('微信号（选填）', 'xiaocheng_lin');
  await phone.getButton('添加备注').scrollIntoViewIfNeeded();
  await capture('editor-contact-more', '至少需要 NTAG215');
});

test('links in the editor and the composer', async ({phone, capture}) => {
  await openPicker(phone);
  await phone.tap('网址');
  await phone.enterText('网址', `${LONG_LINK}7f3a91`.slice(1));
  await phone.tap('保存');
  await capture('editor-url-misspelled', '拼错了');
  await phone.enterText('网址', `${LONG_LINK}7f3a91`);
  await phone.tap('保存');
  await phone.addRecord('网址', {网址: `${LONG_LINK}c04b2e`});
  await capture('composer-second-link', '手机只会打开');
  await phone.tap(/^只留/);
  await phone.addRecord('微信小程序', {
    小程序链接: 'weixin://dl/business/?t=Akeatr890b',
  });
  await phone.tap(/^只留 weixin/);
  await capture('composer-mini-program', '打开应用“微信”');
  await phone.tap('清空');
  await capture('composer-clear', '清空这 3 条记录？');
});

test('records from other writers', async ({phone, capture}) => {
  await phone.launch();
  await phone.scan('foreignContact');
  await phone.getButton('存入通讯录').scrollIntoViewIfNeeded();
  await capture('record-contact', '陈远山');
  await phone.scan('foreignRecords');
  await phone.getButton('写邮件').scrollIntoViewIfNeeded();
  await capture('record-foreign-1', '物业前台');
  await phone.getText('却又带了一个密码').scrollIntoViewIfNeeded();
  await capture('record-foreign-2', 'Campus');
  await phone.getButton('加入 Wi-Fi').last().click();
  await capture('record-manual-join', '请在系统设置中连接');
  await phone.tap('取消');
  await phone.scan('densestQrCode');
  await phone.tap('二维码');
  await capture('qr-densest', '用相机扫一扫');
});
