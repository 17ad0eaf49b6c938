import { useGetAlertSummaryQuery } from '../../../api/generated/endpoints';

/** Returns undefined until the count has loaded. */
export function useUnseenAlertCount() {
  const { unseenCount } = useGetAlertSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ unseenCount: data?.unseenCount }),
  });
  return unseenCount;
}
