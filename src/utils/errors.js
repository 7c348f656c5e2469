/** Returns an Error that carries a machine-readable `code` and `details`. */
export function createError(code, message, details = {}) {
  return Object.assign(new Error(message), details, {code});
}
