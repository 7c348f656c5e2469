import {screen} from '@testing-library/react-native';
import {tap, enterText} from '../../support/app';
import {expectText} from '../../support/assertions';
import {
  getSavedNames,
  openSavedList,
  openScanResult,
  tapMenuItem,
} from '../../support/reading';

async function openDetail() {
  await openSavedList(['前台']);
  await tap(/^前台，/);
}

async function renameTag(name) {
  await tap('重命名');
  await enterText('名称', name);
  await tap('保存');
}

test('shows the same content and actions as the scan', async () => {
  const phone = await openScanResult('cafe');
  await tap('保存');
  await tap(/^example\.com\/menu，/);
  ['NTAG215', '04:A2:3B:1A:6C:5E:80', '小橙咖啡'].forEach(expectText);

  await tap('打开');

  expect(phone.getEvents('browser')).toEqual([
    {url: 'https://example.com/menu'},
  ]);
});

test('a new name shows here and in the list', async () => {
  await openDetail();

  await renameTag(' 大堂 ');

  expect(screen.getByRole('heading', {name: '大堂'})).toBeOnTheScreen();
  await tap('返回');
  expect(getSavedNames()).toEqual(['大堂']);
});

test.each([
  ['a blank name', '  ', '请输入名称'],
  [
    'a name of 41 characters',
    '橙'.repeat(41),
    '名称最多 40 个字符，目前 41 个',
  ],
])('rejects %s', async (_, name, message) => {
  await openDetail();

  await renameTag(name);

  expectText(message);
});

test('a cancelled rename keeps the name', async () => {
  await openDetail();
  await tap('重命名');
  await enterText('名称', '大堂');

  await tap('取消');

  expect(screen.getByRole('heading', {name: '前台'})).toBeOnTheScreen();
});

test('Delete asks first and returns to the list', async () => {
  await openDetail();
  await tapMenuItem('删除');
  expectText('删除这个标签？');

  await tap('删除');

  expectText('还没有保存的标签');
});
