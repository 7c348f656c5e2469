const {expect, test} = require('./support/fixtures');

for (const platform of ['ios', 'android']) {
  test(`a tag is scanned, saved, rewritten and scanned again on ${platform}`, async ({
    phone,
  }) => {
    await phone.launch({platform, isMember: true});
    await phone.scan('cafe');
    await phone.tap('保存');
    await phone.expectText('NTAG215 · 2 条记录');
    await phone.tap('返回');

    await phone.tap('写入');
    await phone.addRecord('文本', {文本: '第一条'});
    await phone.addRecord('电话', {电话号码: '138 0013 8000'});
    await phone.tap('写入');
    await phone.tap('完成');
    await phone.tap('返回');
    await phone.scan('cafe');

    await expect(phone.frame).toContainText(/2 条记录.*第一条.*13800138000/);
  });
}
