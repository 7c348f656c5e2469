import {
  addNamedTags,
  createNames,
  createTag,
  openTestStorage,
} from '../support/storage';

let savedTags;

const getNames = page => page.rows.map(row => row.name);

beforeEach(async () => {
  ({savedTags} = await openTestStorage());
});

test('a row summarizes its tag', async () => {
  const id = await savedTags.add(createTag(), '门禁');

  expect((await savedTags.listPage()).rows).toEqual([
    {
      id,
      name: '门禁',
      tagType: 'ntag213',
      recordCount: 1,
      firstKind: 'text',
      updatedAt: (await savedTags.get(id)).updatedAt,
    },
  ]);
});

test('a blank tag has no first kind', async () => {
  await savedTags.add(createTag({records: []}), '空白');

  expect((await savedTags.listPage()).rows).toMatchObject([
    {recordCount: 0, firstKind: null},
  ]);
});

test('a full last page has no cursor', async () => {
  await addNamedTags(savedTags, createNames(50));

  expect((await savedTags.listPage()).nextCursor).toBeNull();
});

test('pages list each tag once, newest first, despite a save between them', async () => {
  const names = createNames(70);
  await addNamedTags(savedTags, names);

  const firstPage = await savedTags.listPage();
  await savedTags.add(createTag(), '新');
  const secondPage = await savedTags.listPage({cursor: firstPage.nextCursor});

  expect([firstPage, secondPage].flatMap(getNames)).toEqual(names.reverse());
});

test('a search continues on the next page', async () => {
  await addNamedTags(savedTags, ['其他', ...createNames(51)]);

  const {nextCursor} = await savedTags.listPage({query: '标签'});
  const page = await savedTags.listPage({query: '标签', cursor: nextCursor});

  expect(getNames(page)).toEqual(['标签 0']);
});

test.each([
  ['CAFÉ', 'Café 门口'],
  ['　门口 ', 'Café 门口'],
  ['ｃａｆ', 'Café 门口'],
  ['wifi', 'ＷｉＦｉ'],
  ['%', '100%'],
  ['_', 'a_b'],
])('the query %j finds only %j', async (query, expectedName) => {
  await addNamedTags(savedTags, ['Café 门口', 'ＷｉＦｉ', '100%', 'a_b']);

  expect(getNames(await savedTags.listPage({query}))).toEqual([expectedName]);
});

test('a search finds a renamed tag by its new name', async () => {
  const id = await savedTags.add(createTag(), '旧');

  await savedTags.rename(id, 'New');

  expect(getNames(await savedTags.listPage({query: 'new'}))).toEqual(['New']);
});
