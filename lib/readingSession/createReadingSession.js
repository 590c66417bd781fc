export const IDLE_TIMEOUT_MS = 60_000
const MAX_CONFIRMED_GAP_MS = 5 * 60_000
const SKIPPING_WPM = 600

const sum = values => values.reduce((total, value) => total + value, 0)

const countReadWords = ({ activeMs, passedWordCount, listenedIndexes }) => {
  const isSkipped = passedWordCount > SKIPPING_WPM * activeMs / 60_000
  return Math.max(isSkipped ? 0 : passedWordCount, listenedIndexes.size)
}

/**
 * Accumulates the active time and the words of one session, per node. It sets no timers: time is
 * credited at each activity, for the gap since the previous one.
 */
export const createReadingSession = ({ id, profileId, storyId }) => {
  const startedAt = Date.now()
  const statsByNodeIndex = new Map()
  let lastActivityAt = startedAt
  let timedNodeIndex = null

  const getNodeStats = nodeIndex => {
    if (!statsByNodeIndex.has(nodeIndex)) {
      statsByNodeIndex.set(nodeIndex, { activeMs: 0, passedWordCount: 0, listenedIndexes: new Set() })
    }
    return statsByNodeIndex.get(nodeIndex)
  }

  const creditGap = maxGapMs => {
    const now = Math.max(Date.now(), lastActivityAt)
    if (timedNodeIndex !== null) getNodeStats(timedNodeIndex).activeMs += Math.min(now - lastActivityAt, maxGapMs)
    lastActivityAt = now
  }

  return {
    recordActivity: () => creditGap(IDLE_TIMEOUT_MS),
    confirmReading: () => creditGap(MAX_CONFIRMED_GAP_MS),
    /** Credits further time to `nodeIndex`. Null pauses the timer. */
    setTimedNode: nodeIndex => {
      creditGap(IDLE_TIMEOUT_MS)
      timedNodeIndex = nodeIndex
    },
    /** Records that the reader has moved past the first `wordCount` words of a node. */
    recordPassedWords: (nodeIndex, wordCount) => {
      const stats = getNodeStats(nodeIndex)
      stats.passedWordCount = Math.max(stats.passedWordCount, wordCount)
    },
    recordListenedWords: (nodeIndex, { first, last }) => {
      for (let index = first; index <= last; index++) getNodeStats(nodeIndex).listenedIndexes.add(index)
    },
    getLastActivityAt: () => lastActivityAt,
    toRecord: () => {
      const nodeStats = [...statsByNodeIndex.values()]
      return {
        id,
        profileId,
        storyId,
        startedAt: new Date(startedAt).toISOString(),
        endedAt: new Date(lastActivityAt).toISOString(),
        activeSeconds: Math.floor(sum(nodeStats.map(stats => stats.activeMs)) / 1000),
        wordsRead: sum(nodeStats.map(countReadWords)),
        listenedWordCount: sum(nodeStats.map(stats => stats.listenedIndexes.size))
      }
    }
  }
}
