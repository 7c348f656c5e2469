import {
  createTag,
  createTextRecord,
  importText,
  openTestStorage,
} from '../../support/storage';

const CHANGED_TAG = createTag({records: [createTextRecord('已修改')]});

let source;
let target;
let firstId;
let text;

async function listNames({savedTags}) {
  return (await savedTags.list({})).map(tag => tag.name).sort();
}

beforeEach(async () => {
  source = await openTestStorage();
  target = await openTestStorage();
  firstId = await source.savedTags.add(createTag(), {name: 'A'});
  await source.savedTags.add(createTag(), {name: 'B'});
  text = await source.backup.exportText();
});

test('keeps two copies of one tag from the same file', async () => {
  await importText(target, text);

  expect(await listNames(target)).toEqual(['A', 'B']);
});

test('adds nothing on a second import', async () => {
  await importText(target, text);

  expect(await importText(target, text)).toBe(0);
});

test('adds nothing when one preview is imported twice at once', async () => {
  const preview = await target.backup.parseText(text);

  const addedCounts = await Promise.all([
    target.backup.importContents(preview),
    target.backup.importContents(preview),
  ]);

  expect(addedCounts).toEqual([2, 0]);
});

test('the preview counts new tags and duplicates', async () => {
  await target.savedTags.add(createTag(), {name: '本机'});

  expect(await target.backup.parseText(text)).toMatchObject({
    exportedAt: JSON.parse(text).exportedAt,
    newCount: 1,
    duplicateCount: 1,
  });
});

test('the preview counts the empty groups that are new', async () => {
  await source.groups.findOrCreate('VIP');
  await source.groups.findOrCreate('露台');
  await target.groups.findOrCreate('vip');

  const preview = await target.backup.parseText(
    await source.backup.exportText(),
  );

  expect(preview.newGroupCount).toBe(1);
});

test('the preview stores nothing', async () => {
  await target.backup.parseText(text);

  expect(await listNames(target)).toEqual([]);
});

test('keeps the local name of a renamed tag', async () => {
  await source.savedTags.updateDetails(firstId, {name: 'C'});

  await importText(source, text);

  expect(await listNames(source)).toEqual(['B', 'C']);
});

test('restores the copy that was deleted', async () => {
  await source.savedTags.remove([firstId]);

  await importText(source, text);

  expect(await listNames(source)).toEqual(['A', 'B']);
});

test('skips the copy that was saved separately under the same name', async () => {
  await target.savedTags.add(createTag(), {name: 'B'});

  await importText(target, text);

  expect(await listNames(target)).toEqual(['A', 'B']);
});

describe('when a local tag changed after the export', () => {
  beforeEach(() => source.savedTags.replace(firstId, CHANGED_TAG));

  test('does not overwrite it', async () => {
    const expectedTag = await source.savedTags.get(firstId);

    await importText(source, text);

    expect(await source.savedTags.get(firstId)).toEqual(expectedTag);
  });

  test('adds the exported content once, as another tag', async () => {
    await importText(source, text);
    await importText(source, text);

    expect(await listNames(source)).toEqual(['A', 'A', 'B']);
  });
});
