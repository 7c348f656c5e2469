import {MAX_NAME_LENGTH} from '../../src/storage';
import {createTag, createTextRecord, openTestStorage} from '../support/storage';

const CHANGED_RECORDS = [createTextRecord('已修改')];

let savedTags;

beforeEach(async () => {
  ({savedTags} = await openTestStorage());
});

afterEach(() => jest.useRealTimers());

describe('add', () => {
  test('stores every field and the order of the records', async () => {
    const tag = createTag({
      passwordScope: 'writesOnly',
      records: ['c', 'a', 'b'].map(createTextRecord),
    });

    const id = await savedTags.add(tag, '门禁');

    expect(await savedTags.get(id)).toEqual({
      ...tag,
      id,
      name: '门禁',
      fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  test('keeps NUL and high bytes in a record', async () => {
    const records = [{...createTextRecord('a\0b'), rawType: 'a\0\xff'}];

    const id = await savedTags.add(createTag({records}), '门禁');

    expect((await savedTags.get(id)).records).toEqual(records);
  });

  test.each([
    ['🍊'.repeat(MAX_NAME_LENGTH), '🍊'.repeat(MAX_NAME_LENGTH)],
    [' 门\0禁 ', '门 禁'],
    ["'); --", "'); --"],
    ['007', '007'],
  ])('stores the name %j as %j', async (name, expectedName) => {
    const id = await savedTags.add(createTag(), name);

    expect((await savedTags.get(id)).name).toBe(expectedName);
  });

  test.each(['', '  ', '橙'.repeat(MAX_NAME_LENGTH + 1)])(
    'rejects the name %j',
    async name => {
      await expect(savedTags.add(createTag(), name)).rejects.toMatchObject({
        code: 'invalidName',
      });
    },
  );
});

describe('findMatch', () => {
  test('prefers equal content to a newer tag with the same UID', async () => {
    const id = await savedTags.add(createTag(), '旧');
    await savedTags.add(createTag({records: CHANGED_RECORDS}), '新');

    expect(await savedTags.findMatch(createTag())).toMatchObject({
      isContentEqual: true,
      savedTag: {id},
    });
  });

  test('gives the newest UID match when the content changed', async () => {
    await savedTags.add(createTag(), '旧');
    const id = await savedTags.add(createTag(), '新');

    expect(
      await savedTags.findMatch(createTag({records: CHANGED_RECORDS})),
    ).toMatchObject({isContentEqual: false, savedTag: {id}});
  });

  test('does not match equal content on another UID', async () => {
    await savedTags.add(createTag(), '门禁');

    expect(await savedTags.findMatch(createTag({uid: '0102'}))).toBeNull();
  });

  test('matches a tag without a UID by its content', async () => {
    await savedTags.add(createTag({uid: null}), '门禁');

    expect(await savedTags.findMatch(createTag({uid: null}))).toMatchObject({
      isContentEqual: true,
    });
  });

  test('does not match two different tags without a UID', async () => {
    await savedTags.add(createTag({uid: null}), '门禁');
    const otherTag = createTag({uid: null, records: CHANGED_RECORDS});

    expect(await savedTags.findMatch(otherTag)).toBeNull();
  });
});

test('replace keeps the name and createdAt', async () => {
  jest.useFakeTimers({now: new Date('2026-01-01T00:00:00Z')});
  const id = await savedTags.add(createTag(), '门禁');
  jest.setSystemTime(new Date('2026-02-01T00:00:00Z'));

  await savedTags.replace(id, createTag({records: CHANGED_RECORDS}));

  expect(await savedTags.get(id)).toMatchObject({
    name: '门禁',
    records: CHANGED_RECORDS,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-02-01T00:00:00.000Z',
  });
});

test.each([
  ['replace', createTag()],
  ['rename', '门禁'],
])('%s rejects an unknown id', async (method, argument) => {
  await expect(savedTags[method]('unknown', argument)).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('rename changes only the name', async () => {
  const id = await savedTags.add(createTag(), '旧');
  const previousTag = await savedTags.get(id);

  await savedTags.rename(id, '新');

  expect(await savedTags.get(id)).toEqual({...previousTag, name: '新'});
});

test('get gives null for a removed tag', async () => {
  const id = await savedTags.add(createTag(), '门禁');

  await savedTags.remove(id);

  expect(await savedTags.get(id)).toBeNull();
});

test('updateProtection changes every saved tag of that UID only', async () => {
  const uids = ['01', '01', '02'];
  const ids = await Promise.all(
    uids.map(uid => savedTags.add(createTag({uid}), '门禁')),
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
  expect(await savedTags.getSummary()).toEqual({count: 0, latestName: null});
});

test('the summary follows add, replace and remove', async () => {
  const firstId = await savedTags.add(createTag(), '一');
  const secondId = await savedTags.add(createTag(), '二');
  await savedTags.add(createTag(), '三');

  await savedTags.remove(secondId);
  await savedTags.replace(firstId, createTag());

  expect(await savedTags.getSummary()).toEqual({count: 2, latestName: '一'});
});
