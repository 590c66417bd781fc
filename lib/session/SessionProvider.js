import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { useServices } from '../services/ServicesContext'
import { SessionContext } from './SessionContext'
import { startSynchronization } from './synchronization'

/** Provides the manager's current session. `children` mount once it is loaded, and remount when the account changes. */
export function SessionProvider ({ sessionManager, children }) {
  const services = useServices()
  const session = useSyncExternalStore(sessionManager.subscribe, sessionManager.getSession)

  useEffect(() => {
    if (session?.accountId) return startSynchronization(services, session)
  }, [services, session])

  if (!session) return null
  return (
    <SessionContext key={session.accountId} value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  )
}
