import { createFakeBillingStore } from '../../dev/fakeBillingStore'
import { createFakeTokenStorage } from '../support/fakeServices'

const REQUEST = { productId: 'storytrail.family.monthly', accountId: 'account', offerToken: 'trialing' }

const createStore = (accountId = 'account') => createFakeBillingStore({ tokenStorage: createFakeTokenStorage({ accountId }) })

async function purchaseInMode (mode) {
  const store = createStore()
  store.mode.set(mode)
  const result = store.purchase(REQUEST).catch(error => error)
  await jest.advanceTimersByTimeAsync(1000)
  return result
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
  ['trialing', { status: 'purchased', purchase: { purchaseToken: 'dev:family:trialing:account' } }],
  ['expired', { status: 'purchased', purchase: { purchaseToken: 'dev:family:expired:account' } }],
  ['refuse', { code: 'purchase_refused' }],
  ['pending', { status: 'pending' }]
])('answers after 1 s in the mode %s', async (mode, expected) => {
  expect(await purchaseInMode(mode)).toMatchObject(expected)
})

test('remembers a purchase across a restart, for its account only', async () => {
  await purchaseInMode('trialing')

  expect(await createStore().getPurchases()).toMatchObject([{ isFinished: false }])
  expect(await createStore('other').getPurchases()).toEqual([])
})
