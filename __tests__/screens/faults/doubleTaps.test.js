import {fireEvent, screen} from '@testing-library/react-native';
import {TouchableWithoutFeedback} from 'react-native';
import {getStartup} from '../../../src/startup';
import {waitMs} from '../../../src/utils/timers';
import {
  advanceTime,
  doubleTap,
  getButton,
  tap,
  enterText,
  tapInSuccession,
} from '../../support/app';
import {createWritePlan} from '../../support/batch';
import {openStoredBatch} from '../../support/batchScreens';
import {expectNoText, expectText} from '../../support/assertions';
import {
  BATCH_DELAY_MS,
  LINK,
  createText,
  launchBatchSetup,
  launchComposer,
  launchMemberApp,
  openTool,
  typeNewPassword,
} from '../../support/writing';
import {recordPasswords} from '../../support/writingDevice';

const SLOW_STORAGE_MS = 10000;

const getContactCount = phone => phone.getEvents('tagContact').length;

test('a double tap on Write starts one NFC session', async () => {
  const phone = await launchComposer([LINK]);

  await doubleTap('写入');

  expectText('写入完成');
  expect(getContactCount(phone)).toBe(1);
});

test.each([
  ['换个标签重试', 'readOnly', 'blank213'],
  ['撤销，恢复原来的内容', 'url', 'url'],
])(
  'a double tap on %s starts one NFC session',
  async (label, tagId, nextTagId) => {
    const phone = await launchComposer([LINK], {tagId});
    await tap('写入');
    phone.device.updateSettings({tagId: nextTagId});

    await doubleTap(label);

    expect(phone.getEvents('haptic')).toHaveLength(2);
  },
);

test('a double tap in the password prompt sends the password once', async () => {
  const phone = await launchComposer([LINK], {tagId: 'passwordWritesOnly'});
  const passwords = recordPasswords(phone, 'passwordWritesOnly');
  await tap('写入');
  await enterText('当前密码', '00000000');

  await doubleTap('继续');

  expect(passwords).toEqual(['00000000']);
});

test('double taps on the way to a new record add one draft', async () => {
  await launchComposer([]);
  await doubleTap('添加记录');
  await doubleTap('文本');
  await enterText('文本', '甲');

  await doubleTap('保存');

  expectText('已选 1 条');
});

test('a double tap on 下移 moves a draft by one', async () => {
  const phone = await launchComposer(['甲', '乙', '丙'].map(createText));
  await tap('甲的操作');

  await doubleTap('下移');

  const drafts = await phone.storage.drafts.list();
  expect(drafts.map(({data}) => data.text)).toEqual(['乙', '甲', '丙']);
});

test('double taps through Erase erase once and return to Tools', async () => {
  const phone = await launchMemberApp();
  await openTool('擦除标签');

  await doubleTap('继续');
  await doubleTap('完成');

  expect(getContactCount(phone)).toBe(1);
  expect(getButton(/^锁定标签/)).toBeOnTheScreen();
});

test('double taps through Set password set it once and return to Tools', async () => {
  const phone = await launchMemberApp();
  await openTool('设置密码');

  await doubleTap('继续');
  await typeNewPassword();
  await doubleTap('设置密码');
  await tap('完成');

  expect(getContactCount(phone)).toBe(1);
  expect(getButton(/^锁定标签/)).toBeOnTheScreen();
});

test('double taps through a batch write each tag once and return to the composer', async () => {
  const phone = await launchBatchSetup(2);

  await doubleTap(/^开始写入/);
  await advanceTime(BATCH_DELAY_MS);
  await doubleTap('完成');

  expect(getContactCount(phone)).toBe(2);
  expectText('已选 1 条');
});

test('a double tap on 继续写入 shows the batch as running', async () => {
  await openStoredBatch(() => createWritePlan(2));

  await doubleTap('继续写入');

  expectText('下一个');
});

