// The fixtures are what version 2 left on users' phones. Never regenerate them.
import {DATABASE_NAME} from '../../src/storage';
import {formatHex} from '../../src/utils/bytes';
import {
  createBatchPhone,
  createLinks,
  getOldLink,
  setSticker,
} from '../support/batch';
import {NEW_PASSWORD} from '../support/nfcPhone';
import {
  createFixtureSqlite,
  importText,
  openTestStorage,
} from '../support/storage';
import BACKUP from './fixtures/backupVersion2.json';

/** `contentText` is the search column, and not a field of a saved tag. */
function omitContentText(tag) {
  const fields = {...tag};
  delete fields.contentText;
  return fields;
}

async function listSchema({sqlite}) {
  const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
  return connection.getAllAsync('SELECT sql FROM sqlite_master ORDER BY name');
}

afterEach(() => jest.useRealTimers());

describe('a version 2 database', () => {
  let storage;

  beforeEach(async () => {
    storage = await openTestStorage(await createFixtureSqlite(2));
  });

  test('opens with the schema of a new one', async () => {
    expect(await listSchema(storage)).toEqual(
      await listSchema(await openTestStorage()),
    );
  });

  test('keeps its saved tags with their groups, notes and inspections', async () => {
    const savedTags = await Promise.all(
      BACKUP.tags.map(({id}) => storage.savedTags.get(id)),
    );

    expect(savedTags).toMatchObject(BACKUP.tags.map(omitContentText));
  });

  test('is searchable by name', async () => {
    expect(await storage.savedTags.listIds({query: '大厅 1'})).toHaveLength(1);
  });

  test('keeps its groups, drafts, entitlement, log and batch', async () => {
    expect({
      groups: await storage.groups.list(),
      drafts: await storage.drafts.list(),
      entitlement: await storage.entitlement.get(),
      operationLog: await storage.operationLog.list(),
      batch: await storage.batch.get(),
    }).toMatchObject({
      groups: [
        {name: '空分组', tagCount: 0},
        {name: '门店餐桌', tagCount: 1},
        {name: '餐桌', tagCount: 1},
      ],
      drafts: [
        {data: {url: 'https://a.cn/?t={n}'}, isSelected: false},
        {data: {text: '桌号 {n}'}, isSelected: true},
      ],
      entitlement: {active: true, productId: 'yearly', clockOffsetMs: 1500},
      operationLog: [
        {result: 'lost', errorCode: 'lost', uid: '045C7E219A0002'},
        {result: 'ok', tagName: '大厅 1'},
      ],
      batch: {
        items: ['done', 'started', 'skipped', 'pending'].map(status => ({
          status,
        })),
      },
    });
  });

  test('has an unfinished batch that can be finished', async () => {
    const phone = await createBatchPhone('android', storage.sqlite);
    const password = formatHex(NEW_PASSWORD);
    setSticker(phone, 1, {url: getOldLink(1), password});
    await phone.batches.pickItem(2);
    phone.batches.checkNewPassword(NEW_PASSWORD);

    await phone.presentTags(['sticker1', 'sticker3', 'sticker4', 'sticker2']);

    const {groupId} = phone.getBatch();
    expect(await phone.storage.savedTags.list({groupId})).toMatchObject(
      [1, 2, 3, 4].map(number => ({
        name: `大厅 ${number}`,
        note: '一楼',
        uid: `045C7E219A000${number}`,
        records: createLinks(getOldLink(number)),
        passwordScope: 'writesOnly',
      })),
    );
  });
});

describe('a version 2 backup', () => {
  let storage;

  beforeEach(async () => {
    storage = await openTestStorage();
    await importText(storage, JSON.stringify(BACKUP));
  });

  test('imports with every field', async () => {
    const savedTags = await Promise.all(
      BACKUP.tags.map(({id}) => storage.savedTags.get(id)),
    );

    expect(savedTags).toMatchObject(BACKUP.tags.map(omitContentText));
  });

  test('has its records decoded from their raw fields', async () => {
    const {records} = await storage.savedTags.get(BACKUP.tags[0].id);

    expect(records).toMatchObject([
      {data: {url: 'https://example.cn/menu'}},
      {
        data: {
          ssid: '橙子咖啡',
          auth: 'wpa3',
          password: 'orange-secret',
          hidden: true,
        },
      },
    ]);
  });

  test('imports its group without tags', async () => {
    expect(await storage.groups.list()).toContainEqual(
      expect.objectContaining({name: '空分组', tagCount: 0}),
    );
  });

  test('is searchable by content', async () => {
    expect(await storage.savedTags.listIds({query: '橙子咖啡'})).toEqual([
      BACKUP.tags[0].id,
    ]);
  });

  test('has the same fields as a current export', async () => {
    const {tags} = JSON.parse(await storage.backup.exportText());

    expect(Object.keys(tags[0])).toEqual(Object.keys(BACKUP.tags[0]));
  });
});
