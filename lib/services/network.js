import NetInfo from '@react-native-community/netinfo'
import { createObservable } from '../utils/observable'

/** Reports whether the device has a network connection. An unknown state counts as connected. */
export function createNetwork () {
  // NetInfo's default reachability probe contacts a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  const connection = createObservable(true)
  NetInfo.addEventListener(state => connection.set(state.isConnected !== false))
  return { isOnline: connection.get, subscribe: connection.subscribe }
}