describe('a second tap 150 ms later, at the same position', () => {
  test("does not press Write after the editor's Save", async () => {
    const phone = await launchComposer([LINK]);
    await tap(/^example.cn.*，/);

    await tapInSuccession('保存', '写入');

    expectText('已选 1 条');
    expect(getContactCount(phone)).toBe(0);
  });

  test('does not pause the batch that the first tap started', async () => {
    await launchBatchSetup(2, {tagFault: 'noTag'});

    await tapInSuccession(/^开始写入/, '暂停');

    expect(getButton('暂停')).toBeOnTheScreen();
  });

  test('does not press an item of the sheet that the first tap opened', async () => {
    await launchComposer([createText('甲')]);

    await tapInSuccession('甲的操作', '删除');

    expectNoText('删除这条记录？');
  });

  test('does not close that sheet through its backdrop', async () => {
    await launchComposer([createText('甲')]);
    fireEvent.press(getButton('甲的操作'));
    await advanceTime(150);

    fireEvent.press(screen.UNSAFE_getByType(TouchableWithoutFeedback));
    await advanceTime();

    expect(getButton('删除')).toBeOnTheScreen();
  });

  test('does not answer the dialog that the first tap opened', async () => {
    await launchComposer([]);
    await tap('添加记录');
    await tap('文本');
    await enterText('文本', '甲');

    await tapInSuccession('返回', '放弃');

    expectText('放弃修改？');
  });

  test('does not press the screen under the dialog that the first tap closed', async () => {
    const phone = await launchComposer([createText('甲')]);
    await tap('甲的操作');
    await tap('删除');

    await tapInSuccession('取消', '写入');

    expect(getContactCount(phone)).toBe(0);
  });

  test('does not toggle a checkbox of the screen that the first tap opened', async () => {
    await launchMemberApp();
    await tap(/^工具/);

    await tapInSuccession(/^锁定标签/, '我已了解锁定后无法恢复', {
      secondRole: 'checkbox',
    });

    expect(getButton('继续')).toBeDisabled();
  });

  test('does not leave a second screen', async () => {
    await launchMemberApp();
    await openTool('擦除标签');

    await tapInSuccession('返回', '返回');

    expect(getButton(/^锁定标签/)).toBeOnTheScreen();
  });
});

test('a second tap 150 ms later, at another position, presses its button', async () => {
  await launchComposer([createText('甲')]);

  await tapInSuccession('甲的操作', '删除', {distance: 300});

  expectText('删除这条记录？');
});

describe('two checkbox taps before the first write ends', () => {
  async function deselectBothDrafts() {
    fireEvent.press(screen.getByRole('checkbox', {name: '选择甲'}));
    fireEvent.press(screen.getByRole('checkbox', {name: '选择乙'}));
    await advanceTime();
  }

  async function getSelection({storage}) {
    return (await storage.drafts.list()).map(draft => draft.isSelected);
  }

  test('are both stored', async () => {
    const phone = await launchComposer(['甲', '乙'].map(createText));

    await deselectBothDrafts();

    expect(await getSelection(phone)).toEqual([false, false]);
  });

  test('are both stored after one retry of a failed write', async () => {
    const phone = await launchComposer(['甲', '乙'].map(createText));
    phone.libraries.sqlite.failStatements(/^\s*UPDATE/);
    await deselectBothDrafts();
    phone.libraries.sqlite.clearFailures();

    await tap('重试');

    expect(await getSelection(phone)).toEqual([false, false]);
  });
});

test('a second tap while a batch is being stored starts no other', async () => {
  const phone = await launchMemberApp();
  const {storage} = getStartup(phone.appProcess.libraries).getState().services;
  const {start} = storage.batch;
  storage.batch.start = plan => waitMs(SLOW_STORAGE_MS).then(() => start(plan));
  await tap('批量');
  await tap(/^连续登记/);

  await tap('开始登记');
  await tap('开始登记');
  await advanceTime(SLOW_STORAGE_MS);

  expect(getButton('暂停')).toBeOnTheScreen();
  expectNoText('上一批还没做完');
});
