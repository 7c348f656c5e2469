import {createTag, createTextRecord, openTestStorage} from '../support/storage';

const CHANGED_RECORDS = [createTextRecord('已修改')];

let savedTags;

async function listMatchNames(snapshot) {
  const matches = await savedTags.listMatches(snapshot);
  return matches.map(({savedTag}) => savedTag.name);
}

beforeEach(async () => {
  ({savedTags} = await openTestStorage());
});

test('equal content comes before a typed name', async () => {
  await savedTags.add(createTag());
  await savedTags.add(createTag({records: CHANGED_RECORDS}), {name: '门禁'});

  expect(await savedTags.listMatches(createTag())).toMatchObject([
    {isContentEqual: true, savedTag: {name: '你好'}},
    {isContentEqual: false, savedTag: {name: '门禁'}},
  ]);
});

test('a typed name comes before a newer default name', async () => {
  await savedTags.add(createTag(), {name: '门禁'});
  await savedTags.add(createTag());

  expect(await listMatchNames(createTag())).toEqual(['门禁', '你好']);
});

test('of two typed names the newer comes first', async () => {
  await savedTags.add(createTag(), {name: '旧'});
  await savedTags.add(createTag(), {name: '新'});

  expect(await listMatchNames(createTag())).toEqual(['新', '旧']);
});

test('equal content on another UID is no match', async () => {
  await savedTags.add(createTag());

  expect(await listMatchNames(createTag({uid: '0102'}))).toEqual([]);
});

test('a tag without a UID matches by its content only', async () => {
  await savedTags.add(createTag({uid: null}));
  await savedTags.add(createTag({uid: null, records: CHANGED_RECORDS}));

  expect(await listMatchNames(createTag({uid: null}))).toEqual(['你好']);
});

test('the entries of a UID have typed names first', async () => {
  await savedTags.add(createTag({uid: '01'}), {name: '门禁'});
  await savedTags.add(createTag({uid: '01'}));
  await savedTags.add(createTag({uid: '02'}), {name: '其他'});

  expect(await savedTags.listByUid('01')).toMatchObject([
    {name: '门禁'},
    {name: '你好'},
  ]);
});
