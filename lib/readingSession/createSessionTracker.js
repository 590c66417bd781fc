import { randomUUID } from 'expo-crypto'
import { createReadingSession, IDLE_TIMEOUT_MS } from './createReadingSession'

const CHECKPOINT_INTERVAL_MS = 5000
const MAX_PAUSE_MS = 15 * 60_000

/**
 * Runs the reading sessions of one open story: idle detection, checkpoints, and a new session
 * after a pause longer than `MAX_PAUSE_MS`.
 */
export const createSessionTracker = ({ profileId, storyId, sessionStore, onIdleChange }) => {
  let session = null
  let timedNodeIndex = null
  let checkpointAt = 0
  let idleTimeoutId

  const saveCheckpoint = () => {
    checkpointAt = Date.now()
    sessionStore.saveCheckpoint(session.toRecord())
  }

  const restartIdleTimeout = () => {
    clearTimeout(idleTimeoutId)
    onIdleChange(false)
    if (timedNodeIndex !== null) idleTimeoutId = setTimeout(onIdleChange, IDLE_TIMEOUT_MS, true)
  }

  const submitSession = () => {
    if (session) sessionStore.submit(session.toRecord())
    session = null
  }

  const isAfterLongPause = () =>
    timedNodeIndex === null && Date.now() - session.getLastActivityAt() > MAX_PAUSE_MS

  const setTimedNode = nodeIndex => {
    if (nodeIndex === timedNodeIndex) return
    if (session && isAfterLongPause()) submitSession()
    session ??= createReadingSession({ id: randomUUID(), profileId, storyId })
    timedNodeIndex = nodeIndex
    session.setTimedNode(nodeIndex)
    restartIdleTimeout()
    saveCheckpoint()
  }

  /** Applies `change` to the session as an activity. Does nothing while the timer is paused. */
  const updateSession = change => {
    if (timedNodeIndex === null) return
    change?.()
    session.recordActivity()
    restartIdleTimeout()
    if (Date.now() - checkpointAt >= CHECKPOINT_INTERVAL_MS) saveCheckpoint()
  }

  return {
    recordActivity: () => updateSession(),
    confirmReading: () => updateSession(() => session.confirmReading()),
    recordPassedWords: range => updateSession(() => session.recordPassedWords(timedNodeIndex, range)),
    recordListenedWords: range => updateSession(() => session.recordListenedWords(timedNodeIndex, range)),
    /** Credits further time and words to `nodeIndex`. Null pauses the timer. */
    setTimedNode,
    /** Enqueues the session synchronously, so that it precedes later answers and the completion. */
    endSession: () => {
      setTimedNode(null)
      submitSession()
    }
  }
}
