import { useEffect, useRef, useState } from 'react'
import { useEntitlement, useProfiles } from '../api'
import { useSessionContext } from '../session/SessionContext'

/** Returns undefined while the cache cannot tell. */
function needsPaywall ({ entitlement, profiles, isNewSignIn }) {
  if (!entitlement) return undefined
  if (entitlement.isEntitled) return false
  return isNewSignIn || (profiles && profiles.length === 0)
}

/**
 * Returns the initial navigation state. Without entitlement, the Paywall opens ungated directly after sign-in,
 * and locked on a later launch with no profile. With an empty cache it opens when the server has answered.
 */
export function useLaunchState (navigationRef) {
  const session = useSessionContext()
  const [isNewSignIn] = useState(session.isNewSignIn.get)
  const isPaywallNeeded = needsPaywall({ entitlement: useEntitlement().data, profiles: useProfiles().data, isNewSignIn })
  const isDecided = useRef(isPaywallNeeded !== undefined)
  const [initialState] = useState(() => ({
    routes: [{ name: 'ProfilePicker' }, ...(isPaywallNeeded ? [{ name: 'Paywall', params: { isUngated: isNewSignIn } }] : [])]
  }))

  // A navigator that remounts after a rendering error must not skip the gate again.
  useEffect(() => session.isNewSignIn.set(false), [session])

  useEffect(() => {
    if (isDecided.current || isPaywallNeeded === undefined) return
    isDecided.current = true
    if (isPaywallNeeded && navigationRef.getCurrentRoute()?.name === 'ProfilePicker') navigationRef.navigate('Paywall')
  }, [isPaywallNeeded, navigationRef])

  return initialState
}
