// The fixtures are what version 1 left on users' phones. Never regenerate them.
import {createCrypto} from '../../dev/crypto.fake';
import {createType2Tag} from '../../dev/tags/type2Tag';
import {isComplete} from '../../src/batch/model';
import {createRecord} from '../../src/ndef';
import {openStorage} from '../../src/storage';
import {computeFingerprint} from '../../src/storage/fingerprint';
import {createBatchPhone} from '../support/batch';
import {
  createFixtureSqlite,
  importText,
  openTestStorage,
} from '../support/storage';
import BACKUP from './fixtures/backupVersion1.json';

const NEW_FIELDS = {
  isNameTyped: true,
  note: '',
  groupId: null,
  inspectedAt: null,
};
const EXPECTED_TAGS = BACKUP.tags.map(tag => ({...tag, ...NEW_FIELDS}));
const LONG_LINK = 'order.example.cn/shops/88213/tables/scan?table=07';

function getBackupTags({savedTags}) {
  return Promise.all(BACKUP.tags.map(tag => savedTags.get(tag.id)));
}

async function openVersion1Storage(extraSql) {
  return openTestStorage(await createFixtureSqlite(1, extraSql));
}

afterEach(() => jest.useRealTimers());

describe('a version 1 database', () => {
  test('keeps its saved tags', async () => {
    expect(await getBackupTags(await openVersion1Storage())).toMatchObject(
      EXPECTED_TAGS,
    );
  });

  test('recognizes a rescanned tag by its fingerprint', async () => {
    const {savedTags} = await openVersion1Storage();

    expect(await savedTags.listMatches(BACKUP.tags[0])).toMatchObject([
      {isContentEqual: true},
    ]);
  });

  test('keeps its drafts, entitlement, log and batch', async () => {
    const storage = await openVersion1Storage();

    expect({
      drafts: await storage.drafts.list(),
      entitlement: await storage.entitlement.get(),
      operationLog: await storage.operationLog.list(),
      batch: await storage.batch.get(),
    }).toMatchObject({
      drafts: [{data: {text: '桌号 {n}'}, isSelected: true}],
      entitlement: {active: true, productId: 'yearly'},
      operationLog: [{op: 'read', result: 'ok'}],
      batch: {
        mode: 'write',
        items: [
          {
            status: 'started',
            uid: '04010203040506',
            records: [{data: {text: '桌号 01'}}],
          },
          {status: 'pending', uid: null, records: [{data: {text: '桌号 02'}}]},
        ],
      },
    });
  });

  test('has an unfinished batch that can be finished', async () => {
    const phone = await createBatchPhone(
      'android',
      await createFixtureSqlite(1),
    );
    phone.simulator.setTag(
      'started',
      createType2Tag({chipName: 'ntag213', uid: '04010203040506'}),
    );

    await phone.presentTags(['sticker1', 'started']);

    const [savedTag] =
      await phone.storage.savedTags.listByUid('04010203040506');
    expect(savedTag.name).toBe('01 · 桌号 01');
    expect(isComplete(phone.getBatch())).toBe(true);
  });

  test.each([
    ['https://a.cn/?t={n}', '甲 1&', 'https://a.cn/?t=%E7%94%B2%201%26'],
    ['https://{n}', 'a.cn/1', 'https://a.cn/1'],
  ])(
    'fills the batch link %s with %s as it did',
    async (url, value, expectedUrl) => {
      const records = [createRecord('url', {url})];
      const plan = {
        records,
        values: [value],
        passwordScope: 'wholeTag',
        shouldSaveTags: false,
      };
      const {batch} = await openVersion1Storage(
        `UPDATE batch SET plan = '${JSON.stringify(plan)}'`,
      );

      expect(await batch.get()).toMatchObject({
        options: {passwordAction: 'set', shouldSave: false},
        items: [
          {records: [{data: {url: expectedUrl}}], isNewPasswordExpected: true},
        ],
      });
    },
  );

  test('keeps a draft whose whole link is a placeholder', async () => {
    const {rawPayload} = createRecord('url', {url: 'https://{n}'});
    const {drafts} = await openVersion1Storage(
      `UPDATE tag_records SET kind = 'url', raw_type = 'VQ==',
         data = '{"url":"https://{n}"}', raw_payload = '${rawPayload}'
       WHERE saved_tag_id IS NULL`,
    );

    expect(await drafts.list()).toMatchObject([{data: {url: 'https://{n}'}}]);
  });

  test('becomes searchable by content', async () => {
    const {savedTags} = await openVersion1Storage();

    expect(await savedTags.listIds({query: '橙子咖啡'})).toEqual([
      BACKUP.tags[0].id,
    ]);
  });

  test('has the records of tags and drafts decoded again', async () => {
    const {savedTags, drafts} = await openVersion1Storage(
      "UPDATE tag_records SET kind = 'unknown', data = '{}' WHERE kind = 'text'",
    );

    expect(await savedTags.get(BACKUP.tags[1].id)).toMatchObject({
      records: BACKUP.tags[1].records,
    });
    expect(await drafts.list()).toMatchObject([{data: {text: '桌号 {n}'}}]);
  });

  test('has its automatic names marked as default', async () => {
    const {savedTags} = await openVersion1Storage(
      "UPDATE saved_tags SET name = '你好' WHERE uid IS NULL",
    );

    expect((await savedTags.get(BACKUP.tags[1].id)).isNameTyped).toBe(false);
  });

  test('keeps the value in a batch name when a note is added', async () => {
    const {id} = BACKUP.tags[1];
    const {savedTags} = await openVersion1Storage(
      "UPDATE saved_tags SET name = '好 · 你好' WHERE uid IS NULL",
    );

    await savedTags.updateDetails(id, {name: '', note: '靠窗'});

    expect(await savedTags.get(id)).toMatchObject({
      name: '好 · 你好',
      isNameTyped: false,
    });
  });

  test('reports the progress of its migration', async () => {
    const sqlite = await createFixtureSqlite(1);
    const onProgress = jest.fn();

    await openStorage({sqlite, crypto: createCrypto()}, {onProgress});

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('opens with all its data after a migration that failed midway', async () => {
    const sqlite = await createFixtureSqlite(1);
    sqlite.failStatements(/UPDATE saved_tags/);
    await expect(openTestStorage(sqlite)).rejects.toThrow('disk I/O error');
    sqlite.clearFailures();

    const storage = await openTestStorage(sqlite);

    expect(await getBackupTags(storage)).toMatchObject(EXPECTED_TAGS);
  });
});

describe('a version 1 backup', () => {
  test('imports with every field', async () => {
    const storage = await openTestStorage();

    await importText(storage, JSON.stringify(BACKUP));

    expect(await getBackupTags(storage)).toMatchObject(EXPECTED_TAGS);
  });

  test.each([
    ['an automatic name', 'a.cn/07', 'a.cn/07', false],
    ['a batch name', '07 · a.cn/07', 'a.cn/07', false],
    ['a batch name whose value is not in the link', '07 · a.cn', 'a.cn', true],
    ['a typed name', '大厅 · 07', 'a.cn/07', true],
    ['the automatic name of earlier content', 'a.cn/01', 'a.cn/07', true],
  ])('keeps %s', async (_, name, link, isNameTyped) => {
    expect(await parseLinkTag(name, link)).toMatchObject({name, isNameTyped});
  });

  test.each([
    ['an automatic name', `${LONG_LINK.slice(0, 39)}…`],
    ['the batch name of a whole link', `https://${LONG_LINK.slice(0, 31)}…`],
  ])(
    'gives %s that lost the end of its link a distinct one',
    async (_, name) => {
      expect(await parseLinkTag(name, LONG_LINK)).toMatchObject({
        name: expect.stringMatching(/table=07$/),
        isNameTyped: false,
      });
    },
  );

  async function parseLinkTag(name, link) {
    const records = [createRecord('url', {url: `https://${link}`})];
    const tag = {...BACKUP.tags[0], name, records};
    const fingerprint = computeFingerprint(createCrypto(), tag);
    const text = JSON.stringify({...BACKUP, tags: [{...tag, fingerprint}]});
    const {backup} = await openTestStorage();
    return (await backup.parseText(text)).entries[0];
  }
});
