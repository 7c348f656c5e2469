import {screen} from '@testing-library/react-native';
import {FOREIGN_CONTACT} from '../../../dev/tags/foreignRecords';
import {createRecord} from '../../../src/ndef';
import {MEMBER, enterText, getButton, scanTag, tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {setSticker} from '../../support/batch';
import {
  CUSTOM_TAG_UID,
  openScanResult,
  scanRecords,
} from '../../support/reading';
import {EDITED_LINK, editLink} from '../../support/savedStickers';
import {createTag} from '../../support/storage';
import {
  LINK,
  answerDialog,
  createText,
  launchMemberApp,
} from '../../support/writing';
import {readRecords} from '../../support/writingDevice';

const TEXT = createText('你好');
const UNKNOWN_RECORD = {
  kind: 'unknown',
  data: {},
  rawTnf: 4,
  rawType: 'example.com:locker',
  rawId: 'AQ==',
  rawPayload: 'ASrA3g==',
};

async function openEditor(content) {
  const phone = await openScanResult(content, MEMBER);
  await tap('编辑');
  return phone;
}

async function writeBack(phone) {
  await tap('写回标签');
  return readRecords(phone, 'custom');
}

async function tapRowMenu(title, action) {
  await tap(`${title}的操作`);
  await tap(action);
}

describe('a list of records', () => {
  test('keeps the bytes of those that were not edited', async () => {
    const phone = await openEditor([FOREIGN_CONTACT, LINK, UNKNOWN_RECORD]);
    const [contact] = readRecords(phone, 'custom');

    await tap(/^example\.cn\/new，/);
    await enterText('网址', EDITED_LINK);
    await tap('确定');

    expect(await writeBack(phone)).toMatchObject([
      contact,
      {data: {url: EDITED_LINK}},
      UNKNOWN_RECORD,
    ]);
  });

  test('can be reordered', async () => {
    const phone = await openEditor([LINK, TEXT]);

    await tapRowMenu('你好', '上移');

    expect(await writeBack(phone)).toEqual([TEXT, LINK]);
  });

  test('loses a deleted record', async () => {
    const phone = await openEditor([LINK, TEXT]);

    await tapRowMenu('你好', '删除');
    await answerDialog('删除');

    expect(await writeBack(phone)).toEqual([LINK]);
  });

  test('cannot be written back empty', async () => {
    await openEditor([UNKNOWN_RECORD]);

    await tapRowMenu('example.com:locker', '删除');
    await answerDialog('删除');

    expect(getButton('写回标签')).toBeDisabled();
  });

  test('asks before its changes are discarded', async () => {
    await openEditor([LINK, TEXT]);
    await tapRowMenu('你好', '上移');

    await tap('返回');

    expectText('放弃修改？');
  });
});

describe('a single record', () => {
  test('keeps its edit when another is added, and leaves the drafts unchanged', async () => {
    const phone = await openEditor([LINK]);
    await enterText('网址', EDITED_LINK);

    await tap('添加记录');
    await tap('文本');
    await enterText('文本', '你好');
    await tap('确定');

    expect(await writeBack(phone)).toMatchObject([
      {data: {url: EDITED_LINK}},
      TEXT,
    ]);
    expect(await phone.storage.drafts.list()).toEqual([]);
  });

  test('is not written while invalid', async () => {
    const phone = await openScanResult([LINK], MEMBER);

    await editLink('htp://a.cn');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(readRecords(phone, 'custom')).toEqual([LINK]);
  });

  test('warns when it exceeds the write limit of the chip', async () => {
    const phone = await launchMemberApp();
    setSticker(phone, 1, {chipName: 'ntag215', url: 'https://a.cn/'});
    await scanTag(phone, 'sticker1');
    await tap('编辑');

    await enterText('网址', `https://a.cn/${'a'.repeat(479)}`);

    expectText('497 / 496 字节，这个标签装不下，请精简内容');
  });

  test('asks before its change is discarded', async () => {
    await openEditor([LINK]);
    await enterText('网址', EDITED_LINK);

    await tap('返回');

    expectText('放弃修改？');
  });

  test('closes without a question when it is unchanged', async () => {
    await openEditor([FOREIGN_CONTACT]);

    await tap('返回');

    expect(getButton('再扫一次')).toBeOnTheScreen();
  });

  test('names what its edit drops before the write', async () => {
    await openEditor([FOREIGN_CONTACT]);
    await enterText('姓名', '欧阳明');

    await tap('写回标签');

    expectText('写回后会丢掉：姓和名的区分。');
  });
});

test('an edit from a scan keeps the WPA3 and hidden of the entry', async () => {
  const data = {ssid: '店', auth: 'wpa3', password: 'password1', hidden: true};
  const records = [createRecord('wifi', data)];
  const phone = await launchMemberApp();
  const {savedTags} = phone.storage;
  const id = await savedTags.add(createTag({uid: CUSTOM_TAG_UID, records}));
  await scanRecords(phone, records);

  await tap('编辑');
  await enterText('密码', 'password2');
  await tap('写回标签');

  expect((await savedTags.get(id)).records[0].data).toMatchObject({
    ...data,
    password: 'password2',
  });
});

test.each([
  ['readOnly', '这个标签已锁定'],
  ['partlyLocked', '这个标签已部分锁定'],
  ['noUid', '这个标签没有序列号'],
])(
  'the tag %s is explained, and copied to the composer',
  async (tagId, title) => {
    const phone = await openEditor(tagId);
    expectText(title);

    await tap('复制并编辑');

    expectText('已选 1 条');
    expect(await phone.storage.drafts.list()).toMatchObject(
      readRecords(phone, tagId),
    );
  },
);
