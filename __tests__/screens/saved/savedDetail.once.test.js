import {screen} from '@testing-library/react-native';
import {tap, enterText} from '../../support/app';
import {expectNoText, expectText} from '../../support/assertions';
import {createGroup, openLibrary} from '../../support/library';
import {
  getSavedNames,
  openScanResult,
  tapMenuItem,
} from '../../support/reading';

const NAME_LABEL = '名称（选填）';
const NOTE_LABEL = '备注（选填）';

const getHeading = name => screen.getByRole('heading', {name});

async function openDetail(fields) {
  await openLibrary([{name: '前台', ...fields}]);
  await tap(/^前台，/);
}

async function openEditor() {
  await openDetail();
  await tap(/^重命名/);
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

test('shows the group, note, protection and last inspection', async () => {
  await openDetail({
    groupName: '一楼',
    note: '靠窗',
    passwordScope: 'writesOnly',
    inspectionResult: 'missing',
  });

  ['一楼', '靠窗', '写入需密码', '今天巡检没扫到'].forEach(expectText);
  expectNoText(/可写入/);
});

test('names a chip variant and a partial lock', async () => {
  await openDetail({chipName: 'FM11NT021', writable: false, locked: false});

  ['FM11NT021', '部分锁定'].forEach(expectText);
});

test('a new name shows here and in the list', async () => {
  await openEditor();

  await enterText(NAME_LABEL, ' 大堂 ');
  await tap('保存');

  expect(getHeading('大堂')).toBeOnTheScreen();
  await tap('返回');
  expect(getSavedNames()).toEqual(['大堂']);
});

test('a blank name returns to the default name', async () => {
  await openEditor();

  await enterText(NAME_LABEL, '  ');
  await tap('保存');

  expect(getHeading('你好')).toBeOnTheScreen();
});

test('a group and a note are saved together', async () => {
  await openEditor();

  await enterText(NOTE_LABEL, '靠窗');
  await tap('分组，不分组');
  await createGroup('一楼');
  await tap('保存');

  ['标签', '一楼', '靠窗'].forEach(expectText);
});

test.each([
  [NAME_LABEL, 41, '名称最多 40 个字符，目前 41 个'],
  [NOTE_LABEL, 501, '备注最多 500 个字符，目前 501 个'],
])('%s rejects %i characters', async (label, length, message) => {
  await openEditor();

  await enterText(label, '橙'.repeat(length));
  await tap('保存');

  expectText(message);
});

test('leaving the editor asks before it discards a name', async () => {
  await openEditor();
  await enterText(NAME_LABEL, '大堂');

  await tap('返回');
  await tap('放弃');

  expect(getHeading('前台')).toBeOnTheScreen();
});

test('Delete asks first and returns to the list', async () => {
  await openDetail();
  await tapMenuItem('删除');
  expectText('删除这个标签？');

  await tap('删除');

  expectText('还没有保存的标签');
});
