import { act, waitFor } from '@testing-library/react-native'
import { useCreateStory, useGenerateNode, useStories, useStory, useStoryWrites, useUnreportStory, useUnsentRequestCount } from '../../lib/api'
import { buildNode, buildProfile, buildQuiz, buildStory, buildStorySummary, createDeferred, renderHookWithProviders, replyError } from '../support'

const profile = buildProfile()
const story = buildStory({ profileId: profile.id, quiz: buildQuiz() })
const newerSummary = buildStorySummary({ profileId: profile.id, nodeCount: 0, lastReadAt: '2025-03-05T09:00:00Z' })
const ids = { profileId: profile.id, storyId: story.id }
const readingSession = { id: 'session-1', startedAt: story.createdAt, endedAt: story.createdAt, wordsRead: 150, activeSeconds: 90, listenedWordCount: 0 }
const nodeRequest = { storyId: story.id, index: 1, choiceId: 'b' }
const nextNode = buildNode({ index: 1, text: 'Up she went.' })
const nodeResponse = { ...nextNode, storyTitle: story.title, practiceWords: [] }

function useStoryData () {
  const storyQuery = useStory(story.id)
  const libraryQuery = useStories(profile.id)
  return {
    story: storyQuery.data,
    library: libraryQuery.data,
    isFetching: storyQuery.isFetching || libraryQuery.isFetching,
    refetch: () => Promise.all([storyQuery.refetch(), libraryQuery.refetch()]),
    writes: useStoryWrites(),
    unsentCount: useUnsentRequestCount(),
    generateNode: useGenerateNode().mutateAsync,
    createStory: useCreateStory(profile.id).mutateAsync,
    unreportStory: useUnreportStory().mutateAsync
  }
}

async function renderStoryData (routes) {
  const view = await renderHookWithProviders(useStoryData, {
    routes: { 'GET /stories/:id': story, 'GET /profiles/:id/stories': { items: [newerSummary, story], nextCursor: null }, ...routes }
  })
  await waitFor(() => expect(view.result.current).toMatchObject({ story, isFetching: false }))
  return view
}

const expectData = (result, expected) => waitFor(() => expect(result.current).toMatchObject(expected))
const getWrites = server => server.requests.filter(({ method }) => method !== 'GET').map(({ method, pathname }) => `${method} ${pathname}`)

async function finishStory ({ writes }) {
  await writes.savePosition({ ...ids, nodeIndex: 0 })
  await writes.saveReadingSession({ ...ids, ...readingSession })
  await writes.saveQuizAnswers({ ...ids, answers: [0] })
  await writes.saveQuizAnswers({ ...ids, answers: [0, 1, 0] })
  await writes.completeStory(ids)
}

describe('offline writes', () => {
  test('update the story and the Library at once', async () => {
    const { result, server } = await renderStoryData()
    await act(() => server.setOnline(false))

    await act(() => finishStory(result.current))

    await expectData(result, {
      story: { status: 'completed', quiz: { answers: [0, 1, 0], score: 2 }, sessions: [{ id: 'session-1', wordsRead: 150 }] },
      library: [{ id: newerSummary.id }, { id: story.id, status: 'completed', quizScore: 2 }],
      unsentCount: 4
    })
  })

  test('arrive once and in order when the network returns', async () => {
    const { result, server } = await renderStoryData()
    await act(() => server.setOnline(false))
    await act(() => finishStory(result.current))

    await act(() => server.setOnline(true))

    await expectData(result, { unsentCount: 0, isFetching: false })
    expect(getWrites(server)).toEqual([
      `PUT /stories/${story.id}/position`,
      'PUT /reading-sessions/session-1',
      `PUT /stories/${story.id}/quiz/answers`,
      `POST /stories/${story.id}/completion`
    ])
  })

  test('a saved position moves the story to the front of the Library', async () => {
    const { result } = await renderStoryData()
    await act(() => result.current.writes.savePosition({ ...ids, nodeIndex: 0 }))
    await expectData(result, { library: [{ id: story.id }, { id: newerSummary.id }] })
  })

  test('a refetch does not undo an unsent write', async () => {
    const { result, session } = await renderStoryData({ 'POST /stories/:id/report': replyError(503, 'database_unavailable') })
    await act(() => result.current.writes.reportStory(ids))

    await act(() => result.current.refetch())

    expect(session.queryClient.getQueryData(['story', story.id]).reportedAt).not.toBeNull()
    await expectData(result, { library: [{ id: newerSummary.id }] })
  })

  test('a slow refetch does not undo a write that was sent meanwhile', async () => {
    const { result, server } = await renderStoryData()
    const staleReply = createDeferred()
    server.setRoutes({ 'GET /stories/:id': () => staleReply.promise })
    await act(async () => { result.current.refetch() })
    await act(() => result.current.writes.saveQuizAnswers({ ...ids, answers: [2] }))
    await expectData(result, { unsentCount: 0 })

    staleReply.resolve({ ...story, title: 'Refetched' })

    await expectData(result, { story: { title: 'Refetched', quiz: { answers: [2] } } })
  })

  test("a refused write is replaced by the server's state", async () => {
    const { result } = await renderStoryData({ 'POST /stories/:id/completion': replyError(409, 'story_not_finished') })
    await act(() => result.current.writes.completeStory(ids))
    await expectData(result, { unsentCount: 0, isFetching: false, story: { status: 'in_progress' } })
  })

  test('restoring a story discards its unsent report', async () => {
    const { result } = await renderStoryData({ 'POST /stories/:id/report': replyError(500, 'internal_error'), 'DELETE /stories/:id/report': undefined })
    await act(() => result.current.writes.reportStory(ids))

    await act(() => result.current.unreportStory(story.id))

    await expectData(result, { unsentCount: 0, story: { reportedAt: null }, library: [{ id: newerSummary.id }, { id: story.id }] })
  })
})

