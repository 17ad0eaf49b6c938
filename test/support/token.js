const SECONDS_PER_DAY = 86_400;

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Creates an unsigned JWT. The app reads only its expiry and user id. */
export function createToken({ subject = 'user-1', lifetimeSeconds = SECONDS_PER_DAY } = {}) {
  const claims = { uid: subject, exp: Math.floor(Date.now() / 1000) + lifetimeSeconds };
  return `${encodeSegment({ alg: 'none' })}.${encodeSegment(claims)}.`;
}
