import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { QuizScreen } from '../../../lib/screens/quiz/QuizScreen'
import { buildQuiz, createDeferred, replyError } from '../../support'
import { press } from '../../support/actions'
import { pressWhenEnabled } from '../../support/pressWhenEnabled'
import { advanceSeconds, buildPath, renderStoryScreen } from '../../support/storyScreens'

jest.useFakeTimers()

const QUIZ_ROUTE = 'POST /stories/:id/quiz'
const ANSWERS_ROUTE = 'PUT /stories/:id/quiz/answers'
const COMPLETION_ROUTE = 'POST /stories/:id/completion'

const renderQuiz = ({ quiz = buildQuiz(), ...options } = {}) =>
  renderStoryScreen(QuizScreen, { story: { nodes: buildPath(5, { hasEnding: true }), quiz }, ...options })

it('confirms a correct answer with the explanation', async () => {
  await renderQuiz()
  await pressWhenEnabled('Answer 1A')
  expect(await screen.findByText('That’s right!')).toBeOnTheScreen()
  expect(screen.getByText('Explanation 1.')).toBeOnTheScreen()
})

it('marks an incorrect answer and the correct one', async () => {
  await renderQuiz()
  await pressWhenEnabled('Answer 1C')
  expect(await screen.findByText('Good try!')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Answer 1C. Your answer, not right' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Answer 1A. Right answer' })).toBeDisabled()
})

it('keeps the first of two quick taps', async () => {
  const { server } = await renderQuiz()
  await advanceSeconds(0.5)
  const options = ['Answer 1C', 'Answer 1A'].map(name => screen.getByRole('button', { name }))
  await act(async () => options.forEach(option => fireEvent.press(option)))
  await screen.findByText('Good try!')
  expect(server.getRequests(ANSWERS_ROUTE).map(({ body }) => body.answers)).toEqual([[2]])
})

it('moves on to the next question', async () => {
  await renderQuiz()
  await pressWhenEnabled('Answer 1A')
  await pressWhenEnabled('Next question')
  expect(screen.getByRole('heading', { name: 'Question 2?' })).toBeOnTheScreen()
  expect(screen.queryByText('That’s right!')).toBeNull()
})

it('does not take a double tap on Next as an answer', async () => {
  await renderQuiz()
  await pressWhenEnabled('Answer 1A')
  await pressWhenEnabled('Next question')
  expect(screen.getByRole('button', { name: 'Answer 2D' })).toBeDisabled()
  await advanceSeconds(0.5)
  expect(screen.getByRole('button', { name: 'Answer 2D' })).toBeEnabled()
})

it('resumes at the first unanswered question and completes the story after the answers', async () => {
  const { server, navigation } = await renderQuiz({ quiz: buildQuiz({ answers: [0, 3] }) })
  await pressWhenEnabled('Answer 3C')
  await pressWhenEnabled('See how I did')
  expect(navigation.getCurrentRoute().name).toBe('StoryEnd')
  await waitFor(() => expect(server.getRequests(COMPLETION_ROUTE)).toHaveLength(1))
  const writes = server.requests.filter(({ method }) => method !== 'GET')
  expect(writes.map(({ pathname }) => pathname.split('/').at(-1))).toEqual(['answers', 'completion'])
  expect(writes[0].body).toEqual({ answers: [0, 3, 2] })
})

it('uses the dyslexic font for the question, the answers and the explanation, offline too', async () => {
  const { server } = await renderQuiz({ profile: { font: 'dyslexic' } })
  await act(() => server.setOnline(false))
  await pressWhenEnabled('Answer 1A')
  expect(await screen.findByText('Explanation 1.')).toHaveStyle({ fontFamily: 'OpenDyslexic-Regular' })
  expect(screen.getByText('Question 1?')).toHaveStyle({ fontFamily: 'OpenDyslexic-Bold' })
  expect(screen.getByText('Answer 1B')).toHaveStyle({ fontFamily: 'OpenDyslexic-Bold' })
})

describe('without a quiz yet', () => {
  it('shows the quiz after Try again', async () => {
    const { server } = await renderQuiz({ quiz: null, routes: { [QUIZ_ROUTE]: replyError(503, 'generator_unavailable') } })
    await screen.findByText(/offline — connect to continue/)
    server.setRoutes({ [QUIZ_ROUTE]: buildQuiz() })
    await press('Try again')
    expect(await screen.findByText('Question 1?')).toBeOnTheScreen()
  })

  it.each([
    ['fails', replyError(502, 'generation_failed')],
    ['is pending', () => createDeferred().promise]
  ])('can finish the story when the request %s', async (description, reply) => {
    const { server, navigation } = await renderQuiz({ quiz: null, routes: { [QUIZ_ROUTE]: reply } })
    await press('Skip the quiz')
    expect(navigation.getCurrentRoute().name).toBe('StoryEnd')
    await waitFor(() => expect(server.getRequests(COMPLETION_ROUTE)).toHaveLength(1))
  })

  it('finishes the story by itself on a 402', async () => {
    const response = createDeferred()
    const { server, navigation } = await renderQuiz({ quiz: null, routes: { [QUIZ_ROUTE]: () => response.promise } })
    await act(async () => response.resolve(replyError(402, 'subscription_required')))
    await waitFor(() => expect(server.getRequests(COMPLETION_ROUTE)).toHaveLength(1))
    expect(navigation.getCurrentRoute().name).toBe('StoryEnd')
  })
})
