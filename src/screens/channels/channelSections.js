const PROVIDER_IDS_BY_SECTION = {
  social: ['whatsapp', 'instagram', 'messenger', 'tiktok', 'telegram'],
  website: ['website'],
  marketplace: ['mercado_libre', 'ebay', 'trendyol', 'other_marketplace'],
};

/** A provider has one entry for each account in use, or else one entry that offers to connect. */
function listProviderEntries(provider, channels) {
  const providerChannels = channels.filter((channel) => channel.provider === provider.provider);
  const activeChannels = providerChannels.filter((channel) => channel.status !== 'disconnected');
  if (activeChannels.length === 0) {
    return [{ key: provider.provider, provider, channel: providerChannels.at(-1) }];
  }
  const hasOtherAccounts = activeChannels.length > 1;
  return activeChannels.map((channel) => ({
    key: channel.id,
    provider,
    channel,
    hasOtherAccounts,
  }));
}

export function buildChannelSections(providersById, channels) {
  return Object.entries(PROVIDER_IDS_BY_SECTION).map(([name, providerIds]) => ({
    name,
    entries: providerIds
      .filter((providerId) => providerId in providersById)
      .flatMap((providerId) => listProviderEntries(providersById[providerId], channels)),
  }));
}
