import {Buffer} from 'buffer';

const CACHE_URI = 'file:///cache/';
const PICKER_URI = 'file:///picker/';

// Stand-ins for one device share its files, as maps from URI to {text, size}.
const filesByDevice = new WeakMap();

/**
 * Returns an in-memory stand-in for expo-file-system. The picker returns the
 * pickedFile setting, `{name, text, size?}`, and cancels without one.
 */
export function createFileSystem(device) {
  const files = filesByDevice.get(device) ?? new Map();
  filesByDevice.set(device, files);

  function getEntry(uri) {
    if (!files.has(uri)) {
      throw new Error(`File ${uri} does not exist.`);
    }
    return files.get(uri);
  }

  class File {
    static async pickFileAsync() {
      const {pickedFile} = device.settings;
      if (!pickedFile) {
        return {result: null, canceled: true};
      }
      const file = new File(PICKER_URI, pickedFile.name);
      files.set(file.uri, pickedFile);
      return {result: file, canceled: false};
    }

    constructor(...segments) {
      this.uri = segments.map(segment => segment.uri ?? segment).join('');
      this.name = this.uri.split('/').pop();
    }

    get size() {
      const {text = '', size} = files.get(this.uri) ?? {};
      return size ?? Buffer.byteLength(text);
    }

    async text() {
      return getEntry(this.uri).text;
    }

    write(text) {
      files.set(this.uri, {text});
    }

    delete() {
      getEntry(this.uri);
      files.delete(this.uri);
    }
  }

  const cache = {
    uri: CACHE_URI,
    list: () =>
      [...files.keys()]
        .filter(uri => uri.startsWith(CACHE_URI))
        .map(uri => new File(uri)),
  };
  return {File, Paths: {cache}};
}
