import { useInfiniteQuery } from '@tanstack/react-query'
import { useSessionContext } from '../session/SessionContext'
import { cursorPagination } from './queryClient'
import { queryKeys } from './queryKeys'
import { getStoryQuery } from './stories'
import { applyWrites } from './storyWrites'

const MAX_PREFETCHED_STORIES = 3

const getSortTime = story => Date.parse(story.completedAt ?? story.lastReadAt ?? story.createdAt)

/** The server's order, repeated here because offline writes change it: unfinished first, then the most recent. */
function compareLibraryOrder (first, second) {
  return Number(Boolean(first.completedAt)) - Number(Boolean(second.completedAt)) || getSortTime(second) - getSortTime(first)
}

/** A story that moves between two page requests appears in both; the later page is the newer. */
function flattenUniqueStories ({ pages }) {
  return [...new Map(pages.flatMap(page => page.items).map(story => [story.id, story])).values()]
}

const SELECTORS = {
  library: data => flattenUniqueStories(data).filter(story => !story.reportedAt).sort(compareLibraryOrder),
  reported: flattenUniqueStories
}

/** Loads the stories that a reader is likely to open next, and refreshes cached ones that another device changed. */
function prefetchStories (session, summaries) {
  summaries.forEach((summary, index) => {
    const cached = session.queryClient.getQueryData(queryKeys.story(summary.id))
    const shouldFetch = cached
      ? ['nodeCount', 'currentNodeIndex', 'status'].some(field => cached[field] !== summary[field])
      : index < MAX_PREFETCHED_STORIES && !summary.completedAt && summary.nodeCount > 0
    if (shouldFetch) session.queryClient.prefetchQuery({ ...getStoryQuery(session, summary.id), staleTime: 0 })
  })
}

async function fetchStoryPage (session, { profileId, scope, cursor }) {
  const { data, pendingEntries } = await session.outbox.readWithPendingEntries(
    () => session.api.get('/profiles/{profile_id}/stories', { path: { profile_id: profileId }, query: { scope, cursor } })
  )
  const items = data.items.map(summary => applyWrites(summary, pendingEntries))
  if (scope === 'library' && !cursor) prefetchStories(session, items)
  return { ...data, items }
}

/**
 * An infinite query whose `data` is a flat list of story summaries.
 *
 * @param {'library' | 'reported'} scope
 * @param {{ subscribed?: boolean }} [options] While `subscribed` is false, the query neither renders nor refetches.
 */
export function useStories (profileId, scope = 'library', { subscribed = true } = {}) {
  const session = useSessionContext()
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.stories(profileId, scope),
    queryFn: ({ pageParam }) => fetchStoryPage(session, { profileId, scope, cursor: pageParam }),
    select: SELECTORS[scope],
    staleTime: 0,
    subscribed
  })
}
