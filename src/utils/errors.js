/** Returns an Error that carries a machine-readable `code` and `details`. */
export function createError(code, message, details = {}) {
  return Object.assign(new Error(message), details, {code});
}

/** For a call whose failure changes nothing for the user, such as a release. */
export function ignoreError() {}
