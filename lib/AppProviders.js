import { ThemeProvider } from '@rneui/themed'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { elementsTheme } from './constants/elementsTheme'
import { getDeviceLanguage, LanguageProvider } from './i18n'
import { ServicesContext } from './services/ServicesContext'
import { SpeechProvider } from './tts/SpeechProvider'

/** The providers that do not depend on the signed-in account. */
export function AppProviders ({ services, children }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <ThemeProvider theme={elementsTheme}>
          <LanguageProvider language={getDeviceLanguage()}>
            <SpeechProvider engine={services.speechEngine}>{children}</SpeechProvider>
          </LanguageProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  )
}
