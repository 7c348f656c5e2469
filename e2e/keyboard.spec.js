const {expect, test} = require('./support/fixtures');

// A browser has no keyboard, so a shorter screen shrinks the form as one would.
async function shrinkScreen(phone, height) {
  await phone.frame.evaluate((frame, value) => {
    frame.style.height = `${value}px`;
  }, height);
}

test('the last field of a screen stays visible when the form shrinks', async ({
  phone,
}) => {
  await phone.launch({isMember: true});
  await phone.tap('写入');
  await phone.tap('添加记录');
  await phone.tap(/^名片/);
  const field = phone.frame.getByRole('textbox').last();
  await field.focus();

  await shrinkScreen(phone, 360);

  await expect(field).toBeInViewport({ratio: 1});
});

test('the field of a sheet stays visible when the sheet shrinks', async ({
  phone,
}) => {
  await phone.launch({tagId: 'passwordWholeTag'});
  await phone.tap('扫描');
  const field = phone.getControl('textbox', '当前密码');
  await field.focus();

  await shrinkScreen(phone, 240);

  await expect(field).toBeInViewport({ratio: 1});
});
