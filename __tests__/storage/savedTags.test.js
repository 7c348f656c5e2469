import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../src/constants/savedTagLimits';
import {createRecord, decodeMessage, encodeMessage} from '../../src/ndef';
import {createTag, createTextRecord, openTestStorage} from '../support/storage';

const CHANGED_RECORDS = [createTextRecord('已修改')];
const CHANGED_SNAPSHOT = createTag({records: CHANGED_RECORDS});

let savedTags;
let groups;

const getName = async id => (await savedTags.get(id)).name;

beforeEach(async () => {
  ({savedTags, groups} = await openTestStorage());
});

afterEach(() => jest.useRealTimers());

describe('add', () => {
  test('stores every field and the order of the records', async () => {
    const {id: groupId} = await groups.findOrCreate('一楼');
    const snapshot = createTag({
      chipName: 'FM11NT021',
      passwordScope: 'writesOnly',
      records: ['c', 'a', 'b'].map(createTextRecord),
    });

    const id = await savedTags.add(snapshot, {
      name: '门禁',
      note: '东门',
      groupId,
    });

    expect(await savedTags.get(id)).toEqual({
      ...snapshot,
      id,
      name: '门禁',
      isNameTyped: true,
      note: '东门',
      groupId,
      groupName: '一楼',
      fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
      inspectedAt: null,
      inspectionResult: null,
      lastIntactAt: null,
    });
  });

  test('keeps NUL and high bytes in a record', async () => {
    const records = [{...createTextRecord('a\0b'), rawType: 'a\0\xff'}];

    const id = await savedTags.add(createTag({records}));

    expect(encodeMessage((await savedTags.get(id)).records)).toEqual(
      encodeMessage(records),
    );
  });

  test('stores thousands of records', async () => {
    const records = Array(4000).fill(createTextRecord('a'));

    const id = await savedTags.add(createTag({records}));

    expect((await savedTags.get(id)).records).toHaveLength(4000);
  });

  test.each([
    ['🍊'.repeat(MAX_NAME_LENGTH), '🍊'.repeat(MAX_NAME_LENGTH)],
    [' 门\0禁 ', '门 禁'],
    ["'); --", "'); --"],
    ['007', '007'],
    ['  ', '你好'],
    [undefined, '你好'],
  ])('stores the name %j as %j', async (name, expectedName) => {
    const id = await savedTags.add(createTag(), {name});

    expect(await getName(id)).toBe(expectedName);
  });

  test('gives distinct default names to long links that differ at the end', async () => {
    const names = [];
    for (const code of ['7f3a91', 'c04b2e']) {
      const url = `https://order.example.cn/shops/88213/tables/scan?code=${code}`;
      const records = [createRecord('url', {url})];
      names.push(await getName(await savedTags.add(createTag({records}))));
    }

    expect(names).toEqual([
      expect.stringMatching(/^order\.example\.cn.*7f3a91$/),
      expect.stringMatching(/^order\.example\.cn.*c04b2e$/),
    ]);
  });

  test.each([
    ['invalidName', {name: '橙'.repeat(MAX_NAME_LENGTH + 1)}],
    ['invalidNote', {note: '橙'.repeat(MAX_NOTE_LENGTH + 1)}],
  ])('rejects text that is too long with %s', async (code, details) => {
    await expect(savedTags.add(createTag(), details)).rejects.toMatchObject({
      code,
    });
  });
});

