import { useCallback, useEffect, useState } from 'react'
import { useLocalStore } from '../../hooks/useLocalStore'

/**
 * Returns the index of the passage on screen in the node `nodeId`, and its setter. The server stores only
 * the node, so the device remembers the passage that each profile saw last.
 */
export const usePassagePosition = (profileId, nodeId) => {
  const localStore = useLocalStore()
  const storageKey = `profiles/${profileId}/passage`
  const [position, setPosition] = useState(() => localStore.get(storageKey))

  useEffect(() => {
    if (position) localStore.set(storageKey, position)
  }, [localStore, storageKey, position])

  const setPassageIndex = useCallback(passageIndex => {
    setPosition(current => getPassageIndex(current, nodeId) === passageIndex ? current : { nodeId, passageIndex })
  }, [nodeId])

  return [getPassageIndex(position, nodeId), setPassageIndex]
}

const getPassageIndex = (position, nodeId) => position?.nodeId === nodeId ? position.passageIndex : 0
