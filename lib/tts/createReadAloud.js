import { createObservable } from '../utils/observable'
import { findWordAtOffset, joinWords, stripPunctuation } from './splitWords'

const BOUNDARY_TIMEOUT_MS = 700

const toRange = (first, last = first) => ({ first: first.index, last: last.index })

/**
 * Reads `words` aloud, one utterance per sentence, so that an engine without boundary events can
 * still mark the sentence. Android cannot pause: pausing stops the utterance, and resuming speaks
 * the rest of the sentence.
 *
 * `status` is 'stopped', 'playing' or 'paused'. `highlight` is an inclusive range of word indexes, or null.
 * @param {{ speak, stop }} speech From `useSpeech`.
 * @param {{ onSentenceStart: (wordIndex) => void, onWordsSpoken: ({ first, last }) => void }} callbacks
 */
export const createReadAloud = (words, speech, { onSentenceStart, onWordsSpoken }) => {
  const state = createObservable({ status: 'stopped', highlight: null })
  let resumeIndex = 0
  let lacksBoundaries = false

  const setState = changes => state.set({ ...state.get(), ...changes })

  const speakSentenceFrom = startIndex => {
    if (startIndex === words.length) return setState({ status: 'stopped', highlight: null })

    const { sentenceIndex } = words[startIndex]
    const sentence = words.slice(startIndex).filter(word => word.sentenceIndex === sentenceIndex)
    const sentenceRange = toRange(sentence[0], sentence.at(-1))
    const boundaryTimeoutId = setTimeout(() => {
      lacksBoundaries = true
      setState({ highlight: sentenceRange })
    }, BOUNDARY_TIMEOUT_MS)

    speech.speak(joinWords(sentence), {
      onBoundary: charIndex => {
        clearTimeout(boundaryTimeoutId)
        lacksBoundaries = false
        const word = findWordAtOffset(sentence, charIndex)
        resumeIndex = word.index
        setState({ highlight: toRange(word) })
        onWordsSpoken(toRange(word))
      },
      onEnd: ({ isComplete }) => {
        clearTimeout(boundaryTimeoutId)
        if (!isComplete) return setState({ status: 'paused' })
        onWordsSpoken(sentenceRange)
        speakSentenceFrom(sentenceRange.last + 1)
      }
    })
    resumeIndex = startIndex
    onSentenceStart(startIndex)
    setState({ status: 'playing', highlight: lacksBoundaries ? sentenceRange : toRange(sentence[0]) })
  }

  return {
    /** Resumes if paused, otherwise starts at the word `startIndex`. */
    play: startIndex => speakSentenceFrom(state.get().status === 'paused' ? resumeIndex : startIndex),
    pause: speech.stop,
    stop: () => {
      speech.stop()
      setState({ status: 'stopped', highlight: null })
    },
    /** Speaks a single word. Playback is paused and keeps its position. */
    speakWord: word => {
      speech.speak(stripPunctuation(word.text), { onEnd: () => setState({ highlight: null }) })
      setState({ highlight: toRange(word) })
      onWordsSpoken(toRange(word))
    },
    getStatus: () => state.get().status,
    getHighlight: () => state.get().highlight,
    subscribe: state.subscribe
  }
}
