// The fixtures are what version 2 left on users' phones. Never regenerate them.
import {importText, openTestStorage} from '../support/storage';
import BACKUP from './fixtures/backupVersion2.json';

/** `contentText` feeds the search and is no field of a saved tag. */
function omitContentText(tag) {
  const fields = {...tag};
  delete fields.contentText;
  return fields;
}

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

  test('is searchable by content', async () => {
    expect(await storage.savedTags.listIds({query: '橙子咖啡'})).toEqual([
      BACKUP.tags[0].id,
    ]);
  });

  test('has the same fields as an export of today', async () => {
    const {tags} = JSON.parse(await storage.backup.exportText());

    expect(Object.keys(tags[0])).toEqual(Object.keys(BACKUP.tags[0]));
  });
});
