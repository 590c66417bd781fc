import { act, screen, waitFor } from '@testing-library/react-native'
import { AccountScreen } from '../../../lib/screens/account/AccountScreen'
import { buildAccount, buildEntitlement, buildExport, renderScreen } from '../../support'
import { press } from '../../support/actions'

const renderAccount = (routes) => renderScreen(AccountScreen, { routes: { 'GET /exports': { items: [] }, ...routes } })
const renderPlan = (fields) => renderAccount({ 'GET /entitlement': buildEntitlement({ currentPeriodEnd: '2027-01-22T12:00:00Z', ...fields }) })

jest.useFakeTimers()

test.each([
  [{}, 'Active', 'Renews on'],
  [{ willRenew: false }, 'Active', 'Ends on'],
  [{ status: 'trialing', trialEndsAt: '2027-01-22T12:00:00Z' }, 'Free trial', 'Trial ends on'],
  [{ status: 'expired', isEntitled: false }, 'Expired', 'Ended on']
])('the entitlement %j shows "%s" and "%s"', async (fields, status, dateLabel) => {
  await renderPlan(fields)
  expect(await screen.findByText(status)).toBeVisible()
  expect(screen.getByText(dateLabel)).toBeVisible()
  expect(screen.getByText('January 22, 2027')).toBeVisible()
})

test('a past due plan is managed in the store', async () => {
  const { services } = await renderPlan({ status: 'past_due', isEntitled: false })
  await press('Manage subscription')
  expect(services.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions')
})

test.each([
  [{ status: 'expired', isEntitled: false }, 'See plans'],
  [{ plan: 'individual', profileLimit: 1 }, 'Upgrade to Family']
])('the entitlement %j opens the Paywall through "%s"', async (fields, buttonName) => {
  const { navigation } = await renderPlan(fields)
  await press(buttonName)
  expect(navigation.getCurrentRoute().name).toBe('Paywall')
})

test('saves the interface language', async () => {
  const { server } = await renderAccount({ 'PATCH /account': ({ body }) => buildAccount(body) })
  await press(/App language/)
  await press('Deutsch', 'radio')
  await waitFor(() => expect(screen.queryByRole('radio')).toBeNull())
  expect(server.getRequests('PATCH /account')[0].body).toEqual({ interfaceLanguage: 'de' })
})

test('a requested export is polled until its link can be shared', async () => {
  const pendingExport = buildExport()
  const { server, services } = await renderAccount({ 'POST /exports': pendingExport })
  await press(/Export your data/)
  await press('Prepare export')
  await screen.findByText('Preparing your export')
  server.setRoutes({ 'GET /exports': { items: [{ ...pendingExport, status: 'ready', url: 'https://files.test/export', expiresAt: '2027-01-11T12:00:00Z' }] } })
  await act(() => jest.advanceTimersByTimeAsync(3000))
  await press('Share the link')
  expect(services.share).toHaveBeenCalledWith({ url: 'https://files.test/export', title: 'Storytrail data export' })
})

test('a failed export can be requested again', async () => {
  await renderAccount({ 'GET /exports': { items: [buildExport({ status: 'failed' })] }, 'POST /exports': buildExport() })
  await press(/The last export didn’t work/)
  await press('Try again')
  expect(await screen.findByText('Preparing your export')).toBeVisible()
})
