import {fireEvent, screen} from '@testing-library/react-native';
import {createRecord} from '../../../src/ndef';
import {getButton, tap, enterText} from '../../support/app';
import {expectText} from '../../support/assertions';
import {LINK, createText, launchComposer} from '../../support/writing';

async function openEditor(title) {
  const phone = await launchComposer([]);
  await tap('添加记录');
  await tap(new RegExp(`^${title}`));
  return phone;
}

test.each([
  ['网址', '网址', ' example。cn:8080/a ', 'https://example.cn:8080/a'],
  ['电话', '电话号码', '（０１０）1234-5678', '01012345678'],
  ['短信', '收信号码', '138 0013 8000', '13800138000'],
  ['邮件', '收件邮箱', 'lin＠example．cn', 'lin@example.cn'],
  ['FaceTime', '电话号码或邮箱', '+86 138 0013 8000', '+8613800138000'],
  ['蓝牙', '蓝牙地址', 'a4-c1-38-5f-20-9b', 'A4:C1:38:5F:20:9B'],
  ['联系人', '网站（选填）', 'example.cn', 'https://example.cn'],
  ['安卓应用', '应用包名', 'com。tencent。mm', 'com.tencent.mm'],
])(
  'the %s editor shows the repaired %s',
  async (title, label, text, repairedText) => {
    await openEditor(title);

    await enterText(label, text);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(repairedText);
  },
);

test.each([
  ['网址', '网址', 'menu', /请输入完整的网址/],
  ['文本', '文本', '字'.repeat(2001), /最多 2000 个字符/],
  ['Wi-Fi', '密码', '1234567', /需要 8–63 个字符/],
  ['联系人', '姓名', ' ', /请输入姓名/],
  ['电话', '电话号码', '12', /需要 3–20 个字符/],
  ['短信', '收信号码', '138a', /只能包含数字/],
  ['邮件', '收件邮箱', 'lin', /需要包含 @/],
  ['FaceTime', '电话号码或邮箱', 'lin@', /完整的邮箱地址/],
  ['蓝牙', '蓝牙地址', 'A4:C1', /6 组两位/],
  ['安卓应用', '应用包名', 'wechat', /用点分隔/],
  ['微信小程序', '小程序链接', 'example.cn', /不是完整的小程序链接/],
])(
  'the %s editor shows an invalid %s inline',
  async (title, label, text, message) => {
    await openEditor(title);

    await enterText(label, text);

    expectText(message);
  },
);

test('an invalid record is not saved', async () => {
  const phone = await openEditor('网址');

  await tap('保存');

  expectText('请输入网址');
  expect(await phone.storage.drafts.list()).toEqual([]);
});

test('a value is repaired when Save is tapped with its field still focused', async () => {
  const phone = await openEditor('网址');
  fireEvent.changeText(screen.getByLabelText('网址'), 'example.cn/new');

  await tap('保存');

  expect(await phone.storage.drafts.list()).toMatchObject([LINK]);
});

test('an open network does not keep a password typed earlier', async () => {
  const phone = await openEditor('Wi-Fi');
  await enterText('网络名称', '小橙');
  await enterText('密码', '123');
  await tap('无密码', 'radio');

  await tap('保存');

  const [{data}] = await phone.storage.drafts.list();
  expect(data).toEqual({ssid: '小橙', auth: 'open', hidden: false});
});

test('the mini-program preset adds the link, then the WeChat app record', async () => {
  const phone = await openEditor('微信小程序');
  await enterText('小程序链接', 'weixin://dl/business/?t=abc');

  await tap('保存');

  expect(await phone.storage.drafts.list()).toMatchObject([
    {data: {url: 'weixin://dl/business/?t=abc'}},
    {data: {packageName: 'com.tencent.mm'}},
  ]);
});

test.each([
  ['url', {url: 'https://example.cn/菜单?a=1&b=%20#c'}],
  ['text', {text: ' Hello\n', lang: 'en'}],
  [
    'wifi',
    {ssid: ' 小橙', auth: 'wpa3', password: 'orange 2027', hidden: true},
  ],
  [
    'contact',
    {
      name: '林',
      phone: '10086',
      email: 'a@b.cn',
      org: '甲;乙',
      title: '店长',
      website: 'https://b.cn',
    },
  ],
  ['phone', {number: '+8613800138000'}],
  ['sms', {number: '10086', body: 'a&b'}],
  ['email', {to: 'a@b.cn', subject: '咨询', body: '你好'}],
  ['facetime', {handle: 'a@b.cn', audioOnly: true}],
  ['bluetooth', {mac: 'A4:C1:38:5F:20:9B', deviceName: '音箱'}],
  ['androidApp', {packageName: 'com.example.app'}],
])('saving an unedited %s draft loses nothing', async (kind, data) => {
  const phone = await launchComposer([createRecord(kind, data)]);
  const drafts = await phone.storage.drafts.list();
  await tap(/ 字节$/);

  await tap('保存');

  expectText('已选 1 条');
  expect(await phone.storage.drafts.list()).toEqual(drafts);
});

describe('leaving the editor', () => {
  test('asks nothing when no field has changed', async () => {
    await openEditor('文本');

    await tap('返回');

    expect(getButton('Wi-Fi')).toBeOnTheScreen();
  });

  test('keeps the typed text on 继续编辑', async () => {
    await openEditor('文本');
    await enterText('文本', '甲');
    await tap('返回');

    await tap('继续编辑');
    await tap('保存');

    expect(getButton(/^甲，/)).toBeOnTheScreen();
  });

  test('leaves the draft unchanged on 放弃', async () => {
    await launchComposer([createText('甲')]);
    await tap(/^甲，/);
    await enterText('文本', '乙');
    await tap('返回');

    await tap('放弃');

    expect(getButton(/^甲，/)).toBeOnTheScreen();
  });
});
