import {getButton, scanTag, tap, enterText} from '../../support/app';
import {expectText} from '../../support/assertions';
import {
  LINK,
  createLink,
  enableBatchPassword,
  launchBatchSetup,
  launchComposer,
  returnHome,
  startBatch,
} from '../../support/writing';
import {readLink, readRecords} from '../../support/writingDevice';

test('a counter numbers each tag in one contact', async () => {
  const phone = await launchBatchSetup(2);
  await enterText('起始编号', '09');

  await startBatch();

  expectText('全部写好了');
  expect(phone.getEvents('tagContact')).toHaveLength(2);
  expect(readLink(phone, 'sticker1')).toBe('https://example.cn/t/09');
  expect(readLink(phone, 'sticker2')).toBe('https://example.cn/t/10');
});

test('a pasted list gives each tag one line', async () => {
  const phone = await launchBatchSetup(5);
  await tap('粘贴列表', 'radio');
  await enterText('列表', 'A1\r\n\r\nB2\r\n');

  await startBatch();

  expectText('已完成 2 / 2');
  expect(readLink(phone, 'sticker2')).toBe('https://example.cn/t/B2');
});

test('records without a placeholder are the same on every tag', async () => {
  const phone = await launchComposer([LINK], {tagId: 'stickerRoll'});
  await tap('批量');
  await enterText('标签数量', '2');

  await startBatch();

  expect(readRecords(phone, 'sticker1')).toEqual([LINK]);
  expect(readRecords(phone, 'sticker2')).toEqual([LINK]);
});

test('the preview shows the first tag, the last and the largest size', async () => {
  await launchBatchSetup(1000);

  expectText('example.cn/t/1');
  expectText('example.cn/t/1000');
  expectText('最大的一个需要 25 字节');
});

test.each([0, 1001])('a count of %i starts no batch', async tagCount => {
  const phone = await launchBatchSetup(tagCount);

  await tap('开始写入');

  expectText('数量需要是 1–1000 的整数');
  expect(await phone.storage.batch.get()).toBeNull();
});

test('a list of 1,001 lines is refused', async () => {
  await launchBatchSetup(1);
  await tap('粘贴列表', 'radio');

  await enterText('列表', [...Array(1001).keys()].join('\n'));

  expectText('列表需要 1–1000 行，目前 1001 行');
});

test('a value that fits no NTAG is questioned before the first tag', async () => {
  const phone = await launchBatchSetup(1);
  await tap('粘贴列表', 'radio');
  await enterText('列表', `1\n${'a'.repeat(900)}`);

  await tap('开始写入');

  expectText('常见的标签装不下');
  expect(phone.getEvents('tagContact')).toEqual([]);
});

test('the batch password protects only writes by default', async () => {
  const phone = await launchBatchSetup(1);
  await enableBatchPassword();
  await startBatch();
  await tap('完成');
  await returnHome();

  await scanTag(phone, 'sticker1');

  expectText('写入需密码');
});

test('each tag is saved under its number when asked', async () => {
  await launchBatchSetup(2);
  await tap('把每个标签加入“已保存”', 'switch');
  await startBatch();
  await tap('完成');
  await returnHome();

  await tap('已保存 2 个标签');

  expect(getButton(/^2，/)).toBeOnTheScreen();
});

test('leaving a filled setup asks first', async () => {
  await launchBatchSetup(2);

  await tap('返回');

  expectText('放弃修改？');
});

test('a counter cannot fill a placeholder that is the whole link', async () => {
  const phone = await launchComposer([createLink('https://{n}')]);
  await tap('批量');
  await enterText('标签数量', '2');

  await tap('开始写入');

  expectText(/请改用“粘贴列表”/);
  expect(phone.getEvents('tagContact')).toEqual([]);
});
