import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { useSessionRecovery } from '../../../lib/readingSession/useSessionStore'
import { ReaderScreen } from '../../../lib/screens/reader/ReaderScreen'
import { changeAppState, createDeferred, renderHookWithProviders } from '../../support'
import { press } from '../../support/actions'
import { pressWhenEnabled } from '../../support/pressWhenEnabled'
import { advanceSeconds, buildNodeResponse, buildPath, buildText, renderStoryScreen } from '../../support/storyScreens'

jest.useFakeTimers()

const SESSIONS_ROUTE = 'PUT /reading-sessions/:id'
const text = buildText(50)

const renderReader = options => renderStoryScreen(ReaderScreen, { story: { nodes: buildPath(3, { text }) }, ...options })

const getSavedSessions = async server => {
  await advanceSeconds(1)
  return server.getRequests(SESSIONS_ROUTE).map(({ body }) => body)
}

const closeReader = async server => {
  await press('Close')
  return getSavedSessions(server)
}

it('records a reader of 30 WPM in passage mode within 10%', async () => {
  const { server } = await renderReader({ profile: { passageMode: true }, story: { nodes: buildPath(2, { text: buildText(150) }) } })
  for (let passageIndex = 0; passageIndex < 6; passageIndex++) {
    await advanceSeconds(screen.getAllByText(/^word\d+\.?$/i).length * 2)
    await press(passageIndex < 5 ? 'Next' : 'Next page')
  }
  const [{ wordsRead, activeSeconds }] = await closeReader(server)
  expect(wordsRead).toBe(150)
  expect(Math.abs(wordsRead / (activeSeconds / 60) - 30)).toBeLessThanOrEqual(3)
})

it('does not count the passages before the one at which the story reopened', async () => {
  const firstRun = await renderReader({ profile: { passageMode: true } })
  await press('Next')
  firstRun.unmount()

  const { server } = await renderReader({ profile: firstRun.profile, story: firstRun.story })
  await advanceSeconds(50)
  await press('Next page')
  expect(await closeReader(server)).toMatchObject([{ wordsRead: 25 }])
})

it('saves nothing under 30 s', async () => {
  const { server } = await renderReader()
  await advanceSeconds(29)
  expect(await closeReader(server)).toEqual([])
})

it('asks "Still reading?" after 60 s idle and credits the gap on a tap', async () => {
  const { server } = await renderReader()
  await advanceSeconds(59)
  expect(screen.queryByRole('button', { name: 'Still reading?' })).toBeNull()
  await advanceSeconds(91)
  await press('Still reading?')
  expect(await closeReader(server)).toMatchObject([{ activeSeconds: 150 }])
})

it('counts scrolling as activity, and the text that has scrolled away as read', async () => {
  const { server } = await renderReader()
  fireEvent(screen.getByLabelText(text), 'layout', { nativeEvent: { layout: { y: 60, height: 400 } } })
  await advanceSeconds(50)
  fireEvent.scroll(screen.getByTestId('reader-scroll'), { nativeEvent: { contentOffset: { y: 2000 } } })
  await advanceSeconds(50)
  expect(await closeReader(server)).toMatchObject([{ activeSeconds: 100, wordsRead: 50 }])
})

it('does not count background time', async () => {
  const { server } = await renderReader()
  await advanceSeconds(20)
  await changeAppState('background')
  await advanceSeconds(45)
  await changeAppState('active')
  await advanceSeconds(20)
  expect(await closeReader(server)).toMatchObject([{ activeSeconds: 40 }])
})

it('does not count the wait for the next node', async () => {
  const response = createDeferred()
  const { server } = await renderReader({ story: { nodes: buildPath(1, { text }) }, routes: { 'POST /stories/:id/nodes': () => response.promise } })
  await advanceSeconds(40)
  await pressWhenEnabled(/^Choice A/)
  await advanceSeconds(20)
  await act(async () => response.resolve(buildNodeResponse({ index: 1 })))
  expect(await closeReader(server)).toMatchObject([{ activeSeconds: 40, wordsRead: 50 }])
})

it('reports a page that was heard through speech as listened, and speech as activity', async () => {
  const { server, speechEngine } = await renderReader()
  await press('Read to me')
  for (let sentenceCount = 0; sentenceCount < 10; sentenceCount++) {
    await advanceSeconds(9)
    act(() => speechEngine.finish())
  }
  expect(await closeReader(server)).toMatchObject([{ activeSeconds: 90, wordsRead: 50, listenedWordCount: 50 }])
})

it('counts neither the words nor the time of the node that Read again copied', async () => {
  const [firstNode, ...otherNodes] = buildPath(3, { text })
  const { server } = await renderReader({ story: { nodes: [{ ...firstNode, isCopy: true }, ...otherNodes] } })
  for (const seconds of [20, 45]) {
    await advanceSeconds(seconds)
    await press('Next page')
  }
  expect(await closeReader(server)).toMatchObject([{ activeSeconds: 45, wordsRead: 50 }])
})

it('sends the session before the completion', async () => {
  const { server } = await renderReader({ profile: { quizzesOn: false }, story: { nodes: buildPath(1, { text, hasEnding: true }) } })
  await advanceSeconds(40)
  await pressWhenEnabled('Finish story')
  await advanceSeconds(1)
  const paths = server.requests.map(({ pathname }) => pathname.match(/reading-sessions|completion/)?.[0])
  expect(paths.filter(Boolean)).toEqual(['reading-sessions', 'completion'])
})

it('sends a session that was in progress when the app was killed', async () => {
  const { unmount } = await renderReader()
  await advanceSeconds(45)
  await press('Next page')
  const storageAtKill = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  unmount()
  await advanceSeconds(1)
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(storageAtKill)

  const { server } = await renderHookWithProviders(useSessionRecovery)
  expect(await getSavedSessions(server)).toMatchObject([{ activeSeconds: 45, wordsRead: 50 }])
})
