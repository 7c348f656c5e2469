import {Buffer} from 'buffer';
import {createRecord} from '../../src/ndef';
import {DATABASE_NAME} from '../../src/storage';
import {
  addNamedTags,
  createNames,
  createTag,
  openTestStorage,
} from '../support/storage';

test('refuses a database from a newer app version and leaves it unchanged', async () => {
  const {sqlite, savedTags} = await openTestStorage();
  await savedTags.add(createTag(), {name: '门禁'});
  const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync('PRAGMA user_version = 999');
  const expectedBytes = sqlite.getFileBytes(DATABASE_NAME);

  await expect(openTestStorage(sqlite)).rejects.toMatchObject({
    code: 'newerDatabase',
  });

  expect(sqlite.getFileBytes(DATABASE_NAME)).toEqual(expectedBytes);
});

test.each([
  ['removed', (savedTags, id) => savedTags.remove([id])],
  ['replaced', (savedTags, id) => savedTags.replace(id, createTag())],
])('leaves no Wi-Fi password of a %s tag in the file', async (_, change) => {
  const {sqlite, savedTags} = await openTestStorage();
  const password = 'orange-secret';
  const record = createRecord('wifi', {ssid: 'cafe', auth: 'wpa2', password});
  const id = await savedTags.add(createTag({records: [record]}), {
    name: '店里',
  });
  await addNamedTags(savedTags, createNames(3));

  await change(savedTags, id);

  const fileBytes = Buffer.from(sqlite.getFileBytes(DATABASE_NAME));
  expect(fileBytes.includes(password)).toBe(false);
  expect(fileBytes.includes(record.rawPayload)).toBe(false);
});
