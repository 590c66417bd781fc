import { screen, waitFor } from '@testing-library/react-native'
import { DeleteAccountSheet } from '../../lib/components/DeleteAccountSheet'
import { buildEntitlement, renderWithProviders, replyError } from '../support'
import { press } from '../support/actions'
import { SignedInOnly } from '../support/SignedInOnly'

jest.useFakeTimers()

const renderSheet = (entitlement, reply) => renderWithProviders(<SignedInOnly><DeleteAccountSheet isVisible /></SignedInOnly>, {
  routes: { 'GET /entitlement': buildEntitlement(entitlement), 'DELETE /account': reply }
})

test('a renewing App Store subscription opens the manage page before deletion is offered', async () => {
  const { services, server } = await renderSheet({ store: 'app_store' })
  await press('Open subscriptions')
  await press('Continue')
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeVisible()
  expect(services.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions')
  expect(server.getRequests('DELETE /account')).toEqual([])
})

test('a second tap after the manage page opens cannot delete the account', async () => {
  await renderSheet({ store: 'app_store' })
  await press('Open subscriptions')
  await screen.findByRole('button', { name: 'Continue' })
  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull()
})

test('a Google Play subscriber deletes in one step and is signed out', async () => {
  const { services, server } = await renderSheet({ store: 'google_play' })
  await screen.findByText(/Your subscription is canceled/)
  await press('Delete account')
  await waitFor(async () => expect(await services.tokenStorage.load()).toBeNull())
  expect(server.getRequests('DELETE /account')).toHaveLength(1)
})

test('a failed deletion is shown and keeps the token', async () => {
  const { services } = await renderSheet({ willRenew: false }, replyError(500, 'server_error'))
  await press('Delete account')
  expect(await screen.findByRole('alert')).toHaveTextContent(/having trouble/)
  expect(await services.tokenStorage.load()).not.toBeNull()
})
