import {screen} from '@testing-library/react-native';
import {
  doubleTap,
  enterText,
  getButton,
  scanTag,
  startApp,
  tap,
} from '../../support/app';
import {expectNoText, expectText} from '../../support/assertions';
import {createGroup} from '../../support/library';
import {
  CUSTOM_TAG_UID,
  getSavedNames,
  openScanResult,
  scanRecords,
} from '../../support/reading';
import {createTag, createTextRecord} from '../../support/storage';

const RECORDS = [createTextRecord('前台')];

/** Saves the tag on Scan Result and returns to Home. */
async function saveResult() {
  await tap('保存');
  await tap('返回');
}

test.each([
  ['its first record', 'cafe', 'example.com/menu'],
  ['a blank tag', 'blank213', '空白标签'],
  [
    'a long text, cut to 40 characters',
    [createTextRecord('橙'.repeat(41))],
    `${'橙'.repeat(39)}…`,
  ],
])('names a tag after %s', async (_, content, expectedName) => {
  await openScanResult(content);

  await tap('保存');

  expect(getSavedNames()).toEqual([expectedName]);
});

test('a double tap saves once', async () => {
  await openScanResult(RECORDS);

  await doubleTap('保存');

  expect(getSavedNames()).toEqual(['前台']);
});

test('a saved tag survives a restart', async () => {
  const phone = await openScanResult(RECORDS);
  await tap('保存');

  screen.unmount();
  await startApp(phone);
  await tap(/^已保存/);

  expect(getSavedNames()).toEqual(['前台']);
});

describe('the confirmation', () => {
  beforeEach(async () => {
    await openScanResult(RECORDS);
    await tap('保存');
  });

  test('offers the name', async () => {
    await tap('起个名字');
    await enterText('名称（选填）', '大堂');
    await tap('保存');

    expectText('已保存：大堂');
    expect(getSavedNames()).toEqual(['大堂']);
  });

  test('offers the group', async () => {
    await tap('放进分组');
    await createGroup('一楼');

    expectText('已保存到“一楼”：前台');
    expect(getButton('一楼 1')).toBeOnTheScreen();
  });

  test('is replaced by the actions of the list when it is closed', async () => {
    await tap('关闭提示');

    expectNoText('已保存：前台');
    expect(getButton('更多操作')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  async function saveTwice() {
    const phone = await openScanResult(RECORDS);
    await saveResult();
    await scanRecords(phone, RECORDS);
    await tap('保存');
    return phone;
  }

  test('can be kept beside the saved tag', async () => {
    await saveTwice();

    await tap('两个都保留');

    expect(getSavedNames()).toEqual(['前台', '前台']);
  });

  test('is not saved after a cancel', async () => {
    const phone = await saveTwice();

    await tap('取消');

    expectText('1 条记录');
    expect(await phone.storage.savedTags.getSummary()).toMatchObject({
      count: 1,
    });
  });
});

test('a UID match updates the records and the default name', async () => {
  const phone = await openScanResult(RECORDS);
  await saveResult();
  await scanRecords(phone, [createTextRecord('新内容')]);
  await tap('保存');

  await tap('更新已保存的');

  expect(getSavedNames()).toEqual(['新内容']);
});

test("an update can target the user's own entry among several", async () => {
  const phone = await openScanResult(RECORDS);
  const snapshot = createTag({uid: CUSTOM_TAG_UID, records: RECORDS});
  await phone.storage.savedTags.add(createTag({uid: CUSTOM_TAG_UID}), {
    name: '大堂',
  });
  await phone.storage.savedTags.add(snapshot);
  await tap('保存');
  await tap('替换已有的');

  await tap(/^大堂，你好，/);

  expect(getButton(/^大堂，前台，/)).toBeOnTheScreen();
});

describe('tags without a UID', () => {
  test('are separate when their content differs', async () => {
    const phone = await openScanResult('noUid');
    await saveResult();
    await scanRecords(phone, RECORDS, {uid: null});

    await tap('保存');

    expect(getSavedNames()).toHaveLength(2);
  });

  test('are duplicates when their content is equal', async () => {
    const phone = await openScanResult('noUid');
    await saveResult();
    await scanTag(phone, 'noUid');

    await tap('保存');

    expectText('这个标签已经保存过');
  });
});
