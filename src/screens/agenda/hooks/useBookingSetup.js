import { useGetAvailabilityQuery, useListServicesQuery } from '../../../api/generated/endpoints';

// The server allows no more services than this, so one page holds them all.
const MAX_SERVICE_COUNT = 200;

export function useAllServicesQuery() {
  return useListServicesQuery({ limit: MAX_SERVICE_COUNT });
}

/** @returns {'services' | 'hours' | null} What the business lacks before anything can be booked. */
export function useMissingSetupStep() {
  const { data: services } = useAllServicesQuery();
  const { data: availability } = useGetAvailabilityQuery();

  if (services?.items.length === 0) {
    return 'services';
  }
  return availability?.items.length === 0 ? 'hours' : null;
}
