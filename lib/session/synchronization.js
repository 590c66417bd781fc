import { AppState } from 'react-native'
import { connectLiveUpdates } from '../api/liveUpdates'
import { invalidateKeys } from '../api/queryClient'
import { queryKeys } from '../api/queryKeys'

/**
 * Keeps a signed-in session in step with the server and the store, and returns a function that stops doing so.
 * It catches up whenever the app returns to the foreground, the network returns or the socket reconnects.
 */
export function startSynchronization (services, { token, queryClient, outbox, subscription }) {
  const { network, billingStore } = services
  let disconnectLiveUpdates = null
  let isInBackground = false

  async function deliverPurchases () {
    // The store reports an undelivered purchase again, so a failure only postpones it.
    const deliveredCount = await subscription.deliverUnfinishedPurchases().catch(() => 0)
    if (deliveredCount > 0) invalidateKeys(queryClient, queryKeys.entitlement, queryKeys.profiles)
  }

  function catchUp () {
    outbox.flush()
    queryClient.invalidateQueries()
    deliverPurchases()
  }

  /** Reopens or closes the socket for the current state, and returns whether it is open. */
  function updateConnection () {
    disconnectLiveUpdates?.()
    disconnectLiveUpdates = network.isOnline() && !isInBackground
      ? connectLiveUpdates({ ...services, token, onChange: staleKeys => invalidateKeys(queryClient, ...staleKeys), onReconnect: catchUp })
      : null
    return disconnectLiveUpdates !== null
  }

  function handleConnectivityChange () {
    if (updateConnection()) catchUp()
  }

  const appStateSubscription = AppState.addEventListener('change', state => {
    // iOS is `inactive` under system dialogs, which interrupt nothing.
    if (state === 'inactive' || isInBackground === (state === 'background')) return
    isInBackground = state === 'background'
    handleConnectivityChange()
  })
  const unsubscribeFromNetwork = network.subscribe(handleConnectivityChange)
  const unsubscribeFromStore = billingStore.subscribe(deliverPurchases)

  outbox.start()
  updateConnection()
  deliverPurchases()

  return () => {
    appStateSubscription.remove()
    unsubscribeFromNetwork()
    unsubscribeFromStore()
    disconnectLiveUpdates?.()
    outbox.stop()
  }
}
