import {writeNextTag} from '../../src/batch';
import {encodeMessage} from '../../src/ndef';
import {createTag, createTextRecord, openTestStorage} from '../support/storage';

const PASSWORD = Uint8Array.of(0x12, 0x34, 0xab, 0xcd);
const OTHER_CONTENT = {
  messageBytes: encodeMessage([createTextRecord('旧')]),
  usedBytes: 13,
};

let storage;

/** Returns a blank session tag that records the calls which changed it. */
function createSessionTag(uid, overrides) {
  const state = {
    ...createTag({uid, usedBytes: 0}),
    messageBytes: new Uint8Array(0),
    isPasswordSupported: true,
    isConfigLocked: false,
    ...overrides,
  };
  const tag = {
    uid,
    writtenMessages: [],
    inspect: async () => state,
    async authenticate() {},
    write: jest.fn(async messageBytes => {
      tag.writtenMessages.push(messageBytes);
      return Object.assign(state, {messageBytes, usedBytes: 17});
    }),
    setPassword: jest.fn(async (_, {scope}) => ({
      ...state,
      passwordScope: scope,
    })),
  };
  return tag;
}

function startBatch(overrides) {
  return storage.batch.start({
    records: [createTextRecord('桌号 {n}')],
    values: ['01', '02'],
    passwordScope: 'writesOnly',
    shouldSaveTags: false,
    ...overrides,
  });
}

function writeTag(tag, options) {
  return writeNextTag({
    tag,
    batchRepository: storage.batch,
    password: PASSWORD,
    getTagName: (records, value) => `${value} 号桌`,
    ...options,
  });
}

async function interruptWrite(tag) {
  tag.setPassword.mockRejectedValueOnce(new Error('lost'));
  await expect(writeTag(tag)).rejects.toThrow('lost');
}

beforeEach(async () => {
  storage = await openTestStorage();
  await startBatch();
});

test('writes and protects each tag with the next value', async () => {
  await writeTag(createSessionTag('0A'));
  const records = [createTextRecord('桌号 02')];

  expect(await writeTag(createSessionTag('0B'))).toMatchObject({
    value: '02',
    records,
    tagState: {
      messageBytes: encodeMessage(records),
      passwordScope: 'writesOnly',
    },
  });
});

test('needs no password support when the plan sets no password', async () => {
  await startBatch({passwordScope: null});
  const tag = createSessionTag('0A', {isPasswordSupported: false});

  await writeTag(tag, {password: undefined});

  expect(tag.setPassword).not.toHaveBeenCalled();
});

test('does not start a protected batch without its password', async () => {
  const tag = createSessionTag('0A');

  await expect(writeTag(tag, {password: null})).rejects.toThrow(TypeError);

  expect(tag.write).not.toHaveBeenCalled();
});

test('does not write a finished tag again', async () => {
  const tag = createSessionTag('0A');
  await writeTag(tag);

  await expect(writeTag(tag)).rejects.toMatchObject({
    code: 'alreadyWritten',
    value: '01',
  });

  expect(tag.writtenMessages).toHaveLength(1);
});

test.each([
  ['no UID', null, {}, {code: 'incompatible', reason: 'noUid'}],
  ['other content', '0A', OTHER_CONTENT, {code: 'hasContent'}],
  ['damaged content', '0A', {messageBytes: null}, {code: 'hasContent'}],
  [
    'a locked configuration',
    '0A',
    {isConfigLocked: true},
    {code: 'configLocked'},
  ],
  [
    'no password support',
    '0A',
    {isPasswordSupported: false},
    {code: 'incompatible', reason: 'passwordUnsupported'},
  ],
])('refuses a tag with %s and uses no value', async (_, uid, state, error) => {
  const tag = createSessionTag(uid, state);

  await expect(writeTag(tag, {overwriteUid: 'FF'})).rejects.toMatchObject(
    error,
  );

  expect(tag.writtenMessages).toEqual([]);
  expect((await storage.batch.get()).tags).toEqual([]);
});

test('overwrites the tag that the user confirmed', async () => {
  const tag = createSessionTag('0A', OTHER_CONTENT);

  expect((await writeTag(tag, {overwriteUid: '0A'})).value).toBe('01');
});

test('does not ask about a tag that already has the new content', async () => {
  const messageBytes = encodeMessage([createTextRecord('桌号 01')]);
  const tag = createSessionTag('0A', {messageBytes, usedBytes: 19});

  expect((await writeTag(tag)).value).toBe('01');
});

test('keeps the value of an interrupted tag while others are written', async () => {
  const tag = createSessionTag('0A');
  await interruptWrite(tag);
  await writeTag(createSessionTag('0B'));

  expect((await writeTag(tag)).value).toBe('01');
});

test('offers the batch password only once the tag is assigned', async () => {
  const tag = createSessionTag('0A');
  await interruptWrite(tag);

  await writeTag(tag);

  const passwords = tag.write.mock.calls.map(([, {password}]) => password);
  expect(passwords).toEqual([undefined, PASSWORD]);
});

test.each([
  ['unfinishedTags', interruptWrite],
  ['batchFinished', writeTag],
])('throws %s for a new tag when no value is left', async (code, useValue) => {
  await writeTag(createSessionTag('0A'));
  await useValue(createSessionTag('0B'));

  await expect(writeTag(createSessionTag('0C'))).rejects.toMatchObject({code});
});

test.each([/FROM batch/, /INSERT INTO batch_tags/])(
  'leaves the tag unchanged when %s fails',
  async pattern => {
    const tag = createSessionTag('0A');
    storage.sqlite.failStatements(pattern);

    await expect(writeTag(tag)).rejects.toMatchObject({code: 'storageFailed'});

    expect(tag.writtenMessages).toEqual([]);
  },
);

test('saves no tag unless the plan asks for it', async () => {
  await writeTag(createSessionTag('0A'));

  expect((await storage.savedTags.getSummary()).count).toBe(0);
});

describe('with shouldSaveTags', () => {
  const records = [createTextRecord('桌号 01')];
  const findMatch = async () =>
    (await storage.savedTags.listMatches({uid: '0A', records}))[0];

  beforeEach(() => startBatch({shouldSaveTags: true}));

  test('saves the tag in its final state under the given name', async () => {
    await writeTag(createSessionTag('0A'));

    expect(await findMatch()).toMatchObject({
      isContentEqual: true,
      savedTag: {name: '01 号桌', passwordScope: 'writesOnly', records},
    });
  });

  test('shortens a name that is too long', async () => {
    await writeTag(createSessionTag('0A'), {getTagName: () => '橙'.repeat(41)});

    expect((await findMatch()).savedTag.name).toBe(`${'橙'.repeat(39)}…`);
  });

  test('updates a saved tag with that UID and keeps its name', async () => {
    const id = await storage.savedTags.add(createTag({uid: '0A'}), {
      name: '靠窗',
    });

    await writeTag(createSessionTag('0A'));

    expect((await findMatch()).savedTag).toMatchObject({
      id,
      name: '靠窗',
      records,
    });
  });

  test('leaves the tag unfinished when saving it fails', async () => {
    storage.sqlite.failStatements(/INSERT INTO tag_records/);

    await expect(writeTag(createSessionTag('0A'))).rejects.toMatchObject({
      code: 'storageFailed',
    });

    expect((await storage.batch.get()).tags).toEqual([
      {uid: '0A', valueIndex: 0, isFinished: false},
    ]);
  });
});
