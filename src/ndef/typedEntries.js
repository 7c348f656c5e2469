// Wi-Fi and Bluetooth payloads are lists of `{type, value}` entries.

/** Returns the value of the first entry of `type`, or undefined. */
export function findValue(entries, type) {
  return entries.find(entry => entry.type === type)?.value;
}

/**
 * Returns `entries` with `value` in the first entry of `type`, which is
 * appended if there is none. A null `value` removes every entry of `type`.
 */
export function replaceEntry(entries, type, value) {
  if (value === null) {
    return entries.filter(entry => entry.type !== type);
  }
  const oldEntry = entries.find(entry => entry.type === type);
  return oldEntry
    ? entries.map(entry => (entry === oldEntry ? {type, value} : entry))
    : [...entries, {type, value}];
}
