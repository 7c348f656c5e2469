import {Buffer} from 'buffer';
import {readFileSync} from 'fs';
import {createCrypto} from '../../dev/crypto.fake';
import {DATABASE_NAME, openStorage} from '../../src/storage';
import {createSqlite} from './sqlite';

/** Resolves to the repositories and the `sqlite` stand-in under them. */
export async function openTestStorage(sqlite = createSqlite()) {
  return {...(await openStorage({sqlite, crypto: createCrypto()})), sqlite};
}

/** Resolves to a stand-in that holds the frozen database of `version`, changed by `extraSql`. */
export async function createFixtureSqlite(version, extraSql = '') {
  const sqlite = createSqlite();
  const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
  const dumpPath = require.resolve(
    `../storage/fixtures/databaseVersion${version}.sql`,
  );
  await connection.execAsync(readFileSync(dumpPath, 'utf8') + extraSql);
  return sqlite;
}

export function createTextRecord(text) {
  return {
    kind: 'text',
    data: {text, lang: 'zh'},
    rawTnf: 1,
    rawType: 'T',
    rawId: '',
    rawPayload: Buffer.from(`\x02zh${text}`).toString('base64'),
  };
}

export function createTag(overrides = {}) {
  return {
    uid: '04A2241B2C3D80',
    tagType: 'ntag213',
    chipName: null,
    capacityBytes: 144,
    usedBytes: 16,
    writable: true,
    locked: false,
    passwordScope: null,
    records: [createTextRecord('你好')],
    ...overrides,
  };
}

/** Saves one tag for each name, with distinct UIDs, and resolves to the ids. */
export function addNamedTags(savedTags, names) {
  return Promise.all(
    names.map((name, index) =>
      savedTags.add(createTag({uid: String(index).padStart(14, '0')}), {name}),
    ),
  );
}

export function createNames(count) {
  return Array.from({length: count}, (_, index) => `标签 ${index}`);
}

/** Parses and imports the backup `text` and resolves to the number added. */
export async function importText({backup}, text) {
  return backup.importContents(await backup.parseText(text));
}
