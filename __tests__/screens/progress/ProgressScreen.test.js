import { screen, waitFor } from '@testing-library/react-native'
import { ProgressScreen } from '../../../lib/screens/progress/ProgressScreen'
import { buildLevelChange, buildProfile, buildProgress, buildStorySummary, renderScreen } from '../../support'
import { press } from '../../support/actions'

jest.useFakeTimers()

const profile = buildProfile()
const story = buildStorySummary({ profileId: profile.id })

const renderProgress = ({ progress, stories = {}, routes } = {}) => renderScreen(ProgressScreen, {
  params: { profileId: profile.id },
  routes: {
    'GET /profiles': { items: [profile] },
    'GET /profiles/:id/progress': buildProgress(progress),
    'GET /profiles/:id/stories': ({ query }) => ({ items: stories[query.scope] ?? [], nextCursor: null }),
    ...routes
  }
})

test('without sessions each section says what comes next', async () => {
  await renderProgress()
  expect(await screen.findByText('No stories yet')).toBeVisible()
  expect(screen.getByText(/The chart starts when Mia/)).toBeVisible()
  expect(screen.getByLabelText('Quiz average: –')).toBeVisible()
})

test('shows the figures', async () => {
  await renderProgress({ progress: { totalMinutes: 16400, listeningMinutes: 12, longestSessionSeconds: 1080, storiesCompleted: 9, quizAveragePercent: 85 } })
  await screen.findByLabelText('Total reading: 16,400 min')
  const labels = ['Longest session: 18 min', 'Stories finished: 9', 'Quiz average: 85%', 'Of the total, spent listening: 12 min']
  labels.forEach((label) => expect(screen.getByLabelText(label)).toBeVisible())
})

test.each([
  [[{ date: '2027-01-10', wpm: 98 }], '98 words per minute on January 10, 2027.'],
  [[{ date: '2027-01-02', wpm: 72 }, { date: '2027-01-10', wpm: 98 }], 'Over 2 reading days, from 72 words per minute on January 2, 2027 to 98 on January 10, 2027. The highest was 98.']
])('the chart of %j has a text alternative', async (wpmPoints, expected) => {
  await renderProgress({ progress: { wpmPoints } })
  expect(await screen.findByRole('img', { name: expected })).toBeVisible()
})

test('the history loads older changes on request', async () => {
  const latestChange = buildLevelChange()
  await renderProgress({
    progress: { levelChanges: [latestChange] },
    routes: {
      'GET /profiles/:id/level-changes': ({ query }) => query.cursor
        ? { items: [buildLevelChange({ from: 300, to: 450, reason: 'manual' })], nextCursor: null }
        : { items: [latestChange], nextCursor: 'next' }
    }
  })
  await press(/History/)
  await press('Show more')
  expect(await screen.findByText('300L to 450L')).toBeVisible()
})

test('a capped level leads to the settings', async () => {
  const { navigation } = await renderProgress({ progress: { isLevelCapped: true } })
  await press('Open reading settings')
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'ProfileForm', params: { profileId: profile.id } })
})

test('a story opens its read-only path', async () => {
  const { navigation } = await renderProgress({ stories: { library: [story] } })
  await press(/The Lost Comet/)
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'StoryPath', params: { profileId: profile.id, storyId: story.id, isReadOnly: true } })
})

test('lists ten more stories at a time, across pages', async () => {
  const stories = Array.from({ length: 21 }, () => buildStorySummary({ profileId: profile.id }))
  const listStories = ({ query }) => {
    if (query.scope === 'reported') return { items: [], nextCursor: null }
    return query.cursor ? { items: stories.slice(12), nextCursor: null } : { items: stories.slice(0, 12), nextCursor: 'next' }
  }
  await renderProgress({ routes: { 'GET /profiles/:id/stories': listStories } })
  expect(await screen.findAllByText('The Lost Comet')).toHaveLength(10)
  await press('Show more')
  await waitFor(() => expect(screen.getAllByText('The Lost Comet')).toHaveLength(20))
})

test('a reported story can be restored', async () => {
  const stories = { reported: [{ ...story, reportedAt: '2027-01-10T09:00:00Z' }] }
  await renderProgress({ stories, routes: { 'DELETE /stories/:id/report': () => { Object.assign(stories, { reported: [], library: [story] }) } } })
  await press('Restore to Library: The Lost Comet')
  await waitFor(() => expect(screen.queryByText('Flagged stories')).toBeNull())
  expect(await screen.findByText('On page 1 of 5')).toBeVisible()
})
