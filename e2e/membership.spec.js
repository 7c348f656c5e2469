const {expect, test} = require('./support/fixtures');

test('a purchase continues the write that opened the Paywall', async ({
  phone,
}) => {
  await phone.launch({tagId: 'blank213'});
  await phone.tap('写入');
  await phone.tap('先编辑内容');
  await phone.addRecord('网址', {网址: 'example.com'});
  await phone.tap('写入');

  await phone.tap(/^订阅/);

  await phone.expectText('写入完成');
});

test('acceptance check 11: Restore after a reinstall makes the membership active', async ({
  phone,
}) => {
  await phone.launch({isMember: true});
  await phone.reinstall();
  await phone.tap('设置');
  await phone.expectText('还不是会员');

  await phone.tap('恢复购买');

  await phone.expectText('会员有效');
});

for (const screenSize of ['320×568', '390×844']) {
  test(`the Paywall shows both plans without scrolling at ${screenSize}`, async ({
    phone,
  }) => {
    await phone.launch({screenSize});

    await phone.tap('写入');

    for (const name of [/^年度会员/, /^每周会员/]) {
      await expect(phone.getControl('radio', name)).toBeInViewport({ratio: 1});
    }
  });
}
