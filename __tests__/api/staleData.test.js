import { act, waitFor } from '@testing-library/react-native'
import { useGenerateNode, useProfiles, useStories, useStory, useStoryWrites } from '../../lib/api'
import { queryKeys } from '../../lib/api/queryKeys'
import { buildProfile, buildStory, buildStorySummary, createDeferred, renderHookWithProviders, replyError } from '../support'
import { buildNodeResponse, buildPath } from '../support/storyScreens'

const NOW = '2025-03-10T12:00:00Z'
const profile = buildProfile()
const story = buildStory({ profileId: profile.id, nodes: buildPath(4) })
const ids = { profileId: profile.id, storyId: story.id }

jest.useFakeTimers({ now: new Date(NOW) })

function useStoryData () {
  return {
    storyQuery: { ...useStory(story.id) },
    libraryQuery: { ...useStories(profile.id) },
    profiles: useProfiles().data,
    writes: useStoryWrites(),
    generateNode: useGenerateNode().mutateAsync
  }
}

async function renderStoryData (routes) {
  const view = await renderHookWithProviders(useStoryData, {
    routes: {
      'GET /profiles': { items: [profile] },
      'GET /stories/:id': story,
      'GET /profiles/:id/stories': { items: [story], nextCursor: null },
      ...routes
    }
  })
  await expectData(view.result, { storyQuery: { isSuccess: true, isFetching: false }, libraryQuery: { isSuccess: true } })
  return view
}

const expectData = (result, expected) => waitFor(() => expect(result.current).toMatchObject(expected))

test("an unsent position does not replace another device's later one", async () => {
  const { result, server } = await renderStoryData({ 'PUT /stories/:id/position': replyError(503, 'database_unavailable') })
  await act(() => result.current.writes.savePosition({ ...ids, nodeIndex: 1 }))
  server.setRoutes({ 'GET /stories/:id': { ...story, title: 'Refetched', currentNodeIndex: 3, lastReadAt: '2025-03-10T13:00:00Z' } })

  await act(() => result.current.storyQuery.refetch())

  await expectData(result, { storyQuery: { data: { title: 'Refetched', currentNodeIndex: 3 } } })
})

test("a position is not dated before the stored one when the device's clock is slow", async () => {
  const lastReadAt = '2025-03-10T13:00:00.123456Z'
  const { result, server } = await renderStoryData({ 'GET /stories/:id': { ...story, lastReadAt } })

  await act(() => result.current.writes.savePosition({ ...ids, nodeIndex: 2 }))

  await expectData(result, { storyQuery: { data: { currentNodeIndex: 2 } } })
  expect(server.getRequests('PUT /stories/:id/position')).toMatchObject([{ body: { nodeIndex: 2, readAt: lastReadAt } }])
})

test('an offline write does not stop a stale story from being refetched when it opens', async () => {
  const { result, rerender, session } = await renderHookWithProviders(storyId => useStory(storyId).data, {
    routes: { 'GET /stories/:id': { ...story, currentNodeIndex: 3 } }
  })
  session.queryClient.setQueryData(queryKeys.story(story.id), story, { updatedAt: 0 })
  await act(() => session.storyWrites.saveReadingSession({ ...ids, id: 'recovered', wordsRead: 90, activeSeconds: 60 }))

  rerender(story.id)

  await expectData(result, { currentNodeIndex: 3 })
})

test('a Library refetch that spans several pages does not show a story that was reported meanwhile', async () => {
  const olderSummary = buildStorySummary({ profileId: profile.id, nodeCount: 0 })
  let firstPage = { items: [story], nextCursor: 'next' }
  let secondPage = { items: [olderSummary], nextCursor: null }
  const { result } = await renderStoryData({
    'GET /profiles/:id/stories': ({ query }) => query.cursor ? secondPage : firstPage,
    'POST /stories/:id/report': () => { firstPage = { ...firstPage, items: [] } }
  })
  await act(() => result.current.libraryQuery.fetchNextPage())
  const slowReply = createDeferred()
  secondPage = slowReply.promise
  await act(async () => { result.current.libraryQuery.refetch() })
  await expectData(result, { libraryQuery: { isFetching: true } })

  await act(() => result.current.writes.reportStory(ids))
  await act(async () => slowReply.resolve({ items: [{ ...olderSummary, title: 'Refetched' }], nextCursor: null }))

  await expectData(result, { libraryQuery: { isFetching: false, data: [{ title: 'Refetched' }] } })
})

test("a story's first node updates the profile's story count", async () => {
  const { result, server } = await renderStoryData({
    'GET /stories/:id': buildStory({ ...story, nodes: [], nodeCount: 0 }),
    'POST /stories/:id/nodes': buildNodeResponse()
  })
  server.setRoutes({ 'GET /profiles': { items: [{ ...profile, storyCount: 1 }] } })

  await act(() => result.current.generateNode({ storyId: story.id, index: 0 }))

  await expectData(result, { profiles: [{ storyCount: 1 }] })
})
