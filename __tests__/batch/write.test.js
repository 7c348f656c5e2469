import {getNextItem} from '../../src/batch/model';
import {createRecord} from '../../src/ndef';
import {formatHex} from '../../src/utils/bytes';
import {waitMs} from '../../src/utils/timers';
import {
  LOCKED_PAGES,
  createBatchPhone,
  createLinks,
  createWritePlan,
  deployStickers,
  getOldLink,
  readSticker,
  setSticker,
} from '../support/batch';
import {NEW_PASSWORD, OLD_PASSWORD, recordPasswords} from '../support/nfcPhone';

const OTHER_LINK = 'https://other.example.cn';
const LARGE_RECORDS = [
  createRecord('text', {text: 'a'.repeat(300), lang: 'zh'}),
];
const FIRST_WRITE_INDEX = 3;
const OLD_HEX = formatHex(OLD_PASSWORD);
const NEW_HEX = formatHex(NEW_PASSWORD);

let phone;

beforeEach(async () => {
  phone = await createBatchPhone();
});

const startBatch = (count, options) =>
  phone.batches.start(createWritePlan(count, options), {
    newPassword: NEW_PASSWORD,
  });
const listCodes = async (tagIds, request) =>
  (await phone.presentTags(tagIds, request)).codes;
const getNextName = () => getNextItem(phone.getBatch()).name;
const getUid = tagId => phone.simulator.getTag(tagId).uid;

async function interruptSticker(tagId) {
  phone.simulator.removeTagAtCommand(FIRST_WRITE_INDEX + 1);
  await phone.presentTags([tagId]);
}

test('each tag is written, protected and saved into the group', async () => {
  await startBatch(2, {passwordScope: 'writesOnly'});

  const {outcome} = await phone.presentTags(['sticker1', 'sticker2']);

  expect(outcome.result.message.title).toBe('全部写好了');
  expect(readSticker(phone, 2)).toEqual({
    url: getOldLink(2),
    password: NEW_HEX,
  });
  expect(await phone.storage.savedTags.list({})).toMatchObject([
    {name: '大厅 1', groupName: '餐桌', passwordScope: 'writesOnly'},
    {
      name: '大厅 2',
      uid: getUid('sticker2'),
      records: createLinks(getOldLink(2)),
    },
  ]);
});

test('nothing is saved without shouldSave', async () => {
  await startBatch(1, {shouldSave: false});

  await phone.presentTags(['sticker1']);

  expect(await phone.storage.savedTags.list({})).toEqual([]);
});

test('a finished tag is not written again', async () => {
  await startBatch(3);

  const codes = await listCodes(['sticker1', 'sticker2', 'sticker1']);

  expect(codes).toEqual(['ok', 'ok', 'alreadyDone']);
  expect(getNextName()).toBe('大厅 3');
});

test.each([
  ['readOnly', 'readOnly'],
  ['notNdef', 'incompatible'],
  ['ultralight', 'incompatible'],
  ['iso7816', 'incompatible'],
  ['noUid', 'incompatible'],
  ['configLocked', 'configLocked'],
  ['faultyMemory', 'verifyFailed'],
])(
  'the sample %s gives %s, uses no item and stops nothing',
  async (tagId, code) => {
    await startBatch(1, {passwordScope: 'writesOnly'});

    const codes = await listCodes([tagId, 'sticker1']);

    expect(codes).toEqual([code, 'ok']);
    expect(readSticker(phone, 1).url).toBe(getOldLink(1));
  },
);

describe('a clone that ignores its password', () => {
  beforeEach(async () => {
    await startBatch(1, {passwordScope: 'writesOnly'});
    setSticker(phone, 1, {
      chipName: 'feiju213',
      chipTraits: {isAuth0Ignored: true},
    });
  });

  test('leaves its item to the next tag', async () => {
    await phone.presentTags(['sticker1', 'sticker2']);

    expect(readSticker(phone, 2).url).toBe(getOldLink(1));
  });

  test('is said to hold the content', async () => {
    await phone.presentTags(['sticker1']);

    expect(phone.getNoticeText()).toMatch('内容已写入，但新密码没有设上');
  });
});

