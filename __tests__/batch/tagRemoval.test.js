import {writeNextTag} from '../../src/batch';
import {createRecord, decodeMessage} from '../../src/ndef';
import {
  NEW_PASSWORD,
  PLATFORMS,
  createPhone,
  readTagState,
} from '../support/nfcPhone';
import {openTestStorage} from '../support/storage';

const TAG_IDS = ['sticker1', 'sticker2', 'sticker3'];
const VALUES = ['01', '02', '03'];
const URL_PREFIX = 'https://example.cn/t/';

describe.each(PLATFORMS)('on %s', platform => {
  let phone;
  let storage;

  async function startBatch(passwordScope) {
    storage = await openTestStorage();
    phone = createPhone(platform, TAG_IDS[0]);
    await storage.batch.start({
      records: [createRecord('url', {url: `${URL_PREFIX}{n}`})],
      values: VALUES,
      passwordScope,
      shouldSaveTags: true,
    });
  }

  function presentTag(tagId, operation) {
    phone.device.updateSettings({tagId});
    return phone.runTask(operation);
  }

  function writeTag(tagId) {
    return presentTag(tagId, tag =>
      writeNextTag({
        tag,
        batchRepository: storage.batch,
        password: NEW_PASSWORD,
        getTagName: (records, value) => value,
      }),
    );
  }

  /** Resolves to `[url, passwordScope]` of each sticker, sorted by URL. */
  async function readTags() {
    const contents = [];
    for (const tagId of TAG_IDS) {
      const {messageBytes, passwordScope} = await presentTag(tagId, tagHandle =>
        readTagState(tagHandle, {password: NEW_PASSWORD}),
      );
      contents.push([decodeMessage(messageBytes)[0].data.url, passwordScope]);
    }
    return contents.sort();
  }

  describe.each([null, 'writesOnly', 'wholeTag'])('scope %s', scope => {
    test.each([false, true])(
      'removal at any command skips and repeats no number (command applied: %s)',
      async isCommandApplied => {
        await startBatch(scope);
        await writeTag('sticker1');
        const commandCount = phone.simulator.getCommandCount();

        for (let index = 0; index < commandCount; index++) {
          await startBatch(scope);
          await writeTag('sticker1');
          phone.simulator.removeTagAtCommand(index, {isCommandApplied});
          await expect(writeTag('sticker2')).rejects.toMatchObject({
            code: 'lost',
          });
          storage = await openTestStorage(storage.sqlite);
          await writeTag('sticker3');
          await writeTag('sticker2');

          expect(await readTags()).toEqual(
            VALUES.map(value => [URL_PREFIX + value, scope]),
          );
          expect((await storage.savedTags.getSummary()).count).toBe(3);
        }
        expect(commandCount).toBeGreaterThan(5);
      },
    );
  });

  test.each([
    ['url', {code: 'hasContent', uid: '0451C8E2B47180'}],
    ['damaged', {code: 'hasContent'}],
    ['readOnly', {code: 'readOnly'}],
    ['passwordWritesOnly', {code: 'passwordRequired'}],
    ['ultralight', {code: 'incompatible', reason: 'passwordUnsupported'}],
    ['iso7816', {code: 'incompatible', reason: 'passwordUnsupported'}],
    ['noUid', {code: 'incompatible', reason: 'noUid'}],
  ])(
    'the refused sample %s is unchanged and uses no number',
    async (tagId, error) => {
      await startBatch('writesOnly');

      await expect(writeTag(tagId)).rejects.toMatchObject({
        ...error,
        isTagChanged: false,
      });

      expect((await writeTag('sticker1')).value).toBe('01');
    },
  );

  test('a backup accepts the tags that a batch saved', async () => {
    await startBatch('wholeTag');
    await writeTag('sticker1');

    const text = await storage.backup.exportText();

    expect((await storage.backup.parseText(text)).duplicateCount).toBe(1);
  });
});
