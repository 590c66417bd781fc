export { LanguageProvider } from './LanguageProvider'
export { getDeviceLanguage, SUPPORTED_LANGUAGES } from './languages'
