import {enterText, getButton, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {
  openLibrary,
  searchLibrary,
  tapLibraryAction,
} from '../../support/library';
import {getSavedNames} from '../../support/reading';

const ENTRIES = [
  {name: '桌 2', groupName: '餐桌', inspectionResult: 'intact'},
  {name: '桌 10', groupName: '餐桌', inspectionResult: 'changed'},
  {name: '桌 1', groupName: '餐桌'},
  {name: '1 号房', groupName: '客房'},
  {name: '前台'},
];

async function openGroup() {
  await openLibrary(ENTRIES);
  await tap('餐桌 3');
}

async function renameGroup(name) {
  await tapLibraryAction('重命名分组');
  await enterText('分组名称', name);
  await tap('保存');
}

test('a group lists its tags in natural order', async () => {
  await openGroup();

  expect(getSavedNames()).toEqual(['桌 1', '桌 2', '桌 10']);
});

test('全部 lists every tag again, newest first', async () => {
  await openGroup();

  await tap('全部 5');

  expect(getSavedNames()).toEqual(ENTRIES.map(({name}) => name).reverse());
});

test('需要处理 lists the tags with an inspection problem', async () => {
  await openLibrary(ENTRIES);

  await tap('需要处理 1');

  expect(getSavedNames()).toEqual(['桌 10']);
});

test('a search without a match in the group points to 全部', async () => {
  await openGroup();

  await searchLibrary('前台');

  expectText(/到“全部”里找找/);
});

test('Home counts the groups and the tags that need attention', async () => {
  await openLibrary(ENTRIES);

  await tap('返回');

  expectText('2 个分组 · 1 个标签需要处理');
});

test('a group can be renamed', async () => {
  await openGroup();

  await renameGroup('大厅');

  expect(getButton('大厅 3')).toBeSelected();
});

test('a group cannot take the name of another', async () => {
  await openGroup();

  await renameGroup('客房');

  expectText('已经有同名的分组，请换一个名称');
});

test('deleting a group keeps its tags', async () => {
  await openGroup();

  await tapLibraryAction('删除分组');
  await tap('删除分组');

  expectNoButton('餐桌 3');
  expect(getSavedNames()).toHaveLength(ENTRIES.length);
});
