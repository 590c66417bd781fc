import { isRefusal } from '../api/errors'
import { calculateBackoffDelay } from '../utils/backoff'
import { createObservable } from '../utils/observable'

const STORAGE_KEY = 'outbox'

/**
 * @typedef {object} OutboxEntry
 * @property {string} key A later entry with the same key supersedes this one and takes its position.
 * @property {string} type
 * @property {string} profileId
 * @property {string} storyId
 * @property {object} payload
 */

/**
 * A persistent queue of idempotent requests, sent one at a time in order.
 *
 * @param {object} options
 * @param {(entry: OutboxEntry) => Promise<unknown>} options.send
 * @param {(entry: OutboxEntry, result: { isRefused: boolean }) => void} options.onSettled Called after an entry leaves the queue.
 */
export async function loadOutbox ({ storage, send, onSettled }) {
  const [record] = await storage.readAll(STORAGE_KEY)
  const entries = createObservable(Array.isArray(record?.value) ? record.value : [])
  const recordings = new Set()
  let activeFlush = null
  let retryTimer = null
  let failureCount = 0
  let isRunning = false

  function saveEntries (nextEntries) {
    entries.set(nextEntries)
    return storage.write(STORAGE_KEY, nextEntries)
  }

  const removeEntries = shouldRemove => saveEntries(entries.get().filter(entry => !shouldRemove(entry)))

  async function settleEntry (entry, result) {
    await removeEntries(candidate => candidate === entry)
    onSettled(entry, result)
  }

  async function sendEntries () {
    // An internal server error can be specific to one story, so it holds back only that story's entries.
    const blockedStoryIds = new Set()
    const findNextEntry = () => isRunning && entries.get().find(({ storyId }) => !blockedStoryIds.has(storyId))

    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await send(entry)
        failureCount = 0
        await settleEntry(entry, { isRefused: false })
      } catch (error) {
        if (isRefusal(error)) await settleEntry(entry, { isRefused: true })
        else if (error.status === 500) blockedStoryIds.add(entry.storyId)
        else return
      }
    }
  }

  function scheduleRetry () {
    if (!isRunning || entries.get().length === 0) return
    // Also repeats a write to the device that failed earlier.
    saveEntries(entries.get())
    retryTimer = setTimeout(flush, calculateBackoffDelay(failureCount++))
  }

  /** Sends what can be sent now. Never rejects. */
  function flush () {
    clearTimeout(retryTimer)
    activeFlush ??= sendEntries().finally(() => {
      activeFlush = null
      scheduleRetry()
    })
    return activeFlush
  }

  /** Resolves once `entry` is stored on the device. */
  async function enqueue (entry) {
    const current = entries.get()
    const index = current.findIndex(({ key }) => key === entry.key)
    recordings.forEach(recording => recording.push(entry))
    await saveEntries(index === -1 ? [...current, entry] : current.map((other, otherIndex) => otherIndex === index ? entry : other))
    flush()
  }

  /**
   * Runs `read` and returns its data with every entry that was unsent at any time during it. The server may have
   * answered before it received those entries, so the caller applies them again.
   */
  async function readWithPendingEntries (read) {
    const pendingEntries = [...entries.get()]
    recordings.add(pendingEntries)
    try {
      return { data: await read(), pendingEntries }
    } finally {
      recordings.delete(pendingEntries)
    }
  }

  return {
    getEntries: entries.get,
    subscribe: entries.subscribe,
    enqueue,
    removeEntries,
    readWithPendingEntries,
    flush,
    start () {
      isRunning = true
      return flush()
    },
    /** Stops sending. Entries are still accepted and stored. */
    stop () {
      isRunning = false
      clearTimeout(retryTimer)
    }
  }
}
