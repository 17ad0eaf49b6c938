import { Avatar } from './Avatar';

export function ContactAvatar({ conversation: { contact, channel }, size }) {
  return (
    <Avatar name={contact.displayName || contact.handle} channelKind={channel.kind} size={size} />
  );
}
