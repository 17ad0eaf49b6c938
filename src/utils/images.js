/**
 * Returns the expo-image source of a signed `url`, or null without one. The signature in its query
 * changes daily, so a cache that is keyed by the whole URL would download the file again.
 */
export function buildImageSource(url) {
  return url ? { uri: url, cacheKey: url.split('?')[0] } : null;
}
