import * as v from 'valibot';
import {restoreRecord} from '../../ndef';
import {createError} from '../../utils/errors';
import {processInChunks} from '../../utils/chunks';
import {computeFingerprint} from '../fingerprint';
import {upgradeVersion1Name} from '../version1Names';
import {BACKUP_FORMAT, BACKUP_VERSION, TAG_SCHEMAS, fileSchema} from './format';

// Twice the 64 KB that the largest tags hold.
const MAX_MESSAGE_BYTES = 128 * 1024;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const MIN_HEADER_BYTES = 3;

/** Valibot's own messages quote the input, which may be a Wi-Fi password. */
function parseWithSchema(schema, input) {
  const {success, output, issues} = v.safeParse(schema, input, {
    abortEarly: true,
  });
  if (!success) {
    const path = v.getDotPath(issues[0]);
    throw createError('damagedFile', `backup has an invalid field=${path}`);
  }
  return output;
}

function parseJson(text) {
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch {
    // A truncated backup still names its format.
    throw createError(
      text.includes(`"${BACKUP_FORMAT}"`) ? 'damagedFile' : 'foreignFile',
      `text of length=${text.length} is not JSON`,
    );
  }
}

function parseFile(text) {
  const file = parseJson(text);
  if (file?.format !== BACKUP_FORMAT) {
    throw createError('foreignFile', `format is not "${BACKUP_FORMAT}"`);
  }
  if (Number.isInteger(file.version) && file.version > BACKUP_VERSION) {
    throw createError(
      'newerVersion',
      `backup version=${file.version} exceeds BACKUP_VERSION=${BACKUP_VERSION}`,
    );
  }
  return parseWithSchema(fileSchema, file);
}

function assertMessageSize(records) {
  const byteCount = records.reduce(
    (sum, {rawType, rawId, rawPayload}) =>
      sum +
      MIN_HEADER_BYTES +
      rawType.length +
      (rawId.length + rawPayload.length) * BYTES_PER_BASE64_CHARACTER,
    0,
  );
  if (byteCount > MAX_MESSAGE_BYTES) {
    throw new Error(`message of byteCount=${byteCount} fits no tag`);
  }
}

function upgradeVersion1Tag(tag) {
  const records = tag.records.map(restoreRecord);
  return {
    ...tag,
    ...upgradeVersion1Name(tag.name, tag.records, records),
    groupName: null,
    note: '',
    chipName: null,
    inspectedAt: null,
    inspectionResult: null,
    lastIntactAt: null,
    records,
  };
}

function parseTag(crypto, version, entry) {
  const tag = parseWithSchema(TAG_SCHEMAS[version], entry);
  assertMessageSize(tag.records);
  if (computeFingerprint(crypto, tag) !== tag.fingerprint) {
    throw new Error('fingerprint does not match uid and records');
  }
  return version === 1 ? upgradeVersion1Tag(tag) : tag;
}

/**
 * Resolves to `{exportedAt, tags}`. Rejects with `foreignFile`, `newerVersion`
 * or `damagedFile`, which has a `tagIndex` when one entry is the cause.
 */
export async function parseBackup(crypto, text, onProgress) {
  const {version, exportedAt, tags: entries} = parseFile(text);
  const tagsById = new Map();

  function addEntry(tagIndex) {
    try {
      const tag = parseTag(crypto, version, entries[tagIndex]);
      if (tagsById.has(tag.id)) {
        throw new Error(`id=${tag.id} is repeated`);
      }
      tagsById.set(tag.id, tag);
    } catch (error) {
      const message = `tagIndex=${tagIndex}: ${error.message}`;
      throw createError('damagedFile', message, {tagIndex});
    }
  }

  await processInChunks(
    {itemCount: entries.length, onProgress},
    (startIndex, endIndex) => {
      for (let tagIndex = startIndex; tagIndex < endIndex; tagIndex++) {
        addEntry(tagIndex);
      }
    },
  );
  return {exportedAt, tags: [...tagsById.values()]};
}
