const {expect, test} = require('./support/fixtures');

const PASSWORD = 'A1B2C3D4';

async function writeLink(phone) {
  await phone.tap('写入');
  await phone.addRecord('网址', {网址: 'example.com/new'});
  await phone.tap('写入');
}

for (const platform of ['ios', 'android']) {
  test.describe(platform, () => {
    test.beforeEach(({phone}) => phone.launch({platform, isMember: true}));

    test('acceptance check 7: 200 characters do not fit an NTAG213', async ({
      phone,
    }) => {
      await phone.setPanel({tagId: 'blank213'});
      await phone.tap('写入');
      await phone.addRecord('文本', {文本: 'a'.repeat(200)});

      await phone.tap('写入');

      await phone.expectText('需要 210，可用 144');
    });

    test('acceptance check 8: two written records scan back in order', async ({
      phone,
    }) => {
      await phone.setPanel({tagId: 'blank215'});
      await phone.tap('写入');
      await phone.addRecord('文本', {文本: '第一条'});
      await phone.addRecord('电话', {电话号码: '138 0013 8000'});
      await phone.tap('写入');
      await phone.tap('完成');
      await phone.tap('返回');

      await phone.scan('blank215');

      await expect(phone.frame).toContainText(/2 条记录.*第一条.*13800138000/);
    });

    test('acceptance check 9: a locked tag refuses a write', async ({
      phone,
    }) => {
      await phone.tap('工具');
      await phone.tap(/^锁定标签/);
      await expect(phone.getButton('继续')).toBeDisabled();
      await phone.tap('我已了解锁定后无法恢复', 'checkbox');
      await phone.tap('继续');
      await phone.tap('锁定');
      await phone.tap('永久锁定');
      await phone.tap('完成');
      await phone.tap('返回');

      await writeLink(phone);

      await phone.expectText('标签是只读的');
    });

    test('acceptance check 10: only the right password removes the password', async ({
      phone,
    }) => {
      await phone.setPanel({tagId: 'blank216'});
      await phone.tap('工具');
      await phone.tap(/^设置密码/);
      await phone.tap('继续');
      await phone.enterText('密码', PASSWORD);
      await phone.enterText('确认密码', PASSWORD);
      await phone.tap('设置密码');
      await phone.tap('完成');

      await phone.tap(/^移除密码/);
      await phone.tap('继续');
      await phone.enterText('当前密码', '00000000');
      await phone.tap('移除密码');
      await phone.expectText('密码没有通过');
      await phone.enterText('当前密码', PASSWORD);
      await phone.tap('继续');
      await phone.expectText('密码已移除');
      await phone.tap('完成');
      await phone.tap('返回');

      await writeLink(phone);

      await phone.expectText('写入完成');
    });
  });
}
