/** @typedef {import('../storage/savedTagRows').SavedTag} SavedTag */

/**
 * The app's one error type. An error without a `code` is a programming error.
 * The fields are read-only: to add context, throw a new error with a `cause`.
 *
 * @property {string} code What happened. docs/sessions.md, docs/data.md and docs/tables.md list the values.
 * @property {unknown} [cause] The error that led to this one.
 * @property {string} [reason] Narrows `code`, such as why a tag is `incompatible`.
 * @property {import('../nfc/tagState').TagState} [tagState] What is known of the tag.
 * @property {boolean} [isRestored] After a failed change: whether the tag read back as it was before.
 * @property {number} [requiredByteCount] For `capacity`: the size of the message on the tag.
 * @property {number} [availableByteCount] For `capacity`: the most that a write may use.
 * @property {number} [capacityBytes] For `capacity`: the chip's user memory.
 * @property {{isAboutContent?: boolean, savedTag?: SavedTag}} [question] For `answerRequired`: what a batch has to ask.
 * @property {SavedTag} [savedTag] For `contentChanged` and `alreadySaved`: the entry that has the tag's UID.
 * @property {number} [tagIndex] For `damagedFile`: the index of the invalid backup entry.
 * @property {number} [rowNumber] For `unclosedQuote`: the table row, from 1.
 * @property {string[]} [sheetNames] For an error in a workbook: its sheets with data.
 */
export class AppError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'AppError';
    for (const [name, value] of Object.entries({...details, code})) {
      Object.defineProperty(this, name, {value, enumerable: true});
    }
  }
}

/** Returns an AppError. `details` holds its other fields. */
export function createError(code, message, details) {
  return new AppError(code, message, details);
}

/** For a call whose failure changes nothing for the user, such as a release. */
export function ignoreError() {}