test('a locked tag that holds the item gets no password and no item', async () => {
  await startBatch(1, {passwordScope: 'writesOnly'});
  setSticker(phone, 1, {url: getOldLink(1), pages: LOCKED_PAGES});

  expect(await listCodes(['sticker1', 'sticker2'])).toEqual([
    'incompatible',
    'ok',
  ]);
});

test('a contact that ends during a storage read binds no item', async () => {
  await startBatch(1);
  const {listByUid} = phone.storage.savedTags;
  phone.storage.savedTags.listByUid = async uid => {
    phone.appState.setState('background');
    await waitMs(100);
    return listByUid(uid);
  };

  await phone.presentTags(['sticker1']);
  await jest.advanceTimersByTimeAsync(100);

  expect(await phone.storage.batch.get()).toMatchObject({
    items: [{status: 'pending'}],
  });
});

test('NFC being switched off during a read pauses, and blames no tag', async () => {
  await startBatch(1);
  const {listByUid} = phone.storage.savedTags;
  phone.storage.savedTags.listByUid = async uid => {
    phone.device.updateSettings({nfcState: 'off'});
    await waitMs(100);
    return listByUid(uid);
  };

  const {outcome} = await phone.presentTags(['sticker1']);

  expect(outcome.error.code).toBe('disabled');
  expect(phone.getNoticeText()).toBeUndefined();
});

test('an unformatted tag is written without a question', async () => {
  await startBatch(1);

  expect(await listCodes(['unformatted'])).toEqual(['ok']);
});

describe('an interrupted tag', () => {
  beforeEach(async () => {
    await startBatch(2);
    await interruptSticker('sticker1');
  });

  test('keeps its item, and a fresh tag gets the one shown as next', async () => {
    expect(getNextName()).toBe('大厅 2');

    await phone.presentTags(['sticker2', 'sticker1']);

    expect([1, 2].map(number => readSticker(phone, number).url)).toEqual(
      [1, 2].map(getOldLink),
    );
  });

  test('leaves a further fresh tag unchanged', async () => {
    expect(await listCodes(['sticker2', 'sticker3'])).toEqual([
      'ok',
      'noItemLeft',
    ]);
  });

  test('passes its item on once it is released', async () => {
    await phone.batches.pickItem(0);

    await phone.presentTags(['sticker9']);

    expect(readSticker(phone, 9).url).toBe(getOldLink(1));
  });

  test('is no longer asked for once it is released', async () => {
    await phone.batches.pickItem(0);

    expect(phone.getNoticeText()).toBeUndefined();
  });

  test.each(['pickItem', 'skipItem'])(
    'stays done when %s comes after it was finished',
    async methodName => {
      await phone.presentTags(['sticker1']);

      await phone.batches[methodName](0);

      expect(phone.getBatch().items[0].status).toBe('done');
    },
  );

  test('is not asked for again once it is read-only', async () => {
    setSticker(phone, 1, {pages: LOCKED_PAGES});

    await phone.presentTags(['sticker1']);

    expect(phone.getNoticeText()).toBe('标签是只读的，大厅 1 没能完成');
  });

  test('is asked about when it was rewritten since', async () => {
    setSticker(phone, 1, {url: OTHER_LINK});

    expect(await listCodes(['sticker1'])).toEqual(['answerRequired']);
  });

  test('is the only tag that a former member can write', async () => {
    phone.isMember = false;

    expect(await listCodes(['sticker1', 'sticker2'])).toEqual([
      'ok',
      'membershipRequired',
    ]);
  });
});

