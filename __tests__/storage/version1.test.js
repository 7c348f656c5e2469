// The fixtures are what version 1 left on users' phones. Never regenerate them.
import {readFileSync} from 'fs';
import {DATABASE_NAME} from '../../src/storage';
import {createSqlite} from '../support/sqlite';
import {importText, openTestStorage} from '../support/storage';
import BACKUP from './fixtures/backupVersion1.json';

function getBackupTags({savedTags}) {
  return Promise.all(BACKUP.tags.map(tag => savedTags.get(tag.id)));
}

describe('a version 1 database', () => {
  let storage;

  beforeEach(async () => {
    const sqlite = createSqlite();
    const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
    const dumpPath = require.resolve('./fixtures/databaseVersion1.sql');
    await connection.execAsync(readFileSync(dumpPath, 'utf8'));
    storage = await openTestStorage(sqlite);
  });

  test('keeps its saved tags', async () => {
    expect(await getBackupTags(storage)).toEqual(BACKUP.tags);
  });

  test('recognizes a rescanned tag by its fingerprint', async () => {
    const {uid, records} = BACKUP.tags[0];

    expect(await storage.savedTags.findMatch({uid, records})).toMatchObject({
      isContentEqual: true,
    });
  });

  test('keeps its drafts, entitlement, log and batch', async () => {
    expect({
      drafts: await storage.drafts.list(),
      entitlement: await storage.entitlement.get(),
      operationLog: await storage.operationLog.list(),
      batch: await storage.batch.get(),
    }).toMatchObject({
      drafts: [{data: {text: '桌号 {n}'}, isSelected: true}],
      entitlement: {active: true, productId: 'yearly'},
      operationLog: [{op: 'read', result: 'ok'}],
      batch: {plan: {values: ['01', '02']}, nextIndex: 1},
    });
  });
});

test('a version 1 backup imports with every field', async () => {
  const storage = await openTestStorage();

  await importText(storage, JSON.stringify(BACKUP));

  expect(await getBackupTags(storage)).toEqual(BACKUP.tags);
});
