import { Platform } from 'react-native'
import { createBillingStore } from '../../lib/services/billingStore'

test("names the platform's store", () => {
  expect(createBillingStore(null).name).toBe({ ios: 'app_store', android: 'google_play' }[Platform.OS])
})

test('is unavailable in a binary without the native module', async () => {
  await expect(createBillingStore(null).getOffers([])).rejects.toMatchObject({ code: 'store_unavailable' })
})

test.each([
  ['purchase', 'ERR_PURCHASE_REFUSED', 'purchase_refused'],
  ['purchase', 'ERR_STORE_UNAVAILABLE', 'store_unavailable'],
  ['getOffers', 'ERR_UNEXPECTED', 'store_unavailable']
])('%s maps %s to %s', async (methodName, nativeCode, code) => {
  const store = createBillingStore({ [methodName]: jest.fn().mockRejectedValue({ code: nativeCode }) })
  await expect(store[methodName]()).rejects.toMatchObject({ code })
})
