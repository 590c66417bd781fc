export const IDLE_TIMEOUT_MS = 60_000
const MAX_CONFIRMED_GAP_MS = 5 * 60_000
const SKIPPING_WPM = 600

const sum = values => values.reduce((total, value) => total + value, 0)

const addRange = (indexes, { first, last }) => {
  for (let index = first; index <= last; index++) indexes.add(index)
}

const countReadWords = ({ activeMs, passedIndexes, listenedIndexes }) => {
  const isSkipped = passedIndexes.size > SKIPPING_WPM * activeMs / 60_000
  return isSkipped ? listenedIndexes.size : new Set([...passedIndexes, ...listenedIndexes]).size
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
      statsByNodeIndex.set(nodeIndex, { activeMs: 0, passedIndexes: new Set(), listenedIndexes: new Set() })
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
    /** `range` is `{ first, last }`, the inclusive word indexes that the reader has moved past. */
    recordPassedWords: (nodeIndex, range) => addRange(getNodeStats(nodeIndex).passedIndexes, range),
    recordListenedWords: (nodeIndex, range) => addRange(getNodeStats(nodeIndex).listenedIndexes, range),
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
