import AsyncStorage from '@react-native-async-storage/async-storage'
import { ApiError } from '../lib/api/errors'
import { createObservable } from '../lib/utils/observable'

const PURCHASE_DELAY_MS = 1000
const PRICES = { 'storytrail.family.monthly': '$10.99', 'storytrail.individual.monthly': '$6.99' }

export const STORE_MODES = ['trialing', 'expired', 'refuse', 'timeout', 'pending', 'cancel', 'unavailable']

/**
 * A store whose purchase tokens the dev server accepts. `mode` sets the result of the next purchase.
 * Like a real store it remembers the purchase, so that Restore and delivery after a restart can be tried.
 *
 * @returns {import('../lib/services/billingStore').BillingStore}
 */
export function createFakeBillingStore ({ tokenStorage }) {
  const mode = createObservable('trialing')
  const changeCount = createObservable(0)

  const getStorageKey = async () => `dev/purchases/${(await tokenStorage.load())?.accountId}`
  const getPurchases = async () => JSON.parse(await AsyncStorage.getItem(await getStorageKey())) ?? []
  const savePurchases = async purchases => AsyncStorage.setItem(await getStorageKey(), JSON.stringify(purchases))
  const updatePurchases = async fields => savePurchases((await getPurchases()).map(purchase => ({ ...purchase, ...fields })))

  async function assertAvailable () {
    if (mode.get() === 'unavailable') throw new ApiError('store_unavailable')
  }

  async function getOffers (productIds) {
    await assertAvailable()
    return productIds.flatMap(productId => [
      { productId, displayPrice: PRICES[productId], hasFreeTrial: true, offerToken: 'trialing' },
      { productId, displayPrice: PRICES[productId], hasFreeTrial: false, offerToken: 'active' }
    ])
  }

  async function purchase ({ productId, accountId, offerToken }) {
    await new Promise(resolve => setTimeout(resolve, PURCHASE_DELAY_MS))
    if (mode.get() === 'refuse') throw new ApiError('purchase_refused')
    if (mode.get() === 'cancel') return { status: 'cancelled' }

    const plan = productId.split('.')[1]
    const status = mode.get() === 'expired' ? 'expired' : offerToken
    const isPending = mode.get() === 'pending'
    const storePurchase = { productId, purchaseToken: `dev:${plan}:${status}:${accountId}`, isPending, isCurrent: status !== 'expired', isFinished: false }
    await savePurchases([storePurchase])
    return isPending ? { status: 'pending' } : { status: 'purchased', purchase: storePurchase }
  }

  return {
    name: 'app_store',
    getOffers,
    purchase,
    getPurchases,
    sync: assertAvailable,
    finish: () => updatePurchases({ isFinished: true }),
    subscribe: changeCount.subscribe,
    mode,
    clearPurchases: () => savePurchases([]),
    async approvePendingPurchase () {
      await updatePurchases({ isPending: false })
      changeCount.set(changeCount.get() + 1)
    }
  }
}
