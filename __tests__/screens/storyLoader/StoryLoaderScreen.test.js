import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { StoryLoaderScreen } from '../../../lib/screens/storyLoader/StoryLoaderScreen'
import { buildNode, buildProfile, buildStory, createDeferred, renderScreen, replyError } from '../../support'

const CREATE_ROUTE = 'POST /profiles/:id/stories'
const NODES_ROUTE = 'POST /stories/:id/nodes'

const profile = buildProfile({ heroName: 'D’Arcy' })
const story = buildStory({ profileId: profile.id, nodes: [], status: 'generating', title: null })
const firstNode = { ...buildNode(), storyTitle: 'The Lost Comet', practiceWords: [] }

const renderLoader = ({ routes, params, ...options } = {}) => renderScreen(StoryLoaderScreen, {
  params: { profileId: profile.id, theme: 'ocean', lengthNodes: 8, ...params },
  routes: { 'GET /profiles': { items: [profile] }, 'GET /stories/:id': story, [CREATE_ROUTE]: story, [NODES_ROUTE]: firstNode, ...routes },
  ...options
})

const waitForRoute = (navigation, name) => waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name))

it('creates the story, then replaces itself with the Reader', async () => {
  const { navigation, server } = await renderLoader()
  await waitForRoute(navigation, 'Reader')
  expect(server.getRequests(CREATE_ROUTE).map(({ body }) => body)).toEqual([{ theme: 'ocean', lengthNodes: 8 }])
  expect(navigation.getRootState().routes).toMatchObject([{ name: 'Previous' }, { params: { profileId: profile.id, storyId: story.id } }])
})

it('names the hero while the first node is generated', async () => {
  await renderLoader({ routes: { [NODES_ROUTE]: () => createDeferred().promise } })
  expect(await screen.findByText('Finding flippers for D’Arcy.')).toBeOnTheScreen()
})

it('resumes an existing story without creating another', async () => {
  const { navigation, server } = await renderLoader({ params: { storyId: story.id } })
  await waitForRoute(navigation, 'Reader')
  expect(server.getRequests(CREATE_ROUTE)).toEqual([])
})

it('retries a failed node in the same story', async () => {
  const { navigation, server } = await renderLoader({ routes: { [NODES_ROUTE]: replyError(502, 'generation_failed') } })
  await screen.findByRole('heading', { name: "Story couldn't continue — try again" })
  server.setRoutes({ [NODES_ROUTE]: firstNode })
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  await waitForRoute(navigation, 'Reader')
  expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1)
})

it('shows the offline message without a connection', async () => {
  await renderLoader({ isOnline: false })
  expect(await screen.findByRole('heading', { name: "You're offline — connect to continue" })).toBeOnTheScreen()
})

it.each([
  [429, 'story_limit_reached', 'That’s a lot of stories for one day!'],
  [402, 'profile_not_in_plan', 'Ask a grown-up']
])('explains %i %s and offers no retry', async (status, code, heading) => {
  await renderLoader({ routes: { [CREATE_ROUTE]: replyError(status, code) } })
  await screen.findByRole('heading', { name: heading })
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull()
})

it('opens the Paywall when the subscription has lapsed', async () => {
  const { navigation } = await renderLoader({ routes: { [CREATE_ROUTE]: replyError(402, 'subscription_required') } })
  await waitForRoute(navigation, 'Paywall')
  expect(navigation.getRootState().routes).toHaveLength(2)
})

it('finishes the first node without opening the Reader after Close', async () => {
  const creation = createDeferred()
  const { navigation, server } = await renderLoader({ routes: { [CREATE_ROUTE]: () => creation.promise } })
  fireEvent.press(screen.getByRole('button', { name: 'Close' }))
  await act(async () => creation.resolve(story))
  await waitFor(() => expect(server.getRequests(NODES_ROUTE)).toHaveLength(1))
  expect(navigation.getCurrentRoute().name).toBe('Library')
})
