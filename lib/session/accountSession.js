import { createApiClient } from '../api/client'
import { createQueryClient } from '../api/queryClient'
import { createStoryWrites, invalidateAfterWrite, sendWrite } from '../api/storyWrites'
import { createSubscriptionService } from '../services/subscriptionService'
import { createAccountStorage } from '../storage/accountStorage'
import { loadLocalStore } from '../storage/localStore'
import { loadOutbox } from '../storage/outbox'
import { clearPersistentCache, loadPersistentCache } from '../storage/persistentCache'

/**
 * Loads one account's data from the device, with no network request. Every sign-in gets new objects,
 * so a late response to an earlier session cannot reach another account's cache.
 */
export async function loadAccountSession (services, { token, accountId }, { onUnauthorized }) {
  const storage = createAccountStorage(accountId)
  const queryClient = createQueryClient()
  const api = createApiClient({ ...services, token, onUnauthorized })
  const outbox = await loadOutbox({
    storage,
    send: entry => sendWrite(api, entry),
    onSettled: (entry, result) => invalidateAfterWrite(queryClient, entry, result)
  })
  const hasUnsentWrites = storyId => outbox.getEntries().some(entry => entry.storyId === storyId)
  const [localStore, stopPersisting] = await Promise.all([loadLocalStore(storage), loadPersistentCache({ storage, queryClient, hasUnsentWrites })])

  return {
    accountId,
    token,
    api,
    queryClient,
    outbox,
    localStore,
    storyWrites: createStoryWrites({ queryClient, outbox }),
    subscription: createSubscriptionService({ ...services, api, accountId }),
    /** Removes the cache from the device, and the outbox and local state too unless `keepsUnsentData`. */
    close ({ keepsUnsentData }) {
      outbox.stop()
      stopPersisting()
      return keepsUnsentData ? clearPersistentCache() : storage.destroy()
    }
  }
}
