import { useSpeech } from './useSpeech'

// Keyed by the story language, which is independent of the interface language.
const PREVIEW_TEXTS = {
  en: 'Once upon a time, a brave reader opened a magic door.',
  es: 'Había una vez una puerta mágica al final del camino.',
  fr: 'Il était une fois une porte magique au bout du chemin.',
  de: 'Es war einmal eine Zaubertür am Ende des Weges.',
  pt: 'Era uma vez uma porta mágica no fim do caminho.'
}

/** Speaks a sample sentence with voice settings that have not been saved yet. */
export const useVoicePreview = ({ language, voiceId, rate }) => {
  const { speak, ...speech } = useSpeech(language, { voiceId, rate })
  return { ...speech, playPreview: () => speak(PREVIEW_TEXTS[language.split('-')[0]]) }
}
