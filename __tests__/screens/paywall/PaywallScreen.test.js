import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ApiError } from '../../../lib/api'
import { PaywallScreen } from '../../../lib/screens/paywall/PaywallScreen'
import {
  buildEmptyEntitlement, buildEntitlement, buildProfile, changeAppState, createDeferred, createMockBillingStore, renderScreen, replyError
} from '../../support'
import { press } from '../../support/actions'

const EXPIRED = buildEntitlement({ plan: 'individual', status: 'expired', isEntitled: false })

async function renderPaywall ({ entitlement = buildEmptyEntitlement(), store, routes, isUngated = true, ...options } = {}) {
  const billingStore = createMockBillingStore(store)
  const view = await renderScreen(PaywallScreen, {
    params: { isUngated },
    services: { billingStore },
    routes: {
      'GET /entitlement': entitlement,
      'POST /purchases': () => view.server.setRoutes({ 'GET /entitlement': buildEntitlement() }),
      ...routes
    },
    ...options
  })
  return { ...view, billingStore }
}

const expectClosed = navigation => waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'))
const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen()

jest.useFakeTimers()

describe('offer', () => {
  test("shows the store's prices, the trial and the renewal terms", async () => {
    await renderPaywall()

    expect(await screen.findByRole('radio', { name: 'Family, Up to 5 readers, $10.99 a month' })).toBeChecked()
    expect(screen.getByRole('radio', { name: 'Individual, 1 reader, $6.99 a month' })).not.toBeChecked()
    expect(screen.getByRole('heading', { name: 'Try 7 days free' })).toBeOnTheScreen()
    await expectText('Free for 7 days, then $10.99 a month. Renews until you cancel.')
  })

  test('after expiry, selects the previous plan and does not mention a trial', async () => {
    await renderPaywall({ entitlement: EXPIRED })

    expect(await screen.findByRole('radio', { name: /^Individual/ })).toBeChecked()
    await expectText(/Your plan has ended/)
    expect(screen.queryByText(/free/i)).toBeNull()
  })

  test('disables the purchase while prices load', async () => {
    await renderPaywall({ store: { getOffers: () => createDeferred().promise } })

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled()
  })

  test('loads the prices again after the store was unavailable', async () => {
    const getOffers = createMockBillingStore().getOffers.mockRejectedValueOnce(new ApiError('store_unavailable'))
    await renderPaywall({ store: { getOffers } })
    await expectText(/The store can’t be reached/)

    await press('Try again')

    await expectText('$10.99')
  })

  test('shows the offline message without a cached entitlement', async () => {
    await renderPaywall({ isOnline: false })
    await expectText("You're offline — connect to continue")
  })

  test('past due opens the store instead of selling a second plan', async () => {
    const { services } = await renderPaywall({ entitlement: buildEntitlement({ status: 'past_due', isEntitled: false }) })

    await press('Update payment')

    expect(services.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions')
    expect(screen.queryByRole('radio')).toBeNull()
  })

  test("does not sell an upgrade of a plan that the other platform's store bills", async () => {
    await renderPaywall({ entitlement: buildEntitlement({ plan: 'individual', store: 'google_play' }) })

    await expectText(/bought in another app store/)
    expect(screen.queryByRole('button', { name: 'Upgrade to Family' })).toBeNull()
  })

  test.each([['Privacy notice', 'privacy'], ['Terms of use', 'terms']])('%s opens the Legal screen', async (name, document) => {
    const { navigation } = await renderPaywall()
    await press(name)
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Legal', params: { document } })
  })
})

describe('checkout', () => {
  test('buys the selected plan and closes', async () => {
    const { navigation, billingStore } = await renderPaywall()
    await press(/^Individual/, 'radio')

    await press('Start free trial')

    await expectClosed(navigation)
    expect(billingStore.purchase).toHaveBeenCalledWith(expect.objectContaining({ productId: 'storytrail.individual.monthly' }))
  })

  test('upgrades from Individual and closes', async () => {
    const { navigation } = await renderPaywall({ entitlement: buildEntitlement({ plan: 'individual' }) })
    await expectText('Your plan')

    await press('Upgrade to Family')

    await expectClosed(navigation)
  })

  test('a refusal is explained and changes nothing', async () => {
    const { server } = await renderPaywall({ store: { purchase: jest.fn().mockRejectedValue(new ApiError('purchase_refused')) } })

    await press('Start free trial')

    await expectText(/didn’t accept the payment/)
    expect(server.getRequests('POST /purchases')).toEqual([])
  })

  test('a pending purchase closes the Paywall once it is approved', async () => {
    const { server, navigation } = await renderPaywall({ store: { purchase: async () => ({ status: 'pending' }) } })
    await press('Start free trial')
    await expectText('Waiting for approval')

    server.setRoutes({ 'GET /entitlement': buildEntitlement() })
    await act(async () => server.sockets[0].emit({ type: 'entitlement_changed', id: null }))

    await expectClosed(navigation)
  })

  test('suggests Restore when 30 s pass without confirmation', async () => {
    await renderPaywall({ routes: { 'POST /purchases': replyError(503, 'store_unavailable') } })
    await press('Start free trial')

    await act(() => jest.advanceTimersByTimeAsync(30_000))

    await expectText('Still confirming, try Restore')
  })

  test('Restore says when there is nothing to restore', async () => {
    await renderPaywall()
    await press('Restore')
    await expectText('No purchase to restore')
  })
})

describe('adult gate', () => {
  test('is locked from a reader screen, with plan names but no price', async () => {
    const { billingStore } = await renderPaywall({ entitlement: EXPIRED, isUngated: false })

    await expectText('Family')
    expect(screen.queryByText(/\$|Restore|Terms/)).toBeNull()
    expect(billingStore.getOffers).not.toHaveBeenCalled()
  })

  test('shows prices after the gate, without the account actions', async () => {
    await renderPaywall({ entitlement: EXPIRED, isUngated: false })
    await press('Ask a grown-up')

    for (const digit of '1985') fireEvent.press(await screen.findByText(digit))
    await press('Continue')

    await expectText('$10.99')
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull()
  })

  test('closes in the background', async () => {
    await renderPaywall()
    await expectText('$10.99')

    await changeAppState('background')

    expect(screen.queryByText('$10.99')).toBeNull()
  })

  test('stays open during checkout', async () => {
    const checkout = createDeferred()
    await renderPaywall({ store: { purchase: () => checkout.promise } })
    await press('Start free trial')

    await changeAppState('background')
    await act(async () => checkout.resolve({ status: 'cancelled' }))

    await waitFor(() => expect(screen.getByRole('button', { name: 'Start free trial' })).not.toBeBusy())
  })
})

describe('directly after sign-in', () => {
  test('leads to saved stories', async () => {
    const { navigation } = await renderPaywall({ entitlement: EXPIRED, routes: { 'GET /profiles': { items: [buildProfile({ storyCount: 2 })] } } })
    await press('Read saved stories')
    await expectClosed(navigation)
  })

  test.each([['Sign out', 'Sign out?'], ['Delete account', 'Delete your account?']])('offers %s', async (name, confirmation) => {
    await renderPaywall()
    await press(name)
    await expectText(confirmation)
  })
})