describe('the next item', () => {
  test('follows a skipped one', async () => {
    await startBatch(3);

    await phone.batches.skipItem(0);

    expect(getNextName()).toBe('大厅 2');
  });

  test('continues from a picked one and then returns to the start', async () => {
    await startBatch(3);
    await phone.batches.pickItem(1);

    await phone.presentTags(['sticker1', 'sticker2', 'sticker3']);

    expect([1, 2, 3].map(number => readSticker(phone, number).url)).toEqual(
      [2, 3, 1].map(getOldLink),
    );
  });

  test('moves past an item that is too large for the tag', async () => {
    const plan = createWritePlan(2);
    plan.items[0].records = LARGE_RECORDS;
    await phone.batches.start(plan);

    const codes = await listCodes(['sticker1', 'sticker2', 'blank215']);

    expect(codes).toEqual(['capacity', 'ok', 'ok']);
    expect(readSticker(phone, 2).url).toBe(getOldLink(2));
  });

  test('moves past two items in a row that are too large', async () => {
    const plan = createWritePlan(3);
    plan.items[0].records = LARGE_RECORDS;
    plan.items[1].records = LARGE_RECORDS;
    await phone.batches.start(plan);

    await phone.presentTags(['sticker1', 'sticker2', 'sticker3']);

    expect(readSticker(phone, 3).url).toBe(getOldLink(3));
  });

  test('is not said to be too large for a tag with another fault', async () => {
    const plan = createWritePlan(2);
    plan.items[0].records = LARGE_RECORDS;
    await phone.batches.start(plan);

    await phone.presentTags(['sticker1', 'sticker2', 'readOnly']);

    expect(phone.getNoticeText()).toMatch('标签是只读的');
  });

  test('stays when the tag is too small for the following item too', async () => {
    const plan = createWritePlan(2);
    plan.items.forEach(item =>
      item.records.push(...item.records, ...item.records),
    );
    await phone.batches.start(plan);

    await phone.presentTags(['ultralight']);

    expect(getNextName()).toBe('大厅 1');
  });
});

describe('a tag with other content', () => {
  beforeEach(async () => {
    [1, 2].forEach(number => setSticker(phone, number, {url: OTHER_LINK}));
    await startBatch(2);
  });

  const answer = (contentPolicy, isForRest) =>
    phone.batches.answerQuestion(
      getUid('sticker1'),
      {contentPolicy},
      {isForRest},
    );

  test.each(['sticker1', 'damaged'])('pauses the batch: %s', async tagId => {
    const {outcome} = await phone.presentTags([tagId]);

    expect(outcome).toMatchObject({
      error: {code: 'answerRequired'},
      isTagChanged: false,
    });
  });

  test.each([
    ['overwrite', false, ['ok', 'answerRequired']],
    ['overwrite', true, ['ok', 'ok']],
    ['skip', true, ['hasContent', 'hasContent']],
  ])(
    'with the answer %s and isForRest=%s gives %j',
    async (policy, isForRest, expectedCodes) => {
      await answer(policy, isForRest);

      expect(await listCodes(['sticker1', 'sticker2'])).toEqual(expectedCodes);
    },
  );

  test('is not asked about when it already holds the item', async () => {
    setSticker(phone, 1, {url: getOldLink(1)});

    expect(await listCodes(['sticker1'])).toEqual(['ok']);
  });
});

describe('an erased tag that is still saved', () => {
  const listSavedLinks = async () =>
    (await phone.storage.savedTags.list({}))
      .map(({records}) => records[0].data.url)
      .sort();

  beforeEach(async () => {
    await deployStickers(phone, 1);
    setSticker(phone, 1);
    const plan = createWritePlan(1);
    plan.items[0].records = createLinks(OTHER_LINK);
    await phone.batches.start(plan);
  });

  test('is asked about before its entry or the tag changes', async () => {
    const {outcome} = await phone.presentTags(['sticker1']);

    expect(outcome.error.question.savedTag.name).toBe('大厅 1');
    expect(await listSavedLinks()).toEqual([getOldLink(1)]);
  });

  test('is passed over once that is the answer for the rest', async () => {
    await phone.batches.answerQuestion(
      getUid('sticker1'),
      {duplicatePolicy: 'skip'},
      {isForRest: true},
    );

    expect(await listCodes(['sticker1'])).toEqual(['alreadySaved']);
  });

  test.each([
    ['replace', [OTHER_LINK]],
    ['keepBoth', [getOldLink(1), OTHER_LINK]],
  ])(
    'with the answer %s leaves %j, after a restart too',
    async (duplicatePolicy, expectedLinks) => {
      await phone.batches.answerQuestion(
        getUid('sticker1'),
        {duplicatePolicy},
        {isForRest: false},
      );
      await interruptSticker('sticker1');
      await phone.restart();

      await phone.presentTags(['sticker1']);

      expect(await listSavedLinks()).toEqual(expectedLinks);
    },
  );
});

