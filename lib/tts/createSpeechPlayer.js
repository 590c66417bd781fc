/**
 * Plays one utterance at a time on a speech engine, and drops the late events of a replaced one.
 * An utterance is `{ ownerId, text, voice, rate, onBoundary?(charIndex), onEnd?({ isComplete }) }`.
 */
export const createSpeechPlayer = engine => {
  const listeners = new Set()
  let current = null

  const setCurrent = utterance => {
    current = utterance
    listeners.forEach(listener => listener())
  }

  const endUtterance = (utterance, isComplete) => {
    if (utterance !== current) return
    setCurrent(null)
    utterance.onEnd?.({ isComplete })
  }

  const stop = () => {
    if (!current) return
    endUtterance(current, false)
    engine.stop()
  }

  const speak = utterance => {
    stop()
    setCurrent(utterance)
    engine.speak(utterance.text, {
      voice: utterance.voice.identifier,
      language: utterance.voice.language,
      rate: utterance.rate,
      onBoundary: ({ charIndex }) => {
        if (utterance === current) utterance.onBoundary?.(charIndex)
      },
      onDone: () => endUtterance(utterance, true),
      onStopped: () => endUtterance(utterance, false),
      onError: () => endUtterance(utterance, false)
    })
  }

  return {
    speak,
    stop,
    getOwnerId: () => current?.ownerId ?? null,
    subscribe: listener => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
