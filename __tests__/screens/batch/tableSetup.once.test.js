import writeXlsxFile from 'write-excel-file/universal-single-thread';
import {createHotelFile} from '../../../dev/sampleTables';
import {enterText, getButton, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {joinRows} from '../../support/writeSetup';
import {
  answerDialog,
  launchMemberApp,
  startBatch,
  subscribe,
} from '../../support/writing';
import {readLink, readRecords} from '../../support/writingDevice';

const HEADER = ['桌号', '区域', '点餐链接'];
const ROWS = [HEADER, ['A1', '一楼', 'a.cn/1'], ['A2', '二楼', 'a.cn/2']];
const REPEATED_ROW = ['A3', '二楼', 'https://a.cn/1'];
const INCOMPLETE_ROW = ['A4', '二楼', ''];

async function openTableSetup(settings) {
  const phone = await launchMemberApp({tagId: 'stickerRoll', ...settings});
  await tap('批量');
  await tap(/^按表格写入/);
  return phone;
}

async function pasteTable(rows, settings) {
  const phone = await openTableSetup({
    clipboardText: joinRows(rows),
    ...settings,
  });
  await tap(/^粘贴表格/);
  return phone;
}

async function openPreview(rows, settings) {
  const phone = await pasteTable(rows, settings);
  await tap(/^预览/);
  return phone;
}

async function pickFile(createFile) {
  jest.useRealTimers();
  const phone = await openTableSetup({pickedFile: await createFile()});
  await tap(/^选择文件/);
  return phone;
}

async function writeTable() {
  await tap(/^预览/);
  await startBatch();
}

describe('reading', () => {
  test('a CSV file is written and saved in a group of its name', async () => {
    const text = ROWS.map(cells => cells.join(',')).join('\n');
    const phone = await pickFile(() => ({name: '门店餐桌.csv', text}));

    await writeTable();

    const {uid} = (await phone.storage.batch.get()).items[1];
    expect(readLink(phone, 'sticker2')).toBe('https://a.cn/2');
    expect(await phone.storage.savedTags.listByUid(uid)).toMatchObject([
      {name: 'A2', note: '二楼', groupName: '门店餐桌'},
    ]);
  });

  test('typed lines are read as a table', async () => {
    await openTableSetup();
    await enterText('表格内容', 'a.cn/1\na.cn/2');

    await tap('读取这些内容');

    expectText('粘贴的表格 · 2 行');
  });

  test('an empty clipboard says what to do', async () => {
    await pasteTable([]);

    expectText(/^没有读到可以粘贴的内容/);
  });

  test('a file over 5 MB is refused with the reason', async () => {
    await pickFile(() => ({name: 'a.xlsx', text: '', size: 6 * 1024 * 1024}));

    expectText(/^文件超过 5 MB/);
  });

  test('a title above the header is named', async () => {
    await pickFile(createHotelFile);

    expectText('已略过表格上方的“客房网络一览”');
  });

  test('another sheet gets its own mapping', async () => {
    await pickFile(createHotelFile);

    await tap('工作表：客房');
    await tap('餐厅', 'radio');

    expect(getButton('网址：点餐链接')).toBeOnTheScreen();
  });

  test('a sheet that is too long does not block the others', async () => {
    await pickFile(async () => {
      const arrayBuffer = await writeXlsxFile([
        {sheet: '流水', data: [...Array(1100).keys()].map(index => [index])},
        {sheet: '餐桌', data: ROWS},
      ]).toArrayBuffer();
      return {name: '门店.xlsx', bytes: new Uint8Array(arrayBuffer)};
    });

    await tap('工作表：换一张');
    await tap('餐桌', 'radio');

    expectText('门店.xlsx · 2 行');
  });

  test('a header alone cannot be previewed', async () => {
    await pasteTable([HEADER]);

    expectText(/^只有标题/);
    expect(getButton('预览')).toBeDisabled();
  });

  test('with the header switched off, its row is an item', async () => {
    await pasteTable(ROWS);

    await tap('第一行是标题', 'switch');

    expect(getButton('预览 3 个标签')).toBeEnabled();
  });

  test('a corrected copy of the table keeps the mapping', async () => {
    const phone = await pasteTable(ROWS);
    await tap('名称：桌号');
    await tap(/^区域/, 'radio');
    phone.device.updateSettings({clipboardText: joinRows(ROWS.slice(0, 2))});

    await tap('更换表格');
    await tap(/^粘贴表格/);

    expect(getButton('名称：区域')).toBeOnTheScreen();
  });

  test('leaving with a table asks first', async () => {
    await pasteTable(ROWS);

    await tap('返回');

    expectText('放弃修改？');
  });
});

describe('the mapping', () => {
  test('takes a second record whose fixed value has a column in it', async () => {
    const phone = await pasteTable(ROWS);
    await tap('添加记录');
    await tap('文本');
    await tap(/^文本：/);
    await tap(/^固定内容/, 'radio');
    await enterText('文本', '欢迎光临 {n}');
    await tap('确定');
    await tap('{n} 换成：自动编号');
    await tap(/^桌号/, 'radio');

    await writeTable();

    expect(readRecords(phone, 'sticker2')).toMatchObject([
      {data: {url: 'https://a.cn/2'}},
      {data: {text: '欢迎光临 A2'}},
    ]);
  });

  test('offers the optional fields of a record', async () => {
    await pasteTable([
      ['姓名', '手机', '部门'],
      ['王芳', '13800138001', '销售部'],
    ]);
    await tap('更多项目');
    await tap('职位：不填');
    await tap(/^部门/, 'radio');

    await tap(/^预览/);

    expectText('13800138001 · 销售部');
  });

  test('names a field without a source instead of opening the preview', async () => {
    await pasteTable(ROWS);
    await tap('添加记录');
    await tap('蓝牙');

    await tap(/^预览/);

    expectText(/^请先给“蓝牙地址”选一列/);
    expectNoButton(/^开始写入/);
  });

  test('saves into a group from the picker', async () => {
    const phone = await pasteTable(ROWS);
    await phone.storage.groups.findOrCreate('二店');
    await tap(/^分组：/);
    await tap(/^二店/, 'radio');

    await writeTable();

    expect(await phone.storage.groups.list()).toMatchObject([
      {name: '二店', tagCount: 2},
    ]);
  });

  test('saves nothing when that is switched off', async () => {
    const phone = await pasteTable(ROWS);
    await tap('加入“已保存”', 'switch');

    await writeTable();
    await tap('完成');

    expectNoButton('已保存 2 个标签');
    expect(await phone.storage.groups.list()).toEqual([]);
  });
});

describe('the preview', () => {
  test('leaves out the rows with a problem', async () => {
    const phone = await openPreview([HEADER, INCOMPLETE_ROW, ROWS[1]]);

    await startBatch();

    expectText('已完成 1 / 1');
    expect(readLink(phone, 'sticker1')).toBe('https://a.cn/1');
  });

  test('filters the rows with a problem, each with its cause', async () => {
    await openPreview([...ROWS, REPEATED_ROW, INCOMPLETE_ROW]);

    await tap('有问题 2', 'radio');

    expect(getButton('第 4 行，A3，和第 2 行的网址相同')).toBeOnTheScreen();
    expect(getButton('第 5 行，A4，缺少网址')).toBeOnTheScreen();
    expectNoButton(/^第 2 行/);
  });

  test('writes a row once it is corrected', async () => {
    const phone = await openPreview([...ROWS, INCOMPLETE_ROW]);
    await tap(/^第 4 行/);
    await enterText('点餐链接', 'a.cn/4');
    await tap('确定');

    await startBatch();

    expect(readLink(phone, 'sticker3')).toBe('https://a.cn/4');
  });

  test('refuses an invalid correction', async () => {
    await openPreview([...ROWS, INCOMPLETE_ROW]);
    await tap(/^第 4 行/);
    await enterText('点餐链接', 'htp://a.cn');

    await tap('确定');

    expectText(/htp 拼错了/);
    expect(getButton('跳过这一行')).toBeOnTheScreen();
  });

  test('skips a row and takes it back', async () => {
    await openPreview(ROWS);
    await tap(/^第 2 行/);
    await tap('跳过这一行');
    expect(getButton('开始写入 1 个')).toBeEnabled();

    await tap(/^第 2 行/);
    await tap('恢复这一行');

    expect(getButton('开始写入 2 个')).toBeEnabled();
  });

  test('writes repeated rows when the user says so', async () => {
    await openPreview([...ROWS, REPEATED_ROW]);

    await tap('重复的也写入', 'switch');

    expect(getButton('开始写入 3 个')).toBeEnabled();
  });

  test('overwrites other content without a question when told to', async () => {
    const phone = await openPreview(ROWS.slice(0, 2), {tagId: 'url'});
    await tap('覆盖已有内容', 'switch');

    await startBatch();

    expect(readLink(phone, 'url')).toBe('https://a.cn/1');
  });

  test('starts no batch while the password is missing', async () => {
    const phone = await openPreview(ROWS);
    await tap('设置密码', 'switch');

    await startBatch();

    expectText('密码需要 8 个字符，目前 0 个');
    expect(await phone.storage.batch.get()).toBeNull();
  });

  test('starts the batch after a purchase', async () => {
    await openPreview(ROWS, {storePurchase: 'none'});
    await tap(/^开始写入/);

    await subscribe();

    expectText(/^已完成 \d \/ 2$/);
  });

  test('asks before corrections are lost, and keeps the table', async () => {
    await openPreview(ROWS);
    await tap(/^第 2 行/);
    await tap('跳过这一行');

    await tap('返回');
    await answerDialog('放弃');

    expectText('粘贴的表格 · 2 行');
  });
});

test('the note gives up a column that becomes the Wi-Fi password', async () => {
  await pasteTable([
    ['房间', 'WiFi 名称', '备注'],
    ['101', 'Hotel_101', 'secret123'],
  ]);

  await tap('密码：请选择');
  await tap(/^备注/, 'radio');

  expect(getButton('备注：不填')).toBeOnTheScreen();
});

test('the summary names the rows that the preview held back', async () => {
  await pasteTable([...ROWS, REPEATED_ROW, INCOMPLETE_ROW]);

  await writeTable();

  expectText('2 个标签已核对无误，2 个没有列入');
  expectText(/没有写入：.*A3.*A4$/);
});
