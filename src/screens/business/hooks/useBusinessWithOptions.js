import { useGetBusinessQuery, useGetLocaleOptionsQuery } from '../../../api/generated/endpoints';

/** Loads the business and the lists of languages, time zones and currencies as one resource. */
export function useBusinessWithOptions() {
  const businessQuery = useGetBusinessQuery();
  const optionsQuery = useGetLocaleOptionsQuery(undefined, { refetchOnFocus: false });
  const isLoaded = Boolean(businessQuery.data && optionsQuery.data);

  return {
    business: businessQuery.data,
    localeOptions: optionsQuery.data,
    isLoaded,
    error: isLoaded ? undefined : (businessQuery.error ?? optionsQuery.error),
    refetch: () => Promise.all([businessQuery.refetch(), optionsQuery.refetch()]),
  };
}
