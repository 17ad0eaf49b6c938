/** A WhatsApp channel's `displayName` has two parts, "name · number". Other channels have one. */
export function splitDisplayName(displayName) {
  return displayName.split(' · ');
}
