import {enterText, scanTag, tap} from '../../support/app';
import {expectNoText, expectText} from '../../support/assertions';
import {getOldLink, setSticker} from '../../support/batch';
import {
  EDITED_LINK,
  RECORD_INSERT,
  UNDO,
  editLink,
  getSavedLink,
  interruptWrite,
  launchWithSticker,
  openStickerDetail,
} from '../../support/savedStickers';
import {
  SAMPLE_PASSWORD,
  answerPasswordPrompt,
  subscribe,
} from '../../support/writing';
import {
  expireMembership,
  presentTagAndTap,
  readLink,
} from '../../support/writingDevice';

const OTHER_LINK = 'https://other.example.net/x';

async function openSavedSticker(settings) {
  const phone = await launchWithSticker(settings);
  await openStickerDetail();
  return phone;
}

test('an edit from a scan changes the tag, its entry and the Scan Result', async () => {
  const phone = await launchWithSticker();
  await scanTag(phone, 'sticker1');

  await editLink();
  await tap('完成');

  expect(readLink(phone, 'sticker1')).toBe(EDITED_LINK);
  expect(await getSavedLink(phone)).toBe(EDITED_LINK);
  [EDITED_LINK, '内容没有变化'].forEach(expectText);
});

test('another tag is not written', async () => {
  const phone = await openSavedSticker({tagId: 'url'});

  await editLink();

  expectText(/请换成“大厅 1”再试/);
  expect(readLink(phone, 'url')).toBe('https://example.com');
  expect(await getSavedLink(phone)).toBe(getOldLink(1));
});

describe('a tag that no longer holds what was loaded', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSavedSticker();
    setSticker(phone, 1, {url: OTHER_LINK});
    await editLink();
  });

  test('is shown beside it, and is not written', () => {
    ['标签上的内容变了', 'order.example.cn', 'other.example.net'].forEach(
      expectText,
    );
    expect(readLink(phone, 'sticker1')).toBe(OTHER_LINK);
  });

  test('is written once the user confirms', async () => {
    await tap('仍要覆盖');

    expect(readLink(phone, 'sticker1')).toBe(EDITED_LINK);
    expect(await getSavedLink(phone)).toBe(EDITED_LINK);
  });
});

test('a known password is asked for before the one contact', async () => {
  const phone = await openSavedSticker({passwordScope: 'writesOnly'});
  await editLink();
  expect(phone.getEvents('tagContact')).toEqual([]);

  await answerPasswordPrompt(SAMPLE_PASSWORD);

  expect(await phone.getSavedTag()).toMatchObject({
    records: [{data: {url: EDITED_LINK}}],
    passwordScope: 'writesOnly',
  });
});

test('an undo restores the tag and its entry', async () => {
  const phone = await openSavedSticker();
  await editLink();

  await tap(UNDO);

  expect(readLink(phone, 'sticker1')).toBe(getOldLink(1));
  expect(await phone.getSavedTag()).toEqual(phone.savedTag);
});

describe('a removal during the write', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSavedSticker();
    await interruptWrite(phone, editLink);
  });

  test('leaves the entry intact when the old content is restored', async () => {
    await tap('恢复原来的内容');

    expect(readLink(phone, 'sticker1')).toBe(getOldLink(1));
    expect(await phone.getSavedTag()).toMatchObject({
      records: phone.savedTag.records,
      inspectionResult: 'intact',
    });
  });

  test('can be finished after the membership has ended', async () => {
    await expireMembership(phone);

    await presentTagAndTap(phone, 'sticker1', '重试');

    expect(await getSavedLink(phone)).toBe(EDITED_LINK);
  });
});

test('a failed save is shown, and succeeds later without the tag', async () => {
  const phone = await openSavedSticker();
  phone.libraries.sqlite.failStatements(RECORD_INSERT);
  await editLink();
  expectText(/标签已写好，但没能更新“大厅 1”/);
  phone.libraries.sqlite.clearFailures();

  await presentTagAndTap(phone, 'url', '重新保存');

  expectNoText(/没能更新/);
  expect(await getSavedLink(phone)).toBe(EDITED_LINK);
});

test('a save that fails again says so', async () => {
  const phone = await openSavedSticker();
  phone.libraries.sqlite.failStatements(RECORD_INSERT);
  await editLink();

  await tap('重新保存');

  expectText('仍然没能保存');
});

test('a non-member edits first, and the write follows the purchase', async () => {
  const phone = await openSavedSticker({storePurchase: 'none'});
  await tap('编辑');
  await enterText('网址', EDITED_LINK);
  expectText(/写回需要会员/);
  await tap('写回标签');

  await subscribe();

  expect(readLink(phone, 'sticker1')).toBe(EDITED_LINK);
});
