import {screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {createRecord} from '../../../src/ndef';
import {addRecord, getButton, tap, enterText} from '../../support/app';
import {
  expectNoButton,
  expectNoText,
  expectText,
} from '../../support/assertions';
import {
  LINK,
  createLink,
  createText,
  launchComposer,
  restartInComposer,
} from '../../support/writing';
import {readRecords} from '../../support/writingDevice';

const WIFI = createRecord('wifi', {ssid: '小橙', auth: 'open', hidden: false});
const CONTACT = createRecord('contact', {name: '林小橙'});
const TEXTS = [createText('甲'), createText('乙')];

const getCheckbox = title =>
  screen.getByRole('checkbox', {name: `选择${title}`});

function getDraftTitles() {
  return screen
    .queryAllByRole('checkbox')
    .map(({props}) => props.accessibilityLabel.replace('选择', ''));
}

test('the empty composer leads to the type picker', async () => {
  await launchComposer([]);
  expectText('还没有要写入的记录');

  await tap('添加记录');

  expect(getButton('Wi-Fi')).toBeOnTheScreen();
});

test('a new record is appended and selected', async () => {
  await launchComposer(TEXTS);

  await addRecord('文本', {文本: '丙'});

  expect(getDraftTitles()).toEqual(['甲', '乙', '丙']);
  expect(getCheckbox('丙')).toBeChecked();
});

test('drafts and their selection survive a restart', async () => {
  const phone = await launchComposer(TEXTS);
  await tap('选择甲', 'checkbox');

  await restartInComposer(phone);

  expect(getCheckbox('甲')).not.toBeChecked();
  expect(getCheckbox('乙')).toBeChecked();
});

test('an edited draft keeps its index', async () => {
  await launchComposer(TEXTS);
  await tap(/^甲，/);
  await enterText('文本', '丙');

  await tap('保存');

  expect(getDraftTitles()).toEqual(['丙', '乙']);
});

test.each([
  ['删除', ['乙']],
  ['取消', ['甲', '乙']],
])('answering %s to a deletion leaves %j', async (answer, titles) => {
  await launchComposer(TEXTS);
  await tap('甲的操作');
  await tap('删除');

  await tap(answer);

  expect(getDraftTitles()).toEqual(titles);
});

test.each([
  ['甲', '下移'],
  ['乙', '上移'],
])('%s swaps with its neighbour on %s', async (title, menuItem) => {
  await launchComposer(TEXTS);
  await tap(`${title}的操作`);

  await tap(menuItem);

  expect(getDraftTitles()).toEqual(['乙', '甲']);
});

test('only the selected drafts are written', async () => {
  const phone = await launchComposer(TEXTS, {tagId: 'blank213'});
  await tap('选择甲', 'checkbox');

  await tap('写入');

  expect(readRecords(phone, 'blank213')).toEqual([TEXTS[1]]);
});

test('Write is disabled while no draft is selected', async () => {
  await launchComposer([createText('甲')]);

  await tap('选择甲', 'checkbox');

  expect(getButton('写入')).toBeDisabled();
});

test('the byte counter follows the selection', async () => {
  await launchComposer(TEXTS);
  expect(getButton('甲，文本 · 10 字节')).toBeOnTheScreen();
  expectText('已用 23 字节');

  await tap('选择甲', 'checkbox');

  expectText('已用 13 字节');
});

test.each([
  [134, 'NTAG213'],
  [135, 'NTAG213 装不下'],
])('a text of %i characters shows the chip as %s', async (length, label) => {
  await launchComposer([createText('a'.repeat(length))]);

  expectText(label);
  expectText('NTAG215');
});

test('a placeholder is written literally only after a question', async () => {
  const record = createText('桌号 {n}');
  const phone = await launchComposer([record], {tagId: 'blank213'});
  await tap('写入');
  expect(phone.getEvents('tagContact')).toEqual([]);

  await tap('原样写入');

  expect(readRecords(phone, 'blank213')).toEqual([record]);
});

test('a placeholder in a phone number cannot be written literally', async () => {
  await launchComposer([createRecord('phone', {number: '138{n}'})]);

  await tap('写入');

  expectText('记录里有 {n}');
  expectNoButton('原样写入');
});

test.each([
  ['全部删除', []],
  ['取消', ['甲', '乙']],
])('answering %s to 清空 leaves %j', async (answer, titles) => {
  await launchComposer(TEXTS);
  await tap('清空');

  await tap(answer);

  expect(getDraftTitles()).toEqual(titles);
});

describe('a new link after an old selected draft', () => {
  const OLD_LINK = createLink('https://example.cn/old');

  test('gets a warning', async () => {
    await launchComposer([OLD_LINK]);

    await addRecord('网址', {网址: 'example.cn/new'});

    expectText('要写入 2 个链接或号码，但手机只会打开排在最前的那个。');
  });

  test.each([
    ['a link', OLD_LINK, '只留 example.cn/new'],
    [
      'a phone number',
      createRecord('phone', {number: '110'}),
      '只留 example.cn/new',
    ],
    ['a network', WIFI, '只写入网址'],
  ])(
    'opens on both phones once %s is deselected',
    async (description, record, label) => {
      await launchComposer([record, LINK]);

      await tap(label);

      expectText('iPhone：打开链接“example.cn/new”');
      expectText('安卓：打开链接“example.cn/new”');
      expectNoText(/[只不]会打开/);
    },
  );
});

describe('a mini program', () => {
  const URL = 'weixin://dl/business/?t=abc';

  async function launchWithMiniProgram() {
    const phone = await launchComposer(TEXTS);
    await addRecord('微信小程序', {小程序链接: URL});
    return phone;
  }

  test('is added as one row, before the other drafts', async () => {
    await launchWithMiniProgram();

    expect(getDraftTitles()).toEqual([URL, '甲', '乙']);
    expectNoText(/[只不]会打开/);
  });

  test('is deleted with its app record', async () => {
    const phone = await launchWithMiniProgram();
    await tap(`${URL}的操作`);
    await tap('删除');

    await tap('删除');

    expect(await phone.storage.drafts.list()).toMatchObject(TEXTS);
  });

  test('gets a warning when it is moved down', async () => {
    await launchWithMiniProgram();
    await tap(`${URL}的操作`);

    await tap('下移');

    expect(getDraftTitles()).toEqual(['甲', URL, '乙']);
    expectText('微信小程序不在最前，安卓手机不会打开它。');
  });
});

describe('the tap preview', () => {
  test('has one line for each platform', async () => {
    await launchComposer([CONTACT, LINK]);

    expectText(/^iPhone：打开链接/);
    expectText('安卓：保存名片“林小橙”');
  });

  test('moves the link first, so that both platforms open it', async () => {
    await launchComposer([CONTACT, LINK]);

    await tap('把网址移到最前');

    expectText(/^安卓：打开链接/);
  });

  test('does not offer the move when Android would still prefer a Wi-Fi record', async () => {
    await launchComposer([WIFI, LINK]);

    expectNoButton('把网址移到最前');
  });

  test('offers the QR code of a record that an iPhone ignores', async () => {
    await launchComposer([WIFI]);
    expectText('iPhone：没有反应');

    await tap('用二维码分享 Wi-Fi');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toMatch(
      /^WIFI:S:小橙;/,
    );
  });
});
