import { createReadAloud } from '../../lib/tts/createReadAloud'
import { createSpeechPlayer } from '../../lib/tts/createSpeechPlayer'
import { joinWords, splitWords } from '../../lib/tts/splitWords'
import { createFakeSpeechEngine } from '../support/fakeSpeechEngine'

const words = splitWords('Mia ran. The fox hid.')

const startReadAloud = () => {
  const engine = createFakeSpeechEngine()
  const player = createSpeechPlayer(engine)
  const speak = (text, callbacks) => player.speak({ text, voice: { identifier: 'en-US-1' }, ...callbacks })
  const readAloud = createReadAloud(words, { speak, stop: player.stop }, { onSentenceStart: jest.fn(), onWordsSpoken: jest.fn() })
  const getHighlightedText = () => {
    const highlight = readAloud.getHighlight()
    return highlight && joinWords(words.slice(highlight.first, highlight.last + 1))
  }
  readAloud.play(0)
  return { engine, readAloud, getHighlightedText }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('speaks sentence by sentence and stops at the end', () => {
  const { engine, readAloud, getHighlightedText } = startReadAloud()
  engine.finish()
  engine.finish()
  expect(engine.utterances.map(({ text }) => text)).toEqual(['Mia ran.', 'The fox hid.'])
  expect([readAloud.getStatus(), getHighlightedText()]).toEqual(['stopped', null])
})

it('resumes at the paused word with the highlight aligned, on an engine without pause', () => {
  const { engine, readAloud, getHighlightedText } = startReadAloud()
  engine.finish()
  engine.emitBoundary(4, 3)
  readAloud.pause()
  expect([engine.getCurrentText(), getHighlightedText()]).toEqual([null, 'fox'])

  readAloud.play(0)
  engine.emitBoundary(4, 3)
  expect([engine.getCurrentText(), getHighlightedText()]).toEqual(['fox hid.', 'hid.'])
})

it.each([
  ['in the middle of a word', 5, 1, 'ran.'],
  ['of zero length', 4, 0, 'ran.'],
  ['past the end', 50, 3, 'ran.'],
  ['that spans two words', 0, 8, 'Mia']
])('snaps a boundary %s to a whole word', (description, charIndex, charLength, expected) => {
  const { engine, getHighlightedText } = startReadAloud()
  engine.emitBoundary(charIndex, charLength)
  expect(getHighlightedText()).toBe(expected)
})

it('marks each sentence when the engine sends no boundaries', () => {
  const { engine, getHighlightedText } = startReadAloud()
  jest.advanceTimersByTime(1000)
  expect(getHighlightedText()).toBe('Mia ran.')
  engine.finish()
  expect(getHighlightedText()).toBe('The fox hid.')
})

it('pauses when the engine fails', () => {
  const { engine, readAloud } = startReadAloud()
  engine.fail()
  expect([readAloud.getStatus(), engine.getCurrentText()]).toEqual(['paused', null])
})

it('keeps its position while a single word is spoken', () => {
  const { engine, readAloud } = startReadAloud()
  engine.emitBoundary(4, 3)
  readAloud.speakWord(words[4])
  engine.finish()
  readAloud.play(0)
  expect(engine.utterances.map(({ text }) => text)).toEqual(['Mia ran.', 'hid', 'ran.'])
})
