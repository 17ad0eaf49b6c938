import { api } from '../../../api/generated/endpoints';
import { useServices } from '../../../services/ServicesContext';
import { listCategories } from '../categories';

// As a query, the permission is shared by all screens and read again on return from Settings.
const { useGetNotificationPermissionQuery } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    getNotificationPermission: build.query({
      queryFn: async (_argument, { extra: { notifications } }) => ({
        data: await notifications.getPermission(),
      }),
    }),
  }),
});

/** `permission` is 'granted', 'askable' or 'denied', or undefined until it has been read. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: permission, refetch } = useGetNotificationPermissionQuery();

  async function requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await notifications.createChannels(listCategories());
    await notifications.requestPermission();
    refetch();
  }

  return { permission, requestPermission };
}
