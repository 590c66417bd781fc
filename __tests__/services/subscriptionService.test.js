import { createApiClient } from '../../lib/api/client'
import { createSubscriptionService } from '../../lib/services/subscriptionService'
import { ACCOUNT_ID, buildEmptyEntitlement, buildEntitlement } from '../support/factories'
import { createDeferred, createFakeServer, replyError } from '../support/fakeServer'
import { buildStorePurchase, createMockBillingStore } from '../support/fakeServices'

const FAMILY_ID = 'storytrail.family.monthly'
const TRIAL = buildEntitlement({ status: 'trialing' })

/** By default the server grants a Family trial when it receives a purchase. */
function createService ({ routes, store, entitlement = buildEmptyEntitlement() } = {}) {
  const server = createFakeServer({
    'GET /entitlement': entitlement,
    'POST /purchases': () => server.setRoutes({ 'GET /entitlement': TRIAL }),
    ...routes
  })
  const billingStore = createMockBillingStore(store)
  const openUrl = jest.fn()
  const api = createApiClient({ apiUrl: 'http://api.test', fetch: server.fetch })
  return { server, billingStore, openUrl, service: createSubscriptionService({ api, accountId: ACCOUNT_ID, billingStore, openUrl }) }
}

const stubPurchases = (...purchases) => ({ getPurchases: async () => purchases })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('getProducts', () => {
  const getOffers = async () => [true, false].map(hasFreeTrial => ({ productId: FAMILY_ID, hasFreeTrial, offerToken: hasFreeTrial ? 'trial' : 'base' }))

  test.each([[true, 'trial'], [false, 'base']])('with isTrialEligible %s selects the %s offer', async (isTrialEligible, offerToken) => {
    const { service } = createService({ store: { getOffers } })
    expect(await service.getProducts({ isTrialEligible })).toEqual([{ plan: 'family', productId: FAMILY_ID, hasFreeTrial: isTrialEligible, offerToken }])
  })

  test('promises no trial that the store would not grant', async () => {
    const { service } = createService({ store: { getOffers: async () => [{ productId: FAMILY_ID, hasFreeTrial: false }] } })
    expect(await service.getProducts({ isTrialEligible: true })).toMatchObject([{ hasFreeTrial: false }])
  })

  test('rejects when the store lists no plan', async () => {
    const { service } = createService({ store: { getOffers: async () => [] } })
    await expect(service.getProducts({ isTrialEligible: true })).rejects.toMatchObject({ code: 'store_unavailable' })
  })
})

