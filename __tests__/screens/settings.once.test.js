import {screen} from '@testing-library/react-native';
import appConfig from '../../app.json';
import licenses from '../../src/constants/licenses.json';
import {launchApp, scanTag, tap} from '../support/app';
import {expectText} from '../support/assertions';
import {openScanResult} from '../support/reading';

async function openSettingsItem(title) {
  await tap('设置');
  await tap(title);
}

test('shows the Scan guide again', async () => {
  await launchApp();

  await openSettingsItem('扫描指引');

  ['保持标签不动', '相距约 1 厘米', '等待振动'].forEach(expectText);
});

test('opens the help', async () => {
  await launchApp();

  await openSettingsItem('帮助');

  expectText('该买哪种贴纸');
});

describe('recent operations', () => {
  test('start empty', async () => {
    await launchApp();

    await openSettingsItem('最近操作');

    expectText('还没有操作');
  });

  test('list the result of each scan, newest first', async () => {
    const phone = await openScanResult('url');
    await scanTag(phone, 'notNdef');
    await tap('返回');

    await openSettingsItem('最近操作');

    const results = screen.getAllByText(/^(成功|不兼容)$/);
    expect(results.map(({props}) => props.children)).toEqual([
      '不兼容',
      '成功',
    ]);
  });
});

describe('About', () => {
  test('shows the version and the no-ads statement', async () => {
    await launchApp();

    await openSettingsItem('关于橙签');

    [`版本 ${appConfig.expo.version}`, '没有广告'].forEach(expectText);
  });

  test.each([
    ['使用条款', '续订与取消'],
    ['隐私政策', '不收集数据'],
    ['开源许可', licenses.packages[0].name],
  ])('opens %s', async (title, text) => {
    await launchApp();
    await openSettingsItem('关于橙签');

    await tap(title);

    expectText(text);
  });

  test("shows a package's copyright and licence text", async () => {
    await launchApp();
    await openSettingsItem('关于橙签');
    await tap('开源许可');

    await tap(/^@babel\/runtime/);

    expectText(/^Copyright .* Sebastian McKenzie/);
    expectText(/^Permission is hereby granted, free of charge/);
  });
});
