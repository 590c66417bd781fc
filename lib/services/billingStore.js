import { Platform } from 'react-native'
import { ApiError } from '../api/errors'

/**
 * @typedef {object} StoreOffer
 * @property {string} productId
 * @property {string} displayPrice The recurring price, formatted by the store.
 * @property {boolean} hasFreeTrial Whether the store grants this buyer a trial.
 * @property {string} [offerToken] Google Play only.
 *
 * @typedef {object} StorePurchase
 * @property {string} productId
 * @property {string} purchaseToken The App Store transaction id or the Google Play purchase token.
 * @property {boolean} isPending Awaiting approval or payment.
 * @property {boolean} isCurrent False for an App Store transaction whose period has ended.
 * @property {boolean} isFinished Finished (App Store) or acknowledged (Google Play).
 *
 * @typedef {object} BillingStore
 * @property {'app_store' | 'google_play'} name
 * @property {(productIds: string[]) => Promise<StoreOffer[]>} getOffers
 * @property {(request: { productId: string, accountId: string, offerToken?: string, replacedProductId?: string, replacedPurchaseToken?: string })
 *   => Promise<{ status: 'purchased' | 'pending' | 'cancelled' | 'already_owned', purchase?: StorePurchase }>} purchase
 * @property {() => Promise<StorePurchase[]>} getPurchases Current and unfinished purchases.
 * @property {() => Promise<void>} sync Refreshes purchases from the store; can prompt for a password.
 * @property {(purchaseToken: string) => Promise<void>} finish
 * @property {(listener: () => void) => () => void} subscribe Reports purchases that change outside `purchase`.
 */

/**
 * Adapts the native module and maps its rejections to the app's error codes.
 *
 * @returns {BillingStore}
 */
export function createBillingStore (nativeModule) {
  const wrapMethod = (methodName, errorCode = 'store_unavailable') => async (...args) => {
    if (!nativeModule) throw new ApiError('store_unavailable')
    try {
      return await nativeModule[methodName](...args)
    } catch (cause) {
      throw new ApiError(cause.code === 'ERR_STORE_UNAVAILABLE' ? 'store_unavailable' : errorCode, { cause })
    }
  }

  return {
    name: Platform.OS === 'ios' ? 'app_store' : 'google_play',
    getOffers: wrapMethod('getOffers'),
    purchase: wrapMethod('purchase', 'purchase_refused'),
    getPurchases: wrapMethod('getPurchases'),
    sync: wrapMethod('sync'),
    finish: wrapMethod('finish'),
    subscribe (listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener)
      return () => subscription?.remove()
    }
  }
}
