import {addRecord, enterText, scanTag, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {createLinks, getOldLink, setSticker} from '../../support/batch';
import {tapAndPresent} from '../../support/batchScreens';
import {
  EDITED_LINK,
  UNDO,
  editLink,
  getSavedLink,
  launchWithSticker,
  openStickerDetail,
} from '../../support/savedStickers';
import {eraseTag} from '../../support/tools';
import {
  LINK,
  SAMPLE_PASSWORD,
  answerPasswordPrompt,
  launchMemberApp,
} from '../../support/writing';

const UPDATE = '更新保存的内容';

async function writeDraft(phone) {
  await phone.storage.drafts.add([LINK]);
  await tap(/^写入/);
  await tap('写入');
}

function addCopy(phone, url) {
  const snapshot = {...phone.savedTag, records: createLinks(url)};
  return phone.storage.savedTags.add(snapshot, {name: '副本'});
}

describe('a write from the composer to a saved tag', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithSticker();
    await writeDraft(phone);
  });

  test('leaves the entry unchanged', async () => {
    await tap('完成');

    expect(await phone.getSavedTag()).toEqual(phone.savedTag);
  });

  test('updates the entry on request', async () => {
    await tap(UPDATE);

    expect(await getSavedLink(phone)).toBe(LINK.data.url);
  });

  test('reverts the updated entry on an undo', async () => {
    await tap(UPDATE);

    await tap(UNDO);

    expect(await phone.getSavedTag()).toEqual(phone.savedTag);
  });
});

test('an erase offers to empty the entry', async () => {
  const phone = await launchWithSticker();
  await eraseTag();
  expect(await getSavedLink(phone)).toBe(getOldLink(1));

  await tap(UPDATE);

  expect((await phone.getSavedTag()).records).toEqual([]);
});

test('a write of what the entry holds offers nothing', async () => {
  const phone = await launchWithSticker();
  setSticker(phone, 1);
  await openStickerDetail();

  await tap('写入这些记录');

  expectText('写入完成');
  expectNoButton(UPDATE);
});

describe('写入这些记录 on a tag that was found changed', () => {
  async function repairSticker(options) {
    const phone = await launchWithSticker(options);
    setSticker(phone, 1, {url: 'https://pay.example.net/x'});
    await phone.storage.savedTags.recordInspection(
      [phone.savedTag.id],
      'changed',
    );
    await openStickerDetail();
    await tap('写入这些记录');
    return phone;
  }

  test('clears the finding from the detail', async () => {
    await repairSticker();

    await tap('完成');

    expectText('今天巡检正常');
    expectNoButton(/^内容和保存时不同/);
  });

  test('leaves a finding when the password is gone too', async () => {
    const phone = await repairSticker({passwordScope: 'writesOnly'});

    expect(await phone.getSavedTag()).toMatchObject({
      inspectionResult: 'unprotected',
      passwordScope: 'writesOnly',
    });
  });

  test('restores the finding on an undo', async () => {
    const phone = await repairSticker();

    await tap(UNDO);

    expect((await phone.getSavedTag()).inspectionResult).toBe('changed');
  });
});

test('of several entries, only the chosen one is updated', async () => {
  const phone = await launchWithSticker();
  const copyId = await addCopy(phone, 'https://example.cn/copy');
  await writeDraft(phone);

  await tap(UPDATE);
  await tap(/^副本，/);

  expect((await phone.storage.savedTags.get(copyId)).records).toEqual([LINK]);
  expect(await phone.getSavedTag()).toEqual(phone.savedTag);
});

test('an edit from a scan updates only the recognized entry', async () => {
  const phone = await launchWithSticker();
  const copyId = await addCopy(phone, 'https://example.cn/copy');
  const copy = await phone.storage.savedTags.get(copyId);
  await scanTag(phone, 'sticker1');

  await editLink();

  expect(await getSavedLink(phone)).toBe(EDITED_LINK);
  expect(await phone.storage.savedTags.get(copyId)).toEqual(copy);
});

test('an edit of a scan that differs from its entry only offers the update', async () => {
  const phone = await launchWithSticker();
  setSticker(phone, 1, {url: 'https://other.example.net'});
  await scanTag(phone, 'sticker1');

  await editLink();

  expectText(/这个标签保存为“大厅 1”/);
  expect(await phone.getSavedTag()).toEqual(phone.savedTag);
});

test('an edit from Saved detail also updates the Scan Result below it', async () => {
  const phone = await launchWithSticker();
  await scanTag(phone, 'sticker1');
  await tap('查看保存的标签');
  await editLink();
  await tap('完成');

  await tap('返回');

  [EDITED_LINK, '内容没有变化'].forEach(expectText);
});

test('an edit that finds the password gone marks the entry', async () => {
  const phone = await launchWithSticker({passwordScope: 'writesOnly'});
  setSticker(phone, 1, {url: getOldLink(1)});
  await openStickerDetail();

  await editLink();
  await answerPasswordPrompt(SAMPLE_PASSWORD);

  expectText(/它的密码已被移除/);
  expect(await phone.getSavedTag()).toMatchObject({
    passwordScope: 'writesOnly',
    inspectionResult: 'unprotected',
  });
});

test('another write keeps the password scope of an entry whose tag is unprotected', async () => {
  const phone = await launchWithSticker({passwordScope: 'writesOnly'});
  setSticker(phone, 1);

  await writeDraft(phone);

  expect(await phone.getSavedTag()).toEqual(phone.savedTag);
});

test('a failed lookup is reported on the Done sheet', async () => {
  const phone = await launchWithSticker();
  phone.libraries.sqlite.failStatements(/fingerprint = /);

  await writeDraft(phone);

  ['写入完成', /没能与已保存的标签比对/].forEach(expectText);
});

test('a batch refreshes the Scan Result of a tag that it writes', async () => {
  const phone = await launchMemberApp();
  await scanTag(phone, 'sticker1');
  await tap('写入内容');
  await addRecord('网址', {网址: 'a.cn/t/{n}'});
  await tap('批量');
  await enterText('标签数量', '1');
  await tapAndPresent(phone, /^开始写入/, ['sticker1']);
  await tap('完成');

  await tap('返回');

  expectText('内容没有变化');
});
