const {expect, test} = require('../support/fixtures');

const NEW_LINK = 'https://example.com/spring';

for (const platform of ['ios', 'android']) {
  test(`a scanned link is changed in 4 taps and one contact on ${platform}`, async ({
    phone,
  }) => {
    await phone.launch({platform, isMember: true});
    await phone.scan('url');
    await phone.tap('保存');
    await phone.tap('返回');
    await phone.scan('url');
    await phone.runPanelCommand('拿开标签');
    const contactCount = await phone.getEvents('tagContact').count();
    phone.tapCount = 0;

    await phone.tap('编辑');
    await phone.enterText('网址', NEW_LINK);
    await phone.tap('写回标签');
    await phone.tap('完成');

    expect(phone.tapCount).toBeLessThanOrEqual(4);
    await expect(phone.getEvents('tagContact')).toHaveCount(contactCount + 1);
    await phone.scan('url');
    await phone.expectText(NEW_LINK);
    await phone.expectText('内容没有变化');
  });
}

test('a Wi-Fi password is changed beside a link that stays', async ({
  phone,
}) => {
  await phone.launch({isMember: true});
  await phone.scan('cafe');

  await phone.tap('编辑');
  await phone.tap(/^小橙咖啡，/);
  await phone.enterText('密码', 'orange2028');
  await phone.tap('确定');
  await phone.tap('写回标签');
  await phone.tap('完成');

  await phone.scan('cafe');
  await phone.tap('显示密码');
  await phone.expectText('orange2028');
  await phone.expectText('https://example.com/menu');
});
