import {createRecord} from '../../../src/ndef';
import {MAX_BACKUP_BYTE_COUNT} from '../../../src/storage';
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
  const id = await source.savedTags.add(createTag(overrides), {
    name: '"店" 🍊',
  });

  await importText(target, await source.backup.exportText());

  expect(await target.savedTags.get(id)).toMatchObject(
    await source.savedTags.get(id),
  );
});

test('import restores every tag in order, across chunks', async () => {
  const ids = await addNamedTags(source.savedTags, createNames(600));
  await source.savedTags.remove([ids[499]]);
  const text = await source.backup.exportText();

  await importText(target, text);

  const {tags} = JSON.parse(await target.backup.exportText());
  expect(tags.map(tag => tag.id)).toEqual(ids.filter(id => id !== ids[499]));
});

test('import restores groups, notes and inspections', async () => {
  const {id: groupId} = await source.groups.findOrCreate('客房');
  const snapshot = createTag({chipName: 'FM11NT021'});
  const id = await source.savedTags.add(snapshot, {groupId, note: '床头\n左'});
  await source.savedTags.recordInspection([id], 'intact');
  await source.savedTags.recordInspection([id], 'missing');

  await importText(target, await source.backup.exportText());

  const [group] = await target.groups.list();
  expect(group).toMatchObject({name: '客房', tagCount: 1});
  expect(await target.savedTags.get(id)).toEqual({
    ...(await source.savedTags.get(id)),
    groupId: group.id,
  });
});

test('import restores a group without tags', async () => {
  await source.groups.findOrCreate('二楼 "备用"');

  await importText(target, await source.backup.exportText());

  expect(await target.groups.list()).toMatchObject([
    {name: '二楼 "备用"', tagCount: 0},
  ]);
});

test('import adds to the local group of the same name', async () => {
  const {id: groupId} = await source.groups.findOrCreate('Lobby');
  await source.savedTags.add(createTag(), {groupId});
  await target.groups.findOrCreate('lobby');

  await importText(target, await source.backup.exportText());

  expect(await target.groups.list()).toMatchObject([
    {name: 'lobby', tagCount: 1},
  ]);
});

test('the searchable text of an export has no Wi-Fi password', async () => {
  await source.savedTags.add(createTag({records: RECORDS}));

  const {tags} = JSON.parse(await source.backup.exportText());

  expect(tags[0].contentText).toContain('店里');
  expect(tags[0].contentText).not.toContain('orange-secret');
});

test('an export without tags imports', async () => {
  expect(await importText(target, await source.backup.exportText())).toBe(0);
});

test('export, parse and import each report progress up to 1', async () => {
  await addNamedTags(source.savedTags, createNames(1000));
  const onProgress = jest.fn();

  const text = await source.backup.exportText({onProgress});
  const preview = await target.backup.parseText(text, {onProgress});
  await target.backup.importContents(preview, {onProgress});

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1, 0.5, 1, 0.5, 1]);
});

test('import runs far fewer statements than it has tags', async () => {
  await addNamedTags(source.savedTags, createNames(1000));

  await importText(target, await source.backup.exportText());

  expect(target.sqlite.statementCount).toBeLessThan(30);
});

test('rejects an export that would be too large to import', async () => {
  const records = [createTextRecord('a'.repeat(MAX_BACKUP_BYTE_COUNT / 20))];
  for (const name of createNames(9)) {
    await source.savedTags.add(createTag({records}), {name});
  }

  await expect(source.backup.exportText()).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});
