import { createSpeechPlayer } from '../../lib/tts/createSpeechPlayer'

it('ignores the events that an engine sends late for a replaced utterance', () => {
  const engine = { speak: jest.fn(), stop: jest.fn() }
  const player = createSpeechPlayer(engine)
  const onBoundary = jest.fn()
  player.speak({ ownerId: 'first', text: 'One', voice: {}, onBoundary })
  player.speak({ ownerId: 'second', text: 'Two', voice: {} })

  const [, firstOptions] = engine.speak.mock.calls[0]
  firstOptions.onBoundary({ charIndex: 0 })
  firstOptions.onStopped()

  expect(onBoundary).not.toHaveBeenCalled()
  expect(player.getOwnerId()).toBe('second')
})
