import { useMutation, useQuery } from '@tanstack/react-query'
import { useSessionContext } from '../session/SessionContext'
import { invalidateKeys, updateQueryData } from './queryClient'
import { queryKeys } from './queryKeys'

export const getEntitlementQuery = ({ subscription }) => ({ queryKey: queryKeys.entitlement, queryFn: subscription.getEntitlement })

export function useEntitlement () {
  return useQuery(getEntitlementQuery(useSessionContext()))
}

/** The store's offer for each plan: `{ plan, displayPrice, hasFreeTrial }`. Disabled until `entitlement` is known. */
export function useProducts (entitlement) {
  const { subscription } = useSessionContext()
  const isTrialEligible = entitlement?.isTrialEligible
  return useQuery({
    queryKey: queryKeys.products(isTrialEligible),
    queryFn: () => subscription.getProducts({ isTrialEligible }),
    enabled: Boolean(entitlement),
    staleTime: 0
  })
}

function useEntitlementMutation (mutationFn) {
  const { queryClient } = useSessionContext()
  return useMutation({
    mutationFn,
    async onSuccess ({ entitlement }) {
      if (!entitlement) return
      await updateQueryData(queryClient, queryKeys.entitlement, entitlement)
      invalidateKeys(queryClient, queryKeys.profiles)
    }
  })
}

export function usePurchasePlan () {
  const { subscription } = useSessionContext()
  return useEntitlementMutation(plan => subscription.purchase(plan))
}

export function useRestorePurchases () {
  const { subscription } = useSessionContext()
  return useEntitlementMutation(() => subscription.restore())
}

export function useManageSubscription () {
  const { subscription, queryClient } = useSessionContext()
  return useMutation({ mutationFn: () => subscription.manage(queryClient.getQueryData(queryKeys.entitlement)?.store) })
}
