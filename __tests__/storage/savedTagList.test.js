import fc from 'fast-check';
import {createRecord} from '../../src/ndef';
import {getSortKey} from '../../src/storage/textKeys';
import {
  addNamedTags,
  createNames,
  createTag,
  createTextRecord,
  openTestStorage,
} from '../support/storage';

let savedTags;
let groups;

const getNames = page => page.savedTags.map(({name}) => name);
const listNames = async filter => getNames(await savedTags.listPage(filter));

async function addGroup(names) {
  const {id: groupId} = await groups.findOrCreate('客房');
  await savedTags.move(await addNamedTags(savedTags, names), groupId);
  return groupId;
}

beforeEach(async () => {
  ({savedTags, groups} = await openTestStorage());
});

describe('pages', () => {
  test('a full last page has no cursor', async () => {
    await addNamedTags(savedTags, createNames(30));

    expect((await savedTags.listPage()).nextCursor).toBeNull();
  });

  test('list each tag once, newest first, despite a save between them', async () => {
    const names = createNames(45);
    await addNamedTags(savedTags, names);

    const firstPage = await savedTags.listPage();
    await savedTags.add(createTag(), {name: '新'});
    const secondPage = await savedTags.listPage({cursor: firstPage.nextCursor});

    expect([firstPage, secondPage].flatMap(getNames)).toEqual(names.reverse());
  });

  test('of a group list each of its tags once, by name', async () => {
    const names = createNames(45);
    const groupId = await addGroup([...names].reverse());
    await savedTags.add(createTag(), {name: '没有分组'});

    const firstPage = await savedTags.listPage({groupId});
    const secondPage = await savedTags.listPage({
      groupId,
      cursor: firstPage.nextCursor,
    });

    expect([firstPage, secondPage].flatMap(getNames)).toEqual(names);
  });

  test('of a search continue it', async () => {
    await addNamedTags(savedTags, ['其他', ...createNames(31)]);

    const {nextCursor: cursor} = await savedTags.listPage({query: '标签'});

    expect(await listNames({query: '标签', cursor})).toEqual(['标签 0']);
  });

  test('do not limit the ids of a filter', async () => {
    await addNamedTags(savedTags, ['其他', ...createNames(31)]);

    expect(await savedTags.listIds({query: '标签'})).toHaveLength(31);
  });
});

describe('natural order', () => {
  test.each([
    [['桌 2', '桌03', '桌 10', '桌 １１']],
    [['a2-9', 'A2-10', 'a10-1', 'b1']],
    [
      [
        '一号桌',
        '二号桌',
        '三号桌',
        '十号桌',
        '十二号桌',
        '二十号桌',
        '一百零一号桌',
      ],
    ],
  ])('is %j', async names => {
    const groupId = await addGroup([...names].reverse());

    expect(await listNames({groupId})).toEqual(names);
  });

  test('follows the value of any number in a name', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), fc.nat(12), (left, right, width) => {
        const leftKey = getSortKey(
          `桌 ${String(left).padStart(width, '0')} 号`,
        );
        expect(leftKey < getSortKey(`桌 ${right} 号`)).toBe(left < right);
      }),
      {seed: 20260101},
    );
  });

  test('applies to a selection of ids', async () => {
    const [tenthId, , secondId] = await addNamedTags(savedTags, [
      '10',
      '5',
      '2',
    ]);

    expect(await savedTags.list({ids: [tenthId, secondId]})).toMatchObject([
      {name: '2'},
      {name: '10'},
    ]);
  });
});

test('a selection of no ids is empty', async () => {
  await addNamedTags(savedTags, ['门禁']);

  expect(await savedTags.list({ids: []})).toEqual([]);
});

test.each([
  ['客房', ['客房 01']],
  ['大厅', []],
  [null, ['门禁']],
])('the typed names of the group %j are %j', async (groupName, names) => {
  await addGroup(['客房 01']);
  await addNamedTags(savedTags, ['门禁']);
  await savedTags.add(createTag());

  expect(await savedTags.listTypedNames(groupName)).toEqual(names);
});

describe('search', () => {
  test.each([
    ['CAFÉ', 'Café 门口'],
    ['　门口 ', 'Café 门口'],
    ['café门口', 'Café 门口'],
    ['wi fi', 'ＷｉＦｉ'],
    ['ｃａｆ', 'Café 门口'],
    ['wifi', 'ＷｉＦｉ'],
    ['%', '100%'],
    ['_', 'a_b'],
  ])('for %j finds only the name %j', async (query, expectedName) => {
    await addNamedTags(savedTags, ['Café 门口', 'ＷｉＦｉ', '100%', 'a_b']);

    expect(await listNames({query})).toEqual([expectedName]);
  });

  describe('beyond names', () => {
    beforeEach(async () => {
      await addNamedTags(savedTags, ['其他']);
      const records = [
        createRecord('url', {url: 'https://example.cn/Menu?t=7'}),
        createRecord('wifi', {
          ssid: '小橙',
          auth: 'wpa2',
          password: 'secret99',
        }),
        createRecord('phone', {number: '13800138000'}),
      ];
      await savedTags.add(createTag({uid: '04A2241B2C3D80', records}), {
        name: '吧台',
        note: '靠窗',
      });
    });

    test.each([
      '靠窗',
      'https://example.cn/menu?t=7',
      '小橙',
      '04A2241B2C3D80',
      '04:a2:24:1b',
      '2C：3D：80',
      '04 A2 24',
      '138 0013 8000',
      '(138) 0013-8000',
    ])('finds the tag by %j', async query => {
      expect(await listNames({query})).toEqual(['吧台']);
    });

    test.each([
      ['a Wi-Fi password', 'secret99'],
      ['a short number within a UID', '24'],
      ['a short hyphenated name within a number', '3-8'],
      ['text that spans the name and the note', '吧台靠窗'],
    ])('ignores %s', async (_, query) => {
      expect(await listNames({query})).toEqual([]);
    });
  });

  test.each([
    ['text', {text: 'WIFI:P:secret;S:cafe;;'}],
    ['url', {url: 'WIFI:P:secret;S:cafe;;'}],
  ])(
    'ignores the password of a WIFI: string in a %s record',
    async (kind, data) => {
      await savedTags.add(createTag({records: [createRecord(kind, data)]}));

      expect(await listNames({query: 'secret'})).toEqual([]);
      expect(await listNames({query: 'cafe'})).toEqual([
        'WIFI:P:••••;S:cafe;;',
      ]);
    },
  );

  test('finds a renamed tag by its new name', async () => {
    const id = await savedTags.add(createTag(), {name: '旧'});

    await savedTags.updateDetails(id, {name: 'New'});

    expect(await listNames({query: 'new'})).toEqual(['New']);
  });

  test('no longer finds replaced content', async () => {
    const id = await savedTags.add(createTag(), {name: '门禁'});

    await savedTags.replace(id, createTag({records: [createTextRecord('新')]}));

    expect(await listNames({query: '你好'})).toEqual([]);
  });

  test('stays within the group', async () => {
    const groupId = await addGroup(['桌 1', '门禁']);
    await savedTags.add(createTag(), {name: '桌 2'});

    expect(await listNames({groupId, query: '桌'})).toEqual(['桌 1']);
  });
});
