import { useState } from 'react'
import { useEntitlement, useProducts } from '../../api'
import { useServices } from '../../services/ServicesContext'
import { getOfferKind } from './getOfferKind'

const PURCHASABLE_KINDS = ['subscribe', 'expired', 'upgrade']

/** Combines the server's entitlement and the store's products into what the Paywall shows. */
export function useOffer () {
  const { billingStore } = useServices()
  const entitlementQuery = useEntitlement()
  const entitlement = entitlementQuery.data
  const kind = entitlement ? getOfferKind(entitlement, billingStore.name) : 'subscribe'
  const isPurchasable = PURCHASABLE_KINDS.includes(kind)
  const productsQuery = useProducts(isPurchasable ? entitlement : undefined)
  const [chosenPlan, selectPlan] = useState(null)

  const products = productsQuery.data
  const currentPlan = entitlement?.isEntitled ? entitlement.plan : null
  const purchasableProducts = products?.filter(({ plan }) => plan !== currentPlan) ?? []
  const preferredPlan = chosenPlan ?? entitlement?.plan
  const blockingQuery = entitlement ? productsQuery : entitlementQuery

  return {
    kind,
    isPurchasable,
    products,
    currentPlan,
    product: purchasableProducts.find(({ plan }) => plan === preferredPlan) ?? purchasableProducts[0],
    selectPlan,
    loadError: products ? null : blockingQuery.error,
    reload: () => blockingQuery.refetch()
  }
}
