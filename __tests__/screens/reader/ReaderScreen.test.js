import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { colors } from '../../../lib/constants/colors'
import { ReaderScreen } from '../../../lib/screens/reader/ReaderScreen'
import { buildNode, buildQuiz, buildWord, changeAppState } from '../../support'
import { press } from '../../support/actions'
import { pressWhenEnabled } from '../../support/pressWhenEnabled'
import { createFakeSpeechEngine } from '../../support/fakeSpeechEngine'
import { buildPath, buildText, renderStoryScreen } from '../../support/storyScreens'

jest.useFakeTimers()

const NODES_ROUTE = 'POST /stories/:id/nodes'

const renderReader = options => renderStoryScreen(ReaderScreen, options)

const word = buildWord({ timesSeen: 3 })
const storyWithPracticeWord = {
  practiceWords: [word],
  nodes: [buildNode({ text: 'She lit the “lantern.”', practiceWordSpans: [{ wordId: word.id, start: 13, end: 20 }] })]
}

describe('position', () => {
  const story = { nodes: buildPath(3), currentNodeIndex: 2 }

  it('shows an earlier page with only its chosen choice enabled, and returns without a request', async () => {
    const { server } = await renderReader({ story })
    await press('Go back')
    expect(screen.getByLabelText('Text of page 2.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Choice B/ })).toBeDisabled()
    await pressWhenEnabled(/^Choice A/)
    expect(screen.getByLabelText('Text of page 3.')).toBeOnTheScreen()
    expect(server.getRequests(NODES_ROUTE)).toEqual([])
  })

  it('takes the later position of another device instead of overwriting it', async () => {
    const { server, navigation, session, story: cachedStory, profile } = await renderReader({ story: { ...story, currentNodeIndex: 0 } })
    await press('Close')
    await act(() => session.outbox.flush())
    server.requests.length = 0
    server.setRoutes({ 'GET /stories/:id': { ...cachedStory, currentNodeIndex: 2 } })
    await act(() => session.queryClient.invalidateQueries({ refetchType: 'none' }))

    await act(async () => navigation.navigate('Reader', { profileId: profile.id, storyId: cachedStory.id }))
    expect(await screen.findByLabelText('Text of page 3.')).toBeOnTheScreen()
    await act(() => session.outbox.flush())
    expect(server.getRequests('PUT /stories/:id/position').map(({ body }) => body.nodeIndex)).toEqual([2])
  })

  it('opens a completed story at its first page', async () => {
    await renderReader({ story: { ...story, status: 'completed' } })
    expect(screen.getByLabelText('Text of page 1.')).toBeOnTheScreen()
  })
})

describe('the ending', () => {
  const story = { nodes: buildPath(5, { hasEnding: true }), currentNodeIndex: 4 }

  it('fetches the quiz while it is read and leads to it without completing the story', async () => {
    const { server, navigation } = await renderReader({ story, routes: { 'POST /stories/:id/quiz': buildQuiz() } })
    await waitFor(() => expect(server.getRequests('POST /stories/:id/quiz')).toHaveLength(1))
    await pressWhenEnabled('Take the quiz')
    expect(navigation.getCurrentRoute().name).toBe('Quiz')
    expect(server.getRequests('POST /stories/:id/completion')).toEqual([])
  })

  it('completes the story without a quiz when quizzes are off', async () => {
    const { server, navigation } = await renderReader({ story, profile: { quizzesOn: false } })
    await pressWhenEnabled('Finish story')
    expect(navigation.getCurrentRoute().name).toBe('StoryEnd')
    await waitFor(() => expect(server.getRequests('POST /stories/:id/completion')).toHaveLength(1))
    expect(server.getRequests('POST /stories/:id/quiz')).toEqual([])
  })
})

describe('read-aloud', () => {
  it('highlights the spoken word and stops on a page turn', async () => {
    const { speechEngine } = await renderReader({ story: { nodes: buildPath(2) } })
    await press('Read to me')
    act(() => speechEngine.emitBoundary(8, 4))
    expect(screen.getByText('page')).toHaveStyle({ backgroundColor: colors.highlight })
    expect(screen.getByText('Text')).not.toHaveStyle({ backgroundColor: colors.highlight })
    await press('Next page')
    expect(speechEngine.getCurrentText()).toBeNull()
  })

  it('pauses in the background and resumes at the same word', async () => {
    const { speechEngine } = await renderReader()
    await press('Read to me')
    act(() => speechEngine.emitBoundary(4, 3))
    await changeAppState('background')
    await changeAppState('active')
    await press('Keep going')
    expect(speechEngine.getCurrentText()).toBe('ran.')
  })

  it('speaks a tapped word in the language of the story', async () => {
    const { speechEngine } = await renderReader({ story: { language: 'de' } })
    fireEvent.press(screen.getByText('ran.'))
    expect(speechEngine.utterances).toMatchObject([{ text: 'ran', voice: 'de-DE-1' }])
  })

  it('hides its controls without a voice', async () => {
    await renderReader({ services: { speechEngine: createFakeSpeechEngine({ voices: [] }) } })
    expect(screen.queryByRole('button', { name: /^(Read to me|Listen)/ })).toBeNull()
    expect(screen.getByRole('button', { name: 'See the choices' })).toBeOnTheScreen()
  })
})

describe('passage mode', () => {
  const options = { profile: { passageMode: true }, story: { nodes: [buildNode({ text: buildText(50) })] } }

  it('shows the choices only with the last passage', async () => {
    await renderReader(options)
    expect([screen.queryByText('Word26'), screen.queryByRole('button', { name: /^Choice A/ })]).toEqual([null, null])
    await press('Next')
    expect(screen.getByText('Word26')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Choice A/ })).toBeOnTheScreen()
  })

  it('scrolls on Next while the passage continues below the viewport', async () => {
    await renderReader(options)
    const scrollView = screen.getByTestId('reader-scroll')
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 480 } } })
    fireEvent(screen.getByLabelText(buildText(25)), 'layout', { nativeEvent: { layout: { y: 60, height: 400 } } })
    await press('Next')
    expect(screen.getByText('Word1')).toBeOnTheScreen()

    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 1000 } } })
    await press('Next')
    expect(screen.getByText('Word26')).toBeOnTheScreen()
  })

  it('reopens at the passage where it was closed', async () => {
    const { profile, story, unmount } = await renderReader(options)
    await press('Next')
    unmount()

    await renderReader({ profile, story })
    expect(screen.getByText('Word26')).toBeOnTheScreen()
  })

  it('follows read-aloud into the next passage', async () => {
    const { speechEngine } = await renderReader(options)
    await press('Read to me')
    for (let sentenceCount = 0; sentenceCount < 5; sentenceCount++) act(() => speechEngine.finish())
    expect(screen.getByText('Word26')).toHaveStyle({ backgroundColor: colors.highlight })
  })
})

