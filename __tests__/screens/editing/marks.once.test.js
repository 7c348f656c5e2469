// When a single operation marks a saved entry, and when it clears the mark.
import {advanceTime, scanTag, tap} from '../../support/app';
import {getOldLink, setSticker} from '../../support/batch';
import {
  UNDO,
  editLink,
  interruptWrite,
  launchWithSticker,
  openStickerDetail,
} from '../../support/savedStickers';
import {
  SAMPLE_PASSWORD,
  answerPasswordPrompt,
  removePassword,
  setPassword,
} from '../../support/writing';
import {
  RECONNECT_DELAY_MS,
  presentTagAndTap,
} from '../../support/writingDevice';

const getResult = async phone => (await phone.getSavedTag()).inspectionResult;

async function launchWithResult(result, settings) {
  const phone = await launchWithSticker(settings);
  await phone.storage.savedTags.recordInspection([phone.savedTag.id], result);
  return phone;
}

describe('an interrupted edit', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithResult('intact');
    await openStickerDetail();
    await interruptWrite(phone, () => editLink());
  });

  test('marks the entry', async () => {
    expect(await getResult(phone)).toBe('unfinished');
  });

  test('clears the mark on a retry', async () => {
    await presentTagAndTap(phone, 'sticker1', '重试');

    expect(await getResult(phone)).toBeNull();
  });
});

test('a new password does not clear the mark of a half-written tag', async () => {
  const phone = await launchWithResult('unfinished');
  setSticker(phone, 1);

  await setPassword();

  expect(await getResult(phone)).toBe('changed');
});

test('removing a password that someone added clears its finding', async () => {
  const phone = await launchWithResult('restricted');
  setSticker(phone, 1, {url: getOldLink(1), password: SAMPLE_PASSWORD});

  await removePassword(SAMPLE_PASSWORD);

  expect(await getResult(phone)).toBe('intact');
});

describe('the finding that the password is gone', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithResult('intact', {passwordScope: 'wholeTag'});
    setSticker(phone, 1, {url: getOldLink(1)});
  });

  test('outlasts the undo of the edit that made it', async () => {
    await openStickerDetail();
    await editLink();
    await answerPasswordPrompt(SAMPLE_PASSWORD);

    await tap(UNDO);
    await advanceTime(RECONNECT_DELAY_MS);

    expect(await getResult(phone)).toBe('unprotected');
  });

  test('is made by saving a scan over the entry', async () => {
    await scanTag(phone, 'sticker1');
    await tap('保存');

    await tap('替换已有的');

    expect(await phone.getSavedTag()).toMatchObject({
      passwordScope: 'wholeTag',
      inspectionResult: 'unprotected',
    });
  });
});
