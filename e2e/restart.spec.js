const {expect, test} = require('./support/fixtures');

test("the panel's restarts keep the saved tags when they overlap", async ({
  phone,
}) => {
  await phone.launch();

  // The driver would wait for each restart to end.
  for (const name of ['重启应用', '存入 200 个标签', '重启应用', '重启应用']) {
    await phone.panel.getByRole('button', {name}).dispatchEvent('click');
  }

  await expect(phone.getButton('已保存 200 个标签')).toBeVisible();
});

test('a scan works right after a restart that closed the iOS sheet', async ({
  phone,
}) => {
  await phone.launch({platform: 'ios', tagFault: 'noTag'});
  await phone.tap('扫描');
  await phone.page.getByTestId('system-sheet').waitFor();

  await phone.runPanelCommand('重启应用');
  await phone.setPanel({tagFault: 'none'});
  await phone.scan('url');

  await phone.expectText('1 条记录');
});
