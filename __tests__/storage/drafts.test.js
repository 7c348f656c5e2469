import {createTag, createTextRecord, openTestStorage} from '../support/storage';

let storage;
let drafts;
let ids;

async function listTexts() {
  return (await drafts.list()).map(draft => draft.data.text);
}

beforeEach(async () => {
  storage = await openTestStorage();
  drafts = storage.drafts;
  await drafts.add(['a', 'b', 'c'].map(createTextRecord));
  ids = (await drafts.list()).map(draft => draft.id);
});

test('appends a new draft as selected', async () => {
  await drafts.remove([ids[0]]);
  await drafts.add([createTextRecord('d')]);

  expect((await drafts.list())[2]).toEqual({
    ...createTextRecord('d'),
    id: expect.any(String),
    isSelected: true,
  });
});

test('gives a copied draft its own id', async () => {
  await drafts.add(await drafts.list());

  expect(new Set((await drafts.list()).map(draft => draft.id)).size).toBe(6);
});

test('keeps the index and selection of an updated draft', async () => {
  await drafts.setSelected([ids[1]], false);
  await drafts.update(ids[1], createTextRecord('edited'));

  expect((await drafts.list())[1]).toEqual({
    ...createTextRecord('edited'),
    id: ids[1],
    isSelected: false,
  });
});

test('rejects an update of a removed draft', async () => {
  await drafts.remove([ids[0]]);

  await expect(
    drafts.update(ids[0], createTextRecord('edited')),
  ).rejects.toMatchObject({code: 'notFound'});
});

test.each([
  [2, 0, ['c', 'a', 'b']],
  [0, 1, ['b', 'a', 'c']],
  [0, 9, ['b', 'c', 'a']],
  [1, -1, ['b', 'a', 'c']],
])('moves draft %i to index %i', async (index, targetIndex, expectedTexts) => {
  await drafts.move([ids[index]], targetIndex);

  expect(await listTexts()).toEqual(expectedTexts);
});

test('keeps order and selection after a restart', async () => {
  await drafts.move([ids[2]], 0);
  await drafts.setSelected([ids[0]], false);
  const expectedDrafts = await drafts.list();

  const reopenedStorage = await openTestStorage(storage.sqlite);

  expect(await reopenedStorage.drafts.list()).toEqual(expectedDrafts);
});

test('does not list the records of saved tags', async () => {
  await storage.savedTags.add(createTag(), {name: '门禁'});

  expect(await listTexts()).toEqual(['a', 'b', 'c']);
});

test('adds drafts before the others, in their order', async () => {
  await drafts.add(['d', 'e'].map(createTextRecord), {isFirst: true});

  expect(await listTexts()).toEqual(['d', 'e', 'a', 'b', 'c']);
});

test('adds a draft as the only selected one', async () => {
  await drafts.add([createTextRecord('d')], {isOnlySelection: true});

  expect((await drafts.list()).map(draft => draft.isSelected)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('moves several drafts together', async () => {
  await drafts.move(ids.slice(0, 2), 1);

  expect(await listTexts()).toEqual(['c', 'a', 'b']);
});

test('removes several drafts', async () => {
  await drafts.remove([ids[0], ids[2]]);

  expect(await listTexts()).toEqual(['b']);
});
