/** Counts code points, as the server does. `length` would count an emoji twice. */
export function countCharacters(text) {
  return [...text].length;
}

/** Spanish writes weekday and month names in lower case, except at the start of a label. */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Removes case and accents, so that "sao" matches "São". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns the first letters of the first and last words, or '' for a name with no letters. */
export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
