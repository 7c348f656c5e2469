const {expect, test} = require('./support/fixtures');
const {readQrCode} = require('./support/qrCode');

test('with no panel setting touched, a scanned tag is saved across a reload', async ({
  phone,
  page,
}) => {
  await phone.install();
  await phone.tap('知道了');
  await phone.tap('扫描');
  await phone.tap('保存');
  await phone.expectText('NTAG215 · 2 条记录');

  await page.reload();
  await phone.tap('已保存 1 个标签');
  await phone.tap(/^example.com\/menu/);

  await phone.expectText('小橙咖啡');
});

for (const colorScheme of ['light', 'dark']) {
  test(`acceptance check 3: the Wi-Fi QR code decodes in the ${colorScheme} theme`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    await phone.launch();
    await phone.scan('cafe');

    await phone.tapControl(phone.getButton('二维码').last());

    expect(await readQrCode(phone)).toBe(
      'WIFI:S:小橙咖啡;T:WPA;P:orange2027;;',
    );
  });
}

test('acceptance check 5: a swipe and a confirmation delete a saved tag', async ({
  phone,
}) => {
  await phone.launch();
  await phone.scan('cafe');
  await phone.tap('保存');

  await phone.swipeLeft(/^example.com\/menu/);
  await phone.tap('删除example.com/menu');
  await phone.tap('删除');

  await phone.expectText('还没有保存的标签');
});

test('a narrow window collapses the control panel', async ({phone, page}) => {
  await page.setViewportSize({width: 390, height: 844});
  await phone.install();
  await expect(phone.panel).toBeHidden();

  await phone.tap('面板');

  await expect(phone.panel).toBeVisible();
});
