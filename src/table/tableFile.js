import {Buffer} from 'buffer';
import {formatHex} from '../utils/bytes';
import {createError} from '../utils/errors';
import {decodeUtf8InChunks} from './chunks';
import {parseCsv} from './csv';
import {MAX_FILE_BYTE_COUNT} from './limits';
import {parsePastedTable} from './pastedText';
import {readWorkbook} from './xlsx';

const ZIP_SIGNATURE = '504B0304';
const OTHER_ZIP_FORMATS = ['numbers', 'ods', 'xlsb', 'docx', 'zip'];
// The container of .xls and .et files, and of every encrypted .xlsx.
const COMPOUND_FILE_SIGNATURE = 'D0CF11E0';
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

// Spreadsheets save tab-separated text in the clipboard's format. A file picker
// may give a name without an extension.
const TEXT_PARSERS = new Map([
  ['csv', parseCsv],
  ['tsv', parsePastedTable],
  ['txt', parsePastedTable],
  ['', parseCsv],
]);

function getExtension(name) {
  return /\.([a-z]+)$/.exec(name.toLowerCase())?.[1] ?? '';
}

async function decodeTextFile(bytes, onProgress) {
  // UTF-16 of ASCII is valid UTF-8, with a zero byte after each character.
  if (bytes.includes(0)) {
    throw createError('notUtf8', 'bytes contains a zero byte');
  }
  try {
    return await decodeUtf8InChunks(bytes, onProgress);
  } catch (cause) {
    throw createError('notUtf8', `decoding failed: ${cause.message}`, {cause});
  }
}

async function readByFormat({name, bytes}, options) {
  const signature = formatHex(bytes.subarray(0, 4));
  const extension = getExtension(name);
  if (signature === ZIP_SIGNATURE && !OTHER_ZIP_FORMATS.includes(extension)) {
    return readWorkbook(bytes, options);
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw Buffer.from(bytes).includes(ENCRYPTED_STREAM_NAME)
      ? createError('passwordProtected', `name=${name} is encrypted`)
      : createError('unsupportedFormat', `name=${name} is a compound file`);
  }
  if (extension === 'xlsx') {
    throw createError('damagedWorkbook', `name=${name} is not a ZIP archive`);
  }
  const parseText = TEXT_PARSERS.get(extension);
  if (!parseText) {
    throw createError('unsupportedFormat', `extension=${extension} is unknown`);
  }
  return parseText(await decodeTextFile(bytes, options.onProgress));
}

/**
 * Reads an .xlsx workbook, or a CSV or tab-separated file in UTF-8.
 * docs/tables.md lists the error codes.
 *
 * @param {{name: string, bytes: Uint8Array}} file
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress] Rises to 1.
 * @param {string} [options.sheetName] By default the first sheet with data.
 * @returns {Promise<import('./table').Table>}
 */
export async function readTableFile(file, {onProgress, sheetName} = {}) {
  if (file.bytes.length > MAX_FILE_BYTE_COUNT) {
    const message = `byteCount=${file.bytes.length} exceeds ${MAX_FILE_BYTE_COUNT}`;
    throw createError('fileTooLarge', message);
  }
  const table = await readByFormat(file, {onProgress, sheetName});
  onProgress?.(1);
  return table;
}
