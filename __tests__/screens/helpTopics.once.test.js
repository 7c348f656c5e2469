import {screen} from '@testing-library/react-native';
import {getButton, tap} from '../support/app';
import {expectNoButton, expectText} from '../support/assertions';
import {openHelpTopic} from '../support/help';

test.each([
  ['标签能做什么', '给物品登记', /^登记只读取标签/],
  ['iPhone 快捷指令', '只对你自己的 iPhone 有效', '报修短信'],
  ['iPhone 碰了没反应', '在旁边贴个二维码', '还没有保存的标签'],
  ['扫不到或写不进', '标签容量不足', 'NTAG215 · 496 字节'],
  ['扫不到或写不进', '查看扫描指引', '这样扫描标签'],
  ['密码不对或忘了', '不想再用密码', '标签将不再受保护'],
])('in %s, %s leads to its action', async (title, label, expectedText) => {
  await openHelpTopic(title);

  await tap(new RegExp(`^${label}`));

  expectText(expectedText);
});

test('a use opens its editor', async () => {
  await openHelpTopic('标签能做什么');

  await tap(/^报修短信/);

  expect(screen.getByLabelText('收信号码')).toBeOnTheScreen();
});

test('Back from a linked topic returns to the one that linked to it', async () => {
  await openHelpTopic('标签能做什么');
  await tap(/^iPhone 快捷指令/);

  await tap('返回');

  expect(getButton(/^报修短信/)).toBeOnTheScreen();
});

describe('without an NFC reader', () => {
  const settings = {nfcState: 'absent'};

  test('the uses are text, not buttons', async () => {
    await openHelpTopic('标签能做什么', settings);

    expectText('挪车电话');
    expectNoButton(/^(挪车电话|给物品登记)/);
  });

  test('the sticker topic offers no scan', async () => {
    await openHelpTopic('该买哪种贴纸', settings);

    expectText('先买几张试试');
    expectNoButton('扫描手上的贴纸');
  });
});
