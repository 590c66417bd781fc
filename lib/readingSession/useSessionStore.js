import { useEffect, useMemo } from 'react'
import { useStoryWrites } from '../api'
import { useLocalStore } from '../hooks/useLocalStore'
import { createSessionStore } from './createSessionStore'

export const useSessionStore = () => {
  const localStore = useLocalStore()
  const storyWrites = useStoryWrites()
  return useMemo(() => createSessionStore(localStore, storyWrites), [localStore, storyWrites])
}

/** Submits the sessions that an app kill interrupted. Call it once, above the reader screens. */
export const useSessionRecovery = () => {
  const sessionStore = useSessionStore()
  useEffect(() => sessionStore.submitCheckpoints(), [sessionStore])
}
