import { act, screen, waitFor } from '@testing-library/react-native'
import { ReaderScreen } from '../../../lib/screens/reader/ReaderScreen'
import { StoryEndScreen } from '../../../lib/screens/storyEnd/StoryEndScreen'
import { buildQuiz, buildStory, buildWord, replyError } from '../../support'
import { press } from '../../support/actions'
import { pressWhenEnabled } from '../../support/pressWhenEnabled'
import { advanceSeconds, buildPath, buildText, renderStoryScreen } from '../../support/storyScreens'

jest.useFakeTimers()

const READ_AGAIN_ROUTE = 'POST /stories/:id/read-again'

const word = buildWord()
const finishedStory = {
  status: 'completed',
  nodes: buildPath(5, { hasEnding: true, wordCount: 160, practiceWordSpans: [{ wordId: word.id, start: 0, end: 4 }] }),
  practiceWords: [word],
  sessions: [{ id: 'session', wordsRead: 800, activeSeconds: 480, listenedWordCount: 0 }]
}

const renderStoryEnd = options => renderStoryScreen(StoryEndScreen, { story: finishedStory, ...options })

it('shows every figure and no level', async () => {
  await renderStoryEnd({ story: { ...finishedStory, quiz: buildQuiz({ answers: [0, 1, 0], score: 2 }) } })
  for (const label of ['800 words', '8 minutes', '100 words/min', '2/3 quiz']) expect(screen.getByLabelText(label)).toBeOnTheScreen()
  expect(screen.getByText('lantern')).toBeOnTheScreen()
  expect(screen.queryByText(/\d+L\b|level/i)).toBeNull()
})

it('shows no score without a quiz', async () => {
  await renderStoryEnd()
  expect(screen.queryByText('quiz')).toBeNull()
})

it('includes the session of a story that was finished offline', async () => {
  const { server } = await renderStoryScreen(ReaderScreen, {
    profile: { quizzesOn: false },
    story: { nodes: buildPath(1, { hasEnding: true, text: buildText(100) }) },
    screens: { StoryEnd: StoryEndScreen }
  })
  await act(() => server.setOnline(false))
  await advanceSeconds(50)
  await pressWhenEnabled('Finish story')
  expect(await screen.findByLabelText('120 words/min')).toBeOnTheScreen()
  expect(screen.getByLabelText('1 minute')).toBeOnTheScreen()
})

describe('Read again', () => {
  it('opens the copy in place of Story End', async () => {
    const copy = buildStory()
    const { navigation } = await renderStoryEnd({ routes: { [READ_AGAIN_ROUTE]: copy } })
    await press('Read again')
    await waitFor(() => expect(navigation.getRootState().routes).toMatchObject([{ name: 'Previous' }, { name: 'Reader', params: { storyId: copy.id } }]))
  })

  it('opens the Paywall on a 402', async () => {
    const { navigation } = await renderStoryEnd({ routes: { [READ_AGAIN_ROUTE]: replyError(402, 'subscription_required') } })
    await press('Read again')
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Paywall'))
  })

  it('shows the offline message without a network', async () => {
    const { server } = await renderStoryEnd()
    await act(() => server.setOnline(false))
    await press('Read again')
    expect(await screen.findByText(/offline — connect to continue/)).toBeOnTheScreen()
  })
})
