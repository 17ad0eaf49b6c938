const TAG_SEPARATOR = /[,;،，、\n]/;

/** Appends the comma-separated tags in `text` to `tags`, skipping blanks and repeats. */
export function mergeTags(tags, text) {
  const tagsByKey = new Map();
  for (const tag of [...tags, ...text.split(TAG_SEPARATOR).map((part) => part.trim())]) {
    if (tag !== '' && !tagsByKey.has(tag.toLowerCase())) {
      tagsByKey.set(tag.toLowerCase(), tag);
    }
  }
  return [...tagsByKey.values()];
}
