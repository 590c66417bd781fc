import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ReaderScreen } from '../../../lib/screens/reader/ReaderScreen'
import { buildNode, createDeferred, replyError } from '../../support'
import { press } from '../../support/actions'
import { pressWhenEnabled } from '../../support/pressWhenEnabled'
import { advanceSeconds, buildNodeResponse, buildPath, renderStoryScreen } from '../../support/storyScreens'

jest.useFakeTimers()

const NODES_ROUTE = 'POST /stories/:id/nodes'
const OFFLINE_MESSAGE = /offline — connect to continue/
const FAILURE_MESSAGE = /couldn.t continue/

const renderReader = options => renderStoryScreen(ReaderScreen, options)
const nextNode = buildNodeResponse({ index: 1, text: 'The tree was tall.' })
const getSavedPosition = server => server.getRequests('PUT /stories/:id/position').at(-1)?.body.nodeIndex

it('shows the node that follows the choice and saves the position', async () => {
  const { server } = await renderReader({ routes: { [NODES_ROUTE]: nextNode } })
  await pressWhenEnabled('Choice B: Climb the tree')
  expect(await screen.findByLabelText('The tree was tall.')).toBeOnTheScreen()
  expect(server.getRequests(NODES_ROUTE)[0].body).toEqual({ index: 1, choiceId: 'b' })
  await waitFor(() => expect(getSavedPosition(server)).toBe(1))
})

it('ignores a second tap and keeps the page while the request is pending', async () => {
  const { server } = await renderReader({ routes: { [NODES_ROUTE]: () => createDeferred().promise } })
  const choices = await screen.findAllByRole('button', { name: /^Choice/, disabled: false })
  await act(async () => [choices[0], ...choices].forEach(choice => fireEvent.press(choice)))
  expect(server.getRequests(NODES_ROUTE)).toHaveLength(1)
  expect(choices[0]).toBeBusy()
  expect(screen.getByLabelText('Mia ran. The fox hid.')).toBeOnTheScreen()
})

it('does not take the second tap of a double tap as a choice on the next page', async () => {
  const { server } = await renderReader({ routes: { [NODES_ROUTE]: nextNode } })
  await pressWhenEnabled(/^Choice A/)
  await screen.findByLabelText('The tree was tall.')
  await press(/^Choice A/)
  await advanceSeconds(1)
  expect(server.getRequests(NODES_ROUTE)).toHaveLength(1)
})

it('keeps the page offline and repeats the same choice on Try again', async () => {
  const { server } = await renderReader({ routes: { [NODES_ROUTE]: nextNode } })
  await act(() => server.setOnline(false))
  await pressWhenEnabled(/^Choice B/)
  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen()
  expect(screen.getByLabelText('Mia ran. The fox hid.')).toBeOnTheScreen()

  await act(() => server.setOnline(true))
  await press('Try again')
  expect(await screen.findByLabelText('The tree was tall.')).toBeOnTheScreen()
  expect(server.getRequests(NODES_ROUTE)[0].body.choiceId).toBe('b')
})

it('continues with Try again after a failed generation', async () => {
  const { server } = await renderReader({ routes: { [NODES_ROUTE]: replyError(502, 'generation_failed') } })
  await pressWhenEnabled(/^Choice A/)
  await screen.findByText(FAILURE_MESSAGE)
  server.setRoutes({ [NODES_ROUTE]: nextNode })
  await press('Try again')
  expect(await screen.findByLabelText('The tree was tall.')).toBeOnTheScreen()
})

it('keeps the failure on screen, busy, while Try again is pending', async () => {
  const { server } = await renderReader({ routes: { [NODES_ROUTE]: replyError(502, 'generation_failed') } })
  await pressWhenEnabled(/^Choice A/)
  await screen.findByText(FAILURE_MESSAGE)
  server.setRoutes({ [NODES_ROUTE]: () => createDeferred().promise })
  await press('Try again')
  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy()
})

it('returns from the failure to the choices on Android back', async () => {
  const { navigation } = await renderReader({ routes: { [NODES_ROUTE]: replyError(502, 'generation_failed') } })
  await pressWhenEnabled(/^Choice A/)
  await screen.findByText(FAILURE_MESSAGE)
  await act(async () => navigation.goBack())
  expect(screen.getByRole('button', { name: /^Choice B/ })).toBeEnabled()
})

it('leaves the failure for the Library', async () => {
  const { navigation } = await renderReader({ routes: { [NODES_ROUTE]: replyError(502, 'generation_failed') } })
  await pressWhenEnabled(/^Choice A/)
  await press('Back to Library')
  expect(navigation.getCurrentRoute().name).toBe('Library')
})

it('opens the Paywall on a 402 and keeps the page', async () => {
  const { navigation } = await renderReader({ routes: { [NODES_ROUTE]: replyError(402, 'subscription_required') } })
  await pressWhenEnabled(/^Choice A/)
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Paywall'))
  await act(async () => navigation.goBack())
  expect(screen.getByRole('button', { name: /^Choice A/ })).toBeEnabled()
})

it('shows the stored path on a 409', async () => {
  const { server, story } = await renderReader({ routes: { [NODES_ROUTE]: replyError(409, 'choice_conflict') } })
  server.setRoutes({ 'GET /stories/:id': { ...story, nodes: buildPath(2) } })
  await pressWhenEnabled(/^Choice B/)
  expect(await screen.findByLabelText('Text of page 2.')).toBeOnTheScreen()
})

it('marks a choice that was taken in an earlier reading', async () => {
  const choices = [{ id: 'a', label: 'Run', wasChosenBefore: true }, { id: 'b', label: 'Hide', wasChosenBefore: false }]
  await renderReader({ story: { nodes: [buildNode({ choices })] } })
  expect(screen.getByRole('button', { name: 'Choice A: Run. You tried this before' })).toBeOnTheScreen()
  expect(screen.getAllByText('You tried this before')).toHaveLength(1)
})
