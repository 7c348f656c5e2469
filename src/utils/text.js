/** Returns the number of Unicode code points, so that an emoji counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns `text` cut to `maxLength` code points, ending in an ellipsis if cut. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
}
