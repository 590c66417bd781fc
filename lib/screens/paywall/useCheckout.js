import { useState } from 'react'
import { useAdultGate } from '../../adultGate/AdultGateContext'
import { useManageSubscription, usePurchasePlan, useRestorePurchases } from '../../api'

/** Runs one store action at a time, and keeps the `outcome` or `error` of the latest. */
export function useCheckout () {
  const { keepOpenDuring } = useAdultGate()
  const purchase = usePurchasePlan()
  const restore = useRestorePurchases()
  const manage = useManageSubscription()
  const [result, setResult] = useState({})
  const isBusy = purchase.isPending || restore.isPending

  // The store's sheet sends the app to the background on Android, which would close the gate.
  async function runAction (mutation, variables) {
    if (isBusy) return
    setResult({})
    const nextResult = await keepOpenDuring(() => mutation.mutateAsync(variables)).catch(error => ({ error }))
    setResult(nextResult ?? {})
  }

  return {
    outcome: result.outcome,
    error: result.error,
    isBusy,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    purchasePlan: plan => runAction(purchase, plan),
    restorePurchases: () => runAction(restore),
    manageSubscription: () => runAction(manage)
  }
}
