import { ChannelIcon } from '../display/ChannelIcon';

const CHANNEL_KINDS = [
  'whatsapp',
  'instagram',
  'messenger',
  'tiktok',
  'telegram',
  'website',
  'marketplace',
];

/** Returns the options of a <SelectSheet> for choosing a channel kind. */
export function listChannelKindOptions(t) {
  return CHANNEL_KINDS.map((kind) => ({
    value: kind,
    label: t(`common:channelKinds.${kind}`),
    leading: <ChannelIcon kind={kind} size={32} />,
  }));
}
