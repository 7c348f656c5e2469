import {createRecordsFromForm} from '../../../src/forms';
import {enterText, getButton, scanTag, tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {
  LINK,
  answerDialog,
  createLink,
  enableBatchPassword,
  launchBatchSetup,
  launchComposer,
  launchMemberApp,
  returnHome,
  startBatch,
} from '../../support/writing';
import {readLink, readRecords} from '../../support/writingDevice';

async function enterList(text) {
  await tap('粘贴列表', 'radio');
  await enterText('列表', text);
}

test('a counter numbers each tag in one contact', async () => {
  const phone = await launchBatchSetup(2);
  await enterText('起始编号', '09');

  await startBatch();

  expectText('全部写好了');
  expect(phone.getEvents('tagContact')).toHaveLength(2);
  expect(readLink(phone, 'sticker1')).toBe('https://example.cn/t/09');
  expect(readLink(phone, 'sticker2')).toBe('https://example.cn/t/10');
});

test('a second link gets a warning that names no tick box', async () => {
  await launchComposer([LINK, createLink('https://example.cn/2')]);

  await tap('批量');

  expectText('要写入 2 个链接或号码，但手机只会打开排在最前的那个。');
});

test('a pasted list gives each tag one line below its header', async () => {
  const phone = await launchBatchSetup(5);
  await enterList('桌号\r\nA1\r\n\r\nB2\r\n');

  await startBatch();

  expectText('已完成 2 / 2');
  expect(readLink(phone, 'sticker2')).toBe('https://example.cn/t/B2');
});

test('a list of Wi-Fi passwords does not name the tags', async () => {
  await launchComposer(
    createRecordsFromForm('wifi', {ssid: 'Hotel', password: '{n}'}),
  );
  await tap('批量');

  await enterList('secret123\nsecret124');

  expect(getButton('名称：跟随内容')).toBeOnTheScreen();
});

test("a list's first line can be kept as a value", async () => {
  await launchBatchSetup(1);
  await enterList('房间\n大厅');

  await tap('第一行是标题', 'switch');

  expect(getButton('开始写入 2 个')).toBeEnabled();
});

test('another column of a list can fill the placeholder', async () => {
  await launchBatchSetup(1);
  await enterList('桌号\t编码\nA1\tx9');

  await tap('{n} 换成：桌号');
  await tap(/^编码/, 'radio');

  expectText('example.cn/t/x9');
});

test('rows that will not be written are counted beside the start button', async () => {
  await launchBatchSetup(1);

  await enterList('A1\nA1');

  expectText('1 行有问题，不会写入');
});

test('a correction outlives a change to another line of the list', async () => {
  await launchBatchSetup(1);
  await enterList('A1\nA1');
  await tap(/^第 2 行/);
  await enterText('第 1 列', 'A2');
  await tap('确定');

  await enterText('列表', 'A1\nA1\nA3');

  expectText('3 个都能写进 NTAG213。');
});

test('records without a placeholder are the same on every tag', async () => {
  const phone = await launchComposer([LINK], {tagId: 'stickerRoll'});
  await tap('批量');
  await enterText('标签数量', '2');

  await startBatch();

  expect(readRecords(phone, 'sticker1')).toEqual([LINK]);
  expect(readRecords(phone, 'sticker2')).toEqual([LINK]);
});

test('whole links fill a mini-program draft unescaped', async () => {
  const url = 'weixin://dl/business/?t=abc';
  const phone = await launchComposer(
    createRecordsFromForm('miniProgram', {url: 'weixin://dl/business/?t={n}'}),
    {tagId: 'stickerRoll'},
  );
  await tap('批量');
  await enterList(url);

  await startBatch();

  expect(readRecords(phone, 'sticker1')).toEqual(
    createRecordsFromForm('miniProgram', {url}),
  );
});

test('a draft that was corrected during a pause is what 批量 writes', async () => {
  const phone = await launchBatchSetup(1, {tagFault: 'noTag'});
  await tap(/^开始写入/);
  await tap('返回');
  await tap(/^example.cn.*，/);
  await enterText('网址', 'example.cn/fixed/{n}');
  await tap('保存');
  await tap('批量');
  await enterText('标签数量', '1');
  phone.device.updateSettings({tagFault: 'none'});

  await tap(/^开始写入/);
  await tap('结束它，开始新的');

  expectText('全部写好了');
  expect(readLink(phone, 'sticker1')).toBe('https://example.cn/fixed/1');
});

test('from the modes screen, the content is added in the setup', async () => {
  const phone = await launchMemberApp({tagId: 'stickerRoll'});
  await tap('批量');
  await tap(/^按编号写入/);
  await tap('添加记录');
  await tap('短信');
  await enterText('收信号码', '10086');
  await enterText('短信内容（选填）', '{n} 号桌');
  await tap('确定');
  await enterText('标签数量', '1');

  await startBatch();

  expect(readRecords(phone, 'sticker1')[0].data.body).toBe('1 号桌');
});

test('editing a record in the setup leaves its draft as it is', async () => {
  const phone = await launchBatchSetup(1);
  await tap(/^网址，/);
  await enterText('网址', 'example.cn/other/{n}');

  await tap('确定');

  expectText('example.cn/other/1');
  expect(await phone.storage.drafts.list()).toMatchObject([
    {data: {url: 'https://example.cn/t/{n}'}},
  ]);
});

test('cancelling a changed record asks first', async () => {
  await launchBatchSetup(1);
  await tap(/^网址，/);
  await enterText('网址', 'example.cn/other/{n}');

  await tap('取消');

  expectText('放弃修改？');
});

test('without a record, starting asks for one', async () => {
  await launchBatchSetup(1);
  await tap('移除网址');
  await answerDialog('移除');

  await tap('开始写入');

  expectText('请先添加一条记录');
});

test('1,000 tags are previewed with their sizes', async () => {
  await launchBatchSetup(1000);

  expectText('1000 个都能写进 NTAG213。');
  expect(getButton('第 1 行，1，example.cn/t/1，22 字节')).toBeOnTheScreen();
});

test.each([0, 1001])('a count of %i starts no batch', async tagCount => {
  const phone = await launchBatchSetup(tagCount);

  await tap('开始写入');

  expectText('数量需要是 1–1000 的整数');
  expect(await phone.storage.batch.get()).toBeNull();
});

test('a list of 1,001 lines is refused', async () => {
  await launchBatchSetup(1);

  await enterList([...Array(1001).keys()].join('\n'));

  expectText(/^表格超过 1000 行/);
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

test('each tag is saved under its number', async () => {
  await launchBatchSetup(2);
  await tap('名称：跟随编号');
  await enterText('名称（选填）', '{n} 号桌');
  await tap('确定');
  await startBatch();
  await tap('完成');
  await returnHome();

  await tap('已保存 2 个标签');

  expect(getButton(/^2 号桌，/)).toBeOnTheScreen();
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
