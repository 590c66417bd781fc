import { createObservable } from '../utils/observable'

/**
 * Plays one utterance at a time on a speech engine, and drops the late events of a replaced one.
 * An utterance is `{ ownerId, text, voice, rate, onBoundary?(charIndex), onEnd?({ isComplete }) }`.
 */
export const createSpeechPlayer = engine => {
  const current = createObservable(null)

  const endUtterance = (utterance, isComplete) => {
    if (utterance !== current.get()) return
    current.set(null)
    utterance.onEnd?.({ isComplete })
  }

  const stop = () => {
    if (!current.get()) return
    endUtterance(current.get(), false)
    engine.stop()
  }

  const speak = utterance => {
    stop()
    current.set(utterance)
    engine.speak(utterance.text, {
      voice: utterance.voice.identifier,
      language: utterance.voice.language,
      rate: utterance.rate,
      onBoundary: ({ charIndex }) => {
        if (utterance === current.get()) utterance.onBoundary?.(charIndex)
      },
      onDone: () => endUtterance(utterance, true),
      onStopped: () => endUtterance(utterance, false),
      onError: () => endUtterance(utterance, false)
    })
  }

  return {
    speak,
    stop,
    getOwnerId: () => current.get()?.ownerId ?? null,
    subscribe: current.subscribe
  }
}
