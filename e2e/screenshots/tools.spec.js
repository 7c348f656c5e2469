const {test} = require('./fixtures');

test('erase and lock', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.tap('工具');
  await capture('tools', '擦除标签');
  await phone.tap(/^擦除标签/);
  await capture('erase-warning', '标签上的内容会被清空');
  await phone.tap('继续');
  await capture('erase-done', '擦除完成');
  await phone.tap('完成');
  await phone.tap(/^锁定标签/);
  await phone.tap('我已了解锁定后无法恢复', 'checkbox');
  await capture('lock-warning', '此操作不可逆');
  await phone.tap('继续');
  await capture('lock-confirmation-1', '锁定这个标签？');
  await phone.tap('锁定');
  await capture('lock-confirmation-2', '最后确认');
  await phone.setPanel({tagFault: 'removal', tagId: 'contact'});
  await phone.tap('永久锁定');
  await phone.expectText('连接中断');
  await phone.setPanel({tagFault: 'none', tagId: 'url'});
  await phone.tap('重试');
  await capture('lock-other-tag', '不是同一个标签');
  await phone.setPanel({tagId: 'contact'});
  await phone.tap('重试');
  await capture('lock-done', '标签已变为只读');
});

test('passwords', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true, tagId: 'clone'});
  await phone.tap('工具');
  await phone.tap(/^设置密码/);
  await capture('password-warning', '忘记密码将无法找回');
  await phone.tap('继续');
  await phone.enterText('密码', 'a1b2c3d4');
  await phone.enterText('确认密码', 'a1b2c3d');
  await phone.tap('设置密码');
  await capture('password-entry', '两次输入的密码不一样');
  await phone.enterText('确认密码', 'a1b2c3d4');
  await phone.tap('设置密码');
  await capture('password-unsupported', '无法给这种芯片设置密码');
  await phone.tap('关闭');
  await phone.setPanel({tagId: 'configLocked'});
  await phone.tap('设置密码');
  await capture('password-frozen', '标签的设置已被冻结');
  await phone.tap('关闭');
  await phone.setPanel({tagId: 'passwordWritesOnly', tagFault: 'removal'});
  await phone.tap('设置密码');
  await capture('password-old', '请先输入旧密码');
  await phone.enterText('当前密码', '1234ABCD');
  await phone.tap('继续');
  await capture('password-interrupted', '用旧密码重试');
  await phone.setPanel({tagFault: 'none'});
  await phone.tap('用新密码重试');
  await capture('password-done', '密码已设置');
  await phone.tap('完成');

  await phone.tap(/^移除密码/);
  await capture('remove-warning', '标签将不再受保护');
  await phone.tap('继续');
  await capture('remove-entry', '当前密码');
  await phone.enterText('当前密码', 'a1b2c3d4');
  await phone.setPanel({tagId: 'url'});
  await phone.tap('移除密码');
  await capture('remove-no-password', '这个标签没有密码');
});

test('text passwords', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.tap('工具');
  await phone.tap(/^设置密码/);
  await phone.tap('继续');
  await phone.enterText('密码', 'ffffffff');
  await phone.enterText('确认密码', 'ffffffff');
  await phone.tap('设置密码');
  await capture('password-factory', '出厂密码');
  await phone.tap('文本', 'radio');
  await phone.enterText('密码', '小橙咖啡 2027 ');
  await phone.enterText('确认密码', '小橙咖啡 2027 ');
  await capture('password-text', '对应的十六进制');
  await phone.setPanel({tagId: 'passwordText'});
  await phone.tap('设置密码');
  await phone.expectText('请先输入旧密码');
  await phone.tap('文本', 'radio');
  await phone.enterText('当前密码', '1234');
  await capture('password-text-prompt', '81DC9BDB');
  await phone.enterText('当前密码', '12345');
  await phone.tap('继续');
  await capture('password-refused', '密码没有通过');
});

