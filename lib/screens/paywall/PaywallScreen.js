import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { AdultGate } from '../../adultGate/AdultGate'
import { useAdultGate } from '../../adultGate/AdultGateContext'
import { useEntitlement } from '../../api'
import { LockedPaywall } from './LockedPaywall'
import { PlanOffer } from './PlanOffer'

/** Calls `onGain` when the account gains a plan or changes it, whether here, by approval or on another device. */
function useEntitlementGain (onGain) {
  const { data: entitlement, refetch } = useEntitlement()
  const isFocused = useIsFocused()
  const currentPlan = entitlement && (entitlement.isEntitled ? entitlement.plan : null)
  const [previousPlan, setPreviousPlan] = useState(currentPlan)
  const hasGained = Boolean(currentPlan) && previousPlan !== undefined && currentPlan !== previousPlan
  if (!hasGained && currentPlan !== previousPlan) setPreviousPlan(currentPlan)

  useEffect(() => { refetch({ cancelRefetch: false }) }, [refetch])
  useEffect(() => {
    if (hasGained && isFocused) onGain()
  }, [hasGained, isFocused, onGain])
}

/** Prices and actions need the adult gate, except directly after sign-in (`isUngated`). */
export function PaywallScreen ({ navigation, route }) {
  const isUngated = route.params?.isUngated ?? false
  const { isOpen, isClosed } = useAdultGate()
  const [isGateRequested, setIsGateRequested] = useState(isUngated)
  const isInsideGate = isOpen || isClosed
  const close = navigation.goBack

  useEntitlementGain(close)

  if (!isInsideGate && !isGateRequested) return <LockedPaywall onAskAdult={() => setIsGateRequested(true)} onClose={close} />
  return (
    <AdultGate isInitiallyOpen={isUngated} onCancel={isUngated ? close : () => setIsGateRequested(false)}>
      <PlanOffer isAfterSignIn={isUngated} onClose={close} />
    </AdultGate>
  )
}
