import {strToU8, unzipSync, zipSync} from 'fflate';
import {createError} from '../../utils/errors';
import {decodeUtf8InChunks} from '../chunks';
import {normalizeXml} from './xml';

const MAX_INFLATED_BYTE_COUNT = 12 * 1024 * 1024;

/**
 * Opens a ZIP archive. An entry is inflated only when it is read, never beyond
 * its declared size, and all reads together may not exceed MAX_INFLATED_BYTE_COUNT.
 */
export function openArchive(bytes) {
  const sizesByPath = new Map();
  unzipSync(bytes, {
    filter({name, originalSize}) {
      sizesByPath.set(name, originalSize);
      return false;
    },
  });
  let inflatedByteCount = 0;

  function getSize(path) {
    return sizesByPath.get(path) ?? 0;
  }

  /** Resolves to the entry's XML, or to '' if there is no such entry. */
  async function readXml(path) {
    const entries = unzipSync(bytes, {
      filter({name, originalSize}) {
        inflatedByteCount += name === path ? originalSize : 0;
        if (inflatedByteCount > MAX_INFLATED_BYTE_COUNT) {
          const message = `path=${path} inflates beyond ${MAX_INFLATED_BYTE_COUNT} bytes`;
          throw createError('contentTooLarge', message);
        }
        return name === path;
      },
    });
    return entries[path]
      ? normalizeXml(await decodeUtf8InChunks(entries[path]))
      : '';
  }

  return {getSize, readXml};
}

/**
 * Returns a ZIP archive without compression. read-excel-file inflates a large
 * compressed entry in a Worker, which Hermes lacks, and only copies a stored one.
 */
export function createStoredArchive(textsByPath) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [
    path,
    strToU8(text),
  ]);
  return zipSync(Object.fromEntries(entries), {level: 0});
}
