const SECONDS_PER_MINUTE = 60;

/** "0:07", "12:30". */
export function formatPlaybackTime(seconds) {
  const wholeSeconds = Math.round(seconds);
  const minutes = Math.floor(wholeSeconds / SECONDS_PER_MINUTE);
  return `${minutes}:${String(wholeSeconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}
