import {act, fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {ROUTES} from '../../../src/constants/routes';
import {createRecord} from '../../../src/ndef';
import HomeScreen from '../../../src/screens/HomeScreen';
import {decodeVcard} from '../../ndef/foreignRecords';
import {advanceTime, getButton, tap, enterText} from '../../support/app';
import {
  expectNoButton,
  expectNoText,
  expectText,
} from '../../support/assertions';
import {
  LINK,
  createText,
  launchComposer,
  launchMemberApp,
} from '../../support/writing';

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
  ['名片', '电话（选填）', '138-0013-8000', '13800138000'],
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
  ['名片', '姓名', ' ', /请输入姓名/],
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

describe('the size', () => {
  test('is not shown in an empty editor', async () => {
    await openEditor('Wi-Fi');

    expectNoText(/字节/);
  });

  test.each([
    [134, '约 144 字节，NTAG213 装得下'],
    [135, '约 145 字节，至少需要 NTAG215'],
    [900, '约 915 字节，NTAG216 也装不下'],
  ])('of %i characters is %s', async (length, text) => {
    await openEditor('文本');

    await enterText('文本', 'a'.repeat(length));

    expectText(text);
  });
});

describe('the paste button', () => {
  test('puts the copied link in the field', async () => {
    const phone = await openEditor('网址');
    await phone.updateSettings({clipboardText: '快来点单 https://a.cn/1'});

    await tap('粘贴网址');

    expect(screen.getByLabelText('网址')).toHaveDisplayValue('https://a.cn/1');
  });

  test('keeps the typed text when the clipboard is empty', async () => {
    await openEditor('网址');
    await enterText('网址', 'https://a.cn');

    await tap('粘贴网址');

    expectText('没有可以粘贴的文字，请先复制');
    expect(screen.getByLabelText('网址')).toHaveDisplayValue('https://a.cn');
  });
});

test('the placeholder is appended to the field that had the focus', async () => {
  await openEditor('短信');
  fireEvent(screen.getByLabelText('短信内容（选填）'), 'focus');
  await enterText('短信内容（选填）', '桌号');

  await tap('插入批量编号 {n}');

  expect(screen.getByLabelText('短信内容（选填）')).toHaveDisplayValue(
    '桌号{n}',
  );
});

test('a field is still validated after the placeholder is appended', async () => {
  await openEditor('网址');
  await enterText('网址', 'example.cn');
  await tap('插入批量编号 {n}');

  await tap('保存');

  expectText(/不能紧跟在域名后面/);
});

describe('the contact editor', () => {
  test('starts with four fields', async () => {
    await openEditor('名片');

    expect(screen.UNSAFE_getAllByType(TextInput)).toHaveLength(4);
  });

  test('saves fields that were added on demand', async () => {
    const phone = await openEditor('名片');
    await enterText('姓名', '林小橙');
    await enterText('电话（选填）', '010-55550100');
    await tap('工作', 'radio');
    await tap('添加分机');
    await enterText('分机（选填）', '802');
    await tap('添加电话');
    await enterText('电话 2（选填）', '13800138000');

    await tap('保存');

    const [{data}] = await phone.storage.drafts.list();
    expect(data).toEqual({
      name: '林小橙',
      phone: '01055550100',
      phoneLabel: 'work',
      phoneExtension: '802',
      phone2: '13800138000',
    });
  });

  test('shows the extra fields that a draft has', async () => {
    await launchComposer([
      createRecord('contact', {name: '林', note: '周一休息'}),
    ]);

    await tap(/^林，/);

    expect(screen.getByLabelText('备注（选填）')).toHaveDisplayValue(
      '周一休息',
    );
    expectNoButton('添加备注');
  });

  test('says what an edit drops before it is saved', async () => {
    await launchComposer([decodeVcard('N:Lee;Ann')]);
    await tap(/^Ann Lee，/);

    await enterText('姓名', '王小橙');

    expectText('这样修改会丢掉：姓和名的区分');
  });
});

describe('opened from another screen', () => {
  const params = {formKind: 'wifi', title: '访客 Wi-Fi'};

  test('the editor ends in the composer with only the new record selected', async () => {
    const phone = await launchMemberApp();
    await phone.storage.drafts.add([LINK]);
    const {navigation} = screen.UNSAFE_getByType(HomeScreen).props;
    act(() => navigation.navigate(ROUTES.recordEditor, params));
    await advanceTime();
    await enterText('网络名称', '访客');
    await tap('无密码', 'radio');

    await tap('保存');

    expect(screen.getByRole('checkbox', {name: '选择访客'})).toBeChecked();
    expectText('已选 1 条');
  });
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
