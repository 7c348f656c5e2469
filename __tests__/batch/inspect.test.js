import {createInspectionPlan} from '../../src/batch';
import {createInspectionReport, listReportedTags} from '../../src/batch/report';
import {formatHex} from '../../src/utils/bytes';
import {
  LOCKED_PAGES,
  createBatchPhone,
  createLinks,
  createUpdatePlan,
  deployStickers,
  getNewLink,
  getOldLink,
  setSticker,
} from '../support/batch';
import {NEW_PASSWORD, OLD_PASSWORD, recordPasswords} from '../support/nfcPhone';

const OTHER_LINK = 'https://other.example.cn';
const PROTECTION = {
  password: formatHex(OLD_PASSWORD),
  passwordScope: 'writesOnly',
};

let phone;
let savedTags;

async function startInspection(scope = 'writesOnly') {
  phone = await createBatchPhone();
  phone.isMember = false;
  savedTags = await deployStickers(phone, 2, scope);
  await phone.batches.start(createInspectionPlan(savedTags));
}

const getSavedTag = number =>
  phone.storage.savedTags.get(savedTags[number - 1].id);
const getReport = async () =>
  createInspectionReport(
    phone.getBatch(),
    await phone.storage.savedTags.list({}),
  );

test.each([
  ['intact', {...PROTECTION, url: getOldLink(1)}],
  ['changed', {...PROTECTION, url: OTHER_LINK}],
  ['changed', {}],
  ['unprotected', {url: getOldLink(1)}],
  ['unreadable', {url: getOldLink(1), pages: {5: '3403F0D1'}}],
  [
    'unreadable',
    {...PROTECTION, url: getOldLink(1), passwordScope: 'wholeTag'},
  ],
])(
  'the result %s is recorded for a tag with %j',
  async (inspectionResult, options) => {
    await startInspection();
    setSticker(phone, 1, options);

    const {codes} = await phone.presentTags(['sticker1']);

    expect(codes).toEqual(['ok']);
    expect(await getSavedTag(1)).toMatchObject({
      inspectionResult,
      records: createLinks(getOldLink(1)),
      passwordScope: 'writesOnly',
    });
  },
);

test('the exported rows have the results of this inspection', async () => {
  await startInspection();
  await phone.storage.savedTags.recordInspection([savedTags[1].id], 'intact');
  await phone.presentTags(['sticker1', 'url']);

  const rows = listReportedTags(
    await getReport(),
    await phone.storage.savedTags.list({}),
  );

  expect(rows).toMatchObject([
    {name: '大厅 2', inspectionResult: 'missing'},
    {uid: phone.simulator.getTag('url').uid, inspectionResult: 'unknown'},
    {name: '大厅 1', inspectionResult: 'intact'},
  ]);
});

test('an unknown tag is listed once, with its content', async () => {
  await startInspection();

  await phone.presentTags(['url', 'sticker1', 'url']);

  expect((await getReport()).unknownItems).toMatchObject([
    {snapshot: {records: createLinks('https://example.com')}},
  ]);
});

test.each([
  [true, 'missing'],
  [false, null],
])(
  'ending with isInspectionFinal=%s gives an unseen tag the result %s',
  async (isInspectionFinal, result) => {
    await startInspection();
    await phone.presentTags(['sticker1']);

    await phone.batches.end({isInspectionFinal});

    expect((await getSavedTag(2)).inspectionResult).toBe(result);
  },
);

describe('an entry that moved to a new sticker during the inspection', () => {
  beforeEach(async () => {
    await startInspection();
    const {uid} = setSticker(phone, 9, {...PROTECTION, url: getOldLink(2)});
    await phone.storage.savedTags.replace(savedTags[1].id, {
      ...savedTags[1],
      uid,
    });
  });

  test('is found on that sticker', async () => {
    await phone.presentTags(['sticker9']);

    expect((await getSavedTag(2)).inspectionResult).toBe('intact');
  });

  test('is found on that sticker after the old one was seen', async () => {
    await phone.presentTags(['sticker2', 'sticker9']);

    expect((await getSavedTag(2)).inspectionResult).toBe('intact');
  });

  test('has its old sticker listed as unknown', async () => {
    await phone.presentTags(['sticker2']);

    expect(phone.getNoticeText()).toBe('发现一个陌生标签');
  });

  test('is not reported as missing after its old sticker was seen', async () => {
    await phone.presentTags(['sticker2']);

    expect((await getReport()).intactItems).toMatchObject([{name: '大厅 2'}]);
  });

  test('is not recorded as missing', async () => {
    await phone.batches.end({isInspectionFinal: true});

    expect((await getSavedTag(2)).inspectionResult).toBeNull();
  });
});

test('an entry that was deleted during the inspection is not counted as intact', async () => {
  await startInspection();

  await phone.storage.savedTags.remove([savedTags[0].id]);

  expect((await getReport()).intactItems).toEqual([]);
});

test('a change that the user has accepted leaves the findings', async () => {
  await startInspection();
  setSticker(phone, 1, {url: OTHER_LINK});
  await phone.presentTags(['sticker1']);
  const [{snapshot}] = (await getReport()).anomalousItems;

  await phone.storage.savedTags.replace(savedTags[0].id, snapshot);

  expect((await getReport()).anomalousItems).toEqual([]);
});

test('an unknown tag that became the new sticker of an item leaves the findings', async () => {
  await startInspection();
  const {uid} = setSticker(phone, 9);
  await phone.presentTags(['sticker9']);

  await phone.storage.savedTags.replace(savedTags[1].id, {
    ...savedTags[1],
    uid,
  });

  expect((await getReport()).unknownItems).toEqual([]);
});

