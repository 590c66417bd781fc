import { act, screen } from '@testing-library/react-native'
import { SpeakerButton } from '../../lib/components/SpeakerButton'
import { ProfileVoiceProvider } from '../../lib/tts/ProfileVoiceProvider'
import { changeAppState, renderScreen } from '../support'
import { press } from '../support/actions'
import { createFakeSpeechEngine } from '../support/fakeSpeechEngine'

jest.useFakeTimers()

const LibraryScreen = () => (
  <ProfileVoiceProvider profile={{ ttsVoice: 'en-US-2', ttsRate: 0.8 }}>
    <SpeakerButton text='Hello' />
    <SpeakerButton text='Hallo' language='de' />
  </ProfileVoiceProvider>
)

const renderButtons = async (speechEngine = createFakeSpeechEngine()) =>
  ({ speechEngine, ...await renderScreen(LibraryScreen, { services: { speechEngine } }) })

it('speaks in the voice and at the rate of the profile', async () => {
  const { speechEngine } = await renderButtons()
  await press('Listen: Hello')
  expect(speechEngine.utterances).toEqual([{ text: 'Hello', voice: 'en-US-2', language: 'en-US', rate: 0.8 }])
})

it('replaces the current utterance, in a voice of its own language', async () => {
  const { speechEngine } = await renderButtons()
  await press('Listen: Hello')
  await press('Listen: Hallo')
  expect([speechEngine.getCurrentText(), speechEngine.utterances[1].voice]).toEqual(['Hallo', 'de-DE-1'])
})

it('stops on a second press', async () => {
  const { speechEngine } = await renderButtons()
  await press('Listen: Hello')
  await press('Listen: Hello')
  expect(speechEngine.getCurrentText()).toBeNull()
})

it('stops when another screen opens', async () => {
  const { speechEngine, navigation } = await renderButtons()
  await press('Listen: Hello')
  await act(async () => navigation.navigate('Paywall'))
  expect(speechEngine.getCurrentText()).toBeNull()
})

it('stops when the app goes to the background', async () => {
  const { speechEngine } = await renderButtons()
  await press('Listen: Hello')
  await changeAppState('background')
  expect(speechEngine.getCurrentText()).toBeNull()
})

it('is hidden without a voice for its language', async () => {
  await renderButtons(createFakeSpeechEngine({ voices: [{ identifier: 'en-US-1', language: 'en-US' }] }))
  expect(screen.getByRole('button', { name: 'Listen: Hello' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Listen: Hallo' })).toBeNull()
})
