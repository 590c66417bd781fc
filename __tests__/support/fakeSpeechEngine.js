const DEFAULT_VOICES = ['en-US', 'en-GB', 'es-ES', 'fr-FR', 'de-DE', 'pt-BR'].flatMap(language =>
  [1, 2].map(number => ({ identifier: `${language}-${number}`, name: `Voice ${language} ${number}`, language }))
)

/** A speech engine without pause, like Android's. The test emits its events. */
export const createFakeSpeechEngine = ({ voices = DEFAULT_VOICES } = {}) => {
  const utterances = []
  let current = null

  const endUtterance = callbackName => {
    const ended = current
    current = null
    ended?.options[callbackName]()
  }

  return {
    utterances,
    getVoices: async () => voices.map(voice => ({ ...voice })),
    speak (text, options) {
      if (current) throw new Error(`speak("${text}") was called while "${current.text}" was playing`)
      current = { text, options }
      utterances.push({ text, voice: options.voice, language: options.language, rate: options.rate })
    },
    stop: () => endUtterance('onStopped'),
    getCurrentText: () => current?.text ?? null,
    emitBoundary: (charIndex, charLength = 1) => current.options.onBoundary({ charIndex, charLength }),
    finish: () => endUtterance('onDone'),
    fail: () => endUtterance('onError')
  }
}
