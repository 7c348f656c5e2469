import {tap} from '../../support/app';
import {
  expectNoButton,
  expectNoText,
  expectText,
} from '../../support/assertions';
import {
  openSavedList,
  openScanResult,
  tapMenuItem,
} from '../../support/reading';

async function openDetails(tagId) {
  const phone = await openScanResult(tagId);
  await tapMenuItem('技术详情');
  return phone;
}

test('shows the chip, lock state and protection', async () => {
  await openDetails('passwordWritesOnly');

  ['NTAG213', '未锁定', '写入需密码'].forEach(expectText);
});

test.each([
  ['ntag213f', 'NTAG213F', '支持'],
  ['fudan', '复旦 FM11NT021', '支持'],
  ['ntag212', 'NTAG212', '不支持设置和移除'],
  ['clone', 'Ultralight 或兼容芯片', '不支持设置和移除'],
])('names the %s chip and its password support', async (tagId, ...texts) => {
  await openDetails(tagId);

  texts.forEach(expectText);
});

test('describes an unsupported protection as protection', async () => {
  await openDetails('unsupportedProtected');

  expectText('受到保护，橙签无法解除');
});

test('offers no second full read of pages that the tag refuses', async () => {
  await openDetails('unsupportedProtected');

  await tap('读取全部页面');

  expectText('读不出');
  expectNoButton('读取全部页面');
});

test('shows the raw fields of a record', async () => {
  await openDetails('url');

  [
    '记录 1 · 网址',
    '1（NFC Forum 类型）',
    'U',
    '04 65 78 61 6D 70 6C 65 2E 63 6F 6D',
  ].forEach(expectText);
});

test('annotates the pages of a Type 2 tag', async () => {
  await openDetails('url');

  ['E1 10 12 00', '能力容器 CC', '动态锁定位'].forEach(expectText);
});

test('reads the pages that the scan skipped', async () => {
  await openDetails('cafe');
  expectText('未读取');

  await tap('读取全部页面');

  expectNoText('未读取');
  expectNoButton('读取全部页面');
});

test('does not read the remaining pages from another tag', async () => {
  const phone = await openDetails('cafe');
  await phone.updateSettings({tagId: 'contact'});

  await tap('读取全部页面');

  expectText('不是同一个标签');
});

test('shows the used size of a damaged tag as unknown', async () => {
  await openDetails('damaged');

  expectText('未知 / 144 字节');
});

test('has no page map for another tag family', async () => {
  await openDetails('iso15693');

  expectText('记录 1 · 文本');
  expectNoText(/^存储页/);
});

test('opens for a saved tag', async () => {
  await openSavedList(['前台']);
  await tap(/^前台，/);

  await tapMenuItem('技术详情');

  expectText('记录 1 · 文本');
});
