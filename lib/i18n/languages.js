import { getLocales } from 'expo-localization'

export const SUPPORTED_LANGUAGES = ['en-US', 'en-GB', 'es', 'fr', 'de', 'pt']
export const FALLBACK_LANGUAGE = 'en-US'

const BRITISH_SPELLING_REGIONS = ['GB', 'IE', 'AU', 'NZ', 'ZA', 'IN']

function matchLanguage ({ languageCode, languageTag }) {
  if (languageCode !== 'en') return SUPPORTED_LANGUAGES.find(language => language === languageCode)
  return BRITISH_SPELLING_REGIONS.includes(languageTag.split('-').pop()) ? 'en-GB' : 'en-US'
}

/** Returns the first of the device's preferred languages that the app supports. */
export function getDeviceLanguage () {
  return getLocales().map(matchLanguage).find(Boolean) ?? FALLBACK_LANGUAGE
}
