import { ACCOUNT_ID } from './factories'
import { createFakeSpeechEngine } from './fakeSpeechEngine'

export const CREDENTIALS = { token: 'test-token', accountId: ACCOUNT_ID }

export function createFakeTokenStorage (initialCredentials) {
  let credentials = initialCredentials
  return {
    load: async () => credentials,
    save: async newCredentials => { credentials = newCredentials },
    clear: async () => { credentials = null }
  }
}

export function buildStorePurchase (overrides) {
  return { productId: 'storytrail.family.monthly', purchaseToken: 'purchase-1', isPending: false, isCurrent: true, isFinished: false, ...overrides }
}

/** A store that sells both plans with a trial and accepts every purchase. */
export function createMockBillingStore (overrides) {
  return {
    name: 'app_store',
    getOffers: jest.fn(async () => [
      { productId: 'storytrail.family.monthly', displayPrice: '$10.99', hasFreeTrial: true },
      { productId: 'storytrail.individual.monthly', displayPrice: '$6.99', hasFreeTrial: true }
    ]),
    purchase: jest.fn(async ({ productId }) => ({ status: 'purchased', purchase: buildStorePurchase({ productId }) })),
    getPurchases: jest.fn(async () => []),
    sync: jest.fn(async () => {}),
    finish: jest.fn(async () => {}),
    subscribe: jest.fn(() => () => {}),
    ...overrides
  }
}

export function createFakeServices (server, { isSignedIn }) {
  return {
    apiUrl: 'http://api.test',
    fetch: server.fetch,
    WebSocket: server.WebSocket,
    network: server.network,
    tokenStorage: createFakeTokenStorage(isSignedIn ? CREDENTIALS : null),
    speechEngine: createFakeSpeechEngine(),
    billingStore: createMockBillingStore(),
    share: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {})
  }
}
