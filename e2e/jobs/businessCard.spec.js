const {expect, test} = require('../support/fixtures');
const {readQrCode} = require('../support/qrCode');

test('a business card works on both platforms', async ({phone}) => {
  await phone.launch({isMember: true, tagId: 'blank215'});
  await phone.tap('写入');
  await phone.tap('添加记录');
  await phone.tap('名片');
  await phone.enterText('姓名', '林小橙');
  await phone.enterText('电话（选填）', '138-0013-8000');
  await phone.tap('添加职位');
  await phone.enterText('职位（选填）', '店长');
  await phone.tap('添加网站');
  await phone.enterText('网站（选填）', 'example.com');
  await phone.tap('保存');
  await phone.expectText('iPhone：没有反应');

  await phone.tap('用二维码分享名片');
  expect(await readQrCode(phone)).toContain('TITLE:店长');
  await phone.tap('返回');

  await phone.addRecord('网址', {网址: 'example.com/lin'});
  await phone.expectText('安卓：保存名片');
  await phone.tap('把网址移到最前');
  await phone.expectText('iPhone：打开链接');
  await phone.expectText('安卓：打开链接');

  await phone.tap('写入');
  await phone.tap('完成');
  await phone.tap('返回');
  await phone.scan('blank215');
  await phone.tap('存入通讯录');

  await expect(phone.getEvents('contactForm')).toContainText(
    /林小橙.*店长.*13800138000.*example.com/,
  );
});
