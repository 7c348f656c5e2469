const {test} = require('./fixtures');

test('Home and the scan sheets', async ({phone, capture}) => {
  await phone.install();
  await capture('guide', '这样扫描标签');
  await phone.tap('知道了');
  await capture('home', '点按后，将手机顶部靠近标签');
  await phone.setPanel({tagFault: 'noTag'});
  await phone.tap('扫描');
  await capture('scan-ios', '橙签');
  await phone.tap('取消');
  await phone.setPanel({platform: 'android'});
  await phone.tap('扫描');
  await capture('scan-android', '准备扫描');
  await phone.setPanel({tagFault: 'readRemoval'});
  await capture('scan-lost', '连接中断');
  await phone.tap('关闭');
  await phone.setPanel({nfcState: 'off'});
  await capture('home-nfc-off', 'NFC 已关闭');
  await phone.setPanel({nfcState: 'absent'});
  await capture('home-unsupported', '设备不支持');
});

test('Scan Result and its details', async ({phone, capture}) => {
  await phone.launch();
  await phone.scan('cafe');
  await capture('result', '小橙咖啡');
  await phone.tapControl(phone.getButton('二维码').last());
  await capture('qr', '二维码包含 Wi-Fi 密码');
  await phone.setPanel({isPermissionDenied: true});
  await phone.tap('保存图片');
  await capture('permission-denied', '需要相册权限');
  await phone.tap('取消');
  await phone.tap('返回');
  await phone.tap('更多操作');
  await capture('result-menu', '技术详情');
  await phone.tap('技术详情');
  await capture('details', '芯片');
  await phone.getText('未读取').scrollIntoViewIfNeeded();
  await capture('details-pages', '未读取');
});

test('every record kind', async ({phone, capture}) => {
  await phone.launch();
  await phone.scan('allKinds');
  await capture('result-kinds-1', 'NTAG216');
  await phone.getButton('写邮件').scrollIntoViewIfNeeded();
  await capture('result-kinds-2', 'NTAG216');
  await phone.getText('其他记录').scrollIntoViewIfNeeded();
  await capture('result-kinds-3', 'NTAG216');
});

test('unusual tags', async ({phone, capture}) => {
  const expectedTexts = {
    readOnly: '复制到新标签',
    partlyLocked: '完成锁定',
    lockedWithOpenConfig: '完成锁定',
    fudan: '可设密码',
    ntag212: '不能设密码',
    feijuProtected: '写入需密码',
    noUid: '没有序列号',
    manyRecords: '20 条记录',
    unsafeLinks: '这类链接可能不安全',
  };
  await phone.launch({platform: 'android'});
  for (const [tagId, text] of Object.entries(expectedTexts)) {
    await phone.scan(tagId);
    await capture(`result-${tagId}`, text);
  }
  await phone.tap('打开');
  await capture('open-confirmation', '用其他应用打开？');
  await phone.tap('取消');
  await phone.scan('longContent');
  await capture('result-longContent', '展开全部');
  await phone.tap('二维码');
  await capture('qr-too-long', '内容太长');
});

test('a read-protected tag', async ({phone, capture}) => {
  await phone.launch({tagId: 'passwordWholeTag'});
  await phone.tap('扫描');
  await capture('password-prompt', '这个标签需要密码');
  await phone.enterText('当前密码', '00000000');
  await phone.tap('继续');
  await capture('password-wrong', '密码没有通过');
  await phone.enterText('当前密码', '1234abcd');
  await phone.tap('继续');
  await capture('result-protected', '读写需密码');
});
