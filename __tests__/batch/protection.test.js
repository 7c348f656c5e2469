// What an update does about a tag whose protection is not the saved one, and
// what the Saved list shows of a tag that it has not finished.
import {createUpdatePlan} from '../../src/batch/updatePlan';
import {formatHex} from '../../src/utils/bytes';
import {
  LOCKED_PAGES,
  createBatchPhone,
  deployStickers,
  getOldLink,
  setSticker,
} from '../support/batch';
import {NEW_PASSWORD, OLD_PASSWORD} from '../support/nfcPhone';

const REPLACEMENT = {
  replace: {search: 'order.', replacement: 'dian.'},
  passwordAction: 'keep',
};

let phone;
let savedTag;

async function startUpdate(scope, change) {
  phone = await createBatchPhone();
  [savedTag] = await deployStickers(phone, 1, scope);
  await phone.batches.start(createUpdatePlan([savedTag], change), {
    currentPassword: OLD_PASSWORD,
    newPassword: NEW_PASSWORD,
  });
}

function protectSticker(passwordScope) {
  setSticker(phone, 1, {
    url: getOldLink(1),
    password: formatHex(OLD_PASSWORD),
    passwordScope,
  });
}

const getSavedTag = () => phone.storage.savedTags.get(savedTag.id);

test.each([
  [undefined, 'wholeTag'],
  ['writesOnly', 'writesOnly'],
])(
  'a new password with the chosen scope %s leaves a read-protected tag with %s',
  async (passwordScope, expectedScope) => {
    await startUpdate('writesOnly', {passwordAction: 'set', passwordScope});
    protectSticker('wholeTag');

    await phone.presentTags(['sticker1']);

    expect((await getSavedTag()).passwordScope).toBe(expectedScope);
  },
);

test('a new password keeps the scope that the user chose during a pause', async () => {
  await startUpdate('wholeTag', {passwordAction: 'set'});
  protectSticker('writesOnly');
  await phone.storage.savedTags.updateProtection({
    ...savedTag,
    passwordScope: 'writesOnly',
  });

  await phone.presentTags(['sticker1']);

  expect((await getSavedTag()).passwordScope).toBe('writesOnly');
});

test('an entry does not adopt the weaker scope of its tag', async () => {
  await startUpdate('wholeTag', REPLACEMENT);
  protectSticker('writesOnly');

  await phone.presentTags(['sticker1']);

  expect(await getSavedTag()).toMatchObject({
    passwordScope: 'wholeTag',
    inspectionResult: 'unprotected',
  });
});

test('a tag that is skipped for its new lock marks its entry', async () => {
  await startUpdate(null, REPLACEMENT);
  setSticker(phone, 1, {url: getOldLink(1), pages: LOCKED_PAGES});

  await phone.presentTags(['sticker1']);

  expect((await getSavedTag()).inspectionResult).toBe('restricted');
});

describe.each([
  ['a content change', REPLACEMENT],
  ['a password change', {passwordAction: 'set'}],
  ['a password removal', {passwordAction: 'remove'}],
])('%s that is interrupted', (_, change) => {
  test.each([
    ['ended', () => phone.batches.end()],
    ['replaced', () => phone.batches.start({mode: 'register', items: []})],
  ])(
    'and then %s marks the entry, which keeps its scope',
    async (__, abandonBatch) => {
      await startUpdate('wholeTag', change);
      phone.device.updateSettings({tagFault: 'removal'});
      await phone.presentTags(['sticker1']);

      await abandonBatch();

      expect(await getSavedTag()).toMatchObject({
        passwordScope: 'wholeTag',
        inspectionResult: 'unfinished',
      });
    },
  );
});

test('a batch ends only after the tag in the field', async () => {
  await startUpdate(null, REPLACEMENT);
  phone.device.updateSettings({commandDelayMs: 10});
  const series = phone.presentTags(['sticker1']);

  await phone.batches.end();

  expect((await series).codes).toEqual(['ok']);
});

test('an entry that moved to another sticker is not marked for the half-written one', async () => {
  await startUpdate(null, REPLACEMENT);
  phone.device.updateSettings({tagFault: 'removal'});
  await phone.presentTags(['sticker1']);
  const {uid} = setSticker(phone, 9, {url: getOldLink(1)});
  await phone.storage.savedTags.replace(savedTag.id, {...savedTag, uid});

  await phone.batches.end();

  expect((await getSavedTag()).inspectionResult).toBeNull();
});

test.each([
  ['is locked', {pages: LOCKED_PAGES}],
  [
    'ignores passwords',
    {chipName: 'feiju213', chipTraits: {isAuth0Ignored: true}},
  ],
])(
  'an entry keeps its scope when its unprotected tag %s',
  async (_, options) => {
    await startUpdate('wholeTag', {passwordAction: 'set'});
    setSticker(phone, 1, {url: getOldLink(1), ...options});

    await phone.presentTags(['sticker1']);

    expect(await getSavedTag()).toMatchObject({
      passwordScope: 'wholeTag',
      inspectionResult: 'unprotected',
    });
  },
);

test('a link that another app left readable is not hidden by a new password', async () => {
  await startUpdate('wholeTag', {passwordAction: 'set'});
  setSticker(phone, 1, {
    url: getOldLink(1),
    password: formatHex(OLD_PASSWORD),
    pages: {0x29: '04000020'},
  });

  await phone.presentTags(['sticker1']);

  expect(phone.getNoticeText()).toMatch('要先选保护范围');
});
