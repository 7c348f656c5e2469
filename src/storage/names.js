import {getMainRecord, getRecordTitle} from '../constants/recordKinds';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../constants/savedTagLimits';
import {createError} from '../utils/errors';
import {countCharacters, normalizeText} from '../utils/text';

/** The rule for the name of a saved tag and of a group. */
export function isValidName(name) {
  const length = countCharacters(normalizeText(name));
  return length >= 1 && length <= MAX_NAME_LENGTH;
}

export function isValidNote(note) {
  return countCharacters(normalizeText(note)) <= MAX_NOTE_LENGTH;
}

/** Returns the name to store, or throws `invalidName`. */
export function parseName(name) {
  if (!isValidName(name)) {
    throw createError(
      'invalidName',
      `name must have 1 to ${MAX_NAME_LENGTH} code points after trimming`,
    );
  }
  return normalizeText(name);
}

/** Returns the note to store, or throws `invalidNote`. */
export function parseNote(note) {
  if (!isValidNote(note)) {
    throw createError(
      'invalidNote',
      `note must have at most ${MAX_NOTE_LENGTH} code points after trimming`,
    );
  }
  return normalizeText(note);
}

/** Returns the name of a saved tag with `records` until the user types one. */
export function getDefaultTagName(records) {
  const record = getMainRecord(records);
  return record ? getRecordTitle(record, MAX_NAME_LENGTH) : '空白标签';
}

/** Returns `{name, isNameTyped}`. A blank `typedName` gives the default name. */
export function resolveName(typedName, records) {
  const isNameTyped = normalizeText(typedName ?? '') !== '';
  const name = isNameTyped ? parseName(typedName) : getDefaultTagName(records);
  return {name, isNameTyped};
}
