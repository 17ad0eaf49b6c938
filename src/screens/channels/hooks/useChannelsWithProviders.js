import { combineQueries } from '../../../api/combineQueries';
import { useListChannelsQuery, useListProvidersQuery } from '../../../api/generated/endpoints';

// The bubble needs no provider account, so the server does not list it.
const WEBSITE_PROVIDER = {
  provider: 'website',
  kind: 'website',
  isConfigured: true,
  connectionFields: [],
  authorizesInProviderApp: false,
};

/** Loads the business's channels and the connectable providers as one resource. */
export function useChannelsWithProviders() {
  const channelsQuery = useListChannelsQuery();
  const providersQuery = useListProvidersQuery();
  const providers = [WEBSITE_PROVIDER, ...(providersQuery.data?.items ?? [])];

  return {
    channels: channelsQuery.data?.items ?? [],
    providersById: Object.fromEntries(providers.map((provider) => [provider.provider, provider])),
    ...combineQueries([channelsQuery, providersQuery]),
  };
}
