import dayjs from 'dayjs';

const IMAGE_BASENAME = 'chengqian-qr';
const BACKUP_PREFIX = 'chengqian-backup-';

async function openShareSheet(share, options) {
  const {success} = await share.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

export async function shareImage({platform, viewShot, share}, viewRef) {
  // On Android a temporary file can land outside the share provider's paths.
  const url = await viewShot.captureRef(viewRef, {
    format: 'png',
    result: 'data-uri',
  });
  return openShareSheet(share, {
    url,
    type: 'image/png',
    // Android appends the extension itself.
    filename: platform === 'ios' ? `${IMAGE_BASENAME}.png` : IMAGE_BASENAME,
    useInternalStorage: true,
  });
}

export async function saveImage({viewShot, mediaLibrary}, viewRef) {
  const isWriteOnly = true;
  const {granted} = await mediaLibrary.requestPermissionsAsync(isWriteOnly);
  if (!granted) {
    return 'denied';
  }
  const fileUri = await viewShot.captureRef(viewRef, {
    format: 'png',
    result: 'tmpfile',
  });
  await mediaLibrary.saveToLibraryAsync(fileUri);
  return 'saved';
}

/**
 * Backups hold Wi-Fi passwords. Each is deleted by the next export or launch,
 * because on Android its own sheet resolves before the receiver has read it.
 */
export async function deleteExportedBackups({fileSystem}) {
  fileSystem.Paths.cache
    .list()
    .filter(entry => entry.name.startsWith(BACKUP_PREFIX))
    .forEach(entry => entry.delete());
}

export async function shareBackup({fileSystem, share}, text) {
  const {File, Paths} = fileSystem;
  await deleteExportedBackups({fileSystem});
  const filename = `${BACKUP_PREFIX}${dayjs().format('YYYY-MM-DD')}.json`;
  const file = new File(Paths.cache, filename);
  file.write(text);
  return openShareSheet(share, {url: file.uri, type: 'application/json'});
}

export async function pickBackup({fileSystem}, maxByteCount) {
  // No MIME filter: chat apps often store a forwarded JSON file as another type.
  const {canceled, result: file} = await fileSystem.File.pickFileAsync();
  if (canceled) {
    return {outcome: 'cancelled'};
  }
  if (file.size > maxByteCount) {
    return {outcome: 'fileTooLarge'};
  }
  return {outcome: 'picked', text: await file.text()};
}
