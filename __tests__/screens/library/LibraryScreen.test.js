import { act, fireEvent, screen } from '@testing-library/react-native'
import { LibraryScreen } from '../../../lib/screens/library/LibraryScreen'
import { buildEntitlement, buildProfile, buildStorySummary, renderScreen, replyError } from '../../support'

jest.useFakeTimers()

const STORIES_ROUTE = 'GET /profiles/:id/stories'
// For the window that the Jest preset reports: 750 points wide, at font scale 2.
const COLUMN_COUNT = 3
const profileId = 'profile-1'

const buildUnfinished = overrides => buildStorySummary({ profileId, ...overrides })
const buildFinished = overrides => buildUnfinished({ status: 'completed', nodeCount: 5, completedAt: '2025-03-09T09:00:00Z', ...overrides })
const buildPage = (items, nextCursor = null) => ({ items, nextCursor })

const renderLibrary = async (stories, { profile, routes } = {}) => {
  const view = await renderScreen(LibraryScreen, {
    params: { profileId },
    routes: { 'GET /profiles': { items: [buildProfile({ id: profileId, ...profile })] }, [STORIES_ROUTE]: buildPage(stories), ...routes }
  })
  await screen.findByRole('heading', { name: 'Hi, Mia!' })
  return view
}

const findButton = name => screen.findByRole('button', { name })
const pressButton = async name => fireEvent.press(await findButton(name))
const getCoverLabels = () => screen.getAllByLabelText(/, (page|finished)/).map(cover => cover.props.accessibilityLabel)

const scrollToEnd = async () => {
  const list = await screen.findByTestId('story-list')
  await act(async () => fireEvent(list, 'endReached'))
}

describe('stories', () => {
  it('invites a first story when there is none', async () => {
    await renderLibrary([])
    expect(await screen.findByRole('heading', { name: 'Start your first adventure' })).toBeOnTheScreen()
  })

  it('continues the story that was read last', async () => {
    const latest = buildUnfinished({ lastReadAt: '2025-03-05T09:00:00Z' })
    const { navigation } = await renderLibrary([buildUnfinished(), latest])
    await pressButton('Continue')
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Reader', params: { profileId, storyId: latest.id } })
  })

  it('lists unfinished stories before finished ones', async () => {
    const latest = buildUnfinished({ lastReadAt: '2025-03-05T09:00:00Z' })
    await renderLibrary([buildFinished({ title: 'Old' }), buildUnfinished({ title: 'Open', nodeCount: 3, currentNodeIndex: 2 }), latest])
    await findButton('Continue')
    expect(getCoverLabels()).toEqual(['Open, page 3 of 5', 'Old, finished'])
  })

  it('has no Continue card when every story is finished', async () => {
    await renderLibrary([buildFinished()])
    await findButton('The Lost Comet, finished')
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull()
  })

  it('retries a failed story with nodes in the Reader', async () => {
    const { navigation } = await renderLibrary([buildUnfinished({ status: 'failed' })])
    await pressButton('Try again')
    expect(navigation.getCurrentRoute().name).toBe('Reader')
  })

  it('retries a failed story without nodes in the loader', async () => {
    const story = buildUnfinished({ status: 'failed', nodeCount: 0, title: null, coverSpriteId: null, theme: 'ocean' })
    const { navigation } = await renderLibrary([story])
    await pressButton('A new adventure, try again')
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'StoryLoader', params: { storyId: story.id, theme: 'ocean', lengthNodes: 5 } })
  })

  it('keeps the stories under a banner when offline', async () => {
    const { server } = await renderLibrary([buildFinished()])
    await findButton('The Lost Comet, finished')
    await act(() => server.setOnline(false))
    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/)
    expect(getCoverLabels()).toEqual(['The Lost Comet, finished'])
  })
})

describe('list', () => {
  const replyWithPages = secondPage => ({ query }) => query.cursor ? secondPage : buildPage([buildFinished()], 'cursor-1')

  it('loads the next page at its end', async () => {
    await renderLibrary([], { routes: { [STORIES_ROUTE]: replyWithPages(buildPage([buildFinished({ title: 'Older' })])) } })
    await scrollToEnd()
    expect(await findButton('Older, finished')).toBeOnTheScreen()
  })

  it('offers to load a page again after it failed', async () => {
    const { server } = await renderLibrary([], { routes: { [STORIES_ROUTE]: replyWithPages(replyError(422, 'invalid_request')) } })
    await scrollToEnd()
    const retryButton = await findButton('Show more stories')
    server.setRoutes({ [STORIES_ROUTE]: buildPage([buildFinished({ title: 'Older' })]) })
    fireEvent.press(retryButton)
    expect(await findButton('Older, finished')).toBeOnTheScreen()
  })

  it('reloads on pull to refresh', async () => {
    const { server } = await renderLibrary([buildFinished()])
    await findButton('The Lost Comet, finished')
    server.setRoutes({ [STORIES_ROUTE]: buildPage([buildFinished({ title: 'Newer' })]) })
    await act(() => screen.getByTestId('story-list').props.refreshControl.props.onRefresh())
    expect(await findButton('Newer, finished')).toBeOnTheScreen()
  })

  it.each([50, 500])('mounts only three rows of %i stories', async storyCount => {
    await renderLibrary(Array.from({ length: storyCount }, () => buildFinished()))
    await screen.findByText('My stories')
    expect(getCoverLabels()).toHaveLength(3 * COLUMN_COUNT)
  })
})

describe('New story', () => {
  it('opens Story Setup', async () => {
    const { navigation } = await renderLibrary([])
    await pressButton('New story')
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'StorySetup', params: { profileId } })
  })

  it('opens the Paywall without entitlement', async () => {
    const entitlement = buildEntitlement({ status: 'expired', isEntitled: false })
    const { navigation } = await renderLibrary([], { profile: { canGenerate: false }, routes: { 'GET /entitlement': entitlement } })
    await pressButton('New story')
    expect(navigation.getCurrentRoute().name).toBe('Paywall')
  })

  it('asks for a grown-up when the profile is not in the plan', async () => {
    const { navigation } = await renderLibrary([], { profile: { canGenerate: false } })
    await pressButton('New story')
    expect(screen.getByRole('heading', { name: 'Ask a grown-up' })).toBeOnTheScreen()
    expect(navigation.getCurrentRoute().name).toBe('Library')
  })
})
