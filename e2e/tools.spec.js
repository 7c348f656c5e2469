const {test} = require('./support/fixtures');

for (const platform of ['ios', 'android']) {
  test(`a text password falls back to 仅写入 and is removed as hexadecimal on ${platform}`, async ({
    phone,
  }) => {
    await phone.launch({
      platform,
      isMember: true,
      tagId: 'ignoresReadProtection',
    });
    await phone.tap('工具');
    await phone.tap(/^设置密码/);
    await phone.tap('继续');
    await phone.tap('文本', 'radio');
    await phone.enterText('密码', '1234');
    await phone.enterText('确认密码', '1234');
    await phone.expectText('81DC9BDB');
    await phone.tap('设置密码');
    await phone.tap('改为仅写入');
    await phone.expectText('现在写入需密码');
    await phone.tap('完成');

    await phone.tap(/^移除密码/);
    await phone.tap('继续');
    await phone.enterText('当前密码', '81dc9bdb');
    await phone.tap('移除密码');

    await phone.expectText('密码已移除');
  });
}
