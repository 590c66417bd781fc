import { ApiError, isRefusal } from '../api/errors'

const PRODUCT_IDS = {
  family: 'storytrail.family.monthly',
  individual: 'storytrail.individual.monthly'
}
const MANAGE_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions'
}
const POLL_INTERVAL_MS = 2000
const POLL_TIMEOUT_MS = 30_000

const wait = delayMs => new Promise(resolve => setTimeout(resolve, delayMs))
const coversPlan = (entitlement, plan) => entitlement.isEntitled && [plan, 'family'].includes(entitlement.plan)

/**
 * Sells plans through the device's store. Only the server grants entitlement: a purchase is sent to it first
 * and finished afterwards, so the store reports an interrupted purchase again on the next launch.
 *
 * @param {{ api: object, accountId: string, billingStore: import('./billingStore').BillingStore, openUrl: Function }} dependencies
 */
export function createSubscriptionService ({ api, accountId, billingStore, openUrl }) {
  const getEntitlement = () => api.get('/entitlement')

  async function getSettledPurchases () {
    return (await billingStore.getPurchases()).filter(purchase => !purchase.isPending)
  }

  async function deliverPurchase ({ purchaseToken }) {
    await api.post('/purchases', { body: { store: billingStore.name, purchaseToken } })
    await billingStore.finish(purchaseToken)
  }

  /** Attempts every purchase, and returns the errors. */
  async function deliverPurchases (purchases) {
    const errors = []
    for (const purchase of purchases) {
      await deliverPurchase(purchase).catch(error => errors.push(error))
    }
    return errors
  }

  /** Returns one offer per plan that the store sells. An account gets one trial, whatever the store would allow. */
  async function getProducts ({ isTrialEligible }) {
    const offers = await billingStore.getOffers(Object.values(PRODUCT_IDS))
    const products = Object.entries(PRODUCT_IDS).flatMap(([plan, productId]) => {
      const planOffers = offers.filter(offer => offer.productId === productId)
      const offer = planOffers.find(({ hasFreeTrial }) => hasFreeTrial === isTrialEligible) ?? planOffers[0]
      return offer ? [{ ...offer, plan, hasFreeTrial: offer.hasFreeTrial && isTrialEligible }] : []
    })
    if (products.length === 0) throw new ApiError('store_unavailable')
    return products
  }

  async function pollEntitlement (plan, storePurchase, signal) {
    let isDelivered = false
    while (!signal.aborted) {
      try {
        if (!isDelivered) await deliverPurchase(storePurchase)
        isDelivered = true
        const entitlement = await getEntitlement()
        if (coversPlan(entitlement, plan)) return { outcome: 'entitled', entitlement }
      } catch (error) {
        if (isRefusal(error)) throw error
      }
      await wait(POLL_INTERVAL_MS)
    }
  }

  /** Settles within `POLL_TIMEOUT_MS`, even if a request is still unanswered. */
  function confirmPurchase (plan, storePurchase) {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), POLL_TIMEOUT_MS)
    const timeout = new Promise(resolve => controller.signal.addEventListener('abort', () => resolve({ outcome: 'unconfirmed' })))
    return Promise.race([timeout, pollEntitlement(plan, storePurchase, controller.signal)]).finally(() => clearTimeout(timer))
  }

  /** Resolves with the outcome `entitled`, `unconfirmed`, `pending` or `cancelled`; rejects when refused. */
  async function purchase (plan) {
    // A plan that the buyer already pays for must not be sold again, for this account or beside another one's.
    const ownedPurchases = (await getSettledPurchases()).filter(({ isCurrent }) => isCurrent)
    const blockingError = (await deliverPurchases(ownedPurchases)).find(({ code }) => code !== 'invalid_purchase')
    if (blockingError) throw blockingError
    const entitlement = await getEntitlement()
    if (coversPlan(entitlement, plan)) return { outcome: 'entitled', entitlement }

    const product = (await getProducts(entitlement)).find(candidate => candidate.plan === plan)
    if (!product) throw new ApiError('store_unavailable')
    const replaced = ownedPurchases.find(({ productId }) => productId !== product.productId)
    const result = await billingStore.purchase({
      accountId,
      productId: product.productId,
      offerToken: product.offerToken,
      ...(replaced && { replacedProductId: replaced.productId, replacedPurchaseToken: replaced.purchaseToken })
    })

    if (result.status === 'already_owned') return restore()
    if (result.status === 'purchased') return confirmPurchase(plan, result.purchase)
    return { outcome: result.status }
  }

  /** Resolves with the outcome `entitled` or `not_found`. */
  async function restore () {
    await billingStore.sync()
    const errors = await deliverPurchases(await getSettledPurchases())
    const entitlement = await getEntitlement()
    if (!entitlement.isEntitled && errors.length > 0) throw errors[0]
    return { outcome: entitlement.isEntitled ? 'entitled' : 'not_found', entitlement }
  }

  /** Opens the subscriptions page of `store`, which can differ from this device's store. */
  function manage (store) {
    return openUrl(MANAGE_URLS[store ?? billingStore.name])
  }

  /** Delivers purchases that were interrupted or approved later, and returns how many the server accepted. */
  async function deliverUnfinishedPurchases () {
    const purchases = (await getSettledPurchases()).filter(({ isFinished }) => !isFinished)
    const errors = await deliverPurchases(purchases)
    return purchases.length - errors.length
  }

  return { getEntitlement, getProducts, purchase, restore, manage, deliverUnfinishedPurchases }
}
