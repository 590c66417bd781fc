import { useMutation } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useSessionContext } from '../session/SessionContext'

/** `accountId` is null when signed out. `isExpired` is true when the server ended the previous session. */
export function useSession () {
  const { accountId, isExpired } = useSessionContext()
  return { accountId, isExpired }
}

export function useRequestCode () {
  const { api } = useSessionContext()
  const { language } = useTranslation().i18n
  return useMutation({ mutationFn: ({ email }) => api.post('/auth/code', { body: { email, language } }) })
}

export function useVerifyCode () {
  const { api, signIn } = useSessionContext()
  const { language } = useTranslation().i18n
  return useMutation({
    mutationFn: async ({ email, code }) => signIn(await api.post('/auth/verify', { body: { email, code, language } }))
  })
}

export function useSignOut () {
  const { api, signOut } = useSessionContext()
  return useMutation({
    mutationFn () {
      // Signing out must work offline, so it does not wait for the token's revocation.
      api.post('/auth/sign-out').catch(() => {})
      return signOut()
    }
  })
}

/** The number of writes that sign-out would discard. */
export function useUnsentRequestCount () {
  const { outbox } = useSessionContext()
  return useSyncExternalStore(outbox.subscribe, () => outbox.getEntries().length)
}
