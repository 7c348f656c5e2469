// Each scenario serves three stickers. The second meets a fault, and is
// presented again before or after the third.
import {createInspectionPlan} from '../../src/batch';
import {getKnownScope} from '../../src/nfc/inspection';
import {formatHex} from '../../src/utils/bytes';
import {
  LOCKED_PAGES,
  createBatchPhone,
  createUpdatePlan,
  createWritePlan,
  deployStickers,
  getNewLink,
  getOldLink,
  listNumbers,
  readSticker,
  setSticker,
} from '../support/batch';
import {NEW_PASSWORD, OLD_PASSWORD} from '../support/nfcPhone';

const NUMBERS = listNumbers(3);
const OLD_HEX = formatHex(OLD_PASSWORD);
const NEW_HEX = formatHex(NEW_PASSWORD);

const defineWrite = passwordScope => ({
  createPlan: () => createWritePlan(3, {passwordScope}),
  getLink: getOldLink,
  password: passwordScope && NEW_HEX,
});
const defineUpdate = (scope, passwordAction, password) => ({
  createPlan: async phone =>
    createUpdatePlan(await deployStickers(phone, 3, scope), {passwordAction}),
  getLink: getNewLink,
  password,
});
/** Changes only the password, of stickers that have `stickerOptions`. */
const definePasswordChange = (stickerOptions, passwordAction, password) => ({
  async createPlan(phone) {
    const savedTags = await deployStickers(phone, 3, 'wholeTag');
    NUMBERS.forEach(number =>
      setSticker(phone, number, {
        url: getOldLink(number),
        password: OLD_HEX,
        ...stickerOptions,
      }),
    );
    const plan = createUpdatePlan(savedTags, {passwordAction});
    const items = plan.items.map(item => ({
      ...item,
      records: item.savedRecords,
    }));
    return {...plan, items};
  },
  getLink: getOldLink,
  password,
});

const SCENARIOS = Object.entries({
  write: defineWrite(null),
  'write and protect writes': defineWrite('writesOnly'),
  'write and protect the whole tag': defineWrite('wholeTag'),
  update: defineUpdate('wholeTag', 'keep', OLD_HEX),
  'update and change the password': defineUpdate('writesOnly', 'set', NEW_HEX),
  'update and remove the password': defineUpdate('wholeTag', 'remove', null),
  'change the password of locked tags': definePasswordChange(
    {pages: LOCKED_PAGES},
    'set',
    NEW_HEX,
  ),
  'remove the password of locked tags': definePasswordChange(
    {pages: LOCKED_PAGES},
    'remove',
    null,
  ),
  inspect: {
    createPlan: async phone =>
      createInspectionPlan(await deployStickers(phone, 3, 'writesOnly')),
    getLink: getOldLink,
    password: OLD_HEX,
  },
  register: {
    createPlan(phone) {
      NUMBERS.forEach(number =>
        setSticker(phone, number, {url: getOldLink(number)}),
      );
      return {mode: 'register', items: []};
    },
    getLink: getOldLink,
    password: null,
  },
});

/** Presents a sticker, and types its old password if the batch asks. */
async function serveSticker(phone, number) {
  const tagIds = [`sticker${number}`];
  const {outcome} = await phone.presentTags(tagIds);
  if (['passwordRequired', 'authFailed'].includes(outcome.error?.code)) {
    await phone.presentTags(tagIds, {
      password: OLD_PASSWORD,
      expectedUid: outcome.uid,
    });
  }
}

async function restartBatch(phone) {
  await phone.restart();
  if (phone.batches.isNewPasswordMissing()) {
    phone.batches.checkNewPassword(NEW_PASSWORD);
    await phone.presentTags(['sticker1']);
  }
}

async function findSavedTag(phone, number) {
  const {uid} = phone.simulator.getTag(`sticker${number}`);
  const [savedTag] = await phone.storage.savedTags.listByUid(uid);
  return savedTag;
}

/** Resolves to whether the fault was reached. */
async function runWithFault(scenario, {platform, injectFault, isRestarted}) {
  const phone = await createBatchPhone(platform);
  await phone.batches.start(await scenario.createPlan(phone), {
    currentPassword: OLD_PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  await phone.presentTags(['sticker1']);

  injectFault(phone);
  const {codes} = await phone.presentTags(['sticker2']);
  if (codes[0] === 'ok') {
    return false;
  }
  phone.storage.sqlite.clearFailures();
  if (!readSticker(phone, 2).password) {
    const savedTag = await findSavedTag(phone, 2);
    expect(savedTag && getKnownScope(savedTag)).toBeFalsy();
  }
  if (isRestarted) {
    await restartBatch(phone);
  }
  // After a restart, the interrupted sticker meets a batch that knows no old password.
  for (const number of isRestarted ? [2, 3] : [3, 2]) {
    await serveSticker(phone, number);
  }

  const stickers = NUMBERS.map(number => readSticker(phone, number));
  expect(stickers.map(({url}) => url).sort()).toEqual(
    NUMBERS.map(scenario.getLink),
  );
  expect(phone.getBatch().items.map(({status}) => status)).toEqual([
    'done',
    'done',
    'done',
  ]);
  expect((await phone.storage.savedTags.getSummary()).count).toBe(3);
  for (const [index, {url, password}] of stickers.entries()) {
    const {records, passwordScope} = await findSavedTag(phone, index + 1);
    expect([password, records[0].data.url, Boolean(passwordScope)]).toEqual([
      scenario.password,
      url,
      Boolean(password),
    ]);
  }
  return true;
}

/** Injects `createFault(0)`, `createFault(1)` and so on, and resolves to how many were reached. */
async function runWithEachFault(scenario, createFault, options) {
  let index = 0;
  while (
    await runWithFault(scenario, {...options, injectFault: createFault(index)})
  ) {
    index++;
  }
  return index;
}

describe.each(SCENARIOS)('%s', (_, scenario) => {
  test.each([
    {platform: 'android', isCommandApplied: false, isRestarted: false},
    {platform: 'android', isCommandApplied: true, isRestarted: true},
    {platform: 'ios', isCommandApplied: false, isRestarted: true},
  ])('ends in agreement after a removal at any command: %j', async options => {
    const createFault = index => phone =>
      phone.simulator.removeTagAtCommand(index, options);

    expect(
      await runWithEachFault(scenario, createFault, options),
    ).toBeGreaterThan(2);
  });

  test.each([false, true])(
    'ends in agreement after a failure of any statement, with isRestarted=%s',
    async isRestarted => {
      const createFault = skipCount => phone =>
        phone.storage.sqlite.failStatements(/^(?!ROLLBACK)/, {skipCount});

      expect(
        await runWithEachFault(scenario, createFault, {isRestarted}),
      ).toBeGreaterThan(2);
    },
  );
});
