import {createBatchPhone, deployStickers} from '../support/batch';
import {OLD_PASSWORD} from '../support/nfcPhone';

let phone;

beforeEach(async () => {
  phone = await createBatchPhone();
  phone.isMember = false;
  await phone.batches.start({
    mode: 'register',
    groupName: '客房',
    options: {namePrefix: '客房', firstNumber: '09'},
    items: [],
  });
});

async function listNames() {
  const savedTags = await phone.storage.savedTags.list({
    groupId: phone.getBatch().groupId,
  });
  return savedTags.map(({name}) => name);
}

test('each new UID is saved into the group with the next number', async () => {
  await phone.presentTags(['url', 'blank213', 'iso7816']);

  expect(await listNames()).toEqual(['客房 09', '客房 10', '客房 11']);
});

test.each([
  ['url', 'alreadyDone'],
  ['sticker1', 'alreadySaved'],
  ['damaged', 'malformed'],
  ['notNdef', 'incompatible'],
  ['noUid', 'incompatible'],
])('the tag %s gives %s and uses no number', async (tagId, code) => {
  await deployStickers(phone, 1);

  const {codes} = await phone.presentTags(['url', 'cafe', tagId, 'contact']);

  expect(codes[2]).toBe(code);
  expect(await listNames()).toEqual(['客房 09', '客房 10', '客房 11']);
});

test('a protected tag is registered with its password', async () => {
  const {outcome} = await phone.presentTags(['passwordWholeTag']);

  await phone.presentTags(['passwordWholeTag'], {
    password: OLD_PASSWORD,
    expectedUid: outcome.uid,
  });

  expect(await listNames()).toEqual(['客房 09']);
});

test('a tag without a UID is refused with that reason', async () => {
  await phone.presentTags(['noUid']);

  expect(phone.getNoticeText()).toBe(
    '这个标签没有序列号，批量操作认不出它，请换下一个',
  );
});
