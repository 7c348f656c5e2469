import * as v from 'valibot';
import {decodeMessage, encodeMessage} from '../../ndef';
import {createError} from '../../utils/errors';
import {computeFingerprint} from '../fingerprint';
import {processInChunks} from './chunks';
import {BACKUP_FORMAT, BACKUP_VERSION, fileSchema, tagSchema} from './format';

// Twice the 64 KB that the largest tags hold.
const MAX_MESSAGE_BYTES = 128 * 1024;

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

/** The tag format stores WPA3 as WPA2 and has no hidden flag. */
function restoreWifiFields(record, fileData) {
  const isWpa3 = record.data.auth === 'wpa2' && fileData.auth === 'wpa3';
  const auth = isWpa3 ? 'wpa3' : record.data.auth;
  const hidden = fileData.hidden === true;
  return {...record, data: {...record.data, auth, hidden}};
}

/**
 * Decodes `kind` and `data` again from the raw fields, so that a screen never
 * shows one thing while a copy of the record writes another.
 */
function decodeRecords(fileRecords) {
  const messageBytes = encodeMessage(fileRecords);
  if (messageBytes.length > MAX_MESSAGE_BYTES) {
    throw new Error(`messageLength=${messageBytes.length} fits no tag`);
  }
  return decodeMessage(messageBytes).map((record, index) =>
    record.kind === 'wifi'
      ? restoreWifiFields(record, fileRecords[index].data)
      : record,
  );
}

function parseTag(crypto, entry) {
  const fields = parseWithSchema(tagSchema, entry);
  const tag = {...fields, records: decodeRecords(fields.records)};
  if (computeFingerprint(crypto, tag) !== tag.fingerprint) {
    throw new Error('fingerprint does not match uid and records');
  }
  return tag;
}

/**
 * Resolves to `{exportedAt, tags}`. Rejects with `foreignFile`, `newerVersion`
 * or `damagedFile`, which has a `tagIndex` when one entry is the cause.
 */
export async function parseBackup(crypto, text, onProgress) {
  const {exportedAt, tags: entries} = parseFile(text);
  const tagsById = new Map();

  function addEntry(tagIndex) {
    try {
      const tag = parseTag(crypto, entries[tagIndex]);
      if (tagsById.has(tag.id)) {
        throw new Error(`id=${tag.id} is repeated`);
      }
      tagsById.set(tag.id, tag);
    } catch (error) {
      const message = `tagIndex=${tagIndex}: ${error.message}`;
      throw createError('damagedFile', message, {tagIndex});
    }
  }

  await processInChunks(entries.length, onProgress, (startIndex, endIndex) => {
    for (let tagIndex = startIndex; tagIndex < endIndex; tagIndex++) {
      addEntry(tagIndex);
    }
  });
  return {exportedAt, tags: [...tagsById.values()]};
}