describe('a protected tag from outside the batch', () => {
  beforeEach(async () => {
    [1, 2].forEach(number => setSticker(phone, number, {password: OLD_HEX}));
    await startBatch(2, {passwordScope: 'writesOnly'});
  });

  test('gets no password until the user types one', async () => {
    const passwords = recordPasswords(phone, 'sticker1');

    expect(await listCodes(['sticker1'])).toEqual(['passwordRequired']);
    expect(passwords).toEqual([]);
  });

  test('is asked for its password once for the batch', async () => {
    const request = {password: OLD_PASSWORD, expectedUid: getUid('sticker1')};

    await phone.presentTags(['sticker1', 'sticker2'], request);

    expect(readSticker(phone, 2).password).toBe(NEW_HEX);
  });

  test('does not pass on a password that it has not accepted', async () => {
    const request = {password: OLD_PASSWORD, expectedUid: getUid('sticker1')};

    expect(await listCodes(['sticker2'], request)).toEqual([
      'passwordRequired',
    ]);
  });
});

describe('after a restart', () => {
  beforeEach(async () => {
    await startBatch(2, {passwordScope: 'writesOnly'});
    await phone.presentTags(['sticker1']);
    await phone.restart();
  });

  test('the password has to be typed again', () => {
    expect(phone.batches.isNewPasswordMissing()).toBe(true);
  });

  test('a finished tag has to accept it before a fresh one gets it', async () => {
    phone.batches.checkNewPassword(NEW_PASSWORD);

    const codes = await listCodes(['sticker2', 'sticker1', 'sticker2']);

    expect(codes).toEqual(['finishedTagRequired', 'ok', 'ok']);
    expect(readSticker(phone, 2).password).toBe(NEW_HEX);
  });

  test('another password is refused and discarded', async () => {
    phone.batches.checkNewPassword(OLD_PASSWORD);

    expect(await listCodes(['sticker1'])).toEqual(['authFailed']);
    expect(phone.batches.isNewPasswordMissing()).toBe(true);
  });

  test('it is asked for again when the check was paused', async () => {
    phone.batches.checkNewPassword(NEW_PASSWORD);

    await phone.presentTags([]);

    expect(phone.batches.isNewPasswordMissing()).toBe(true);
  });

  test('a finished tag that lost its password confirms nothing', async () => {
    setSticker(phone, 1, {url: getOldLink(1)});
    phone.batches.checkNewPassword(OLD_PASSWORD);

    expect(await listCodes(['sticker1'])).toEqual(['finishedTagRequired']);
  });

  test('a password stated as new is recorded with the tags that got it', async () => {
    await phone.batches.replaceNewPassword(OLD_PASSWORD);

    await phone.presentTags(['sticker2']);

    expect(phone.getBatch().items).toMatchObject([
      {passwordVersion: 0},
      {passwordVersion: 1},
    ]);
  });
});

test('a group that is deleted during the batch stops nothing', async () => {
  await startBatch(1);
  await phone.storage.groups.remove(phone.getBatch().groupId);

  expect(await listCodes(['sticker1'])).toEqual(['ok']);
});

test('a plan of more than 1,000 items is refused', async () => {
  await expect(startBatch(1001)).rejects.toThrow('MAX_BATCH_SIZE');
});