test('tags that refuse a password', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true, tagId: 'readOnly'});
  await phone.tap('工具');
  await phone.tap(/^设置密码/);
  await phone.tap('继续');
  await phone.enterText('密码', 'a1b2c3d4');
  await phone.enterText('确认密码', 'a1b2c3d4');
  await phone.tap('设置密码');
  await capture('password-readOnly', '标签已锁定');
  for (const [tagId, title] of Object.entries({
    unsupportedProtected: '标签受到保护',
    ignoresPassword: '密码没有起作用',
    ignoresReadProtection: '这种芯片只能保护写入',
    partlyLocked: '标签已部分锁定',
  })) {
    await phone.setPanel({tagId});
    await phone.tap('换个标签重试');
    await capture(`password-${tagId}`, title);
  }
  await phone.tap('完成锁定');
  await capture('lock-warning-one-tag', '只对这一个标签生效');
});

test('tags that refuse a lock', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.tap('工具');
  await phone.tap(/^锁定标签/);
  await phone.tap('我已了解锁定后无法恢复', 'checkbox');
  for (const [tagId, title] of Object.entries({
    blank213: '空白标签不能锁定',
    unformatted: '标签还没有格式化',
    damaged: '标签内容已损坏',
  })) {
    await phone.setPanel({tagId});
    await phone.tap('继续');
    await phone.tap('锁定');
    await phone.tap('永久锁定');
    await capture(`lock-${tagId}`, title);
    await phone.tap('关闭');
  }
});

test('technical details', async ({phone, capture}) => {
  await phone.launch({platform: 'android'});
  for (const [tagId, text] of Object.entries({
    fudan: '复旦 FM11NT021',
    partlyLockedEv1: '部分锁定',
    unsupportedProtected: '橙签无法解除',
  })) {
    await phone.scan(tagId);
    await phone.tap('更多操作');
    await phone.tap('技术详情');
    await capture(`details-${tagId}`, text);
    await phone.tap('返回');
  }
});

test('faults of the phone and the app', async ({phone, page, capture}) => {
  await phone.launch({platform: 'ios', tagId: 'url', readerFault: 'busy'});
  await phone.tap('扫描');
  await capture('nfc-reader-failed', 'NFC 暂时不可用');
  await phone.setPanel({readerFault: 'none'});
  // The wait between two iOS sheets is too short to capture with the real clock.
  await page.evaluate(() => {
    const getTime = performance.now.bind(performance);
    performance.now = () => getTime() - 60000;
  });
  await phone.tap('重试');
  await capture('nfc-starting', '正在启动 NFC');
  await page.evaluate(() => delete performance.now);
  await phone.tap('取消');

  await phone.setPanel({platform: 'android'});
  await phone.runPanelCommand('把标签放在手机上');
  await page.evaluate(() => {
    Uint8Array.from = () => {
      delete Uint8Array.from;
      throw new TypeError('injected');
    };
  });
  await phone.tap('扫描');
  await capture('nfc-unexpected', '橙签出了点问题');
});

test('recent operations on saved tags', async ({phone, capture}) => {
  await phone.launch({platform: 'android', isMember: true});
  await phone.scan('cafe');
  await phone.tap('保存');
  await phone.tap('起个名字');
  await phone.enterText(
    '名称（选填）',
    '一楼大厅靠窗的第三张桌子，菜单和 Wi-Fi',
  );
  await phone.tap('保存');
  await phone.tap('返回');
  await phone.tap('工具');
  await phone.tap(/^擦除标签/);
  await phone.setPanel({tagFault: 'removal'});
  await phone.tap('继续');
  await capture('erase-restore-offer', '恢复原来的内容');
  await phone.setPanel({tagFault: 'none', tagId: 'url'});
  await phone.tap('恢复原来的内容');
  await capture('erase-restore-other-tag', '不是同一个标签');
  await phone.setPanel({tagId: 'cafe'});
  await phone.tap('重试');
  await phone.tap('完成');
  await phone.tap('返回');
  await phone.tap('设置');
  await phone.tap('最近操作');
  await capture('log-tag-names', '不是同一个标签');
});
