/** Marks where a batch inserts each tag's own value into a draft. */
export const PLACEHOLDER = '{n}';

// Chinese keyboards type the full-width forms.
const PLACEHOLDER_PATTERN = /[{｛][nｎ][}｝]/;

/** Returns whether `value` is a string with a placeholder. */
export function containsPlaceholder(value) {
  return typeof value === 'string' && PLACEHOLDER_PATTERN.test(value);
}

/** Returns `text` with `replacement` at each placeholder. */
export function replacePlaceholder(text, replacement) {
  return text.split(PLACEHOLDER_PATTERN).join(replacement);
}

/** Returns whether a text field of any of `records` has a placeholder. */
export function hasPlaceholder(records) {
  return records.some(({data}) =>
    Object.values(data).some(containsPlaceholder),
  );
}
