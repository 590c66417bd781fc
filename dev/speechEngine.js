import { createSpeechEngine } from '../lib/services/speechEngine'

const VOICE_LIST_TIMEOUT_MS = 500
const WORD_DURATION_MS = 350
const TIMED_VOICES = ['en-US', 'en-GB', 'es-ES', 'fr-FR', 'de-DE', 'pt-BR'].flatMap(language =>
  ['Robin', 'Sky'].map(name => ({ identifier: `timed-${language}-${name}`, name, language }))
)

/** A silent engine that reports one word boundary every `WORD_DURATION_MS / rate`. */
const createTimedSpeechEngine = () => {
  let timeoutId
  return {
    speak (text, { rate, onBoundary, onDone }) {
      const words = [...text.matchAll(/\S+/g)]
      const speakWord = index => {
        if (index === words.length) return onDone()
        onBoundary({ charIndex: words[index].index, charLength: words[index][0].length })
        timeoutId = setTimeout(speakWord, WORD_DURATION_MS / rate, index + 1)
      }
      timeoutId = setTimeout(speakWord, 0, 0)
    },
    stop: () => clearTimeout(timeoutId)
  }
}

/** For the browser preview: the browser's engine, or the timed one if the browser lists no voice. */
export const createDevSpeechEngine = () => {
  const deviceEngine = createSpeechEngine()
  const timedEngine = createTimedSpeechEngine()
  let engine = timedEngine
  return {
    async getVoices () {
      const timeout = new Promise(resolve => setTimeout(resolve, VOICE_LIST_TIMEOUT_MS, []))
      const voices = await Promise.race([deviceEngine.getVoices().catch(() => []), timeout])
      engine = voices.length > 0 ? deviceEngine : timedEngine
      return voices.length > 0 ? voices : TIMED_VOICES
    },
    speak: (text, options) => engine.speak(text, options),
    stop: () => engine.stop()
  }
}
