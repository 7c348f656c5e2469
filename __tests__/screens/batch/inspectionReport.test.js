import {screen} from '@testing-library/react-native';
import {createInspectionPlan} from '../../../src/batch';
import {tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {deployStickers, getOldLink, setSticker} from '../../support/batch';
import {
  openStoredBatch,
  pauseBatch,
  tapAndPresent,
} from '../../support/batchScreens';

async function inspectStickers() {
  const phone = await openStoredBatch(
    async newPhone =>
      createInspectionPlan(await deployStickers(newPhone, 4, 'writesOnly')),
    {storePurchase: 'none'},
  );
  setSticker(phone, 2, {url: 'https://pay.example.net/x'});
  setSticker(phone, 3, {url: getOldLink(3)});
  await tapAndPresent(phone, '继续巡检', [
    'sticker3',
    'url',
    'sticker1',
    'sticker2',
  ]);
  await pauseBatch(phone);
  return phone;
}

test('the report of a non-member counts and describes each result', async () => {
  await inspectStickers();

  for (const label of [
    '正常 1 个',
    '有异常 2 个',
    '没扫到 1 个',
    '陌生标签 1 个',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expectText('内容被改成了另一个网址');
  expectText('内容正常，但保护被移除了');
});

test('only an intact tag vibrates once', async () => {
  const phone = await inspectStickers();

  expect(phone.getEvents('haptic').map(({tapCount}) => tapCount)).toEqual([
    2, 2, 1, 2,
  ]);
});

test('the tags that need attention show on Home afterwards', async () => {
  await inspectStickers();
  await tap('完成');

  await tap('记为没扫到');

  expectText(/3 个标签需要处理/);
});
