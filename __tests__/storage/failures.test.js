import {completePlan} from '../../src/batch/model';
import {createWritePlan} from '../support/batch';
import {DATABASE_NAME} from '../../src/storage';
import {createSqlite} from '../support/sqlite';
import {
  addNamedTags,
  createNames,
  createTag,
  createTextRecord,
  openTestStorage,
} from '../support/storage';

const SQLITE_ERROR = {code: 'ERR_INTERNAL_SQLITE_ERROR'};
const ANY_BUT_ROLLBACK = /^(?!ROLLBACK)/;
const RECORD = createTextRecord('新');
const NEW_TAG = createTag({uid: '02', records: [RECORD, RECORD]});
const PLAN = completePlan(createWritePlan(2));
const ENTITLEMENT = {
  active: true,
  productId: 'weekly',
  expiresAt: null,
  checkedAt: '2026-01-01T00:00:00.000Z',
};

let storage;
let tagId;
let groupId;
let draftId;
let backupContents;

async function dumpTables() {
  const connection = await storage.sqlite.openDatabaseAsync(DATABASE_NAME);
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Promise.all(
    tables.map(({name}) => connection.getAllAsync(`SELECT * FROM ${name}`)),
  );
}

/** Runs `task` with its statements failing from `skipCount` on. */
async function isRejectedAt(sqlite, skipCount, task) {
  sqlite.failStatements(ANY_BUT_ROLLBACK, {skipCount});
  const [{status}] = await Promise.allSettled([task()]);
  sqlite.clearFailures();
  return status === 'rejected';
}

beforeAll(async () => {
  const {savedTags, backup} = await openTestStorage();
  await addNamedTags(savedTags, createNames(510));
  backupContents = await backup.parseText(await backup.exportText());
});

beforeEach(async () => {
  storage = await openTestStorage();
  tagId = await storage.savedTags.add(createTag(), {name: '门禁'});
  ({id: groupId} = await storage.groups.findOrCreate('客房'));
  await storage.drafts.add(['a', 'b'].map(createTextRecord));
  [{id: draftId}] = await storage.drafts.list();
  await storage.batch.start(PLAN);
});

describe.each(
  Object.entries({
    'savedTags.add': () => storage.savedTags.add(NEW_TAG, {name: '新'}),
    'savedTags.replace': () => storage.savedTags.replace(tagId, NEW_TAG),
    'savedTags.updateDetails': () =>
      storage.savedTags.updateDetails(tagId, {name: '新'}),
    'savedTags.remove': () => storage.savedTags.remove([tagId]),
    'savedTags.updateProtection': () =>
      storage.savedTags.updateProtection(createTag({locked: true})),
    'savedTags.move': () => storage.savedTags.move([tagId], groupId),
    'savedTags.recordInspection': () =>
      storage.savedTags.recordInspection([tagId], 'intact'),
    'groups.findOrCreate': () => storage.groups.findOrCreate('新'),
    'groups.rename': () => storage.groups.rename(groupId, '新'),
    'groups.remove': () => storage.groups.remove(groupId),
    'drafts.add': () => storage.drafts.add([RECORD, RECORD]),
    'drafts.update': () => storage.drafts.update(draftId, RECORD),
    'drafts.remove': () => storage.drafts.remove([draftId]),
    'drafts.setSelected': () => storage.drafts.setSelected([draftId], false),
    'drafts.move': () => storage.drafts.move([draftId], 1),
    'entitlement.save': () => storage.entitlement.save(ENTITLEMENT),
    'operationLog.add': () =>
      storage.operationLog.add({op: 'read', result: 'ok'}),
    'batch.start': () => storage.batch.start({...PLAN, title: '新'}),
    'batch.save': () =>
      storage.batch.save({
        item: {...PLAN.items[0], status: 'done'},
        savedTagChange: {snapshot: NEW_TAG, details: {name: '新'}},
      }),
    'batch.clear': () => storage.batch.clear(),
    'backup.importContents': () =>
      storage.backup.importContents(backupContents),
  }),
)('%s', (_, write) => {
  test('changes nothing when any of its statements fails', async () => {
    const expectedTables = await dumpTables();
    let skipCount = 0;

    while (skipCount < 20) {
      if (!(await isRejectedAt(storage.sqlite, skipCount, write))) {
        break;
      }
      expect(await dumpTables()).toEqual(expectedTables);
      skipCount += 1;
    }

    expect(skipCount).toBeGreaterThan(2);
  });

  test('succeeds on a retry after a failed commit', async () => {
    const previousTables = await dumpTables();
    storage.sqlite.failStatements(/^COMMIT/);
    await expect(write()).rejects.toMatchObject(SQLITE_ERROR);
    storage.sqlite.clearFailures();

    await write();

    expect(await dumpTables()).not.toEqual(previousTables);
  });
});

test('a failed write does not undo a concurrent one', async () => {
  storage.sqlite.failStatements(/operation_log/);

  await Promise.allSettled([
    storage.savedTags.add(NEW_TAG, {name: '新'}),
    storage.operationLog.add({op: 'read', result: 'ok'}),
  ]);

  expect((await storage.savedTags.getSummary()).count).toBe(2);
});

test('a retry after a failed open finds the saved tags', async () => {
  const {sqlite} = storage;
  sqlite.failOpen();
  await expect(openTestStorage(sqlite)).rejects.toMatchObject(SQLITE_ERROR);
  sqlite.clearFailures();

  const {savedTags} = await openTestStorage(sqlite);

  expect((await savedTags.get(tagId)).name).toBe('门禁');
});

test('a retry after a failed migration opens the database', async () => {
  const sqlite = createSqlite();
  sqlite.failStatements(/user_version =/);
  await expect(openTestStorage(sqlite)).rejects.toMatchObject(SQLITE_ERROR);
  sqlite.clearFailures();

  const {savedTags} = await openTestStorage(sqlite);

  expect((await savedTags.getSummary()).count).toBe(0);
});
