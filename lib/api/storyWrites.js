import { invalidateKeys } from './queryClient'
import { queryKeys } from './queryKeys'
import { updateCachedStory } from './storyCache'

const isBefore = (timestamp, otherTimestamp) => Date.parse(timestamp) < Date.parse(otherTimestamp)
const getTimestamp = () => new Date().toISOString()

/** As on the server, the position with the latest reading time wins. */
function applyPosition (story, { nodeIndex, readAt }) {
  return isBefore(readAt, story.lastReadAt) ? story : { ...story, currentNodeIndex: nodeIndex, lastReadAt: readAt }
}

function applyQuizAnswers (story, { answers: newAnswers }) {
  if (!story.quiz) return story
  // As on the server, a stored answer never changes.
  const { questions, answers: storedAnswers } = story.quiz
  const answers = [...storedAnswers, ...newAnswers.slice(storedAnswers.length)]
  const score = answers.length < questions.length
    ? null
    : answers.filter((answer, index) => answer === questions[index].correctIndex).length
  return { ...story, quizScore: score, quiz: { ...story.quiz, answers, score } }
}

function applyReadingSession (story, { id, wordsRead, activeSeconds, listenedWordCount }) {
  if (!story.sessions) return story
  const otherSessions = story.sessions.filter(session => session.id !== id)
  return { ...story, sessions: [...otherSessions, { id, wordsRead, activeSeconds, listenedWordCount }] }
}

/**
 * The writes that work offline. `apply` is idempotent and predicts the server's result on a story or a summary.
 * `getStaleKeys` names the queries whose data only the server can derive from the write.
 */
const WRITE_TYPES = {
  position: {
    apply: applyPosition,
    send: (api, storyId, body) => api.put('/stories/{story_id}/position', { path: { story_id: storyId }, body }),
    getStaleKeys: () => []
  },
  readingSession: {
    apply: applyReadingSession,
    send: (api, storyId, { id, ...body }) => api.put('/reading-sessions/{session_id}', { path: { session_id: id }, body: { ...body, storyId } }),
    getStaleKeys: profileId => [queryKeys.progress(profileId)]
  },
  quizAnswers: {
    apply: applyQuizAnswers,
    send: (api, storyId, body) => api.put('/stories/{story_id}/quiz/answers', { path: { story_id: storyId }, body }),
    getStaleKeys: profileId => [queryKeys.progress(profileId)]
  },
  completion: {
    apply: (story, { completedAt }) => ({ ...story, status: 'completed', completedAt: story.completedAt ?? completedAt }),
    send: (api, storyId, body) => api.post('/stories/{story_id}/completion', { path: { story_id: storyId }, body }),
    getStaleKeys: profileId => [queryKeys.profiles, queryKeys.progress(profileId), queryKeys.levelChanges(profileId)]
  },
  report: {
    apply: (story, { reportedAt }) => ({ ...story, reportedAt: story.reportedAt ?? reportedAt }),
    send: (api, storyId) => api.post('/stories/{story_id}/report', { path: { story_id: storyId } }),
    getStaleKeys: profileId => [queryKeys.profiles, queryKeys.stories(profileId, 'reported')]
  }
}

export function sendWrite (api, { type, storyId, payload }) {
  return WRITE_TYPES[type].send(api, storyId, payload)
}

/** Refetches what a sent write changed on the server, or what a refused write changed in the cache. */
export function invalidateAfterWrite (queryClient, { type, profileId, storyId }, { isRefused }) {
  const staleKeys = isRefused ? [queryKeys.story(storyId), queryKeys.stories(profileId)] : WRITE_TYPES[type].getStaleKeys(profileId)
  invalidateKeys(queryClient, ...staleKeys)
}

/** Returns `story`, or a summary, with its outbox entries applied. */
export function applyWrites (story, entries) {
  return entries
    .filter(entry => entry.storyId === story.id)
    .reduce((result, { type, payload }) => WRITE_TYPES[type].apply(result, payload), story)
}

/** Each function updates the cache synchronously, and resolves once the write is in the outbox on the device. */
export function createStoryWrites ({ queryClient, outbox }) {
  function enqueueWrite (type, { profileId, storyId }, payload) {
    const entry = { key: `${type}/${payload.id ?? storyId}`, type, profileId, storyId, payload }
    updateCachedStory(queryClient, entry, story => applyWrites(story, [entry]))
    return outbox.enqueue(entry)
  }
  const getCachedStory = ({ storyId }) => queryClient.getQueryData(queryKeys.story(storyId))

  return {
    savePosition ({ nodeIndex, ...ids }) {
      // A slow device clock must not date this position before the one that it replaces.
      const lastReadAt = getCachedStory(ids)?.lastReadAt
      const now = getTimestamp()
      return enqueueWrite('position', ids, { nodeIndex, readAt: isBefore(now, lastReadAt) ? lastReadAt : now })
    },
    saveReadingSession: ({ profileId, storyId, ...session }) => enqueueWrite('readingSession', { profileId, storyId }, session),
    saveQuizAnswers: ({ answers, ...ids }) => enqueueWrite('quizAnswers', ids, { answers }),
    completeStory: ids => enqueueWrite('completion', ids, { completedAt: getCachedStory(ids)?.completedAt ?? getTimestamp() }),
    reportStory: ids => enqueueWrite('report', ids, { reportedAt: getTimestamp() })
  }
}
