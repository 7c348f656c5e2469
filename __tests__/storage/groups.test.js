import {addNamedTags, createTag, openTestStorage} from '../support/storage';

let savedTags;
let groups;
let group;

beforeEach(async () => {
  ({savedTags, groups} = await openTestStorage());
  group = await groups.findOrCreate('A 区');
});

test('a name that differs in case, width or padding finds the same group', async () => {
  expect(await groups.findOrCreate(' ａ 区 ')).toEqual(group);
});

test('groups are listed in natural order', async () => {
  await groups.findOrCreate('10 楼');
  await groups.findOrCreate('2 楼');

  expect((await groups.list()).map(({name}) => name)).toEqual([
    '2 楼',
    '10 楼',
    'A 区',
  ]);
});

test('the counts follow add, replace, move and remove', async () => {
  const otherGroup = await groups.findOrCreate('B 区');
  const ids = await Promise.all(
    [1, 2, 3, 4, 5].map(() => savedTags.add(createTag(), {groupId: group.id})),
  );

  await savedTags.replace(ids[0], createTag());
  await savedTags.move([ids[1]], otherGroup.id);
  await savedTags.updateDetails(ids[2], {groupId: null});
  await savedTags.remove([ids[3]]);

  expect(await groups.list()).toMatchObject([{tagCount: 2}, {tagCount: 1}]);
});

test('deleting a group keeps its tags', async () => {
  const id = await savedTags.add(createTag(), {groupId: group.id});

  await groups.remove(group.id);

  expect(await savedTags.get(id)).toMatchObject({
    groupId: null,
    groupName: null,
  });
});

test('a renamed group keeps its tags', async () => {
  const [id] = await addNamedTags(savedTags, ['门禁']);
  await savedTags.move([id], group.id);

  await groups.rename(group.id, 'a 区');

  expect((await savedTags.get(id)).groupName).toBe('a 区');
});

test.each([
  ['b 区', 'duplicateName'],
  [' ', 'invalidName'],
])('renaming to %j rejects with %s', async (name, code) => {
  await groups.findOrCreate('B 区');

  await expect(groups.rename(group.id, name)).rejects.toMatchObject({code});
});
