import { isStoryKey, queryKeys } from '../api/queryKeys'
import { removeFromAllAccounts } from './accountStorage'

/** When a cached response changes shape, increase this and migrate older entries. Unknown versions are discarded. */
const CACHE_VERSION = 1
const PREFIX = 'cache/'
/** In JSON characters: about half of Android's 6 MB store, which the outbox shares. */
const MAX_CACHE_SIZE = 3_000_000
const MAX_LIBRARY_PAGES = 5

const LIBRARY_ROOT = queryKeys.stories()[0]
const PERSISTED_ROOTS = [queryKeys.account, queryKeys.entitlement, queryKeys.profiles, queryKeys.profileDefaults, queryKeys.stories(), queryKeys.story()]
  .map(queryKey => queryKey[0])

const getStorageKey = queryKey => PREFIX + queryKey.join('/')

function createRecord (queryKey, data) {
  const storedData = queryKey[0] === LIBRARY_ROOT
    ? { pages: data.pages.slice(0, MAX_LIBRARY_PAGES), pageParams: data.pageParams.slice(0, MAX_LIBRARY_PAGES) }
    : data
  return { version: CACHE_VERSION, savedAt: Date.now(), queryKey, data: storedData }
}

/** Finished stories before unfinished ones, then the least recently saved. */
function compareEvictionOrder (first, second) {
  return Number(!first.data.completedAt) - Number(!second.data.completedAt) || first.savedAt - second.savedAt
}

export const clearPersistentCache = () => removeFromAllAccounts(PREFIX)

/**
 * Restores `queryClient` from `storage` and keeps `storage` current, with one key per query. Resolves with a function
 * that stops doing so.
 *
 * @param {object} options
 * @param {(storyId: string) => boolean} options.hasUnsentWrites Such a story is never evicted, and neither is an open one.
 */
export async function loadPersistentCache ({ storage, queryClient, hasUnsentWrites, maxSize = MAX_CACHE_SIZE }) {
  const queryCache = queryClient.getQueryCache()
  const entries = new Map()

  const getTotalSize = () => [...entries.values()].reduce((total, { size }) => total + size, 0)

  function isEvictable ({ queryKey, data }) {
    return isStoryKey(queryKey) && !hasUnsentWrites(data.id) && queryCache.find({ queryKey })?.getObserversCount() === 0
  }

  function evictStories (targetSize, keptEntry) {
    let excessSize = getTotalSize() - targetSize
    if (excessSize <= 0) return
    for (const entry of [...entries.values()].sort(compareEvictionOrder)) {
      if (entry === keptEntry || !isEvictable(entry)) continue
      queryClient.removeQueries({ queryKey: entry.queryKey, exact: true })
      excessSize -= entry.size
      if (excessSize <= 0) return
    }
  }

  async function saveQuery ({ queryKey, state: { data } }) {
    const key = getStorageKey(queryKey)
    if (!data || entries.get(key)?.data === data) return

    const record = createRecord(queryKey, data)
    const entry = { ...record, data, size: JSON.stringify(record).length }
    entries.set(key, entry)
    evictStories(maxSize, entry)
    if (await storage.write(key, record) || entries.get(key) !== entry) return

    // The device may be full: free some space and try once more.
    evictStories(getTotalSize() - entry.size, entry)
    await storage.write(key, record)
  }

  for (const { key, value, size } of await storage.readAll(PREFIX)) {
    if (value?.version === CACHE_VERSION && value.data) {
      // An `updatedAt` of 0 shows the data at once and refetches it on first use.
      queryClient.setQueryData(value.queryKey, value.data, { updatedAt: 0 })
      entries.set(key, { ...value, size })
    } else {
      storage.remove(key)
    }
  }

  return queryCache.subscribe(({ type, action, query }) => {
    if (!PERSISTED_ROOTS.includes(query.queryKey[0])) return
    if (type === 'updated' && action.type === 'success') saveQuery(query)
    if (type === 'removed' && entries.delete(getStorageKey(query.queryKey))) storage.remove(getStorageKey(query.queryKey))
  })
}
