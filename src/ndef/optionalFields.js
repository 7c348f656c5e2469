/** Returns `fields` without the empty ones, which record data omits. */
export function omitEmptyFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value),
  );
}
