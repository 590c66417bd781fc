import { useSyncExternalStore } from 'react'
import { useServices } from '../services/ServicesContext'

/** Whether the device has a network connection. The server can still be unreachable. */
export function useIsOnline () {
  const { network } = useServices()
  return useSyncExternalStore(network.subscribe, network.isOnline)
}
