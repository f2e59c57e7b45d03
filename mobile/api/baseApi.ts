import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn, FetchArgs, FetchBaseQueryError } from '@reduxjs/toolkit/query/react';

const defaultTimeoutMs = 8_000;
const routeTimeoutMs = 4_000;
const routeEndpoints = ['getRoute', 'listRoutes'];

const fetchFromBackend: BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError> = (
  request,
  queryApi,
  options,
) => {
  const { services } = queryApi.extra as { services: { apiUrl: string } };
  const timeout = routeEndpoints.includes(queryApi.endpoint) ? routeTimeoutMs : defaultTimeoutMs;
  return fetchBaseQuery({ baseUrl: services.apiUrl, timeout })(request, queryApi, options);
};

/**
 * `generated.ts` adds the endpoints. `codegen.config.json` declares the four GET endpoints of a
 * search as mutations: their replies are cached in the store's own slices, and each caller must be
 * able to abort its request without aborting an identical one that another caller made.
 */
export const baseApi = createApi({
  baseQuery: fetchFromBackend,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
