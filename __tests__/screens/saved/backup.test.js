import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAX_BACKUP_BYTE_COUNT} from '../../../src/storage';
import {doubleTap, getButton, tap} from '../../support/app';
import {
  expectNoButton,
  expectNoText,
  expectText,
} from '../../support/assertions';
import {getSavedNames, openSavedList, tapMenuItem} from '../../support/reading';
import {
  addNamedTags,
  createNames,
  openTestStorage,
} from '../../support/storage';

const NAMES = ['前台', '会议室'];

async function createBackupText(names = NAMES) {
  jest.useRealTimers();
  const {savedTags, backup} = await openTestStorage();
  await addNamedTags(savedTags, names);
  return backup.exportText();
}

async function openBackup(names, settings) {
  const phone = await openSavedList(names, settings);
  await tapMenuItem('备份与导入');
  return phone;
}

async function pickFile(file, savedNames = []) {
  const phone = await openBackup(savedNames, {
    pickedFile: {name: 'backup.json', ...file},
  });
  await tap('选择备份文件');
  return phone;
}

/** Runs no timer, so the task stops at the pause after its first chunk. */
function pressUntilFirstChunk(name) {
  return act(async () => {
    fireEvent.press(getButton(name));
  });
}

describe('export', () => {
  test('warns about Wi-Fi passwords beforehand', async () => {
    await openBackup(NAMES);

    expectText(/备份文件包含 Wi-Fi 密码/);
  });

  test('shares one JSON file, even on a double tap', async () => {
    const phone = await openBackup(NAMES);

    await doubleTap('导出备份');

    expect(phone.getEvents('share')).toMatchObject([
      {type: 'application/json'},
    ]);
  });

  test('is disabled without saved tags', async () => {
    await openBackup([]);

    expect(getButton('导出备份')).toBeDisabled();
  });

  test('reports a share sheet that fails', async () => {
    const phone = await openBackup(NAMES);
    jest
      .spyOn(phone.libraries.share, 'open')
      .mockRejectedValue(new Error('no activity'));

    await tap('导出备份');

    expectText('没能分享备份文件，请重试。');
  });

  test('shows progress and disables both buttons meanwhile', async () => {
    await openBackup(createNames(600));

    await pressUntilFirstChunk('导出备份');

    expect(
      screen.getByRole('progressbar', {name: '正在导出'}),
    ).toBeOnTheScreen();
    expect(getButton('导出备份')).toBeDisabled();
    expect(getButton('选择备份文件')).toBeDisabled();
  });
});

describe('import', () => {
  test('previews the new and the duplicate tags', async () => {
    await pickFile({text: await createBackupText()}, ['前台']);

    ['备份里有 2 个标签', /^1 个是新的/, /^1 个本机已有/].forEach(expectText);
  });

  test('adds the new tags to the list', async () => {
    await pickFile({text: await createBackupText()}, ['前台']);

    await tap('导入');

    expectText('已导入 1 个标签');
    await tap('返回');
    expect(getSavedNames().sort()).toEqual([...NAMES].sort());
  });

  test('shows progress', async () => {
    await pickFile({text: await createBackupText(createNames(600))});

    await pressUntilFirstChunk('导入');

    expectText('正在导入 83%');
  });

  test('is not offered when every tag is a duplicate', async () => {
    await pickFile({text: await createBackupText()}, NAMES);

    expectText(/^2 个本机已有/);
    expectNoButton('导入');
  });

  test('adds nothing when the preview is cancelled', async () => {
    await pickFile({text: await createBackupText()});

    await tap('取消');
    await tap('返回');

    expect(getSavedNames()).toEqual([]);
  });

  test('shows no message when the picker is cancelled', async () => {
    await openBackup([]);

    await tap('选择备份文件');

    expectNoText(/没有改动/);
    expect(getButton('选择备份文件')).toBeEnabled();
  });

  test('accepts a file that was saved again with a BOM and CRLF', async () => {
    const text = await createBackupText();
    await pickFile({text: `\ufeff${text.replaceAll('\n', '\r\n')}`});

    await tap('导入');

    expectText('已导入 2 个标签');
  });

  test('adds nothing after a database failure', async () => {
    const phone = await pickFile({text: await createBackupText()});
    phone.libraries.sqlite.failStatements(/INSERT INTO tag_records/);

    await tap('导入');

    expectText(/^没能导入，已保存的标签没有改动/);
    expect(await phone.storage.savedTags.getSummary()).toMatchObject({
      count: 0,
    });
  });

  test.each([
    ['foreign', () => ({text: '{"name":"other"}'}), /^这不是橙签的备份文件/],
    [
      'truncated',
      text => ({text: text.slice(0, -20)}),
      /^备份文件已损坏或不完整/,
    ],
    [
      'edited',
      text => ({text: text.replace('"name":"会议室"', '"name":""')}),
      /第 2 个标签的数据不正确/,
    ],
    [
      'newer',
      text => ({text: text.replace('"version":2', '"version":3')}),
      /来自更新版本的橙签/,
    ],
    [
      'oversized',
      text => ({text, size: MAX_BACKUP_BYTE_COUNT + 1}),
      /^文件超过 50 MB/,
    ],
  ])(
    'names the cause for a file that is %s',
    async (_, createFile, message) => {
      await pickFile(createFile(await createBackupText()));

      expectText(message);
    },
  );
});

test('a backup whose only new entry is an empty group can be imported', async () => {
  jest.useRealTimers();
  const {groups, backup} = await openTestStorage();
  await groups.findOrCreate('露台');
  await pickFile({text: await backup.exportText()});
  expectText('1 个空分组会一起加入');

  await tap('导入');

  expectText('已导入 0 个标签和 1 个空分组');
});
