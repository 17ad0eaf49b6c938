import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './baseQuery';

/** generated/endpoints.js injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
