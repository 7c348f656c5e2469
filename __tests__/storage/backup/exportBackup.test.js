import {createRecord} from '../../../src/ndef';
import {MAX_BACKUP_BYTES} from '../../../src/storage';
import {
  addNamedTags,
  createNames,
  createTag,
  createTextRecord,
  importText,
  openTestStorage,
} from '../../support/storage';

const RECORDS = [
  createRecord('url', {url: 'https://example.cn/菜单?a=1'}),
  createRecord('text', {text: '第一行\r\n"第二行" 🍊', lang: 'zh'}),
  createRecord('facetime', {handle: 'a@example.cn', audioOnly: true}),
  createRecord('sms', {number: '10086', body: '查询'}),
  createRecord('phone', {number: '+8613800000000'}),
  createRecord('contact', {name: '林橙', org: '橙子咖啡', title: '店长'}),
  createRecord('email', {to: 'a@example.cn', subject: '你好'}),
  createRecord('wifi', {
    ssid: '店里',
    auth: 'wpa3',
    password: 'orange-secret',
    hidden: true,
  }),
  createRecord('bluetooth', {mac: '00:11:22:33:44:55', deviceName: '音箱'}),
  createRecord('androidApp', {packageName: 'com.tencent.mm'}),
  {
    kind: 'unknown',
    data: {},
    rawTnf: 4,
    rawType: 'a\0\xff',
    rawId: 'AQ==',
    rawPayload: 'AP8=',
  },
];

let source;
let target;

beforeEach(async () => {
  source = await openTestStorage();
  target = await openTestStorage();
});

test.each([
  ['every record kind', {records: RECORDS}],
  ['no records and no UID', {records: [], uid: null, tagType: 'iso7816'}],
  ['protection', {writable: false, locked: true, passwordScope: 'wholeTag'}],
])('import restores every field of a tag with %s', async (_, overrides) => {
  const id = await source.savedTags.add(createTag(overrides), '"店" 🍊');

  await importText(target, await source.backup.exportText());

  expect(await target.savedTags.get(id)).toEqual(
    await source.savedTags.get(id),
  );
});

test('import restores every tag in order, across chunks', async () => {
  const ids = await addNamedTags(source.savedTags, createNames(450));
  await source.savedTags.remove(ids[199]);
  const text = await source.backup.exportText();

  await importText(target, text);

  const {tags} = JSON.parse(await target.backup.exportText());
  expect(tags.map(tag => tag.id)).toEqual(ids.filter(id => id !== ids[199]));
});

test('an export without tags imports', async () => {
  expect(await importText(target, await source.backup.exportText())).toBe(0);
});

test('export, parse and import each report progress up to 1', async () => {
  await addNamedTags(source.savedTags, createNames(400));
  const onProgress = jest.fn();

  const text = await source.backup.exportText({onProgress});
  const {tags} = await target.backup.parseText(text, {onProgress});
  await target.backup.importTags(tags, {onProgress});

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1, 0.5, 1, 0.5, 1]);
});

test('import runs far fewer statements than it has tags', async () => {
  await addNamedTags(source.savedTags, createNames(400));

  await importText(target, await source.backup.exportText());

  expect(target.sqlite.statementCount).toBeLessThan(20);
});

test('rejects an export that would be too large to import', async () => {
  const records = [createTextRecord('a'.repeat(MAX_BACKUP_BYTES / 20))];
  for (const name of createNames(9)) {
    await source.savedTags.add(createTag({records}), name);
  }

  await expect(source.backup.exportText()).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});
