import { getContactName } from '../../utils/labels';

/** The server stores a handle without its "@". */
export function formatIdentifier(identifier) {
  return identifier && (/^\+?\d+$/.test(identifier) ? identifier : `@${identifier}`);
}

export function getEntryName({ displayName, identifier, channelKind }) {
  const contact = { displayName: displayName || formatIdentifier(identifier) };
  return getContactName({ contact, channel: { kind: channelKind } });
}
