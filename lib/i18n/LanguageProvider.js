import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { I18nextProvider } from 'react-i18next'
import { FALLBACK_LANGUAGE } from './languages'
import { resources } from './resources'

const instancesByLanguage = new Map()

function getInstance (language) {
  if (!instancesByLanguage.has(language)) {
    const instance = createInstance()
    instance.init({
      lng: language,
      fallbackLng: FALLBACK_LANGUAGE,
      resources,
      initAsync: false,
      interpolation: { escapeValue: false }
    })
    instancesByLanguage.set(language, instance)
  }
  return instancesByLanguage.get(language)
}

/**
 * Sets the language of `useTranslation` for a subtree. Each language has its own i18next instance, because
 * a reader screen and an adult screen can be mounted at the same time in different languages.
 */
export function LanguageProvider ({ language, children }) {
  return <I18nextProvider i18n={getInstance(language)}>{children}</I18nextProvider>
}
