import { act, fireEvent, screen } from '@testing-library/react-native'
import * as Haptics from 'expo-haptics'
import { useKeepAwake } from 'expo-keep-awake'
import { StatusBar } from 'expo-status-bar'
import { Dimensions, ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { ActionBar } from '../lib/components/ActionBar'
import { Screen } from '../lib/components/Screen'
import { Text } from '../lib/components/Text'
import { Touchable } from '../lib/components/Touchable'
import { useStoryStyle } from '../lib/hooks/useStoryStyle'
import { QuizScreen } from '../lib/screens/quiz/QuizScreen'
import { ReaderScreen } from '../lib/screens/reader/ReaderScreen'
import { SignInScreen } from '../lib/screens/signIn/SignInScreen'
import { buildProfile, buildQuiz, renderHookWithProviders, renderScreen, renderWithProviders } from './support'
import { press } from './support/actions'
import { pressWhenEnabled } from './support/pressWhenEnabled'
import { buildPath, renderStoryScreen } from './support/storyScreens'

jest.useFakeTimers()
jest.mock('expo-keep-awake')
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(), notificationAsync: jest.fn() }))
jest.mock('react-native-reanimated', () => ({ __esModule: true, ...jest.requireActual('react-native-reanimated'), useReducedMotion: jest.fn() }))

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 }
const DEFAULT_WINDOW = Dimensions.get('window')

beforeEach(() => jest.clearAllMocks())
afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })))

function sumAncestorStyles (element, property) {
  const ownValue = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style)?.[property] : 0
  return (ownValue ?? 0) + (element.parent ? sumAncestorStyles(element.parent, property) : 0)
}

it.each([
  ['Header', 'paddingTop', INSETS.top],
  ['Action', 'paddingBottom', INSETS.bottom]
])('keeps the %s of a screen inside the safe area', async (text, property, expectedPadding) => {
  await renderWithProviders(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen header={<Text>Header</Text>} footer={<ActionBar><Text>Action</Text></ActionBar>} />
    </SafeAreaInsetsContext>
  )
  expect(sumAncestorStyles(screen.getByText(text), property)).toBe(expectedPadding)
})

it('keeps the screen awake in the Reader', async () => {
  await renderStoryScreen(ReaderScreen, { story: { nodes: buildPath(1) } })
  expect(useKeepAwake).toHaveBeenCalled()
})

it.each([[0, 'light'], [1000, 'dark']])('scrolled by %i over a dark scene, has a %s status bar', async (y, expectedStyle) => {
  await renderStoryScreen(ReaderScreen, { story: { theme: 'space', nodes: buildPath(1) } })
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { y } } })
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle)
})

it('gives haptic feedback for a press', async () => {
  await renderWithProviders(<Touchable aria-label='Open' />)
  await press('Open')
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1)
})

it('gives success haptics for a correct quiz answer', async () => {
  await renderStoryScreen(QuizScreen, { story: { nodes: buildPath(5, { hasEnding: true }), quiz: buildQuiz() } })
  await pressWhenEnabled('Answer 1A')
  expect(Haptics.notificationAsync.mock.calls).toEqual([[Haptics.NotificationFeedbackType.Success]])
})

it.each([[false, [{ translateY: 3 }]], [true, undefined]])('with reduced motion %s, transforms a pressed control by %j', async (isReduced, expectedTransform) => {
  useReducedMotion.mockReturnValue(isReduced)
  await renderWithProviders(<Touchable aria-label='Open' testOnly_pressed />)
  expect(StyleSheet.flatten(screen.getByRole('button').props.style).transform).toEqual(expectedTransform)
})

it.each([[1, 7], [1.5, 10.5], [3, 10.5]])('at system font scale %d, separates story words by %d points', async (fontScale, expectedGap) => {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale } })
  const { result } = await renderHookWithProviders(() => useStoryStyle({ theme: 'space' }, buildProfile()))
  expect(result.current.wordGap).toBe(expectedGap)
})

it('lets the system fill in the email and the code', async () => {
  await renderScreen(SignInScreen, { isSignedIn: false, routes: { 'POST /auth/code': undefined } })
  const emailInput = screen.getByLabelText('Parent or guardian email')
  const emailAutoComplete = emailInput.props.autoComplete
  fireEvent.changeText(emailInput, 'parent@example.com')
  await press('Email me a code')
  const codeInput = await screen.findByLabelText('6-digit code')
  expect([emailAutoComplete, codeInput.props.autoComplete]).toEqual(['email', 'one-time-code'])
})
