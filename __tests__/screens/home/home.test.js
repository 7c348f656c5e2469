import {screen} from '@testing-library/react-native';
import {
  IS_IOS,
  createPhone,
  getButton,
  launchApp,
  startApp,
  tap,
} from '../../support/app';
import {
  expectNoButton,
  expectNoText,
  expectText,
} from '../../support/assertions';
import {getSavedNames, openSavedList} from '../../support/reading';
import {addNamedTags} from '../../support/storage';

test('shows the guide on the first launch only', async () => {
  const phone = await createPhone();
  await startApp(phone);
  await tap('知道了');

  screen.unmount();
  await startApp(phone);

  expectNoText('这样扫描标签');
  expect(getButton('扫描')).toBeOnTheScreen();
});

test('shows the count and the latest name on return from the Saved list', async () => {
  await openSavedList(['前台', '会议室']);

  await tap('返回');

  expect(getButton('已保存 2 个标签')).toHaveTextContent(/最近：会议室/);
});

test('appears while the store never responds', async () => {
  const phone = await createPhone();
  phone.libraries.billing.getEntitlement = () => new Promise(() => {});

  await startApp(phone);
  await tap('知道了');

  expect(getButton('扫描')).toBeOnTheScreen();
});

test('counts the saved tags without reading their records', async () => {
  const phone = await createPhone();
  await addNamedTags(phone.storage.savedTags, ['前台']);
  phone.libraries.sqlite.failStatements(/tag_records/);

  await startApp(phone);
  await tap('知道了');

  expect(getButton('已保存 1 个标签')).toBeOnTheScreen();
});

describe('without an NFC reader', () => {
  const settings = {nfcState: 'absent'};

  test('shows 设备不支持 instead of the guide and the NFC features', async () => {
    await startApp(await createPhone(settings));

    expectText('设备不支持');
    expectNoText('这样扫描标签');
    expectNoButton(/^(扫描|写入|工具)/);
  });

  test('leads to the import of a backup', async () => {
    await launchApp(settings);

    await tap('导入备份');

    expect(getButton('选择备份文件')).toBeOnTheScreen();
  });

  test('keeps the Saved list usable', async () => {
    await openSavedList(['前台'], settings);

    expect(getSavedNames()).toEqual(['前台']);
  });

  test('offers an import instead of a scan in the empty Saved list', async () => {
    await openSavedList([], settings);

    await tap('导入备份');

    expect(getButton('选择备份文件')).toBeOnTheScreen();
  });

  test('does not offer to write a saved tag', async () => {
    await openSavedList(['前台'], settings);

    await tap(/^前台，/);

    expectText('你好');
    expectNoButton('写入这些记录');
  });
});

// Only Android can switch NFC off.
if (!IS_IOS) {
  describe('with NFC off', () => {
    test('leads to the system settings', async () => {
      const phone = await launchApp({nfcState: 'off'});
      expectText('NFC 已关闭');

      await tap('去打开 NFC');

      expect(phone.getEvents('nfcSettings')).toHaveLength(1);
    });

    test('shows the Scan button once NFC is on', async () => {
      const phone = await launchApp({nfcState: 'off'});

      await phone.updateSettings({nfcState: 'on'});

      expect(getButton('扫描')).toBeOnTheScreen();
    });
  });
}
