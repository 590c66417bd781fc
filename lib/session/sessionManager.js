import { getAccountQuery } from '../api/account'
import { createApiClient } from '../api/client'
import { getProfilesQuery } from '../api/profiles'
import { createQueryClient } from '../api/queryClient'
import { getEntitlementQuery } from '../api/subscription'
import { removeOtherAccounts } from '../storage/accountStorage'
import { clearPersistentCache } from '../storage/persistentCache'
import { createObservable } from '../utils/observable'
import { loadAccountSession } from './accountSession'

/**
 * Owns the current session, which is null until `restore` finishes, and replaces it on sign-in, sign-out and
 * token expiry. A signed-out session has an `accountId` of null.
 *
 * @param {import('../services/ServicesContext').Services} services
 */
export function createSessionManager (services) {
  const { tokenStorage } = services
  const currentSession = createObservable(null)

  function createSignedOutSession ({ isExpired }) {
    return { accountId: null, isExpired, api: createApiClient(services), queryClient: createQueryClient(), signIn }
  }

  async function createSignedInSession (credentials, { isNewSignIn }) {
    let isEnded = false

    async function endSession ({ isExpired }) {
      // A 401 that follows an explicit sign-out must not end the next session.
      if (isEnded && isExpired) return
      isEnded = true
      await Promise.allSettled([tokenStorage.clear(), accountSession.close({ keepsUnsentData: isExpired })])
      currentSession.set(createSignedOutSession({ isExpired }))
    }

    const accountSession = await loadAccountSession(services, credentials, { onUnauthorized: () => endSession({ isExpired: true }) })
    return {
      ...accountSession,
      isNewSignIn: createObservable(isNewSignIn),
      isExpired: false,
      hasEnded: () => isEnded,
      signOut: () => endSession({ isExpired: false })
    }
  }

  async function signIn ({ token, accountId }) {
    await removeOtherAccounts(accountId)
    await tokenStorage.save({ token, accountId })
    const session = await createSignedInSession({ token, accountId }, { isNewSignIn: true })
    // These decide the first screen and its language.
    await Promise.all([getAccountQuery, getEntitlementQuery, getProfilesQuery].map(getQuery => session.queryClient.prefetchQuery(getQuery(session))))
    if (!session.hasEnded()) currentSession.set(session)
  }

  async function restore () {
    // Android cannot decrypt a token that was restored from a backup.
    const credentials = await tokenStorage.load().catch(() => null)
    // The app may have been killed between removing the token and removing the cache.
    if (!credentials) await clearPersistentCache()
    currentSession.set(credentials
      ? await createSignedInSession(credentials, { isNewSignIn: false })
      : createSignedOutSession({ isExpired: false }))
  }

  return { getSession: currentSession.get, subscribe: currentSession.subscribe, restore }
}
