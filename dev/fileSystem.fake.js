import {Buffer} from 'buffer';

const CACHE_URI = 'file:///cache/';
const IOS_INBOX_URI = 'file:///tmp/Inbox/';
const ANDROID_DOCUMENTS_URI = 'content://documents/';

const filesByDevice = new WeakMap();

/** Returns the files of `device`, as a map from URI to `{bytes, size?, lastModified}`. */
export function getDeviceFiles(device) {
  if (!filesByDevice.has(device)) {
    filesByDevice.set(device, new Map());
  }
  return filesByDevice.get(device);
}

/**
 * Returns an in-memory stand-in for expo-file-system. The picker returns the
 * pickedFile setting, `{name, text | bytes, size?}`, and cancels without one.
 * On iOS it makes a copy in the app's sandbox. On Android it returns the user's
 * original, and deleting that clears the setting.
 */
export function createFileSystem(device) {
  const files = getDeviceFiles(device);

  function getEntry(uri) {
    if (!files.has(uri)) {
      throw new Error(`File uri=${uri} does not exist.`);
    }
    return files.get(uri);
  }

  class File {
    static async pickFileAsync() {
      const {pickedFile, platform} = device.settings;
      if (!pickedFile) {
        return {result: null, canceled: true};
      }
      const {name, text, bytes, size} = pickedFile;
      const directoryUri =
        platform === 'ios' ? IOS_INBOX_URI : ANDROID_DOCUMENTS_URI;
      const file = new File(directoryUri, name);
      files.set(file.uri, {bytes: Buffer.from(bytes ?? text), size});
      return {result: file, canceled: false};
    }

    constructor(...segments) {
      this.uri = segments.map(segment => segment.uri ?? segment).join('');
    }

    get name() {
      return this.uri.split('/').pop();
    }

    get extension() {
      return /\.[^.]*$/.exec(this.name)?.[0] ?? '';
    }

    get exists() {
      return files.has(this.uri);
    }

    get size() {
      const entry = files.get(this.uri);
      return entry?.size ?? entry?.bytes.length ?? 0;
    }

    get lastModified() {
      return files.get(this.uri)?.lastModified ?? null;
    }

    async bytes() {
      return new Uint8Array(getEntry(this.uri).bytes);
    }

    async text() {
      return getEntry(this.uri).bytes.toString();
    }

    write(content) {
      files.set(this.uri, {
        bytes: Buffer.from(content),
        lastModified: Date.now(),
      });
    }

    async move(destination) {
      if (destination.exists) {
        throw new Error(`File uri=${destination.uri} already exists.`);
      }
      files.set(destination.uri, getEntry(this.uri));
      files.delete(this.uri);
      this.uri = destination.uri;
    }

    delete() {
      getEntry(this.uri);
      files.delete(this.uri);
      if (this.uri.startsWith(ANDROID_DOCUMENTS_URI)) {
        device.updateSettings({pickedFile: null});
      }
    }
  }

  function createDirectory(uri) {
    function list() {
      const childPaths = [...files.keys()]
        .filter(fileUri => fileUri.startsWith(uri))
        .map(fileUri => /^[^/]*\/?/.exec(fileUri.slice(uri.length))[0]);
      return [...new Set(childPaths)].map(path =>
        path.endsWith('/') ? createDirectory(uri + path) : new File(uri, path),
      );
    }
    return {uri, name: uri.split('/').at(-2), list};
  }

  return {File, Paths: {cache: createDirectory(CACHE_URI)}};
}
