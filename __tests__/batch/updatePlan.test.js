import {
  createUpdatePlan,
  listAssignableFields,
  previewUpdate,
} from '../../src/batch/updatePlan';
import {createRecord} from '../../src/ndef';
import {createLinks} from '../support/batch';
import {createTag} from '../support/storage';

const LINK = 'https://order.example.cn/t/1';
const WIFI = createRecord('wifi', {
  ssid: 'order',
  auth: 'wpa3',
  password: 'order.2026',
  hidden: true,
});

function createSavedTag(overrides) {
  const records = createLinks(LINK);
  return {
    ...createTag({records}),
    id: 'id',
    name: '大厅',
    note: '',
    ...overrides,
  };
}

const replaceText = (search, replacement) => ({
  replace: {search, replacement},
  passwordAction: 'keep',
});
const previewTag = (overrides, change) =>
  previewUpdate([createSavedTag(overrides)], change)[0];

describe('find and replace', () => {
  test('changes every match and reports the old and the new text', () => {
    expect(previewTag({}, replaceText('e', 'E'))).toMatchObject({
      differences: [{oldText: LINK, newText: 'https://ordEr.ExamplE.cn/t/1'}],
    });
  });

  test.each(['.*', '$&', '\\'])('takes %s as plain text', text => {
    const records = [createRecord('text', {text: `a${text}b`, lang: 'zh'})];

    const row = previewTag({records}, replaceText(text, text + text));

    expect(row.records[0].data.text).toBe(`a${text}${text}b`);
  });

  test('can replace a placeholder that a tag holds', () => {
    const records = createLinks('https://a.cn/{n}');

    const row = previewTag({records}, replaceText('{n}', '7'));

    expect(row.problem).toBeUndefined();
  });

  test('leaves a record without a match as it is', () => {
    const {records} = previewTag(
      {records: [...createLinks(LINK), WIFI]},
      replaceText('/t/', '/s/'),
    );

    expect(records[1]).toBe(WIFI);
  });

  test.each([
    ['order.', 'order.2026'],
    ['order.2026', 'spring2027'],
  ])('of %s leaves the Wi-Fi password %s', (search, password) => {
    const {records} = previewTag(
      {records: [WIFI]},
      replaceText(search, 'spring2027'),
    );

    expect(records[0].data.password).toBe(password);
  });
});

test('a set field keeps the rest of its record', () => {
  const assign = {kind: 'wifi', fieldName: 'password', value: 'spring2027'};

  const {records} = previewTag(
    {records: [WIFI]},
    {assign, passwordAction: 'keep'},
  );

  expect(records[0].data).toEqual({...WIFI.data, password: 'spring2027'});
});

test('the fields on offer start with the Wi-Fi password', () => {
  const choices = listAssignableFields([
    createSavedTag({records: [...createLinks(LINK), WIFI]}),
  ]);

  expect(choices.map(({label}) => label)).toEqual([
    'Wi-Fi 密码',
    '网址',
    'Wi-Fi 网络名称',
  ]);
});

test.each([
  [/已锁定/, {writable: false, locked: true}, replaceText('order', 'dian')],
  [/没有序列号/, {uid: null}, replaceText('order', 'dian')],
  [/装不下/, {}, replaceText('/t/', `/${'a'.repeat(150)}/`)],
  [/空格/, {}, replaceText('/t/', '/ /')],
  [/换成编号/, {}, replaceText('/t/1', '/s/｛n｝')],
  [
    /换成编号/,
    {},
    {
      assign: {kind: 'url', fieldName: 'url', value: 'b.cn/{n}'},
      passwordAction: 'keep',
    },
  ],
  [
    /不支持/,
    {tagType: 'ultralight', capacityBytes: 48},
    {passwordAction: 'set'},
  ],
])('a tag is left out with the problem %s', (problem, overrides, change) => {
  expect(previewTag(overrides, change).problem).toMatch(problem);
  expect(createUpdatePlan([createSavedTag(overrides)], change).items).toEqual(
    [],
  );
});

test('a compatible chip that version 1 saved as ultralight can get a password', () => {
  const savedTag = createSavedTag({tagType: 'ultralight', capacityBytes: 144});

  expect(
    createUpdatePlan([savedTag], {passwordAction: 'set'}).items,
  ).toHaveLength(1);
});

test('a tag without a match still gets the new tag password', () => {
  const change = {...replaceText('none', ''), passwordAction: 'set'};

  expect(createUpdatePlan([createSavedTag()], change).items).toHaveLength(1);
});

test.each([
  [{passwordAction: 'set'}, 'wholeTag', 'wholeTag'],
  [{passwordAction: 'set'}, null, 'writesOnly'],
  [
    {passwordAction: 'set', passwordScope: 'writesOnly'},
    'wholeTag',
    'writesOnly',
  ],
  [{passwordAction: 'remove'}, 'wholeTag', null],
])('%j turns the scope %s into %s', (change, passwordScope, expectedScope) => {
  const {items} = createUpdatePlan([createSavedTag({passwordScope})], change);

  expect(items[0].passwordScope).toBe(expectedScope);
});

test('a tag that was found unprotected is still expected to have a password', () => {
  const savedTag = createSavedTag({
    passwordScope: 'wholeTag',
    inspectionResult: 'unprotected',
  });

  const {items} = createUpdatePlan([savedTag], replaceText('order', 'dian'));

  expect(items[0].passwordScope).toBe('wholeTag');
});