describe('useGenerateNode', () => {
  test('adds the node and the choice from the response, with no refetch', async () => {
    const { result, server } = await renderStoryData({ 'POST /stories/:id/nodes': nodeResponse })
    const readCount = server.getRequests('GET /stories/:id').length

    await act(() => result.current.generateNode(nodeRequest))

    await expectData(result, { story: { nodes: [{ chosenChoiceId: 'b' }, nextNode] }, library: [{}, { nodeCount: 2 }] })
    expect(server.getRequests('GET /stories/:id')).toHaveLength(readCount)
  })

  test('a refetch that began earlier does not remove the node', async () => {
    const { result, server, session } = await renderStoryData({ 'POST /stories/:id/nodes': nodeResponse })
    const staleReply = createDeferred()
    server.setRoutes({ 'GET /stories/:id': () => staleReply.promise })
    await act(async () => { result.current.refetch() })

    await act(() => result.current.generateNode(nodeRequest))
    await act(async () => staleReply.resolve(story))

    await expectData(result, { isFetching: false })
    expect(session.queryClient.getQueryData(['story', story.id]).nodes).toHaveLength(2)
  })

  test('resolves with the stored path after a conflict', async () => {
    const { result, server } = await renderStoryData({ 'POST /stories/:id/nodes': replyError(409, 'choice_conflict') })
    const storedStory = { ...story, nodes: [{ ...story.nodes[0], chosenChoiceId: 'a' }, nextNode] }
    server.setRoutes({ 'GET /stories/:id': storedStory })

    await act(async () => expect(await result.current.generateNode(nodeRequest)).toEqual(storedStory))

    await expectData(result, { story: storedStory })
  })

  test('rejects offline and keeps the story', async () => {
    const { result, server } = await renderStoryData()
    await act(() => server.setOnline(false))

    await act(() => expect(result.current.generateNode(nodeRequest)).rejects.toMatchObject({ code: 'offline' }))

    expect(result.current.story).toEqual(story)
  })
})

test('a new story appears in the Library without a refetch', async () => {
  const created = buildStory({ profileId: profile.id, nodes: [], lastReadAt: '2025-04-01T09:00:00Z' })
  const { result } = await renderStoryData({ 'POST /profiles/:id/stories': created })

  await act(() => result.current.createStory({ theme: 'space', lengthNodes: 5 }))

  await expectData(result, { library: [{ id: created.id }, { id: newerSummary.id }, { id: story.id }] })
})

test('the Library caches an unfinished story before it is opened', async () => {
  const { session } = await renderHookWithProviders(() => useStories(profile.id), {
    routes: { 'GET /stories/:id': story, 'GET /profiles/:id/stories': { items: [story], nextCursor: null } }
  })
  await waitFor(() => expect(session.queryClient.getQueryData(['story', story.id])).toEqual(story))
})
