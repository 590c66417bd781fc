import * as Speech from 'expo-speech'

/**
 * @typedef {{ identifier: string, name: string, language: string, quality?: string }} Voice
 *
 * @typedef {object} SpeechEngine
 * @property {() => Promise<Voice[]>} getVoices May reject, hang or resolve empty while the engine starts.
 * @property {(text: string, options: object) => void} speak Options: `voice`, `language`, `rate`,
 *   `onBoundary({ charIndex })`, `onDone`, `onStopped` and `onError`.
 * @property {() => void} stop
 */

/**
 * Adapts the device's speech engine. It has no pause, because Android offers none.
 * @returns {SpeechEngine}
 */
export const createSpeechEngine = () => ({
  getVoices: Speech.getAvailableVoicesAsync,
  // On iOS the application's audio session is muted by the silent switch.
  speak: (text, options) => Speech.speak(text, { ...options, useApplicationAudioSession: false }),
  stop: Speech.stop
})
