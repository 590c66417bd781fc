const DEFAULT_LOCALES = { en: 'en-us', es: 'es-es', fr: 'fr-fr', de: 'de-de', pt: 'pt-br' }

// Android's network voices fail offline; Apple's legacy and Eloquence voices are novelty or robotic.
const LOW_PRIORITY_IDENTIFIER = /-network$|^com\.apple\.(speech\.synthesis|eloquence)\./

const normalizeLocale = locale => locale.toLowerCase().replace('_', '-')
const getBaseLanguage = locale => normalizeLocale(locale).split('-')[0]

const scoreVoice = (voice, locale) =>
  (LOW_PRIORITY_IDENTIFIER.test(voice.identifier) ? 0 : 4) +
  (normalizeLocale(voice.language) === locale ? 2 : 0) +
  (voice.quality === 'Enhanced' ? 1 : 0)

/** Returns the voices that speak `language` in any region, best first. */
export const filterVoices = (voices, language) => {
  const locale = DEFAULT_LOCALES[language] ?? normalizeLocale(language)
  const baseLanguage = getBaseLanguage(language)
  return voices
    .filter(voice => getBaseLanguage(voice.language) === baseLanguage)
    .sort((first, second) => scoreVoice(second, locale) - scoreVoice(first, locale))
}

/**
 * Returns the voice `voiceId` if this device has it and it speaks `language`, otherwise the best
 * voice for `language`, otherwise undefined. iOS throws on an identifier that it does not know.
 */
export const selectVoice = (voices, language, voiceId) => {
  const candidates = filterVoices(voices, language)
  return candidates.find(voice => voice.identifier === voiceId) ?? candidates[0]
}
