import {formatHex, parseHex} from '../../src/utils/bytes';
import {
  LOCKED_PAGES,
  createBatchPhone,
  createLinks,
  createUpdatePlan,
  deployStickers,
  getNewLink,
  getOldLink,
  readSticker,
  setSticker,
} from '../support/batch';
import {NEW_PASSWORD, OLD_PASSWORD, recordPasswords} from '../support/nfcPhone';

const OLD_HEX = formatHex(OLD_PASSWORD);
const NEW_HEX = formatHex(NEW_PASSWORD);
const PASSWORDS = {currentPassword: OLD_PASSWORD, newPassword: NEW_PASSWORD};

let phone;
let savedTags;

async function startUpdate({
  count = 3,
  scope = 'writesOnly',
  passwords = PASSWORDS,
  ...options
} = {}) {
  phone = await createBatchPhone();
  savedTags = await deployStickers(phone, count, scope);
  await phone.batches.start(createUpdatePlan(savedTags, options), passwords);
}

const listCodes = async (tagIds, request) =>
  (await phone.presentTags(tagIds, request)).codes;
const getSavedTag = number =>
  phone.storage.savedTags.get(savedTags[number - 1].id);

test.each([null, 'writesOnly', 'wholeTag'])(
  'tags with scope=%s are updated in any order, and their entries follow',
  async scope => {
    await startUpdate({scope});

    await phone.presentTags(['sticker3', 'sticker1', 'sticker2']);

    expect(readSticker(phone, 3)).toEqual({
      url: getNewLink(3),
      password: scope && OLD_HEX,
    });
    expect(await getSavedTag(3)).toMatchObject({
      name: '大厅 3',
      records: createLinks(getNewLink(3)),
      passwordScope: scope,
    });
  },
);

test.each([
  ['set', NEW_HEX, 'writesOnly'],
  ['remove', null, null],
])(
  'passwordAction=%s leaves the password %s',
  async (passwordAction, password, passwordScope) => {
    await startUpdate({passwordAction});

    await phone.presentTags(['sticker1']);

    expect(readSticker(phone, 1).password).toBe(password);
    expect(await getSavedTag(1)).toMatchObject({passwordScope});
  },
);

test('a tag outside the batch gets no command', async () => {
  await startUpdate();

  expect(await listCodes(['passwordWritesOnly'])).toEqual(['notInBatch']);
  expect(phone.simulator.getCommandCount()).toBe(0);
});

test('a tag that was locked since is skipped, and the batch completes', async () => {
  await startUpdate();
  setSticker(phone, 1, {url: getOldLink(1), pages: LOCKED_PAGES});

  const {outcome} = await phone.presentTags([
    'sticker1',
    'sticker2',
    'sticker3',
  ]);

  expect(outcome.result.message.description).toMatch('1 个已跳过');
});

test('a resumed update ends once its last skipped tag is updated', async () => {
  await startUpdate({count: 1});
  await phone.batches.skipItem(0);

  const {outcome} = await phone.presentTags(['sticker1']);

  expect(outcome.result.message.title).toBe('全部更新好了');
});

describe('a clone that cannot take the new scope', () => {
  beforeEach(async () => {
    phone = await createBatchPhone();
    savedTags = await deployStickers(phone, 1, 'writesOnly');
    setSticker(phone, 1, {
      chipName: 'feiju213',
      chipTraits: {isProtIgnored: true},
      url: getOldLink(1),
      password: OLD_HEX,
      passwordScope: 'writesOnly',
    });
    const plan = createUpdatePlan(savedTags, {passwordAction: 'set'});
    plan.items[0].passwordScope = 'wholeTag';
    await phone.batches.start(plan, PASSWORDS);
    await phone.presentTags(['sticker1']);
  });

  test('is skipped', () => {
    expect(phone.getBatch().items[0].status).toBe('skipped');
  });

  test('has an entry with its new content and its old protection', async () => {
    expect(await getSavedTag(1)).toMatchObject({
      records: createLinks(getNewLink(1)),
      passwordScope: 'writesOnly',
    });
  });
});

describe('an entry that moved to a new sticker during a pause', () => {
  beforeEach(async () => {
    await startUpdate({scope: null});
    const {uid} = setSticker(phone, 9, {url: getOldLink(1)});
    await phone.storage.savedTags.replace(savedTags[0].id, {
      ...savedTags[0],
      uid,
    });
  });

  test('is updated on that sticker', async () => {
    await phone.presentTags(['sticker9']);

    expect((await getSavedTag(1)).records).toEqual(createLinks(getNewLink(1)));
  });

  test('is not finished by its old sticker', async () => {
    expect(await listCodes(['sticker1'])).toEqual(['notInBatch']);
  });
});

