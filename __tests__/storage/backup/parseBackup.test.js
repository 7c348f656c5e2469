import fc from 'fast-check';
import {decodeMessage, encodeMessage} from '../../../src/ndef';
import {
  createTag,
  createTextRecord,
  importText,
  openTestStorage,
} from '../../support/storage';
import FILE from '../fixtures/backupVersion2.json';

const TEXT = JSON.stringify(FILE, null, 2);
const PROPERTY_OPTIONS = {seed: 20260101, numRuns: 500};
const ERROR_CODES = ['foreignFile', 'damagedFile', 'newerVersion'];

let backup;
let savedTags;

/** Returns the sample's text with `value` at the dot-separated `path`. */
function replaceValue(path, value) {
  const file = JSON.parse(TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], file)[lastKey] = value;
  return JSON.stringify(file);
}

function listPaths(node) {
  return Object.entries(typeof node === 'object' ? (node ?? {}) : {}).flatMap(
    ([key, child]) => [key, ...listPaths(child).map(path => `${key}.${path}`)],
  );
}

function omitWifiFields(record) {
  return {...record, data: {...record.data, auth: null, hidden: null}};
}

beforeEach(async () => {
  ({backup, savedTags} = await openTestStorage());
});

test.each([
  ['a BOM', `\ufeff${TEXT}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
])('reads a file re-saved with %s the same', async (_, text) => {
  expect((await backup.parseText(text)).entries).toMatchObject(FILE.tags);
});

test.each([
  ['an empty file', '', 'foreignFile'],
  ['plain text', '购物清单', 'foreignFile'],
  ['JSON null', 'null', 'foreignFile'],
  ['JSON of another app', '{"version":9,"tags":[]}', 'foreignFile'],
  ['a truncated backup', TEXT.slice(0, -40), 'damagedFile'],
  ['a backup without a tag list', replaceValue('tags', {}), 'damagedFile'],
  ['a blank group name', replaceValue('emptyGroupNames', [' ']), 'damagedFile'],
  ['version 0', replaceValue('version', 0), 'damagedFile'],
  ['version 3', '{"format":"chengqian-backup","version":3}', 'newerVersion'],
])('rejects %s', async (_, text, code) => {
  await expect(backup.parseText(text)).rejects.toMatchObject({code});
});

test.each([
  ['id', FILE.tags[0].id],
  ['name', ' '],
  ['name', '橙'.repeat(41)],
  ['uid', '04FF'],
  ['tagType', 'constructor'],
  ['usedBytes', -1],
  ['locked', 'false'],
  ['passwordScope', undefined],
  ['updatedAt', '2026-02-30T00:00:00.000Z'],
  ['note', '橙'.repeat(501)],
  ['groupName', ''],
  ['inspectionResult', 'fine'],
  ['inspectionResult', 'missing'],
  ['extra', 1],
  ['records', []],
  ['records.0.rawPayload', 'AAAA'],
  ['records.0.rawType', 'a'.repeat(256)],
  ['records.0.data', null],
])('names the entry whose %s is invalid', async (path, value) => {
  await expect(
    backup.parseText(replaceValue(`tags.1.${path}`, value)),
  ).rejects.toMatchObject({code: 'damagedFile', tagIndex: 1});
});

test('rejects a message that no tag could hold', async () => {
  const source = await openTestStorage();
  const records = [createTextRecord('a'.repeat(200000))];
  await source.savedTags.add(createTag({records}), {name: '过大'});

  await expect(
    backup.parseText(await source.backup.exportText()),
  ).rejects.toMatchObject({code: 'damagedFile', tagIndex: 0});
});

test.each([
  ['kind', 'contact'],
  ['data.url', 'https://other.example'],
])('takes the %s of a record from its raw bytes', async (path, value) => {
  await importText({backup}, replaceValue(`tags.0.records.0.${path}`, value));

  expect((await savedTags.get(FILE.tags[0].id)).records[0]).toMatchObject({
    kind: 'url',
    data: {url: 'https://example.cn/menu'},
  });
});

test('does not let data turn a protected network into an open one', async () => {
  const text = replaceValue('tags.0.records.1.data.auth', 'open');

  await importText({backup}, text);

  expect((await savedTags.get(FILE.tags[0].id)).records[1].data.auth).toBe(
    'wpa2',
  );
});

test('any changed file is rejected by code or imports consistent records', async () => {
  const changedValue = fc
    .tuple(fc.constantFrom(...listPaths(FILE)), fc.jsonValue({maxDepth: 2}))
    .map(([path, value]) => replaceValue(path, value));
  const changedText = fc
    .tuple(fc.nat(TEXT.length), fc.nat(8), fc.string({maxLength: 3}))
    .map(
      ([index, length, insertion]) =>
        TEXT.slice(0, index) + insertion + TEXT.slice(index + length),
    );

  async function checkText(text) {
    const result = await backup.parseText(text).catch(error => error);
    if (result instanceof Error) {
      expect(ERROR_CODES).toContain(result.code);
      return;
    }
    await backup.importContents(result);
    const importedTags = await savedTags.list({});
    await savedTags.remove(importedTags.map(({id}) => id));
    for (const {records} of importedTags) {
      expect(records.map(omitWifiFields)).toEqual(
        decodeMessage(encodeMessage(records)).map(omitWifiFields),
      );
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.oneof(changedValue, changedText), checkText),
    PROPERTY_OPTIONS,
  );
});
