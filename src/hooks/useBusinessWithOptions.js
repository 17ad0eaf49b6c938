import { combineQueries } from '../api/combineQueries';
import { useGetBusinessQuery, useGetLocaleOptionsQuery } from '../api/generated/endpoints';

/** Loads the business and the lists of languages, time zones and currencies as one resource. */
export function useBusinessWithOptions() {
  const businessQuery = useGetBusinessQuery();
  const optionsQuery = useGetLocaleOptionsQuery(undefined, { refetchOnFocus: false });

  return {
    business: businessQuery.data,
    localeOptions: optionsQuery.data,
    ...combineQueries([businessQuery, optionsQuery]),
  };
}
