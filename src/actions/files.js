import {Buffer} from 'buffer';
import dayjs from 'dayjs';

const EXPORT_PREFIX = 'chengqian-';
// expo-print renders into the first, and react-native-share decodes into the second.
const LIBRARY_DIRECTORY_NAMES = ['Print', 'Download'];
const RECEIVER_TIMEOUT_MS = 10 * 60 * 1000;
const A4_POINTS = {width: 595, height: 842};

const MIME_TYPES = {
  json: 'application/json',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

function listExportedFiles({Paths}) {
  return Paths.cache.list().flatMap(entry => {
    if (LIBRARY_DIRECTORY_NAMES.includes(entry.name)) {
      return entry.list();
    }
    return entry.name.startsWith(EXPORT_PREFIX) ? [entry] : [];
  });
}

/** Deletes what earlier exports left in the cache: it may hold Wi-Fi passwords. */
export async function deleteExportedFiles({fileSystem}) {
  listExportedFiles(fileSystem).forEach(file => file.delete());
}

/** Deletes the exported files that a receiving app has had time to read. */
export async function deleteExpiredFiles({fileSystem}) {
  listExportedFiles(fileSystem)
    .filter(file => Date.now() - file.lastModified >= RECEIVER_TIMEOUT_MS)
    .forEach(file => file.delete());
}

/** Deletes earlier exports and returns the File, not yet written, for the next. */
async function prepareFile({fileSystem}, title, extension) {
  await deleteExportedFiles({fileSystem});
  const date = dayjs().format('YYYY-MM-DD');
  const filename = `${EXPORT_PREFIX}${title}-${date}.${extension}`;
  return new fileSystem.File(fileSystem.Paths.cache, filename);
}

async function openShareSheet({platform, share}, file) {
  try {
    const {success} = await share.open({
      url: file.uri,
      type: MIME_TYPES[file.extension.slice(1)],
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  } finally {
    // Android's sheet resolves before the receiver has read the file.
    if (platform === 'ios' && file.exists) {
      file.delete();
    }
  }
}

async function captureImage(libraries, viewRef) {
  // The library's own temporary file can land outside Android's share paths.
  const base64 = await libraries.viewShot.captureRef(viewRef, {
    format: 'png',
    result: 'base64',
  });
  const file = await prepareFile(libraries, 'qr', 'png');
  file.write(new Uint8Array(Buffer.from(base64, 'base64')));
  return file;
}

export async function shareImage(libraries, viewRef) {
  return openShareSheet(libraries, await captureImage(libraries, viewRef));
}

export async function saveImage(libraries, viewRef) {
  const {mediaLibrary} = libraries;
  const isWriteOnly = true;
  const {granted} = await mediaLibrary.requestPermissionsAsync(isWriteOnly);
  if (!granted) {
    return 'denied';
  }
  const file = await captureImage(libraries, viewRef);
  try {
    await mediaLibrary.saveToLibraryAsync(file.uri);
    return 'saved';
  } finally {
    file.delete();
  }
}

export async function shareBackup(libraries, text) {
  const file = await prepareFile(libraries, 'backup', 'json');
  file.write(text);
  return openShareSheet(libraries, file);
}

export async function shareWorkbook(libraries, bytes) {
  const file = await prepareFile(libraries, 'tags', 'xlsx');
  file.write(bytes);
  return openShareSheet(libraries, file);
}

/** Renders `html` to an A4 PDF and opens the share sheet, which can print it. */
export async function sharePdf(libraries, html) {
  const file = await prepareFile(libraries, 'cards', 'pdf');
  const {uri} = await libraries.print.printToFileAsync({
    html,
    ...A4_POINTS,
    // Android's WebView otherwise follows the system's text size.
    textZoom: 100,
  });
  await new libraries.fileSystem.File(uri).move(file);
  return openShareSheet(libraries, file);
}

/**
 * Lets the user pick a file and reads it, unless it exceeds `maxByteCount`.
 *
 * @param {object} options
 * @param {string[]} [options.mimeTypes] The types to offer; by default, all.
 * @param {number} options.maxByteCount
 * @param {boolean} [options.isText] Gives `text`, decoded natively from UTF-8, for `bytes`.
 * @returns {Promise<{outcome: string, name?: string, bytes?: Uint8Array, text?: string}>}
 *   On Android `name` can be a document ID without an extension.
 */
export async function pickFile(
  {platform, fileSystem},
  {mimeTypes = ['*/*'], maxByteCount, isText = false},
) {
  const {canceled, result: file} = await fileSystem.File.pickFileAsync({
    mimeTypes,
  });
  if (canceled) {
    return {outcome: 'cancelled'};
  }
  try {
    const {name, size} = file;
    if (size > maxByteCount) {
      return {outcome: 'fileTooLarge', name};
    }
    return isText
      ? {outcome: 'picked', name, text: await file.text()}
      : {outcome: 'picked', name, bytes: await file.bytes()};
  } finally {
    // iOS returns a copy. On Android the file is the user's original.
    if (platform === 'ios') {
      file.delete();
    }
  }
}
