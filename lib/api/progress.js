import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { getCalendars } from 'expo-localization'
import { useSessionContext } from '../session/SessionContext'
import { cursorPagination } from './queryClient'
import { queryKeys } from './queryKeys'

const flattenPages = ({ pages }) => pages.flatMap(page => page.items)

export function useProgress (profileId) {
  const { api } = useSessionContext()
  return useQuery({
    queryKey: queryKeys.progress(profileId),
    queryFn: () => api.get('/profiles/{profile_id}/progress', {
      path: { profile_id: profileId },
      query: { timeZone: getCalendars()[0].timeZone }
    }),
    staleTime: 0
  })
}

export function useLevelChanges (profileId) {
  const { api } = useSessionContext()
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.levelChanges(profileId),
    queryFn: ({ pageParam }) => api.get('/profiles/{profile_id}/level-changes', { path: { profile_id: profileId }, query: { cursor: pageParam } }),
    select: flattenPages,
    staleTime: 0
  })
}
