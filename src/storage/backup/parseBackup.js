import * as v from 'valibot';
import {restoreRecord} from '../../ndef';
import {createError} from '../../utils/errors';
import {processInChunks} from '../../utils/chunks';
import {computeFingerprint} from '../fingerprint';
import {upgradeVersion1Name} from '../version1Names';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  ENTRY_SCHEMAS,
  fileSchema,
} from './format';

/**
 * A validated backup file, in the form of BACKUP_VERSION.
 *
 * @typedef {object} BackupContents
 * @property {string} exportedAt
 * @property {object[]} entries Each has the fields of a SavedTag but `groupId`.
 * @property {string[]} emptyGroupNames
 */

// Twice the 64 KB that the largest tags hold.
const MAX_MESSAGE_BYTE_COUNT = 128 * 1024;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const MIN_HEADER_BYTE_COUNT = 3;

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
      MIN_HEADER_BYTE_COUNT +
      rawType.length +
      (rawId.length + rawPayload.length) * BYTES_PER_BASE64_CHARACTER,
    0,
  );
  if (byteCount > MAX_MESSAGE_BYTE_COUNT) {
    throw new Error(`message of byteCount=${byteCount} fits no tag`);
  }
}

function upgradeVersion1Entry(entry) {
  const records = entry.records.map(restoreRecord);
  return {
    ...entry,
    ...upgradeVersion1Name(entry.name, entry.records, records),
    groupName: null,
    note: '',
    chipName: null,
    inspectedAt: null,
    inspectionResult: null,
    lastIntactAt: null,
    records,
  };
}

function parseEntry(crypto, version, input) {
  const entry = parseWithSchema(ENTRY_SCHEMAS[version], input);
  assertMessageSize(entry.records);
  if (computeFingerprint(crypto, entry) !== entry.fingerprint) {
    throw new Error('fingerprint does not match uid and records');
  }
  return version === 1 ? upgradeVersion1Entry(entry) : entry;
}

/**
 * Rejects with `foreignFile`, `newerVersion` or `damagedFile`, which has a
 * `tagIndex` when one entry is the cause.
 *
 * @returns {Promise<BackupContents>}
 */
export async function parseBackup(crypto, text, onProgress) {
  const file = parseFile(text);
  const {version, exportedAt, emptyGroupNames = []} = file;
  const entriesById = new Map();

  function addEntry(tagIndex) {
    try {
      const entry = parseEntry(crypto, version, file.tags[tagIndex]);
      if (entriesById.has(entry.id)) {
        throw new Error(`id=${entry.id} is repeated`);
      }
      entriesById.set(entry.id, entry);
    } catch (error) {
      const message = `tagIndex=${tagIndex}: ${error.message}`;
      throw createError('damagedFile', message, {tagIndex});
    }
  }

  await processInChunks(
    {itemCount: file.tags.length, onProgress},
    (startIndex, endIndex) => {
      for (let tagIndex = startIndex; tagIndex < endIndex; tagIndex++) {
        addEntry(tagIndex);
      }
    },
  );
  return {exportedAt, emptyGroupNames, entries: [...entriesById.values()]};
}
