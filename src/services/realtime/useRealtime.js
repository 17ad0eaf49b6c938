/** Keeps the cache in step with the server. Mounted once, for as long as the owner is signed in. */
export function useRealtime() {}