describe('replace', () => {
  const wifiData = {
    ssid: '店',
    auth: 'wpa3',
    password: '12345678',
    hidden: true,
  };
  const savedWifiRecords = [createRecord('wifi', wifiData)];
  const scannedWifiSnapshot = createTag({
    records: decodeMessage(encodeMessage(savedWifiRecords)),
  });

  test('keeps a typed name, the group, the note and createdAt', async () => {
    jest.useFakeTimers({now: new Date('2026-01-01T00:00:00Z')});
    const {id: groupId} = await groups.findOrCreate('一楼');
    const details = {name: '门禁', note: '东门', groupId};
    const id = await savedTags.add(createTag(), details);
    jest.setSystemTime(new Date('2026-02-01T00:00:00Z'));

    await savedTags.replace(id, CHANGED_SNAPSHOT);

    expect(await savedTags.get(id)).toMatchObject({
      ...details,
      records: CHANGED_RECORDS,
      createdAt: '2026-01-01T00:00:00.000Z',
      updatedAt: '2026-02-01T00:00:00.000Z',
    });
  });

  test('makes a default name follow the content', async () => {
    const id = await savedTags.add(createTag());

    await savedTags.replace(id, CHANGED_SNAPSHOT);

    expect(await getName(id)).toBe('已修改');
  });

  test('keeps a typed name that equals the default name', async () => {
    const id = await savedTags.add(createTag(), {name: '你好'});

    await savedTags.replace(id, CHANGED_SNAPSHOT);

    expect(await getName(id)).toBe('你好');
  });

  test('moves the entry to another UID', async () => {
    const id = await savedTags.add(createTag({uid: '01'}));

    await savedTags.replace(id, createTag({uid: '02'}));

    expect(await savedTags.listByUid('01')).toEqual([]);
    expect(await savedTags.listMatches(createTag({uid: '02'}))).toMatchObject([
      {savedTag: {id}, isContentEqual: true},
    ]);
  });

  test('keeps WPA3 and hidden of a scanned Wi-Fi record that did not change', async () => {
    const id = await savedTags.add(createTag({records: savedWifiRecords}));

    await savedTags.replace(id, scannedWifiSnapshot);

    expect((await savedTags.get(id)).records[0].data).toMatchObject(wifiData);
  });

  test('takes WPA3 and hidden from an edited record', async () => {
    const id = await savedTags.add(createTag({records: savedWifiRecords}));

    await savedTags.replace(id, scannedWifiSnapshot, {isEdited: true});

    expect((await savedTags.get(id)).records).toEqual(
      scannedWifiSnapshot.records,
    );
  });
});

describe('updateDetails', () => {
  test('changes only the given field', async () => {
    const id = await savedTags.add(createTag(), {name: '旧', note: '东门'});
    const previousTag = await savedTags.get(id);

    await savedTags.updateDetails(id, {name: '新'});

    expect(await savedTags.get(id)).toEqual({...previousTag, name: '新'});
  });

  test('returns to the default name when the name is blank', async () => {
    const id = await savedTags.add(createTag(), {name: '旧'});

    await savedTags.updateDetails(id, {name: ''});

    expect(await savedTags.get(id)).toMatchObject({
      name: '你好',
      isNameTyped: false,
    });
  });
});

test.each([
  ['replace', createTag()],
  ['updateDetails', {name: '门禁'}],
])('%s rejects an unknown id', async (method, argument) => {
  await expect(savedTags[method]('unknown', argument)).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('remove deletes the given tags only', async () => {
  const ids = await Promise.all(
    [1, 2, 3].map(() => savedTags.add(createTag())),
  );

  await savedTags.remove(ids.slice(1));

  expect(await Promise.all(ids.map(savedTags.get))).toMatchObject([
    {id: ids[0]},
    null,
    null,
  ]);
});

test('updateProtection changes every saved tag of that UID only', async () => {
  const uids = ['01', '01', '02'];
  const ids = await Promise.all(
    uids.map(uid => savedTags.add(createTag({uid}))),
  );
  const protection = {writable: false, locked: true, passwordScope: 'wholeTag'};

  await savedTags.updateProtection({uid: '01', ...protection});

  expect(await Promise.all(ids.map(savedTags.get))).toMatchObject([
    protection,
    protection,
    {writable: true, locked: false, passwordScope: null},
  ]);
});

test('the summary of a new database is empty', async () => {
  expect(await savedTags.getSummary()).toEqual({
    count: 0,
    groupCount: 0,
    attentionCount: 0,
    latestName: null,
  });
});

test('the summary follows add, replace and remove', async () => {
  const firstId = await savedTags.add(createTag(), {name: '一'});
  const secondId = await savedTags.add(createTag(), {name: '二'});
  await savedTags.add(createTag(), {name: '三'});

  await savedTags.remove([secondId]);
  await savedTags.replace(firstId, createTag());

  expect(await savedTags.getSummary()).toMatchObject({
    count: 2,
    latestName: '一',
  });
});
