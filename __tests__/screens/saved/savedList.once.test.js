import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {createRecord} from '../../../src/ndef';
import {
  advanceTime,
  getButton,
  launchApp,
  swipeLeft,
  tap,
} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {
  importNamedTags,
  openLibrary,
  searchLibrary,
} from '../../support/library';
import {getSavedNames, openSavedList} from '../../support/reading';
import {createNames} from '../../support/storage';

const NAMES = ['前台', '会议室 A', '会议室 B'];
const PAGE_SIZE = 30;
const ROW_HEIGHT = 70;
const VIEWPORT = {x: 0, y: 0, width: 358, height: 700};

const getList = () => screen.UNSAFE_getByType(FlatList);
const getLoadedRowCount = () => getList().props.data.length;

async function scrollToEnd() {
  fireEvent(getList(), 'endReached');
  await advanceTime();
}

/** Reports the sizes from which the list decides how many rows to mount. */
async function reportListLayout() {
  const scrollView = getList().findByType('RCTScrollView');
  fireEvent(scrollView, 'layout', {nativeEvent: {layout: VIEWPORT}});
  screen.getAllByRole('button', {name: /条记录，/}).forEach((row, index) => {
    // The list's cell is the only ancestor that tracks focus.
    let cell = row;
    while (!cell.props.onFocusCapture) {
      cell = cell.parent;
    }
    const layout = {...VIEWPORT, y: index * ROW_HEIGHT, height: ROW_HEIGHT};
    fireEvent(cell, 'layout', {nativeEvent: {layout}});
  });
  const contentHeight = getLoadedRowCount() * ROW_HEIGHT;
  fireEvent(scrollView, 'contentSizeChange', VIEWPORT.width, contentHeight);
  await advanceTime();
}

function requestDeletion(name) {
  fireEvent(getButton(name), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  return advanceTime();
}

test('lists the newest tag first', async () => {
  await openSavedList(NAMES);

  expect(getSavedNames()).toEqual(['会议室 B', '会议室 A', '前台']);
});

test('a row shows the name, content, chip, record count, date, protection and inspection', async () => {
  const url = 'https://order.example.cn/shops/88213/t?code=7f3a91';
  await openLibrary([
    {
      name: '大厅 01',
      records: [createRecord('url', {url})],
      passwordScope: 'writesOnly',
      inspectionResult: 'changed',
    },
  ]);

  expect(getButton(/^大厅 01，/)).toHaveAccessibleName(
    /，order\.example\.cn\/…\?code=7f3a91，NTAG213 · 1 条记录，今天，写入需密码，巡检内容被改$/,
  );
});

test('a row does not repeat a default name as its content', async () => {
  await openLibrary([{}]);

  expect(getButton(/^你好，NTAG213/)).toBeOnTheScreen();
});

test('a scan from the empty state ends in the list after a save', async () => {
  await openSavedList([]);

  await tap('扫描');
  await tap('保存');

  expect(getSavedNames()).toEqual(['example.com/menu']);
});

describe('search', () => {
  test('filters by name', async () => {
    await openSavedList(NAMES);

    await searchLibrary('会议');

    expect(getSavedNames()).toEqual(['会议室 B', '会议室 A']);
  });

  test('finds a tag by its UID as it is shown', async () => {
    await openLibrary([{name: '前台', uid: '04A2241B2C3D80'}, {name: '仓库'}]);

    await searchLibrary('04:A2:24');

    expect(getSavedNames()).toEqual(['前台']);
  });

  test('without a match says so, and clearing it restores the list', async () => {
    await openSavedList(NAMES);
    await searchLibrary('仓库');
    expectText('没有找到标签');

    await tap('清除搜索');

    expect(getSavedNames()).toHaveLength(NAMES.length);
  });
});

describe('delete', () => {
  test('keeps the tag after a cancel', async () => {
    await openSavedList(['前台']);
    await swipeLeft(/^前台，/);
    await tap('删除前台');

    await tap('取消');

    expect(getSavedNames()).toEqual(['前台']);
  });

  test('the press that ends a swipe does not open the tag', async () => {
    await openSavedList(['前台']);
    await swipeLeft(/^前台，/);

    await tap(/^前台，/);

    expectNoButton(/^重命名/);
  });

  test('is available as an accessibility action', async () => {
    await openSavedList(NAMES);

    await requestDeletion(/^会议室 A，/);
    await tap('删除');

    expect(getSavedNames()).toEqual(['会议室 B', '前台']);
  });
});

describe('paging', () => {
  const names = createNames(2 * PAGE_SIZE + 20);

  test('loads one page at a time', async () => {
    await openSavedList(names);
    expect(getLoadedRowCount()).toBe(PAGE_SIZE);

    await scrollToEnd();

    expect(getLoadedRowCount()).toBe(2 * PAGE_SIZE);
  });

  test('keeps the loaded pages on return from a tag', async () => {
    await openSavedList(names);
    await scrollToEnd();

    await tap(/^标签 79，/);
    await tap('返回');

    expect(getLoadedRowCount()).toBe(2 * PAGE_SIZE);
  });

  test('a new query loads only its first page', async () => {
    await openSavedList(names);
    await scrollToEnd();

    await searchLibrary('标签');

    expect(getLoadedRowCount()).toBe(PAGE_SIZE);
  });

  test('a page requested during a reload does not list a deleted tag again', async () => {
    const phone = await openSavedList(names);
    const [newestRow] = (await phone.storage.savedTags.listPage()).savedTags;
    await tap(/^标签 78，/);
    await phone.storage.savedTags.remove([newestRow.id]);

    fireEvent.press(getButton('返回'));
    await scrollToEnd();

    expect(getSavedNames()[0]).toBe('标签 78');
  });

  test('mounts only the rows near the viewport with 10,000 tags', async () => {
    await importNamedTags(await launchApp(), 10000);
    await tap(/^已保存/);

    await reportListLayout();

    const rowsPerScreen = VIEWPORT.height / ROW_HEIGHT;
    expect(getSavedNames()[0]).toBe('标签 9999');
    expect(getSavedNames().length).toBeLessThanOrEqual(2 * rowsPerScreen + 1);
  });
});
