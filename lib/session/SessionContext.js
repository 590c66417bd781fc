import { createContext, useContext } from 'react'

export const SessionContext = createContext(null)

/** The current session's API client, caches and actions. For hooks; screens use those hooks instead. */
export function useSessionContext () {
  return useContext(SessionContext)
}
