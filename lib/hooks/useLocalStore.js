import { useSessionContext } from '../session/SessionContext'

/** The signed-in account's persistent key-value store: `get`, `getKeys`, `set` and `remove`. */
export function useLocalStore () {
  return useSessionContext().localStore
}
