import { MutationCache, QueryClient } from '@tanstack/react-query'
import { isPaymentRequiredError } from './errors'
import { queryKeys } from './queryKeys'

const STALE_TIME_MS = 30_000

/** Marks each of `keys` as stale and refetches the queries in use. */
export function invalidateKeys (queryClient, ...keys) {
  keys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }))
}

/** Updates cached data from a mutation's response. A read that began before the mutation must not overwrite it. */
export async function updateQueryData (queryClient, queryKey, update) {
  await queryClient.cancelQueries({ queryKey })
  const data = queryClient.setQueryData(queryKey, update)
  // There was nothing to update, so the cancelled first read has to run again.
  if (data === undefined) invalidateKeys(queryClient, queryKey)
  return data
}

export function createQueryClient () {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Requests fail instead of pausing offline, so that screens can say so. The persistent cache does the eviction.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always' }
    },
    mutationCache: new MutationCache({
      onError (error) {
        if (isPaymentRequiredError(error)) invalidateKeys(queryClient, queryKeys.entitlement, queryKeys.profiles)
      }
    })
  })
  return queryClient
}

/** Options for `useInfiniteQuery` over a route that returns `{ items, nextCursor }`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor
}