describe('practice words', () => {
  it('shows the definition on a tap', async () => {
    await renderReader({ story: storyWithPracticeWord })
    fireEvent.press(screen.getByText('lantern'))
    expect(screen.getByText(word.definition)).toBeOnTheScreen()
    expect(screen.getByText('You have met this word in 3 stories')).toBeOnTheScreen()
  })

  it('keeps the word highlighted while its definition is open', async () => {
    const { speechEngine } = await renderReader({ story: storyWithPracticeWord })
    const wordElement = screen.getByText('lantern')
    fireEvent.press(wordElement)
    act(() => speechEngine.finish())
    expect(wordElement).toHaveStyle({ color: colors.textPrimary })
  })

  it('offers the definition to a screen reader as an action of the paragraph', async () => {
    await renderReader({ story: storyWithPracticeWord })
    const paragraph = screen.getByLabelText('She lit the “lantern.”')
    const [{ name, label }] = paragraph.props.accessibilityActions
    fireEvent(paragraph, 'accessibilityAction', { nativeEvent: { actionName: name } })
    expect(label).toBe('What does lantern mean?')
    expect(screen.getByText(word.definition)).toBeOnTheScreen()
  })
})

describe('the dyslexic font', () => {
  const profile = { font: 'dyslexic', textSize: 'xl' }

  it('applies to the page, the choices and the definition after a cold start offline', async () => {
    const firstRun = await renderReader({ profile, story: storyWithPracticeWord })
    firstRun.unmount()

    await renderReader({ profile: firstRun.profile, story: firstRun.story, isOnline: false })
    fireEvent.press(screen.getByText('lantern'))
    const options = { includeHiddenElements: true }
    expect(screen.getByText('She', options)).toHaveStyle({ fontFamily: 'OpenDyslexic-Regular', fontSize: 28 })
    expect(screen.getByText('Follow the fox', options)).toHaveStyle({ fontFamily: 'OpenDyslexic-Bold' })
    expect(screen.getByText(word.definition)).toHaveStyle({ fontFamily: 'OpenDyslexic-Regular', fontSize: 28 })
  })

  it('keeps the letters of fi and fl apart', async () => {
    await renderReader({ profile, story: { nodes: [buildNode({ text: 'firefly' })] } })
    expect(screen.getByText('f\u200Ciref\u200Cly')).toBeOnTheScreen()
  })

  it('lets a long word wrap within the line instead of clipping it', async () => {
    await renderReader({ profile, story: { nodes: [buildNode({ text: 'Taschenlampe' })] } })
    expect(screen.getByText('Taschenlampe')).toHaveStyle({ maxWidth: '100%' })
    expect(screen.getByText('Taschenlampe')).not.toHaveProp('numberOfLines')
  })
})

it('reports the story only after a confirmation, and leaves it', async () => {
  const { server, navigation } = await renderReader()
  await press('Flag this story')
  expect(server.getRequests('POST /stories/:id/report')).toEqual([])
  await press('Hide it')
  await waitFor(() => expect(server.getRequests('POST /stories/:id/report')).toHaveLength(1))
  expect(navigation.getCurrentRoute().name).toBe('Library')
})
