// The fixtures are what version 2 left on users' phones. Never regenerate them.
import {importText, openTestStorage} from '../support/storage';
import BACKUP from './fixtures/backupVersion2.json';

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

    expect(savedTags).toMatchObject(BACKUP.tags);
  });

  test('has the same fields as an export of today', async () => {
    const {tags} = JSON.parse(await storage.backup.exportText());

    expect(Object.keys(tags[0])).toEqual(Object.keys(BACKUP.tags[0]));
  });
});