describe('purchase', () => {
  test('buys for the account, sends the purchase to the server and finishes it', async () => {
    const { service, server, billingStore } = createService()

    expect(await service.purchase('family')).toEqual({ outcome: 'entitled', entitlement: TRIAL })
    expect(billingStore.purchase).toHaveBeenCalledWith({ accountId: ACCOUNT_ID, productId: FAMILY_ID })
    expect(server.getRequests('POST /purchases')).toMatchObject([{ body: { store: 'app_store', purchaseToken: 'purchase-1' } }])
    expect(billingStore.finish).toHaveBeenCalledWith('purchase-1')
  })

  test('polls every 2 s for 30 s, then is unconfirmed', async () => {
    const { service, server } = createService({ routes: { 'POST /purchases': undefined } })
    const result = service.purchase('family')

    await jest.advanceTimersByTimeAsync(30_000)

    expect(await result).toEqual({ outcome: 'unconfirmed' })
    // One read before checkout, and one at each of 0, 2, ... 28 s.
    expect(server.getRequests('GET /entitlement')).toHaveLength(16)
  })

  test('is unconfirmed after 30 s even if a request is still unanswered', async () => {
    const { service, server } = createService({ routes: { 'POST /purchases': undefined } })
    const handleResult = jest.fn()
    service.purchase('family').then(handleResult)
    await jest.advanceTimersByTimeAsync(25_000)

    server.setRoutes({ 'GET /entitlement': () => createDeferred().promise })
    await jest.advanceTimersByTimeAsync(5000)

    expect(handleResult).toHaveBeenCalledWith({ outcome: 'unconfirmed' })
  })

  test('repeats the delivery while the server cannot reach the store', async () => {
    const { service, server, billingStore } = createService({ routes: { 'POST /purchases': replyError(503, 'store_unavailable') } })
    const result = service.purchase('family')
    await jest.advanceTimersByTimeAsync(3000)
    expect(billingStore.finish).not.toHaveBeenCalled()

    server.setRoutes({ 'POST /purchases': undefined, 'GET /entitlement': TRIAL })
    await jest.advanceTimersByTimeAsync(1000)

    expect(await result).toMatchObject({ outcome: 'entitled' })
  })

  test.each(['cancelled', 'pending'])('sends nothing when the store answers %s', async status => {
    const { service, server } = createService({ store: { purchase: async () => ({ status }) } })

    expect(await service.purchase('family')).toEqual({ outcome: status })
    expect(server.getRequests('POST /purchases')).toEqual([])
  })

  test('rejects at once when the server refuses the purchase', async () => {
    const { service } = createService({ routes: { 'POST /purchases': replyError(422, 'invalid_purchase') } })
    await expect(service.purchase('family')).rejects.toMatchObject({ code: 'invalid_purchase' })
  })

  test('an upgrade replaces the Individual purchase and waits for the Family plan', async () => {
    const owned = buildStorePurchase({ productId: 'storytrail.individual.monthly', purchaseToken: 'old' })
    const { service, billingStore } = createService({
      entitlement: buildEntitlement({ plan: 'individual' }), store: stubPurchases(owned), routes: { 'POST /purchases': undefined }
    })
    const result = service.purchase('family')
    await jest.advanceTimersByTimeAsync(30_000)

    expect(billingStore.purchase).toHaveBeenCalledWith(expect.objectContaining({ replacedProductId: owned.productId, replacedPurchaseToken: 'old' }))
    expect(await result).toEqual({ outcome: 'unconfirmed' })
  })

  test('delivers a plan that is already paid for instead of selling it again', async () => {
    const { service, billingStore } = createService({ store: stubPurchases(buildStorePurchase()) })

    expect(await service.purchase('individual')).toMatchObject({ outcome: 'entitled' })
    expect(billingStore.purchase).not.toHaveBeenCalled()
  })

  test("does not replace another account's subscription", async () => {
    const { service, billingStore } = createService({
      store: stubPurchases(buildStorePurchase()), routes: { 'POST /purchases': replyError(409, 'purchase_of_other_account') }
    })

    await expect(service.purchase('individual')).rejects.toMatchObject({ code: 'purchase_of_other_account' })
    expect(billingStore.purchase).not.toHaveBeenCalled()
  })
})

describe('restore', () => {
  test('synchronizes with the store and delivers its purchases', async () => {
    const { service, billingStore } = createService({ store: stubPurchases(buildStorePurchase({ isFinished: true })) })

    expect(await service.restore()).toEqual({ outcome: 'entitled', entitlement: TRIAL })
    expect(billingStore.sync).toHaveBeenCalledTimes(1)
  })

  test('finds nothing without a purchase', async () => {
    expect(await createService().service.restore()).toMatchObject({ outcome: 'not_found' })
  })

  test('rejects when the purchase belongs to another account', async () => {
    const { service } = createService({ store: stubPurchases(buildStorePurchase()), routes: { 'POST /purchases': replyError(409, 'purchase_of_other_account') } })
    await expect(service.restore()).rejects.toMatchObject({ code: 'purchase_of_other_account' })
  })
})

test('deliverUnfinishedPurchases skips pending and finished purchases, and does not prompt', async () => {
  const { service, server, billingStore } = createService({
    store: stubPurchases(buildStorePurchase({ isPending: true }), buildStorePurchase({ isFinished: true }), buildStorePurchase({ purchaseToken: 'interrupted' }))
  })

  expect(await service.deliverUnfinishedPurchases()).toBe(1)
  expect(server.getRequests('POST /purchases')).toMatchObject([{ body: { purchaseToken: 'interrupted' } }])
  expect(billingStore.sync).not.toHaveBeenCalled()
})

test('manage opens the page of the store that bills the plan', async () => {
  const { service, openUrl } = createService()
  await service.manage('google_play')
  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions')
})
