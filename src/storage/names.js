import {createError} from '../utils/errors';
import {countCharacters} from '../utils/text';

export const MAX_NAME_LENGTH = 40;

/** Returns `name` trimmed and without NUL, at which SQLite's bindings cut text. */
export function normalizeName(name) {
  return name.replaceAll('\0', ' ').trim();
}

export function isValidName(name) {
  const length = countCharacters(normalizeName(name));
  return length >= 1 && length <= MAX_NAME_LENGTH;
}

/** Returns the name to store, or throws `invalidName`. */
export function parseName(name) {
  if (!isValidName(name)) {
    throw createError(
      'invalidName',
      `name must have 1 to ${MAX_NAME_LENGTH} code points after trimming`,
    );
  }
  return normalizeName(name);
}

/** Returns `text` without differences of case, width and surrounding spaces. */
export function getSearchText(text) {
  return normalizeName(text).normalize('NFKC').toLowerCase();
}
