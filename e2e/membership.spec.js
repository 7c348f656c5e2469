const {expect, test} = require('./support/fixtures');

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