test('a password change keeps an edit that was made during its pause', async () => {
  phone = await createBatchPhone();
  savedTags = await deployStickers(phone, 1);
  const plan = createUpdatePlan(savedTags, {passwordAction: 'set'});
  Object.assign(plan.items[0], {
    records: savedTags[0].records,
    passwordScope: 'writesOnly',
  });
  await phone.batches.start(plan, PASSWORDS);
  const url = 'https://example.cn/edited';
  setSticker(phone, 1, {url});
  await phone.storage.savedTags.replace(savedTags[0].id, {
    ...savedTags[0],
    records: createLinks(url),
  });

  await phone.presentTags(['sticker1']);

  expect(readSticker(phone, 1)).toEqual({url, password: NEW_HEX});
});

test('a password that the user removed during a pause is not reported', async () => {
  await startUpdate();
  setSticker(phone, 1, {url: getOldLink(1)});
  await phone.storage.savedTags.updateProtection({
    ...savedTags[0],
    passwordScope: null,
  });

  await phone.presentTags(['sticker1']);

  expect((await getSavedTag(1)).inspectionResult).toBeNull();
});

test('a tag whose password was removed is updated and reported', async () => {
  await startUpdate({scope: 'wholeTag'});
  setSticker(phone, 1, {url: getOldLink(1)});

  await phone.presentTags(['sticker1']);

  expect(await getSavedTag(1)).toMatchObject({
    inspectionResult: 'unprotected',
    passwordScope: 'wholeTag',
  });
});

describe.each([
  ['other content', {url: 'https://other.example.cn'}],
  ['no content', {}],
])('a tag with %s', (_, content) => {
  beforeEach(async () => {
    await startUpdate({scope: null});
    setSticker(phone, 1, content);
  });

  test('is asked about', async () => {
    expect(await listCodes(['sticker1'])).toEqual(['answerRequired']);
  });

  test('marks its entry until it is updated', async () => {
    await phone.presentTags(['sticker1']);

    expect((await getSavedTag(1)).inspectionResult).toBe('changed');
  });

  test('is updated after the answer', async () => {
    await phone.batches.answerQuestion(
      savedTags[0].uid,
      {contentPolicy: 'overwrite'},
      {isForRest: false},
    );

    await phone.presentTags(['sticker1']);

    expect(readSticker(phone, 1).url).toBe(getNewLink(1));
  });
});

test('a tag that already holds its new content only has its entry updated', async () => {
  await startUpdate({scope: null});
  setSticker(phone, 1, {url: getNewLink(1)});

  await phone.presentTags(['sticker1']);

  expect((await getSavedTag(1)).records).toEqual(createLinks(getNewLink(1)));
});

test('an entry that was deleted during the batch is not added again', async () => {
  await startUpdate();
  await phone.storage.savedTags.remove([savedTags[0].id]);

  expect(await listCodes(['sticker1'])).toEqual(['ok']);
  expect(await phone.storage.savedTags.listByUid(savedTags[0].uid)).toEqual([]);
});

describe('a refused password', () => {
  test('pauses the batch and is sent to no further tag', async () => {
    await startUpdate({passwords: {currentPassword: NEW_PASSWORD}});
    const passwords = recordPasswords(phone, 'sticker2');

    expect(await listCodes(['sticker1', 'sticker2'])).toEqual(['authFailed']);
    expect(await listCodes(['sticker2'])).toEqual(['passwordRequired']);
    expect(passwords).toEqual([]);
  });

  test('is replaced for the whole batch by the one that the tag accepts', async () => {
    await startUpdate({passwords: {currentPassword: NEW_PASSWORD}});
    await phone.presentTags(['sticker1']);
    const request = {password: OLD_PASSWORD, expectedUid: savedTags[0].uid};

    expect(await listCodes(['sticker1', 'sticker2'], request)).toEqual([
      'ok',
      'ok',
    ]);
  });

  describe('that other tags have accepted', () => {
    beforeEach(async () => {
      await startUpdate();
      setSticker(phone, 2, {url: getOldLink(2), password: NEW_HEX});
      await phone.presentTags(['sticker1', 'sticker2']);
    });

    test('is not sent to that tag again', async () => {
      expect(await listCodes(['sticker2'])).toEqual(['passwordRequired']);
    });

    test('still serves the rest', async () => {
      const request = {password: NEW_PASSWORD, expectedUid: savedTags[1].uid};

      expect(await listCodes(['sticker2', 'sticker3'], request)).toEqual([
        'ok',
        'ok',
      ]);
    });
  });
});

test('the password of an odd first tag gives way to that of the rest', async () => {
  await startUpdate({count: 4, passwords: {}});
  setSticker(phone, 1, {url: getOldLink(1), password: NEW_HEX});
  const typePassword = (number, hex) =>
    phone.presentTags([`sticker${number}`], {
      password: parseHex(hex),
      expectedUid: savedTags[number - 1].uid,
    });
  await typePassword(1, NEW_HEX);
  await typePassword(2, OLD_HEX);
  await typePassword(3, OLD_HEX);

  expect(await listCodes(['sticker4'])).toEqual(['ok']);
});
