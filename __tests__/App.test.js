import { act, screen, waitFor } from '@testing-library/react-native'
import { ErrorBoundary } from '../lib/ErrorBoundary'
import { Text } from '../lib/components/Text'
import {
  buildEmptyEntitlement, buildEntitlement, buildNode, buildProfile, buildStorePurchase, buildStory, changeAppState, createDeferred,
  createMockBillingStore, CREDENTIALS, renderWithProviders, replyError
} from './support'
import { press, typeInto } from './support/actions'
import { renderApp } from './support/renderApp'

const profile = buildProfile({ storyCount: 1 })
const story = buildStory({ profileId: profile.id, nodes: [buildNode()] })
const LIBRARY_ROUTES = {
  'GET /profiles': { items: [profile] },
  'GET /profiles/:id/stories': { items: [story], nextCursor: null },
  'GET /stories/:id': story
}

// With real timers, the Library's list updates outside `act`.
jest.useFakeTimers()

const expectHeading = async name => expect(await screen.findByRole('heading', { name })).toBeOnTheScreen()

async function signIn (routes) {
  await renderApp({ isSignedIn: false, routes: { 'POST /auth/code': undefined, 'POST /auth/verify': CREDENTIALS, ...routes } })
  await typeInto('Parent or guardian email', 'parent@example.com')
  await press('Email me a code')
  await typeInto('6-digit code', '123456')
  await press('Sign in')
}

describe('first screen', () => {
  test('sign-in without entitlement opens the Paywall with no gate', async () => {
    await signIn({ 'GET /entitlement': buildEmptyEntitlement() })
    await expectHeading('Try 7 days free')
  })

  test('sign-in with entitlement opens the Profile Picker', async () => {
    await signIn()
    await expectHeading('No readers yet')
  })

  test('a later launch without entitlement or profile opens the locked Paywall', async () => {
    await renderApp({ routes: { 'GET /entitlement': buildEmptyEntitlement() } })
    expect(await screen.findByRole('button', { name: 'Ask a grown-up' })).toBeOnTheScreen()
  })

  test('a later launch without entitlement keeps saved stories reachable', async () => {
    await renderApp({ routes: { ...LIBRARY_ROUTES, 'GET /entitlement': buildEmptyEntitlement() } })
    await press(/^Mia/)
    await expectHeading('Hi, Mia!')
  })

  test("a deleted account's token leads to Sign-in", async () => {
    await renderApp({ routes: { 'GET /:resource': replyError(401, 'unauthorized') } })
    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen()
  })
})

test('a cold start opens a cached story while the server does not answer', async () => {
  const firstLaunch = await renderApp({ routes: LIBRARY_ROUTES })
  await press(/^Mia/)
  await waitFor(() => expect(firstLaunch.server.getRequests('GET /stories/:id')).toHaveLength(1))
  await screen.findAllByText(story.title)
  firstLaunch.unmount()

  await renderApp({ routes: { 'GET /.*': () => createDeferred().promise } })
  await press(/^Mia/)
  await press(/^Continue/)

  expect(await screen.findByRole('button', { name: 'Follow the fox' })).toBeOnTheScreen()
})

test('the Library returns to the Profile Picker when another device deletes its profile', async () => {
  const { server } = await renderApp({ routes: LIBRARY_ROUTES })
  await press(/^Mia/)
  await expectHeading('Hi, Mia!')

  server.setRoutes({ 'GET /profiles': { items: [] } })
  await act(async () => server.sockets[0].emit({ type: 'profile_changed', id: profile.id }))

  await expectHeading('No readers yet')
})

test('the socket closes in the background, and the app catches up in the foreground', async () => {
  const { server } = await renderApp()
  await expectHeading('No readers yet')

  await changeAppState('background')
  server.setRoutes(LIBRARY_ROUTES)
  await changeAppState('active')

  await expectHeading('Who’s reading?')
  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false])
})

test('a purchase that an app kill interrupted is delivered on the next launch', async () => {
  const billingStore = createMockBillingStore({ getPurchases: async () => [buildStorePurchase()] })
  const delivery = createDeferred()
  const { server } = await renderApp({
    services: { billingStore },
    routes: { 'GET /entitlement': buildEmptyEntitlement(), 'POST /purchases': () => delivery.promise }
  })
  await screen.findByRole('button', { name: 'Ask a grown-up' })

  server.setRoutes({ 'GET /entitlement': buildEntitlement() })
  await act(async () => delivery.resolve())

  await expectHeading('No readers yet')
  expect(billingStore.finish).toHaveBeenCalledWith('purchase-1')
})

test('cancelling the gate leaves the adult side', async () => {
  await renderApp({ routes: LIBRARY_ROUTES })
  await press('Grown-ups')
  await press('Close')
  await expectHeading('Who’s reading?')
})

test('a rendering error shows a screen from which the app can be tried again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const getText = jest.fn(() => { throw new Error('render failed') })
  const Content = () => <Text>{getText()}</Text>
  await renderWithProviders(<ErrorBoundary><Content /></ErrorBoundary>)
  await expectHeading('Oops, we lost the trail')

  getText.mockReturnValue('Recovered')
  await press('Try again')

  expect(screen.getByText('Recovered')).toBeOnTheScreen()
  consoleError.mockRestore()
})
