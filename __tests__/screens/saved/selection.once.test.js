import {fireEvent} from '@testing-library/react-native';
import {advanceTime, getButton, tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {
  createGroup,
  openLibrary,
  searchLibrary,
  selectRows,
  tapLibraryAction,
} from '../../support/library';
import {getSavedNames, openSavedList} from '../../support/reading';
import {createNames} from '../../support/storage';

const ENTRIES = [
  {name: '桌 1'},
  {name: '桌 2'},
  {name: '前台', groupName: '一楼'},
];

test('selected tags move into a new group', async () => {
  await openLibrary(ENTRIES);
  await selectRows(['桌 1', '桌 2']);

  await tapLibraryAction('移动');
  await createGroup('餐桌');

  await tap('餐桌 2');
  expect(getSavedNames()).toEqual(['桌 1', '桌 2']);
});

test('selected tags move into an existing group', async () => {
  await openLibrary(ENTRIES);
  await selectRows(['桌 1']);

  await tapLibraryAction('移动');
  await tap(/^一楼，/, 'radio');

  expect(getButton('一楼 2')).toBeOnTheScreen();
});

test('a group whose last tag moved out says how to fill it', async () => {
  await openLibrary(ENTRIES);
  await tap('一楼 1');
  await selectRows(['前台']);

  await tapLibraryAction('移动');
  await tap('不分组', 'radio');

  expectText('这里还没有标签');
});

test('selected tags are deleted after a confirmation', async () => {
  await openLibrary(ENTRIES);
  await selectRows(['桌 1', '前台']);
  await tapLibraryAction('删除');
  expectText('删除这 2 个标签？');

  await tap('删除');

  expect(getSavedNames()).toEqual(['桌 2']);
});

test('全选 takes every match of the search, beyond the loaded page', async () => {
  await openSavedList(['其他', ...createNames(60)]);
  await searchLibrary('标签');
  await tap('选择');

  await tap('全选', 'checkbox');

  expectText('已选 60 个');
});

test('a long press selects its row', async () => {
  await openLibrary(ENTRIES);

  fireEvent(getButton(/^桌 1，/), 'longPress');
  await advanceTime();

  expectText('已选 1 个');
});

test('the actions are disabled until a row is selected', async () => {
  await openLibrary(ENTRIES);

  await tap('选择');

  expect(getButton('更多操作')).toBeDisabled();
});

test('Back ends the selection and stays on the list', async () => {
  await openLibrary(ENTRIES);
  await selectRows(['桌 1']);

  await tap('返回');

  expect(getButton('选择')).toBeOnTheScreen();
});

test('a failed move keeps the selection', async () => {
  const phone = await openLibrary(ENTRIES);
  await selectRows(['桌 1']);
  phone.libraries.sqlite.failStatements(/SET group_id/);
  await tapLibraryAction('移动');
  await tap(/^一楼，/, 'radio');
  expectText('没能保存这次更改');

  await tap('取消');

  expectText('已选 1 个');
});