test('a changed tag that an edit left unprotected stays a finding, without its old content', async () => {
  await startInspection();
  setSticker(phone, 1, {url: OTHER_LINK});
  await phone.presentTags(['sticker1']);

  await phone.storage.savedTags.replace(savedTags[0].id, savedTags[0], {
    inspectionResult: 'unprotected',
  });

  expect((await getReport()).anomalousItems).toMatchObject([
    {result: 'unprotected', snapshot: undefined},
  ]);
});

test('a finding that a later write has replaced is not counted as intact', async () => {
  await startInspection();
  setSticker(phone, 1, {url: getOldLink(1)});
  await phone.presentTags(['sticker1']);

  await phone.storage.savedTags.recordInspection([savedTags[0].id], 'changed');

  expect((await getReport()).anomalousItems).toMatchObject([
    {result: 'changed', snapshot: undefined},
  ]);
});

test('a tag that an abandoned password change left unprotected is reported', async () => {
  phone = await createBatchPhone();
  savedTags = await deployStickers(phone, 1, 'writesOnly');
  await phone.batches.start(
    createUpdatePlan(savedTags, {passwordAction: 'set'}),
    {currentPassword: OLD_PASSWORD, newPassword: NEW_PASSWORD},
  );
  setSticker(phone, 1, {...PROTECTION, url: getNewLink(1)});
  phone.device.updateSettings({tagFault: 'removal'});
  await phone.presentTags(['sticker1']);
  phone.device.updateSettings({tagFault: 'none'});
  await phone.batches.start(createInspectionPlan(savedTags));

  await phone.presentTags(['sticker1']);

  expect((await getReport()).anomalousItems).toMatchObject([
    {result: 'unprotected'},
  ]);
});

test.each([
  ['unprotected', 'wholeTag', PROTECTION],
  ['restricted', null, PROTECTION],
  ['restricted', null, {pages: LOCKED_PAGES}],
])(
  'the result is %s for an entry with scope=%s and a tag with %j',
  async (inspectionResult, scope, options) => {
    await startInspection(scope);
    setSticker(phone, 1, {url: getOldLink(1), ...options});

    await phone.presentTags(['sticker1']);

    expect(await getSavedTag(1)).toMatchObject({inspectionResult});
  },
);

describe('tags whose content needs the password', () => {
  beforeEach(() => startInspection('wholeTag'));

  test('ask for it once', async () => {
    const {codes} = await phone.presentTags(['sticker1']);
    const request = {password: OLD_PASSWORD, expectedUid: savedTags[0].uid};

    await phone.presentTags(['sticker1', 'sticker2'], request);

    expect(codes).toEqual(['passwordRequired']);
    expect((await getReport()).intactItems).toHaveLength(2);
  });

  test('get no result while the prompt is unanswered', async () => {
    await phone.presentTags(['sticker1']);

    expect((await getSavedTag(1)).inspectionResult).toBeNull();
  });

  test('are unreadable without further prompts once the user declines', async () => {
    await phone.presentTags(['sticker1']);
    await phone.batches.skipTag(savedTags[0].uid, 'passwordRequired');

    expect((await phone.presentTags(['sticker2'])).codes).toEqual(['ok']);
    expect((await getReport()).anomalousItems).toHaveLength(2);
  });

  test('are still asked for it after a tag that refused it was skipped', async () => {
    await phone.presentTags(['sticker1'], {
      password: NEW_PASSWORD,
      expectedUid: savedTags[0].uid,
    });
    await phone.batches.skipTag(savedTags[0].uid, 'passwordRequired');

    expect((await phone.presentTags(['sticker2'])).codes).toEqual([
      'passwordRequired',
    ]);
  });

  test('get a password that they refuse only once, also after a decline', async () => {
    setSticker(phone, 2, {password: formatHex(NEW_PASSWORD)});
    const passwords = recordPasswords(phone, 'sticker2');
    const request = {password: OLD_PASSWORD, expectedUid: savedTags[0].uid};
    await phone.batches.skipTag(savedTags[0].uid, 'passwordRequired');
    await phone.presentTags(['sticker1', 'sticker2'], request);

    await phone.presentTags(['sticker2']);

    expect(passwords).toHaveLength(1);
  });

  test('end the inspection when the last one has needed the prompt', async () => {
    await phone.batches.start(createInspectionPlan(savedTags.slice(0, 1)));
    await phone.presentTags(['sticker1']);
    const request = {password: OLD_PASSWORD, expectedUid: savedTags[0].uid};

    const {outcome} = await phone.presentTags(['sticker1'], request);

    expect(outcome.result.message.title).toBe('全部扫到了');
  });

  test('do not pass it on to an unknown tag', async () => {
    const passwords = recordPasswords(phone, 'passwordWholeTag');
    const request = {password: OLD_PASSWORD, expectedUid: savedTags[0].uid};

    await phone.presentTags(['sticker1', 'passwordWholeTag'], request);

    expect(passwords).toEqual([]);
  });
});

test('a plan takes the typed name of two entries with one UID, and no entry without a UID', () => {
  const entry = {uid: '0A', updatedAt: '2027-01-01', isNameTyped: false};
  const {items} = createInspectionPlan([
    {...entry, id: 'newer', updatedAt: '2027-01-02'},
    {...entry, id: 'typed', isNameTyped: true},
    {...entry, id: 'noUid', uid: null},
  ]);

  expect(items.map(({savedTagId}) => savedTagId)).toEqual(['typed']);
});
