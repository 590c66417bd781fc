import { screen, waitFor } from '@testing-library/react-native'
import { AdultHubScreen } from '../../../lib/screens/adultHub/AdultHubScreen'
import { buildEntitlement, buildProfile, buildProgress, renderScreen, replyError } from '../../support'
import { press } from '../../support/actions'

jest.useFakeTimers()

const mia = buildProfile()
const leo = buildProfile({ name: 'Leo', avatar: 'lion' })

const renderHub = (routes) => renderScreen(AdultHubScreen, {
  routes: {
    'GET /profiles': { items: [mia, leo] },
    'GET /profiles/:id/stories': { items: [], nextCursor: null },
    'GET /profiles/:id/progress': buildProgress({ lexile: 550, week: { minutes: 46, storiesCompleted: 1, wpm: null, lexileChange: 50 } }),
    ...routes
  }
})

test('shows the week of the first profile', async () => {
  await renderHub()
  expect(await screen.findByLabelText('46 minutes')).toBeVisible()
  expect(screen.getByLabelText('1 story')).toBeVisible()
  expect(screen.getByText('Level up: 550L')).toBeVisible()
})

test('opens the screens of the selected profile', async () => {
  const { navigation } = await renderHub()
  await press('Leo', 'radio')
  await press(/Word list/)
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'WordList', params: { profileId: leo.id } })
})

test('without profiles it still leads to the account', async () => {
  const { navigation } = await renderHub({ 'GET /profiles': { items: [] } })
  await screen.findByText('No readers yet')
  await press(/Account/)
  expect(navigation.getCurrentRoute().name).toBe('Account')
})

test('a week that failed to load can be retried', async () => {
  const { server } = await renderHub({ 'GET /profiles/:id/progress': replyError(500, 'server_error') })
  await screen.findByText(/having trouble/)
  server.setRoutes({ 'GET /profiles/:id/progress': buildProgress({ lexile: 550 }) })
  await press('Try again')
  expect(await screen.findByText(/550L/)).toBeVisible()
})

test('an expired plan leads to the Paywall', async () => {
  const { navigation } = await renderHub({ 'GET /entitlement': buildEntitlement({ status: 'expired', isEntitled: false }) })
  await press('See plans')
  expect(navigation.getCurrentRoute().name).toBe('Paywall')
})

test('after a downgrade the adult picks the profile that can generate', async () => {
  const { server } = await renderHub({
    'GET /entitlement': buildEntitlement({ plan: 'individual', profileLimit: 1 }),
    'GET /profiles': { items: [mia, { ...leo, canGenerate: false }] },
    'POST /profiles/:id/activation': undefined
  })
  await press('Leo', 'radio')
  server.setRoutes({ 'GET /profiles': { items: [{ ...mia, canGenerate: false }, leo] } })
  await press('Give new stories to Leo')
  await waitFor(() => expect(screen.queryByText('Leo can’t start new stories')).toBeNull())
  expect(server.getRequests('POST /profiles/:id/activation')[0].params).toEqual({ id: leo.id })
})
