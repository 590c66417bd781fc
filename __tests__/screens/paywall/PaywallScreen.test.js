import { screen } from '@testing-library/react-native'
import { PaywallScreen } from '../../../lib/screens/paywall/PaywallScreen'
import { buildEmptyEntitlement, renderScreen } from '../../support'

test('offers', async () => {
  await renderScreen(PaywallScreen, { params: { isUngated: true }, routes: { 'GET /entitlement': buildEmptyEntitlement() } })
  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen()
})
